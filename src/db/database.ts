import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from './sql-connection';

/** What repositories need: the database itself, or one of its transactions. */
export type QueryContext = { orm: SqliteRemoteDatabase; createId: () => string };

export type Database = QueryContext & {
  /** Commits all writes of `work` or none. Inside it, use only the context that it receives. */
  runTransaction: <T>(work: (transaction: QueryContext) => Promise<T>) => Promise<T>;
  /** Calls the listener after each committed transaction; returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};

function createOrm(executeQuery: SqlConnection['executeQuery']): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeQuery(sql, parameters as Parameters<typeof executeQuery>[1]);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The driver reads `casing` only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );
}

export async function runSqlTransaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection, createId: () => string): Database {
  // There is one connection, so without the mutex a query would join another caller's transaction.
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  const transaction: QueryContext = { orm: createOrm(connection.executeQuery), createId };

  return {
    orm: createOrm((sql, parameters) =>
      mutex.runExclusive(() => connection.executeQuery(sql, parameters)),
    ),
    createId,
    async runTransaction(work) {
      const result = await mutex.runExclusive(() =>
        runSqlTransaction(connection, () => work(transaction)),
      );
      listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
