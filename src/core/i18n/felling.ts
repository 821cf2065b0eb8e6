import { MIN_AGREEMENT_INDEX } from '@/domain/felling/combine-felling-dates';
import type { FellingDate } from '@/domain/felling/estimate-felling-date';
import type { SapwoodModel } from '@/domain/felling/sapwood-models';
import { CREDIBLE_MASS } from '@/domain/felling/year-distribution';
import { formatYear, formatYearSpan } from '@/domain/years';

import { formatCount, formatPercentage } from './format';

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

export const fellingStrings = {
  title: 'Felling dates',
  report: 'Share report',
  noDates: {
    title: 'No dated timbers yet',
    message: 'A felling date follows from the year of a timber’s last ring. Accept dates first.',
    action: 'Date all samples',
  },
  noModel:
    'The sapwood models are for European oak. Other wood gets an exact year with a bark edge, and otherwise the earliest possible one.',
  noOuterRings:
    'No dated timber has its bark edge or sapwood recorded. Add them under Edit metadata on a sample to narrow its felling date.',
  timbers: 'Timbers',
  combine: (label: string): string => `Combine ${label}`,
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  undated: (count: number): string =>
    `${formatCount(count, 'undated sample is', 'undated samples are')} not shown.`,
  userJudgement: 'Dated on your own judgement',
  timberAgreement: (index: number): string => `Poor agreement: ${formatPercentage(index)}`,
  combination: {
    prompt: 'Select timbers that were felled together to combine their dates.',
    timberCount: (count: number): string => `${formatCount(count, 'timber')} combined`,
    agreement: (index: number): string => `agreement ${formatPercentage(index)}`,
    userJudgement: 'Rests on a date of your own judgement',
    withheld: 'No common felling date',
    shortDisagreement: (index: number): string =>
      `Agreement ${formatPercentage(Math.floor(index))}, under ${MIN_AGREEMENT_INDEX}%.`,
    disagreement: (index: number): string =>
      `Their agreement is ${formatPercentage(Math.floor(index))}; one felling needs at least ${MIN_AGREEMENT_INDEX}%. They may be from different phases, or reused.`,
  },
};
