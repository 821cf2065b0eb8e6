import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { BAR_HEIGHT, RADII, SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles, useTheme } from '@/core/theme/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon | undefined;
  disabled?: boolean;
  isPending?: boolean;
};

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'actionForeground',
  secondary: 'actionFill',
  text: 'actionFill',
  destructive: 'actionForeground',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isPending = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = disabled ? 'foregroundMuted' : LABEL_COLORS[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && !isText && styles.disabled]}
    >
      {isPending && <ActivityIndicator color={colors[color]} />}
      {icon && !isPending && (
        <Icon icon={icon} color={color} size={isText ? 'inline' : 'control'} />
      )}
      <AppText
        variant={isText ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, controlBorderWidth }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: { minHeight: BAR_HEIGHT, backgroundColor: colors.actionFill },
  destructive: { minHeight: BAR_HEIGHT, backgroundColor: colors.errorForeground },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: controlBorderWidth,
    borderColor: colors.outline,
  },
  text: { gap: 6, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.surfaceInset, borderColor: colors.surfaceInset },
  label: { flexShrink: 1 },
}));
