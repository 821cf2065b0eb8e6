import type { SqlConnection } from '@/db/sql-connection';

/**
 * Shows the loading and error states in the preview: in the browser console, set
 * `localStorage.databaseFault` to "stall" or "fail" while the app runs.
 */
export function addFaultSwitch(connection: SqlConnection): SqlConnection {
  const hasFault = (fault: string): boolean => localStorage.getItem('databaseFault') === fault;
  localStorage.removeItem('databaseFault');
  return {
    ...connection,
    async executeQuery(sql, parameters) {
      while (hasFault('stall')) await new Promise((resolve) => setTimeout(resolve, 100));
      if (hasFault('fail')) throw new Error('databaseFault is "fail"');
      return connection.executeQuery(sql, parameters);
    },
  };
}
