import { useEffect, useRef, useState } from 'react';

import { useAction } from '@/components/useAction';
import { getCurrentTimestamp, getCurrentYear } from '@/core/clock';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import type { Database } from '@/db/database';
import { loadMasters } from '@/db/master-repository';
import {
  listOwnMasterMembers,
  listSiteSamples,
  requireProject,
  saveSiteDating,
} from '@/db/site-dating-repository';
import type { MasterSummary } from '@/domain/masters/master';
import { createSiteDatingRequest } from '@/domain/site-dating/create-request';
import type { SiteDatingRequest } from '@/domain/site-dating/types';
import { getCitedMasterVersions } from '@/domain/site-review/site-dating';
import type { RunOptions } from '@/services/analysis-runner/analysis-runner';
import { type AppState, useAppState } from '@/stores/app-context';
import { loadMasterSummaries } from '@/stores/useMasterSummaries';

export type SiteDatingRun = {
  start: (excludedSampleIds: readonly string[]) => Promise<void>;
  cancel: () => void;
  isRunning: boolean;
  /** From 0 to 1. */
  fraction: number;
};

export async function loadSiteDatingRequest(
  database: Database,
  projectId: string,
  excludedSampleIds: readonly string[],
): Promise<{ request: SiteDatingRequest; masters: readonly MasterSummary[] }> {
  const masters = await loadMasterSummaries(database);
  const request = createSiteDatingRequest({
    project: await requireProject(database, projectId),
    samples: await listSiteSamples(database, projectId),
    masters,
    ownMasters: await listOwnMasterMembers(database),
    excludedSampleIds,
    currentYear: getCurrentYear(),
  });
  return { request, masters };
}

/** A cancelled run stores nothing, so the previous result stays. */
async function dateAndSaveSite(
  { database, services, librarySync }: AppState,
  projectId: string,
  excludedSampleIds: readonly string[],
  options: RunOptions,
): Promise<void> {
  const { libraryVersion } = librarySync.cacheStore.getState();
  const { request, masters } = await loadSiteDatingRequest(database, projectId, excludedSampleIds);
  const masterIds = new Set(request.genera.flatMap((genus) => genus.masterIds));
  const selection = {
    masters: masters.filter(({ id }) => masterIds.has(id)),
    loadMasters: (ids: string[]) => loadMasters(database, ids),
  };
  const result = await services.analysisRunner.dateSite(request, selection, options);
  if (result === null) return;
  await saveSiteDating(database, {
    projectId,
    createdAt: getCurrentTimestamp(),
    libraryVersion,
    masterVersions: getCitedMasterVersions(result, selection.masters),
    request,
    result,
  });
}

/** Leaving the screen cancels the run. */
export function useSiteDatingRun(projectId: string): SiteDatingRun {
  const appState = useAppState();
  const [fraction, setFraction] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { run, isPending } = useAction(async (excludedSampleIds: readonly string[]) => {
    abortControllerRef.current = new AbortController();
    setFraction(0);
    await dateAndSaveSite(appState, projectId, excludedSampleIds, {
      signal: abortControllerRef.current.signal,
      onProgress: ({ completedCount, totalCount }) => setFraction(completedCount / totalCount),
    });
  }, siteDatingStrings.failed);

  return {
    start: run,
    cancel: () => abortControllerRef.current?.abort(),
    isRunning: isPending,
    fraction,
  };
}
