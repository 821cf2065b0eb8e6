import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

/** Has no padding of its own: fill it with CardSection or ListRow, separated by Divider. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

export function CardSection({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().section, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** One row of a virtualized list; consecutive slices look like one card. */
export function CardSlice({
  isFirst,
  isLast,
  ...viewProps
}: ViewProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.slice, isFirst && styles.first, isLast && styles.last]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    overflow: 'hidden',
  } as const;
  return {
    card: { ...surface, borderRadius: RADII.card },
    section: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg, gap: SPACING.sm },
    divider: { height: 1, backgroundColor: colors.divider },
    slice: { ...surface, borderTopWidth: 0 },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  };
});
