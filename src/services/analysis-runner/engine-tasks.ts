'worklet';

// Runs in the background runtime, where the prepared masters stay resident between analyses.

import { crossDateSample } from '@/domain/crossdating/cross-date-sample';
import { type PreparedMaster, prepareMaster } from '@/domain/crossdating/prepare-master';
import type {
  CrossDatingRequest,
  CrossDatingResult,
  ProgressMonitor,
  ReferenceMaster,
} from '@/domain/crossdating/types';
import { dateSite } from '@/domain/site-dating/date-site';
import type { SiteDatingRequest, SiteDatingResult } from '@/domain/site-dating/types';

export type ResidentMasters = Map<string, PreparedMaster>;

export type EngineTask =
  | { kind: 'storeMasters'; masters: ReferenceMaster[] }
  | { kind: 'evictMasters'; masterIds: string[] }
  | { kind: 'crossDateSample'; request: CrossDatingRequest; masterIds: string[] }
  | { kind: 'dateSite'; request: SiteDatingRequest; masterIds: string[] };

export type EngineResults = {
  storeMasters: null;
  evictMasters: null;
  crossDateSample: CrossDatingResult | null;
  dateSite: SiteDatingResult | null;
};

const PROGRESS_INTERVAL_MILLISECONDS = 100;

/** Each report renders on the JS thread, so hundreds of masters must not each send one. */
function throttleProgress(monitor: ProgressMonitor): ProgressMonitor {
  let lastReportTime = 0;
  return {
    isCancelled: monitor.isCancelled,
    reportProgress: (progress) => {
      if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MILLISECONDS) return;
      lastReportTime = Date.now();
      monitor.reportProgress(progress);
    },
  };
}

function getMasters(residentMasters: ResidentMasters, masterIds: string[]): PreparedMaster[] {
  return masterIds.map((id) => {
    const master = residentMasters.get(id);
    if (!master) throw new Error(`master ${id} is not resident`);
    return master;
  });
}

export function executeTask(
  residentMasters: ResidentMasters,
  task: EngineTask,
  monitor: ProgressMonitor,
): EngineResults[EngineTask['kind']] {
  switch (task.kind) {
    case 'storeMasters':
      task.masters.forEach((master) => residentMasters.set(master.id, prepareMaster(master)));
      return null;
    case 'evictMasters':
      task.masterIds.forEach((id) => residentMasters.delete(id));
      return null;
    case 'crossDateSample':
      return crossDateSample(
        task.request,
        getMasters(residentMasters, task.masterIds),
        throttleProgress(monitor),
      );
    case 'dateSite':
      return dateSite(
        task.request,
        getMasters(residentMasters, task.masterIds),
        throttleProgress(monitor),
      );
  }
}
