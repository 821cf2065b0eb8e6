'worklet';

import { computeMean, computeRobustMean } from './means';
import { findRuns, standardizeSeries } from './standardize';
import type { Chronology, DatedSeries, StandardizedSeries } from './types';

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

/** The deviations of all series in each year, from the first year of any to the last of any. */
function collectYears(seriesList: readonly StandardizedSeries[]): {
  firstYear: number;
  years: number[][];
} {
  const firstYear = Math.min(...seriesList.map((series) => series.firstYear));
  const endYear = Math.max(
    ...seriesList.map((series) => series.firstYear + series.deviations.length),
  );
  const years = Array.from({ length: endYear - firstYear }, (): number[] => []);
  for (const series of seriesList) {
    for (let index = 0; index < series.deviations.length; index++) {
      const deviation = series.deviations[index]!;
      if (!Number.isNaN(deviation)) years[series.firstYear - firstYear + index]!.push(deviation);
    }
  }
  return { firstYear, years };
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
  const { firstYear, years } = collectYears(runs);
  return {
    firstYear,
    deviations: new Float64Array(years.map((deviations) => computeMean(deviations))),
    sensitivity: computeMean(runs.map((run) => run.sensitivity)),
  };
}

/**
 * The robust mean of the trees, one chronology for each unbroken span, oldest first. Thinly
 * replicated years are scaled down to the variance of the others (Osborn et al. 1997).
 */
export function averageTrees(trees: readonly StandardizedSeries[]): Chronology[] {
  if (trees.length === 0) return [];
  const { firstYear, years } = collectYears(trees);
  return findRuns(years.length, (index) => years[index]!.length > 0).map(({ start, end }) => {
    const spanYears = years.slice(start, end);
    const spanTrees = trees.filter(
      (tree) =>
        tree.firstYear < firstYear + end &&
        tree.firstYear + tree.deviations.length > firstYear + start,
    );
    const sensitivity = computeMean(spanTrees.map((tree) => tree.sensitivity));
    const logDeviations = spanYears.map(
      (deviations) =>
        computeRobustMean(deviations) *
        Math.sqrt(computeSignalShare(deviations.length)) *
        sensitivity,
    );
    return {
      firstYear: firstYear + start,
      lastYear: firstYear + end - 1,
      indices: convertToIndices(logDeviations),
      sampleDepth: spanYears.map((deviations) => deviations.length),
      treeCount: spanTrees.length,
    };
  });
}

/** One chronology for each unbroken span of the series, oldest first. */
export function buildChronologies(seriesList: readonly DatedSeries[]): Chronology[] {
  return averageTrees(
    groupCoresByTree(seriesList).flatMap((cores) => standardizeTree(cores) ?? []),
  );
}
