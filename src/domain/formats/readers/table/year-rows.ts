import { isMissingValue } from './cells';
import {
  convertToAstronomicalYear,
  isSummaryLabel,
  isYearOrIndexName,
  parseColumnName,
} from './column-names';
import { getCell, getFilledCells, getRowText, hasNumber, isNumber, type Row } from './rows';
import { findStatedUnit, INSPECTED_ROW_COUNT, reportSkippedRows, type Table } from './table';
import { findLayout, findYearColumnIndex, type Layout } from './year-layout';
import { isInTableRange, parseYear } from './years';
import type { Incremental } from '../../../incremental';
import type { ParseError } from '../../problems';
import { isYieldPoint } from '../../source-lines';
import type { ParseResult } from '../../types';

export type YearRow = Row & { year: number };

/** A table with a year or a ring index on each row: two columns, wide or long. */
export type YearTable = {
  /** One for each column; empty without a header. */
  columnNames: string[];
  headerLineNumber: number | null;
  yearColumnIndex: number;
  rows: YearRow[];
  /** Micrometres per unit, for a column whose name states none. */
  statedUnit: number | null;
};

/** Finds the header and the year column. Returns null after an error. */
export function* readYearRows(table: Table, result: ParseResult): Incremental<YearTable | null> {
  const firstRows = table.rows.slice(0, INSPECTED_ROW_COUNT);
  const layout = findLayout(firstRows);
  if (!layout) {
    result.errors.push(createNotYearColumnError(table.rows.find(hasNumber) ?? table.rows[0]));
    return null;
  }

  const { headerIndex, dataIndex } = layout;
  const header = firstRows[headerIndex ?? -1];
  const titleRows = firstRows.slice(0, headerIndex ?? dataIndex);
  const subheaders = firstRows.slice(titleRows.length + 1, dataIndex);
  const unitRow = subheaders.find((row) => row.cells.some(isUnitCell));
  reportSkippedRows([...titleRows, ...subheaders.filter((row) => row !== unitRow)], result);

  const cellCount = firstRows[dataIndex]?.cells.length ?? 0;
  const columnNames = getColumnNames(header, unitRow, cellCount, table);
  const rows = yield* readYears(table, layout, columnNames, result);
  if (!rows) return null;
  return {
    columnNames,
    headerLineNumber: header?.lineNumber ?? null,
    yearColumnIndex: layout.yearColumnIndex,
    rows,
    statedUnit: findStatedUnit(table, titleRows),
  };
}

export function createNotYearColumnError(row: Row | undefined): ParseError {
  const token = (row && getFilledCells(row)[0]) ?? '';
  return { code: 'notYearColumn', token, lineNumber: row?.lineNumber ?? null, seriesId: null };
}

function isUnitCell(cell: string): boolean {
  const { name, micrometresPerUnit } = parseColumnName(cell);
  return name === '' && micrometresPerUnit !== null;
}

function getColumnNames(
  header: Row | undefined,
  unitRow: Row | undefined,
  cellCount: number,
  table: Table,
): string[] {
  if (!header) return [];
  const names = header.cells.map((name, index) => {
    const unitCell = getCell(unitRow, index);
    return isUnitCell(unitCell) ? `${name} ${unitCell}` : name;
  });
  // R's write.table gives the column of row names no header cell.
  if (names.length === cellCount - 1 && findYearColumnIndex(header) < 0) return ['', ...names];
  // Spaces also split a name such as "width (mm)".
  if (table.isSpaceDelimited && cellCount === 2) return [names[0] ?? '', names.slice(1).join(' ')];
  return names;
}

function* readYears(
  table: Table,
  { headerIndex, dataIndex, yearColumnIndex }: Layout,
  columnNames: string[],
  result: ParseResult,
): Incremental<YearRow[] | null> {
  const yearRows: YearRow[] = [];
  const rows = table.rows.slice(dataIndex);
  const cellCount = columnNames.length || (rows[0]?.cells.length ?? 0);
  for (const [index, row] of rows.entries()) {
    if (isYieldPoint(index)) yield;
    const token = getCell(row, yearColumnIndex);
    const year = parseYear(token);
    const location = { lineNumber: row.lineNumber, seriesId: null };
    if (isOtherHeader(row, table.rows[headerIndex ?? -1], yearColumnIndex)) {
      result.errors.push({ code: 'multipleTables', ...location });
      return null;
    }
    if (year === null && isNonDataRow(row, token)) {
      reportSkippedRows([row], result);
      continue;
    }
    if (year === null || !isInTableRange(year)) {
      result.errors.push({ code: 'invalidYear', token, ...location });
      return null;
    }
    const surplusToken = columnNames.length > 0 ? row.cells.slice(cellCount).find(isNumber) : null;
    if (surplusToken) {
      result.errors.push({ code: 'unexpectedCell', token: surplusToken, ...location });
      return null;
    }
    if (table.isSpaceDelimited && cellCount > 2 && row.cells.length !== cellCount) {
      result.errors.push({ code: 'missingWidth', ...location });
      return null;
    }
    const yearColumnName = columnNames[yearColumnIndex] ?? '';
    yearRows.push({ ...row, year: convertToAstronomicalYear(year, yearColumnName) });
  }
  return yearRows;
}

/** True for the header of a second table, whose rows would otherwise extend the first one's series. */
function isOtherHeader(row: Row, header: Row | undefined, yearColumnIndex: number): boolean {
  return (
    header !== undefined &&
    getCell(row, yearColumnIndex) === getCell(header, yearColumnIndex) &&
    isYearOrIndexName(getCell(row, yearColumnIndex)) &&
    getRowText(row) !== getRowText(header)
  );
}

/** True for a note or a repeated header, and for a summary row such as "Mean, 1.2". */
function isNonDataRow(row: Row, yearCell: string): boolean {
  if (!hasNumber(row)) return true;
  if (yearCell === '') return isSummaryLabel(getCell(row, 0));
  return /^\D+$/.test(yearCell) && !isMissingValue(yearCell);
}
