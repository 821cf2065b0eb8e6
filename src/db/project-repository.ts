import { desc, eq } from 'drizzle-orm';

import { getCurrentTimestamp } from '@/core/clock';
import type { Project, ProjectFields } from '@/domain/projects/project';

import type { Database, QueryContext } from './database';
import { projects } from './schema/projects';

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
  await database.runTransaction(({ orm }) =>
    orm
      .update(projects)
      .set({ ...changes, updatedAt: getCurrentTimestamp() })
      .where(eq(projects.id, id)),
  );
}

/** Foreign keys cascade to the project's samples and analyses. */
export async function deleteProject(database: Database, id: string): Promise<void> {
  await database.runTransaction(({ orm }) => orm.delete(projects).where(eq(projects.id, id)));
}
