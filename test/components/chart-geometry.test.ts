import { scaleLinear } from 'd3-scale';

import { buildLinePath, getYearTicks } from '@/components/graphics/chart-geometry';
import { buildLatewoodPath } from '@/components/graphics/core-strip-path';

const countBands = (path) => path.split('Z').length - 1;

test('year ticks lie at round BC and AD years, without a year 0', () => {
  expect(getYearTicks(-600, 600, 3)).toEqual([
    { value: -499, label: '500 BC' },
    { value: 1, label: '1' },
    { value: 500, label: '500' },
  ]);
});

describe('a line of 8,000 values on 100 dp', () => {
  const values = new Array(8000).fill(1).with(4321, 77);
  const path = buildLinePath(values, 0, scaleLinear([0, 8000], [0, 100]), scaleLinear());

  test('has at most two points a dp, and its ends', () => {
    expect(path.split('L').length).toBeLessThanOrEqual(202);
  });

  test('keeps a single-year peak', () => {
    expect(path).toContain('54.0 77.0');
  });
});

test('a missing ring takes no space in a core strip', () => {
  expect(buildLatewoodPath([1000, 0, 1000], 0.01, 0, 18)).toBe(
    buildLatewoodPath([1000, 1000], 0.01, 0, 18),
  );
});

test('a core strip merges rings that are too narrow to see', () => {
  expect(countBands(buildLatewoodPath(new Array(1200).fill(1), 0.25, 0, 18))).toBe(400);
});
