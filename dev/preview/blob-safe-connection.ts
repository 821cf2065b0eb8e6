import { fromHex } from '@exodus/bytes/hex.js';

import type { SqlConnection } from '@/db/sql-connection';

const isBlob = (value: unknown): boolean => value instanceof Uint8Array;

/**
 * In the browser, expo-sqlite 58 does not copy a BLOB out of WebAssembly memory before it steps to
 * the next row, so the BLOBs of a result with several rows hold other rows' bytes. Such a result is
 * read again with its BLOB columns as hexadecimal text.
 */
export function addBlobCopying(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async executeQuery(sql, parameters) {
      const rows = await connection.executeQuery(sql, parameters);
      if (rows.length < 2 || !rows.some((row) => row.some(isBlob))) return rows;

      const names = rows[0]!.map((_, index) => `column${index}`);
      const holdsBlobs = names.map((_, index) => rows.some((row) => isBlob(row[index])));
      const columns = names.map((name, index) =>
        holdsBlobs[index] ? `iif(${name} is null, null, hex(${name}))` : name,
      );
      const hexRows = await connection.executeQuery(
        `with result(${names.join()}) as (${sql}) select ${columns.join()} from result`,
        parameters,
      );
      return hexRows.map((row) =>
        row.map((value, index) =>
          holdsBlobs[index] && typeof value === 'string' ? fromHex(value) : value,
        ),
      );
    },
  };
}
