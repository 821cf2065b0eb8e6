import { computeCorroboration } from '@/domain/crossdating/corroboration';
import { rankMasters } from '@/domain/crossdating/master-ranking';
import { whitenSeries } from '@/domain/crossdating/whitening';

import { createMaster } from './masters';
import { createNoise, createWidths, getClimate } from './series';

const MASTERS = [1, 2, 3].map((number) => createMaster(number));

function corroborate(widthsUm: number[], masters = MASTERS) {
  const signal = whitenSeries(widthsUm);
  return computeCorroboration(widthsUm, signal, rankMasters(signal, 1589, masters));
}

test('gives the maximum log odds to a close match', () => {
  expect(corroborate(createWidths(getClimate(1450, 1589), 0.5, 2))).toBe(3);
});

test('gives the minimum log odds to an unrelated series', () => {
  expect(corroborate(createWidths(createNoise(7, 140)))).toBe(-3);
});

test('gives the minimum log odds to a constant series on a ranking of another', () => {
  const ranking = rankMasters(whitenSeries(createWidths(createNoise(7, 60))), 1589, MASTERS);
  const widthsUm = new Array(60).fill(1230);

  expect(computeCorroboration(widthsUm, whitenSeries(widthsUm), ranking)).toBe(-3);
});

test('is neutral without an overlapping master', () => {
  expect(corroborate(createWidths(createNoise(7, 140)), [])).toBe(0);
});

test('asks more of a consensus that was selected from more masters', () => {
  const widthsUm = createWidths(getClimate(1450, 1589), 1.9, 2);
  const copies = (count: number) => new Array(count).fill(MASTERS[0]);

  expect(corroborate(widthsUm, copies(100))).toBeLessThan(corroborate(widthsUm, copies(1)));
});
