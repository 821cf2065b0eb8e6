'worklet';

import { computeMean, computeRobustMean } from './means';
import { findRuns, standardizeSeries } from './standardize';
import type { Chronology, DatedSeries, StandardizedSeries, YearMean } from './types';
import type { YearSpan } from '../years';

/** The typical correlation between two trees of one site. */
const INTER_TREE_CORRELATION = 0.4;

/** The share of common signal in the variance of a mean of trees (Wigley et al. 1984). */
export function computeSignalShare(treeCount: number): number {
  return (treeCount * INTER_TREE_CORRELATION) / (1 + (treeCount - 1) * INTER_TREE_CORRELATION);
}

/** Converts deviations of log widths to whole-number indices of at least 1, with a mean of 100. */
export function convertToIndices(logDeviations: readonly number[]): number[] {
  const ratios = logDeviations.map((deviation) => Math.exp(deviation));
  const meanRatio = computeMean(ratios);
  return ratios.map((ratio) => Math.max(1, Math.round((100 * ratio) / meanRatio)));
}

/** From the first year of any series to the last year of any. */
export function getSeriesSpan(seriesList: readonly StandardizedSeries[]): YearSpan {
  return {
    startYear: Math.min(...seriesList.map((series) => series.firstYear)),
    endYear: Math.max(
      ...seriesList.map((series) => series.firstYear + series.deviations.length - 1),
    ),
  };
}

/** The deviations of all series in each year of the span. */
function collectYears(
  seriesList: readonly StandardizedSeries[],
  { startYear, endYear }: YearSpan,
): number[][] {
  const years = Array.from({ length: endYear - startYear + 1 }, (): number[] => []);
  for (const { firstYear, deviations } of seriesList) {
    const lastYear = Math.min(endYear, firstYear + deviations.length - 1);
    for (let year = Math.max(startYear, firstYear); year <= lastYear; year++) {
      const deviation = deviations[year - firstYear]!;
      if (!Number.isNaN(deviation)) years[year - startYear]!.push(deviation);
    }
  }
  return years;
}

/** The cores of each tree, in the order of first appearance. */
export function groupCoresByTree(seriesList: readonly DatedSeries[]): DatedSeries[][] {
  const coresByTree = new Map<string, DatedSeries[]>();
  for (const series of seriesList) {
    coresByTree.set(series.treeId, [...(coresByTree.get(series.treeId) ?? []), series]);
  }
  return Array.from(coresByTree.values());
}

/** The mean of the standardized cores of one tree; null when none carries a signal. */
export function standardizeTree(cores: readonly DatedSeries[]): StandardizedSeries | null {
  const runs = cores.flatMap((core) => standardizeSeries(core));
  if (runs.length <= 1) return runs[0] ?? null;
  const span = getSeriesSpan(runs);
  const years = collectYears(runs, span);
  return {
    firstYear: span.startYear,
    deviations: new Float64Array(years.map((deviations) => computeMean(deviations))),
    sensitivity: computeMean(runs.map((run) => run.sensitivity)),
  };
}

/**
 * The robust mean of the trees in each year of the span. Thinly replicated years are scaled down
 * to the variance of the others (Osborn et al. 1997).
 */
export function averageYears(trees: readonly StandardizedSeries[], span: YearSpan): YearMean[] {
  return collectYears(trees, span).map((deviations) => ({
    deviation: computeRobustMean(deviations) * Math.sqrt(computeSignalShare(deviations.length)),
    treeCount: deviations.length,
  }));
}

/** One chronology for each unbroken run of yearMeans, which cover the span of the trees. */
export function assembleChronologies(
  trees: readonly StandardizedSeries[],
  yearMeans: readonly YearMean[],
): Chronology[] {
  const { startYear } = getSeriesSpan(trees);
  return findRuns(yearMeans.length, (index) => yearMeans[index]!.treeCount > 0).map(
    ({ start, end }) => {
      const runMeans = yearMeans.slice(start, end);
      const runTrees = trees.filter(
        (tree) =>
          tree.firstYear < startYear + end &&
          tree.firstYear + tree.deviations.length > startYear + start,
      );
      const sensitivity = computeMean(runTrees.map((tree) => tree.sensitivity));
      return {
        firstYear: startYear + start,
        lastYear: startYear + end - 1,
        indices: convertToIndices(runMeans.map(({ deviation }) => deviation * sensitivity)),
        sampleDepth: runMeans.map(({ treeCount }) => treeCount),
        treeCount: runTrees.length,
      };
    },
  );
}

/** The mean of the trees, one chronology for each unbroken span, oldest first. */
export function averageTrees(trees: readonly StandardizedSeries[]): Chronology[] {
  if (trees.length === 0) return [];
  return assembleChronologies(trees, averageYears(trees, getSeriesSpan(trees)));
}

/** One chronology for each unbroken span of the series, oldest first. */
export function buildChronologies(seriesList: readonly DatedSeries[]): Chronology[] {
  return averageTrees(
    groupCoresByTree(seriesList).flatMap((cores) => standardizeTree(cores) ?? []),
  );
}
