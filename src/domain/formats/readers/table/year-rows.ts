import type { Incremental } from '../../../incremental';
import type { ParseError } from '../../problems';
import { isYieldPoint } from '../../source-lines';
import type { ParseResult } from '../../types';
import { parseInteger } from '../numbers';
import { isMissingValue } from './cells';
import {
  convertToAstronomicalYear,
  isIndexName,
  isYearName,
  parseColumnName,
} from './column-names';
import { getCell, getFilledCells, hasNumber, isNumber, type Row } from './rows';
import { findStatedUnit, INSPECTED_ROW_COUNT, reportSkippedRows, type Table } from './table';
import { isInTableRange, parseYear } from './years';

/** A first row this many years from the second holds numeric series IDs. */
const HEADER_YEAR_DISTANCE = 10;
const SUMMARY_LABEL_PATTERN = /^(total|sum|mean|average)\b/i;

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

type Layout = { headerIndex: number | null; dataIndex: number; yearColumnIndex: number };

/** Finds the header and the year column. Returns null after an error. */
export function* readYearRows(table: Table, result: ParseResult): Incremental<YearTable | null> {
  const firstRows = table.rows.slice(0, INSPECTED_ROW_COUNT);
  const layout = findNamedLayout(firstRows) ?? findUnnamedLayout(firstRows);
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

function findYearColumnIndex(row: Row): number {
  const yearIndex = row.cells.findIndex(isYearName);
  return yearIndex >= 0 ? yearIndex : row.cells.findIndex(isIndexName);
}

/** A header names the year column. A title such as "Year, 2019" is not followed by years. */
function findNamedLayout(rows: Row[]): Layout | null {
  let layout: Layout | null = null;
  for (const [headerIndex, row] of rows.entries()) {
    if (layout && headerIndex > layout.dataIndex + 1) break;
    const yearColumnIndex = getFilledCells(row).length > 1 ? findYearColumnIndex(row) : -1;
    if (yearColumnIndex < 0) continue;
    const dataIndex = rows.findIndex((other, index) => index > headerIndex && hasNumber(other));
    const isFollowedByYears = rows
      .slice(dataIndex, dataIndex + 2)
      .some((other) => parseYear(getCell(other, yearColumnIndex)) !== null);
    const precedesData = !layout || headerIndex <= layout.dataIndex || !hasYear(rows, layout);
    if (dataIndex >= 0 && isFollowedByYears && precedesData) {
      layout = { headerIndex, dataIndex, yearColumnIndex };
    }
  }
  return layout;
}

function hasYear(rows: Row[], { dataIndex, yearColumnIndex }: Layout): boolean {
  return parseYear(getCell(rows[dataIndex], yearColumnIndex)) !== null;
}

/** The years are the first column with numbers, after at most one column of IDs. */
function findUnnamedLayout(rows: Row[]): Layout | null {
  const numericRows = rows.filter((row) => row.cells.filter(isNumber).length > 1);
  const typicalRow = numericRows[Math.floor(numericRows.length / 2)];
  if (!typicalRow) return null;
  const yearColumnIndex = typicalRow.cells.findIndex(isNumber);
  const years = rows.map((row) => parseYear(getCell(row, yearColumnIndex)));
  const dataIndex = years.findIndex((year, index) => {
    const nextYear = years[index + 1];
    return year !== null && nextYear !== null && !isNumericHeader(rows, index, year, nextYear);
  });
  if (dataIndex < 0) return null;

  const previousRow = rows[dataIndex - 1];
  // A mistyped first year, such as "19x0", stays among the data and becomes an error.
  if (previousRow && isMistypedDataRow(previousRow, yearColumnIndex, typicalRow)) {
    return { headerIndex: null, dataIndex: dataIndex - 1, yearColumnIndex };
  }
  const isHeader = previousRow?.cells.some((cell, index) => index > yearColumnIndex && cell !== '');
  return { headerIndex: isHeader ? dataIndex - 1 : null, dataIndex, yearColumnIndex };
}

function isMistypedDataRow(row: Row, yearColumnIndex: number, typicalRow: Row): boolean {
  const yearCell = getCell(row, yearColumnIndex);
  return (
    /^\d/.test(yearCell) &&
    parseYear(yearCell) === null &&
    hasNumber(row) &&
    row.cells.length === typicalRow.cells.length
  );
}

/** True for a row of numeric series IDs, and for a title that is only a number. */
function isNumericHeader(rows: Row[], index: number, year: number, nextYear = year): boolean {
  const cells = rows[index] ? getFilledCells(rows[index]) : [];
  return (
    Math.abs(nextYear - year) > HEADER_YEAR_DISTANCE &&
    (cells.length !== 2 || (rows[index + 1]?.cells.length ?? 0) > 2) &&
    cells.every((cell) => parseInteger(cell) !== null)
  );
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
  { dataIndex, yearColumnIndex }: Layout,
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
    if (year === null && isRemark(row, token)) {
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

/** True for a note or a repeated header, and for a summary row such as "Mean, 1.2". */
function isRemark(row: Row, yearCell: string): boolean {
  const label = yearCell || (SUMMARY_LABEL_PATTERN.exec(getCell(row, 0))?.[0] ?? '');
  return !hasNumber(row) || (/^\D+$/.test(label) && !isMissingValue(label));
}
