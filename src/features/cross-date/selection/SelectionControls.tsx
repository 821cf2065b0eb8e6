import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { FilterChip } from '@/components/controls/Chips';
import { SearchField } from '@/components/controls/SearchField';
import { Column, Row } from '@/components/layout/Stack';
import { REGION_OPTIONS } from '@/components/records/region-options';
import { masterSelectionStrings as strings } from '@/core/i18n/master-selection';
import { SPACING } from '@/core/theme/dimensions';
import type { CrossDateSetup } from '@/db/cross-date-repository';
import { getCommonName } from '@/domain/masters/species';

import { SelectionNotices } from './SelectionNotices';
import type { MasterSelectionState } from './useMasterSelection';

type SelectionControlsProps = { setup: CrossDateSetup; selection: MasterSelectionState };

const getSpeciesLabel = (species: string): string => getCommonName(species) ?? species;

function describeSelection(selection: MasterSelectionState): string {
  const { origin, scope, selectedMasters, scopeMasters } = selection;
  if (origin === 'previousRun') return strings.previousSelection;
  return origin === 'default' && scope.species !== null
    ? strings.defaultSelection(getSpeciesLabel(scope.species))
    : strings.selectedCount(selectedMasters.length, scopeMasters.length);
}

export function SelectionControls({ setup, selection }: SelectionControlsProps): ReactElement {
  const { scope, availableMasters, listedMasters, selectedMasters, hiddenCount } = selection;
  const speciesOptions = useMemo(
    () =>
      [...new Set(availableMasters.map(({ species }) => species))]
        .map((value) => ({ value, label: getSpeciesLabel(value) }))
        .sort((first, second) => first.label.localeCompare(second.label)),
    [availableMasters],
  );
  const isListSelected =
    selectedMasters.length > 0 && selectedMasters.length - hiddenCount === listedMasters.length;

  return (
    <Column gap="sm" style={styles.controls}>
      <AppText variant="detail" color="foregroundMuted">
        {describeSelection(selection)}
      </AppText>
      <SelectionNotices setup={setup} selection={selection} />
      <SearchField
        label={strings.search}
        value={selection.searchText}
        onChangeText={selection.setSearchText}
      />
      <Row wrap style={styles.filters}>
        <FilterChip
          label={strings.region}
          options={REGION_OPTIONS}
          value={scope.region}
          onChange={(region) => selection.setScope({ ...scope, region })}
        />
        <FilterChip
          label={strings.species}
          options={speciesOptions}
          value={scope.species}
          onChange={(species) => selection.setScope({ ...scope, species })}
        />
        <Column style={styles.selectAll}>
          <Button
            variant="text"
            label={isListSelected ? strings.deselectAll : strings.selectAll}
            onPress={
              isListSelected ? selection.deselectAll : () => selection.addMasters(listedMasters)
            }
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  filters: { rowGap: 0 },
  selectAll: { marginLeft: 'auto' },
});
