import { computeOverlap } from '../crossdating/overlap';
import type { MasterSeries } from '../crossdating/types';

/**
 * The visible part of an overlay, as fractional 0-based ring indices of the sample, so that a
 * shift of the sample keeps the same rings in view.
 */
export type Viewport = { start: number; end: number };

const INITIAL_YEAR_COUNT = 56;
export const MINIMUM_VIEWPORT_LENGTH = 10;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** The last 56 overlapping years, or the whole overlap when it is shorter. */
export function getInitialViewport(
  ringCount: number,
  series: MasterSeries,
  endYear: number,
): Viewport {
  const { sampleStart, yearCount } = computeOverlap(ringCount, series, endYear);
  const end = sampleStart + yearCount - 1;
  return { start: end - Math.min(INITIAL_YEAR_COUNT, yearCount) + 1, end };
}

function placeViewport(start: number, length: number, ringCount: number): Viewport {
  const clampedStart = clamp(start, 0, ringCount - 1 - length);
  return { start: clampedStart, end: clampedStart + length };
}

/** `fraction` is in viewport lengths; a positive one moves towards the last ring. */
export function panViewport(
  { start, end }: Viewport,
  fraction: number,
  ringCount: number,
): Viewport {
  return placeViewport(start + fraction * (end - start), end - start, ringCount);
}

/** A `scale` above 1 zooms in. The ring at `focalFraction` of the viewport stays in place. */
export function zoomViewport(
  { start, end }: Viewport,
  scale: number,
  focalFraction: number,
  ringCount: number,
): Viewport {
  const length = clamp((end - start) / scale, MINIMUM_VIEWPORT_LENGTH, ringCount - 1);
  return placeViewport(
    start + clamp(focalFraction, 0, 1) * (end - start - length),
    length,
    ringCount,
  );
}
