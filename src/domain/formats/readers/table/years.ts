import { MAXIMUM_ABSOLUTE_YEAR } from '../../limits';
import { parseDecimal } from '../numbers';

/** Accepts "1950.0", which spreadsheets and data frames write for an integer. */
export function parseYear(cell: string): number | null {
  const year = parseDecimal(cell.replace('\u2212', '-'));
  return Number.isInteger(year) ? year : null;
}

/** Ring indices may run past the last year, up to the longest series. */
export function isInTableRange(year: number): boolean {
  return year >= -MAXIMUM_ABSOLUTE_YEAR && year <= 2 * MAXIMUM_ABSOLUTE_YEAR;
}

/** True when most steps are +1, or most are -1: years or ring indices, some perhaps skipped. */
export function isMostlyConsecutive(numbers: (number | null)[]): boolean {
  const steps = numbers.slice(1).map((number, index) => (number ?? NaN) - (numbers[index] ?? NaN));
  return [1, -1].some(
    (direction) => steps.filter((step) => step === direction).length * 2 > steps.length,
  );
}
