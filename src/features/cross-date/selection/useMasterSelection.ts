import { useCallback, useMemo, useState } from 'react';

import type { CrossDateSetup } from '@/db/cross-date-repository';
import {
  changeScope,
  createDefaultSelection,
  getMasterIds,
  type MasterScope,
  restoreSelection,
  type ScopedSelection,
} from '@/domain/analyses/master-selection';
import { orderMasters } from '@/domain/masters/master-order';
import { filterMasters, type SearchableMaster } from '@/domain/masters/master-search';
import type { Region } from '@/domain/region';
import { useFavorites } from '@/stores/useFavorites';
import { useSettings } from '@/stores/useSettings';

/** Where the selection came from. */
type Origin = 'default' | 'previousRun' | 'user';

export type MasterSelectionState = ScopedSelection & {
  origin: Origin;
  searchText: string;
  /** Every master that this sample may be searched against. */
  availableMasters: readonly SearchableMaster[];
  scopeMasters: readonly SearchableMaster[];
  listedMasters: readonly SearchableMaster[];
  selectedMasters: readonly SearchableMaster[];
  /** Selected masters that the search text hides. */
  hiddenCount: number;
  setSearchText: (text: string) => void;
  setScope: (scope: MasterScope) => void;
  selectRegionDefault: (region: Region) => void;
  addMasters: (masters: readonly SearchableMaster[]) => void;
  toggleMaster: (masterId: string) => void;
  deselectAll: () => void;
};

function useAvailableMasters(
  masters: readonly SearchableMaster[],
  excludedIds: readonly string[],
): SearchableMaster[] {
  const { favoritesFirst } = useSettings();
  const { favoriteIds } = useFavorites();
  return useMemo(() => {
    const availableMasters = masters.filter(({ id }) => !excludedIds.includes(id));
    return orderMasters(availableMasters, favoritesFirst ? favoriteIds : null);
  }, [masters, excludedIds, favoritesFirst, favoriteIds]);
}

export function useMasterSelection(
  masters: readonly SearchableMaster[],
  { sample, excludedMasterIds, previousMasterIds }: CrossDateSetup,
): MasterSelectionState {
  const { defaultRegion } = useSettings();
  const availableMasters = useAvailableMasters(masters, excludedMasterIds);
  const [selection, setSelection] = useState((): ScopedSelection & { origin: Origin } => {
    const previous = restoreSelection(availableMasters, previousMasterIds);
    if (previous) return { ...previous, origin: 'previousRun' };
    const defaultSelection = createDefaultSelection(
      availableMasters,
      defaultRegion,
      sample.species,
    );
    return { ...defaultSelection, origin: 'default' };
  });
  const [searchText, setSearchText] = useState('');
  const { scope, selectedIds } = selection;

  const scopeMasters = useMemo(
    () => filterMasters(availableMasters, scope),
    [availableMasters, scope],
  );
  const listedMasters = useMemo(
    () => filterMasters(scopeMasters, { searchText }),
    [scopeMasters, searchText],
  );
  const selectedMasters = scopeMasters.filter(({ id }) => selectedIds.has(id));
  const listedSelectedCount = listedMasters.filter(({ id }) => selectedIds.has(id)).length;

  const toggleMaster = useCallback((masterId: string) => {
    setSelection((current) => {
      const ids = new Set(current.selectedIds);
      if (!ids.delete(masterId)) ids.add(masterId);
      return { ...current, selectedIds: ids, origin: 'user' };
    });
  }, []);
  const applyChange = (change: Partial<ScopedSelection>): void =>
    setSelection({ ...selection, ...change, origin: 'user' });

  return {
    ...selection,
    searchText,
    availableMasters,
    scopeMasters,
    listedMasters,
    selectedMasters,
    hiddenCount: selectedMasters.length - listedSelectedCount,
    setSearchText,
    toggleMaster,
    setScope: (newScope) => applyChange(changeScope(availableMasters, selection, newScope)),
    selectRegionDefault: (region) =>
      applyChange(createDefaultSelection(availableMasters, region, sample.species)),
    addMasters: (addedMasters) =>
      applyChange({ selectedIds: getMasterIds([...selectedMasters, ...addedMasters]) }),
    deselectAll: () => applyChange({ selectedIds: new Set() }),
  };
}
