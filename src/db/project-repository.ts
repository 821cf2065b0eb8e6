import { count, desc, eq, sql } from 'drizzle-orm';

import { getCurrentTimestamp } from '@/core/clock';
import type { Project, ProjectFields } from '@/domain/projects/project';
import { RuleError } from '@/domain/rule-error';

import type { Database, QueryContext } from './database';
import { projects } from './schema/projects';
import { samples } from './schema/samples';

export type ProjectSummary = Pick<Project, 'id' | 'name' | 'siteName' | 'region' | 'archived'> & {
  sampleCount: number;
  finalizedCount: number;
};

export async function findProject({ orm }: QueryContext, id: string): Promise<Project | null> {
  return (await orm.select().from(projects).where(eq(projects.id, id)).get()) ?? null;
}

export function listProjects({ orm }: QueryContext, archived: boolean): Promise<Project[]> {
  return orm
    .select()
    .from(projects)
    .where(eq(projects.archived, archived))
    .orderBy(desc(projects.updatedAt));
}

/** Active and archived projects, most recently edited first. It reads no ring widths. */
export function listProjectSummaries({ orm }: QueryContext): Promise<ProjectSummary[]> {
  const { id, name, siteName, region, archived } = projects;
  return orm
    .select({
      id,
      name,
      siteName,
      region,
      archived,
      sampleCount: count(samples.projectId),
      finalizedCount: count(sql`case when ${eq(samples.status, 'finalized')} then 1 end`),
    })
    .from(projects)
    .leftJoin(samples, eq(samples.projectId, projects.id))
    .groupBy(projects.id)
    .orderBy(desc(projects.updatedAt));
}

export async function createProject(database: Database, fields: ProjectFields): Promise<Project> {
  const timestamp = getCurrentTimestamp();
  const project: Project = {
    ...fields,
    id: database.createId(),
    archived: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await database.runTransaction(({ orm }) => orm.insert(projects).values(project));
  return project;
}

export async function updateProject(
  database: Database,
  id: string,
  changes: Partial<ProjectFields & Pick<Project, 'archived'>>,
): Promise<void> {
  await database.runTransaction(async ({ orm }) => {
    const updatedRows = await orm
      .update(projects)
      .set({ ...changes, updatedAt: getCurrentTimestamp() })
      .where(eq(projects.id, id))
      .returning({ id: projects.id });
    if (updatedRows.length === 0) throw new RuleError('recordNotFound', `no project has id ${id}`);
  });
}

/** Foreign keys cascade to the project's samples and analyses. */
export async function deleteProject(database: Database, id: string): Promise<void> {
  await database.runTransaction(({ orm }) => orm.delete(projects).where(eq(projects.id, id)));
}
