const SPACE = 0x20;
const MINUS = 0x2d;
const DIGIT_ZERO = 0x30;

/**
 * Returns the right-aligned integer in the columns from startIndex to endIndex (exclusive), or null.
 * It reads character codes because it runs for every ring, on an engine without a JIT.
 */
export function parseIntegerField(
  text: string,
  startIndex: number,
  endIndex: number,
): number | null {
  if (endIndex > text.length) return null;
  let index = startIndex;
  while (index < endIndex && text.charCodeAt(index) === SPACE) index++;
  const isNegative = text.charCodeAt(index) === MINUS;
  if (isNegative) index++;
  if (index >= endIndex) return null;

  let value = 0;
  for (; index < endIndex; index++) {
    const digit = text.charCodeAt(index) - DIGIT_ZERO;
    if (digit < 0 || digit > 9) return null;
    value = value * 10 + digit;
  }
  // Unlike -value, the subtraction never gives -0.
  return isNegative ? 0 - value : value;
}

/** Returns null unless the whole token is an integer. */
export function parseInteger(token: string): number | null {
  return parseIntegerField(token, 0, token.length);
}

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Above any width, year or coordinate, and low enough for exact sums. */
const MAXIMUM_MAGNITUDE = 1e9;

/** Returns null unless the whole token is a number, with a decimal point or a decimal comma. */
export function parseDecimal(token: string): number | null {
  if (!DECIMAL_PATTERN.test(token)) return null;
  const value = Number(token.replace(',', '.'));
  // Adding 0 turns -0 into 0.
  return Math.abs(value) < MAXIMUM_MAGNITUDE ? value + 0 : null;
}

/** Files write a sapwood count of 0 for "none seen", which is not a heartwood/sapwood boundary. */
export function parseSapwoodRingCount(token: string | undefined): number | null {
  const ringCount = parseInteger(token ?? '');
  return ringCount !== null && ringCount > 0 ? ringCount : null;
}

/** In every format, a negative value marks a year without a measurement. */
export function convertNegativeToGap(value: number): number | null {
  return value < 0 ? null : value;
}
