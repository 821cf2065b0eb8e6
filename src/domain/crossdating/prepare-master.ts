'worklet';

import { computeAutocorrelations, NULL_VARIANCE_LAG_COUNT } from './autocorrelation';
import { getCoordinates, type Point, toPoint } from './distance';
import type { ReferenceMaster } from './types';
import { whitenSeries } from './whitening';

/** The sample depth at which half of a master's variance is the common signal of its site. */
const HALF_RELIABILITY_TREE_COUNT = 2;

/** A master with everything that does not depend on the sample, to keep between runs. */
export type PreparedMaster = ReferenceMaster & {
  /** The whitened indices. This and the next two arrays are aligned with indices. */
  signal: Float64Array;
  /** 0 to 1, rising with the sample depth. */
  reliability: Float64Array;
  /** signal · reliability. */
  weightedSignal: Float64Array;
  autocorrelations: number[];
  point: Point | null;
  speciesKey: string | null;
};

/** Equal for two spellings of one Latin binomial, whatever follows it. */
export function getSpeciesKey(name: string): string {
  return name.trim().toLowerCase().split(/\s+/, 2).join(' ');
}

export function prepareMaster(master: ReferenceMaster): PreparedMaster {
  const signal = whitenSeries(master.indices);
  const reliability = signal.map((_, index) => {
    const treeCount = Math.max(1, master.sampleDepth?.[index] ?? master.treeCount);
    return treeCount / (treeCount + HALF_RELIABILITY_TREE_COUNT);
  });
  const coordinates = getCoordinates(master);
  return {
    ...master,
    signal,
    reliability,
    weightedSignal: signal.map((value, index) => value * reliability[index]!),
    autocorrelations: computeAutocorrelations(signal, NULL_VARIANCE_LAG_COUNT),
    point: coordinates && toPoint(coordinates),
    speciesKey: master.scientificName === null ? null : getSpeciesKey(master.scientificName),
  };
}
