import { createDatabase, type Database } from './database';
import { applyMigrations } from './migrate';
import migrationBundle from './migrations/migrations';
import type { SqlConnection } from './sql-connection';

export async function openDatabase(
  connection: SqlConnection,
  createId: () => string,
): Promise<Database> {
  // drizzle-kit lists the scripts in journal order.
  await applyMigrations(connection, Object.values<string>(migrationBundle.migrations));
  return createDatabase(connection, createId);
}
