import { createSeries } from '../../create-series';
import { createSkippedTextWarning } from '../../problems';
import type { ParsedSeries, ParseOptions, ParseResult, SourceLine } from '../../types';
import { applyUnit, parseUnitName, UNIT_NAME_SOURCE } from '../unit-names';
import { hasThousandsPattern, readWidthCells, type WidthCell } from './cells';
import { getRowText, type Row } from './rows';

/** The number of rows from which the layout is recognized. */
export const INSPECTED_ROW_COUNT = 100;

const STATED_UNIT_PATTERN = new RegExp(
  String.raw`(?:units?|widths?|einheit)[\s:=,;([]+(?:in )?(${UNIT_NAME_SOURCE})(?![a-z])`,
  'i',
);

export type Table = ParseOptions & {
  rows: Row[];
  /** Lines that start with "#". */
  comments: SourceLine[];
  /** True when white space separates the cells, so that an empty cell leaves no trace. */
  isSpaceDelimited: boolean;
};

export function reportSkippedRows(rows: Row[], result: ParseResult): void {
  for (const row of rows) {
    result.warnings.push(createSkippedTextWarning(getRowText(row), row.lineNumber));
  }
}

/** Returns the micrometres per unit of a remark above the data, such as "Unit: 1/100 mm". */
export function findStatedUnit(table: Table, titleRows: Row[]): number | null {
  const remarks = [
    ...table.comments.slice(0, INSPECTED_ROW_COUNT).map((line) => line.text),
    ...titleRows.map(getRowText),
  ];
  const units = new Set(
    remarks.map((text) => parseUnitName(STATED_UNIT_PATTERN.exec(text)?.[1] ?? '')),
  );
  units.delete(null);
  return units.size === 1 ? ([...units][0] ?? null) : null;
}

/** Appends the series, or the first error in its cells, to result. */
export function addTableSeries(
  cells: WidthCell[],
  micrometresPerUnit: number | null,
  fields: Pick<ParsedSeries, 'id' | 'lineNumber'> & Partial<ParsedSeries>,
  result: ParseResult,
): ParsedSeries | null {
  const widths = readWidthCells(cells, micrometresPerUnit, fields.id);
  if ('code' in widths) {
    result.errors.push(widths);
    return null;
  }
  const [firstCell] = cells;
  if (firstCell && micrometresPerUnit === null && cells.every(hasThousandsPattern)) {
    const { token, lineNumber } = firstCell;
    result.warnings.push({ code: 'assumedDecimalMark', token, lineNumber, seriesId: fields.id });
  }
  const series = createSeries({
    firstYear: widths.firstYear,
    ...applyUnit(widths.values, micrometresPerUnit),
    ...fields,
  });
  result.series.push(series);
  return series;
}
