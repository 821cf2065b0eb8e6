import { memo, type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Chart } from '@/components/graphics/Chart';
import { ChartLegend } from '@/components/graphics/ChartLegend';
import { buildLinePath, getExtent } from '@/components/graphics/chart-geometry';
import { Column, Row } from '@/components/layout/Stack';
import { masterStrings as strings } from '@/core/i18n/library';
import { useTheme } from '@/core/theme/theme';
import type { Master } from '@/domain/masters/master';
import { computeTrend } from '@/domain/masters/trend';
import { formatYearSpan } from '@/domain/years';

const CHART_HEIGHT = 190;
/** Above this count of years the trend oscillates within a few dp, and needs a thinner line. */
const LONG_SPAN_YEARS = 1500;

const LEGEND_ITEMS = [
  { label: strings.annual, color: 'chartSecondary', lineWidth: 1 },
  { label: strings.trend, color: 'chartMaster', lineWidth: 3 },
] as const;

export const TrendChart = memo(function TrendChart({ master }: { master: Master }): ReactElement {
  const { firstYear, lastYear, indices } = master;
  const { colors, curveWidths } = useTheme();
  const trend = useMemo(() => computeTrend(indices), [indices]);
  const [minimum, maximum] = getExtent(indices);
  const margin = Math.max(1, (maximum - minimum) * 0.03);
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <AppText variant="bodyStrong" role="heading">
          {strings.trendTitle}
        </AppText>
        <ChartLegend items={LEGEND_ITEMS} />
      </Row>
      <Chart
        height={CHART_HEIGHT}
        summary={strings.trendSummary(formatYearSpan(firstYear, lastYear), minimum, maximum)}
        xAxis="years"
        xDomain={[firstYear, lastYear]}
        yDomain={[Math.max(0, minimum - margin), maximum + margin]}
      >
        {(xScale, yScale) => (
          <>
            <Path
              d={buildLinePath(indices, firstYear, xScale, yScale)}
              fill="none"
              stroke={colors.chartSecondary}
              strokeWidth={curveWidths.master * 0.6}
              strokeLinejoin="round"
            />
            <Path
              d={buildLinePath(trend, firstYear, xScale, yScale)}
              fill="none"
              stroke={colors.chartMaster}
              strokeWidth={curveWidths.master * (indices.length > LONG_SPAN_YEARS ? 0.8 : 1.6)}
              strokeLinejoin="round"
            />
          </>
        )}
      </Chart>
    </Column>
  );
});
