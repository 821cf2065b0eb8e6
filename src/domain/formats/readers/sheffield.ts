import type { Incremental } from '../../incremental';
import { createSeries } from '../create-series';
import type { ParseError } from '../problems';
import { isYieldPoint } from '../source-lines';
import type { FormatReader, ParsedSeries, ParseResult, SourceFile, SourceLine } from '../types';
import { convertNegativeToGap, parseInteger, parseSapwoodRingCount } from './numbers';

/** 1-based position of each item in the header. */
const ITEM_NUMBERS = {
  title: 1,
  ringCount: 2,
  dateType: 3,
  firstYear: 4,
  dataType: 5,
  sapwoodRingCount: 6,
  edge: 7,
  pith: 11,
  shortId: 18,
  species: 20,
  variable: 22,
};
const HEADER_LINE_COUNT = 22;
/** AD 1 is written as 10001. */
const YEAR_OFFSET = 10_000;

type Header = SourceLine[];

/** Sheffield format (.d): one series, one item a line. */
export const sheffieldReader: FormatReader = {
  format: 'sheffield',
  matchesContent: (firstLines) => findTitleIndex(firstLines) >= 0,
  readSeries,
};

/** The title precedes a ring count, "A" or "R", a year and a one-letter data type. */
function findTitleIndex(lines: SourceLine[]): number {
  const items = lines.slice(0, HEADER_LINE_COUNT).map((line) => line.text.trim());
  return items.findIndex((_, index) =>
    /^\d+\n[AR]\n-?\d+\n[A-Z?]$/i.test(items.slice(index + 1, index + 5).join('\n')),
  );
}

/** Returns "" for an unknown item. */
function getItem(header: Header, name: keyof typeof ITEM_NUMBERS): string {
  const text = header[ITEM_NUMBERS[name] - 1]?.text.trim() ?? '';
  return text === '?' ? '' : text;
}

function* readSeries({ lines }: SourceFile, result: ParseResult): Incremental<void> {
  const titleIndex = findTitleIndex(lines);
  const header = lines.slice(titleIndex, titleIndex + HEADER_LINE_COUNT);
  const id = getItem(header, 'shortId') || getItem(header, 'title') || null;
  const location = { lineNumber: header[0]?.lineNumber ?? 1, seriesId: id };

  const variable = getItem(header, 'variable');
  if (!/^[A-Z]?$/i.test(variable)) {
    result.errors.push({ code: 'incompleteHeader', ...location });
    return;
  }
  if (!/^D?$/i.test(variable)) {
    result.warnings.push({ code: 'skippedVariable', variable, ...location });
    return;
  }

  const values = yield* readWidths(lines.slice(titleIndex + HEADER_LINE_COUNT), header, id);
  if (Array.isArray(values)) {
    const { lineNumber } = location;
    result.series.push(createSeries({ id, lineNumber, values, ...getMetadata(header) }));
  } else {
    result.errors.push(values);
  }
}

/** The widths end at the first line of text: in a mean, the "H" of its first block of counts. */
function* readWidths(
  lines: SourceLine[],
  header: Header,
  seriesId: string | null,
): Incremental<ParsedSeries['values'] | ParseError> {
  const expectedCount = Number(getItem(header, 'ringCount'));
  const widths: ParsedSeries['values'] = [];
  for (const [index, { text, lineNumber }] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    const token = text.trim();
    const width = parseInteger(token);
    if (width === null && (index >= expectedCount || /^[HRF]$/i.test(token))) break;
    if (width === null) return { code: 'invalidWidth', token, lineNumber, seriesId };
    widths.push(convertNegativeToGap(width));
  }
  if (widths.length === expectedCount) return widths;
  const lineNumber = header[ITEM_NUMBERS.ringCount - 1]?.lineNumber ?? null;
  const actualCount = widths.length;
  return { code: 'ringCountMismatch', expectedCount, actualCount, lineNumber, seriesId };
}

function getMetadata(header: Header): Partial<ParsedSeries> {
  const isRaw = !/^[WXTCM]$/i.test(getItem(header, 'dataType'));
  const hasRelativeYears = /^R$/i.test(getItem(header, 'dateType'));
  return {
    unit: '0.01mm',
    firstYear: Number(getItem(header, 'firstYear')) - (hasRelativeYears ? 0 : YEAR_OFFSET),
    hasRelativeYears,
    isChronology: !isRaw,
    species: getItem(header, 'species') || null,
    pith: isRaw && /^C$/i.test(getItem(header, 'pith')),
    barkEdge: isRaw && /^[YWS]$/i.test(getItem(header, 'edge')),
    sapwoodRingCount: isRaw ? parseSapwoodRingCount(getItem(header, 'sapwoodRingCount')) : null,
  };
}
