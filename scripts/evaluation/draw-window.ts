import type { DatedSeries } from '@/domain/chronology/types';

import type { SampleCase } from './cases';
import type { DrawIndex } from './random';

/** An error is made at least this far from the ends, in the most extreme of a few drawn rings. */
const ERROR_MARGIN_RINGS = 20;
const ERROR_CANDIDATE_COUNT = 5;

export type Window = Pick<SampleCase, 'widthsUm' | 'expectedEndYear' | 'expectedRingError'>;

/** Null when no series has ringCount rings up to lastYear, or the drawn window has a gap. */
export function drawWindow(
  seriesList: DatedSeries[],
  ringCount: number,
  lastYear: number,
  drawIndex: DrawIndex,
): Window | null {
  const candidates = seriesList
    .map(({ firstYear, values }) => ({
      firstYear,
      values: values.slice(0, Math.max(0, lastYear + 1 - firstYear)),
    }))
    .filter(({ values }) => values.length >= ringCount);
  if (candidates.length === 0) return null;
  const { firstYear, values } = candidates[drawIndex(candidates.length)]!;
  const start = drawIndex(values.length - ringCount + 1);
  const widthsUm = values.slice(start, start + ringCount).filter((value) => value !== null);
  if (widthsUm.length < ringCount) return null;
  return { widthsUm, expectedEndYear: firstYear + start + ringCount - 1 };
}

/** Removes a narrow ring or splits a wide one. */
export function addRingError(window: Window, drawIndex: DrawIndex): Window {
  const widthsUm = [...window.widthsUm];
  const indicesByWidth = Array.from(
    { length: ERROR_CANDIDATE_COUNT },
    () => ERROR_MARGIN_RINGS + drawIndex(widthsUm.length - 2 * ERROR_MARGIN_RINGS),
  ).sort((first, second) => widthsUm[first]! - widthsUm[second]!);
  const kind = drawIndex(2) === 0 ? 'missingRing' : 'falseRing';
  const ringIndex = indicesByWidth.at(kind === 'missingRing' ? 0 : -1)!;
  const width = widthsUm[ringIndex]!;
  const innerWidth = Math.round((width * (30 + drawIndex(41))) / 100);
  widthsUm.splice(ringIndex, 1, ...(kind === 'falseRing' ? [innerWidth, width - innerWidth] : []));
  return { ...window, widthsUm, expectedRingError: { kind, ringIndex } };
}
