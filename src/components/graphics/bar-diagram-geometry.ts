// The bar diagram as SVG paths, shared by the screens and the printed report.

import { scaleLinear } from 'd3-scale';

import type { ColorName } from '@/core/theme/colors';
import type { FellingDate } from '@/domain/felling/estimate-felling-date';
import { getTotalSpan, type Timber } from '@/domain/site-review/timber';

import type { SpanScale } from './SpanBar';
import { getYearTicks, type Scale } from './chart-geometry';

export const TIMBER_BAR_HEIGHT = 18;
export const BAR_SYMBOL_WIDTH = 20;

const TOP = 3.5;
const MIDDLE = TIMBER_BAR_HEIGHT / 2;
const BOTTOM = TIMBER_BAR_HEIGHT - TOP;
const HATCH_SPACING = 2.5;
const PITH_RADIUS = 3.5;
const BARK_WIDTH = 4.5;
const ARROW_LENGTH = 12;
/** Leaves room beyond the outermost years for a pith, a bark edge or an arrow. */
const MARGIN_FRACTIONS = { start: 0.02, end: 0.06 };

export type BarPart =
  'heartwood' | 'sapwood' | 'boundary' | 'pith' | 'barkEdge' | 'fellingRange' | 'earliestFelling';

export type BarShape = {
  path: string;
  fill: ColorName | null;
  stroke: ColorName;
  strokeWidth: number;
};

const toText = (coordinate: number): string => coordinate.toFixed(1);

function buildRectangle(left: number, right: number, top = TOP, bottom = BOTTOM): string {
  return `M${toText(left)} ${top}H${toText(right)}V${bottom}H${toText(left)}Z`;
}

function buildHatching(left: number, right: number): string {
  let path = '';
  for (let x = left + HATCH_SPACING; x < right; x += HATCH_SPACING) {
    path += `M${toText(x)} ${TOP}V${BOTTOM}`;
  }
  return path;
}

function buildWoodShape(path: string): BarShape {
  return { path, fill: 'earlywood', stroke: 'latewood', strokeWidth: 1 };
}

function buildMarkShape(path: string): BarShape {
  return { path, fill: 'foreground', stroke: 'surface', strokeWidth: 0.75 };
}

function buildFellingShape(path: string): BarShape {
  return { path, fill: null, stroke: 'chartSample', strokeWidth: 2 };
}

/** A mark at a single position uses `left` only. */
const PART_BUILDERS: Record<BarPart, (left: number, right: number) => BarShape> = {
  heartwood: (left, right) => buildWoodShape(buildRectangle(left, right)),
  sapwood: (left, right) =>
    buildWoodShape(buildRectangle(left, right) + buildHatching(left, right)),
  boundary: (left) => buildMarkShape(`M${toText(left)} ${TOP + 4}l-4.5 -7h9Z`),
  pith: (left) =>
    buildMarkShape(
      `M${toText(left - PITH_RADIUS)} ${MIDDLE}a${PITH_RADIUS} ${PITH_RADIUS} 0 1 0 0 -0.1Z`,
    ),
  barkEdge: (left) =>
    buildMarkShape(buildRectangle(left, left + BARK_WIDTH, 1, TIMBER_BAR_HEIGHT - 1)),
  fellingRange: (left, right) =>
    buildFellingShape(`M${toText(left)} ${MIDDLE - 4}v8m0 -4H${toText(right)}m0 -4v8`),
  earliestFelling: (left) =>
    buildFellingShape(`M${toText(left)} ${MIDDLE - 4}v8m0 -4h${ARROW_LENGTH}m-4 -4l4 4l-4 4`),
};

type PartSpan = { part: BarPart; startYear: number; endYear: number };

function listFellingSpans(date: FellingDate | null): PartSpan[] {
  if (date === null || date.kind === 'exact') return [];
  const startYear = date.earliestYear + 0.5;
  return date.kind === 'range'
    ? [{ part: 'fellingRange', startYear, endYear: date.latestYear + 0.5 }]
    : [{ part: 'earliestFelling', startYear, endYear: startYear }];
}

/** A ring covers its year ± 0.5. */
function listPartSpans(timber: Timber): PartSpan[] {
  const { pith, barkEdge, sapwoodRingCount, fellingDate } = timber;
  const [start, end] = [timber.startYear - 0.5, timber.endYear + 0.5];
  const boundary = end - (sapwoodRingCount ?? 0);
  const spans: PartSpan[] = [{ part: 'heartwood', startYear: start, endYear: boundary }];
  if (sapwoodRingCount) spans.push({ part: 'sapwood', startYear: boundary, endYear: end });
  if (sapwoodRingCount === 0) spans.push({ part: 'boundary', startYear: end, endYear: end });
  if (pith) spans.push({ part: 'pith', startYear: start, endYear: start });
  if (barkEdge) spans.push({ part: 'barkEdge', startYear: end, endYear: end });
  return [...spans, ...listFellingSpans(fellingDate)];
}

/** One scale for all bars of a diagram; `timbers` must not be empty. */
export function fitBarScale(timbers: readonly Timber[], tickCount: number): SpanScale {
  const { startYear, endYear } = getTotalSpan(timbers.flatMap(listPartSpans));
  const yearCount = endYear - startYear;
  return {
    startYear: startYear - MARGIN_FRACTIONS.start * yearCount,
    endYear: endYear + MARGIN_FRACTIONS.end * yearCount,
    ticks: getYearTicks(startYear, endYear, tickCount),
  };
}

export function createBarXScale({ startYear, endYear }: SpanScale, width: number): Scale {
  return scaleLinear([startYear, endYear], [0, width]);
}

/** The grid and the bar of one timber, in drawing order. */
export function buildBarShapes(timber: Timber, scale: SpanScale, width: number): BarShape[] {
  const xScale = createBarXScale(scale, width);
  const tickPaths = scale.ticks.map(
    ({ value }) => `M${toText(xScale(value))} 0v${TIMBER_BAR_HEIGHT}`,
  );
  const gridPath = `M0 ${MIDDLE}h${width}${tickPaths.join('')}`;
  return [
    { path: gridPath, fill: null, stroke: 'divider', strokeWidth: 1 },
    ...listPartSpans(timber).map(({ part, startYear, endYear }) =>
      PART_BUILDERS[part](xScale(startYear), xScale(endYear)),
    ),
  ];
}

const SYMBOL_POSITIONS: Partial<Record<BarPart, number>> = {
  boundary: 10,
  pith: 10,
  barkEdge: 8,
  earliestFelling: 4,
};

/** The symbols of the parts that occur in `timbers`, each BAR_SYMBOL_WIDTH wide. */
export function buildBarLegend(timbers: readonly Timber[]): { part: BarPart; shape: BarShape }[] {
  const usedParts = new Set(timbers.flatMap(listPartSpans).map(({ part }) => part));
  return (Object.keys(PART_BUILDERS) as BarPart[])
    .filter((part) => usedParts.has(part))
    .map((part) => ({
      part,
      shape: PART_BUILDERS[part](SYMBOL_POSITIONS[part] ?? 1.5, BAR_SYMBOL_WIDTH - 1.5),
    }));
}
