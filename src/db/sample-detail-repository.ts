import { getMasterStatus, type MasterStatus } from '@/domain/analyses/acceptance';
import type { Acceptance, Analysis, AnalysisRun } from '@/domain/analyses/analysis';
import type { Project } from '@/domain/projects/project';
import type { Sample } from '@/domain/samples/sample';

import { findAnalysis, findLatestRun, findRun, isRunSupportChanged } from './analysis-repository';
import type { QueryContext } from './database';
import { findMaster } from './master-repository';
import { findProject } from './project-repository';
import { findSample } from './sample-rows';

export type AcceptedMatch = Pick<Analysis, 'runId' | 'masterName'> &
  Pick<AnalysisRun, 'method'> &
  Pick<Acceptance, 'candidate' | 'isUserJudgement'> & { masterStatus: MasterStatus };

export type LatestRun = AnalysisRun & { isMasterChanged: boolean };

export type SampleDetail = {
  sample: Sample;
  project: Project;
  latestRun: LatestRun | null;
  acceptedMatch: AcceptedMatch | null;
};

async function loadLatestRun(context: QueryContext, sampleId: string): Promise<LatestRun | null> {
  const run = await findLatestRun(context, sampleId);
  return run && { ...run, isMasterChanged: await isRunSupportChanged(context, run) };
}

async function findAcceptedMatch(
  context: QueryContext,
  { acceptedAnalysisId }: Sample,
): Promise<AcceptedMatch | null> {
  const analysis = acceptedAnalysisId ? await findAnalysis(context, acceptedAnalysisId) : null;
  const run = analysis && (await findRun(context, analysis.runId));
  if (!run || !analysis.acceptance) return null;
  return {
    runId: run.id,
    method: run.method,
    masterName: analysis.masterName,
    candidate: analysis.acceptance.candidate,
    isUserJudgement: analysis.acceptance.isUserJudgement,
    masterStatus: getMasterStatus(analysis, await findMaster(context, analysis.masterId)),
  };
}

export async function findSampleDetail(
  context: QueryContext,
  id: string,
): Promise<SampleDetail | null> {
  const sample = await findSample(context, id);
  const project = sample && (await findProject(context, sample.projectId));
  if (!project) return null;
  return {
    sample,
    project,
    latestRun: await loadLatestRun(context, id),
    acceptedMatch: await findAcceptedMatch(context, sample),
  };
}
