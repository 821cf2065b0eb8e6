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
  micrometresPerUnit: number | null,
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

  const ambiguousCell = findGroupedThousands(cells, micrometresPerUnit);
  if (!ambiguousCell) return { firstYear: ringCount > 0 ? firstYear : null, values };
  const { token, lineNumber } = ambiguousCell;
  return { code: 'ambiguousNumber', token, lineNumber, seriesId };
}

/** True for "1,234" or "1.234", which may be a decimal or a grouped integer. */
export function hasThousandsPattern(cell: WidthCell): boolean {
  return GROUPED_THOUSANDS_PATTERN.test(cell.token);
}

/** Without another fraction, "1,234" beside "987" or in µm is more likely a thousand than a decimal. */
function findGroupedThousands(
  cells: WidthCell[],
  micrometresPerUnit: number | null,
): WidthCell | undefined {
  const isAmbiguous =
    cells.every((cell) => hasThousandsPattern(cell) || /^(\d{1,3}|-\d+)$/.test(cell.token)) &&
    (micrometresPerUnit === 1 || cells.some((cell) => /^\d{3}$/.test(cell.token)));
  return isAmbiguous ? cells.find(hasThousandsPattern) : undefined;
}
