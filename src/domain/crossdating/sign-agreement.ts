'worklet';

import { computeNormalTail } from './normal-distribution';
import type { Overlap } from './overlap';

/**
 * Gleichläufigkeit of unindexed values, 0 to 100, after Buras & Wilmking (2015): an interval
 * scores 1 when both series move alike or both stay level, and 0.5 when only one stays level.
 */
export function computeSignAgreement(
  sample: ArrayLike<number>,
  master: ArrayLike<number>,
  overlap: Overlap,
): number {
  const { sampleStart, masterStart, yearCount } = overlap;
  let score = 0;
  for (let index = 1; index < yearCount; index++) {
    const sampleChange = sample[sampleStart + index]! - sample[sampleStart + index - 1]!;
    const masterChange = master[masterStart + index]! - master[masterStart + index - 1]!;
    const product = sampleChange * masterChange;
    if (product > 0 || sampleChange === masterChange) {
      score += 1;
    } else if (product === 0) {
      score += 0.5;
    }
  }
  return (100 * score) / (yearCount - 1);
}

/** One-sided probability of at least this sign agreement between unrelated series. */
export function computeSignAgreementProbability(glk: number, yearCount: number): number {
  return computeNormalTail((glk / 100 - 0.5) * 2 * Math.sqrt(yearCount - 1));
}
