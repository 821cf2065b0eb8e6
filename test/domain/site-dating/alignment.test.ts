import { findAlignment } from '@/domain/site-dating/alignment';
import { createSingleton } from '@/domain/site-dating/cluster';
import { averageSignals } from '@/domain/site-dating/signal-mean';

import { createWidths, getClimate } from '../crossdating/series';

function buildMean(widthsUm: number[]) {
  const singleton = createSingleton({ id: 'a', species: 'oak', widthsUm, acceptedDate: null });
  return averageSignals(singleton, []);
}

const reference = buildMean(createWidths(getClimate(1421, 1500), 1, 2));
const moving = buildMean(createWidths(getClimate(1431, 1510), 1, 3));

test('finds the shift between two timbers', () => {
  expect(findAlignment(moving, reference, 0).shiftYears).toBe(10);
});

test.each(['magnitudes', 'slowVariation'] as const)(
  'scores a position lower when the %s series disagree',
  (field) => {
    const getScore = (sign: number) => {
      const values = moving[field].map((_, index) => sign * (reference[field][index + 10] ?? 0));
      return findAlignment({ ...moving, [field]: values }, reference, 0).score;
    };

    expect(getScore(-1)).toBeLessThan(getScore(1));
  },
);

test('gives a constant series no position', () => {
  expect(findAlignment(buildMean(Array(80).fill(1200)), reference, 0).score).toBe(-Infinity);
});
