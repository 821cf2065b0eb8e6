import { isIndexName, isYearName } from './column-names';
import { getCell, getFilledCells, hasNumber, isNumber, type Row } from './rows';
import { isMostlyConsecutive, parseYear } from './years';
import { parseInteger } from '../numbers';

/** A first row this many years from the second holds numeric series IDs. */
const HEADER_YEAR_DISTANCE = 10;

export type Layout = { headerIndex: number | null; dataIndex: number; yearColumnIndex: number };

/** Locates the header row, the first data row and the year column in the first rows of a table. */
export function findLayout(firstRows: Row[]): Layout | null {
  return findNamedLayout(firstRows) ?? findUnnamedLayout(firstRows);
}

export function findYearColumnIndex(row: Row): number {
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
    const nextYear = years[index + 1] ?? null;
    return year !== null && nextYear !== null && !isNumericHeader(rows, index, year, nextYear);
  });
  if (dataIndex < 0) return null;
  // Widths that are listed several to a line have no year column.
  const dataYears = years.slice(dataIndex).filter((year) => year !== null);
  const hasOnlyNumbers = getFilledCells(typicalRow).every(isNumber);
  if (hasOnlyNumbers && !isMostlyConsecutive(dataYears)) return null;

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
function isNumericHeader(rows: Row[], index: number, year: number, nextYear: number): boolean {
  const cells = rows[index] ? getFilledCells(rows[index]) : [];
  return (
    Math.abs(nextYear - year) > HEADER_YEAR_DISTANCE &&
    (cells.length !== 2 || (rows[index + 1]?.cells.length ?? 0) > 2) &&
    cells.every((cell) => parseInteger(cell) !== null)
  );
}
