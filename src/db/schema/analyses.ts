import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Acceptance, AnalysisRun } from '@/domain/analyses/analysis';
import type { Candidate, DateEstimate } from '@/domain/crossdating/types';

import { samples } from './samples';

export const analysisRuns = sqliteTable(
  'analysis_runs',
  {
    id: text().primaryKey(),
    sampleId: text()
      .notNull()
      .references(() => samples.id, { onDelete: 'cascade' }),
    createdAt: text().notNull(),
    method: text().$type<AnalysisRun['method']>().notNull(),
    libraryVersion: integer().notNull(),
    outdated: integer({ mode: 'boolean' }).notNull(),
    estimate: text({ mode: 'json' }).$type<DateEstimate>().notNull(),
    widthsUm: text({ mode: 'json' }).$type<number[]>().notNull(),
    searchedMasterIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('analysis_runs_sample').on(table.sampleId, table.createdAt),
    index('analysis_runs_created_at').on(table.createdAt, table.sampleId),
  ],
);

/** masterId is no foreign key: an analysis outlives its master. */
export const analyses = sqliteTable(
  'analyses',
  {
    id: text().primaryKey(),
    runId: text()
      .notNull()
      .references(() => analysisRuns.id, { onDelete: 'cascade' }),
    sampleId: text().notNull(),
    rank: integer().notNull(),
    masterId: text().notNull(),
    masterName: text().notNull(),
    masterVersion: integer().notNull(),
    distanceKm: real(),
    createdAt: text().notNull(),
    bestEndYear: integer(),
    candidates: text({ mode: 'json' }).$type<Candidate[]>().notNull(),
    acceptance: text({ mode: 'json' }).$type<Acceptance>(),
    masterSourceText: text().notNull(),
  },
  (table) => [uniqueIndex('analyses_run_rank').on(table.runId, table.rank)],
);
