import { isWidthColumnName, isYearOrIndexName } from './column-names';
import { isNumber, splitLine } from './rows';
import { isMostlyConsecutive } from './years';
import type { SourceLine } from '../../types';

/** In order of preference. */
const DELIMITERS = ['\t', ';', '|', ',', ' '];
/** Keeps each line of a single column in one cell. */
const SINGLE_COLUMN_DELIMITER = '\t';
const INSPECTED_LINE_COUNT = 100;
const INSPECTED_LINE_LENGTH = 200;
/** "count,age", but not a title such as "Barn, north wall". */
const TWO_NAMES_PATTERN = /^[a-z][^,]*,[a-z][^,]*$/i;

/** Returns the first delimiter that splits the data lines, or null when no line holds a number. */
export function detectDelimiter(lines: SourceLine[]): string | null {
  const texts = lines
    .slice(0, INSPECTED_LINE_COUNT)
    .map((line) => line.text.slice(0, INSPECTED_LINE_LENGTH));
  const singleNumberCount = texts.filter((text) => isNumber(unquote(text))).length;
  const dataLineCounts = DELIMITERS.map(
    (delimiter) => texts.filter((text) => isDataLine(splitLine(text, delimiter))).length,
  );
  const highestCount = Math.max(singleNumberCount, ...dataLineCounts);
  if (highestCount === 0) return null;

  const delimiter = DELIMITERS.find((_, index) => (dataLineCounts[index] ?? 0) * 2 > highestCount);
  const mayHoldDecimalCommas =
    delimiter === ',' && singleNumberCount * 2 > highestCount && texts.some(hasDecimalComma);
  if (!delimiter || (mayHoldDecimalCommas && !hasTwoColumns(texts))) return SINGLE_COLUMN_DELIMITER;
  return delimiter;
}

function unquote(text: string): string {
  return text.trim().replace(/^"(.*)"$/, '$1');
}

/** False for "120,", whose comma is a trailing separator. */
function hasDecimalComma(text: string): boolean {
  return isNumber(unquote(text)) && /,\d/.test(text);
}

/** Split at its decimal commas, "1950 1,25" or "0,73 3,01" leaves a cell with two integers. */
function isDataLine(cells: string[]): boolean {
  const holdsTwoIntegers = (cell = '') => /^-?\d+\s+\d+$/.test(cell);
  const innerCells = cells.slice(1, -1);
  const isSplitAtDecimalCommas =
    holdsTwoIntegers(cells[0]) || (innerCells.length > 1 && innerCells.every(holdsTwoIntegers));
  return cells.length > 1 && cells.some(isNumber) && !isSplitAtDecimalCommas;
}

/** Decides whether "1,25" is ring 1 with width 25, or the one width 1.25. */
function hasTwoColumns(texts: string[]): boolean {
  const cellPairs = texts.map((text) => text.split(',').map(unquote));
  const hasYearHeader = cellPairs.some(
    (cells) => cells.length === 2 && !cells.some(isNumber) && cells.some(isYearOrIndexName),
  );
  const header = texts[cellPairs.findIndex((cells) => cells.every(isNumber)) - 1] ?? '';
  const hasTwoColumnNames = TWO_NAMES_PATTERN.test(header) && !isWidthColumnName(header);
  const numberPairs = cellPairs.filter((cells) => cells.every(isNumber));
  return (
    hasYearHeader ||
    hasTwoColumnNames ||
    [0, 1].some((index) => isMostlyConsecutive(numberPairs.map((cells) => Number(cells[index]))))
  );
}
