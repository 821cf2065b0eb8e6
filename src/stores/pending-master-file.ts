import { createStore } from 'zustand';

import type { SeriesFile } from '@/domain/import/series-file';

/** Carries a chronology from Import series to the master editor; it is too large for a URL. */
export const pendingMasterFileStore = createStore<{ file: SeriesFile | null }>(() => ({
  file: null,
}));
