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

/** The records were restored. "preferencesFailed": the favorites or settings were not. */
export type RestoreOutcome = 'complete' | 'reminderDenied' | 'preferencesFailed';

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
 * Rejects only while nothing has changed. The settings and favorites are outside the database and
 * are saved after its commit: an interruption then leaves all records and the device's own
 * settings, and a second restore adds the rest.
 */
export async function restoreBackup(
  { database, services, settingsStore, favoritesStore }: AppState,
  backup: ValidBackup,
  { replacesConflicts, restoresSettings }: RestoreChoices,
  onProgress: (fraction: number) => void,
): Promise<RestoreOutcome> {
  const { settings, favorites } = backup.header;
  const isReminderDenied =
    restoresSettings &&
    settings.reminderOn &&
    !(await services.reminderScheduler.requestPermission());

  await database.runTransaction(async (transaction) => {
    await restoreRecords(transaction, backup, replacesConflicts, onProgress);
    // Saving the unchanged state detects unwritable storage while the records can still roll back.
    await favoritesStore.saveState({});
    await settingsStore.saveState({});
  });

  try {
    await favoritesStore.saveState({
      favorites: mergeFavorites(favoritesStore.getState().favorites, favorites),
    });
    if (restoresSettings) {
      await settingsStore.saveState({
        ...settings,
        reminderOn: settings.reminderOn && !isReminderDenied,
      });
    }
  } catch {
    return 'preferencesFailed';
  }
  return isReminderDenied ? 'reminderDenied' : 'complete';
}
