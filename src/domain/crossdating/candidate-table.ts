'worklet';

import {
  BAILLIE_PILCHER_MARGIN,
  computeBailliePilcherIndices,
  getPairCount,
} from './baillie-pilcher';
import { computeCorrelationFromSums, computeTValue } from './correlation';
import { createCrossProducts } from './cross-products';
import { computeOverlap, MIN_OVERLAP_YEARS } from './overlap';
import { computePrefixSquares, computePrefixSums } from './prefix-sums';
import { selectHighest } from './select-highest';
import { computeSignAgreement } from './sign-agreement';
import type { Candidate, MasterSeries } from './types';

const TABLE_ROW_COUNT = 10;

/** The index of a value that equals its five-year mean. */
const NEUTRAL_INDEX = Math.log(100);

type IndexedSeries = { indices: Float64Array; sums: Float64Array; squares: Float64Array };

/** Centring keeps the prefix sums small, so their differences lose no precision. */
function indexSeries(values: ArrayLike<number>): IndexedSeries {
  const indices = computeBailliePilcherIndices(values);
  for (let index = 0; index < indices.length; index++) indices[index]! -= NEUTRAL_INDEX;
  return { indices, sums: computePrefixSums(indices), squares: computePrefixSquares(indices) };
}

/** Element k has the last sample index on master index k; t is -Infinity for a skipped position. */
function correlateAllPositions(
  sample: IndexedSeries,
  master: IndexedSeries,
): { correlations: Float64Array; tValues: Float64Array } {
  const { sums: sampleSums, squares: sampleSquares } = sample;
  const { sums: masterSums, squares: masterSquares } = master;
  const sampleLength = sample.indices.length;
  const masterLength = master.indices.length;
  const products = createCrossProducts(sample.indices)(master.indices);
  const correlations = new Float64Array(products.length);
  const tValues = new Float64Array(products.length).fill(-Infinity);
  const minPairCount = getPairCount(MIN_OVERLAP_YEARS);
  const lastPosition = products.length - minPairCount;
  for (let position = minPairCount - 1; position <= lastPosition; position++) {
    const lag = position + 1 - sampleLength;
    const masterStart = lag > 0 ? lag : 0;
    const masterEnd = position < masterLength ? position + 1 : masterLength;
    const sampleStart = masterStart - lag;
    const sampleEnd = masterEnd - lag;
    const r = computeCorrelationFromSums(
      masterEnd - masterStart,
      sampleSums[sampleEnd]! - sampleSums[sampleStart]!,
      masterSums[masterEnd]! - masterSums[masterStart]!,
      sampleSquares[sampleEnd]! - sampleSquares[sampleStart]!,
      masterSquares[masterEnd]! - masterSquares[masterStart]!,
      products[position]!,
    );
    if (r === null) continue;
    correlations[position] = r;
    tValues[position] = computeTValue(r, masterEnd - masterStart);
  }
  return { correlations, tValues };
}

/**
 * The top 10 positions by descending t, followed by estimatedEndYear if it ranks lower. Empty when
 * no position overlaps by 30 years; positions where either series is constant are skipped.
 */
export function computeCandidateTable(
  widthsUm: ArrayLike<number>,
  master: MasterSeries,
  estimatedEndYear: number | null,
): Candidate[] {
  if (Math.min(widthsUm.length, master.indices.length) < MIN_OVERLAP_YEARS) return [];

  const { correlations, tValues } = correlateAllPositions(
    indexSeries(widthsUm),
    indexSeries(master.indices),
  );
  // The first index of the master and the last one of the sample each lie two years inside.
  const firstEndYear = master.firstYear + 2 * BAILLIE_PILCHER_MARGIN;
  const positions = selectHighest(tValues, TABLE_ROW_COUNT);
  if (estimatedEndYear !== null) {
    const position = estimatedEndYear - firstEndYear;
    if (Number.isFinite(tValues[position]) && !positions.includes(position))
      positions.push(position);
  }
  return positions.map((position) => {
    const endYear = firstEndYear + position;
    const overlap = computeOverlap(widthsUm.length, master, endYear);
    return {
      endYear,
      overlap: overlap.yearCount,
      r: correlations[position]!,
      t: tValues[position]!,
      glk: computeSignAgreement(widthsUm, master.indices, overlap),
    };
  });
}
