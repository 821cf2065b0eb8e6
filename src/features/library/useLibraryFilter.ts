import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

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

  // A plain effect would run before the router is ready when a link opens the app here.
  useFocusEffect(
    useCallback(() => {
      if (requestsFavorites) router.setParams({ filter: undefined });
    }, [requestsFavorites]),
  );

  return [filter, (changes) => setFilter((current) => ({ ...current, ...changes }))];
}
