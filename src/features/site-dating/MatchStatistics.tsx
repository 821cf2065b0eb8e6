import type { ReactElement } from 'react';

import { StatisticRow } from '@/components/records/StatisticRow';
import { formatPercentage, formatStatistic } from '@/core/i18n/format';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import type { Candidate } from '@/domain/crossdating/types';

const strings = siteDatingStrings.statistics;

export function MatchStatistics({ t, r, glk, overlap }: Omit<Candidate, 'endYear'>): ReactElement {
  return (
    <StatisticRow
      statistics={[
        { label: strings.t, value: formatStatistic(t) },
        { label: strings.r, value: formatStatistic(r) },
        { label: strings.glk, value: formatPercentage(glk) },
        { label: strings.overlap, value: overlap },
      ]}
    />
  );
}
