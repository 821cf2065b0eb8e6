import {
  type DataLine,
  HUNDREDTHS_TERMINATOR,
  isTerminator,
  THOUSANDTHS_TERMINATOR,
} from './data-lines';
import type { Incremental } from '../../../incremental';
import type { WidthUnit } from '../../../units';
import { isYieldPoint } from '../../source-lines';
import type { ParseResult } from '../../types';
import { convertNegativeToGap } from '../numbers';

/** Consecutive lines of one ID, up to a terminator. */
export type TucsonRecord = {
  id: string;
  lineNumber: number;
  firstYear: number;
  /** Without the terminator. Null is a gap year. */
  values: (number | null)[];
  /** Null without a terminator. */
  unit: WidthUnit | null;
  hasError: boolean;
};

export function* groupIntoRecords(
  lines: DataLine[],
  result: ParseResult,
): Incremental<TucsonRecord[]> {
  const records: TucsonRecord[] = [];
  let record: TucsonRecord | undefined;
  for (const [index, line] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    if (record && isSurplusTerminator(record, line)) continue;
    if (!record || startsNewRecord(record, line)) {
      const { id, lineNumber, year } = line;
      record = { id, lineNumber, firstYear: year, values: [], unit: null, hasError: false };
      records.push(record);
    }
    checkLine(record, line, lines[index - 1], result);
    appendValues(record, line, lines[index + 1]);
  }
  return records;
}

function isSurplusTerminator(record: TucsonRecord, line: DataLine): boolean {
  return (
    record.unit !== null &&
    line.id === record.id &&
    line.invalidToken === null &&
    line.values.every(isTerminator)
  );
}

function startsNewRecord(record: TucsonRecord, line: DataLine): boolean {
  return record.unit !== null || line.id !== record.id || line.year <= record.firstYear;
}

/** Reports the faults of a line, and fills a forward jump in the years with gap years. */
function checkLine(
  record: TucsonRecord,
  line: DataLine,
  previousLine: DataLine | undefined,
  result: ParseResult,
): void {
  const location = { lineNumber: line.lineNumber, seriesId: line.id };
  if (line.hasOverflowDigit) result.warnings.push({ code: 'digitAfterLastColumn', ...location });
  if (line.invalidToken !== null) {
    const token = line.invalidToken;
    result.errors.push(
      token ? { code: 'invalidWidth', token, ...location } : { code: 'missingWidth', ...location },
    );
    record.hasError = true;
  }

  const { year } = line;
  const expectedYear = record.firstYear + record.values.length;
  if (year === expectedYear || record.hasError) return;
  if (year < expectedYear || !previousLine?.isOnGrid) {
    result.errors.push({ code: 'unexpectedYear', year, expectedYear, ...location });
    record.hasError = true;
    return;
  }
  const skippedYears = { firstYear: expectedYear, lastYear: year - 1 };
  result.warnings.push({ code: 'skippedYears', ...skippedYears, ...location });
  record.values = record.values.concat(new Array<null>(year - expectedYear).fill(null));
}

function appendValues(record: TucsonRecord, line: DataLine, nextLine: DataLine | undefined): void {
  const terminatorIndex = findTerminatorIndex(line, nextLine);
  const widths = terminatorIndex === null ? line.values : line.values.slice(0, terminatorIndex);
  widths.forEach((width) => record.values.push(convertNegativeToGap(width)));
  if (terminatorIndex !== null) {
    record.unit = line.values[terminatorIndex] === HUNDREDTHS_TERMINATOR ? '0.01mm' : 'µm';
  }
}

/** A terminator counts only when nothing but padding follows it. */
function findTerminatorIndex(line: DataLine, nextLine: DataLine | undefined): number | null {
  const { values } = line;
  let paddingIndex = values.length;
  while (isPadding(values[paddingIndex - 1])) paddingIndex--;
  if (paddingIndex === values.length) return null;

  const thousandthsIndex = values.indexOf(THOUSANDTHS_TERMINATOR, paddingIndex);
  if (thousandthsIndex >= 0) return thousandthsIndex;
  const hundredthsIndex = values.indexOf(HUNDREDTHS_TERMINATOR, paddingIndex);
  return hundredthsIndex >= 0 && !isContinuedBy(line, nextLine) ? hundredthsIndex : null;
}

function isPadding(value: number | undefined): boolean {
  return value !== undefined && (value <= 0 || value === HUNDREDTHS_TERMINATOR);
}

export function isContinuedBy(line: DataLine, nextLine: DataLine | undefined): boolean {
  return nextLine?.id === line.id && nextLine.year === line.year + line.values.length;
}
