import { INSPECTED_ROW_COUNT } from './table';
import { type ParseError, WHOLE_FILE } from '../../problems';
import type { ParseResult, SourceLine } from '../../types';
import { UNIT_NAME_SOURCE } from '../unit-names';

const NUMBER_WITH_UNIT_PATTERN = new RegExp(String.raw`\d\s?${UNIT_NAME_SOURCE}(?![a-z])`, 'gi');

function countNumbersWithUnit(text: string): number {
  return text.match(NUMBER_WITH_UNIT_PATTERN)?.length ?? 0;
}

function mayResultFromUnits(error: ParseError): boolean {
  if (error.code === 'invalidWidth') return countNumbersWithUnit(error.token) > 0;
  return error.code === 'unknownFormat' || error.code === 'notYearColumn';
}

/**
 * Cells such as "1.25 mm" defeat the detection of the delimiter and the layout. Replaces the
 * problems that follow from that with one error that names the cause.
 */
export function reportUnitsInCells(tableLines: SourceLine[], result: ParseResult): void {
  if (result.series.length > 0 || !result.errors.every(mayResultFromUnits)) return;
  const texts = tableLines.slice(0, INSPECTED_ROW_COUNT).map((line) => line.text);
  if (countNumbersWithUnit(texts.join('\n')) * 2 <= texts.length) return;
  result.format = 'csv';
  result.errors = [{ code: 'unitsInCells', ...WHOLE_FILE }];
  result.warnings = [];
}
