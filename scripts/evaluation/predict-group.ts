import { getCoordinates } from '@/domain/crossdating/distance';
import type { Master } from '@/domain/masters/master';
import { dateSite } from '@/domain/site-dating/date-site';
import { listProposals } from '@/domain/site-review/proposals';

import type { CaseSite } from './cases';
import {
  createMasterSelector,
  keepNearest,
  type Prediction,
  type PredictionOptions,
} from './predict';
import { SILENT_MONITOR } from '../silent-monitor';

/** What a prediction may read of a group case: no expected value. */
type GroupInput = CaseSite & { samples: { widthsUm: number[] }[] };

type GroupPrediction = {
  id: Prediction['id'];
  /** In the order of the case's samples. */
  samples: Pick<Prediction, 'endYear' | 'confidence'>[];
};

export function createGroupPredictor(
  library: Master[],
  { masterCount, usesLocation, currentYear }: PredictionOptions,
): (input: GroupInput) => GroupPrediction {
  const selectMasters = createMasterSelector(library);
  return (input) => {
    const defaultMasters = selectMasters(input);
    const masters = masterCount ? keepNearest(defaultMasters, input, masterCount) : defaultMasters;
    const { species } = input;
    const samples = input.samples.map(({ widthsUm }, index) => ({
      id: String(index),
      species,
      widthsUm,
      acceptedDate: null,
    }));
    const request = {
      genera: [{ genus: species, samples, masterIds: masters.map((master) => master.id) }],
      excludedSampleIds: [],
      memberSampleIdsByMasterId: {},
      location: usesLocation ? getCoordinates(input) : null,
      currentYear,
    };
    const proposals = dateSite(request, masters, SILENT_MONITOR)!.genera.flatMap(listProposals);
    return {
      id: input.id,
      samples: proposals
        .sort((first, second) => Number(first.sampleId) - Number(second.sampleId))
        .map(({ estimate }) => ({ endYear: estimate.endYear, confidence: estimate.confidence })),
    };
  };
}
