import type { SourceLine } from '../../types';
import { parseInteger, parseIntegerField } from '../numbers';

/** Ends a record in 0.01 mm. */
export const HUNDREDTHS_TERMINATOR = 999;
/** Ends a record in 0.001 mm. */
export const THOUSANDTHS_TERMINATOR = -9999;

const ID_END_INDEX = 8;
const VALUES_START_INDEX = 12;
const VALUES_END_INDEX = 72;
const FIELD_WIDTH = 6;
const TAB_WIDTH = 8;
/** An ID of any length, a year and integers, separated by white space. */
const FREE_FORMAT_PATTERN = /^\s*(\S+)\s+(-?\d{1,4})\s+(-?\d[\d\s-]*)$/;

export type DataLine = {
  lineNumber: number;
  id: string;
  /** Year of the first value. */
  year: number;
  /** As written, terminator and padding included. */
  values: number[];
  /** False when the values were split on white space, so their count needs a check. */
  isOnGrid: boolean;
  /** True when a digit in column 73 touches the tenth value. */
  hasOverflowDigit: boolean;
  /** The content of the first value field that is not an integer. */
  invalidToken: string | null;
};

/** Returns null for a header, a comment or a note. */
export function parseDataLine({ text: rawText, lineNumber }: SourceLine): DataLine | null {
  if (rawText.startsWith('# ')) return null;
  const text = expandTabs(rawText).trimEnd();
  // A year before -999 takes column 8 for its sign.
  const hasLongYear = text[7] === '-' && /^\d{4}$/.test(text.slice(8, VALUES_START_INDEX));
  const idEndIndex = hasLongYear ? ID_END_INDEX - 1 : ID_END_INDEX;
  const year = parseIntegerField(text, idEndIndex, VALUES_START_INDEX);
  if (year === null || text.length === VALUES_START_INDEX) {
    return parseFreeFormatLine(text, lineNumber);
  }

  const line = createDataLine(lineNumber, text.slice(0, idEndIndex).trim(), year);
  const invalidToken = readGridValues(text, line);
  if (invalidToken === null) return line;
  if (text.startsWith('#')) return null;
  if (invalidToken === '' && isEveryFieldAligned(text)) return { ...line, invalidToken };

  const values = splitIntegers(text.slice(VALUES_START_INDEX));
  const offGridLine = values && { ...line, values, isOnGrid: false };
  if (offGridLine && /^[\s-]/.test(text.slice(VALUES_START_INDEX))) return offGridLine;

  // A digit touches column 12: either the first value, or the rest of a long ID or of its year.
  const freeFormatLine = parseFreeFormatLine(text, lineNumber);
  const isFirstValue = offGridLine && year >= 1000 && endsAtDecade(offGridLine);
  if (isFirstValue && !(freeFormatLine && endsAtDecade(freeFormatLine))) return offGridLine;
  return freeFormatLine ?? (line.values.length > 0 ? { ...line, invalidToken } : null);
}

function endsAtDecade(line: DataLine): boolean {
  return (line.year + line.values.length) % 10 === 0;
}

export function createDataLine(lineNumber: number, id: string, year: number): DataLine {
  return {
    lineNumber,
    id,
    year,
    values: [],
    isOnGrid: true,
    hasOverflowDigit: false,
    invalidToken: null,
  };
}

function expandTabs(text: string): string {
  if (!text.includes('\t')) return text;
  return text
    .split('\t')
    .reduce((left, right) => left + ' '.repeat(TAB_WIDTH - (left.length % TAB_WIDTH)) + right);
}

/** Appends the six-column integers to line.values, and returns the first field that is none. */
function readGridValues(text: string, line: DataLine): string | null {
  const hasTextAfterValues = text.length > VALUES_END_INDEX;
  const endIndex = hasTextAfterValues
    ? text.slice(0, VALUES_END_INDEX).trimEnd().length
    : text.length;
  let invalidToken: string | null = null;
  for (let index = VALUES_START_INDEX; index < endIndex; index += FIELD_WIDTH) {
    const value = parseIntegerField(text, index, index + FIELD_WIDTH);
    if (value !== null) line.values.push(value);
    else invalidToken ??= text.slice(index, index + FIELD_WIDTH).trim();
  }

  if (hasTextAfterValues && endIndex === VALUES_END_INDEX && invalidToken === null) {
    const extraValue = parseIntegerField(text, VALUES_END_INDEX, VALUES_END_INDEX + FIELD_WIDTH);
    if (isTerminator(extraValue)) line.values.push(extraValue);
    else line.hasOverflowDigit = /\d/.test(text.charAt(VALUES_END_INDEX));
  }
  return invalidToken;
}

export function isTerminator(value: number | null | undefined): value is number {
  return value === HUNDREDTHS_TERMINATOR || value === THOUSANDTHS_TERMINATOR;
}

/** True when each value field is blank or a right-aligned integer. */
function isEveryFieldAligned(text: string): boolean {
  const fields = text.slice(VALUES_START_INDEX, VALUES_END_INDEX).match(/.{1,6}/g) ?? [];
  return fields.every((field) => field.length === FIELD_WIDTH && /^ *(-?\d+)?$/.test(field));
}

function parseFreeFormatLine(text: string, lineNumber: number): DataLine | null {
  const [, id, yearToken, valuesText] = FREE_FORMAT_PATTERN.exec(text) ?? [];
  const values = valuesText ? splitIntegers(valuesText) : null;
  if (!id || id.startsWith('#') || !values) return null;
  return { ...createDataLine(lineNumber, id, Number(yearToken)), values, isOnGrid: false };
}

/** Splits on white space and before a minus sign. Returns null unless every token is an integer. */
function splitIntegers(text: string): number[] | null {
  const values = text.replaceAll('-', ' -').trim().split(/\s+/).map(parseInteger);
  return values.every((value) => value !== null) ? values : null;
}

/** Returns the first token that is no integer, if the line is otherwise a data line of series id. */
export function findMistypedToken(text: string, id: string): string | null {
  const trimmedText = text.trim();
  if (id === '' || !trimmedText.startsWith(id)) return null;
  const tokens = trimmedText.slice(id.length).trim().split(/\s+/);
  const invalidTokens = tokens.filter((token) => parseInteger(token) === null);
  const isMostlyIntegers = tokens.length > 1 && invalidTokens.length * 2 <= tokens.length;
  // Header lines are numbered 1 to 3, after a site ID that a series may share.
  const isHeader = /^[123]$/.test(tokens[0] ?? '');
  return isMostlyIntegers && !isHeader ? (invalidTokens[0] ?? null) : null;
}
