import { Picker } from '@react-native-picker/picker';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { commonStrings } from '@/core/i18n/common';
import { useTheme } from '@/core/theme/theme';

import { Button } from './Button';
import { Touchable } from './Touchable';
import { Dialog } from '../feedback/Dialog';

export type Option<T extends string> = { value: T; label: string };

export type PickerProps<T extends string> = {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

type PickerTriggerProps<T extends string> = PropsWithChildren<
  PickerProps<T> & { style: StyleProp<ViewStyle> }
>;

export function getOptionLabel<T extends string>({ options, value }: PickerProps<T>): string {
  return options.find((option) => option.value === value)?.label ?? value;
}

function renderItems(options: readonly Option<string>[]): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** The iOS picker is an inline wheel, so a dialog presents it. */
function WheelTrigger<T extends string>(props: PickerTriggerProps<T>): ReactElement {
  const { label, options, value, onChange, style, children } = props;
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // The value is reported on Done, since a change may unmount this trigger.
  const [wheelValue, setWheelValue] = useState(value);

  function openWheel(): void {
    setWheelValue(value);
    setIsOpen(true);
  }

  function confirmValue(): void {
    setIsOpen(false);
    if (wheelValue !== value) onChange(wheelValue);
  }

  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={getOptionLabel(props)}
        onPress={openWheel}
        style={style}
      >
        {children}
      </Touchable>
      <Dialog visible={isOpen} title={label} onDismiss={() => setIsOpen(false)}>
        <Picker
          testID="picker-wheel"
          selectedValue={wheelValue}
          onValueChange={setWheelValue}
          itemStyle={{ color: colors.foreground }}
        >
          {renderItems(options)}
        </Picker>
        <Button label={commonStrings.done} onPress={confirmValue} />
      </Dialog>
    </>
  );
}

/** The Android picker opens its own menu; it lies invisibly over the themed content. */
function MenuTrigger<T extends string>(props: PickerTriggerProps<T>): ReactElement {
  const { label, options, value, onChange, style, children } = props;
  return (
    <View>
      <View aria-hidden style={style}>
        {children}
      </View>
      <View style={styles.overlay}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(newValue) => onChange(newValue)}
          style={styles.menu}
        >
          {renderItems(options)}
        </Picker>
      </View>
    </View>
  );
}

/** Opens the platform's picker when its content is pressed. */
export const PickerTrigger = Platform.OS === 'ios' ? WheelTrigger : MenuTrigger;

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', inset: 0, opacity: 0.01, overflow: 'hidden' },
  menu: { width: '100%', height: '100%' },
});
