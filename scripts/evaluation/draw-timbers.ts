import type { DatedSeries } from '@/domain/chronology/types';

import { type DrawIndex, shuffleItems } from './random';

const MIN_RING_COUNT = 50;
const MAX_RING_COUNT = 90;

/** The last ring of a timber lies up to this many years before the felling year of its group. */
const MAX_LOST_RING_COUNT = 25;

/** The felling years that are tried before a site is skipped. */
const MAX_ATTEMPT_COUNT = 30;

type Timber = { widthsUm: number[]; expectedEndYear: number };

/** Null when the series does not cover the drawn years without a gap. */
function drawTimber(
  { firstYear, values }: DatedSeries,
  fellingYear: number,
  drawIndex: DrawIndex,
): Timber | null {
  const expectedEndYear = fellingYear - drawIndex(MAX_LOST_RING_COUNT + 1);
  const ringCount = MIN_RING_COUNT + drawIndex(MAX_RING_COUNT - MIN_RING_COUNT + 1);
  const start = expectedEndYear - ringCount + 1 - firstYear;
  if (start < 0) return null;
  const widthsUm = values.slice(start, start + ringCount).filter((value) => value !== null);
  return widthsUm.length === ringCount ? { widthsUm, expectedEndYear } : null;
}

/** Overlapping windows of timberCount different trees; null when the site has too few. */
export function drawTimbers(
  seriesList: DatedSeries[],
  timberCount: number,
  drawIndex: DrawIndex,
): Timber[] | null {
  if (seriesList.length < timberCount) return null;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const { firstYear, values } = seriesList[drawIndex(seriesList.length)]!;
    const fellingYear = firstYear + drawIndex(values.length);
    const timbersByTreeId = new Map<string, Timber>();
    for (const series of shuffleItems(seriesList, drawIndex)) {
      const timber = drawTimber(series, fellingYear, drawIndex);
      if (timber !== null) timbersByTreeId.set(series.treeId, timber);
      if (timbersByTreeId.size === timberCount) return [...timbersByTreeId.values()];
    }
  }
  return null;
}
