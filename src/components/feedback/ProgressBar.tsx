import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.surfaceInset },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.actionFill },
}));
