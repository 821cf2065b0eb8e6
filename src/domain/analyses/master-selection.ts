import { selectDefaultMasters } from '../masters/default-selection';
import { filterMasters, type SearchableMaster } from '../masters/master-search';
import type { Region } from '../region';

/** Null does not restrict. `species` is a value of Master.species. */
export type MasterScope = { region: Region | null; species: string | null };

/** Invariant: every selected master lies in the scope, so a filter never hides one. */
export type ScopedSelection = { scope: MasterScope; selectedIds: ReadonlySet<string> };

export function getMasterIds(masters: readonly { id: string }[]): Set<string> {
  return new Set(masters.map(({ id }) => id));
}

function getSharedValue<T>(values: readonly T[]): T | null {
  return new Set(values).size === 1 ? values[0]! : null;
}

/** Selects `masters` in the narrowest scope that holds them all. */
function createSelection(masters: readonly SearchableMaster[]): ScopedSelection {
  return {
    scope: {
      region: getSharedValue(masters.map(({ region }) => region)),
      species: getSharedValue(masters.map(({ species }) => species)),
    },
    selectedIds: getMasterIds(masters),
  };
}

/** Without a master of the species, the scope is the region and nothing is selected. */
export function createDefaultSelection(
  masters: readonly SearchableMaster[],
  region: Region,
  species: string,
): ScopedSelection {
  const defaultMasters = selectDefaultMasters(masters, { region, species });
  return defaultMasters.length > 0
    ? createSelection(defaultMasters)
    : { scope: { region, species: null }, selectedIds: new Set() };
}

/** Null when none of masterIds is available any more. */
export function restoreSelection(
  masters: readonly SearchableMaster[],
  masterIds: readonly string[],
): ScopedSelection | null {
  const availableMasters = filterMasters(masters, { ids: new Set(masterIds) });
  return availableMasters.length > 0 ? createSelection(availableMasters) : null;
}

/**
 * Deselects the masters outside `scope`. If none remains and the scope names both a region and a
 * species, its masters are selected.
 */
export function changeScope(
  masters: readonly SearchableMaster[],
  selection: ScopedSelection,
  scope: MasterScope,
): ScopedSelection {
  const scopeMasters = filterMasters(masters, scope);
  const keptMasters = filterMasters(scopeMasters, { ids: selection.selectedIds });
  const selectsScope = keptMasters.length === 0 && scope.region !== null && scope.species !== null;
  return { scope, selectedIds: getMasterIds(selectsScope ? scopeMasters : keptMasters) };
}
