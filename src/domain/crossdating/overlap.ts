'worklet';

import type { MasterSeries } from './types';

export const MIN_OVERLAP_YEARS = 30;

/** The shared calendar years of two series: where they start in each, and their count. */
export type Overlap = { sampleStart: number; masterStart: number; yearCount: number };

/** yearCount is 0 or negative when the series do not meet. */
export function computeOverlap(ringCount: number, master: MasterSeries, endYear: number): Overlap {
  const lag = endYear - ringCount + 1 - master.firstYear;
  const sampleStart = Math.max(0, -lag);
  const masterStart = Math.max(0, lag);
  const yearCount = Math.min(ringCount - sampleStart, master.indices.length - masterStart);
  return { sampleStart, masterStart, yearCount };
}
