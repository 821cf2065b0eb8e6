import { markPaddingAsGaps } from '../../../scripts/library/padding';

test('ten zeros in a row become gap years', () => {
  const values = [120, ...new Array(10).fill(0), 90];

  expect(markPaddingAsGaps(values)).toEqual([120, ...new Array(10).fill(null), 90]);
});

test('a shorter run of zeros stays as missing rings', () => {
  expect(markPaddingAsGaps([120, 0, 0, 0, 90])).toEqual([120, 0, 0, 0, 90]);
});
