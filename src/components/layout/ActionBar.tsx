import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

/** Holds the main action at the bottom of a stack screen, modal or sheet. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
