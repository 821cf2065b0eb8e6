import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { getCurrentYear } from '@/core/clock';
import { describeError } from '@/core/i18n/errors';
import { masterSelectionStrings as strings } from '@/core/i18n/master-selection';
import { type CrossDateSetup, saveRun } from '@/db/cross-date-repository';
import { loadMasters } from '@/db/master-repository';
import type { AnalysisRun } from '@/domain/analyses/analysis';
import type { Progress } from '@/domain/crossdating/types';
import type { MasterSummary } from '@/domain/masters/master';
import { getProjectLocation } from '@/domain/projects/project';
import type { RunOptions } from '@/services/analysis-runner/analysis-runner';
import { type AppState, useAppState } from '@/stores/app-context';

type CrossDatingState =
  | { status: 'idle' }
  | { status: 'running'; progress: Progress }
  | { status: 'failed'; message: string };

type CrossDating = {
  state: CrossDatingState;
  start: (masters: readonly MasterSummary[]) => Promise<void>;
  cancel: () => void;
};

/** Resolves to the saved run, or to null when the signal aborts. */
async function runAnalysis(
  { database, services, librarySync }: AppState,
  { sample, project }: CrossDateSetup,
  masters: readonly MasterSummary[],
  options: RunOptions,
): Promise<AnalysisRun | null> {
  const { widthsUm, species } = sample;
  const { libraryVersion } = librarySync.cacheStore.getState();
  const result = await services.analysisRunner.crossDateSample(
    { widthsUm, species, location: getProjectLocation(project), currentYear: getCurrentYear() },
    { masters, loadMasters: (ids) => loadMasters(database, ids) },
    options,
  );
  if (!result) return null;

  const newRun = {
    sampleId: sample.id,
    method: 'singleSample' as const,
    widthsUm,
    estimate: result.estimate,
    searchedMasterIds: masters.map(({ id }) => id),
    libraryVersion,
  };
  return saveRun(database, newRun, result.matches, masters);
}

/** Runs one analysis at a time and opens its results. Unmounting cancels it. */
export function useCrossDating(setup: CrossDateSetup): CrossDating {
  const appState = useAppState();
  const [state, setState] = useState<CrossDatingState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(masters: readonly MasterSummary[]): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: Progress): void => {
      if (!signal.aborted) setState({ status: 'running', progress });
    };

    onProgress({ completedCount: 0, totalCount: masters.length, masterId: null });
    try {
      const run = await runAnalysis(appState, setup, masters, { onProgress, signal });
      if (run && !signal.aborted) router.replace(`/run/${run.id}`);
    } catch (error) {
      if (signal.aborted) return;
      stop({ status: 'failed', message: describeError(error, strings.analysisFailed) });
    }
  }

  function stop(finalState: CrossDatingState): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(finalState);
  }

  return { state, start, cancel: () => stop({ status: 'idle' }) };
}
