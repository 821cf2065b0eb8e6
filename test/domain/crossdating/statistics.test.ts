import { computeBailliePilcherIndices } from '@/domain/crossdating/baillie-pilcher';
import { computeDistanceKm } from '@/domain/crossdating/distance';
import { getMatchFlag, isAmbiguous } from '@/domain/crossdating/flags';
import { computeHollsteinT } from '@/domain/crossdating/hollstein';
import { solveSymmetricSystem } from '@/domain/crossdating/linear-system';
import { computeNormalTail } from '@/domain/crossdating/normal-distribution';
import { computePositionStatistics } from '@/domain/crossdating/position-statistics';
import { computeSignAgreement } from '@/domain/crossdating/sign-agreement';

import { CLIMATE_MASTER, createWidths, getClimate } from './series';

const FIVE_YEARS = { sampleStart: 0, masterStart: 0, yearCount: 5 };

describe('Baillie-Pilcher indices', () => {
  test('drop two values at each end', () => {
    expect([...computeBailliePilcherIndices([100, 100, 600, 100, 100, 100])]).toEqual([
      expect.closeTo(Math.log(300), 12),
      expect.closeTo(Math.log(50), 12),
    ]);
  });

  test('count a zero as 1 µm', () => {
    expect(computeBailliePilcherIndices([6, 6, 0, 6, 6])[0]).toBeCloseTo(Math.log(20), 12);
  });
});

test.each([
  ['the same direction', [1, 2, 3, 4, 5], [2, 4, 6, 8, 9], 100],
  ['opposite directions', [1, 2, 3, 4, 5], [9, 8, 6, 4, 2], 0],
  ['one level series', [1, 2, 3, 4, 5], [7, 7, 7, 7, 7], 50],
  ['two level series', [1, 1, 1, 1, 1], [7, 7, 7, 7, 7], 100],
])('scores the sign agreement of %s', (_, sample, master, expected) => {
  expect(computeSignAgreement(sample, master, FIVE_YEARS)).toBe(expected);
});

test('raises a zero to the smallest positive width for Hollstein t', () => {
  const master = [90, 40, 120, 100, 70];

  expect(computeHollsteinT([800, 0, 900, 300, 500], master, FIVE_YEARS)).toBe(
    computeHollsteinT([800, 300, 900, 300, 500], master, FIVE_YEARS),
  );
});

test.each([
  [0, 0.5],
  [-1, 0.841344746068543],
  [2.5, 0.00620966532577613],
  [5, 2.86651571879194e-7],
])('gives the normal tail beyond %d', (z, expected) => {
  expect(computeNormalTail(z) / expected).toBeCloseTo(1, 10);
});

describe('position statistics', () => {
  const widthsUm = createWidths(getClimate(1450, 1589), 0.7, 2);

  test('use four pairs fewer than the overlap', () => {
    expect(computePositionStatistics(widthsUm, CLIMATE_MASTER, 1330)).toMatchObject({
      overlap: 30,
      pairCount: 26,
    });
  });

  test('are null under 30 years of overlap', () => {
    expect(computePositionStatistics(widthsUm, CLIMATE_MASTER, 1329)).toBeNull();
  });

  test('are null for a constant series', () => {
    expect(computePositionStatistics(new Array(60).fill(0), CLIMATE_MASTER, 1589)).toBeNull();
  });
});

test.each([
  [4, 60, 'strong'],
  [4, 59.9, null],
  [3.99, 80, 'weak'],
  [3.5, 40, 'weak'],
  [3.49, 80, null],
])('flags t = %d with a sign agreement of %d as %s', (t, glk, expected) => {
  expect(getMatchFlag({ t, glk })).toBe(expected);
});

test.each([
  [[5, 4.01], true],
  [[5, 4], false],
  [[5], false],
])('judges the ambiguity of the t values %j as %s', (tValues, expected) => {
  expect(isAmbiguous(tValues.map((t) => ({ t })))).toBe(expected);
});

test('measures a distance across the antimeridian', () => {
  expect(computeDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
    111.195,
    3,
  );
});

test('solves a symmetric linear system', () => {
  expect(solveSymmetricSystem([[4], [2, 5], [1, 3, 6]], [11, 21, 25])).toEqual([
    expect.closeTo(1, 12),
    expect.closeTo(2, 12),
    expect.closeTo(3, 12),
  ]);
});
