import { findRuns } from '@/domain/chronology/standardize';

const MIN_PADDING_LENGTH = 10;

/** A long run of zeros fills unmeasured years, or carries no signal; either way it is a gap. */
export function markPaddingAsGaps(values: readonly (number | null)[]): (number | null)[] {
  const markedValues = [...values];
  for (const { start, end } of findRuns(values.length, (index) => values[index] === 0)) {
    if (end - start >= MIN_PADDING_LENGTH) markedValues.fill(null, start, end);
  }
  return markedValues;
}
