import type { Incremental } from '../incremental';
import {
  assembleChronologies,
  averageYears,
  getSeriesSpan,
  groupCoresByTree,
  standardizeTree,
} from './build-chronologies';
import type { Chronology, DatedSeries, YearMean } from './types';

/** About this many ring values, of all trees together, are averaged in one step. */
const STEP_VALUE_COUNT = 10_000;

/** buildChronologies for the app's JavaScript thread: yields after each tree and block of years. */
export function* buildChronologiesIncrementally(
  seriesList: readonly DatedSeries[],
): Incremental<Chronology[]> {
  const trees = [];
  for (const cores of groupCoresByTree(seriesList)) {
    const tree = standardizeTree(cores);
    if (tree !== null) trees.push(tree);
    yield;
  }
  if (trees.length === 0) return [];

  const span = getSeriesSpan(trees);
  const blockYearCount = Math.ceil(STEP_VALUE_COUNT / trees.length);
  const yearMeans: YearMean[] = [];
  for (let startYear = span.startYear; startYear <= span.endYear; startYear += blockYearCount) {
    const endYear = Math.min(span.endYear, startYear + blockYearCount - 1);
    yearMeans.push(...averageYears(trees, { startYear, endYear }));
    yield;
  }
  return assembleChronologies(trees, yearMeans);
}
