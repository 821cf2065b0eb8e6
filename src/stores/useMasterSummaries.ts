import type { QueryState } from '@/core/query-state';
import type { Database } from '@/db/database';
import { getMasterFingerprint, listMasterSummaries } from '@/db/master-repository';
import type { SearchableMaster } from '@/domain/masters/master-search';

import { useQuery } from './useQuery';

type CacheEntry = { fingerprint: string; summaries: Promise<readonly SearchableMaster[]> };

const cacheEntries = new WeakMap<Database, CacheEntry>();

/** Resolves to the same array until a master changes. */
export async function loadMasterSummaries(
  database: Database,
): Promise<readonly SearchableMaster[]> {
  const fingerprint = await getMasterFingerprint(database);
  const cacheEntry = cacheEntries.get(database);
  if (cacheEntry?.fingerprint === fingerprint) return cacheEntry.summaries;

  const summaries = listMasterSummaries(database);
  cacheEntries.set(database, { fingerprint, summaries });
  summaries.catch(() => cacheEntries.delete(database));
  return summaries;
}

/** All masters that are not retired, own ones included, sorted by name. */
export function useMasterSummaries(): QueryState<readonly SearchableMaster[]> {
  return useQuery(loadMasterSummaries);
}
