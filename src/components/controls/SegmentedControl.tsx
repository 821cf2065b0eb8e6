import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { AppText } from '../AppText';
import type { PickerProps } from './PickerTrigger';
import { Touchable } from './Touchable';

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: PickerProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'actionForeground' : 'foreground'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    backgroundColor: colors.surfaceInset,
    borderRadius: RADII.control,
  },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
  },
  selected: { backgroundColor: colors.actionFill },
}));
