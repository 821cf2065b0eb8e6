import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

import { openDatabase } from '@/db/open-database';
import type { SqlConnection } from '@/db/sql-connection';

/** A real in-memory SQLite database whose statements can be made to fail. */
export function createTestConnection() {
  const sqlite = new DatabaseSync(':memory:');
  let failure: { pattern: RegExp; successCount: number } | null = null;

  const connection: SqlConnection = {
    executeScript: async (sql) => sqlite.exec(sql),
    async executeQuery(sql, parameters) {
      if (failure?.pattern.test(sql) && failure.successCount-- <= 0) {
        throw new Error('database or disk is full');
      }
      const statement = sqlite.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters) as unknown as unknown[][];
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
