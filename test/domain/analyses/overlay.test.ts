import { buildOverlay } from '@/domain/analyses/overlay';
import { getInitialViewport, panViewport, zoomViewport } from '@/domain/analyses/viewport';
import { buildMaster, buildMatchingWidths } from '@test/support/records';

const MASTER = buildMaster();
const WIDTHS_UM = buildMatchingWidths(MASTER, 1450, 1589);

describe('buildOverlay', () => {
  test('starts both indexed curves two years after the first ring', () => {
    const { sample, master } = buildOverlay(WIDTHS_UM, MASTER, 1589, 'indices');

    expect([sample.firstYear, sample.values.length]).toEqual([1452, 136]);
    expect([master.firstYear, master.values.length]).toEqual([1452, 136]);
  });

  test('cuts the master to the shared years', () => {
    const { master } = buildOverlay(WIDTHS_UM, MASTER, 1139, 'widths');

    expect([master.firstYear, master.values.length]).toEqual([1100, 40]);
  });

  test('scales the master to the mean width of the sample', () => {
    const series = { firstYear: 1, indices: [50, 100, 150] };

    const { master } = buildOverlay([1000, 2000, 3000], series, 3, 'widths');

    expect([...master.values]).toEqual([1000, 2000, 3000]);
  });

  test('joins consecutive intervals of the same direction and skips the others', () => {
    const series = { firstYear: 11, indices: [5, 6, 4, 3, 3, 9] };

    const { agreementSpans } = buildOverlay([1, 2, 1, 2, 2, 3], series, 16, 'widths');

    expect(agreementSpans).toEqual([
      { startYear: 11, endYear: 13 },
      { startYear: 15, endYear: 16 },
    ]);
  });

  test('leaves the index of a zero width out of the value range', () => {
    const overlay = buildOverlay(WIDTHS_UM.with(70, 0), MASTER, 1589, 'indices');

    expect(overlay.sample.values[68]).toBeLessThan(0);
    expect(overlay.valueRange[0]).toBeGreaterThan(3.5);
    expect(overlay.hasClippedValues).toBe(true);
  });
});

describe('viewport', () => {
  test.each([
    ['the last 56 rings of a full overlap', 1589, { start: 84, end: 139 }],
    ['the last 56 shared years when the sample outlasts the master', 2005, { start: 64, end: 119 }],
    ['all of a shorter overlap', 1139, { start: 100, end: 139 }],
  ])('opens on %s', (_, endYear, expectedViewport) => {
    expect(getInitialViewport(140, MASTER, endYear)).toEqual(expectedViewport);
  });

  test.each([
    [-0.5, { start: 20, end: 60 }],
    [-5, { start: 0, end: 40 }],
    [5, { start: 99, end: 139 }],
  ])('pans by %d lengths within the sample', (fraction, expectedViewport) => {
    expect(panViewport({ start: 40, end: 80 }, fraction, 140)).toEqual(expectedViewport);
  });

  test.each([
    [2, { start: 45, end: 65 }],
    [100, { start: 47.5, end: 57.5 }],
    [0.01, { start: 0, end: 139 }],
  ])('zooms by %d around the focal ring, within its limits', (scale, expectedViewport) => {
    expect(zoomViewport({ start: 40, end: 80 }, scale, 0.25, 140)).toEqual(expectedViewport);
  });
});
