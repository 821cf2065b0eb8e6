import { and, eq } from 'drizzle-orm';

import type { Analysis, AnalysisRun } from '@/domain/analyses/analysis';
import type { ExportContent, ExportRecord } from '@/domain/export/export-record';
import type { Sample } from '@/domain/samples/sample';

import {
  findAnalysis,
  findLatestRun,
  findRun,
  isRunSupportChanged,
  listRunAnalyses,
} from './analysis-repository';
import type { QueryContext } from './database';
import { findProject } from './project-repository';
import { listProjectSamples } from './sample-repository';
import { findSample } from './sample-rows';
import { analyses } from './schema/analyses';

function listBestAnalysis({ orm }: QueryContext, run: AnalysisRun): Promise<Analysis[]> {
  return orm
    .select()
    .from(analyses)
    .where(and(eq(analyses.runId, run.id), eq(analyses.rank, 0)));
}

/** Holds only the analysis that gives the result. A run whose widths or masters changed is left out. */
async function loadRecord(context: QueryContext, sample: Sample): Promise<ExportRecord> {
  const accepted =
    sample.acceptedAnalysisId && (await findAnalysis(context, sample.acceptedAnalysisId));
  if (accepted)
    return { sample, run: await findRun(context, accepted.runId), analyses: [accepted] };

  const run = await findLatestRun(context, sample.id);
  if (!run || run.outdated || (await isRunSupportChanged(context, run))) {
    return { sample, run: null, analyses: [] };
  }
  return { sample, run, analyses: await listBestAnalysis(context, run) };
}

/** The record holds all analyses of its run. */
export async function loadSampleExport(
  context: QueryContext,
  id: string,
): Promise<ExportContent | null> {
  const sample = await findSample(context, id);
  const project = sample && (await findProject(context, sample.projectId));
  if (!project) return null;
  const { run } = await loadRecord(context, sample);
  const runAnalyses = run ? await listRunAnalyses(context, run.id) : [];
  return { scope: 'sample', project, records: [{ sample, run, analyses: runAnalyses }] };
}

export async function loadProjectExport(
  context: QueryContext,
  id: string,
): Promise<ExportContent | null> {
  const project = await findProject(context, id);
  if (!project) return null;
  const records: ExportRecord[] = [];
  for (const sample of await listProjectSamples(context, id)) {
    records.push(await loadRecord(context, sample));
  }
  return { scope: 'project', project, records };
}
