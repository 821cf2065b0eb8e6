import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { QueryScreen } from '@/components/feedback/QueryView';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { SaveBar } from '@/components/layout/SaveBar';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAction } from '@/components/useAction';
import { useDraft } from '@/components/useDraft';
import { projectStrings } from '@/core/i18n/projects';
import { createProject, findProject, updateProject } from '@/db/project-repository';
import type { Project } from '@/domain/projects/project';
import { createProjectDraft, validateProjectDraft } from '@/domain/projects/project-draft';
import { useAppState } from '@/stores/app-context';
import { useQuery } from '@/stores/useQuery';
import { useSettings } from '@/stores/useSettings';

import { ProjectFormFields } from './ProjectFormFields';

const strings = projectStrings.editor;

type ProjectFormProps = { project: Project | null; returnsToCaller: boolean };

function ProjectForm({ project, returnsToCaller }: ProjectFormProps): ReactElement {
  const { database } = useAppState();
  const { defaultRegion } = useSettings();
  const { draft, updateDraft, isChanged } = useDraft(createProjectDraft(project, defaultRegion));
  const { discardDialog, leaveScreen } = useDiscardGuard(isChanged);
  const [showsErrors, setShowsErrors] = useState(false);
  const { fields, errors } = validateProjectDraft(draft);

  const save = useAction(async () => {
    setShowsErrors(true);
    if (!fields) return;
    if (project) await updateProject(database, project.id, fields);
    const { id } = project ?? (await createProject(database, fields));
    leaveScreen(() => (returnsToCaller ? router.back() : router.replace(`/project/${id}`)));
  });

  return (
    <ScreenContainer
      header={<ScreenHeader isModal title={project ? strings.editTitle : strings.newTitle} />}
      footer={
        <SaveBar
          label={strings.save}
          hasErrors={showsErrors && !fields}
          isPending={save.isPending}
          onPress={save.run}
        />
      }
    >
      <ScrollContent>
        <ProjectFormFields
          draft={draft}
          errors={showsErrors ? errors : {}}
          onChange={updateDraft}
        />
      </ScrollContent>
      {discardDialog}
    </ScreenContainer>
  );
}

function ExistingProjectForm({ id }: { id: string }): ReactElement {
  const query = useQuery(useCallback((database) => findProject(database, id), [id]));
  return (
    <QueryScreen isModal title={strings.editTitle} query={query}>
      {(project) => <ProjectForm project={project} returnsToCaller />}
    </QueryScreen>
  );
}

type ProjectEditorScreenProps = {
  /** Absent for a new project. */
  id: string | undefined;
  /** Goes back after creating the project, instead of opening it. */
  returnsToCaller: boolean;
};

export function ProjectEditorScreen({
  id,
  returnsToCaller,
}: ProjectEditorScreenProps): ReactElement {
  return id ? (
    <ExistingProjectForm id={id} />
  ) : (
    <ProjectForm project={null} returnsToCaller={returnsToCaller} />
  );
}
