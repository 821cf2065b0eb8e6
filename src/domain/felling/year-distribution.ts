import type { SapwoodModel } from './sapwood-models';

/** The probability that a felling range holds at least: two standard deviations of a normal. */
export const CREDIBLE_MASS = 0.954;

const MAX_LOST_RING_COUNT = 100;

/** With less probability left beyond the counted rings, the model does not describe the timber. */
const MIN_REMAINING_MASS = 0.001;

/** The probability of each felling year; the values sum to 1. */
export type YearDistribution = ReadonlyMap<number, number>;

/** Inclusive years, and the probability that they hold. */
type YearInterval = { earliestYear: number; latestYear: number; probability: number };

function computeLogNormalDensity(ringCount: number, { meanLog, sdLog }: SapwoodModel): number {
  if (ringCount === 0) return 0;
  const z = (Math.log(ringCount) - meanLog) / sdLog;
  return Math.exp(-0.5 * z * z) / (ringCount * sdLog * Math.sqrt(2 * Math.PI));
}

/** Scales the weights of years to sum to 1; null when their sum is not above minimumSum. */
export function normalizeWeights(
  weights: [year: number, weight: number][],
  minimumSum: number,
): YearDistribution | null {
  const sum = weights.reduce((total, [, weight]) => total + weight, 0);
  return sum > minimumSum ? new Map(weights.map(([year, weight]) => [year, weight / sum])) : null;
}

/**
 * The felling year of a timber that ends in endYear with sapwoodRingCount sapwood rings, as in
 * fellingdater's sw_interval. Null for a count beyond the model's range.
 */
export function computeSapwoodDistribution(
  endYear: number,
  sapwoodRingCount: number,
  model: SapwoodModel,
): YearDistribution | null {
  return normalizeWeights(
    Array.from({ length: MAX_LOST_RING_COUNT + 1 }, (_, lostRingCount) => [
      endYear + lostRingCount,
      computeLogNormalDensity(sapwoodRingCount + lostRingCount, model),
    ]),
    MIN_REMAINING_MASS,
  );
}

/** The most probable years that together reach CREDIBLE_MASS, ties included. */
export function computeHighestDensityInterval(distribution: YearDistribution): YearInterval {
  const years = [];
  let probability = 0;
  let previousDensity = Infinity;
  for (const [year, density] of [...distribution].sort((first, second) => second[1] - first[1])) {
    if (probability >= CREDIBLE_MASS && density < previousDensity) break;
    years.push(year);
    probability += density;
    previousDensity = density;
  }
  return { earliestYear: Math.min(...years), latestYear: Math.max(...years), probability };
}
