import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { getCurrentTimestamp } from '@/core/clock';

import { useAppState } from './app-context';

type Favorites = {
  favoriteIds: ReadonlySet<string>;
  toggleFavorite: (masterId: string) => Promise<void>;
};

export function useFavorites(): Favorites {
  const { favoritesStore } = useAppState();
  const favorites = useStore(favoritesStore, (state) => state.favorites);
  const favoriteIds = useMemo(
    () => new Set(favorites.map(({ masterId }) => masterId)),
    [favorites],
  );

  const toggleFavorite = useCallback(
    (masterId: string) => {
      const current = favoritesStore.getState().favorites;
      const others = current.filter((favorite) => favorite.masterId !== masterId);
      const wasFavorite = others.length < current.length;
      return favoritesStore.saveState({
        favorites: wasFavorite ? others : [...others, { masterId, addedAt: getCurrentTimestamp() }],
      });
    },
    [favoritesStore],
  );

  return { favoriteIds, toggleFavorite };
}
