'worklet';

import { computeProductSum } from './correlation';
import { computeSquaredChord } from './distance';
import { computeOverlap, MIN_OVERLAP_YEARS, type Overlap } from './overlap';
import type { PreparedMaster } from './prepare-master';
import { createReference, type MatchPrior, type Reference } from './reference';
import { selectHighest } from './select-highest';

/** Of this many nearest masters, the best agreeing ones join the mean. */
const CANDIDATE_COUNT = 20;
const NEIGHBOR_COUNT = 9;

/** A neighbour weighs the cube of its agreement, typically 0.1; the centre master weighs this. */
const CENTRE_WEIGHT = 0.23;

/** The summed weight at which the mean has a reliability of one half. */
const HALF_RELIABILITY_WEIGHT = 0.23;

/** Added to the overlap, which shrinks the agreement of masters that share few years. */
const AGREEMENT_SHRINKAGE_YEARS = 10;

const MATCH_PRIOR: MatchPrior = { mean: 0.6, standardDeviation: 0.2 };

/** In overlap, the centre master takes the place of the sample. */
type Member = { master: PreparedMaster; overlap: Overlap; weight: number };

function findNearestOverlapping(
  centre: PreparedMaster,
  masters: readonly PreparedMaster[],
): PreparedMaster[] {
  const { point } = centre;
  if (point === null) return [];
  const latestFirstYear = centre.firstYear + centre.signal.length - MIN_OVERLAP_YEARS;
  const earliestEndYear = centre.firstYear + MIN_OVERLAP_YEARS;
  const proximities = new Float64Array(masters.length).fill(-Infinity);
  for (let index = 0; index < masters.length; index++) {
    const master = masters[index]!;
    if (master === centre || master.point === null || master.firstYear > latestFirstYear) continue;
    if (master.firstYear + master.signal.length < earliestEndYear) continue;
    proximities[index] = -computeSquaredChord(point, master.point);
  }
  return selectHighest(proximities, CANDIDATE_COUNT).map((index) => masters[index]!);
}

function selectMembers(centre: PreparedMaster, masters: readonly PreparedMaster[]): Member[] {
  const yearCount = centre.signal.length;
  const lastYear = centre.firstYear + yearCount - 1;
  const neighbors = findNearestOverlapping(centre, masters).map((master) => {
    const overlap = computeOverlap(yearCount, master, lastYear);
    const productSum = computeProductSum(centre.weightedSignal, master.weightedSignal, overlap);
    const agreement = productSum / (overlap.yearCount + AGREEMENT_SHRINKAGE_YEARS);
    return { master, overlap, weight: Math.max(0, agreement) ** 3 };
  });
  return [
    {
      master: centre,
      overlap: { sampleStart: 0, masterStart: 0, yearCount },
      weight: CENTRE_WEIGHT,
    },
    ...neighbors.sort((first, second) => second.weight - first.weight).slice(0, NEIGHBOR_COUNT),
  ];
}

/**
 * The centre master, averaged over its own span with the nearby masters that agree with it. This
 * removes noise of the single site and keeps its character, such as its elevation.
 */
export function buildNeighborhoodReference(
  centre: PreparedMaster,
  masters: readonly PreparedMaster[],
): Reference {
  const yearCount = centre.signal.length;
  const signal = new Float64Array(yearCount);
  const reliability = new Float64Array(yearCount);
  for (const { master, overlap, weight } of selectMembers(centre, masters)) {
    const { weightedSignal, reliability: masterReliability } = master;
    const lag = overlap.masterStart - overlap.sampleStart;
    const end = overlap.sampleStart + overlap.yearCount;
    for (let index = overlap.sampleStart; index < end; index++) {
      signal[index]! += weight * weightedSignal[index + lag]!;
      reliability[index]! += weight * masterReliability[index + lag]!;
    }
  }
  for (let index = 0; index < yearCount; index++) {
    const divisor = reliability[index]! + HALF_RELIABILITY_WEIGHT;
    signal[index]! /= divisor;
    reliability[index]! /= divisor;
  }
  const { firstYear, autocorrelations } = centre;
  return createReference(
    { firstYear, signal, autocorrelations, matchPrior: MATCH_PRIOR },
    reliability,
  );
}
