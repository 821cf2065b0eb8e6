import type { Database } from '@/db/database';
import { findProject } from '@/db/project-repository';
import {
  findSiteDating,
  listOwnMasterMembers,
  loadSiteRecords,
  type OwnMasterMembers,
} from '@/db/site-dating-repository';
import { runInTimeSlices } from '@/domain/incremental';
import type { Project } from '@/domain/projects/project';
import { buildSiteReview, type SiteReview } from '@/domain/site-review/review';

export type SiteOverview = {
  project: Project;
  sampleCount: number;
  /** Null until the samples have been dated once. */
  review: SiteReview | null;
  ownMasters: OwnMasterMembers[];
};

export async function loadSiteOverview(
  database: Database,
  projectId: string,
): Promise<SiteOverview | null> {
  const project = await findProject(database, projectId);
  if (!project) return null;
  const dating = await findSiteDating(database, projectId);
  const records = await loadSiteRecords(database, project, dating);
  return {
    project,
    sampleCount: records.samples.length,
    review: dating && (await runInTimeSlices(buildSiteReview(dating, records))),
    ownMasters: await listOwnMasterMembers(database),
  };
}
