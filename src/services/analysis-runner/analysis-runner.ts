import { Mutex } from 'async-mutex';

import type {
  CrossDatingRequest,
  CrossDatingResult,
  Progress,
  ReferenceMaster,
} from '@/domain/crossdating/types';
import type { SiteDatingRequest, SiteDatingResult } from '@/domain/site-dating/types';

import type { EngineResults, EngineTask } from './engine-tasks';

/** The masters of one analysis. The runner loads only those that it does not hold already. */
type MasterSelection = {
  masters: readonly Pick<ReferenceMaster, 'id' | 'version'>[];
  loadMasters: (ids: string[]) => Promise<ReferenceMaster[]>;
};

export type RunOptions = { onProgress: (progress: Progress) => void; signal: AbortSignal };

/** Runs the engine off the JS thread. Each method resolves to null when its signal aborts. */
export type AnalysisRunner = {
  crossDateSample: (
    request: CrossDatingRequest,
    selection: MasterSelection,
    options: RunOptions,
  ) => Promise<CrossDatingResult | null>;
  /** `selection` must hold the masters of all genera of the request. */
  dateSite: (
    request: SiteDatingRequest,
    selection: MasterSelection,
    options: RunOptions,
  ) => Promise<SiteDatingResult | null>;
};

/** Passes a task to executeTask in another runtime, and resolves to its result. */
export type EngineHost = (task: EngineTask, options: RunOptions) => Promise<unknown>;

/** Bounds the time for which loading and copying masters holds the JS thread. */
const TRANSFER_BATCH_SIZE = 50;

export function createAnalysisRunner(sendTask: EngineHost): AnalysisRunner {
  // An analysis evicts the masters of the previous one, so analyses must not interleave.
  const mutex = new Mutex();
  const residentVersions = new Map<string, number>();

  /** Leaves exactly the selected masters resident, which bounds the engine's memory. */
  async function transferMasters(selection: MasterSelection, options: RunOptions): Promise<void> {
    const versions = new Map(selection.masters.map(({ id, version }) => [id, version]));
    const staleIds = [...residentVersions.keys()].filter(
      (id) => versions.get(id) !== residentVersions.get(id),
    );
    staleIds.forEach((id) => residentVersions.delete(id));
    await sendTask({ kind: 'evictMasters', masterIds: staleIds }, options);

    const missingIds = [...versions.keys()].filter((id) => !residentVersions.has(id));
    while (missingIds.length > 0 && !options.signal.aborted) {
      const masters = await selection.loadMasters(missingIds.splice(0, TRANSFER_BATCH_SIZE));
      await sendTask({ kind: 'storeMasters', masters }, options);
      masters.forEach(({ id, version }) => residentVersions.set(id, version));
    }
  }

  function runAnalysis<Task extends EngineTask>(
    task: Task,
    selection: MasterSelection,
    options: RunOptions,
  ): Promise<EngineResults[Task['kind']] | null> {
    return mutex.runExclusive(async () => {
      await transferMasters(selection, options);
      if (options.signal.aborted) return null;
      const result = (await sendTask(task, options)) as EngineResults[Task['kind']];
      return options.signal.aborted ? null : result;
    });
  }

  const getIds = (selection: MasterSelection): string[] => selection.masters.map(({ id }) => id);

  return {
    crossDateSample: (request, selection, options) =>
      runAnalysis(
        { kind: 'crossDateSample', request, masterIds: getIds(selection) },
        selection,
        options,
      ),
    dateSite: (request, selection, options) =>
      runAnalysis({ kind: 'dateSite', request, masterIds: getIds(selection) }, selection, options),
  };
}
