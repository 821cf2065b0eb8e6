import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { ActionBar } from '@/components/layout/ActionBar';
import { Column } from '@/components/layout/Stack';
import { fellingStrings, formatFellingDate } from '@/core/i18n/felling';
import { useLargeText } from '@/core/theme/useLargeText';
import type { TimberCombination } from '@/domain/site-review/timber';

const strings = fellingStrings.combination;

type CombinationBarProps = {
  combination: TimberCombination | null;
  userJudgedSampleIds: ReadonlySet<string>;
};

function CombinationResult(
  props: CombinationBarProps & { combination: TimberCombination },
): ReactElement {
  const { fellingDate, agreementIndex, timbers } = props.combination;
  const isLargeText = useLargeText();
  if (fellingDate === null) {
    // At a large font size the full message would cover the list.
    const describe = isLargeText ? strings.shortDisagreement : strings.disagreement;
    return (
      <Banner tone="warning" title={strings.withheld} message={describe(agreementIndex ?? 0)} />
    );
  }
  const details = [strings.timberCount(timbers.length)];
  if (agreementIndex !== null) details.push(strings.agreement(agreementIndex));
  return (
    <Column accessible aria-live="polite" testID="combined-felling-date">
      <AppText variant="detail" color="foregroundMuted">
        {details.join(' · ')}
      </AppText>
      <AppText variant="title">{formatFellingDate(fellingDate)}</AppText>
      {timbers.some(({ sample }) => props.userJudgedSampleIds.has(sample.id)) && (
        <AppText variant="caption" color="matchWeak">
          {strings.userJudgement}
        </AppText>
      )}
    </Column>
  );
}

export function CombinationBar({
  combination,
  userJudgedSampleIds,
}: CombinationBarProps): ReactElement {
  return (
    <ActionBar>
      {combination ? (
        <CombinationResult {...{ combination, userJudgedSampleIds }} />
      ) : (
        <AppText color="foregroundMuted" align="center">
          {strings.prompt}
        </AppText>
      )}
    </ActionBar>
  );
}
