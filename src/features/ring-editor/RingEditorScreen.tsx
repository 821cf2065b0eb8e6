import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { QueryScreen } from '@/components/feedback/QueryView';
import { useToast } from '@/components/feedback/ToastProvider';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAction } from '@/components/useAction';
import { commonStrings } from '@/core/i18n/common';
import { errorStrings } from '@/core/i18n/errors';
import { ringEditorStrings as strings } from '@/core/i18n/ring-editor';
import { updateSampleRings } from '@/db/sample-repository';
import { findSample } from '@/db/sample-rows';
import { parseWholeNumberInput } from '@/domain/decimal-input';
import type { Sample } from '@/domain/samples/sample';
import { areWidthsEqual } from '@/domain/samples/sample-rules';
import { useAppState } from '@/stores/app-context';
import { useQuery } from '@/stores/useQuery';

import { RingList } from './RingList';
import { RingToolbar } from './RingToolbar';
import { SaveRingsDialog } from './SaveRingsDialog';
import { useRingHistory } from './useRingHistory';

type RingEditorProps = { sample: Sample; initialRingIndex: number };

function RingEditor({ sample, initialRingIndex }: RingEditorProps): ReactElement {
  const { database } = useAppState();
  const showToast = useToast();
  const history = useRingHistory(sample, initialRingIndex);
  const { widthsUm, sapwoodRingCount } = history.draft;
  const isChanged = useMemo(() => !areWidthsEqual(widthsUm, sample.widthsUm), [widthsUm, sample]);
  const { discardDialog, leaveScreen } = useDiscardGuard(isChanged);
  const [isConfirming, setIsConfirming] = useState(false);

  function showSampleDetail(): void {
    leaveScreen(() => router.dismissTo(`/sample/${sample.id}`));
  }

  const save = useAction(async (barkEdge: boolean) => {
    await updateSampleRings(database, sample.id, { widthsUm, sapwoodRingCount, barkEdge });
    showToast(strings.savedToast);
    showSampleDetail();
  });

  const header = (
    <ScreenHeader
      isModal
      title={strings.title}
      subtitle={`${commonStrings.ringCount(widthsUm.length)} · ${sample.sampleId}`}
      trailing={
        <IconButton
          icon={Undo2}
          label={strings.undo}
          disabled={!history.canUndo}
          onPress={history.undoEdit}
        />
      }
    />
  );
  const footer =
    sample.status === 'finalized' ? (
      <Banner tone="info" message={errorStrings.rules.sampleFinalized} />
    ) : (
      <>
        <RingToolbar history={history} />
        <Button
          label={strings.save}
          isPending={save.isPending}
          onPress={() => (isChanged ? setIsConfirming(true) : showSampleDetail())}
        />
      </>
    );

  return (
    <ScreenContainer header={header} footer={<ActionBar>{footer}</ActionBar>}>
      <RingList history={history} />
      <SaveRingsDialog
        visible={isConfirming}
        sample={sample}
        draft={history.draft}
        onClose={() => setIsConfirming(false)}
        onConfirm={save.run}
      />
      {discardDialog}
    </ScreenContainer>
  );
}

type RingEditorScreenProps = {
  id: string;
  /** The 0-based index of the ring to select, as the URL gives it. */
  ringIndex: string | undefined;
};

export function RingEditorScreen({ id, ringIndex = '' }: RingEditorScreenProps): ReactElement {
  const query = useQuery(useCallback((database) => findSample(database, id), [id]));
  return (
    <QueryScreen isModal title={strings.title} query={query}>
      {(sample) => (
        <RingEditor sample={sample} initialRingIndex={parseWholeNumberInput(ringIndex) ?? 0} />
      )}
    </QueryScreen>
  );
}
