import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { Dialog } from '@/components/feedback/Dialog';
import { useToast } from '@/components/feedback/ToastProvider';
import { Column } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { commonStrings } from '@/core/i18n/common';
import { describeError, errorStrings } from '@/core/i18n/errors';
import { projectStrings } from '@/core/i18n/projects';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import { saveGroupAsMaster } from '@/db/site-acceptance-repository';
import type { Project } from '@/domain/projects/project';
import { createProjectDraft, validateProjectDraft } from '@/domain/projects/project-draft';
import type { ReviewedGroup } from '@/domain/site-review/review';
import type { SiteDating } from '@/domain/site-review/site-dating';
import { useAppState } from '@/stores/app-context';

const strings = siteDatingStrings.master;

const CITED_MATCH_COUNT = 3;

type SaveMasterDialogProps = {
  project: Project;
  dating: SiteDating;
  group: ReviewedGroup;
  onClose: () => void;
};

export function SaveMasterDialog({
  project,
  dating,
  group,
  onClose,
}: SaveMasterDialogProps): ReactElement {
  const { database } = useAppState();
  const showToast = useToast();
  const [name, setName] = useState(
    strings.defaultName(project.siteName || project.name, group.genus),
  );
  const [error, setError] = useState<string>();

  const save = useAction(async () => {
    // As in the master editor, the name follows the rules of a project's.
    const { errors } = validateProjectDraft({ ...createProjectDraft(null, project.region), name });
    if (errors.name) return setError(projectStrings.editor.errors[errors.name]);
    const sourceText = strings.sourceText(
      project.name,
      group.members.map(({ sample }) => sample.sampleId),
      group.matches.slice(0, CITED_MATCH_COUNT).map(({ masterName }) => masterName),
    );
    const fields = { name: name.trim(), species: group.genus, sourceText };
    try {
      await saveGroupAsMaster(database, dating, group.group, fields);
    } catch (saveError) {
      // The dialog would cover a toast.
      return setError(describeError(saveError, errorStrings.saveFailed));
    }
    onClose();
    showToast(strings.saved);
  });

  return (
    <Dialog visible title={strings.title} onDismiss={onClose}>
      <AppText color="foregroundMuted">{strings.message}</AppText>
      <TextField label={strings.name} value={name} onChangeText={setName} error={error} />
      <Column gap="sm">
        <Button label={commonStrings.save} isPending={save.isPending} onPress={save.run} />
        <Button label={commonStrings.cancel} variant="secondary" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
