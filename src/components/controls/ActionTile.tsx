import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/core/theme/colors';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

type TileVariant = 'primary' | 'outlined' | 'plain' | 'destructive';

type ActionTileProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: TileVariant;
  disabled?: boolean;
};

const LABEL_COLORS: Record<TileVariant, ColorName> = {
  primary: 'actionForeground',
  outlined: 'actionFill',
  plain: 'actionFill',
  destructive: 'errorForeground',
};

/** An icon above its label. Tiles in a wrapping Row share its width. */
export function ActionTile({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled = false,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const color = disabled ? 'foregroundMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        variant === 'primary' && styles.primary,
        variant === 'outlined' && styles.outlined,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, controlBorderWidth }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.actionFill },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: controlBorderWidth,
    borderColor: colors.outline,
  },
  disabled: { backgroundColor: colors.surfaceInset, borderColor: colors.surfaceInset },
}));
