import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Chart } from '@/components/graphics/Chart';
import { buildAreaPath, buildLinePath, getExtent } from '@/components/graphics/chart-geometry';
import { Column, Row } from '@/components/layout/Stack';
import { masterStrings as strings } from '@/core/i18n/library';
import { useTheme } from '@/core/theme/theme';

const CHART_HEIGHT = 88;
/** A shorter axis would have ticks at fractions of a tree. */
const MINIMUM_AXIS_TREES = 2;

type SampleDepthChartProps = { firstYear: number; sampleDepth: Uint16Array };

export const SampleDepthChart = memo(function SampleDepthChart({
  firstYear,
  sampleDepth,
}: SampleDepthChartProps): ReactElement {
  const { colors } = useTheme();
  const [minimum, maximum] = getExtent(sampleDepth);
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <AppText variant="bodyStrong" role="heading">
          {strings.depthTitle}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {strings.depthUnit}
        </AppText>
      </Row>
      <Chart
        height={CHART_HEIGHT}
        summary={strings.depthSummary(minimum, maximum)}
        xAxis="years"
        xDomain={[firstYear, firstYear + sampleDepth.length - 1]}
        yDomain={[0, Math.max(MINIMUM_AXIS_TREES, maximum)]}
      >
        {(xScale, yScale) => (
          <Path
            d={buildAreaPath(buildLinePath(sampleDepth, firstYear, xScale, yScale), xScale, yScale)}
            fill={colors.chartSecondary}
          />
        )}
      </Chart>
    </Column>
  );
});
