import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { analysisRuns } from '@/db/schema/analyses';
import { masters } from '@/db/schema/masters';
import type { DateEstimate } from '@/domain/crossdating/types';
import type { Master } from '@/domain/masters/master';

import { buildMaster } from './records';

/** By default a possible date of 1589, supported by buildMaster(). */
export function buildEstimate(overrides: Partial<DateEstimate> = {}): DateEstimate {
  return {
    endYear: 1589,
    confidence: 'low',
    reason: 'weakEvidence',
    supportingMasterIds: [buildMaster().id],
    alternativeEndYears: [],
    ringError: null,
    ...overrides,
  };
}

/** Makes a test independent of the thresholds of the engine. */
export async function updateRun(
  database: Database,
  runId: string,
  changes: Partial<typeof analysisRuns.$inferInsert>,
) {
  await database.orm.update(analysisRuns).set(changes).where(eq(analysisRuns.id, runId));
}

/** Changes buildMaster() as a library refresh would. */
export async function publishMasterChange(database: Database, changes: Partial<Master> = {}) {
  await database.runTransaction(({ orm }) =>
    orm
      .update(masters)
      .set({ version: 2, ...changes })
      .where(eq(masters.id, buildMaster().id)),
  );
}
