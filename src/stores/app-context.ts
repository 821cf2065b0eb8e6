import { createContext, use } from 'react';
import * as v from 'valibot';

import type { Database } from '@/db/database';
import { type Favorite, favoriteSchema, type Settings, settingsSchema } from '@/domain/settings';
import type { Services } from '@/services/services';

import { createLibrarySync, type LibrarySync } from './library-sync';
import { loadPersistedStore, type PersistedStore } from './persisted-store';

export type AppState = {
  database: Database;
  services: Services;
  settingsStore: PersistedStore<Settings>;
  favoritesStore: PersistedStore<{ favorites: Favorite[] }>;
  librarySync: LibrarySync;
};

const favoritesSchema = v.object({ favorites: v.fallback(v.array(favoriteSchema), []) });

export async function loadAppState(database: Database, services: Services): Promise<AppState> {
  const [settingsStore, favoritesStore, librarySync] = await Promise.all([
    loadPersistedStore(services.keyValueStorage, 'settings', settingsSchema),
    loadPersistedStore(services.keyValueStorage, 'favorites', favoritesSchema),
    createLibrarySync(database, services),
  ]);
  return { database, services, settingsStore, favoritesStore, librarySync };
}

export const AppContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = use(AppContext);
  if (!appState) throw new Error('useAppState requires an AppContext provider');
  return appState;
}
