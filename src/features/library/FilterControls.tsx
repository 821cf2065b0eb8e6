import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { Option } from '@/components/controls/PickerTrigger';
import { SearchField } from '@/components/controls/SearchField';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SelectField } from '@/components/controls/SelectField';
import { Column, Row } from '@/components/layout/Stack';
import { REGION_OPTIONS } from '@/components/records/region-options';
import { commonStrings } from '@/core/i18n/common';
import { libraryStrings as strings } from '@/core/i18n/library';
import { useLargeText } from '@/core/theme/useLargeText';
import type { MasterSummary } from '@/domain/masters/master';
import { getCommonName } from '@/domain/masters/species';
import type { Region } from '@/domain/region';

import type { LibraryFilter } from './useLibraryFilter';

const SPECIES_FIELD_WIDTH = 134;

const REGION_FILTER_OPTIONS: Option<Region | ''>[] = [
  { value: '', label: commonStrings.all },
  ...REGION_OPTIONS,
];

function listSpeciesOptions(masters: readonly MasterSummary[]): Option<string>[] {
  const options = [...new Set(masters.map(({ species }) => species))]
    .filter((species) => species !== '')
    .map((value) => ({ value, label: getCommonName(value) ?? value }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return [{ value: '', label: strings.allSpecies }, ...options];
}

type FilterControlsProps = {
  masters: readonly MasterSummary[];
  filter: LibraryFilter;
  onChange: (changes: Partial<LibraryFilter>) => void;
};

export function FilterControls({ masters, filter, onChange }: FilterControlsProps): ReactElement {
  const isStacked = useLargeText();
  const speciesOptions = useMemo(() => listSpeciesOptions(masters), [masters]);
  const Fields = isStacked ? Column : Row;
  return (
    <Column gap="sm">
      <Fields gap="sm">
        <Column grow={!isStacked}>
          <SearchField
            label={strings.search}
            value={filter.searchText}
            onChangeText={(searchText) => onChange({ searchText })}
          />
        </Column>
        <View style={!isStacked && { width: SPECIES_FIELD_WIDTH }}>
          <SelectField
            label={strings.species}
            hidesLabel
            options={speciesOptions}
            value={filter.species ?? ''}
            onChange={(species) => onChange({ species: species || null })}
          />
        </View>
      </Fields>
      <SegmentedControl
        label={strings.region}
        options={REGION_FILTER_OPTIONS}
        value={filter.region ?? ''}
        onChange={(region) => onChange({ region: region || null })}
      />
    </Column>
  );
}
