import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Divider } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import type { ReviewedGroup } from '@/domain/site-review/review';

import { MatchStatistics } from './MatchStatistics';

const strings = siteDatingStrings.group;

/** `group.matches` must not be empty. */
type EvidenceDialogProps = { group: ReviewedGroup; onClose: () => void };

const LISTED_MATCH_COUNT = 5;

export function EvidenceDialog({ group: { matches }, onClose }: EvidenceDialogProps): ReactElement {
  return (
    <Dialog visible title={strings.evidence} onDismiss={onClose}>
      <AppText variant="detail" color="foregroundMuted">
        {strings.matchesAt(matches[0]!.candidate.endYear)}
      </AppText>
      {matches.slice(0, LISTED_MATCH_COUNT).map(({ masterId, masterName, candidate }) => (
        <Column key={masterId} gap="sm">
          <Divider />
          <Column>
            <AppText variant="bodyMedium">{masterName}</AppText>
            <MatchStatistics {...candidate} />
          </Column>
        </Column>
      ))}
      <Button label={commonStrings.close} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
