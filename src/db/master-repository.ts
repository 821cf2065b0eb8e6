import { and, count, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';

import { runInTimeSlices } from '@/domain/incremental';
import type { Master } from '@/domain/masters/master';
import {
  type SearchableMaster,
  sortMastersByName,
  toSearchableMaster,
} from '@/domain/masters/master-search';

import { splitIntoBatches } from './batches';
import type { QueryContext } from './database';
import { masters } from './schema/masters';

const { memberSampleIds, sourceText, sampleDepth, indices, ...summaryColumns } =
  getTableColumns(masters);

/** Bounds the time for which decoding one result holds the JS thread. */
const SUMMARY_PAGE_SIZE = 200;

/** The masters that can be browsed and searched, sorted by name; retired ones are left out. */
export async function listMasterSummaries({ orm }: QueryContext): Promise<SearchableMaster[]> {
  const summaries: SearchableMaster[] = [];
  for (;;) {
    const page = await orm
      .select(summaryColumns)
      .from(masters)
      .where(and(eq(masters.retired, false), gt(masters.id, summaries.at(-1)?.id ?? '')))
      .orderBy(masters.id)
      .limit(SUMMARY_PAGE_SIZE);
    summaries.push(...page.map(toSearchableMaster));
    if (page.length < SUMMARY_PAGE_SIZE) return runInTimeSlices(sortMastersByName(summaries));
  }
}

/** Changes whenever the result of listMasterSummaries does. */
export async function getMasterFingerprint({ orm }: QueryContext): Promise<string> {
  const { firstYear, lastYear, name, version, origin } = masters;
  const totals = await orm
    .select({
      masterCount: count(),
      versionSum: sql`total(${version})`,
      // Two library servers may use the same version numbers.
      contentSum: sql`total(${firstYear} + ${lastYear} + length(${name}))`,
    })
    .from(masters)
    .get();
  // The metadata of an own master can change without a new version.
  const ownMasters = await orm.select(summaryColumns).from(masters).where(eq(origin, 'own'));
  return JSON.stringify([totals, ownMasters]);
}

/** The retired masters among `ids`. */
export async function listRetiredMasterSummaries(
  { orm }: QueryContext,
  ids: readonly string[],
): Promise<SearchableMaster[]> {
  const summaries: SearchableMaster[] = [];
  for (const batch of splitIntoBatches(ids)) {
    const isRequested = and(eq(masters.retired, true), inArray(masters.id, batch));
    const rows = await orm.select(summaryColumns).from(masters).where(isRequested);
    summaries.push(...rows.map(toSearchableMaster));
  }
  return summaries;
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
