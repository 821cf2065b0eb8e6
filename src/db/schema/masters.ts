import { customType, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChronologyType, Master } from '@/domain/masters/master';
import type { Region } from '@/domain/region';

function getBytes(values: ArrayBufferView): Uint8Array {
  return new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
}

// The bytes are copied on reading, because a driver may return a view at an unaligned offset.
const float64Blob = customType<{ data: Float64Array; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: getBytes,
  fromDriver: (bytes) => new Float64Array(new Uint8Array(bytes).buffer),
});

const uint16Blob = customType<{ data: Uint16Array; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: getBytes,
  fromDriver: (bytes) => new Uint16Array(new Uint8Array(bytes).buffer),
});

// The large columns come last, so that reading a summary does not read them from disk.
const defineMasterColumns = () => ({
  id: text().primaryKey(),
  name: text().notNull(),
  species: text().notNull(),
  scientificName: text(),
  region: text().$type<Region>().notNull(),
  chronologyType: text().$type<ChronologyType>().notNull(),
  firstYear: integer().notNull(),
  lastYear: integer().notNull(),
  treeCount: integer().notNull(),
  lat: real(),
  lon: real(),
  version: integer().notNull(),
  retired: integer({ mode: 'boolean' }).notNull(),
  origin: text().$type<Master['origin']>().notNull(),
  siteCodes: text({ mode: 'json' }).$type<string[]>().notNull(),
  memberSampleIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  sourceText: text().notNull(),
  sampleDepth: uint16Blob(),
  indices: float64Blob().notNull(),
});

export const masters = sqliteTable('masters', defineMasterColumns(), (table) => [
  // Covers the library count and the fingerprint, which would otherwise read the whole table.
  index('masters_origin').on(
    table.origin,
    table.retired,
    table.version,
    table.firstYear,
    table.lastYear,
    table.name,
  ),
]);

/** Pages of an unfinished refresh. They move to `masters` once the last page has arrived. */
export const stagedMasters = sqliteTable('staged_masters', defineMasterColumns(), (table) => [
  index('staged_masters_version').on(table.version),
]);
