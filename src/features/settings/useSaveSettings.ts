import { useAction } from '@/components/useAction';
import type { Settings } from '@/domain/settings';
import { useAppState } from '@/stores/app-context';

export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useAction(useAppState().settingsStore.saveState).run;
}
