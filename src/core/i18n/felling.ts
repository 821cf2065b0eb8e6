import type { FellingDate } from '@/domain/felling/estimate-felling-date';
import type { SapwoodModel } from '@/domain/felling/sapwood-models';
import { CREDIBLE_MASS } from '@/domain/felling/year-distribution';
import { formatYear, formatYearSpan } from '@/domain/years';

/** "Felled 1429", "Felled 1429–1455 (95.4%)" or "Felled 1439 or later". */
export function formatFellingDate(date: FellingDate): string {
  switch (date.kind) {
    case 'exact':
      return `Felled ${formatYear(date.year)}`;
    case 'range': {
      const percentage = (100 * CREDIBLE_MASS).toFixed(1);
      return `Felled ${formatYearSpan(date.earliestYear, date.latestYear)} (${percentage}%)`;
    }
    case 'earliest':
      return `Felled ${formatYear(date.earliestYear)} or later`;
  }
}

/** "Poland (Ważny 1990)". The area comes first because some authors have several models. */
export function formatSapwoodModel({ name, area }: SapwoodModel): string {
  return `${area} (${name})`;
}
