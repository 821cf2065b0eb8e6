import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BAR_HEIGHT, SPACING } from '@/core/theme/dimensions';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from './Stack';
import { Touchable, type TouchableProps } from '../controls/Touchable';

type ListRowProps = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  detail?: string | undefined;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  detail,
  icon,
  trailing = <Icon icon={ChevronRight} color="foregroundMuted" />,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { disabled } = touchableProps;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {icon && <Icon icon={icon} color={disabled ? 'foregroundMuted' : 'actionFill'} />}
      <Column grow>
        <AppText variant="bodyMedium" color={disabled ? 'foregroundMuted' : 'foreground'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="foregroundMuted">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: BAR_HEIGHT,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
