import {
  BAILLIE_PILCHER_MARGIN,
  computeBailliePilcherIndices,
  getPairCount,
} from './baillie-pilcher';
import { computeCorrelation } from './correlation';
import { computeOverlap, MIN_OVERLAP_YEARS, type Overlap } from './overlap';
import type { MasterSeries, SegmentCorrelation } from './types';

const SEGMENT_YEARS = 50;
const SEGMENT_STEP_YEARS = 25;
const MAX_SHIFT_YEARS = 10;
const NORMAL_QUANTILE_99 = 2.3263478740408408;

/** One-sided 99% level; Student's quantile is expanded as in Abramowitz & Stegun 26.7.5. */
function computeCriticalCorrelation(pairCount: number): number {
  const z = NORMAL_QUANTILE_99;
  const degrees = pairCount - 2;
  const t =
    z +
    (z ** 3 + z) / (4 * degrees) +
    (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * degrees ** 2) +
    (3 * z ** 7 + 19 * z ** 5 + 17 * z ** 3 - 15 * z) / (384 * degrees ** 3);
  return t / Math.sqrt(t * t + degrees);
}

/** One segment at each end of the span, and one from every 25th calendar year between them. */
function listSegmentFirstYears(firstYear: number, yearCount: number): number[] {
  const finalFirstYear = firstYear + yearCount - SEGMENT_YEARS;
  const firstYears = [firstYear];
  for (let year = firstYear + 1; year <= finalFirstYear; year++) {
    if (year % SEGMENT_STEP_YEARS === 0 || year === finalFirstYear) firstYears.push(year);
  }
  return firstYears;
}

function testSegment(
  sample: Float64Array,
  master: Float64Array,
  segment: Overlap,
): Omit<SegmentCorrelation, 'firstYear' | 'lastYear'> {
  const r = computeCorrelation(sample, master, segment) ?? 0;
  let bestShift = 0;
  let bestR = r;
  for (let shift = -MAX_SHIFT_YEARS; shift <= MAX_SHIFT_YEARS; shift++) {
    const masterStart = segment.masterStart + shift;
    if (masterStart < 0 || masterStart + segment.yearCount > master.length) continue;
    const shiftedR = computeCorrelation(sample, master, { ...segment, masterStart });
    if (shiftedR !== null && shiftedR > bestR) {
      bestShift = shift;
      bestR = shiftedR;
    }
  }
  const criticalR = computeCriticalCorrelation(segment.yearCount);
  const unshiftedFlag = r < criticalR ? 'belowCritical' : null;
  return { r, criticalR, bestShift, bestR, flag: bestShift === 0 ? unshiftedFlag : 'betterShift' };
}

/**
 * The segment layout and flags of COFECHA (Holmes 1983), on Baillie-Pilcher indices. An overlap
 * shorter than one segment is tested whole; one under 30 years gives no segment.
 */
export function computeSegmentCorrelations(
  widthsUm: ArrayLike<number>,
  master: MasterSeries,
  endYear: number,
): SegmentCorrelation[] {
  const overlap = computeOverlap(widthsUm.length, master, endYear);
  if (overlap.yearCount < MIN_OVERLAP_YEARS) return [];

  const sampleIndices = computeBailliePilcherIndices(widthsUm);
  const masterIndices = computeBailliePilcherIndices(master.indices);
  const firstIndexedYear = master.firstYear + overlap.masterStart + BAILLIE_PILCHER_MARGIN;
  const pairCount = getPairCount(overlap.yearCount);
  const yearCount = Math.min(SEGMENT_YEARS, pairCount);
  return listSegmentFirstYears(firstIndexedYear, pairCount).map((firstYear) => ({
    firstYear,
    lastYear: firstYear + yearCount - 1,
    ...testSegment(sampleIndices, masterIndices, {
      sampleStart: overlap.sampleStart + firstYear - firstIndexedYear,
      masterStart: overlap.masterStart + firstYear - firstIndexedYear,
      yearCount,
    }),
  }));
}
