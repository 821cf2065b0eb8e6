import { parse } from 'papaparse';

import type { Incremental } from '../../../incremental';
import type { ParseResult, SourceLine } from '../../types';
import { parseDecimal } from '../numbers';

const CHUNK_LENGTH = 8 * 1024;

export type Row = {
  lineNumber: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
};

export function getCell(row: Row | null | undefined, columnIndex: number): string {
  return row?.cells[columnIndex] ?? '';
}

export function getFilledCells(row: Row): string[] {
  return row.cells.filter((cell) => cell !== '');
}

export function getRowText(row: Row | undefined): string {
  return row ? getFilledCells(row).join(' ') : '';
}

export function isNumber(cell: string): boolean {
  return parseDecimal(cell) !== null;
}

export function hasNumber(row: Row): boolean {
  return row.cells.some(isNumber);
}

/** With a space as the delimiter, any run of white space separates two cells. */
function normalizeLine(text: string, delimiter: string): string {
  return delimiter === ' ' ? text.trim().replace(/\s+/g, ' ') : text;
}

export function splitLine(text: string, delimiter: string): string[] {
  const cells = parse<string[]>(normalizeLine(text, delimiter), { delimiter }).data[0] ?? [];
  return cells.map(cleanCell);
}

/** Also removes the quotes that papaparse keeps when a space precedes them. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text !== cell && /^"[^"]*"$/.test(text) ? text.slice(1, -1).trim() : text;
}

/** Splits lines into cells, one chunk a step. Returns no rows when a quote is never closed. */
export function* parseRows(
  lines: SourceLine[],
  delimiter: string,
  result: ParseResult,
): Incremental<Row[]> {
  const rows: Row[] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const chunk = joinChunk(lines, lineIndex, delimiter);
    const { data, errors } = parse<string[]>(chunk, { delimiter, newline: '\n' });
    // A quoted cell may hold line breaks. If the chunk ends inside one, its row starts the next.
    if (errors.some((error) => error.code === 'MissingQuotes')) data.pop();
    if (data.length === 0) {
      const lineNumber = lines[lineIndex]?.lineNumber ?? null;
      result.errors.push({ code: 'unclosedQuote', lineNumber, seriesId: null });
      return [];
    }
    for (const rawCells of data) {
      const cells = rawCells.map(cleanCell);
      const lineNumber = lines[lineIndex]?.lineNumber ?? 1;
      if (cells.some((cell) => cell !== '')) rows.push({ lineNumber, cells });
      lineIndex += rawCells.join('').split('\n').length;
    }
    yield;
  }
  return rows;
}

function joinChunk(lines: SourceLine[], startIndex: number, delimiter: string): string {
  const texts: string[] = [];
  let length = 0;
  for (let index = startIndex; index < lines.length && length < CHUNK_LENGTH; index++) {
    const text = lines[index]?.text ?? '';
    texts.push(normalizeLine(text, delimiter));
    length += text.length + 1;
  }
  return texts.join('\n');
}
