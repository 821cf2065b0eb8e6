import { isMissingValue, type WidthCell } from './cells';
import { isIdName, isIndexName, isWidthColumnName, parseColumnName } from './column-names';
import { getCell, isNumber } from './rows';
import { addTableSeries, INSPECTED_ROW_COUNT } from './table';
import type { YearTable } from './year-rows';
import type { Incremental } from '../../../incremental';
import { isYieldPoint } from '../../source-lines';
import type { ParseResult } from '../../types';

function getColumnIndices({ rows, yearColumnIndex }: YearTable): number[] {
  return [...(rows[0]?.cells.keys() ?? [])].filter((index) => index !== yearColumnIndex);
}

function getFirstCells({ rows }: YearTable, columnIndex: number): string[] {
  return rows.slice(0, INSPECTED_ROW_COUNT).map((row) => getCell(row, columnIndex));
}

/** Returns the columns that together name the series of a long table, and none for a wide one. */
export function findIdColumnIndices(table: YearTable): number[] {
  const columnIndices = getColumnIndices(table);
  if (columnIndices.length < 2) return [];
  const namedIndices = columnIndices.filter((index) => isIdName(table.columnNames[index] ?? ''));
  if (namedIndices.length > 0 && namedIndices.length < columnIndices.length) return namedIndices;

  const textIndex = columnIndices.find((index) =>
    getFirstCells(table, index).every((cell) => !isMissingValue(cell) && !isNumber(cell)),
  );
  if (textIndex === undefined) return [];
  const hasRepeatedYears = new Set(table.rows.map((row) => row.year)).size < table.rows.length;
  const isIdYearWidth = textIndex < table.yearColumnIndex && columnIndices.length === 2;
  return isIdYearWidth || hasRepeatedYears ? [textIndex] : [];
}

export function* readLongTable(
  table: YearTable,
  idColumnIndices: number[],
  result: ParseResult,
): Incremental<void> {
  const widthColumnIndex = findWidthColumnIndex(table, idColumnIndices, result);
  if (widthColumnIndex === null) return;

  const cellsById = new Map<string, WidthCell[]>();
  const firstLineNumbers = new Map<string, number>();
  for (const [index, row] of table.rows.entries()) {
    if (isYieldPoint(index)) yield;
    const { year, lineNumber } = row;
    const idParts = idColumnIndices.map((columnIndex) => getCell(row, columnIndex));
    const id = joinIdParts(idParts);
    if (id === '') {
      result.errors.push({ code: 'missingSeriesId', lineNumber, seriesId: null });
      return;
    }
    if (!cellsById.has(id)) {
      cellsById.set(id, []);
      firstLineNumbers.set(id, lineNumber);
    }
    const token = getCell(row, widthColumnIndex);
    if (!isMissingValue(token)) cellsById.get(id)?.push({ year, token, lineNumber });
  }

  const { micrometresPerUnit } = parseColumnName(table.columnNames[widthColumnIndex] ?? '');
  for (const [id, cells] of cellsById) {
    const fields = { id, lineNumber: firstLineNumbers.get(id) ?? 1 };
    addTableSeries(cells, micrometresPerUnit ?? table.statedUnit, fields, result);
    yield;
  }
}

/** Tree "12" and core "A" give "12-A", while tree "12" and core "12A" give "12A". */
function joinIdParts(parts: string[]): string {
  return parts.reduce((id, part) => {
    if (part === '' || id === '') return id || part;
    return part.length > id.length && part.startsWith(id) ? part : `${id}-${part}`;
  });
}

/** Takes the one column that is named like a width, or else the only numeric column. */
function findWidthColumnIndex(
  table: YearTable,
  idColumnIndices: number[],
  result: ParseResult,
): number | null {
  const getName = (index: number) => table.columnNames[index] ?? '';
  const otherIndices = getColumnIndices(table).filter(
    (index) => !idColumnIndices.includes(index) && !isIndexName(getName(index)),
  );
  const namedIndices = otherIndices.filter((index) => isWidthColumnName(getName(index)));
  const numericIndices = otherIndices.filter((index) => getFirstCells(table, index).some(isNumber));
  const [widthIndex, ...otherWidthIndices] =
    namedIndices.length > 0 ? namedIndices : numericIndices;

  const lineNumber = table.headerLineNumber ?? table.rows[0]?.lineNumber ?? null;
  if (widthIndex === undefined || otherWidthIndices.length > 0) {
    result.errors.push({ code: 'ambiguousWidthColumn', lineNumber, seriesId: null });
    return null;
  }
  for (const index of numericIndices) {
    if (index === widthIndex || getName(index) === '') continue;
    const variable = getName(index);
    result.warnings.push({ code: 'skippedVariable', variable, lineNumber, seriesId: null });
  }
  return widthIndex;
}
