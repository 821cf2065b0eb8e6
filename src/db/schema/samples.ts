import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { SampleStatus } from '@/domain/samples/sample';
import type { WidthUnit } from '@/domain/units';

import { projects } from './projects';

export const samples = sqliteTable(
  'samples',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    sampleId: text().notNull(),
    species: text().notNull(),
    siteName: text().notNull(),
    unitSource: text().$type<WidthUnit>().notNull(),
    ringCount: integer().notNull(),
    pith: integer({ mode: 'boolean' }).notNull(),
    barkEdge: integer({ mode: 'boolean' }).notNull(),
    sapwoodRingCount: integer(),
    status: text().$type<SampleStatus>().notNull(),
    datedStartYear: integer(),
    datedEndYear: integer(),
    acceptedAnalysisId: text(),
    updatedAt: text().notNull(),
    // Normalized copies for search: SQLite on the phone folds the case of ASCII letters only.
    sampleIdKey: text().notNull(),
    speciesKey: text().notNull(),
    siteKey: text().notNull(),
    widthsUm: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [
    uniqueIndex('samples_project_sample_id').on(table.projectId, table.sampleId),
    index('samples_updated_at').on(table.updatedAt),
    index('samples_status').on(table.status),
    index('samples_sample_id_key').on(table.sampleIdKey),
    index('samples_species_key').on(table.speciesKey),
    index('samples_site_key').on(table.siteKey),
  ],
);
