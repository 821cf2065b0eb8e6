import { and, eq, exists, ne } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { openBackup } from '@/domain/backup/backup-file';
import { type BackupEntry, RECORD_TYPES } from '@/domain/backup/record-schemas';
import { resolveWrites, type Write } from '@/domain/backup/resolve-writes';
import { planRestore } from '@/domain/backup/restore-plan';
import type { ValidBackup } from '@/domain/backup/validate-backup';
import { type Incremental, runInTimeSlices } from '@/domain/incremental';

import { loadRecordIndex, RECORD_SOURCES } from './backup-repository';
import type { QueryContext } from './database';
import { toSampleRow } from './sample-rows';
import { analyses, analysisRuns } from './schema/analyses';
import { masters } from './schema/masters';
import { projects } from './schema/projects';
import { samples } from './schema/samples';
import { siteDatings } from './schema/site-datings';

/** Takes writes until one statement is full. The result is empty at the end of the file. */
function* readPage(writes: Iterator<Write | null>): Incremental<Write[]> {
  const page: Write[] = [];
  for (let step = writes.next(); !step.done; step = writes.next()) {
    const write = step.value;
    if (write && page.push(write) >= RECORD_SOURCES[write.entry.type].pageSize) break;
    yield;
  }
  return page;
}

async function insertEntries({ orm }: QueryContext, entries: BackupEntry[]): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = entries
      .filter((entry) => entry.type === type)
      .map((entry) => (entry.type === 'sample' ? toSampleRow(entry.record) : entry.record));
    const table: SQLiteTable = RECORD_SOURCES[type].table;
    if (rows.length > 0) await orm.insert(table).values(rows);
  }
}

/** A run and an analysis never change, apart from the one field that follows their sample. */
function updateEntry({ orm }: QueryContext, { type, record }: BackupEntry): Promise<unknown> {
  switch (type) {
    case 'project':
      return orm.update(projects).set(record).where(eq(projects.id, record.id));
    case 'sample':
      return orm.update(samples).set(toSampleRow(record)).where(eq(samples.id, record.id));
    case 'run':
      return orm
        .update(analysisRuns)
        .set({ outdated: record.outdated })
        .where(eq(analysisRuns.id, record.id));
    case 'analysis':
      return orm
        .update(analyses)
        .set({ acceptance: record.acceptance })
        .where(eq(analyses.id, record.id));
    case 'siteDating':
      return orm.update(siteDatings).set(record).where(eq(siteDatings.projectId, record.projectId));
    case 'ownMaster':
      return orm.update(masters).set(record).where(eq(masters.id, record.id));
  }
}

/** A sample now has the runs of both sides: those of other widths are outdated, the rest count. */
async function reconcileRuns({ orm }: QueryContext): Promise<void> {
  const isCurrentRun = and(eq(analysisRuns.sampleId, samples.id), eq(analysisRuns.outdated, false));
  const editedSample = orm
    .select({ id: samples.id })
    .from(samples)
    .where(and(isCurrentRun, ne(samples.widthsUm, analysisRuns.widthsUm)));
  await orm.update(analysisRuns).set({ outdated: true }).where(exists(editedSample));

  const currentRun = orm.select({ id: analysisRuns.id }).from(analysisRuns).where(isCurrentRun);
  await orm
    .update(samples)
    .set({ status: 'analyzed' })
    .where(and(eq(samples.status, 'draft'), exists(currentRun)));
}

/** Merges the backup into the database. Call it inside database.runTransaction. */
export async function restoreRecords(
  transaction: QueryContext,
  backup: ValidBackup,
  replacesConflicts: boolean,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const device = await loadRecordIndex(transaction);
  const plan = await runInTimeSlices(planRestore(backup.index, device));
  const { entries } = await runInTimeSlices(openBackup(backup.bytes, onProgress));
  const writes = resolveWrites(entries, device, plan, replacesConflicts);

  for (;;) {
    const page = await runInTimeSlices(readPage(writes));
    if (page.length === 0) break;
    const insertions = page.filter(({ action }) => action === 'insert');
    await insertEntries(
      transaction,
      insertions.map(({ entry }) => entry),
    );
    for (const { action, entry } of page) {
      if (action === 'update') await updateEntry(transaction, entry);
    }
  }
  await reconcileRuns(transaction);
}
