import { isMissingValue } from './cells';
import { isWidthColumnName, parseColumnName } from './column-names';
import { getRowText, isNumber, type Row } from './rows';

/** Text that is more likely a damaged first width than the name of a series. */
const INVALID_WIDTH_PATTERNS = [
  // "1.2x", "1.2 mm", "1..2"
  /^\d+[.,](\d* ?[^\d\s.]\S*|\.\d+)$/,
  // The letters O and l typed for 0 and 1: "O.5", "1O5"
  /^([\dOl]+[.,][\dOl]+|\d+[Ol][\dOl]*\d)$/,
  // Thousands separators: "1 060", "1'060"
  /^\d{1,2}[\s'’]\d{3}$/,
  // An estimate: "about 1060", "<0.1", "120?"
  /^((about|approx\.?|ca?\.) ?|[~<>≈] ?)\d|^[\d.,]*\?+$/,
  // A spreadsheet error, a word in place of a number, or full-width digits
  /^(#\S+|[+-]?inf(inity)?|missing|unknown|unreadable|error|[\uff0c-\uff19]+)$/i,
];
const SERIES_ID_PATTERN = /^[A-Z][A-Z_-]*\d[\w-]*$/;

type ColumnSections = Record<'titleRows' | 'dataRows' | 'footerRows', Row[]>;

/**
 * Splits a single column into title, widths and footer. An invalid width at either end stays in
 * dataRows and becomes an error, because skipping it would drop a ring.
 */
export function splitColumnSections(rows: Row[]): ColumnSections {
  const startIndex = rows.findIndex((_, index) => isFirstDataRow(rows, index));
  let endIndex = rows.length;
  while (endIndex > startIndex && isFooterRow(rows[endIndex - 1])) endIndex--;
  // One word directly below the widths may stand for the last ring.
  if (isAdjacentWord(rows[endIndex], rows[endIndex - 1])) endIndex++;
  return {
    titleRows: rows.slice(0, startIndex),
    dataRows: rows.slice(startIndex, endIndex),
    footerRows: rows.slice(endIndex),
  };
}

/** One line of text between a header such as "width" and the widths is a width, unless it is an ID. */
function isFirstDataRow(rows: Row[], index: number): boolean {
  const text = getRowText(rows[index]);
  if (isWidthLike(text)) return true;
  return (
    isWidthHeader(getRowText(rows[index - 1])) &&
    isNumber(getRowText(rows[index + 1])) &&
    !isWidthColumnName(text) &&
    !SERIES_ID_PATTERN.test(text)
  );
}

/** A line with only a unit, such as "mm", may precede the name of the series. */
function isWidthHeader(text: string): boolean {
  return isWidthColumnName(text) && parseColumnName(text).name !== '';
}

function isWidthLike(text: string): boolean {
  return (
    isNumber(text) ||
    isMissingValue(text) ||
    INVALID_WIDTH_PATTERNS.some((pattern) => pattern.test(text))
  );
}

function isFooterRow(row: Row | undefined): boolean {
  const text = getRowText(row);
  return /^[^\d.,+#-]{3}/.test(text) && !isWidthLike(text);
}

function isAdjacentWord(row: Row | undefined, previousRow: Row | undefined): boolean {
  if (!row || !previousRow) return false;
  return row.lineNumber === previousRow.lineNumber + 1 && /^[^\s:=]+$/.test(getRowText(row));
}
