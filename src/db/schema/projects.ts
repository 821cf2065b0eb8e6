import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Region } from '@/domain/region';

export const projects = sqliteTable(
  'projects',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    siteName: text().notNull(),
    region: text().$type<Region>().notNull(),
    lat: real(),
    lon: real(),
    notes: text().notNull(),
    sapwoodModelId: text(),
    archived: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('projects_archived').on(table.archived, table.updatedAt)],
);
