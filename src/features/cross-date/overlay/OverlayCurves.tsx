import { type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { buildLinePath, type Scale } from '@/components/graphics/chart-geometry';
import { useTheme } from '@/core/theme/theme';
import type { Curve, Overlay } from '@/domain/analyses/overlay';
import type { YearSpan } from '@/domain/years';

type OverlayCurvesProps = { overlay: Overlay; xScale: Scale; yScale: Scale };

/** Narrower bands merge into a tint that says nothing. */
const MINIMUM_SHADED_DP_PER_YEAR = 1;

function buildVisiblePath({ firstYear, values }: Curve, xScale: Scale, yScale: Scale): string {
  const [startYear, endYear] = xScale.domain() as [number, number];
  const start = Math.max(0, Math.floor(startYear - firstYear));
  const end = Math.max(0, Math.ceil(endYear - firstYear) + 1);
  return buildLinePath(values.subarray(start, end), firstYear + start, xScale, yScale);
}

function buildShadingPath(spans: readonly YearSpan[], xScale: Scale, yScale: Scale): string {
  if (xScale(1) - xScale(0) < MINIMUM_SHADED_DP_PER_YEAR) return '';
  const [startYear, endYear] = xScale.domain() as [number, number];
  const [bottom, top] = yScale.range();
  return spans
    .filter((span) => span.endYear > startYear && span.startYear < endYear)
    .map((span) => {
      const [left, right] = [xScale(span.startYear).toFixed(1), xScale(span.endYear).toFixed(1)];
      return `M${left} ${top}H${right}V${bottom}H${left}Z`;
    })
    .join('');
}

/** Draws only the visible years, with at most two points a dp, since each gesture frame redraws it. */
export function OverlayCurves({ overlay, xScale, yScale }: OverlayCurvesProps): ReactElement {
  const { colors, curveWidths } = useTheme();
  const clipId = useId();
  const [left, right] = xScale.range() as [number, number];
  const [bottom, top] = yScale.range() as [number, number];
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={left} y={top} width={right - left} height={bottom - top} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} fill="none" strokeLinejoin="round">
        <Path
          d={buildShadingPath(overlay.agreementSpans, xScale, yScale)}
          fill={colors.chartAgreement}
        />
        <Path
          d={buildVisiblePath(overlay.sample, xScale, yScale)}
          stroke={colors.chartSample}
          strokeWidth={curveWidths.sample}
        />
        <Path
          d={buildVisiblePath(overlay.master, xScale, yScale)}
          stroke={colors.chartMaster}
          strokeWidth={curveWidths.master}
        />
      </G>
    </>
  );
}
