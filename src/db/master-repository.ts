import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Master, MasterSummary } from '@/domain/masters/master';

import { splitIntoBatches } from './batches';
import type { QueryContext } from './database';
import { masters } from './schema/masters';

const { siteCodes, memberSampleIds, sourceText, sampleDepth, indices, ...summaryColumns } =
  getTableColumns(masters);

/** The masters that can be browsed and searched; retired ones are left out. */
export function listMasterSummaries({ orm }: QueryContext): Promise<MasterSummary[]> {
  return orm.select(summaryColumns).from(masters).where(eq(masters.retired, false));
}

export async function findMaster({ orm }: QueryContext, id: string): Promise<Master | null> {
  return (await orm.select().from(masters).where(eq(masters.id, id)).get()) ?? null;
}

/** The order is unspecified, and an unknown ID is skipped. */
export async function loadMasters(
  { orm }: QueryContext,
  ids: readonly string[],
): Promise<Master[]> {
  const loadedMasters: Master[] = [];
  for (const batch of splitIntoBatches(ids)) {
    loadedMasters.push(...(await orm.select().from(masters).where(inArray(masters.id, batch))));
  }
  return loadedMasters;
}
