import { buildChronologiesIncrementally } from '../chronology/build-chronologies-incrementally';
import { computeMean } from '../chronology/means';
import { inferTreeIds } from '../chronology/tree-ids';
import { MIN_OVERLAP_YEARS } from '../crossdating/overlap';
import type { ParsedSeries } from '../formats/types';
import { splitIntoSegments } from '../formats/widths';
import type { Incremental } from '../incremental';
import { MAXIMUM_SAMPLE_DEPTH } from './master-record';
import type { OwnMasterFields } from './own-master';

/** One unbroken span that can become an own master. */
export type FileChronology = Pick<OwnMasterFields, 'indices' | 'sampleDepth' | 'treeCount'> & {
  /** The ID of a chronology in the file; null for the mean of the file's ring-width series. */
  id: string | null;
  /** Null when the file gives no calendar years. Any year may be a placeholder. */
  lastYear: number | null;
  species: string | null;
};

export type FileChronologies = {
  /** The default comes first. */
  chronologies: FileChronology[];
  /** Ring-width series that have no calendar years, and so no position in a mean. */
  undatedSeriesCount: number;
  /** Spans that are constant, or too short to overlap a sample. */
  unusableSpanCount: number;
  /** True when all averaged series start in one year, as undated series in a Tucson file do. */
  hasSharedFirstYear: boolean;
};

/** Scales to a mean of 100, to one decimal. A master has no zeros, so the lowest index is 1. */
function scaleToIndices(values: readonly number[]): number[] {
  const mean = computeMean(values);
  return values.map((value) => Math.max(1, Math.round((1000 * value) / mean) / 10));
}

function hasCalendarYears(series: ParsedSeries): boolean {
  return series.firstYear !== null && !series.hasRelativeYears;
}

/** A zero without any contributing series is a year without data, not a missing ring. */
function markEmptyYears(series: ParsedSeries): ParsedSeries {
  const values = series.values.map((value, index) =>
    value === 0 && series.sampleDepth?.[index] === 0 ? null : value,
  );
  return { ...series, values };
}

function convertChronology(series: ParsedSeries): FileChronology[] {
  return splitIntoSegments(markEmptyYears(series)).map(({ values, startIndex, firstYear }) => {
    const sampleDepth =
      series.sampleDepth
        ?.slice(startIndex, startIndex + values.length)
        .map((depth) => Math.min(MAXIMUM_SAMPLE_DEPTH, Math.max(1, Math.round(depth)))) ?? null;
    return {
      id: series.proposedId ?? '',
      lastYear:
        firstYear !== null && hasCalendarYears(series) ? firstYear + values.length - 1 : null,
      species: series.species,
      indices: scaleToIndices(values),
      sampleDepth,
      // The file gives no tree count; its greatest sample depth stands in for it.
      treeCount: sampleDepth?.reduce((maximum, depth) => Math.max(maximum, depth)) ?? 1,
    };
  });
}

/** The span with the most trees comes first. */
function* averageSeries(seriesList: readonly ParsedSeries[]): Incremental<FileChronology[]> {
  const treeIds = inferTreeIds(seriesList.map(({ id, lineNumber }) => id ?? String(lineNumber)));
  const spans = yield* buildChronologiesIncrementally(
    seriesList.map(({ firstYear, values }, index) => ({
      treeId: treeIds[index]!,
      firstYear: firstYear ?? 1,
      values,
    })),
  );
  return spans
    .sort((first, second) => second.treeCount - first.treeCount)
    .map(({ lastYear, indices, sampleDepth, treeCount }) => ({
      id: null,
      lastYear: seriesList.every(hasCalendarYears) ? lastYear : null,
      species: seriesList.find((series) => series.species !== null)?.species ?? null,
      indices,
      sampleDepth,
      treeCount,
    }));
}

/** NaN indices, from an all-zero span, fail the comparison too. */
function isUsable({ indices }: FileChronology): boolean {
  return (
    indices.length >= MIN_OVERLAP_YEARS &&
    indices.some((index) => Math.abs(index - indices[0]!) > 0)
  );
}

/** The chronologies of a file, the standard version first, then the mean of its dated series. */
export function* listFileChronologies(
  seriesList: readonly ParsedSeries[],
): Incremental<FileChronologies> {
  const isStandard = (series: ParsedSeries): number => Number(series.chronologyType === 'STD');
  const chronologySeries = seriesList
    .filter((series) => series.isChronology)
    .sort((first, second) => isStandard(second) - isStandard(first));
  const spans: FileChronology[] = [];
  for (const series of chronologySeries) {
    spans.push(...convertChronology(series));
    yield;
  }

  const widthSeries = seriesList.filter((series) => !series.isChronology);
  // A single series needs no alignment, so the user can supply its years.
  const alignedSeries =
    widthSeries.length === 1 ? widthSeries : widthSeries.filter(hasCalendarYears);
  spans.push(...(yield* averageSeries(alignedSeries)));

  const chronologies = spans.filter(isUsable);
  const firstYears = new Set(alignedSeries.map((series) => series.firstYear));
  return {
    chronologies,
    undatedSeriesCount: widthSeries.length - alignedSeries.length,
    unusableSpanCount: spans.length - chronologies.length,
    hasSharedFirstYear: alignedSeries.length > 1 && firstYears.size === 1,
  };
}
