'worklet';

import { estimateDate } from './estimate-date';
import { createMasterMatches } from './master-matches';
import { MAX_MATCH_COUNT } from './master-ranking';
import type { PreparedMaster } from './prepare-master';
import type { CrossDatingRequest, CrossDatingResult, ProgressMonitor } from './types';

/** The date estimate and the tables of the best supporting masters; null when cancelled. */
export function crossDateSample(
  request: CrossDatingRequest,
  masters: readonly PreparedMaster[],
  monitor: ProgressMonitor,
): CrossDatingResult | null {
  const scoredEstimate = estimateDate(request, masters, monitor);
  if (scoredEstimate === null) return null;

  const { estimate, rankedMasterIds } = scoredEstimate;
  const mastersById = new Map(masters.map((master) => [master.id, master]));
  const bestMasters = rankedMasterIds.slice(0, MAX_MATCH_COUNT).map((id) => mastersById.get(id)!);
  const matches = createMasterMatches(
    request.widthsUm,
    estimate.endYear,
    bestMasters,
    request.location,
  );
  return { estimate, matches };
}
