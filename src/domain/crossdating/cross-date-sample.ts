'worklet';

import { computeCandidateTable } from './candidate-table';
import { computeDistanceKm, getCoordinates } from './distance';
import { estimateDate } from './estimate-date';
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
  const matches = rankedMasterIds.slice(0, MAX_MATCH_COUNT).map((masterId) => {
    const master = mastersById.get(masterId)!;
    const site = getCoordinates(master);
    return {
      masterId,
      candidates: computeCandidateTable(request.widthsUm, master, estimate.endYear),
      distanceKm: site && request.location ? computeDistanceKm(request.location, site) : null,
    };
  });
  return { estimate, matches };
}
