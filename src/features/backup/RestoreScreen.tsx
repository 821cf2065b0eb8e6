import { router, usePreventRemove } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyMessage, EmptyState } from '@/components/feedback/EmptyState';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { restoreStrings as strings } from '@/core/i18n/backup';
import { commonStrings } from '@/core/i18n/common';
import { formatPercentage } from '@/core/i18n/format';
import { SPACING } from '@/core/theme/dimensions';
import { listReplacedConflicts } from '@/domain/backup/restore-plan';

import { RestoreSummary } from './RestoreSummary';
import { StepGraphic } from './StepGraphic';
import { useRestore } from './useRestore';

function StepLayout({
  action,
  children,
}: PropsWithChildren<{ action?: ReactElement }>): ReactElement {
  return (
    <ScreenContainer
      header={<ScreenHeader isModal title={strings.title} />}
      footer={action && <ActionBar>{action}</ActionBar>}
    >
      {children}
    </ScreenContainer>
  );
}

function StepProgress({ title, fraction }: { title: string; fraction: number }): ReactElement {
  return (
    <Column grow justify="center" style={{ padding: SPACING.xxl }}>
      <Column>
        <EmptyMessage
          graphic={<StepGraphic icon={ArchiveRestore} />}
          title={title}
          message={formatPercentage(100 * fraction)}
        />
        <ProgressBar label={title} fraction={fraction} />
      </Column>
    </Column>
  );
}

export function RestoreScreen(): ReactElement {
  const { step, fraction, chooseFile, changeChoices, confirmRestore } = useRestore();
  // The screen stays until it can tell the outcome.
  usePreventRemove(step.name === 'restoring', () => {});

  switch (step.name) {
    case 'choosing':
      return (
        <StepLayout
          action={<Button label={strings.chooseFile} icon={FileArchive} onPress={chooseFile} />}
        >
          <EmptyState {...strings.introduction} graphic={<StepGraphic icon={ArchiveRestore} />} />
        </StepLayout>
      );
    case 'checking':
    case 'restoring':
      return (
        <StepLayout>
          <StepProgress title={strings[step.name]} fraction={fraction} />
        </StepLayout>
      );
    case 'refused':
      return (
        <StepLayout
          action={
            <Button label={strings.chooseAnotherFile} icon={FileArchive} onPress={chooseFile} />
          }
        >
          <EmptyState
            graphic={<StepGraphic icon={CircleAlert} color="errorForeground" fill="errorFill" />}
            title={strings.refusedTitle}
            message={strings.refusals[step.code]}
          />
        </StepLayout>
      );
    case 'previewing': {
      const count = listReplacedConflicts(step.preview.plan, step.choices.replacesConflicts).length;
      const label = count > 0 ? strings.confirmReplacing(count) : strings.confirm;
      return (
        <StepLayout
          action={<Button label={label} icon={ArchiveRestore} onPress={confirmRestore} />}
        >
          <RestoreSummary preview={step.preview} choices={step.choices} onChange={changeChoices} />
        </StepLayout>
      );
    }
    case 'restored':
      return (
        <StepLayout action={<Button label={commonStrings.done} onPress={() => router.back()} />}>
          <EmptyState
            graphic={<StepGraphic icon={CircleCheck} color="matchStrong" fill="matchStrongFill" />}
            title={strings.restoredTitle}
            message={strings.outcomes[step.outcome]}
          />
        </StepLayout>
      );
  }
}
