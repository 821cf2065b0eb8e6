import { MICROMETRES_PER_UNIT, type WidthUnit } from '../units';
import type { ParsedSeries } from './types';

/** Lifts a half that binary floating point stores too low: 0.5005 * 1000 is 500.49999999999994. */
const ROUNDING_TOLERANCE_UM = 1e-7;

/** Converts to whole micrometres, rounding half up. Gap years stay null. */
export function convertToMicrometres(values: readonly number[], unit: WidthUnit): number[];
export function convertToMicrometres(
  values: readonly (number | null)[],
  unit: WidthUnit,
): (number | null)[];
export function convertToMicrometres(
  values: readonly (number | null)[],
  unit: WidthUnit,
): (number | null)[] {
  const factor = MICROMETRES_PER_UNIT[unit];
  return values.map((value) =>
    value === null ? null : Math.round(value * factor + ROUNDING_TOLERANCE_UM),
  );
}

/** An unbroken run of measured rings. */
export type SeriesSegment = Pick<
  ParsedSeries,
  'firstYear' | 'pith' | 'barkEdge' | 'sapwoodRingCount'
> & {
  /** Index of the segment's first ring in the series' `values`. */
  startIndex: number;
  /** In the unit of the series. */
  values: number[];
};

/** Only the first segment keeps the pith, and only the last the sapwood and the bark edge. */
export function splitIntoSegments(series: ParsedSeries): SeriesSegment[] {
  const runs: Pick<SeriesSegment, 'startIndex' | 'values'>[] = [];
  let currentValues: number[] = [];
  series.values.forEach((value, index) => {
    if (value === null) {
      currentValues = [];
      return;
    }
    if (currentValues.length === 0) runs.push({ startIndex: index, values: currentValues });
    currentValues.push(value);
  });

  return runs.map((run, runIndex) => {
    const isLast = runIndex === runs.length - 1;
    return {
      ...run,
      firstYear: series.firstYear === null ? null : series.firstYear + run.startIndex,
      pith: series.pith && runIndex === 0,
      barkEdge: series.barkEdge && isLast,
      sapwoodRingCount:
        isLast && series.sapwoodRingCount !== null
          ? Math.min(series.sapwoodRingCount, run.values.length)
          : null,
    };
  });
}
