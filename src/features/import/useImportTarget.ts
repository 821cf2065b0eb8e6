import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import type { QueryState } from '@/core/query-state';
import type { Database } from '@/db/database';
import { findProject, listProjects } from '@/db/project-repository';
import { listSampleIds } from '@/db/sample-repository';
import type { Project } from '@/domain/projects/project';
import { useQuery } from '@/stores/useQuery';

export type ImportTarget = {
  projectsQuery: QueryState<Project[]>;
  projects: Project[];
  /** Null while there is no project. */
  project: Project | null;
  existingSampleIds: ReadonlySet<string>;
  selectProject: (id: string) => void;
  openProjectEditor: () => void;
};

/** The active projects, and the one that the screen was opened for even if it is archived. */
async function loadProjects(database: Database, initialId: string | null): Promise<Project[]> {
  const projects = await listProjects(database, false);
  const initialProject = initialId === null ? null : await findProject(database, initialId);
  return initialProject?.archived ? [initialProject, ...projects] : projects;
}

/** The project that receives the samples. One created from this screen becomes the selection. */
export function useImportTarget(initialProjectId: string | null): ImportTarget {
  const [selectedId, setSelectedId] = useState(initialProjectId);
  const [idsBeforeEditor, setIdsBeforeEditor] = useState<string[] | null>(null);
  const projectsQuery = useQuery(
    useCallback((database) => loadProjects(database, initialProjectId), [initialProjectId]),
  );
  const projects = projectsQuery.status === 'loaded' ? projectsQuery.data : [];
  const project =
    projects.find(({ id }) => idsBeforeEditor !== null && !idsBeforeEditor.includes(id)) ??
    projects.find(({ id }) => id === selectedId) ??
    projects[0] ??
    null;

  // If this query fails, createSamples still refuses a duplicate ID.
  const projectId = project?.id;
  const sampleIdsQuery = useQuery(
    useCallback(
      async (database) => (projectId === undefined ? [] : listSampleIds(database, projectId)),
      [projectId],
    ),
  );
  const existingSampleIds = useMemo(
    () => new Set(sampleIdsQuery.status === 'loaded' ? sampleIdsQuery.data : []),
    [sampleIdsQuery],
  );

  function selectProject(id: string): void {
    setSelectedId(id);
    setIdsBeforeEditor(null);
  }

  function openProjectEditor(): void {
    setSelectedId(projectId ?? null);
    setIdsBeforeEditor(projects.map(({ id }) => id));
    router.push('/project-editor?returnsToCaller=true');
  }

  return { projectsQuery, projects, project, existingSampleIds, selectProject, openProjectEditor };
}
