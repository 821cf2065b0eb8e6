import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { Divider } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Column } from '@/components/layout/Stack';
import { DateEstimateCard } from '@/components/records/DateEstimateCard';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import type { ReviewedGroup } from '@/domain/site-review/review';

const strings = siteDatingStrings.group;

type GroupHeaderProps = { group: ReviewedGroup; onOpenEvidence: () => void };

/** The date of a group and what it rests on. */
export function GroupHeader({ group, onOpenEvidence }: GroupHeaderProps): ReactElement {
  const { number, members, matches, searchedMasterCount, isOutdated } = group;
  const { estimate, basis, chronology, anchorSampleIds } = group.group;
  const [bestMatch] = matches;
  const anchorLabels = members
    .filter(({ sample }) => anchorSampleIds.includes(sample.id))
    .map(({ sample }) => sample.sampleId);
  const conflictLines = members.flatMap(({ sample, conflict }) =>
    conflict ? strings.conflict(sample.sampleId, conflict) : [],
  );

  return (
    <Column gap="sm">
      <AppText variant="label" role="heading">
        {strings.name(number)}
        <AppText variant="detail" color="foregroundMuted">
          {` · ${strings.size(members.length, chronology.indices.length)}`}
        </AppText>
      </AppText>
      <DateEstimateCard
        estimate={estimate}
        searchedMasterCount={searchedMasterCount}
        isOutdated={isOutdated}
        explanation={strings.bases[basis]}
        note={anchorLabels.length > 0 ? strings.anchors(anchorLabels) : undefined}
      >
        {conflictLines.length > 0 && (
          <Banner
            isFlush
            tone="error"
            title={strings.conflictTitle(conflictLines.length)}
            message={[...conflictLines, strings.conflictAdvice].join(' ')}
          />
        )}
        {bestMatch && (
          <>
            <Divider />
            <ListRow
              title={strings.evidence}
              detail={strings.bestMatch(bestMatch.masterName, bestMatch.candidate.t)}
              onPress={onOpenEvidence}
            />
          </>
        )}
      </DateEstimateCard>
    </Column>
  );
}
