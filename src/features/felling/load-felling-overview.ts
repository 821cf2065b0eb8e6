import type { Database } from '@/db/database';
import { findProject } from '@/db/project-repository';
import { listProjectSamples } from '@/db/sample-repository';
import { listUserJudgedSampleIds } from '@/db/site-dating-repository';
import type { SapwoodModel } from '@/domain/felling/sapwood-models';
import { getProjectSapwoodModel } from '@/domain/felling/select-sapwood-model';
import { runInTimeSlices } from '@/domain/incremental';
import type { Project } from '@/domain/projects/project';
import { type DatedTimber, listDatedTimbers } from '@/domain/site-review/timber';

export type FellingOverview = {
  project: Project;
  model: SapwoodModel | null;
  timbers: DatedTimber[];
  undatedCount: number;
  userJudgedSampleIds: Set<string>;
};

export async function loadFellingOverview(
  database: Database,
  projectId: string,
): Promise<FellingOverview | null> {
  const project = await findProject(database, projectId);
  if (!project) return null;
  const model = getProjectSapwoodModel(project);
  const samples = await listProjectSamples(database, projectId);
  const timbers = await runInTimeSlices(listDatedTimbers(samples, model));
  return {
    project,
    model,
    timbers,
    undatedCount: samples.length - timbers.length,
    userJudgedSampleIds: await listUserJudgedSampleIds(database, projectId),
  };
}
