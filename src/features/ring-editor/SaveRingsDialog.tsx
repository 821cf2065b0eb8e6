import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { Dialog } from '@/components/feedback/Dialog';
import { Column } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { ringEditorStrings } from '@/core/i18n/ring-editor';
import type { RingDraft } from '@/domain/samples/ring-edits';
import type { Sample } from '@/domain/samples/sample';

const strings = ringEditorStrings.confirmation;

type SaveRingsDialogProps = {
  visible: boolean;
  sample: Sample;
  draft: RingDraft;
  onClose: () => void;
  onConfirm: (barkEdge: boolean) => void;
};

export function SaveRingsDialog(props: SaveRingsDialogProps): ReactElement {
  const { visible, sample, draft, onClose, onConfirm } = props;

  function confirmSave(barkEdge: boolean): void {
    onClose();
    onConfirm(barkEdge);
  }

  return (
    <Dialog visible={visible} title={strings.title} onDismiss={onClose}>
      {sample.datedEndYear !== null ? (
        <Banner tone="warning" message={strings.losesDate} />
      ) : (
        <AppText color="foregroundMuted">
          {sample.status === 'analyzed' ? strings.outdatesAnalyses : strings.replacesWidths}
        </AppText>
      )}
      {draft.sapwoodRingCount !== sample.sapwoodRingCount && (
        <AppText color="foregroundMuted">{strings.sapwoodChange(draft.sapwoodRingCount)}</AppText>
      )}
      {draft.isOutermostRingChanged && (
        <AppText variant="bodyMedium">{strings.barkEdgeQuestion}</AppText>
      )}
      <Column gap="sm">
        {draft.isOutermostRingChanged ? (
          // A bark edge gives an exact felling year, so neither answer is the default.
          <>
            <Button label={strings.withBarkEdge} onPress={() => confirmSave(true)} />
            <Button label={strings.withoutBarkEdge} onPress={() => confirmSave(false)} />
          </>
        ) : (
          <Button label={ringEditorStrings.save} onPress={() => confirmSave(sample.barkEdge)} />
        )}
        <Button label={commonStrings.cancel} variant="secondary" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
