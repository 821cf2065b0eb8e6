import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Services } from '@/services/services';

export type PersistedStore<T> = Omit<StoreApi<T>, 'setState'> & {
  /** If the storage write fails, the state is restored and the promise rejects. */
  saveState: (changes: Partial<T>) => Promise<void>;
};

const FORMAT_VERSION = 1;

/** `schema` must give a default for every absent or invalid field. */
export async function loadPersistedStore<T extends object>(
  storage: Services['keyValueStorage'],
  name: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<PersistedStore<T>> {
  const store = createStore<T>()(
    persist(() => v.parse(schema, {}), {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => v.parse(schema, storedState ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    async saveState(changes) {
      const previousState = store.getState();
      try {
        await store.setState(changes);
      } catch (error) {
        await store.setState(previousState);
        throw error;
      }
    },
  };
}
