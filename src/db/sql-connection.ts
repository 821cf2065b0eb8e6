type SqlValue = string | number | Uint8Array | null;

export type SqlConnection = {
  executeScript: (sql: string) => Promise<void>;
  /** Resolves to the rows, each an array of column values. */
  executeQuery: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
};
