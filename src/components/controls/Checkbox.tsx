import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { Icon } from '../Icon';
import { Touchable } from './Touchable';

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={Check} size="inline" color="actionForeground" />}
    </View>
  );
}

type CheckboxProps = { label: string; checked: boolean; onChange: (checked: boolean) => void };

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <CheckboxMark checked={checked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADII.badge,
  },
  checked: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
}));
