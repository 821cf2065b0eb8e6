import { isMissingValue } from './cells';
import {
  isSummaryLabel,
  isWidthName,
  isYearName,
  isYearOrIndexName,
  parseColumnName,
} from './column-names';
import { getCell, isNumber, type Row } from './rows';
import { addTableSeries, findStatedUnit, reportSkippedRows, type Table } from './table';
import { isInTableRange, isMostlyConsecutive, parseYear } from './years';
import type { Incremental } from '../../../incremental';
import type { ParseResult } from '../../types';

const MAXIMUM_TITLE_ROW_COUNT = 20;
const MINIMUM_YEAR_COUNT = 3;
const INSPECTED_CELL_COUNT = 100;

/** R puts an X before a numeric column name. */
function parseYearName(cell: string): number | null {
  const year = parseYear(cell.replace(/^(X|Y|year[ _]?)(?=\d)/i, ''));
  return year !== null && isInTableRange(year) ? year : null;
}

/** Returns the index of the row of years, or null when the table has another layout. */
export function findTransposedHeaderIndex({ rows }: Table): number | null {
  const headerIndex = rows.slice(0, MAXIMUM_TITLE_ROW_COUNT).findIndex((row) => {
    const years = row.cells.slice(0, INSPECTED_CELL_COUNT).map(parseYearName);
    const validYears = years.filter((year) => year !== null);
    return validYears.length >= MINIMUM_YEAR_COUNT && isMostlyConsecutive(validYears);
  });
  const header = rows[headerIndex];
  const dataRows = rows.slice(headerIndex + 1);
  if (!header || dataRows.length === 0 || isDecadeHeader(header)) return null;

  const hasNamedYearColumn = rows
    .slice(0, headerIndex)
    .some((row) => row.cells.length === header.cells.length && row.cells.some(isYearName));
  const firstColumn = dataRows.slice(0, INSPECTED_CELL_COUNT).map((row) => getCell(row, 0));
  if (!isMostlyConsecutive(firstColumn.map(parseYear))) {
    return hasNamedYearColumn && dataRows.length > header.cells.length ? null : headerIndex;
  }
  // Both axes count up, so one holds numeric IDs. The years are the named axis, or the longer one.
  const firstHeaderCell = getCell(header, 0);
  const isWide = isYearOrIndexName(firstHeaderCell) || isNumber(firstHeaderCell);
  return isWide || dataRows.length >= header.cells.length ? null : headerIndex;
}

/** Under "0" to "9", each row is a decade of one series and not a series of its own. */
function isDecadeHeader(header: Row): boolean {
  return header.cells.filter(isNumber).join('') === '0123456789';
}

export function* readTransposedTable(
  table: Table,
  headerIndex: number,
  result: ParseResult,
): Incremental<void> {
  const titleRows = table.rows.slice(0, headerIndex);
  const [header, ...rows] = table.rows.slice(headerIndex);
  if (!header) return;
  const years = header.cells.map(parseYearName);
  const invalidName = findInvalidYearName(header, years);
  if (invalidName !== undefined) {
    const { lineNumber } = header;
    result.errors.push({ code: 'invalidYear', token: invalidName, lineNumber, seriesId: null });
    return;
  }

  // A table that starts with "Mean" lists mean series, not their summary.
  const startsWithMean = isSummaryLabel(getCell(rows[0], 0));
  const isSummaryRow = (row: Row) => !startsWithMean && isSummaryLabel(getCell(row, 0));
  const isDataRow = (row: Row) =>
    !isSummaryRow(row) &&
    row.cells.some(
      (cell, index) => years[index] !== null && !isMissingValue(cell) && /\d/.test(cell),
    );
  const dataRows: Row[] = [];
  reportSkippedRows(titleRows, result);
  for (const row of rows) {
    if (isDataRow(row)) dataRows.push(row);
    else reportSkippedRows([row], result);
    yield;
  }

  const idColumns = yield* findIdColumns(header, dataRows);
  const idColumn = idColumns.find(({ name }) => name === table.idColumnName) ?? idColumns[0];
  result.idColumnNames = idColumns.map(({ name }) => name);
  const statedUnit = findStatedUnit(table, titleRows);

  for (const row of dataRows) {
    const { lineNumber } = row;
    const { name, micrometresPerUnit } = parseColumnName(getCell(row, idColumn?.index ?? -1));
    const id = isWidthName(name) ? null : name;
    const token = row.cells.slice(years.length).find(isNumber);
    const isMisaligned = table.isSpaceDelimited && row.cells.length < years.length;
    if (token !== undefined) {
      result.errors.push({ code: 'unexpectedCell', token, lineNumber, seriesId: id });
    } else if (isMisaligned) {
      result.errors.push({ code: 'missingWidth', lineNumber, seriesId: id });
    } else {
      const cells = years.flatMap((year, index) => {
        const cell = getCell(row, index);
        return year === null || isMissingValue(cell) ? [] : { year, token: cell, lineNumber };
      });
      addTableSeries(cells, micrometresPerUnit ?? statedUnit, { id, lineNumber }, result);
    }
    yield;
  }
}

/** Returns a name between two years, or a mistyped year beside them. */
function findInvalidYearName(header: Row, years: (number | null)[]): string | undefined {
  const firstYearIndex = years.findIndex((year) => year !== null);
  const lastYearIndex = years.findLastIndex((year) => year !== null);
  return header.cells.find(
    (cell, index) =>
      years[index] === null &&
      (index > firstYearIndex && index < lastYearIndex ? cell !== '' : /^\d/.test(cell)),
  );
}

/** Returns the columns that are not years, those with the most distinct values first. */
function* findIdColumns(
  header: Row,
  dataRows: Row[],
): Incremental<{ name: string; index: number }[]> {
  const columns = [];
  for (const [index, name] of header.cells.entries()) {
    if (parseYearName(name) !== null) continue;
    yield;
    const cells = dataRows.map((row) => getCell(row, index)).filter((cell) => cell !== '');
    // A column without a name may hold row numbers, so a named one wins a tie.
    const rank = new Set(cells).size + (name === '' ? 0 : 0.5);
    if (cells.length > 0) columns.push({ name, index, rank });
  }
  return columns.sort((first, second) => second.rank - first.rank);
}
