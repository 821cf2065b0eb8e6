import { and, eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { SelectedFieldsFlat, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { type BackupHeader, createBackupWriter } from '@/domain/backup/backup-file';
import { createRecordIndex, indexAnalysis, type RecordIndex } from '@/domain/backup/record-index';
import {
  type BackupEntry,
  createRecordCounts,
  RECORD_TYPES,
  type RecordType,
  sumRecordCounts,
} from '@/domain/backup/record-schemas';
import { runInTimeSlices } from '@/domain/incremental';

import type { Database, QueryContext } from './database';
import { sampleColumns } from './sample-rows';
import { analyses, analysisRuns } from './schema/analyses';
import { masters } from './schema/masters';
import { projects } from './schema/projects';
import { samples } from './schema/samples';
import { siteDatings } from './schema/site-datings';

type Source<Columns> = {
  table: SQLiteTable;
  columns: Columns;
  /** The rows of one statement. It bounds the time for which their JSON holds the JS thread. */
  pageSize: number;
  condition?: SQL;
};

export const RECORD_SOURCES = {
  project: { table: projects, columns: getTableColumns(projects), pageSize: 25 },
  sample: { table: samples, columns: sampleColumns, pageSize: 20 },
  run: { table: analysisRuns, columns: getTableColumns(analysisRuns), pageSize: 20 },
  analysis: { table: analyses, columns: getTableColumns(analyses), pageSize: 25 },
  siteDating: { table: siteDatings, columns: getTableColumns(siteDatings), pageSize: 1 },
  ownMaster: {
    table: masters,
    columns: getTableColumns(masters),
    pageSize: 1,
    condition: eq(masters.origin, 'own'),
  },
} satisfies Record<RecordType, Source<SelectedFieldsFlat>>;

const KEY_PAGE_SIZE = 500;

/** Visits the rows in the order of their insertion, which breaks ties between timestamps. */
async function visitPages<Columns extends SelectedFieldsFlat>(
  { orm }: QueryContext,
  { table, columns, pageSize, condition }: Source<Columns>,
  visitPage: (records: SelectResultFields<Columns>[]) => Promise<void> | void,
): Promise<void> {
  const rowId = sql<number>`rowid`;
  for (let lastRowId = 0; ;) {
    const rows = await orm
      .select({ rowId, record: columns as SelectedFieldsFlat })
      .from(table)
      .where(and(gt(rowId, lastRowId), condition))
      .orderBy(rowId)
      .limit(pageSize);
    if (rows.length === 0) return;
    await visitPage(rows.map(({ record }) => record as SelectResultFields<Columns>));
    lastRowId = rows.at(-1)!.rowId;
  }
}

/** One transaction spans all reads, so that the file holds one state of the database. */
export function createBackup(
  database: Database,
  header: Omit<BackupHeader, 'recordCounts'>,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const sources: Record<RecordType, Source<SelectedFieldsFlat>> = RECORD_SOURCES;
  return database.runTransaction(async (transaction) => {
    const recordCounts = createRecordCounts();
    for (const type of RECORD_TYPES) {
      recordCounts[type] = await transaction.orm.$count(
        sources[type].table,
        sources[type].condition,
      );
    }

    const writer = await runInTimeSlices(createBackupWriter({ ...header, recordCounts }));
    let completedCount = 0;
    for (const type of RECORD_TYPES) {
      await visitPages(transaction, sources[type], async (records) => {
        const entries = records.map((record) => ({ type, record }) as BackupEntry);
        await runInTimeSlices(writer.writeEntries(entries));
        completedCount += records.length;
        onProgress(completedCount / sumRecordCounts(recordCounts));
      });
    }
    return writer.finishFile();
  });
}

export async function loadRecordIndex(context: QueryContext): Promise<RecordIndex> {
  const index = createRecordIndex();
  await visitPages(context, RECORD_SOURCES.project, (page) =>
    page.forEach((project) => index.projects.set(project.id, project)),
  );
  await visitPages(context, RECORD_SOURCES.sample, (page) =>
    page.forEach((sample) => index.samples.set(sample.id, sample)),
  );
  await visitPages(context, RECORD_SOURCES.ownMaster, (page) =>
    page.forEach((master) => index.ownMasters.set(master.id, master)),
  );

  const pageSize = KEY_PAGE_SIZE;
  const datingKeys = { projectId: siteDatings.projectId, createdAt: siteDatings.createdAt };
  await visitPages(context, { table: siteDatings, columns: datingKeys, pageSize }, (page) =>
    page.forEach((dating) => index.siteDatingTimestamps.set(dating.projectId, dating.createdAt)),
  );
  const runKeys = { id: analysisRuns.id };
  await visitPages(context, { table: analysisRuns, columns: runKeys, pageSize }, (page) =>
    page.forEach((run) => index.nextRanks.set(run.id, 0)),
  );
  const analysisKeys = { id: analyses.id, runId: analyses.runId, rank: analyses.rank };
  await visitPages(context, { table: analyses, columns: analysisKeys, pageSize }, (page) =>
    page.forEach((analysis) => indexAnalysis(index, analysis)),
  );
  return index;
}
