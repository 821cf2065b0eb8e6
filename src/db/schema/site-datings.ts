import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SiteDating } from '@/domain/site-review/site-dating';

import { projects } from './projects';

/** One row a project: a new dating replaces the previous one. */
export const siteDatings = sqliteTable('site_datings', {
  projectId: text()
    .primaryKey()
    .references(() => projects.id, { onDelete: 'cascade' }),
  createdAt: text().notNull(),
  libraryVersion: integer().notNull(),
  masterVersions: text({ mode: 'json' }).$type<SiteDating['masterVersions']>().notNull(),
  request: text({ mode: 'json' }).$type<SiteDating['request']>().notNull(),
  result: text({ mode: 'json' }).$type<SiteDating['result']>().notNull(),
});
