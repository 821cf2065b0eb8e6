import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CHART_MARGINS } from '@/components/graphics/Chart';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { createThemedStyles } from '@/core/theme/theme';
import type { Viewport } from '@/domain/analyses/viewport';

type RangeBarProps = {
  viewport: Viewport;
  ringCount: number;
  visibleSpan: string;
  onPan: (fraction: number) => void;
};

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const PAN_STEP_FRACTION = 0.5;

/** Shows the visible part of the sample. A screen reader pans the chart by adjusting it. */
export function RangeBar({ viewport, ringCount, visibleSpan, onPan }: RangeBarProps): ReactElement {
  const styles = useStyles();
  const toPercentage = (length: number): `${number}%` => `${(100 * length) / (ringCount - 1)}%`;
  const left = toPercentage(viewport.start);
  const width = toPercentage(viewport.end - viewport.start);
  return (
    <View
      accessible
      role="slider"
      aria-label={crossDateStrings.overlay.visibleRange}
      aria-valuetext={visibleSpan}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onPan(nativeEvent.actionName === 'increment' ? PAN_STEP_FRACTION : -PAN_STEP_FRACTION)
      }
      style={styles.track}
    >
      <View style={[styles.thumb, { left, width }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 4,
    marginLeft: CHART_MARGINS.left,
    marginRight: CHART_MARGINS.right,
    borderRadius: 2,
    backgroundColor: colors.surfaceInset,
  },
  thumb: { height: 4, minWidth: 4, borderRadius: 2, backgroundColor: colors.outline },
}));
