import type { Incremental } from '../incremental';
import type { Region } from '../region';
import { normalizeSearchText } from '../search-text';
import type { Master, MasterSummary } from './master';
import { getCommonName } from './species';

export type SearchableMaster = MasterSummary & {
  /** The normalized name, species names and site codes, one a line. */
  searchKey: string;
};

/** An absent or null field does not restrict the result. */
export type MasterFilter = {
  searchText?: string;
  region?: Region | null;
  /** A value of Master.species. */
  species?: string | null;
  ids?: ReadonlySet<string> | null;
};

export function toSearchableMaster({
  siteCodes,
  ...summary
}: MasterSummary & Pick<Master, 'siteCodes'>): SearchableMaster {
  const { name, species, scientificName } = summary;
  const terms = [name, species, scientificName, getCommonName(species), ...siteCodes];
  return { ...summary, searchKey: normalizeSearchText(terms.join('\n')) };
}

function compareSearchKeys(first: SearchableMaster, second: SearchableMaster): number {
  return first.searchKey < second.searchKey ? -1 : Number(first.searchKey > second.searchKey);
}

/** Ignores letter case and diacritics. Each initial is sorted in a step of its own. */
export function* sortMastersByName(
  masters: readonly SearchableMaster[],
): Incremental<SearchableMaster[]> {
  const mastersByInitial = new Map<string, SearchableMaster[]>();
  for (const master of masters) {
    const initial = master.searchKey.charAt(0);
    const group = mastersByInitial.get(initial);
    if (group) group.push(master);
    else mastersByInitial.set(initial, [master]);
  }

  const sortedMasters: SearchableMaster[] = [];
  for (const initial of [...mastersByInitial.keys()].sort()) {
    yield;
    sortedMasters.push(...mastersByInitial.get(initial)!.sort(compareSearchKeys));
  }
  return sortedMasters;
}

/** Keeps the given order. Every word of `searchText` must occur in a master's search key. */
export function filterMasters<T extends SearchableMaster>(
  masters: readonly T[],
  { searchText = '', region, species, ids }: MasterFilter,
): T[] {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  let matches = masters.filter(
    (master) =>
      (!region || master.region === region) &&
      (!species || master.species === species) &&
      (!ids || ids.has(master.id)),
  );
  for (const word of words) {
    matches = matches.filter((master) => master.searchKey.includes(word));
  }
  return matches;
}
