import { and, count, eq, inArray, max } from 'drizzle-orm';

import type { Master } from '@/domain/masters/master';

import { splitIntoBatches } from './batches';
import type { Database, QueryContext } from './database';
import { masters, stagedMasters } from './schema/masters';

const isLibraryMaster = eq(masters.origin, 'library');

export async function countLibraryMasters({ orm }: QueryContext): Promise<number> {
  return await orm.$count(masters, and(isLibraryMaster, eq(masters.retired, false)));
}

export async function getStagingState({
  orm,
}: QueryContext): Promise<{ masterCount: number; version: number }> {
  const row = await orm
    .select({ masterCount: count(), version: max(stagedMasters.version) })
    .from(stagedMasters)
    .get();
  return { masterCount: row?.masterCount ?? 0, version: row?.version ?? 0 };
}

/** `page` must be in version order: an interrupted refresh resumes after the highest version. */
export async function stageMasters({ orm }: QueryContext, page: readonly Master[]): Promise<void> {
  for (const batch of splitIntoBatches(page)) {
    // A master that was edited during the refresh arrives a second time.
    const ids = batch.map((master) => master.id);
    await orm.delete(stagedMasters).where(inArray(stagedMasters.id, ids));
    await orm.insert(stagedMasters).values(batch);
  }
}

export async function clearStagedMasters({ orm }: QueryContext): Promise<void> {
  await orm.delete(stagedMasters);
}

/** Moves the staged masters into the cache. Own masters are never touched. */
export function publishStagedMasters(database: Database, replacesLibrary: boolean): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { orm } = transaction;
    const isStaged = inArray(masters.id, orm.select({ id: stagedMasters.id }).from(stagedMasters));
    await orm.delete(masters).where(and(isLibraryMaster, replacesLibrary ? undefined : isStaged));
    await orm.insert(masters).select(orm.select().from(stagedMasters));
    await clearStagedMasters(transaction);
  });
}
