import { memo, type ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';

import { commonStrings } from '@/core/i18n/common';
import { useTheme } from '@/core/theme/theme';

import { Chart } from './Chart';
import { buildAreaPath, buildLinePath, getExtent } from './chart-geometry';

type WidthChartProps = {
  widthsUm: readonly number[];
  /** Null numbers the rings from 1. */
  startYear: number | null;
  height: number;
  /** 0-based index of a ring to mark. */
  markedRingIndex?: number;
  /** Replaces the screen reader summary, which states the widths in µm. */
  summary?: string | undefined;
};

export const WidthChart = memo(function WidthChart({
  widthsUm,
  startYear,
  height,
  markedRingIndex,
  summary,
}: WidthChartProps): ReactElement {
  const { colors, curveWidths } = useTheme();
  const [minimumUm, maximumUm] = getExtent(widthsUm);
  const firstX = startYear ?? 1;
  return (
    <Chart
      height={height}
      summary={summary ?? commonStrings.widthChartSummary(widthsUm.length, minimumUm, maximumUm)}
      xAxis={startYear === null ? 'rings' : 'years'}
      xDomain={[firstX, firstX + widthsUm.length - 1]}
      yDomain={[0, Math.max(1, maximumUm) * 1.05]}
    >
      {(xScale, yScale) => {
        const linePath = buildLinePath(widthsUm, firstX, xScale, yScale);
        const markerX = markedRingIndex === undefined ? null : xScale(firstX + markedRingIndex);
        return (
          <>
            <Path
              d={buildAreaPath(linePath, xScale, yScale)}
              fill={colors.chartSample}
              fillOpacity={0.12}
            />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.chartSample}
              strokeWidth={curveWidths.sample}
              strokeLinejoin="round"
            />
            {markerX !== null && (
              <Line
                x1={markerX}
                x2={markerX}
                y1={0}
                y2={yScale(0)}
                stroke={colors.foreground}
                strokeWidth={1.5}
              />
            )}
          </>
        );
      }}
    </Chart>
  );
});
