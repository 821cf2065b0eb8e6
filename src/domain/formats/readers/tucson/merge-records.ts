import { HUNDREDTHS_TERMINATOR } from './data-lines';
import type { TucsonRecord } from './records';
import type { Incremental } from '../../../incremental';
import { createSeries } from '../../create-series';
import type { ParsedSeries, ParseResult } from '../../types';
import { trimGapYears } from '../../validate-series';
import { convertToMicrometres } from '../../widths';

type YearRun = Pick<ParsedSeries, 'firstYear' | 'values'>;

/** Merges the records of one ID: disjoint years form one series, overlapping years two. */
export function* mergeRecords(
  records: TucsonRecord[],
  result: ParseResult,
): Incremental<ParsedSeries[]> {
  const seriesList: ParsedSeries[] = [];
  for (const record of yield* resolveUnterminatedRecords(records, result)) {
    yield;
    const series = convertRecord(record, result);
    const index = seriesList.findIndex((other) => canMerge(other, series));
    const earlierSeries = seriesList[index];
    if (earlierSeries) seriesList[index] = joinSeries(earlierSeries, series);
    else seriesList.push(series);
  }
  return seriesList;
}

function getStartYear(run: YearRun): number {
  return run.firstYear ?? 0;
}

function getYearAfterEnd(run: YearRun): number {
  return getStartYear(run) + run.values.length;
}

function hasOverlap(first: YearRun, second: YearRun): boolean {
  return (
    getStartYear(first) < getYearAfterEnd(second) && getStartYear(second) < getYearAfterEnd(first)
  );
}

/** Returns the records that remain once each unterminated one is joined, dropped or kept. */
function* resolveUnterminatedRecords(
  records: TucsonRecord[],
  result: ParseResult,
): Incremental<TucsonRecord[]> {
  const terminatedRecords = records.filter((record) => record.unit !== null);
  const keptRecords: TucsonRecord[] = [];
  for (const record of records.filter(({ unit }) => unit === null)) {
    const location = { lineNumber: record.lineNumber, seriesId: record.id };
    const successor = terminatedRecords.find(
      (other) => other.firstYear === getYearAfterEnd(record),
    );
    if (successor) {
      successor.firstYear = record.firstYear;
      successor.lineNumber = Math.min(successor.lineNumber, record.lineNumber);
      successor.values = record.values.concat(successor.values);
    } else if (terminatedRecords.some((other) => hasOverlap(other, record))) {
      result.errors.push({ code: 'unterminatedDuplicate', ...location });
    } else {
      result.warnings.push({ code: 'missingTerminator', ...location });
      keptRecords.push(record);
    }
    yield;
  }
  return terminatedRecords.concat(keptRecords);
}

/** 999 is a width only in a 0.001 mm record; dplR and dplPy also read it as a gap elsewhere. */
function convertRecord(record: TucsonRecord, result: ParseResult): ParsedSeries {
  const { id, lineNumber, firstYear, unit } = record;
  let { values } = record;
  if (unit !== 'µm' && values.includes(HUNDREDTHS_TERMINATOR)) {
    result.warnings.push({ code: 'gapMarker999', lineNumber, seriesId: id });
    values = values.map((value) => (value === HUNDREDTHS_TERMINATOR ? null : value));
  }
  return trimGapYears(createSeries({ id: id || null, lineNumber, firstYear, unit, values }));
}

function canMerge(first: ParsedSeries, second: ParsedSeries): boolean {
  return first.unit !== null && second.unit !== null && !hasOverlap(first, second);
}

function joinSeries(first: ParsedSeries, second: ParsedSeries): ParsedSeries {
  if (second.values.length === 0) return first;
  if (first.values.length === 0) return second;
  const unit = first.unit === second.unit ? first.unit : 'µm';
  const getValues = (series: ParsedSeries) =>
    series.unit === unit ? series.values : convertToMicrometres(series.values, '0.01mm');
  const [older, younger] =
    getStartYear(first) < getStartYear(second) ? [first, second] : [second, first];
  const gapYears = new Array<null>(getStartYear(younger) - getYearAfterEnd(older)).fill(null);
  const values = getValues(older).concat(gapYears, getValues(younger));
  return { ...first, unit, firstYear: older.firstYear, values };
}
