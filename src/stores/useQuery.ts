import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { QueryState } from '@/core/query-state';
import type { Database } from '@/db/database';

import { useAppState } from './app-context';

/**
 * Loads data when the screen gains focus, and again after each commit while it has focus. The
 * previous data stays on screen during a reload. `load` must be stable: wrap it in useCallback.
 */
export function useQuery<T>(load: (database: Database) => Promise<T>): QueryState<T> {
  const { database } = useAppState();
  const [state, setState] = useState<QueryState<T>>({ status: 'loading' });

  useFocusEffect(
    useCallback(() => {
      let latestRequestNumber = 0;

      function reload(): void {
        const requestNumber = ++latestRequestNumber;
        const setLatestState = (newState: QueryState<T>): void => {
          if (requestNumber === latestRequestNumber) setState(newState);
        };
        load(database).then(
          (data) => setLatestState({ status: 'loaded', data }),
          () => setLatestState({ status: 'error', retry: reload }),
        );
      }

      reload();
      const unsubscribe = database.subscribe(reload);
      return () => {
        latestRequestNumber++;
        unsubscribe();
      };
    }, [database, load]),
  );

  return state;
}
