import { reportUnitsInCells } from './cell-units';
import { detectDelimiter } from './delimiter';
import { findIdColumnIndices, readLongTable } from './long';
import { getCell, getFilledCells, isNumber, parseRows, type Row } from './rows';
import { isSingleColumn, readSingleColumn, removeNoteColumns } from './single-column';
import type { Table } from './table';
import { findTransposedHeaderIndex, readTransposedTable } from './transposed';
import { readWideTable } from './wide';
import { readYearRows } from './year-rows';
import { isMostlyConsecutive, parseYear } from './years';
import type { Incremental } from '../../../incremental';
import { createSkippedTextWarning, WHOLE_FILE } from '../../problems';
import { isYieldPoint } from '../../source-lines';
import type { FormatReader, ParseResult, SourceFile, SourceLine } from '../../types';

/** "#N/A" and "#DIV/0!" are cells of a spreadsheet, not comments. */
const COMMENT_PATTERN = /^\s*"?#(?!N\/A|NV\b|[A-Z/0]+[!?])/;
/** Excel's "sep=;" line, and the code fence around text that was copied from a chat or a wiki. */
const DIRECTIVE_PATTERN = /^\s*("?sep=.?"?[,;\s]*|```\w*\s*)$/i;
const MINIMUM_SINGLE_ROW_LENGTH = 10;

/** CSV, TSV and other delimited text. It has no signature, so it takes what no other reader does. */
export const delimitedTextReader: FormatReader = {
  format: 'csv',
  matchesContent: (firstLines) =>
    !/^\s*(<[?!a-z]|\{|\[\s*([[{"]|$))/i.test(firstLines[0]?.text ?? ''),
  readSeries,
};

function* readSeries(source: SourceFile, result: ParseResult): Incremental<void> {
  const { lines, ...options } = source;
  const { tableLines, comments } = yield* separateComments(lines, result);
  const table = yield* parseTable(tableLines, result);
  if (table) yield* readTable({ ...options, ...table, comments }, result);
  reportUnitsInCells(tableLines, result);
}

function* readTable(table: Table, result: ParseResult): Incremental<void> {
  yield;
  if (isSingleColumn(table)) return yield* readSingleColumn(table, result);

  const headerIndex = findTransposedHeaderIndex(table);
  if (headerIndex !== null) return yield* readTransposedTable(table, headerIndex, result);

  const yearTable = yield* readYearRows(table, result);
  if (!yearTable) return;
  yield;
  const idColumnIndices = findIdColumnIndices(yearTable);
  if (idColumnIndices.length > 0) yield* readLongTable(yearTable, idColumnIndices, result);
  else yield* readWideTable(yearTable, table.comments, result);
}

function* separateComments(
  lines: SourceLine[],
  result: ParseResult,
): Incremental<Record<'tableLines' | 'comments', SourceLine[]>> {
  const comments: SourceLine[] = [];
  const tableLines: SourceLine[] = [];
  for (const [index, line] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    if (DIRECTIVE_PATTERN.test(line.text)) continue;
    const isComment = COMMENT_PATTERN.test(line.text);
    (isComment ? comments : tableLines).push(line);
    if (isComment && tableLines.length > 0) {
      result.warnings.push(createSkippedTextWarning(line.text, line.lineNumber));
    }
  }
  return { tableLines, comments };
}

function* parseTable(
  tableLines: SourceLine[],
  result: ParseResult,
): Incremental<Pick<Table, 'rows' | 'isSpaceDelimited'> | null> {
  const delimiter = detectDelimiter(tableLines);
  if (delimiter === null) {
    result.format = null;
    result.errors.push({ code: 'unknownFormat', ...WHOLE_FILE });
    return null;
  }
  const rows = yield* parseRows(tableLines, delimiter, result);
  if (rows.length === 0) return null;
  return { rows: removeNoteColumns(transposeSingleRow(rows)), isSpaceDelimited: delimiter === ' ' };
}

/** Widths that were pasted on one line read like a single column. */
function transposeSingleRow(rows: Row[]): Row[] {
  const [row] = rows;
  if (!row || rows.length > 1) return rows;
  const cells = getFilledCells(row);
  const hasInnerBlank = row.cells.slice(0, cells.length).includes('');
  if (cells.length < MINIMUM_SINGLE_ROW_LENGTH || hasInnerBlank) return rows;
  if (!cells.slice(1, MINIMUM_SINGLE_ROW_LENGTH).every(isNumber)) return rows;
  // "core,1950,1951,..." is the header of a transposed table without rows.
  if (!isNumber(getCell(row, 0)) && isMostlyConsecutive(cells.map(parseYear))) return rows;
  return cells.map((cell) => ({ lineNumber: row.lineNumber, cells: [cell] }));
}
