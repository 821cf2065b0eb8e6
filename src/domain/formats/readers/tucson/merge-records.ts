import { createSeries } from '../../create-series';
import type { ParsedSeries, ParseResult } from '../../types';
import { trimGapYears } from '../../validate-series';
import { convertToMicrometres } from '../../widths';
import { HUNDREDTHS_TERMINATOR } from './data-lines';
import type { TucsonRecord } from './records';

type YearRun = Pick<ParsedSeries, 'firstYear' | 'values'>;

/** Merges the records of one ID: disjoint years form one series, overlapping years two. */
export function mergeRecords(records: TucsonRecord[], result: ParseResult): ParsedSeries[] {
  const seriesList: ParsedSeries[] = [];
  for (const record of resolveUnterminatedRecords(records, result)) {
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

function resolveUnterminatedRecords(records: TucsonRecord[], result: ParseResult): TucsonRecord[] {
  const terminatedRecords = records.filter((record) => record.unit !== null);
  return records.filter((record) => {
    if (record.unit !== null) return true;
    const location = { lineNumber: record.lineNumber, seriesId: record.id };
    const successor = terminatedRecords.find(
      (other) => other.firstYear === getYearAfterEnd(record),
    );
    if (successor) {
      successor.firstYear = record.firstYear;
      successor.lineNumber = Math.min(successor.lineNumber, record.lineNumber);
      successor.values = record.values.concat(successor.values);
      return false;
    }
    if (terminatedRecords.some((other) => hasOverlap(other, record))) {
      result.errors.push({ code: 'unterminatedDuplicate', ...location });
      return false;
    }
    result.warnings.push({ code: 'missingTerminator', ...location });
    return true;
  });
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
