import type { Acceptance, Analysis, AnalysisRun } from '@/domain/analyses/analysis';
import type { Project } from '@/domain/projects/project';
import type { Sample } from '@/domain/samples/sample';

import { findAnalysis, findLatestRun, findRun } from './analysis-repository';
import type { QueryContext } from './database';
import { findMaster } from './master-repository';
import { findProject } from './project-repository';
import { findSample } from './sample-rows';

export type AcceptedMatch = Pick<Analysis, 'runId' | 'masterName'> &
  Pick<AnalysisRun, 'method'> &
  Pick<Acceptance, 'candidate' | 'isUserJudgement'> & { isMasterRetired: boolean };

export type SampleDetail = {
  sample: Sample;
  project: Project;
  latestRun: AnalysisRun | null;
  acceptedMatch: AcceptedMatch | null;
};

async function findAcceptedMatch(
  context: QueryContext,
  { acceptedAnalysisId }: Sample,
): Promise<AcceptedMatch | null> {
  const analysis = acceptedAnalysisId ? await findAnalysis(context, acceptedAnalysisId) : null;
  const run = analysis && (await findRun(context, analysis.runId));
  if (!run || !analysis.acceptance) return null;
  const master = await findMaster(context, analysis.masterId);
  return {
    runId: run.id,
    method: run.method,
    masterName: analysis.masterName,
    candidate: analysis.acceptance.candidate,
    isUserJudgement: analysis.acceptance.isUserJudgement,
    isMasterRetired: master?.retired ?? true,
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
    latestRun: await findLatestRun(context, id),
    acceptedMatch: await findAcceptedMatch(context, sample),
  };
}
