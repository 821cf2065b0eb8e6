import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADII } from '@/core/theme/dimensions';
import { useTheme } from '@/core/theme/theme';
import type { Sample } from '@/domain/samples/sample';

import { MeasuredView } from './MeasuredView';
import { buildBandPath, buildLatewoodPath } from './core-strip-path';

/** A list strip is drawn to scale, so that short samples look short; the others fill the width. */
const HEIGHTS = { list: 18, preview: 20, dialog: 32, detail: 48 };
const LIST_DP_PER_UM = 2.4 / 1000;

type CoreStripProps = Pick<Sample, 'widthsUm' | 'pith' | 'barkEdge'> & {
  size?: keyof typeof HEIGHTS;
};

const CoreDrawing = memo(function CoreDrawing({
  widthsUm,
  pith,
  barkEdge,
  size,
  availableWidth,
}: Required<CoreStripProps> & { availableWidth: number }): ReactElement {
  const { colors } = useTheme();
  const height = HEIGHTS[size];
  const barkWidth = barkEdge ? height / 3 : 0;
  const totalUm = Math.max(
    1,
    widthsUm.reduce((sum, width) => sum + width, 0),
  );
  const fittedDpPerUm = (availableWidth - barkWidth) / totalUm;
  const dpPerUm = size === 'list' ? Math.min(LIST_DP_PER_UM, fittedDpPerUm) : fittedDpPerUm;
  const woodWidth = totalUm * dpPerUm;
  const width = woodWidth + barkWidth;
  const centreX = pith ? 0 : -1.1 * height;

  return (
    <View
      style={{
        width,
        height,
        overflow: 'hidden',
        borderRadius: size === 'list' ? RADII.strip : RADII.badge,
        backgroundColor: colors.earlywood,
      }}
    >
      <Svg width={width} height={height}>
        <Path d={buildLatewoodPath(widthsUm, dpPerUm, centreX, height)} fill={colors.latewood} />
        {pith && <Circle cx={0} cy={height / 2} r={height / 7} fill={colors.latewood} />}
        {barkEdge && (
          <Path
            d={buildBandPath(centreX, woodWidth, width + height, height)}
            fill={colors.latewood}
          />
        )}
      </Svg>
    </View>
  );
});

/** Draws a sample as a wood core. Its axis is distance, so it never aligns with a year axis. */
export function CoreStrip({
  widthsUm,
  pith,
  barkEdge,
  size = 'list',
}: CoreStripProps): ReactElement {
  return (
    <MeasuredView height={HEIGHTS[size]}>
      {(availableWidth) => <CoreDrawing {...{ widthsUm, pith, barkEdge, size, availableWidth }} />}
    </MeasuredView>
  );
}
