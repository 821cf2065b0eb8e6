import { eq, inArray } from 'drizzle-orm';

import type { Master } from '@/domain/masters/master';
import type { Project } from '@/domain/projects/project';
import { RuleError } from '@/domain/rule-error';
import type { Sample } from '@/domain/samples/sample';
import type { SiteSample } from '@/domain/site-dating/types';
import type { SiteRecords } from '@/domain/site-review/outdated-reason';
import type { SiteDating } from '@/domain/site-review/site-dating';

import { splitIntoBatches } from './batches';
import type { Database, QueryContext } from './database';
import { findProject } from './project-repository';
import { listProjectSamples } from './sample-repository';
import { analyses } from './schema/analyses';
import { masters } from './schema/masters';
import { samples } from './schema/samples';
import { siteDatings } from './schema/site-datings';

export type OwnMasterMembers = Pick<Master, 'id' | 'name' | 'firstYear' | 'memberSampleIds'>;

export async function requireProject(context: QueryContext, id: string): Promise<Project> {
  const project = await findProject(context, id);
  if (!project) throw new RuleError('recordNotFound', `no project has id ${id}`);
  return project;
}

export async function findSiteDating(
  { orm }: QueryContext,
  projectId: string,
): Promise<SiteDating | null> {
  const isRequested = eq(siteDatings.projectId, projectId);
  return (await orm.select().from(siteDatings).where(isRequested).get()) ?? null;
}

/** Replaces the previous dating of the project. */
export function saveSiteDating(database: Database, dating: SiteDating): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await requireProject(transaction, dating.projectId);
    await transaction.orm.delete(siteDatings).where(eq(siteDatings.projectId, dating.projectId));
    await transaction.orm.insert(siteDatings).values(dating);
  });
}

export async function loadSiteRecords(
  context: QueryContext,
  project: Project,
  dating: SiteDating | null,
): Promise<SiteRecords> {
  const { id, name, region, version } = masters;
  const citedMasters: SiteRecords['masters'][number][] = [];
  for (const batch of splitIntoBatches(Object.keys(dating?.masterVersions ?? {}))) {
    const query = context.orm.select({ id, name, region, version }).from(masters);
    citedMasters.push(...(await query.where(inArray(id, batch))));
  }
  return { project, samples: await listProjectSamples(context, project.id), masters: citedMasters };
}

export function listOwnMasterMembers({ orm }: QueryContext): Promise<OwnMasterMembers[]> {
  const { id, name, firstYear, memberSampleIds } = masters;
  return orm
    .select({ id, name, firstYear, memberSampleIds })
    .from(masters)
    .where(eq(masters.origin, 'own'));
}

/** Sample.id of each sample whose date was accepted on the user's own judgement. */
export async function listUserJudgedSampleIds(
  { orm }: QueryContext,
  projectId: string,
): Promise<Set<string>> {
  const rows = await orm
    .select({ id: samples.id, acceptance: analyses.acceptance })
    .from(samples)
    .innerJoin(analyses, eq(analyses.id, samples.acceptedAnalysisId))
    .where(eq(samples.projectId, projectId));
  return new Set(rows.filter((row) => row.acceptance?.isUserJudgement).map((row) => row.id));
}

export async function listSiteSamples(
  context: QueryContext,
  projectId: string,
): Promise<SiteSample[]> {
  const userJudgedIds = await listUserJudgedSampleIds(context, projectId);
  const toSiteSample = ({ id, species, widthsUm, datedEndYear }: Sample): SiteSample => {
    const confidence = userJudgedIds.has(id) ? 'low' : 'high';
    const acceptedDate =
      datedEndYear === null ? null : ({ endYear: datedEndYear, confidence } as const);
    return { id, species, widthsUm, acceptedDate };
  };
  return (await listProjectSamples(context, projectId)).map(toSiteSample);
}
