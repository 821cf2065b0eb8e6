import { buildChronologies } from '@/domain/chronology/build-chronologies';
import { buildChronologiesIncrementally } from '@/domain/chronology/build-chronologies-incrementally';
import { computeMean, computeRobustMean } from '@/domain/chronology/means';
import { fitSmoothingSpline } from '@/domain/chronology/smoothing-spline';
import { computePositionStatistics } from '@/domain/crossdating/position-statistics';
import { runToCompletion } from '@/domain/incremental';
import { buildMaster, buildMatchingWidths } from '@test/support/records';

const master = buildMaster();

function buildSeries(seed: number, firstYear: number, lastYear: number, treeId = `tree-${seed}`) {
  return { treeId, firstYear, values: buildMatchingWidths(master, firstYear, lastYear, seed) };
}

describe('buildChronologies', () => {
  test('recovers the signal that the trees share', () => {
    const seriesList = [2, 3, 4, 5, 6, 7, 8, 9].map((seed) => buildSeries(seed, 1400, 1599));

    const [chronology] = buildChronologies(seriesList);

    expect(computePositionStatistics(chronology!.indices, master, 1599)!.r).toBeGreaterThan(0.95);
  });

  test('removes the age trend and scales to 100', () => {
    const series = buildSeries(2, 1400, 1599);
    const values = series.values.map((width, index) => width * Math.exp(-index / 80));

    const { indices } = buildChronologies([{ ...series, values }])[0]!;

    expect(computeMean(indices.slice(0, 50))).toBeCloseTo(100, -1);
    expect(computeMean(indices.slice(-50))).toBeCloseTo(100, -1);
  });

  test('counts the cores of a tree once', () => {
    const [chronology] = buildChronologies([
      buildSeries(2, 1400, 1439, 'first'),
      buildSeries(3, 1400, 1439, 'first'),
      buildSeries(4, 1420, 1459, 'second'),
    ]);

    expect(chronology!.treeCount).toBe(2);
    expect(chronology!.sampleDepth).toEqual([1, 2, 1].flatMap((depth) => Array(20).fill(depth)));
  });

  test('gives one chronology for each unbroken span', () => {
    const chronologies = buildChronologies([
      buildSeries(2, 1500, 1559),
      buildSeries(3, 1400, 1498),
    ]);

    expect(chronologies).toMatchObject([
      { firstYear: 1400, lastYear: 1498, treeCount: 1 },
      { firstYear: 1500, lastYear: 1559, treeCount: 1 },
    ]);
  });

  test('leaves a gap year out of the sample depth', () => {
    const series = buildSeries(2, 1400, 1459);
    const values = series.values.map((width, index) => (index === 30 ? null : width));

    const [chronology] = buildChronologies([{ ...series, values }, buildSeries(3, 1400, 1459)]);

    expect(chronology!.sampleDepth.slice(29, 32)).toEqual([2, 1, 2]);
  });

  test('treats a missing ring as the narrowest ring of its series', () => {
    const series = buildSeries(2, 1400, 1459);
    const narrowestWidth = Math.min(...series.values);

    const withZero = buildChronologies([{ ...series, values: [...series.values, 0] }]);

    expect(withZero).toEqual(
      buildChronologies([{ ...series, values: [...series.values, narrowestWidth] }]),
    );
  });

  test.each([0, 1200])('gives no chronology for a series that is constant at %i', (width) => {
    expect(
      buildChronologies([{ treeId: 'a', firstYear: 1, values: Array(60).fill(width) }]),
    ).toEqual([]);
  });

  test('gives the same result incrementally', () => {
    const seriesList = [buildSeries(2, 1400, 1499), buildSeries(3, 1450, 1549)];

    expect(runToCompletion(buildChronologiesIncrementally(seriesList))).toEqual(
      buildChronologies(seriesList),
    );
  });

  test('gives the same result when the years are averaged in several steps', () => {
    const seriesList = Array.from({ length: 120 }, (_, seed) =>
      seed % 2 === 0 ? buildSeries(seed, 1400, 1499) : buildSeries(seed, 1520, 1619),
    );

    expect(runToCompletion(buildChronologiesIncrementally(seriesList))).toEqual(
      buildChronologies(seriesList),
    );
  });
});

test('the smoothing spline halves a wave of the cutoff length', () => {
  const wave = Float64Array.from({ length: 1001 }, (_, year) =>
    Math.cos((2 * Math.PI * year) / 50),
  );

  expect(fitSmoothingSpline(wave, 50)[500]).toBeCloseTo(0.5, 6);
});

test('the robust mean ignores an outlier', () => {
  expect(computeRobustMean([9, 10, 11, 9, 10, 11, 500])).toBeCloseTo(10, 6);
});
