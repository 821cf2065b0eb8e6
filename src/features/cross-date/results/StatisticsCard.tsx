import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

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

function Disclosure(props: PropsWithChildren<{ title: string; detail?: string }>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        detail={props.detail}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="foregroundMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <CardSection style={{ paddingTop: 0 }}>{props.children}</CardSection>}
    </>
  );
}

/** The statistics that the table lacks, what each statistic means, and the master's citation. */
export function StatisticsCard({ widthsUm, table, endYear }: StatisticsCardProps): ReactElement {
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
      <Disclosure title={strings.explain}>
        {strings.explanations.map(({ term, text }) => (
          <Column key={term} accessible>
            <AppText variant="label">{term}</AppText>
            <AppText variant="detail" color="foregroundMuted">
              {text}
            </AppText>
          </Column>
        ))}
      </Disclosure>
      {table.masterSourceText !== '' && (
        <>
          <Divider />
          <Disclosure title={strings.citation} detail={table.masterName}>
            <AppText variant="detail" selectable>
              {table.masterSourceText}
            </AppText>
          </Disclosure>
        </>
      )}
    </Card>
  );
}
