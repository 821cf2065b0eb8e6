import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { MatchBadge } from '@/components/feedback/Badges';
import { StatisticRow } from '@/components/records/StatisticRow';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { formatPercentage, formatStatistic } from '@/core/i18n/format';
import { sampleStrings } from '@/core/i18n/samples';
import type { AcceptedMatch } from '@/db/sample-detail-repository';
import { getMatchFlag } from '@/domain/crossdating/flags';

import { RunLinkCard } from './RunLinkCard';

const strings = sampleStrings.match;

export function AcceptedMatchCard({ match }: { match: AcceptedMatch }): ReactElement {
  const { candidate } = match;
  const flag = getMatchFlag(candidate);
  const statusLabel = crossDateStrings.masters.statuses[match.masterStatus];
  const title = (
    <AppText variant="heading">
      {match.masterName}
      {statusLabel && (
        <AppText variant="detail" color="foregroundMuted">
          {` · ${statusLabel}`}
        </AppText>
      )}
    </AppText>
  );

  return (
    <RunLinkCard
      runId={match.runId}
      caption={strings.title}
      title={title}
      badge={flag && <MatchBadge flag={flag} />}
    >
      <StatisticRow
        statistics={[
          { label: strings.t, value: formatStatistic(candidate.t) },
          { label: strings.r, value: formatStatistic(candidate.r) },
          { label: strings.glk, value: formatPercentage(candidate.glk) },
          { label: strings.overlap, value: strings.overlapValue(candidate.overlap) },
        ]}
      />
      {match.method === 'siteChronology' && (
        <AppText variant="detail" color="foregroundMuted">
          {strings.siteChronology}
        </AppText>
      )}
    </RunLinkCard>
  );
}
