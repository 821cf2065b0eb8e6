import { createBackup } from '@/db/backup-repository';
import {
  previewRestore,
  restoreBackup,
  type RestoreChoices,
} from '@/features/backup/restore-backup';
import { loadAppState } from '@/stores/app-context';
import { createTestDatabase } from '@test/support/database';
import { createFakeServices, createPickedFile } from '@test/support/fake-services';

const ignoreProgress = () => {};

/** The order of the keys in a JSON column is not part of its content. */
function parseJsonObject(value: unknown): unknown {
  return typeof value === 'string' && /^\{"[a-zA-Z]+":.*\}$/.test(value)
    ? JSON.parse(value)
    : value;
}

/** The app's state on one device, without its screens. */
export async function createInstallation() {
  const database = await createTestDatabase();
  const { device, services } = createFakeServices();
  const appState = await loadAppState(database, services);
  const readPreferences = () => ({
    settings: appState.settingsStore.getState(),
    favorites: appState.favoritesStore.getState().favorites,
  });

  function previewFile(bytes: Uint8Array) {
    return previewRestore(appState, createPickedFile('backup.latewood', bytes), ignoreProgress);
  }

  return {
    ...appState,
    database,
    device,
    previewFile,
    createFile: () =>
      createBackup(
        database,
        { createdAt: '2027-01-10T12:00:00.000Z', ...readPreferences() },
        ignoreProgress,
      ),
    async restoreFile(bytes: Uint8Array, choices: Partial<RestoreChoices> = {}) {
      const { backup } = await previewFile(bytes);
      const allChoices = { replacesConflicts: false, restoresSettings: true, ...choices };
      return restoreBackup(appState, backup, allChoices, ignoreProgress);
    },
    /** Every row of every table but the library's, so that a new table cannot be overlooked. */
    async dumpState() {
      const { executeQuery } = database.connection;
      const tables: Record<string, unknown[][]> = {};
      for (const [name] of await executeQuery(
        "select name from sqlite_master where type = 'table'",
        [],
      )) {
        const condition = name === 'masters' ? "origin = 'own'" : 'true';
        const rows = await executeQuery(
          `select * from ${name} where ${condition} order by rowid`,
          [],
        );
        tables[String(name)] = rows.map((row) => row.map(parseJsonObject));
      }
      return { tables, ...readPreferences() };
    },
  };
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;
