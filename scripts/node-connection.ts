import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '@/db/sql-connection';

/** An in-memory SQLite database in Node, for tests and benchmarks. */
export function openNodeConnection(): SqlConnection {
  const sqlite = new DatabaseSync(':memory:');
  return {
    executeScript: async (sql) => sqlite.exec(sql),
    async executeQuery(sql, parameters) {
      const statement = sqlite.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters) as unknown as unknown[][];
    },
  };
}
