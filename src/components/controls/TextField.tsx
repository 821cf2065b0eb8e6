import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/core/theme/theme';

import { Field, type FieldProps, useFieldStyles } from './Field';

type TextFieldProps = FieldProps & TextInputProps & { leading?: ReactNode; trailing?: ReactNode };

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.actionFill}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}
