import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/db/open-database';
import type { SqlConnection } from '@/db/sql-connection';

import { openNodeConnection } from '../../scripts/node-connection';

/** A real in-memory SQLite database whose statements can be made to fail. */
export function createTestConnection() {
  const sqlite = openNodeConnection();
  let failure: { pattern: RegExp; successCount: number } | null = null;

  const connection: SqlConnection = {
    executeScript: sqlite.executeScript,
    async executeQuery(sql, parameters) {
      if (failure?.pattern.test(sql) && failure.successCount-- <= 0) {
        throw new Error('database or disk is full');
      }
      return sqlite.executeQuery(sql, parameters);
    },
  };

  return {
    ...connection,
    /** Statements that match `pattern` fail once `successCount` of them have run. */
    failQueries(pattern: RegExp, successCount = 0) {
      failure = { pattern, successCount };
    },
    stopFailing() {
      failure = null;
    },
  };
}

export async function createTestDatabase() {
  const connection = createTestConnection();
  return { ...(await openDatabase(connection, randomUUID)), connection };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
