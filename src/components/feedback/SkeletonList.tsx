import type { ReactElement } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/core/i18n/common';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { CardSection, CardSlice } from '../layout/Card';

const ROW_WIDTHS = ['72%', '55%', '86%', '64%'] as const;

export function SkeletonList(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={commonStrings.loading} aria-busy style={styles.list}>
      {ROW_WIDTHS.map((width, index) => (
        <CardSlice key={width} isFirst={index === 0} isLast={index === ROW_WIDTHS.length - 1}>
          <CardSection>
            <View style={[styles.bar, { width: '40%', height: 18 }]} />
            <View style={[styles.bar, { width: '58%', height: 14 }]} />
            <View style={[styles.bar, { width, height: 18 }]} />
          </CardSection>
        </CardSlice>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingHorizontal: SPACING.lg },
  bar: { borderRadius: RADII.strip, backgroundColor: colors.surfaceInset },
}));
