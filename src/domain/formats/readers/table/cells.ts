import { MAXIMUM_RING_COUNT } from '../../../samples/sample';
import type { ParseError } from '../../problems';
import type { ParsedSeries } from '../../types';
import { parseDecimal } from '../numbers';

const MISSING_VALUE_PATTERN = /^(NA|NaN|#?N\/A|#NV|null|[-.–])$/i;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d?[.,]\d{3}$/;

/** A cell that is not missing. */
export type WidthCell = { year: number; token: string; lineNumber: number };

export function isMissingValue(cell: string): boolean {
  return cell === '' || cell === 'NA' || (cell.length <= 4 && MISSING_VALUE_PATTERN.test(cell));
}

/** Orders the cells of one series by year. A negative cell and a year without a cell are gaps. */
export function readWidthCells(
  cells: WidthCell[],
  seriesId: string | null,
): Pick<ParsedSeries, 'firstYear' | 'values'> | ParseError {
  const firstYear = cells.reduce((year, cell) => Math.min(year, cell.year), Infinity);
  const lastYear = cells.reduce((year, cell) => Math.max(year, cell.year), -Infinity);
  const ringCount = Math.max(lastYear - firstYear + 1, 0);
  if (ringCount > MAXIMUM_RING_COUNT) {
    return { code: 'tooManyRings', ringCount, lineNumber: cells[0]?.lineNumber ?? null, seriesId };
  }

  const values = new Array<number | null>(ringCount).fill(null);
  for (const { year, token, lineNumber } of cells) {
    const width = parseDecimal(token);
    if (width === null) return { code: 'invalidWidth', token, lineNumber, seriesId };
    if (values[year - firstYear] !== null)
      return { code: 'repeatedYear', year, lineNumber, seriesId };
    if (width >= 0) values[year - firstYear] = width;
  }

  const ambiguousCell = findGroupedThousands(cells);
  if (!ambiguousCell) return { firstYear: ringCount > 0 ? firstYear : null, values };
  const { token, lineNumber } = ambiguousCell;
  return { code: 'ambiguousNumber', token, lineNumber, seriesId };
}

/** Beside "987" and no other fraction, "1,234" is more likely a thousand than a decimal. */
function findGroupedThousands(cells: WidthCell[]): WidthCell | undefined {
  const isGrouped = (cell: WidthCell) => GROUPED_THOUSANDS_PATTERN.test(cell.token);
  const isAmbiguous =
    cells.every((cell) => isGrouped(cell) || /^(\d{1,3}|-\d+)$/.test(cell.token)) &&
    cells.some((cell) => /^\d{3}$/.test(cell.token));
  return isAmbiguous ? cells.find(isGrouped) : undefined;
}
