import type { Incremental } from '../incremental';
import { averageTrees, groupCoresByTree, standardizeTree } from './build-chronologies';
import type { Chronology, DatedSeries } from './types';

/** buildChronologies for the app's JavaScript thread: yields after each tree. */
export function* buildChronologiesIncrementally(
  seriesList: readonly DatedSeries[],
): Incremental<Chronology[]> {
  const trees = [];
  for (const cores of groupCoresByTree(seriesList)) {
    const tree = standardizeTree(cores);
    if (tree !== null) trees.push(tree);
    yield;
  }
  return averageTrees(trees);
}
