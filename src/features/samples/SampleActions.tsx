import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionTile } from '@/components/controls/ActionTile';
import { ConfirmationDialog } from '@/components/feedback/ConfirmationDialog';
import { useToast } from '@/components/feedback/ToastProvider';
import { CoreStrip } from '@/components/graphics/CoreStrip';
import { Row } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { commonStrings } from '@/core/i18n/common';
import { sampleStrings } from '@/core/i18n/samples';
import { deleteSample, reopenSample } from '@/db/sample-repository';
import type { Sample } from '@/domain/samples/sample';
import { useAppState } from '@/stores/app-context';

import { createCrossDateLink, createExportLink } from './sample-links';

const strings = sampleStrings.actions;

/** Every action but the one that NextStepButton offers for the status. */
export function SampleActions({ sample }: { sample: Sample }): ReactElement {
  const { id, status } = sample;
  const isFinalized = status === 'finalized';
  const { database } = useAppState();
  const showToast = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const reopening = useAction(async () => {
    await reopenSample(database, id);
    showToast(strings.reopenedToast);
  });
  const deletion = useAction(async () => {
    await deleteSample(database, id);
    showToast(strings.deletedToast);
    router.back();
  });

  return (
    <Row wrap gap="xs" align="stretch">
      {isFinalized && <ActionTile icon={LockOpen} label={strings.reopen} onPress={reopening.run} />}
      <ActionTile
        icon={Pencil}
        label={strings.editMetadata}
        disabled={isFinalized}
        onPress={() => router.push(`/sample-editor?id=${id}`)}
      />
      {status !== 'draft' && <ActionTile {...createCrossDateLink(id)} disabled={isFinalized} />}
      {!isFinalized && <ActionTile {...createExportLink(id)} />}
      <ActionTile
        icon={Trash}
        label={commonStrings.delete}
        variant="destructive"
        disabled={isFinalized}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmationDialog
        visible={isConfirmingDeletion}
        title={strings.deleteTitle(sample.sampleId)}
        message={strings.deleteMessage}
        confirmLabel={strings.deleteConfirm}
        confirmIcon={Trash}
        isDestructive
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={deletion.run}
      >
        <CoreStrip {...sample} size="dialog" />
      </ConfirmationDialog>
    </Row>
  );
}
