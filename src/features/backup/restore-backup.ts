import { loadRecordIndex } from '@/db/backup-repository';
import { restoreRecords } from '@/db/restore-repository';
import { BackupError } from '@/domain/backup/backup-error';
import { MAXIMUM_BACKUP_BYTES } from '@/domain/backup/backup-file';
import { planRestore, type RestorePlan } from '@/domain/backup/restore-plan';
import { validateBackup, type ValidBackup } from '@/domain/backup/validate-backup';
import { runInTimeSlices } from '@/domain/incremental';
import type { Favorite } from '@/domain/settings';
import type { PickedFile } from '@/services/file-picker';
import type { AppState } from '@/stores/app-context';

export type RestorePreview = {
  fileName: string;
  backup: ValidBackup;
  plan: RestorePlan;
  addedFavoriteCount: number;
  hasOtherSettings: boolean;
};

export type RestoreChoices = { replacesConflicts: boolean; restoresSettings: boolean };

function mergeFavorites(stored: readonly Favorite[], restored: readonly Favorite[]): Favorite[] {
  const favoritesById = new Map<string, Favorite>();
  for (const favorite of [...stored, ...restored]) {
    if (!favoritesById.has(favorite.masterId)) favoritesById.set(favorite.masterId, favorite);
  }
  return [...favoritesById.values()];
}

/** Writes nothing. Rejects with a BackupError when the file cannot be restored. */
export async function previewRestore(
  { database, settingsStore, favoritesStore }: AppState,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<RestorePreview> {
  if (file.byteCount > MAXIMUM_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteCount is ${file.byteCount}`);
  }
  const backup = await runInTimeSlices(validateBackup(await file.readBytes(), onProgress));
  const { settings, favorites } = backup.header;
  const storedFavorites = favoritesStore.getState().favorites;
  return {
    fileName: file.name,
    backup,
    plan: await runInTimeSlices(planRestore(backup.index, await loadRecordIndex(database))),
    addedFavoriteCount: mergeFavorites(storedFavorites, favorites).length - storedFavorites.length,
    hasOtherSettings: JSON.stringify(settings) !== JSON.stringify(settingsStore.getState()),
  };
}

/**
 * Applies all of the backup or nothing. The settings and favorites are not in the database, so they
 * are saved as the last step of its transaction, and saved back if that does not commit.
 */
export async function restoreBackup(
  { database, services, settingsStore, favoritesStore }: AppState,
  backup: ValidBackup,
  { replacesConflicts, restoresSettings }: RestoreChoices,
  onProgress: (fraction: number) => void,
): Promise<{ isReminderDenied: boolean }> {
  const { settings, favorites } = backup.header;
  const isReminderDenied =
    restoresSettings &&
    settings.reminderOn &&
    !(await services.reminderScheduler.requestPermission());
  const previousSettings = settingsStore.getState();
  const previousFavorites = favoritesStore.getState().favorites;

  try {
    await database.runTransaction(async (transaction) => {
      await restoreRecords(transaction, backup, replacesConflicts, onProgress);
      await favoritesStore.saveState({ favorites: mergeFavorites(previousFavorites, favorites) });
      if (restoresSettings) {
        await settingsStore.saveState({
          ...settings,
          reminderOn: settings.reminderOn && !isReminderDenied,
        });
      }
    });
  } catch (error) {
    await Promise.allSettled([
      favoritesStore.saveState({ favorites: previousFavorites }),
      settingsStore.saveState(previousSettings),
    ]);
    throw error;
  }
  return { isReminderDenied };
}
