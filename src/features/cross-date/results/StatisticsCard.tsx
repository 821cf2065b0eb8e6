import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card, CardSection, Divider } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Column } from '@/components/layout/Stack';
import { StatisticRow } from '@/components/records/StatisticRow';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { formatStatistic } from '@/core/i18n/format';
import { getOverlaySeries, type MasterTable } from '@/domain/analyses/master-table';
import { computePositionStatistics } from '@/domain/crossdating/position-statistics';

type StatisticsCardProps = { widthsUm: readonly number[]; table: MasterTable; endYear: number };

const strings = crossDateStrings.statistics;

/** The statistics that the table lacks, and what each statistic means. */
export function StatisticsCard({ widthsUm, table, endYear }: StatisticsCardProps): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  const series = getOverlaySeries(table, endYear);
  const statistics = series && computePositionStatistics(widthsUm, series, endYear);
  return (
    <Card>
      {statistics && (
        <>
          <CardSection>
            <AppText variant="heading" role="heading">
              {strings.title(endYear)}
            </AppText>
            <StatisticRow
              statistics={[
                { label: strings.tHollstein, value: formatStatistic(statistics.tHollstein) },
                { label: strings.glkP, value: strings.probability(statistics.glkP) },
                { label: strings.pairCount, value: statistics.pairCount },
              ]}
            />
          </CardSection>
          <Divider />
        </>
      )}
      <ListRow
        title={strings.explain}
        aria-expanded={isExplained}
        trailing={<Icon icon={isExplained ? ChevronUp : ChevronDown} color="foregroundMuted" />}
        onPress={() => setIsExplained(!isExplained)}
      />
      {isExplained && (
        <CardSection style={{ paddingTop: 0 }}>
          {strings.explanations.map(({ term, text }) => (
            <Column key={term} accessible>
              <AppText variant="label">{term}</AppText>
              <AppText variant="detail" color="foregroundMuted">
                {text}
              </AppText>
            </Column>
          ))}
        </CardSection>
      )}
    </Card>
  );
}
