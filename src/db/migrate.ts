import { runSqlTransaction } from './database';
import type { SqlConnection } from './sql-connection';

export class NewerDatabaseError extends Error {
  constructor(userVersion: number, migrationCount: number) {
    super(`user_version is ${userVersion}, but this build has ${migrationCount} migrations`);
    this.name = 'NewerDatabaseError';
  }
}

/** `PRAGMA user_version` counts the scripts that have been applied. */
export async function applyMigrations(
  connection: SqlConnection,
  migrationScripts: readonly string[],
): Promise<void> {
  const rows = await connection.executeQuery('PRAGMA user_version', []);
  const userVersion = Number(rows[0]?.[0]);
  if (userVersion > migrationScripts.length) {
    throw new NewerDatabaseError(userVersion, migrationScripts.length);
  }

  // A migration may rebuild a table; with foreign keys on, dropping it would cascade.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  for (const [index, script] of migrationScripts.entries()) {
    if (index < userVersion) continue;
    await runSqlTransaction(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
  await connection.executeScript('PRAGMA foreign_keys = ON');
}
