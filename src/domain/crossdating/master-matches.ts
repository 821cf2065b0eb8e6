'worklet';

import { computeCandidateTable } from './candidate-table';
import { computeDistanceKm, getCoordinates } from './distance';
import type { PreparedMaster } from './prepare-master';
import type { MasterMatch } from './types';
import type { Coordinates } from '../region';

/** The candidate table of each master, with a row for endYear. */
export function createMasterMatches(
  values: number[],
  endYear: number | null,
  masters: PreparedMaster[],
  location: Coordinates | null,
): MasterMatch[] {
  return masters.map((master) => {
    const site = getCoordinates(master);
    return {
      masterId: master.id,
      candidates: computeCandidateTable(values, master, endYear),
      distanceKm: site && location ? computeDistanceKm(location, site) : null,
    };
  });
}
