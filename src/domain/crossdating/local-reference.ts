'worklet';

import { computeAutocorrelations, NULL_VARIANCE_LAG_COUNT } from './autocorrelation';
import { computePointDistanceKm, type Point } from './distance';
import { solveSymmetricSystem } from './linear-system';
import type { PreparedMaster } from './prepare-master';
import { createReference, type MatchPrior, type Reference } from './reference';

/** The covariance of two sites is a local and a regional part, each falling with distance. */
const LOCAL_COVARIANCE = 0.25;
const LOCAL_RANGE_KM = 40;
const REGIONAL_COVARIANCE = 0.5;
const REGIONAL_RANGE_KM = 500;
const OTHER_SPECIES_COVARIANCE_FACTOR = 0.7;

/** The variance of a fully replicated site that no other site shares (the nugget). */
const SITE_VARIANCE = 0.3;

/** The weights are solved anew for each block of years, from the most similar masters in it. */
const BLOCK_YEARS = 10;
const BLOCK_MASTER_COUNT = 16;

const MATCH_PRIOR: MatchPrior = { mean: 0.9, standardDeviation: 0.2 };

type GrowthSite = { point: Point; speciesKey: string | null };

/** covariance is that of the master with the sample's site. */
type Predictor = GrowthSite & { master: PreparedMaster; endYear: number; covariance: number };

function computeCovariance(first: GrowthSite, second: GrowthSite): number {
  const distanceKm = computePointDistanceKm(first.point, second.point);
  const covariance =
    LOCAL_COVARIANCE * Math.exp(-distanceKm / LOCAL_RANGE_KM) +
    REGIONAL_COVARIANCE * Math.exp(-distanceKm / REGIONAL_RANGE_KM);
  return first.speciesKey === second.speciesKey
    ? covariance
    : OTHER_SPECIES_COVARIANCE_FACTOR * covariance;
}

/** The masters with coordinates, most similar to the site first. */
function rankPredictors(site: GrowthSite, masters: readonly PreparedMaster[]): Predictor[] {
  return masters
    .flatMap((master) => {
      const { point, speciesKey } = master;
      if (point === null) return [];
      const covariance = computeCovariance(site, { point, speciesKey });
      return {
        point,
        speciesKey,
        master,
        endYear: master.firstYear + master.signal.length,
        covariance,
      };
    })
    .sort((first, second) => second.covariance - first.covariance);
}

function selectBlockPredictors(predictors: Predictor[], blockYear: number): Predictor[] {
  const selected = [];
  for (let index = 0; index < predictors.length && selected.length < BLOCK_MASTER_COUNT; index++) {
    const predictor = predictors[index]!;
    if (predictor.endYear > blockYear && predictor.master.firstYear < blockYear + BLOCK_YEARS) {
      selected.push(predictor);
    }
  }
  return selected;
}

/** A year of the block outside the master counts as a reliability of 0. */
function computeNoiseVariance(master: PreparedMaster, blockYear: number): number {
  const start = blockYear - master.firstYear;
  let reliabilitySum = 0;
  for (let index = start; index < start + BLOCK_YEARS; index++) {
    reliabilitySum += master.reliability[index] ?? 0;
  }
  return SITE_VARIANCE + BLOCK_YEARS / reliabilitySum - 1;
}

function solveWeights(predictors: Predictor[], blockYear: number): number[] {
  const lowerRows = predictors.map((predictor, rowIndex) => {
    const row = predictors
      .slice(0, rowIndex + 1)
      .map((other) => computeCovariance(predictor, other));
    row[rowIndex]! += computeNoiseVariance(predictor.master, blockYear);
    return row;
  });
  return solveSymmetricSystem(
    lowerRows,
    predictors.map(({ covariance }) => covariance),
  );
}

/**
 * The growth signal at the site, interpolated from the masters by simple kriging. Masters that lie
 * close together share their weight, and the reliability is the variance that they explain. Null
 * when no master has coordinates.
 */
export function buildLocalReference(
  site: GrowthSite,
  masters: readonly PreparedMaster[],
): Reference | null {
  const predictors = rankPredictors(site, masters);
  if (predictors.length === 0) return null;

  const firstYear = Math.min(...predictors.map(({ master }) => master.firstYear));
  const endYear = Math.max(...predictors.map((predictor) => predictor.endYear));
  const signal = new Float64Array(endYear - firstYear);
  const reliability = new Float64Array(signal.length);
  for (let blockYear = firstYear; blockYear < endYear; blockYear += BLOCK_YEARS) {
    const blockPredictors = selectBlockPredictors(predictors, blockYear);
    const weights = solveWeights(blockPredictors, blockYear);
    for (let rank = 0; rank < weights.length; rank++) {
      const { master, covariance, endYear: masterEndYear } = blockPredictors[rank]!;
      const blockEndYear = Math.min(blockYear + BLOCK_YEARS, masterEndYear);
      for (let year = Math.max(blockYear, master.firstYear); year < blockEndYear; year++) {
        const index = year - master.firstYear;
        // Rescaled so that the common signal has the same amplitude at any sample depth.
        const value = master.signal[index]! / Math.sqrt(master.reliability[index]!);
        signal[year - firstYear]! += weights[rank]! * value;
        reliability[year - firstYear]! += weights[rank]! * covariance;
      }
    }
  }
  const autocorrelations = computeAutocorrelations(signal, NULL_VARIANCE_LAG_COUNT);
  return createReference(
    { firstYear, signal, autocorrelations, matchPrior: MATCH_PRIOR },
    reliability,
  );
}
