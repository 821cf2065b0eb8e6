import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import { getCurrentTimestamp } from '@/core/clock';
import type { Database } from '@/db/database';
import {
  clearStagedMasters,
  countLibraryMasters,
  getStagingState,
  publishStagedMasters,
  stageMasters,
} from '@/db/library-cache-repository';
import type { LibraryClient } from '@/services/library-client/library-client';
import type { Services } from '@/services/services';

import { loadPersistedStore, type PersistedStore } from './persisted-store';

const optionalTextSchema = v.fallback(v.nullable(v.string()), null);

const cacheStateSchema = v.object({
  libraryVersion: v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
  libraryFetchedAt: optionalTextSchema,
  /** The server that the cached masters came from, and the one that the staged ones came from. */
  cacheAddress: optionalTextSchema,
  stagingAddress: optionalTextSchema,
});

export type RefreshState = { isRefreshing: boolean; downloadedCount: number };

export type LibrarySync = {
  cacheStore: PersistedStore<v.InferOutput<typeof cacheStateSchema>>;
  refreshStore: StoreApi<RefreshState>;
  /** Resolves to whether the refresh succeeded. A call during a refresh joins that refresh. */
  refreshLibrary: () => Promise<boolean>;
};

/** Stages pages until one is empty, and resolves to the highest version reached. */
async function downloadPages(
  database: Database,
  client: LibraryClient,
  cachedVersion: number,
  onProgress: (downloadedCount: number) => void,
): Promise<number> {
  for (;;) {
    const staged = await getStagingState(database);
    onProgress(staged.masterCount);
    const since = Math.max(cachedVersion, staged.version);
    const page = await client.fetchMasters(since);
    if (page.length === 0) return since;

    // A server that ignores `since` would otherwise be polled without end.
    const staleMaster = page.find((master) => master.version <= since);
    if (staleMaster) {
      throw new RangeError(`version ${staleMaster.version} is not above since ${since}`);
    }
    await stageMasters(
      database,
      [...page].sort((first, second) => first.version - second.version),
    );
  }
}

export async function createLibrarySync(
  database: Database,
  { keyValueStorage, libraryClient, networkMonitor }: Services,
): Promise<LibrarySync> {
  const cacheStore = await loadPersistedStore(keyValueStorage, 'library', cacheStateSchema);
  const refreshStore = createStore<RefreshState>(() => ({
    isRefreshing: false,
    downloadedCount: 0,
  }));
  const { address } = libraryClient;
  let activeRefresh: Promise<boolean> | null = null;

  async function updateCache(): Promise<void> {
    if (await networkMonitor.isOffline()) throw new Error('device is offline');
    const { libraryVersion, cacheAddress, stagingAddress } = cacheStore.getState();
    if (stagingAddress !== address) {
      await clearStagedMasters(database);
      await cacheStore.saveState({ stagingAddress: address });
    }

    const replacesLibrary = cacheAddress !== address || (await countLibraryMasters(database)) === 0;
    const newVersion = await downloadPages(
      database,
      libraryClient,
      replacesLibrary ? 0 : libraryVersion,
      (downloadedCount) => refreshStore.setState({ downloadedCount }),
    );
    // A new server without masters must not replace a usable cache.
    if (newVersion === 0) throw new Error(`server ${address} has no masters`);

    await publishStagedMasters(database, replacesLibrary);
    await cacheStore.saveState({
      libraryVersion: newVersion,
      libraryFetchedAt: getCurrentTimestamp(),
      cacheAddress: address,
    });
  }

  async function runRefresh(): Promise<boolean> {
    refreshStore.setState({ isRefreshing: true, downloadedCount: 0 });
    try {
      await updateCache();
      return true;
    } catch {
      return false;
    } finally {
      activeRefresh = null;
      refreshStore.setState({ isRefreshing: false });
    }
  }

  return { cacheStore, refreshStore, refreshLibrary: () => (activeRefresh ??= runRefresh()) };
}
