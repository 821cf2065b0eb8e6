import { computeSegmentCorrelations } from '@/domain/crossdating/segment-correlations';

import { CLIMATE_MASTER, createWidths, getClimate } from './series';

const WIDTHS_UM = createWidths(getClimate(1440, 1589), 0.5, 2);

test('lays out a segment every 25 years and one at each end', () => {
  const segments = computeSegmentCorrelations(WIDTHS_UM, CLIMATE_MASTER, 1589);

  expect(segments.map(({ firstYear, lastYear, flag }) => [firstYear, lastYear, flag])).toEqual([
    [1442, 1491, null],
    [1450, 1499, null],
    [1475, 1524, null],
    [1500, 1549, null],
    [1525, 1574, null],
    [1538, 1587, null],
  ]);
});

test("has COFECHA's critical correlation for 50 years", () => {
  expect(computeSegmentCorrelations(WIDTHS_UM, CLIMATE_MASTER, 1589)[0]?.criticalR).toBeCloseTo(
    0.3281,
    4,
  );
});

test('shifts the segments before a missing ring one year earlier', () => {
  const widthsUm = WIDTHS_UM.filter((_, index) => index !== 75);

  const segments = computeSegmentCorrelations(widthsUm, CLIMATE_MASTER, 1589);

  expect([segments[0], segments.at(-1)]).toMatchObject([
    { bestShift: -1, flag: 'betterShift' },
    { bestShift: 0, flag: null },
  ]);
});

test('tests an overlap under 50 years as one segment', () => {
  expect(computeSegmentCorrelations(WIDTHS_UM.slice(-40), CLIMATE_MASTER, 1589)).toMatchObject([
    { firstYear: 1552, lastYear: 1587 },
  ]);
});

test('has no segment under 30 years of overlap', () => {
  expect(computeSegmentCorrelations(WIDTHS_UM, CLIMATE_MASTER, 1329)).toEqual([]);
});
