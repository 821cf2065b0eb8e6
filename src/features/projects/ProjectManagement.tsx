import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionTile } from '@/components/controls/ActionTile';
import { ConfirmationDialog } from '@/components/feedback/ConfirmationDialog';
import { useToast } from '@/components/feedback/ToastProvider';
import { Row } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { commonStrings } from '@/core/i18n/common';
import { projectStrings } from '@/core/i18n/projects';
import { deleteProject, type ProjectSummary, updateProject } from '@/db/project-repository';
import { useAppState } from '@/stores/app-context';

const strings = projectStrings.detail;

/** Edit, archive or restore, and delete. */
export function ProjectManagement({ project }: { project: ProjectSummary }): ReactElement {
  const { id, archived } = project;
  const { database } = useAppState();
  const showToast = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const toggleArchived = useAction(async () => {
    await updateProject(database, id, { archived: !archived });
    showToast(archived ? strings.restoredToast : strings.archivedToast);
  });
  const deletion = useAction(async () => {
    await deleteProject(database, id);
    showToast(strings.deletedToast);
    router.back();
  });

  return (
    <Row wrap gap="none">
      <ActionTile
        icon={Pencil}
        label={strings.edit}
        onPress={() => router.push(`/project-editor?id=${id}`)}
      />
      <ActionTile
        icon={archived ? ArchiveRestore : Archive}
        label={archived ? strings.restore : strings.archive}
        onPress={toggleArchived.run}
      />
      <ActionTile
        icon={Trash}
        label={commonStrings.delete}
        variant="destructive"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmationDialog
        visible={isConfirmingDeletion}
        title={strings.deleteTitle}
        message={strings.deleteMessage(project.name, project.sampleCount, project.finalizedCount)}
        confirmLabel={strings.deleteConfirm}
        confirmIcon={Trash}
        isDestructive
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={deletion.run}
      />
    </Row>
  );
}
