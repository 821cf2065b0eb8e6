'worklet';

import { computeCorrelation } from './correlation';
import type { RankedMaster } from './master-ranking';
import { computeMagnitudes, extractSlowVariation } from './whitening';

/** The consensus is a weighted mean of this many best matching masters. */
const CONSENSUS_MASTER_COUNT = 10;

/** The weight of a master falls by a factor of e for this much less N · r² than the best one has. */
const CONSENSUS_WEIGHT_SCALE = 6;

/**
 * The standardized z on the consensus that favours neither a true nor a chance match. It rises with
 * the logarithm of the count of overlapping masters, from which the consensus is selected.
 */
const NEUTRAL_Z = 5.45;
const NEUTRAL_Z_PER_LOG_MASTER_COUNT = 0.25;

/** Log odds for each standard error of agreement, fitted on true dates against chance matches. */
const SIGNAL_COEFFICIENT = 2;
const MAGNITUDE_COEFFICIENT = 0.9;
const SLOW_VARIATION_COEFFICIENT = 0.3;

/** The coefficients describe borderline matches, so they are not extrapolated beyond this. */
const MAX_LOG_ODDS = 3;

/** Gives a centred series of a master over the master indices from start to end, exclusive. */
type MasterTransform = (master: RankedMaster['master'], start: number, end: number) => Float64Array;

function computeLogWeight({ r, overlap }: RankedMaster): number {
  return (overlap.yearCount * r * Math.abs(r)) / CONSENSUS_WEIGHT_SCALE;
}

/** Pearson's r of values with the consensus of the transformed masters; 0 when either is constant. */
function correlateWithConsensus(
  values: Float64Array,
  ranking: RankedMaster[],
  transform: MasterTransform,
): number {
  const consensus = new Float64Array(values.length);
  for (const member of ranking.slice(0, CONSENSUS_MASTER_COUNT)) {
    const { master, overlap } = member;
    const { sampleStart, masterStart, yearCount } = overlap;
    const weight = Math.exp(computeLogWeight(member) - computeLogWeight(ranking[0]!));
    const masterValues = transform(master, masterStart, masterStart + yearCount);
    for (let index = 0; index < yearCount; index++) {
      consensus[sampleStart + index]! +=
        weight * master.reliability[masterStart + index]! * masterValues[index]!;
    }
  }
  const fullOverlap = { sampleStart: 0, masterStart: 0, yearCount: values.length };
  return computeCorrelation(values, consensus, fullOverlap) ?? 0;
}

/**
 * The log odds of a true date against a chance match of the same evidence, from what the search
 * does not measure. At a true date, the best masters together fit better than any one of them,
 * extreme years meet extreme years, and the slow variation agrees too. signal is the whitened
 * form of widthsUm, and ranking is at the end year in question; an empty one gives 0.
 */
export function computeCorroboration(
  widthsUm: number[],
  signal: Float64Array,
  ranking: RankedMaster[],
): number {
  if (ranking.length === 0) return 0;
  const ringCount = widthsUm.length;
  const signalR = correlateWithConsensus(signal, ranking, (master, start, end) =>
    master.signal.subarray(start, end),
  );
  const magnitudeR = correlateWithConsensus(
    computeMagnitudes(signal),
    ranking,
    (master, start, end) => computeMagnitudes(master.signal.subarray(start, end)),
  );
  const slowVariationR = correlateWithConsensus(
    extractSlowVariation(widthsUm),
    ranking,
    (master, start, end) => extractSlowVariation(master.indices.slice(start, end)),
  );

  const z = Math.atanh(signalR) * Math.sqrt(ringCount - 3);
  const neutralZ = NEUTRAL_Z + NEUTRAL_Z_PER_LOG_MASTER_COUNT * Math.log(ranking.length);
  const logOdds =
    SIGNAL_COEFFICIENT * (z - neutralZ) +
    MAGNITUDE_COEFFICIENT * magnitudeR * Math.sqrt(ringCount) +
    SLOW_VARIATION_COEFFICIENT * slowVariationR * Math.sqrt(ringCount);
  return Math.max(-MAX_LOG_ODDS, Math.min(MAX_LOG_ODDS, logOdds));
}
