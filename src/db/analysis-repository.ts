import { desc, eq, sql } from 'drizzle-orm';

import { getCurrentTimestamp, getCurrentYear } from '@/core/clock';
import {
  createAcceptance,
  findAcceptanceBlocker,
  getMasterStatus,
  hasChangedSupport,
} from '@/domain/analyses/acceptance';
import type { Analysis, AnalysisRun } from '@/domain/analyses/analysis';
import type { MasterMatch } from '@/domain/crossdating/types';
import { RuleError } from '@/domain/rule-error';
import { areWidthsEqual, markAnalyzed, markDated } from '@/domain/samples/sample-rules';

import type { QueryContext } from './database';
import { findMaster } from './master-repository';
import { requireSample, writeSample } from './sample-rows';
import { analyses, analysisRuns } from './schema/analyses';
import { masters } from './schema/masters';

export async function findRun({ orm }: QueryContext, id: string): Promise<AnalysisRun | null> {
  return (await orm.select().from(analysisRuns).where(eq(analysisRuns.id, id)).get()) ?? null;
}

export async function findLatestRun(
  { orm }: QueryContext,
  sampleId: string,
): Promise<AnalysisRun | null> {
  const run = await orm
    .select()
    .from(analysisRuns)
    .where(eq(analysisRuns.sampleId, sampleId))
    .orderBy(desc(analysisRuns.createdAt), desc(sql`rowid`))
    .limit(1)
    .get();
  return run ?? null;
}

export async function findAnalysis({ orm }: QueryContext, id: string): Promise<Analysis | null> {
  return (await orm.select().from(analyses).where(eq(analyses.id, id)).get()) ?? null;
}

export function listRunAnalyses({ orm }: QueryContext, runId: string): Promise<Analysis[]> {
  return orm.select().from(analyses).where(eq(analyses.runId, runId)).orderBy(analyses.rank);
}

/** True when a master that supports the run's estimate was changed, retired or deleted since. */
export async function isRunSupportChanged(
  { orm }: QueryContext,
  run: Pick<AnalysisRun, 'id' | 'estimate'>,
): Promise<boolean> {
  const { masterId, masterVersion } = analyses;
  const rows = await orm
    .select({
      masterId,
      masterVersion,
      master: { version: masters.version, retired: masters.retired },
    })
    .from(analyses)
    .leftJoin(masters, eq(masters.id, masterId))
    .where(eq(analyses.runId, run.id));
  const statuses = rows.map((row) => ({
    masterId: row.masterId,
    status: getMasterStatus(row, row.master),
  }));
  return hasChangedSupport(run.estimate, statuses);
}

// The functions below write several rows: call them inside database.runTransaction.

export async function insertAnalysis(
  transaction: QueryContext,
  run: AnalysisRun,
  match: MasterMatch,
  rank: number,
): Promise<Analysis> {
  const master = await findMaster(transaction, match.masterId);
  if (!master) throw new RuleError('masterChanged', `no master has id ${match.masterId}`);
  const analysis: Analysis = {
    ...match,
    id: transaction.createId(),
    runId: run.id,
    sampleId: run.sampleId,
    rank,
    masterName: master.name,
    masterVersion: master.version,
    masterSourceText: master.sourceText,
    createdAt: run.createdAt,
    bestEndYear: match.candidates[0]?.endYear ?? null,
    acceptance: null,
  };
  await transaction.orm.insert(analyses).values(analysis);
  return analysis;
}

export type NewRun = Omit<AnalysisRun, 'id' | 'createdAt' | 'outdated'>;

/** Refuses the run if its sample was deleted, finalized or edited while it was computed. */
export async function insertRun(
  transaction: QueryContext,
  newRun: NewRun,
  matches: readonly MasterMatch[],
): Promise<AnalysisRun> {
  const sample = await requireSample(transaction, newRun.sampleId);
  if (!areWidthsEqual(sample.widthsUm, newRun.widthsUm)) {
    throw new RuleError('sampleChanged', `widthsUm of sample ${sample.id} differs from the run`);
  }
  await writeSample(transaction, markAnalyzed(sample));

  const run: AnalysisRun = {
    ...newRun,
    id: transaction.createId(),
    createdAt: getCurrentTimestamp(),
    outdated: false,
  };
  await transaction.orm.insert(analysisRuns).values(run);
  for (const [rank, match] of matches.entries()) {
    await insertAnalysis(transaction, run, match, rank);
  }
  return run;
}

/** Dates the sample of the analysis and replaces any date that it had. */
export async function acceptDate(
  transaction: QueryContext,
  analysisId: string,
  endYear: number,
): Promise<void> {
  const analysis = await findAnalysis(transaction, analysisId);
  const run = analysis && (await findRun(transaction, analysis.runId));
  if (!run) throw new RuleError('recordNotFound', `no analysis has id ${analysisId}`);

  const sample = await requireSample(transaction, run.sampleId);
  const master = await findMaster(transaction, analysis.masterId);
  const blocker = findAcceptanceBlocker({
    sample,
    run,
    masterStatus: getMasterStatus(analysis, master),
    isSupportChanged: await isRunSupportChanged(transaction, run),
    endYear,
    currentYear: getCurrentYear(),
  });
  if (blocker) throw new RuleError(blocker, `endYear is ${endYear} in analysis ${analysisId}`);

  // A deleted master is a blocker.
  const acceptance = createAcceptance(run, master!, endYear, getCurrentTimestamp());
  await writeSample(transaction, markDated(sample, endYear, analysisId));
  await transaction.orm.update(analyses).set({ acceptance }).where(eq(analyses.id, analysisId));
}
