import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { TOUCH_TARGET } from '@/core/theme/dimensions';

import { Icon } from '../Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  filled = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} size="header" color={color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
