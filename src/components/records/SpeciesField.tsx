import { type ReactElement, useState } from 'react';

import { speciesStrings as strings } from '@/core/i18n/species';
import { GENERA } from '@/domain/masters/genera';

import type { Option } from '../controls/PickerTrigger';
import { SelectField } from '../controls/SelectField';
import { TextField } from '../controls/TextField';
import { Column } from '../layout/Stack';

/** A single-line text input cannot produce this value, so no species name equals it. */
const OTHER_SPECIES = '\nother';

const GENUS_OPTIONS: Option<string>[] = GENERA.map(({ genus, commonName }) => ({
  value: genus,
  label: commonName,
})).sort((first, second) => first.label.localeCompare(second.label));

type SpeciesFieldProps = {
  label: string;
  /** A genus of GENERA, any other name, or '' for none. */
  value: string;
  onChange: (species: string) => void;
  error?: string | undefined;
};

/** A typed name is reported untrimmed. */
export function SpeciesField({ label, value, onChange, error }: SpeciesFieldProps): ReactElement {
  const [typedName, setTypedName] = useState<string | null>(null);
  // The text input closes when the parent replaces the value.
  const isTyping = typedName === value;
  const isUnlisted = value !== '' && !GENUS_OPTIONS.some((option) => option.value === value);
  const options = [
    { value: '', label: strings.none },
    ...(isUnlisted && !isTyping ? [{ value, label: value }] : []),
    ...GENUS_OPTIONS,
    { value: OTHER_SPECIES, label: strings.other },
  ];

  function typeName(name: string): void {
    setTypedName(name);
    onChange(name);
  }

  function selectOption(optionValue: string): void {
    if (optionValue === OTHER_SPECIES) return typeName(isUnlisted ? value : '');
    setTypedName(null);
    onChange(optionValue);
  }

  return (
    <Column gap="sm">
      <SelectField
        label={label}
        options={options}
        value={isTyping ? OTHER_SPECIES : value}
        onChange={selectOption}
        error={isTyping ? undefined : error}
      />
      {isTyping && (
        <TextField
          label={strings.otherLabel}
          value={value}
          onChangeText={typeName}
          error={error}
          autoCorrect={false}
        />
      )}
    </Column>
  );
}
