import type { Incremental } from '../../../incremental';
import { WHOLE_FILE } from '../../problems';
import type { ParsedSeries, ParseResult, SourceLine } from '../../types';
import { parseInteger } from '../numbers';
import { parseUnitName } from '../unit-names';
import { isMissingValue, type WidthCell } from './cells';
import {
  type ColumnName,
  EXPORTED_YEAR_COLUMN_NAME,
  isChronologyName,
  isIndexName,
  isOtherVariableName,
  isSampleDepthName,
  isWidthColumnName,
  isWidthName,
  isYearName,
  isYearOrIndexName,
  parseColumnName,
} from './column-names';
import { getCell, isNumber } from './rows';
import { addTableSeries } from './table';
import { createNotYearColumnError, type YearRow, type YearTable } from './year-rows';
import { isMostlyConsecutive, parseYear } from './years';

/** "## name<tab>variable,material,error,unit,..." in the NOAA template. */
const NOAA_VARIABLE_PATTERN = /^"?##\s*([^\s,;]+)[\s,;"]+([^,]*),[^,]*,[^,]*,([^,]*),/;

type Column = ColumnName & { id: string | null; holdsRingWidths: boolean };

/** Reads a table with a series in each column beside the years; two columns are the simplest case. */
export function* readWideTable(
  table: YearTable,
  comments: SourceLine[],
  result: ParseResult,
): Incremental<void> {
  if (hasConflictingYearColumn(table)) {
    result.errors.push({
      code: 'multipleTables',
      lineNumber: table.headerLineNumber,
      seriesId: null,
    });
    return;
  }
  if (!checkYears(table, result)) return;
  const { columnNames, rows } = table;
  const depthColumnIndex = columnNames.findIndex(isSampleDepthName);
  const isChronology = depthColumnIndex >= 0 || columnNames.some(isChronologyName);
  if (isChronology) result.warnings.push({ code: 'chronologyTable', ...WHOLE_FILE });

  const noaaColumns = parseNoaaColumns(comments);
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  for (let index = 0; index < columnCount; index++) {
    yield;
    if (index === table.yearColumnIndex || index === depthColumnIndex) continue;
    const name = columnNames[index] ?? '';
    const column = noaaColumns.get(name) ?? parseColumn(name, table);
    const series = readColumn(table, index, column, result);
    if (series && isChronology) {
      series.isChronology = true;
      if (depthColumnIndex >= 0)
        series.sampleDepth = getSampleDepth(series, rows, depthColumnIndex);
    }
  }
}

/** True for "year,A,year,B" where B has other years than A. */
function hasConflictingYearColumn({ columnNames, rows, yearColumnIndex }: YearTable): boolean {
  return columnNames.some(
    (name, index) =>
      index > yearColumnIndex + 1 &&
      isYearName(name) &&
      (columnNames[index + 1] ?? '') !== '' &&
      rows.some(
        (row) =>
          isNumber(getCell(row, index)) && getCell(row, index) !== getCell(row, yearColumnIndex),
      ),
  );
}

function checkYears(
  { rows, columnNames, yearColumnIndex }: YearTable,
  result: ParseResult,
): boolean {
  const years = rows.map((row) => row.year);
  const name = columnNames[yearColumnIndex] ?? '';
  // Only a column that is named as years may be unsorted; others could hold widths.
  const isNamed = isYearOrIndexName(name);
  const orderedYears = isNamed
    ? [...new Set(years)].sort((first, second) => first - second)
    : years;
  if (orderedYears.length > 1 && !isMostlyConsecutive(orderedYears)) {
    result.errors.push(createNotYearColumnError(rows[0]));
    return false;
  }

  const seenYears = new Set<number>();
  for (const { year, lineNumber } of rows) {
    if (seenYears.has(year)) {
      result.errors.push({ code: 'repeatedYear', year, lineNumber, seriesId: null });
      return false;
    }
    seenYears.add(year);
  }
  if ((years[0] ?? 0) > (years[years.length - 1] ?? 0)) {
    result.warnings.push({ code: 'reversedRows', ...WHOLE_FILE });
  }
  return true;
}

function parseNoaaColumns(comments: SourceLine[]): Map<string, Column> {
  const columns = new Map<string, Column>();
  for (const { text } of comments) {
    const [, name, variable = '', unitName = ''] = NOAA_VARIABLE_PATTERN.exec(text) ?? [];
    if (!name) continue;
    columns.set(name, {
      name,
      id: name.replace(/_raw$/i, ''),
      micrometresPerUnit: parseUnitName(unitName),
      hasRelativeYears: false,
      holdsRingWidths: /ring width|growth index/i.test(variable),
    });
  }
  return columns;
}

function parseColumn(cell: string, { columnNames, yearColumnIndex }: YearTable): Column {
  const columnName = parseColumnName(cell);
  const { name } = columnName;
  const yearColumnName = columnNames[yearColumnIndex] ?? '';
  const isExported = columnName.hasRelativeYears || yearColumnName === EXPORTED_YEAR_COLUMN_NAME;
  return {
    ...columnName,
    id: isExported || !isWidthName(name) ? name : null,
    holdsRingWidths: isExported || !isOtherVariableName(name),
    hasRelativeYears: columnName.hasRelativeYears || isIndexName(yearColumnName),
  };
}

function readColumn(
  table: YearTable,
  columnIndex: number,
  column: Column,
  result: ParseResult,
): ParsedSeries | null {
  const cells: WidthCell[] = [];
  table.rows.forEach(({ cells: rowCells, year, lineNumber }) => {
    const token = rowCells[columnIndex] ?? '';
    if (!isMissingValue(token)) cells.push({ year, token, lineNumber });
  });
  const [firstCell] = cells;
  const lineNumber = firstCell?.lineNumber ?? table.headerLineNumber;
  if (!firstCell && column.name === '') return null;
  if (isCounterColumn(table.columnNames[columnIndex] ?? '', cells)) return null;
  if (!firstCell || !column.holdsRingWidths || isTextColumn(column, cells)) {
    const token = column.name || (firstCell?.token ?? '');
    result.warnings.push({ code: 'skippedColumn', token, lineNumber, seriesId: null });
    return null;
  }

  const { id, hasRelativeYears } = column;
  const fields = { id, hasRelativeYears, lineNumber: firstCell.lineNumber };
  return addTableSeries(cells, column.micrometresPerUnit ?? table.statedUnit, fields, result);
}

/** Widths in a notation that is not read, such as "1 060" or "1.2 mm", give an error instead. */
function isTextColumn({ name }: Column, cells: WidthCell[]): boolean {
  const isNumeric = ({ token }: WidthCell) =>
    isNumber(parseColumnName(token).name.replace(/[\s'’]/g, ''));
  return !isWidthColumnName(name) && !cells.some(isNumeric);
}

/** True for row numbers, ring indices or years beside the year column. */
function isCounterColumn(name: string, cells: WidthCell[]): boolean {
  return (
    (name === '' || isYearOrIndexName(name)) &&
    isMostlyConsecutive(cells.map((cell) => parseYear(cell.token))) &&
    (name !== '' || cells[0]?.token === '0' || cells[0]?.token === '1')
  );
}

function getSampleDepth(series: ParsedSeries, rows: YearRow[], columnIndex: number): number[] {
  const depthsByYear = new Map(rows.map((row) => [row.year, getCell(row, columnIndex)]));
  return series.values.map(
    (_, index) => parseInteger(depthsByYear.get((series.firstYear ?? 0) + index) ?? '') ?? 0,
  );
}
