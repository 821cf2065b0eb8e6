import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { commonStrings } from '@/core/i18n/common';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { type Option, PickerTrigger } from './PickerTrigger';
import { Touchable } from './Touchable';

type ToggleChipProps = {
  label: string;
  icon?: LucideIcon;
  selected: boolean;
  onChange: (selected: boolean) => void;
};

export function ToggleChip({ label, icon, selected, onChange }: ToggleChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'actionForeground' : 'foreground';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      hitSlop={SPACING.xs}
      onPress={() => onChange(!selected)}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} size="inline" color={color} filled={selected} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

type FilterChipProps<T extends string> = {
  label: string;
  options: readonly Option<T>[];
  /** Null when the filter is off. */
  value: T | null;
  onChange: (value: T | null) => void;
};

/** Opens a picker while the filter is off, and removes the filter while it is on. */
export function FilterChip<T extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<T>): ReactElement {
  const styles = useStyles();
  if (value === null) {
    return (
      <PickerTrigger<T | ''>
        label={label}
        options={[{ value: '', label: commonStrings.all }, ...options]}
        value=""
        onChange={(newValue) => onChange(newValue === '' ? null : newValue)}
        style={styles.chip}
      >
        <AppText variant="label">{label}</AppText>
        <Icon icon={ChevronDown} size="inline" />
      </PickerTrigger>
    );
  }

  const valueLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <Touchable
      aria-label={commonStrings.removeFilter(valueLabel)}
      hitSlop={SPACING.xs}
      onPress={() => onChange(null)}
      style={[styles.chip, styles.selected]}
    >
      <AppText variant="label" color="actionForeground" numberOfLines={1} style={styles.label}>
        {valueLabel}
      </AppText>
      <Icon icon={X} size="inline" color="actionForeground" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, controlBorderWidth }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    maxWidth: '100%',
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderWidth: controlBorderWidth,
    borderColor: colors.outline,
    borderRadius: RADII.chip,
  },
  selected: { backgroundColor: colors.actionFill, borderColor: colors.actionFill },
  label: { flexShrink: 1 },
}));
