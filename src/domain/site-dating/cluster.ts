'worklet';

import { computeMagnitudes, extractSlowVariation, whitenSeries } from '../crossdating/whitening';
import type { YearSpan } from '../years';
import type { SiteSample } from './types';

/** A whitened series at a position. */
export type PlacedSignal = {
  startYear: number;
  signal: Float64Array;
  /** This and slowVariation are aligned with signal. */
  magnitudes: Float64Array;
  slowVariation: Float64Array;
  /** In trees; a sample has the weight 1. */
  weight: number;
};

export type PlacedSample = PlacedSignal & { sample: SiteSample };

/** Samples at fixed positions relative to each other, on a year scale with an arbitrary origin. */
export type Cluster = readonly PlacedSample[];

export function createSingleton(sample: SiteSample): Cluster {
  const signal = whitenSeries(sample.widthsUm);
  const magnitudes = computeMagnitudes(signal);
  const slowVariation = extractSlowVariation(sample.widthsUm);
  return [{ sample, startYear: 0, signal, magnitudes, slowVariation, weight: 1 }];
}

export function getEndYear({ startYear, signal }: PlacedSignal): number {
  return startYear + signal.length - 1;
}

export function getSpan(placements: readonly PlacedSignal[]): YearSpan {
  return {
    startYear: Math.min(...placements.map((placement) => placement.startYear)),
    endYear: Math.max(...placements.map((placement) => getEndYear(placement))),
  };
}

export function shiftCluster(cluster: Cluster, shiftYears: number): Cluster {
  return cluster.map((member) => ({ ...member, startYear: member.startYear + shiftYears }));
}

export function removeMember(cluster: Cluster, member: PlacedSample): Cluster {
  return cluster.filter((other) => other !== member);
}

export function sharesSample(first: Cluster, second: Cluster): boolean {
  return first.some((member) => second.some((other) => other.sample === member.sample));
}
