import { isMissingValue } from './cells';
import {
  isIdName,
  isWidthColumnName,
  isWidthName,
  isYearOrIndexName,
  parseColumnName,
} from './column-names';
import { splitColumnSections } from './column-sections';
import { getCell, getFilledCells, getRowText, hasNumber, isNumber, type Row } from './rows';
import {
  addTableSeries,
  findStatedUnit,
  INSPECTED_ROW_COUNT,
  reportSkippedRows,
  type Table,
} from './table';
import { isMostlyConsecutive, parseYear } from './years';
import type { Incremental } from '../../../incremental';
import { MAXIMUM_RING_COUNT } from '../../../samples/sample';
import { type ParseError, WHOLE_FILE } from '../../problems';
import type { ParseResult } from '../../types';
import { getCybisFirstYear, hasCybisSignature } from '../cybis-header';
import { parseDecimal, parseInteger } from '../numbers';
import { HUNDREDTHS_TERMINATOR } from '../tucson/data-lines';

/** A first number this many times the largest other one is a year or an ID, not a ring. */
const OUTLIER_FACTOR = 5;
const MINIMUM_OUTLIER_SAMPLE_SIZE = 20;

/** Reduces a table of one width column and columns of notes, without years or IDs, to its widths. */
export function removeNoteColumns(rows: Row[]): Row[] {
  const firstRows = rows.slice(0, INSPECTED_ROW_COUNT);
  const headerIndex = firstRows.findIndex(hasNumber) - 1;
  const names = firstRows[headerIndex]?.cells.filter((cell) => cell !== '') ?? [];
  const widthIndex = firstRows[headerIndex]?.cells.findIndex(isWidthColumnName) ?? -1;
  if (widthIndex < 0 || names.length < 2) return rows;
  if (names.some((name) => isYearOrIndexName(name) || isIdName(name))) return rows;
  const hasOtherNumbers = firstRows.some((row) =>
    row.cells.some((cell, index) => index !== widthIndex && isNumber(cell)),
  );
  if (hasOtherNumbers) return rows;
  const widthRows = rows
    .slice(headerIndex)
    .map((row) => ({ ...row, cells: [getCell(row, widthIndex)] }));
  return [...rows.slice(0, headerIndex), ...widthRows.filter((row) => row.cells[0] !== '')];
}

/** True when most rows with a number hold nothing else. Rows spread over the table are inspected. */
export function isSingleColumn({ rows }: Table): boolean {
  const stride = Math.ceil(rows.length / INSPECTED_ROW_COUNT);
  const numericRows = rows.filter((row, index) => index % stride === 0 && hasNumber(row));
  const singleCellRows = numericRows.filter((row) => getFilledCells(row).length === 1);
  // A table of series that lie centuries apart has mostly rows with a year alone.
  const isYearColumn = isMostlyConsecutive(
    rows.slice(0, INSPECTED_ROW_COUNT).map((row) => parseYear(getFilledCells(row)[0] ?? '')),
  );
  const hasSecondColumn = rows.some((row) => row.cells.length > 1);
  return singleCellRows.length * 2 > numericRows.length && !(isYearColumn && hasSecondColumn);
}

export function* readSingleColumn(table: Table, result: ParseResult): Incremental<void> {
  if (table.rows.length > MAXIMUM_RING_COUNT + INSPECTED_ROW_COUNT) {
    result.errors.push({ code: 'tooManyRings', ringCount: table.rows.length, ...WHOLE_FILE });
    return;
  }
  const { titleRows, dataRows, footerRows } = splitColumnSections(table.rows);
  yield;
  const header = titleRows[titleRows.length - 1];
  const column = parseColumnName(getRowText(header));
  const id = isWidthName(column.name) ? null : column.name;
  const error =
    findBlankLineError(dataRows, table) ??
    findPreambleError(dataRows, header, id) ??
    findYearsOnlyError(dataRows, column.name);
  if (error) {
    result.errors.push(error);
    return;
  }
  yield;

  // CDendro .wid files list the youngest ring first.
  const isYoungestFirst = hasCybisSignature(table.comments);
  const cells = (isYoungestFirst ? [...dataRows].reverse() : dataRows)
    .map((row, year) => ({ year, token: getRowText(row), lineNumber: row.lineNumber }))
    .filter((cell) => !isMissingValue(cell.token));
  yield;
  const unit = column.micrometresPerUnit ?? findStatedUnit(table, titleRows);
  const firstRowYear = getCybisFirstYear(table.comments, dataRows.length);
  const firstYear = firstRowYear === null ? null : firstRowYear + (cells[0]?.year ?? 0);
  const lineNumber = dataRows[0]?.lineNumber ?? 1;
  addTableSeries(cells, unit, { id, lineNumber, firstYear }, result);

  reportSkippedRows([...titleRows.slice(0, -1), ...footerRows], result);
  if (header && id !== null) {
    result.warnings.push({ code: 'headerUsedAsId', lineNumber: header.lineNumber, seriesId: id });
  }
  const lastRow = dataRows[dataRows.length - 1];
  if (lastRow && parseInteger(getRowText(lastRow)) === HUNDREDTHS_TERMINATOR) {
    result.warnings.push({ code: 'lastWidth999', lineNumber: lastRow.lineNumber, seriesId: id });
  }
  if (isYoungestFirst) result.warnings.push({ code: 'reversedRows', ...WHOLE_FILE });
  result.isRingOrderUnknown = !isYoungestFirst;
}

/** A blank line may stand for a ring, unless one follows every value, as with CR CR LF. */
function findBlankLineError(dataRows: Row[], table: Table): ParseError | null {
  const commentLineNumbers = new Set(table.comments.map((line) => line.lineNumber));
  const spacings = dataRows.slice(1).map((row, index) => {
    const previousLineNumber = dataRows[index]?.lineNumber ?? 0;
    let lineNumber = previousLineNumber + 1;
    while (commentLineNumbers.has(lineNumber)) lineNumber++;
    return { lineNumber, blankLineCount: row.lineNumber - lineNumber };
  });
  const usualCount = spacings.every((spacing) => spacing.blankLineCount > 0) ? 1 : 0;
  const blank = spacings.find((spacing) => spacing.blankLineCount > usualCount);
  return blank ? { code: 'missingWidth', lineNumber: blank.lineNumber, seriesId: null } : null;
}

function findYearsOnlyError(dataRows: Row[], columnName: string): ParseError | null {
  const years = dataRows.slice(0, INSPECTED_ROW_COUNT).map((row) => parseYear(getRowText(row)));
  const holdsYears = isYearOrIndexName(columnName) && isMostlyConsecutive(years);
  return holdsYears ? { code: 'noSeries', ...WHOLE_FILE } : null;
}

/** Belfast and TRIMS files put a ring count or a year between the name and the widths. */
function findPreambleError(
  [firstRow, ...otherRows]: Row[],
  header: Row | undefined,
  id: string | null,
): ParseError | null {
  const firstNumber = parseInteger(getRowText(firstRow));
  if (!firstRow || firstNumber === null) return null;
  const largestWidth = Math.max(...otherRows.map((row) => parseDecimal(getRowText(row)) ?? 0));
  const isOutlier =
    otherRows.length >= MINIMUM_OUTLIER_SAMPLE_SIZE &&
    largestWidth > 0 &&
    firstNumber > largestWidth * OUTLIER_FACTOR;
  const isRingCount = id !== null && firstNumber === otherRows.length;
  const isTrimsYear = /^name=/i.test(getRowText(header));
  if (!isOutlier && !isRingCount && !isTrimsYear) return null;
  const { lineNumber } = firstRow;
  return { code: 'leadingCountOrYear', token: getRowText(firstRow), lineNumber, seriesId: null };
}
