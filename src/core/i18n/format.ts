import { format } from 'date-fns/format';

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 ring", "1,200 rings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats t or r. */
export function formatStatistic(value: number): string {
  return value.toFixed(2).replace('-0.00', '0.00').replace('-', '−');
}

export function formatPercentage(value: number): string {
  return `${Math.round(value)}%`;
}

export function formatDate(timestamp: string): string {
  return format(new Date(timestamp), 'd MMMM yyyy');
}
