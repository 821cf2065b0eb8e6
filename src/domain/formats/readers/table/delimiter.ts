import { isYearOrIndexName } from './column-names';
import { isNumber, splitLine } from './rows';
import { isMostlyConsecutive } from './years';
import type { SourceLine } from '../../types';

/** In order of preference. */
const DELIMITERS = ['\t', ';', '|', ',', ' '];
/** Keeps each line of a single column in one cell. */
const SINGLE_COLUMN_DELIMITER = '\t';
const INSPECTED_LINE_COUNT = 100;
const INSPECTED_LINE_LENGTH = 200;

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
  const mayHoldDecimalCommas = delimiter === ',' && singleNumberCount * 2 > highestCount;
  if (!delimiter || (mayHoldDecimalCommas && !hasTwoColumns(texts))) return SINGLE_COLUMN_DELIMITER;
  return delimiter;
}

function unquote(text: string): string {
  return text.trim().replace(/^"(.*)"$/, '$1');
}

/** A cell such as "1950 1" shows that the comma of "1950 1,25" is not the delimiter. */
function isDataLine(cells: string[]): boolean {
  return cells.length > 1 && cells.some(isNumber) && !/^-?\d+\s+\d+$/.test(cells[0] ?? '');
}

/** Decides whether "1,25" is ring 1 with width 25, or the one width 1.25. */
function hasTwoColumns(texts: string[]): boolean {
  const cellPairs = texts.map((text) => text.split(',').map(unquote));
  const hasYearHeader = cellPairs.some(
    (cells) => cells.length === 2 && !cells.some(isNumber) && cells.some(isYearOrIndexName),
  );
  const numberPairs = cellPairs.filter((cells) => cells.every(isNumber));
  return (
    hasYearHeader ||
    [0, 1].some((index) => isMostlyConsecutive(numberPairs.map((cells) => Number(cells[index]))))
  );
}
