import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Region } from '@/domain/region';

export type LibraryFilter = {
  searchText: string;
  species: string | null;
  region: Region | null;
  favoritesOnly: boolean;
};

export const EMPTY_FILTER: LibraryFilter = {
  searchText: '',
  species: null,
  region: null,
  favoritesOnly: false,
};

/**
 * A request for the favorites replaces the current filter. The route parameter is then cleared, so
 * that the next request is a change again.
 */
export function useLibraryFilter(
  requestsFavorites: boolean,
): [LibraryFilter, (changes: Partial<LibraryFilter>) => void] {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [previousRequest, setPreviousRequest] = useState(false);
  if (requestsFavorites !== previousRequest) {
    setPreviousRequest(requestsFavorites);
    if (requestsFavorites) setFilter({ ...EMPTY_FILTER, favoritesOnly: true });
  }

  useEffect(() => {
    if (requestsFavorites) router.setParams({ filter: undefined });
  }, [requestsFavorites]);

  return [filter, (changes) => setFilter((current) => ({ ...current, ...changes }))];
}
