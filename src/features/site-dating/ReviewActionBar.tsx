import { router } from 'expo-router';
import Axe from 'lucide-react-native/icons/axe';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ConfirmationDialog } from '@/components/feedback/ConfirmationDialog';
import { useToast } from '@/components/feedback/ToastProvider';
import { ActionBar } from '@/components/layout/ActionBar';
import { ControlRow } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { siteDatingStrings as strings } from '@/core/i18n/site-dating';
import { acceptSiteDates } from '@/db/site-acceptance-repository';
import {
  listReviewedSamples,
  type ReviewedSample,
  type SiteReview,
} from '@/domain/site-review/review';
import { useAppState } from '@/stores/app-context';

type ReviewActionBarProps = {
  review: SiteReview;
  selectedSamples: ReviewedSample[];
  onStartAgain: () => void;
};

function NextSteps({ projectId }: { projectId: string }): ReactElement {
  return (
    <ControlRow>
      <Button
        label={strings.accept.report}
        icon={FileText}
        variant="secondary"
        onPress={() => router.push({ pathname: '/report', params: { projectId } })}
      />
      <Button
        label={strings.accept.fellingDates}
        icon={Axe}
        variant="secondary"
        onPress={() => router.push(`/felling/${projectId}`)}
      />
    </ControlRow>
  );
}

/** Accepts the selected dates; once none is left to accept, it leads on to what uses them. */
export function ReviewActionBar({
  review,
  selectedSamples,
  onStartAgain,
}: ReviewActionBarProps): ReactElement {
  const { database, services } = useAppState();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const possibleSamples = selectedSamples.filter(({ state }) => state === 'possible');
  const hasDates = review.genera
    .flatMap(listReviewedSamples)
    .some(({ state }) => state === 'dated');
  const label = strings.accept.action(selectedSamples.length);

  const accept = useAction(async () => {
    const sampleIds = selectedSamples.map(({ sample }) => sample.id);
    await acceptSiteDates(database, review.dating, sampleIds);
    services.haptics.signalSuccess();
    showToast(strings.accept.done(sampleIds.length));
  });

  function renderAction(): ReactElement {
    if (review.outdatedReason) {
      return <Button label={strings.startAgain} icon={RefreshCw} onPress={onStartAgain} />;
    }
    if (selectedSamples.length === 0 && hasDates) {
      return <NextSteps projectId={review.dating.projectId} />;
    }
    return (
      <Button
        label={label}
        icon={CalendarCheck}
        disabled={selectedSamples.length === 0}
        isPending={accept.isPending}
        onPress={possibleSamples.length > 0 ? () => setIsConfirming(true) : accept.run}
      />
    );
  }

  return (
    <ActionBar>
      {renderAction()}
      <ConfirmationDialog
        visible={isConfirming}
        title={strings.accept.confirmTitle(possibleSamples.length)}
        message={strings.accept.confirmMessage}
        confirmLabel={label}
        confirmIcon={CalendarCheck}
        onClose={() => setIsConfirming(false)}
        onConfirm={accept.run}
      >
        <AppText variant="bodyMedium">
          {possibleSamples
            .map(({ sample, proposal }) =>
              strings.accept.date(sample.sampleId, proposal.estimate.endYear!),
            )
            .join('\n')}
        </AppText>
      </ConfirmationDialog>
    </ActionBar>
  );
}
