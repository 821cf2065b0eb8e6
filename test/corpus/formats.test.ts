import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { parseSeriesFile } from '@/domain/formats/read-series-file';
import type { ParsedSeries } from '@/domain/formats/types';
import { convertToMicrometres, splitIntoSegments } from '@/domain/formats/widths';
import { runToCompletion } from '@/domain/incremental';
import { MINIMUM_RING_COUNT } from '@/domain/samples/sample';
import type { WidthUnit } from '@/domain/units';
import { getCorpusDirectory } from '@test/support/corpus';

type WidthSummary = { ringCount: number; sumUm: number; firstUm: number; lastUm: number };

type ExpectedSeries = WidthSummary & {
  index: number;
  id: string | null;
  firstYear: number | null;
  lastYear?: number | null;
  firstYearSuffix?: string;
  astronomicalFirstYear?: number;
  gapYearCount?: number;
  segments?: (WidthSummary & { firstYear: number })[];
  chronologyType?: string;
  header?: Record<string, string | number>;
};

type ExpectedFile = {
  outcome: 'ok' | 'error';
  errorLines?: number[];
  unit?: WidthUnit | 'index';
  toleranceUmPerRing?: number;
  skippedBlockCount?: number;
  seriesCount: number;
  shortSeriesCount: number;
  totalRingCount: number;
  totalSumUm: number;
  series: ExpectedSeries[];
};

const formatsDirectory = join(getCorpusDirectory(), 'formats');
const expectedFiles: Record<string, ExpectedFile> = JSON.parse(
  readFileSync(join(formatsDirectory, 'expected.json'), 'utf8'),
);

function summarizeWidths(widthsUm: number[]) {
  return {
    ringCount: widthsUm.length,
    sumUm: widthsUm.reduce((sum, width) => sum + width, 0),
    firstUm: widthsUm[0]!,
    lastUm: widthsUm.at(-1)!,
  };
}

/** The expected years are as written in the file. */
function getAstronomicalFirstYear(expected: ExpectedSeries, format: string) {
  const { firstYear, lastYear = null } = expected;
  if (expected.astronomicalFirstYear !== undefined) return expected.astronomicalFirstYear;
  if (expected.firstYearSuffix === 'BC') return 1 - firstYear!;
  if (lastYear === null) return firstYear;
  const lastAstronomicalYear = format === 'heidelberg' && lastYear < 0 ? lastYear + 1 : lastYear;
  return lastAstronomicalYear - expected.ringCount + 1;
}

describe.each(Object.entries(expectedFiles))('%s', (path, expected) => {
  const format = path.split('/')[0]!;
  const bytes = readFileSync(join(formatsDirectory, path));
  const result = runToCompletion(parseSeriesFile(bytes, basename(path)));
  const toleranceUm = expected.toleranceUmPerRing ?? 0;

  function getWidthsUm(series: ParsedSeries, values = series.values) {
    const unit = series.unit ?? (expected.unit === 'index' ? 'µm' : expected.unit!);
    return convertToMicrometres(values, unit).filter((width) => width !== null);
  }

  test('is detected by its content', () => {
    expect(result.format).toBe(format);
  });

  test('reports errors on the expected lines', () => {
    const errorLines = result.errors.flatMap((error) => error.lineNumber ?? []);

    expect(result.errors.length > 0 ? 'error' : 'ok').toBe(expected.outcome);
    expect(errorLines).toEqual(expected.errorLines ?? []);
  });

  test('has the expected totals', () => {
    const widths = result.series.map((series) => getWidthsUm(series));
    const total = summarizeWidths(widths.flat());

    expect(widths).toHaveLength(expected.seriesCount);
    expect(widths.filter(({ length }) => length < MINIMUM_RING_COUNT)).toHaveLength(
      expected.shortSeriesCount,
    );
    expect(total.ringCount).toBe(expected.totalRingCount);
    expect(Math.abs(total.sumUm - expected.totalSumUm)).toBeLessThanOrEqual(
      toleranceUm * total.ringCount,
    );
  });

  if (expected.skippedBlockCount) {
    test('lists the skipped blocks', () => {
      const skippedBlocks = result.warnings.filter(({ code }) => code === 'skippedVariable');

      expect(skippedBlocks).toHaveLength(expected.skippedBlockCount!);
    });
  }

  for (const expectedSeries of expected.series) {
    test(`reads series ${expectedSeries.index}`, () => {
      const series = result.series[expectedSeries.index]!;
      const summary = summarizeWidths(getWidthsUm(series));
      const segments = splitIntoSegments(series).map(({ firstYear, values }) => ({
        firstYear,
        ...summarizeWidths(getWidthsUm(series, values)),
      }));

      expect(series).toMatchObject({
        id: expectedSeries.id,
        firstYear: getAstronomicalFirstYear(expectedSeries, format),
        chronologyType: expectedSeries.chronologyType ?? null,
        ...(expectedSeries.header && { species: expectedSeries.header.Species ?? null }),
      });
      expect(summary.ringCount).toBe(expectedSeries.ringCount);
      expect(series.values.length - summary.ringCount).toBe(expectedSeries.gapYearCount ?? 0);
      expect(segments.length > 1 ? segments : undefined).toEqual(expectedSeries.segments);
      expect(Math.abs(summary.firstUm - expectedSeries.firstUm)).toBeLessThanOrEqual(toleranceUm);
      expect(Math.abs(summary.lastUm - expectedSeries.lastUm)).toBeLessThanOrEqual(toleranceUm);
      expect(Math.abs(summary.sumUm - expectedSeries.sumUm)).toBeLessThanOrEqual(
        toleranceUm * summary.ringCount,
      );
    });
  }
});
