import type { SapwoodModel } from './sapwood-models';
import {
  computeHighestDensityInterval,
  computeSapwoodDistribution,
  type YearDistribution,
} from './year-distribution';
import { resolveGenus } from '../masters/species';
import type { Sample } from '../samples/sample';

/** A sample with the year of its last ring, accepted or proposed. */
export type FellingSample = Pick<Sample, 'species' | 'barkEdge' | 'sapwoodRingCount'> & {
  datedEndYear: number;
};

/** Years are astronomical and bounds are inclusive. */
export type FellingDate =
  | { kind: 'exact'; year: number }
  | { kind: 'range'; earliestYear: number; latestYear: number; probability: number }
  | { kind: 'earliest'; earliestYear: number };

/** What one timber says about its felling year: a distribution, or only a lower bound. */
type FellingEvidence = { distribution: YearDistribution } | { earliestYear: number };

export function computeFellingEvidence(
  { species, barkEdge, sapwoodRingCount, datedEndYear }: FellingSample,
  model: SapwoodModel | null,
): FellingEvidence {
  if (barkEdge) {
    return { distribution: { firstYear: datedEndYear, probabilities: Float64Array.of(1) } };
  }

  const distribution =
    model !== null && resolveGenus(species) === 'Quercus'
      ? computeSapwoodDistribution(datedEndYear, sapwoodRingCount ?? 0, model)
      : null;
  if (distribution === null) return { earliestYear: datedEndYear };
  // Heartwood only: all sapwood is lost, and an unknown number of heartwood rings before it.
  return sapwoodRingCount === null
    ? { earliestYear: computeHighestDensityInterval(distribution).earliestYear }
    : { distribution };
}

/** Only a bark edge gives a distribution of a single year. */
export function summarizeDistribution(distribution: YearDistribution): FellingDate {
  const interval = computeHighestDensityInterval(distribution);
  return distribution.probabilities.length === 1
    ? { kind: 'exact', year: interval.earliestYear }
    : { kind: 'range', ...interval };
}

/**
 * The exact year with a bark edge, a range for oak with sapwood or its boundary, and otherwise the
 * earliest possible year. Without a model, oak is treated like other wood.
 */
export function estimateFellingDate(
  sample: FellingSample,
  model: SapwoodModel | null,
): FellingDate {
  const evidence = computeFellingEvidence(sample, model);
  return 'distribution' in evidence
    ? summarizeDistribution(evidence.distribution)
    : { kind: 'earliest', earliestYear: evidence.earliestYear };
}
