import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';

import { buildCrossSectionPaths } from './cross-section-paths';

const DP_PER_RING = 8;

export function CrossSection({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const ringCount = Math.max(5, Math.round(size / DP_PER_RING));
  const { bark, rings } = useMemo(() => buildCrossSectionPaths(ringCount), [ringCount]);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={bark}
          fill={colors.earlywood}
          stroke={colors.latewood}
          strokeWidth={2 + 120 / size}
        />
        <Path d={rings} fill="none" stroke={colors.latewood} strokeWidth={105 / size} />
      </Svg>
    </View>
  );
}
