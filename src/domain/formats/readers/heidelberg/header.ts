import type { ParseError, ParseWarning, ProblemLocation } from '../../problems';
import type { ParsedSeries, SourceLine } from '../../types';
import { parseInteger, parseSapwoodRingCount } from '../numbers';

/** Tells a real count of 0 sapwood rings from the 0 that other programs write for "none seen". */
export const HEARTWOOD_BOUNDARY_COMMENT = 'Ends at the heartwood/sapwood boundary';

const BARK_EDGE_PATTERN = /^WK[ELFSX]$/i;

/** The non-empty values of a block, by lower-case key. */
export type Header = Map<string, SourceLine>;

export function addHeaderField(header: Header, { text, lineNumber }: SourceLine): void {
  const separatorIndex = text.indexOf('=');
  const value = text.slice(separatorIndex + 1).trim();
  if (separatorIndex < 0 || value === '') return;
  header.set(text.slice(0, separatorIndex).trim().toLowerCase(), { text: value, lineNumber });
}

export function getField(header: Header, key: string): string {
  return header.get(key.toLowerCase())?.text ?? '';
}

function hasRelativeYears(header: Header): boolean {
  return /^(un|rel)/i.test(getField(header, 'Dated'));
}

/** Calendar years have no year 0, so -1 is 1 BC. */
function getYear(header: Header, key: 'DateBegin' | 'DateEnd'): number | null {
  const year = parseInteger(getField(header, key));
  return year !== null && year < 0 && !hasRelativeYears(header) ? year + 1 : year;
}

/** Returns `Length`, or without it the span of the two dates. */
export function getRingCount(header: Header): number | null {
  if (header.has('length')) return parseInteger(getField(header, 'Length'));
  const firstYear = getYear(header, 'DateBegin');
  const lastYear = getYear(header, 'DateEnd');
  return firstYear !== null && lastYear !== null ? lastYear - firstYear + 1 : null;
}

export function findLengthError(header: Header, seriesId: string | null): ParseError | null {
  const length = header.get('length');
  if (!length || /^\d+$/.test(length.text)) return null;
  const { text: token, lineNumber } = length;
  return { code: 'invalidHeaderField', field: 'Length', token, lineNumber, seriesId };
}

export function findHeaderWarnings(
  header: Header,
  ringCount: number,
  location: ProblemLocation,
): ParseWarning[] {
  const warnings: ParseWarning[] = [];
  for (const field of ['DateBegin', 'DateEnd', 'SapWoodRings']) {
    const token = getField(header, field);
    if (/\d/.test(token) && parseInteger(token) === null) {
      warnings.push({ code: 'ignoredHeaderField', field, token, ...location });
    }
  }
  const firstYear = getYear(header, 'DateBegin');
  if (firstYear !== null && firstYear !== getFirstYear(header, ringCount)) {
    warnings.push({ code: 'conflictingYears', ...location });
  }
  return warnings;
}

function getFirstYear(header: Header, ringCount: number): number | null {
  const lastYear = getYear(header, 'DateEnd');
  return lastYear === null ? getYear(header, 'DateBegin') : lastYear - ringCount + 1;
}

export function getMetadata(header: Header, ringCount: number): Partial<ParsedSeries> {
  const endsAtBoundary = getField(header, 'Comment') === HEARTWOOD_BOUNDARY_COMMENT;
  return {
    firstYear: getFirstYear(header, ringCount),
    hasRelativeYears: hasRelativeYears(header),
    species: getField(header, 'Species') || getField(header, 'SpeciesName') || null,
    pith: /^[P1]$/i.test(getField(header, 'Pith')),
    barkEdge:
      BARK_EDGE_PATTERN.test(getField(header, 'WaldKante')) ||
      /^B$/i.test(getField(header, 'Bark')),
    sapwoodRingCount:
      parseSapwoodRingCount(getField(header, 'SapWoodRings')) ?? (endsAtBoundary ? 0 : null),
  };
}
