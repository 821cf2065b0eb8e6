'worklet';

import { computeCorrelation, computeTValue } from './correlation';
import { computeFlooredLogarithms } from './floored-logarithms';
import type { Overlap } from './overlap';

/** ln(value / previous value), after Hollstein (1980). Index i belongs to value i + 1. */
function computeHollsteinIndices(values: ArrayLike<number>): Float64Array {
  const logarithms = computeFlooredLogarithms(values);
  return logarithms.subarray(1).map((logarithm, index) => logarithm - logarithms[index]!);
}

/** Signed Hollstein t of unindexed values; 0 when either series has constant indices. */
export function computeHollsteinT(
  sample: ArrayLike<number>,
  master: ArrayLike<number>,
  overlap: Overlap,
): number {
  const pairCount = overlap.yearCount - 1;
  const r = computeCorrelation(computeHollsteinIndices(sample), computeHollsteinIndices(master), {
    ...overlap,
    yearCount: pairCount,
  });
  return computeTValue(r ?? 0, pairCount);
}
