import type { SampleCase } from './cases';
import type { Prediction } from './predict';

const MAX_NEAR_MISS_YEARS = 2;
const MAX_RING_INDEX_ERROR = 3;

/** One sample's prediction with its expected values. */
export type Outcome = Pick<SampleCase, 'expectedEndYear' | 'expectedRingError'> &
  Pick<Prediction, 'endYear' | 'confidence'> &
  Partial<Pick<Prediction, 'ringError'>>;

type Rate = { name: string; count: number; totalCount: number };

function countRate(
  name: string,
  outcomes: Outcome[],
  isCounted: (outcome: Outcome) => boolean,
): Rate {
  return { name, count: outcomes.filter(isCounted).length, totalCount: outcomes.length };
}

function isHigh(outcome: Outcome): boolean {
  return outcome.confidence === 'high';
}

/** The predictions of a group case have no ring errors. */
function reportsRingErrors(outcome: Outcome): boolean {
  return 'ringError' in outcome;
}

function getErrorYears({ endYear, expectedEndYear }: Outcome): number {
  return Math.abs(endYear! - expectedEndYear!);
}

function isRingErrorLocated({ ringError, expectedRingError }: Outcome): boolean {
  if (!ringError || ringError.kind !== expectedRingError?.kind) return false;
  return Math.abs(ringError.ringIndex - expectedRingError.ringIndex) <= MAX_RING_INDEX_ERROR;
}

/** The rates that the outcomes have cases for; none when they carry no expected values. */
export function computeRates(outcomes: Outcome[]): Rate[] {
  const controls = outcomes.filter((outcome) => outcome.expectedEndYear === null);
  const faulty = outcomes.filter((outcome) => outcome.expectedRingError);
  const real = outcomes.filter(
    (outcome) => typeof outcome.expectedEndYear === 'number' && !outcome.expectedRingError,
  );
  const high = real.filter(isHigh);
  const low = real.filter((outcome) => outcome.confidence === 'low');
  return [
    countRate('Dated rate', real, (outcome) => isHigh(outcome) && getErrorYears(outcome) === 0),
    countRate('False positive rate', controls, isHigh),
    countRate('Gross error rate', high, (outcome) => getErrorYears(outcome) > MAX_NEAR_MISS_YEARS),
    countRate('Near miss rate', high, (outcome) => {
      const errorYears = getErrorYears(outcome);
      return errorYears > 0 && errorYears <= MAX_NEAR_MISS_YEARS;
    }),
    countRate('Low confidence, exact year', low, (outcome) => getErrorYears(outcome) === 0),
    countRate('Low confidence on a control', controls, (outcome) => outcome.confidence === 'low'),
    countRate('Ring error on a real case', real.filter(reportsRingErrors), (outcome) =>
      Boolean(outcome.ringError),
    ),
    countRate('Ring error located', faulty.filter(reportsRingErrors), isRingErrorLocated),
    countRate(
      'Ring error, high with a wrong year',
      faulty,
      (outcome) => isHigh(outcome) && getErrorYears(outcome) > 0,
    ),
  ].filter((rate) => rate.totalCount > 0);
}

export function formatRate({ name, count, totalCount }: Rate): string {
  const percentage = `${((100 * count) / totalCount).toFixed(2)}%`;
  return `${name.padEnd(36)}${percentage.padStart(7)}  (${count} of ${totalCount})`;
}
