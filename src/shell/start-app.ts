import { randomUUID } from 'expo-crypto';

import { countLibraryMasters } from '@/db/library-cache-repository';
import { openDatabase } from '@/db/open-database';
import type { SqlConnection } from '@/db/sql-connection';
import type { Services } from '@/services/services';
import { type AppState, loadAppState } from '@/stores/app-context';

import { loadFonts } from './fonts';

export type AppDependencies = { services: Services; openConnection: () => Promise<SqlConnection> };

export async function startApp({ services, openConnection }: AppDependencies): Promise<AppState> {
  // The fonts come first, because the screen that reports a database failure uses them.
  await loadFonts();
  const database = await openDatabase(await openConnection(), randomUUID);
  const appState = await loadAppState(database, services);
  // Only the first download starts by itself; later refreshes are the user's choice.
  if ((await countLibraryMasters(database)) === 0) void appState.librarySync.refreshLibrary();
  return appState;
}
