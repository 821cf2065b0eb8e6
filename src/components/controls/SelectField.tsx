import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { getOptionLabel, type PickerProps, PickerTrigger } from './PickerTrigger';
import { Column } from '../layout/Stack';

/** `options` must contain `value`; use an option with the value '' for "nothing chosen". */
export function SelectField<T extends string>(props: FieldProps & PickerProps<T>): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...props}>
      <PickerTrigger {...props} style={[styles.box, props.error !== undefined && styles.invalid]}>
        <Column grow>
          <AppText numberOfLines={1}>{getOptionLabel(props)}</AppText>
        </Column>
        <Icon icon={ChevronDown} size="inline" color="foregroundMuted" />
      </PickerTrigger>
    </Field>
  );
}
