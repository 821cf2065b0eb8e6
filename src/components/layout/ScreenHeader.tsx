import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/core/i18n/common';
import { BAR_HEIGHT, SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';

import { AppText } from '../AppText';
import { Column, Row } from './Stack';
import { IconButton } from '../controls/IconButton';

type TabHeaderProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.tabHeader}>
      <Row gap="md">
        {leading}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </Row>
      {trailing}
    </Row>
  );
}

type ScreenHeaderProps = {
  title: string;
  subtitle?: string | undefined;
  /** A modal shows Close in place of Back. */
  isModal?: boolean;
  /** One IconButton. */
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  isModal = false,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row style={styles.screenHeader}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? commonStrings.close : commonStrings.back}
        onPress={() => router.back()}
      />
      <Column grow>
        <AppText variant="heading" role="heading" align="center" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="foregroundMuted" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: BAR_HEIGHT + SPACING.sm,
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  screenHeader: { minHeight: BAR_HEIGHT, padding: SPACING.xs },
  trailing: { minWidth: TOUCH_TARGET },
});
