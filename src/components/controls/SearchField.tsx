import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { commonStrings } from '@/core/i18n/common';

import { Icon } from '../Icon';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      hidesLabel
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="foregroundMuted" />}
      trailing={
        value !== '' && (
          <Touchable
            aria-label={commonStrings.clearSearch}
            hitSlop={14}
            onPress={() => onChangeText('')}
          >
            <Icon icon={X} color="foregroundMuted" />
          </Touchable>
        )
      }
    />
  );
}
