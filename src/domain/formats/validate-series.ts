import type { Incremental } from '../incremental';
import { MAXIMUM_ABSOLUTE_YEAR } from './limits';
import type { ParseError, ParseWarning, ProblemLocation } from './problems';
import type { ParsedSeries, ParseResult } from './types';
import { MAXIMUM_RING_COUNT } from '../samples/sample';

/** A run of this many zeros is more likely a gap or padding than missing rings. */
const SUSPICIOUS_ZERO_RUN_LENGTH = 10;

/** Applies the rules that hold for every format, and removes the series that break one. */
export function* validateSeries(result: ParseResult): Incremental<void> {
  const validSeries: ParsedSeries[] = [];
  for (const series of result.series.map(trimGapYears)) {
    const error = findSeriesError(series);
    if (error) {
      result.errors.push(error);
    } else {
      validSeries.push(series);
      result.warnings.push(...findSeriesWarnings(series));
    }
    yield;
  }
  result.series = validSeries;
  yield* proposeUniqueIds(result);
}

function getLocation(series: ParsedSeries): ProblemLocation {
  return { lineNumber: series.lineNumber, seriesId: series.id };
}

/** Removes the gap years before the first and after the last measured ring. */
export function trimGapYears(series: ParsedSeries): ParsedSeries {
  const { values, firstYear, sampleDepth } = series;
  let startIndex = 0;
  let endIndex = values.length;
  while (values[startIndex] === null) startIndex++;
  while (values[endIndex - 1] === null) endIndex--;
  if (startIndex === 0 && endIndex === values.length) return series;
  return {
    ...series,
    values: values.slice(startIndex, endIndex),
    sampleDepth: sampleDepth?.slice(startIndex, endIndex) ?? null,
    firstYear: firstYear === null ? null : firstYear + startIndex,
  };
}

function findSeriesError(series: ParsedSeries): ParseError | null {
  const location = getLocation(series);
  const ringCount = series.values.length;
  if (ringCount === 0) return { code: 'emptySeries', ...location };
  if (ringCount > MAXIMUM_RING_COUNT) return { code: 'tooManyRings', ringCount, ...location };
  if (series.firstYear === null || series.hasRelativeYears) return null;

  const invalidYear = [series.firstYear, series.firstYear + ringCount - 1].find(
    (year) => Math.abs(year) > MAXIMUM_ABSOLUTE_YEAR,
  );
  if (invalidYear === undefined) return null;
  return { code: 'invalidYear', token: String(invalidYear), ...location };
}

function findSeriesWarnings(series: ParsedSeries): ParseWarning[] {
  const { values } = series;
  let gapYearCount = 0;
  let leadingZeroCount = 0;
  let zeroRunLength = 0;
  let longestZeroRunLength = 0;
  for (let index = 0; index < values.length; index++) {
    if (values[index] === null) gapYearCount++;
    zeroRunLength = values[index] === 0 ? zeroRunLength + 1 : 0;
    if (zeroRunLength > longestZeroRunLength) longestZeroRunLength = zeroRunLength;
    if (zeroRunLength === index + 1) leadingZeroCount = zeroRunLength;
  }

  const location = getLocation(series);
  const warnings: ParseWarning[] = [];
  if (gapYearCount > 0) warnings.push({ code: 'gapYears', gapYearCount, ...location });
  if (longestZeroRunLength >= SUSPICIOUS_ZERO_RUN_LENGTH) {
    warnings.push({ code: 'zeroRun', zeroCount: longestZeroRunLength, ...location });
  }
  if (leadingZeroCount > 0) {
    warnings.push({ code: 'leadingZeros', zeroCount: leadingZeroCount, ...location });
  }
  if (zeroRunLength > 0) {
    warnings.push({ code: 'trailingZeros', zeroCount: zeroRunLength, ...location });
  }
  return warnings;
}

function* proposeUniqueIds(result: ParseResult): Incremental<void> {
  const usedIds = new Set(result.series.map((series) => series.proposedId));
  const firstUses = new Map<string, { series: ParsedSeries; lastSuffix: number }>();
  for (const series of result.series) {
    const baseId = series.proposedId;
    if (baseId === null) continue;
    const firstUse = firstUses.get(baseId);
    if (!firstUse) {
      firstUses.set(baseId, { series, lastSuffix: 1 });
      continue;
    }
    let proposedId = baseId;
    while (usedIds.has(proposedId)) proposedId = `${baseId}_${++firstUse.lastSuffix}`;
    usedIds.add(proposedId);
    series.proposedId = proposedId;
    const isCopy = series.values.join() === firstUse.series.values.join();
    result.warnings.push({ code: 'duplicateId', proposedId, isCopy, ...getLocation(series) });
    yield;
  }
}
