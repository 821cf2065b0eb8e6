import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { useAppState } from './app-context';

export function useSettings(): Settings {
  return useStore(useAppState().settingsStore);
}
