import { createSeries } from '@/domain/formats/create-series';
import { convertToMicrometres, splitIntoSegments } from '@/domain/formats/widths';

describe('convertToMicrometres', () => {
  test('gives whole numbers despite floating point', () => {
    expect(convertToMicrometres([2.01, 0], 'mm')).toEqual([2010, 0]);
  });

  test('rounds half up', () => {
    expect(convertToMicrometres([0.5005, 0.0004, 1.0015], 'mm')).toEqual([501, 0, 1002]);
  });

  test('keeps gap years', () => {
    expect(convertToMicrometres([130.22, null, 5], '0.01mm')).toEqual([1302, null, 50]);
  });
});

describe('splitIntoSegments', () => {
  const series = createSeries({
    id: 'A',
    lineNumber: 1,
    values: [1, 0, null, null, 3, null, 4, 5],
    firstYear: -1,
    pith: true,
    barkEdge: true,
    sapwoodRingCount: 3,
  });

  test('splits at gap years, not at zeros, and keeps the years', () => {
    expect(splitIntoSegments(series)).toMatchObject([
      { values: [1, 0], firstYear: -1, startIndex: 0 },
      { values: [3], firstYear: 3, startIndex: 4 },
      { values: [4, 5], firstYear: 5, startIndex: 6 },
    ]);
  });

  test('leaves the pith on the first segment, and sapwood and bark on the last', () => {
    expect(splitIntoSegments(series)).toMatchObject([
      { pith: true, barkEdge: false, sapwoodRingCount: null },
      { pith: false, barkEdge: false, sapwoodRingCount: null },
      { pith: false, barkEdge: true, sapwoodRingCount: 2 },
    ]);
  });
});
