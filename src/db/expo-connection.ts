import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './sql-connection';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('latewood.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement, finalizeAsync repeats that failure and would hide its cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
