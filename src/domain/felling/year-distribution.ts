import type { SapwoodModel } from './sapwood-models';

/** The probability that a felling range holds at least: two standard deviations of a normal. */
export const CREDIBLE_MASS = 0.954;

const MAX_LOST_RING_COUNT = 100;

/** With less probability left beyond the counted rings, the model does not describe the timber. */
const MIN_REMAINING_MASS = 0.001;

/** The probabilities of consecutive felling years; they sum to 1. */
export type YearDistribution = { firstYear: number; probabilities: Float64Array };

/** Inclusive years, and the probability that they hold. */
type YearInterval = { earliestYear: number; latestYear: number; probability: number };

function computeLogNormalDensity(ringCount: number, { meanLog, sdLog }: SapwoodModel): number {
  if (ringCount === 0) return 0;
  const z = (Math.log(ringCount) - meanLog) / sdLog;
  return Math.exp(-0.5 * z * z) / (ringCount * sdLog * Math.sqrt(2 * Math.PI));
}

/** Scales the weights of consecutive years to sum to 1; null unless their sum exceeds minimumSum. */
export function normalizeWeights(
  firstYear: number,
  weights: Float64Array,
  minimumSum: number,
): YearDistribution | null {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) sum += weights[index]!;
  if (sum <= minimumSum) return null;
  const probabilities = new Float64Array(weights.length);
  for (let index = 0; index < weights.length; index++) probabilities[index] = weights[index]! / sum;
  return { firstYear, probabilities };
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
  const weights = new Float64Array(MAX_LOST_RING_COUNT + 1);
  for (let lostRingCount = 0; lostRingCount < weights.length; lostRingCount++) {
    weights[lostRingCount] = computeLogNormalDensity(sapwoodRingCount + lostRingCount, model);
  }
  return normalizeWeights(endYear, weights, MIN_REMAINING_MASS);
}

/** The most probable years that together reach CREDIBLE_MASS, ties included. */
export function computeHighestDensityInterval({
  firstYear,
  probabilities,
}: YearDistribution): YearInterval {
  let probability = 0;
  let lowestDensity = Infinity;
  for (const density of probabilities.slice().sort().reverse()) {
    if (probability >= CREDIBLE_MASS && density < lowestDensity) break;
    probability += density;
    lowestDensity = density;
  }
  const firstIndex = probabilities.findIndex((density) => density >= lowestDensity);
  let lastIndex = probabilities.length - 1;
  while (probabilities[lastIndex]! < lowestDensity) lastIndex--;
  return { earliestYear: firstYear + firstIndex, latestYear: firstYear + lastIndex, probability };
}
