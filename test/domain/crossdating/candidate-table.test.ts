import * as fc from 'fast-check';

import { computeCandidateTable } from '@/domain/crossdating/candidate-table';

import { CLIMATE_MASTER, createNoise, createWidths, getClimate } from './series';
import { computeReferenceTable } from '../../../scripts/benchmarks/reference-table';

const WIDTHS_UM = createWidths(getClimate(1450, 1589), 0.7, 2);

test('equals the per-position reference for any lengths, with zero widths and ties', () => {
  const length = fc.integer({ min: 30, max: 300 });
  fc.assert(
    fc.property(
      fc.nat(),
      length,
      length,
      fc.integer({ min: -300, max: 1900 }),
      (seed, ringCount, yearCount, firstYear) => {
        const widthsUm = createWidths(createNoise(seed, ringCount)).map((width) =>
          width < 600 ? 0 : width - (width % 50),
        );
        const master = { firstYear, indices: createWidths(createNoise(seed + 1, yearCount)) };

        expect(computeCandidateTable(widthsUm, master, null)).toEqual(
          computeReferenceTable(widthsUm, master).map((row) => ({
            ...row,
            r: expect.closeTo(row.r, 9),
            t: expect.closeTo(row.t, 9),
          })),
        );
      },
    ),
    { numRuns: 40 },
  );
});

test('ranks the true end year first', () => {
  expect(computeCandidateTable(WIDTHS_UM, CLIMATE_MASTER, null)[0]).toMatchObject({
    endYear: 1589,
    overlap: 140,
  });
});

test('appends an estimated year that ranks below the top 10', () => {
  const table = computeCandidateTable(WIDTHS_UM, CLIMATE_MASTER, 1590);

  expect(table.slice(10).map((row) => row.endYear)).toEqual([1590]);
});

test.each([
  ['is in the top 10', 1589],
  ['overlaps by 29 years', 1329],
  ['lies outside the master', 900],
])('adds no row for an estimated year that %s', (_, endYear) => {
  expect(computeCandidateTable(WIDTHS_UM, CLIMATE_MASTER, endYear)).toHaveLength(10);
});

test('tests exactly one position for 30 rings on 30 years', () => {
  const master = { firstYear: 1301, indices: CLIMATE_MASTER.indices.slice(0, 30) };

  expect(computeCandidateTable(WIDTHS_UM.slice(0, 30), master, null)).toMatchObject([
    { endYear: 1330, overlap: 30 },
  ]);
});

test('is empty for a master of 29 years', () => {
  const master = { firstYear: 1301, indices: CLIMATE_MASTER.indices.slice(0, 29) };

  expect(computeCandidateTable(WIDTHS_UM, master, null)).toEqual([]);
});

test.each([0, 1230])('is empty for a constant width of %d', (width) => {
  expect(computeCandidateTable(new Array(60).fill(width), CLIMATE_MASTER, null)).toEqual([]);
});

test('skips the positions where the master is constant', () => {
  const indices = [...CLIMATE_MASTER.indices.slice(0, 100), ...new Array(200).fill(99)];

  const table = computeCandidateTable(WIDTHS_UM, { firstYear: 1301, indices }, 1590);

  expect(table.map((row) => row.endYear)).not.toContain(1590);
});

test('keeps t finite for an exact copy', () => {
  const [best] = computeCandidateTable(createWidths(getClimate(1450, 1589)), CLIMATE_MASTER, null);

  expect(best?.t).toBeCloseTo(8185.3, 1);
});
