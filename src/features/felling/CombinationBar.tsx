import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { ActionBar } from '@/components/layout/ActionBar';
import { Column } from '@/components/layout/Stack';
import { fellingStrings, formatFellingDate } from '@/core/i18n/felling';
import type { TimberCombination } from '@/domain/site-review/timber';

const strings = fellingStrings.combination;

function renderResult({ fellingDate, agreementIndex, timbers }: TimberCombination): ReactElement {
  if (fellingDate === null) {
    const message = strings.disagreement(agreementIndex ?? 0);
    return <Banner tone="warning" title={strings.withheld} message={message} />;
  }
  const details = [strings.timberCount(timbers.length)];
  if (agreementIndex !== null) details.push(strings.agreement(agreementIndex));
  return (
    <Column accessible aria-live="polite" testID="combined-felling-date">
      <AppText variant="detail" color="foregroundMuted">
        {details.join(' · ')}
      </AppText>
      <AppText variant="title">{formatFellingDate(fellingDate)}</AppText>
    </Column>
  );
}

export function CombinationBar({
  combination,
}: {
  combination: TimberCombination | null;
}): ReactElement {
  return (
    <ActionBar>
      {combination ? (
        renderResult(combination)
      ) : (
        <AppText color="foregroundMuted" align="center">
          {strings.prompt}
        </AppText>
      )}
    </ActionBar>
  );
}
