import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ConfidenceBadge } from '@/components/feedback/Badges';
import { Banner } from '@/components/feedback/Banner';
import { dateEstimateStrings } from '@/core/i18n/date-estimate';
import { sampleStrings } from '@/core/i18n/samples';
import type { LatestRun } from '@/db/sample-detail-repository';
import { formatYear } from '@/domain/years';

import { RunLinkCard } from './RunLinkCard';

const strings = sampleStrings.estimate;

type LatestRunCardProps = { run: LatestRun; datedEndYear: number | null };

/** Only a reliable year is shown here; any other needs the evidence of the results screen. */
export function LatestRunCard({ run, datedEndYear }: LatestRunCardProps): ReactElement {
  const { confidence, endYear, reason, ringError } = run.estimate;
  const isCurrent = !run.outdated && !run.isMasterChanged;
  const reliableEndYear = confidence === 'high' && isCurrent ? endYear : null;

  function describeRun(): string {
    if (run.outdated) return strings.outdated;
    if (run.isMasterChanged) return strings.masterChanged;
    if (reliableEndYear === null || datedEndYear === null) return strings.reasons[reason];
    return reliableEndYear === datedEndYear ? strings.confirmsDate : strings.contradictsDate;
  }

  return (
    <RunLinkCard
      runId={run.id}
      caption={strings.title}
      badge={isCurrent && <ConfidenceBadge confidence={confidence} />}
      title={
        reliableEndYear !== null && (
          <AppText variant="title">{strings.endYear(formatYear(reliableEndYear))}</AppText>
        )
      }
    >
      <AppText variant="detail">{describeRun()}</AppText>
      {ringError && isCurrent && (
        <Banner tone="warning" title={dateEstimateStrings.ringErrorTitle(ringError)} />
      )}
    </RunLinkCard>
  );
}
