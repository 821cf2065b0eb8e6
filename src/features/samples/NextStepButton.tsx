import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ConfirmationDialog } from '@/components/feedback/ConfirmationDialog';
import { CoreStrip } from '@/components/graphics/CoreStrip';
import { Column, Row } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { sampleStrings } from '@/core/i18n/samples';
import type { SampleDetail } from '@/db/sample-detail-repository';
import { finalizeSample } from '@/db/sample-repository';
import type { Sample } from '@/domain/samples/sample';
import { formatYear } from '@/domain/years';
import { useAppState } from '@/stores/app-context';

import { createCrossDateLink, createExportLink } from './sample-links';

const strings = sampleStrings.actions;

function FinalizeButton({ sample }: { sample: Sample }): ReactElement {
  const { database, services } = useAppState();
  const [isConfirming, setIsConfirming] = useState(false);
  const finalization = useAction(async () => {
    await finalizeSample(database, sample.id);
    services.haptics.signalSuccess();
  });

  return (
    <>
      <Button
        icon={Lock}
        label={strings.finalize}
        isPending={finalization.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        visible={isConfirming}
        title={strings.finalizeTitle(sample.sampleId)}
        message={strings.finalizeMessage}
        confirmLabel={strings.finalize}
        confirmIcon={Lock}
        onClose={() => setIsConfirming(false)}
        onConfirm={finalization.run}
      >
        <Column gap="xs">
          <CoreStrip {...sample} size="dialog" />
          <Row justify="space-between">
            {[sample.datedStartYear, sample.datedEndYear].map(
              (year) =>
                year !== null && (
                  <AppText key={year} variant="label">
                    {formatYear(year)}
                  </AppText>
                ),
            )}
          </Row>
        </Column>
      </ConfirmationDialog>
    </>
  );
}

export function NextStepButton({ sample, latestRun }: SampleDetail): ReactElement {
  if (sample.status === 'finalized') return <Button {...createExportLink(sample.id)} />;
  if (sample.status === 'dated') return <FinalizeButton sample={sample} />;
  if (sample.status === 'analyzed' && latestRun) {
    return (
      <Button
        icon={ListOrdered}
        label={strings.reviewResults}
        onPress={() => router.push(`/run/${latestRun.id}`)}
      />
    );
  }
  return <Button {...createCrossDateLink(sample.id)} />;
}
