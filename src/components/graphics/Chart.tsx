import { scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Line, Text } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';
import { TEXT_VARIANTS } from '@/core/theme/typography';

import { MeasuredView } from './MeasuredView';
import { getNumberTicks, getYearTicks, type Scale } from './chart-geometry';

export const CHART_MARGINS = { top: 8, right: 4, bottom: 24, left: 40 };

const DP_PER_X_TICK = 64;
const DP_PER_Y_TICK = 48;
const HALF_CHARACTER_WIDTH = 3.6;

type ChartProps = {
  height: number;
  /** Read by screen readers in place of the chart. */
  summary: string;
  xDomain: [number, number];
  yDomain: [number, number];
  /** What the x axis counts. */
  xAxis: 'years' | 'rings';
  /** Draws the curves, as SVG elements, between the grid and the labels. */
  children: (xScale: Scale, yScale: Scale) => ReactNode;
};

/** The axes and grid that all charts share. */
export function Chart(props: ChartProps): ReactElement {
  return (
    <MeasuredView height={props.height} summary={props.summary}>
      {(width) => <ChartCanvas {...props} width={width} />}
    </MeasuredView>
  );
}

function ChartCanvas(props: ChartProps & { width: number }): ReactElement {
  const { width, height, xDomain, yDomain, xAxis, children } = props;
  const { colors } = useTheme();
  const [left, right] = [CHART_MARGINS.left, width - CHART_MARGINS.right];
  const [top, bottom] = [CHART_MARGINS.top, height - CHART_MARGINS.bottom];
  const xScale = scaleLinear(xDomain, [left, right]);
  const yScale = scaleLinear(yDomain, [bottom, top]);

  // Labels with "BC" are wider.
  const xTickCount = (right - left) / DP_PER_X_TICK / (xDomain[0] < 0 ? 1.4 : 1);
  const xTicks = (
    xAxis === 'years' ? getYearTicks(...xDomain, xTickCount) : getNumberTicks(xScale, xTickCount)
  ).filter(({ value, label }) => xScale(value) + label.length * HALF_CHARACTER_WIDTH < width);
  const yTicks = getNumberTicks(yScale, Math.max(2, (bottom - top) / DP_PER_Y_TICK));
  const { fontFamily, fontSize } = TEXT_VARIANTS.caption;
  const labelStyle = { fontFamily, fontSize, fill: colors.foregroundMuted };

  return (
    <Svg width={width} height={height}>
      {yTicks.map(({ value, label }) => (
        <G key={value}>
          <Line
            x1={left}
            x2={right}
            y1={yScale(value)}
            y2={yScale(value)}
            stroke={colors.divider}
          />
          <Text {...labelStyle} x={left - 5} y={yScale(value) + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {children(xScale, yScale)}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.outline} />
      {xTicks.map(({ value, label }) => (
        <G key={value}>
          <Line
            x1={xScale(value)}
            x2={xScale(value)}
            y1={bottom}
            y2={bottom + 4}
            stroke={colors.outline}
          />
          <Text {...labelStyle} x={xScale(value)} y={bottom + 19} textAnchor="middle">
            {label}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
