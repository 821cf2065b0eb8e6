import { useStore } from 'zustand';

import { useAppState } from './app-context';
import type { LibrarySync, RefreshState } from './library-sync';

export function useLibraryRefresh(): RefreshState & Pick<LibrarySync, 'refreshLibrary'> {
  const { refreshStore, refreshLibrary } = useAppState().librarySync;
  return { ...useStore(refreshStore), refreshLibrary };
}
