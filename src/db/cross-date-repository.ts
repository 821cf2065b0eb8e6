import { eq } from 'drizzle-orm';

import type { AnalysisRun } from '@/domain/analyses/analysis';
import {
  buildStoredTable,
  computeMasterTable,
  type MasterTable,
} from '@/domain/analyses/master-table';
import type { MasterMatch } from '@/domain/crossdating/types';
import type { MasterSummary } from '@/domain/masters/master';
import { getProjectLocation, type Project } from '@/domain/projects/project';
import { RuleError } from '@/domain/rule-error';
import type { Sample } from '@/domain/samples/sample';

import {
  acceptDate,
  findRun,
  insertAnalysis,
  insertRun,
  listRunAnalyses,
  type NewRun,
} from './analysis-repository';
import type { Database, QueryContext } from './database';
import { findMaster, loadMasters } from './master-repository';
import { findProject } from './project-repository';
import { findSample } from './sample-rows';
import { masters } from './schema/masters';

type SampleRecords = { sample: Sample; project: Project };

export type CrossDateSetup = SampleRecords & {
  /** The own masters that the sample is averaged into. It would match itself on them. */
  excludedMasterIds: string[];
  previousMasterIds: string[];
};

export type RunResults = SampleRecords & {
  run: AnalysisRun;
  /** Strongest support first. */
  tables: MasterTable[];
};

async function findSampleRecords(context: QueryContext, id: string): Promise<SampleRecords | null> {
  const sample = await findSample(context, id);
  const project = sample && (await findProject(context, sample.projectId));
  return project && { sample, project };
}

export async function loadCrossDateSetup(
  context: QueryContext,
  sampleId: string,
  previousRunId: string | undefined,
): Promise<CrossDateSetup | null> {
  const records = await findSampleRecords(context, sampleId);
  if (!records) return null;
  const ownMasters = await context.orm
    .select({ id: masters.id, memberSampleIds: masters.memberSampleIds })
    .from(masters)
    .where(eq(masters.origin, 'own'));
  const previousRun = previousRunId ? await findRun(context, previousRunId) : null;
  return {
    ...records,
    excludedMasterIds: ownMasters
      .filter(({ memberSampleIds }) => memberSampleIds.includes(sampleId))
      .map(({ id }) => id),
    previousMasterIds: previousRun?.searchedMasterIds ?? [],
  };
}

export async function loadRunResults(
  context: QueryContext,
  runId: string,
): Promise<RunResults | null> {
  const run = await findRun(context, runId);
  const records = run && (await findSampleRecords(context, run.sampleId));
  if (!records) return null;
  const analyses = await listRunAnalyses(context, runId);
  const masterIds = analyses.map(({ masterId }) => masterId);
  const loadedMasters = await loadMasters(context, masterIds);
  const tables = analyses.map((analysis) =>
    buildStoredTable(analysis, loadedMasters.find(({ id }) => id === analysis.masterId) ?? null),
  );
  return { ...records, run, tables };
}

/** As loadRunResults, with a table for masterId even if the run searched it and stored none. */
export async function loadRunResultsWithMaster(
  context: QueryContext,
  runId: string,
  masterId: string | undefined,
): Promise<RunResults | null> {
  const results = await loadRunResults(context, runId);
  if (!results || masterId === undefined) return results;
  const { run, project, tables } = results;
  const isStored = tables.some((table) => table.masterId === masterId);
  if (isStored || !run.searchedMasterIds.includes(masterId)) return results;

  const master = await findMaster(context, masterId);
  if (!master || master.retired) return results;
  const table = computeMasterTable(run, master, getProjectLocation(project));
  return { ...results, tables: [...tables, table] };
}

type MasterVersion = Pick<MasterSummary, 'id' | 'version'>;

/** A table must not be stored under a version of its master that it was not computed from. */
async function assertMasterVersions(
  context: QueryContext,
  expectedMasters: readonly MasterVersion[],
): Promise<void> {
  for (const { id, version } of expectedMasters) {
    const row = await context.orm
      .select({ version: masters.version })
      .from(masters)
      .where(eq(masters.id, id))
      .get();
    if (row?.version !== version) {
      throw new RuleError('masterChanged', `master ${id} no longer has version ${version}`);
    }
  }
}

export function saveRun(
  database: Database,
  newRun: NewRun,
  matches: readonly MasterMatch[],
  searchedMasters: readonly MasterVersion[],
): Promise<AnalysisRun> {
  const matchedIds = new Set(matches.map(({ masterId }) => masterId));
  const matchedMasters = searchedMasters.filter(({ id }) => matchedIds.has(id));
  return database.runTransaction(async (transaction) => {
    await assertMasterVersions(transaction, matchedMasters);
    return insertRun(transaction, newRun, matches);
  });
}

async function storeTable(
  transaction: QueryContext,
  run: AnalysisRun,
  { masterId, masterVersion, candidates, distanceKm }: MasterTable,
): Promise<string> {
  await assertMasterVersions(transaction, [{ id: masterId, version: masterVersion }]);
  const rank = (await listRunAnalyses(transaction, run.id)).length;
  return (await insertAnalysis(transaction, run, { masterId, candidates, distanceKm }, rank)).id;
}

/** Stores a table that was computed on demand, in the same transaction as the date. */
export function acceptTableDate(
  database: Database,
  run: AnalysisRun,
  table: MasterTable,
  endYear: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const analysisId = table.analysisId ?? (await storeTable(transaction, run, table));
    await acceptDate(transaction, analysisId, endYear);
  });
}
