import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { StatusBadge } from '@/components/feedback/Badges';
import { Banner } from '@/components/feedback/Banner';
import { Dialog } from '@/components/feedback/Dialog';
import { CoreStrip } from '@/components/graphics/CoreStrip';
import { Column, Row } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { dateEstimateStrings } from '@/core/i18n/date-estimate';
import { formatFellingDate } from '@/core/i18n/felling';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import type { GroupMember } from '@/domain/site-dating/types';
import type { ReviewedSample } from '@/domain/site-review/review';
import { formatYear } from '@/domain/years';

import { MatchStatistics } from './MatchStatistics';
import { ProposalBadge } from './ProposalBadge';
import { getProposalWarning, isExcluded } from './proposal-notes';

const strings = siteDatingStrings.sample;

type ProposalDialogProps = {
  entry: ReviewedSample;
  onSetExcluded: ((sampleId: string, isExcluded: boolean) => void) | null;
  onClose: () => void;
};

function MemberFit({ fit }: Pick<GroupMember, 'fit'>): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{fit ? strings.fit : strings.noFit}</AppText>
      {fit && <MatchStatistics {...fit} />}
    </Column>
  );
}

function ProposalEvidence({ entry }: { entry: ReviewedSample }): ReactElement {
  const { sample, proposal, state, conflict, timber } = entry;
  const { ringError } = proposal.estimate;
  const endYear = sample.datedEndYear ?? proposal.estimate.endYear;
  // The timber lies at its position in the group, which an accepted year may contradict.
  const fellingDate = timber?.endYear === endYear ? timber.fellingDate : null;
  const warning = getProposalWarning(entry);
  return (
    <>
      <CoreStrip {...sample} size="preview" />
      <Row wrap justify="space-between">
        {endYear !== null && <AppText variant="display">{formatYear(endYear)}</AppText>}
        {state === 'dated' ? (
          <StatusBadge status={sample.status} />
        ) : (
          <ProposalBadge entry={entry} />
        )}
      </Row>
      {fellingDate && <AppText>{formatFellingDate(fellingDate)}</AppText>}
      {'fit' in proposal && <MemberFit fit={proposal.fit} />}
      {ringError && (
        <Banner
          tone="warning"
          title={dateEstimateStrings.ringErrorTitle(ringError)}
          message={dateEstimateStrings.ringErrorMessage(ringError)}
        />
      )}
      {warning && (conflict || !ringError) && (
        <Banner tone={conflict ? 'error' : 'warning'} message={warning} />
      )}
    </>
  );
}

export function ProposalDialog({
  entry,
  onSetExcluded,
  onClose,
}: ProposalDialogProps): ReactElement {
  const { sample, timber } = entry;
  const isMember = timber !== null;
  const closeBefore = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Dialog visible title={sample.sampleId} onDismiss={onClose}>
      <ProposalEvidence entry={entry} />
      <Column gap="sm">
        {onSetExcluded && (isMember || isExcluded(entry)) && (
          <Button
            label={isMember ? strings.remove : strings.restore}
            icon={isMember ? CircleMinus : Undo2}
            variant="secondary"
            onPress={closeBefore(() => onSetExcluded(sample.id, isMember))}
          />
        )}
        <Button
          label={strings.open}
          variant="secondary"
          onPress={closeBefore(() => router.push(`/sample/${sample.id}`))}
        />
        <Button label={commonStrings.close} variant="text" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
