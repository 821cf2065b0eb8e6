import type { Incremental } from '../../incremental';
import { MAXIMUM_RING_COUNT } from '../../samples/sample';
import { createSeries } from '../create-series';
import { createSkippedTextWarning, type ParseError, WHOLE_FILE } from '../problems';
import { isYieldPoint } from '../source-lines';
import type { FormatReader, ParseResult, SourceFile, SourceLine } from '../types';
import { getCybisFirstYear, hasCybisSignature } from './cybis-header';
import { parseDecimal } from './numbers';

const COORDINATE = String.raw`(-?\d{1,9}(?:\.\d+)?)`;
const POINT = String.raw`${COORDINATE}\s*,\s*${COORDINATE}`;
const MARK_PATTERN = new RegExp(String.raw`^\s*(D?)\s*${POINT}(?:\s+${POINT})?\s*(#.*)?$`, 'i');
const SCALE_PATTERN = /^\s*SCALE\s+(\S+)/i;
const UNIT_PATTERN = /^\s*#All coordinates in (.*)/i;
/** A turn of more than 120° is a reversal; a radius that follows curved rays turns less. */
const REVERSAL_COSINE = -0.5;

type Point = { x: number; y: number };

/** One line of the path. At a sideways step the path arrives at one point and leaves from another. */
type Mark = {
  lineNumber: number;
  arrival: Point;
  departure: Point;
  kind: 'boundary' | 'gap' | 'waypoint';
  zeroRingCount: number;
};

/** CooRecorder coordinate file (.pos): points in mm, from bark to pith. */
export const posReader: FormatReader = {
  format: 'pos',
  matchesContent: (firstLines) =>
    hasCybisSignature(firstLines) &&
    firstLines.some(({ text }) => /coordinate file|^\s*D?-?\d+\.\d+,/i.test(text)),
  readSeries,
};

function* readSeries({ lines, fileName }: SourceFile, result: ParseResult): Incremental<void> {
  const headerLines: SourceLine[] = [];
  const marks: Mark[] = [];
  for (const [index, line] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    const mark = parseMark(line);
    const { text: token, lineNumber } = line;
    if (mark) {
      marks.push(mark);
    } else if (/^\s*#/.test(token) || SCALE_PATTERN.test(token)) {
      headerLines.push(line);
    } else if (headerLines.length === 0) {
      result.warnings.push(createSkippedTextWarning(token, lineNumber));
    } else {
      result.errors.push({ code: 'invalidCoordinate', token, lineNumber, seriesId: null });
      return;
    }
  }

  const error = findSettingError(headerLines) ?? findPathError(marks);
  if (error) {
    result.errors.push(error);
    return;
  }
  const values = measureRings(marks, result).reverse();
  for (const { lineNumber } of findReversals(marks)) {
    result.warnings.push({ code: 'pointOutOfOrder', lineNumber, seriesId: null });
  }
  result.series.push(
    createSeries({
      id: fileName?.replace(/\.[^.]*$/, '') || null,
      lineNumber: marks[0]?.lineNumber ?? 1,
      values,
      unit: 'mm',
      firstYear: getCybisFirstYear(headerLines, values.length),
    }),
  );
}

function parseMark({ text, lineNumber }: SourceLine): Mark | null {
  const match = MARK_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix, x, y, secondX = x, secondY = y, label = ''] = match;
  const innerKind = /#%gap/i.test(label) ? 'gap' : 'waypoint';
  return {
    lineNumber,
    arrival: { x: Number(x), y: Number(y) },
    departure: { x: Number(secondX), y: Number(secondY) },
    kind: prefix ? innerKind : 'boundary',
    zeroRingCount: Number(/\bZERO(\d+)/i.exec(label)?.[1] ?? 0),
  };
}

function findSettingError(headerLines: SourceLine[]): ParseError | null {
  const unsupportedLine = headerLines.find(({ text }) => {
    const scale = SCALE_PATTERN.exec(text)?.[1];
    const unit = UNIT_PATTERN.exec(text)?.[1];
    return scale ? parseDecimal(scale) !== 1 : unit && !/millimet|\bmm\b/i.test(unit);
  });
  if (unsupportedLine) {
    const { text, lineNumber } = unsupportedLine;
    return { code: 'unsupportedSetting', token: text.trim(), lineNumber, seriesId: null };
  }
  const statesUnit = headerLines.some(({ text }) => UNIT_PATTERN.test(text));
  return statesUnit ? null : { code: 'missingCoordinateUnit', ...WHOLE_FILE };
}

function findPathError(marks: Mark[]): ParseError | null {
  const boundaries = marks.filter((mark) => mark.kind === 'boundary');
  if (boundaries.length < 2) return { code: 'tooFewBoundaries', ...WHOLE_FILE };
  const ringCount = boundaries.reduce((count, mark) => count + 1 + mark.zeroRingCount, -1);
  return ringCount > MAXIMUM_RING_COUNT ? { code: 'tooManyRings', ringCount, ...WHOLE_FILE } : null;
}

/** Returns the widths in mm, youngest first. The stretch after an opening gap point is a crack. */
function measureRings(marks: Mark[], result: ParseResult): number[] {
  const widths: number[] = [];
  let previousMark: Mark | undefined;
  let isInCrack = false;
  let width = 0;
  for (const mark of marks.slice(marks.findIndex(({ kind }) => kind === 'boundary'))) {
    if (previousMark && !isInCrack) width += computeDistance(previousMark.departure, mark.arrival);
    if (previousMark && isInCrack && mark.kind !== 'gap') {
      const { lineNumber } = previousMark;
      result.warnings.push({ code: 'unpairedGapPoint', lineNumber, seriesId: null });
    }
    isInCrack = mark.kind === 'gap' && !isInCrack;
    if (mark.kind === 'boundary') {
      if (previousMark) widths.push(width);
      widths.push(...new Array<number>(mark.zeroRingCount).fill(0));
      width = 0;
    }
    previousMark = mark;
  }
  if (previousMark && previousMark.kind !== 'boundary') {
    const { lineNumber } = previousMark;
    result.warnings.push({ code: 'pointsAfterLastBoundary', lineNumber, seriesId: null });
  }
  return widths;
}

/** Returns the boundaries after which the path runs backwards, as it does around a misordered point. */
function findReversals(marks: Mark[]): Mark[] {
  const boundaries = marks.filter((mark) => mark.kind === 'boundary');
  return boundaries.filter(({ arrival, departure }, index) => {
    const from = boundaries[index - 1]?.departure;
    const to = boundaries[index + 1]?.arrival;
    if (!from || !to) return false;
    const dotProduct =
      (arrival.x - from.x) * (to.x - departure.x) + (arrival.y - from.y) * (to.y - departure.y);
    const lengthProduct = computeDistance(from, arrival) * computeDistance(departure, to);
    return dotProduct < REVERSAL_COSINE * lengthProduct;
  });
}

function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
