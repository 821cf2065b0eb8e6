import { useCallback, useMemo } from 'react';

import type { Database } from '@/db/database';
import { listRetiredMasterSummaries } from '@/db/master-repository';
import { orderMasters } from '@/domain/masters/master-order';
import { filterMasters, type SearchableMaster } from '@/domain/masters/master-search';
import { useFavorites } from '@/stores/useFavorites';
import { useQuery } from '@/stores/useQuery';
import { useSettings } from '@/stores/useSettings';

import type { LibraryFilter } from './useLibraryFilter';

type ListedMasters = {
  listedMasters: SearchableMaster[];
  /** Favorites without a master on this device; empty unless the favorites are listed. */
  missingFavoriteIds: string[];
};

/** The favorites include retired masters, so that their stars can be removed. */
export function useListedMasters(
  masters: readonly SearchableMaster[],
  filter: LibraryFilter,
): ListedMasters {
  const { favoriteIds } = useFavorites();
  const { favoritesFirst } = useSettings();
  const retiredQuery = useQuery(
    useCallback(
      (database: Database) => listRetiredMasterSummaries(database, [...favoriteIds]),
      [favoriteIds],
    ),
  );
  const retiredMasters = retiredQuery.status === 'loaded' ? retiredQuery.data : null;

  const favoriteMasters = useMemo(
    () =>
      filter.favoritesOnly
        ? filterMasters([...masters, ...(retiredMasters ?? [])], { ids: favoriteIds })
        : null,
    [filter.favoritesOnly, masters, retiredMasters, favoriteIds],
  );
  const leadingIds = favoritesFirst ? favoriteIds : null;
  const listedMasters = useMemo(
    () => orderMasters(filterMasters(favoriteMasters ?? masters, filter), leadingIds),
    [favoriteMasters, masters, filter, leadingIds],
  );

  if (!favoriteMasters || !retiredMasters) return { listedMasters, missingFavoriteIds: [] };
  const foundIds = new Set(favoriteMasters.map(({ id }) => id));
  return { listedMasters, missingFavoriteIds: [...favoriteIds].filter((id) => !foundIds.has(id)) };
}
