export function getCurrentDate(): Date {
  return new Date();
}

/** ISO 8601 in UTC, so that text order is time order. */
export function getCurrentTimestamp(): string {
  return getCurrentDate().toISOString();
}

export function getCurrentYear(): number {
  return getCurrentDate().getFullYear();
}
