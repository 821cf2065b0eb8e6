import { computeTrend } from '@/domain/masters/trend';

test('spreads one value over 21 years with triangular weights', () => {
  const values = Array.from({ length: 61 }, (_, index) => (index === 30 ? 121 : 0));

  expect(Array.from(computeTrend(values).subarray(19, 42))).toEqual([
    0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0,
  ]);
});

test('keeps a constant series constant at its ends', () => {
  expect(Array.from(computeTrend([100, 100, 100]))).toEqual([100, 100, 100]);
});
