import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { formatYear } from '@/domain/years';

export type Scale = ScaleLinear<number, number>;
export type Tick = { value: number; label: string };

export function getNumberTicks(scale: Scale, count: number): Tick[] {
  return scale.ticks(count).map((value) => ({ value, label: String(value) }));
}

/** Ticks at round BC/AD years; `value` is astronomical, so 500 BC lies at -499. */
export function getYearTicks(startYear: number, endYear: number, count: number): Tick[] {
  return scaleLinear([startYear, endYear], [0, 1])
    .ticks(count)
    .filter(Number.isInteger)
    .map((roundYear) => (roundYear <= 0 ? roundYear + 1 : roundYear))
    .filter((year) => year <= endYear)
    .map((year) => ({ value: year, label: formatYear(year) }));
}

export function getExtent(values: ArrayLike<number>): [number, number] {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  return [minimum, maximum];
}

/**
 * The indices to draw: all of them, or the lowest and highest value of each bucket when the series
 * has more values than the chart has room for. Peaks survive, and the path stays short.
 */
function selectVisibleIndices(values: ArrayLike<number>, bucketCount: number): number[] {
  const bucketSize = Math.ceil(values.length / Math.max(1, bucketCount));
  const indices = new Set([0]);
  for (let start = 0; start < values.length; start += bucketSize) {
    let lowest = start;
    let highest = start;
    for (let index = start + 1; index < Math.min(start + bucketSize, values.length); index++) {
      if (values[index]! < values[lowest]!) lowest = index;
      if (values[index]! > values[highest]!) highest = index;
    }
    indices.add(Math.min(lowest, highest)).add(Math.max(lowest, highest));
  }
  return [...indices.add(values.length - 1)];
}

/** A polyline through `values`, of which the first lies at `firstX` and each next one a unit on. */
export function buildLinePath(
  values: ArrayLike<number>,
  firstX: number,
  xScale: Scale,
  yScale: Scale,
): string {
  if (values.length === 0) return '';
  const pixelWidth = xScale(firstX + values.length) - xScale(firstX);
  const points = selectVisibleIndices(values, Math.ceil(pixelWidth)).map(
    (index) => `${xScale(firstX + index).toFixed(1)} ${yScale(values[index]!).toFixed(1)}`,
  );
  return `M${points.join('L')}`;
}

/** Closes a path from buildLinePath down to the bottom of the chart. */
export function buildAreaPath(linePath: string, xScale: Scale, yScale: Scale): string {
  const [baselineY] = yScale.range();
  return `${linePath}V${baselineY}H${xScale.range()[0]}Z`;
}
