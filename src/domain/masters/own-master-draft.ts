import { parseWholeNumberInput } from '../decimal-input';
import { MAXIMUM_ABSOLUTE_YEAR } from '../formats/limits';
import {
  createProjectDraft,
  type ProjectErrors,
  validateProjectDraft,
} from '../projects/project-draft';
import { computeDatedSpan, type YearSpan } from '../years';
import type { Master } from './master';
import type { OwnMasterMetadata } from './own-master';

export const ERAS = ['AD', 'BC'] as const;

/** `lastYear` is as typed, on the BC/AD scale. */
export type SpanDraft = { lastYear: string; era: (typeof ERAS)[number]; isSpanConfirmed: boolean };

/** The master form, with the coordinates as typed. */
export type OwnMasterDraft = Pick<Master, 'name' | 'species' | 'region' | 'sourceText'> &
  SpanDraft & { lat: string; lon: string };

export type SpanErrorCode = 'yearInvalid' | 'yearInFuture' | 'spanTooEarly' | 'spanUnconfirmed';

export type OwnMasterErrors = ProjectErrors & {
  species?: 'speciesMissing';
  sourceText?: 'sourceMissing';
  span?: SpanErrorCode;
};

/** `lastYear` is astronomical, or null when it is unknown. */
export function createSpanDraft(lastYear: number | null): SpanDraft {
  if (lastYear === null) return { lastYear: '', era: 'AD', isSpanConfirmed: false };
  return lastYear > 0
    ? { lastYear: String(lastYear), era: 'AD', isSpanConfirmed: false }
    : { lastYear: String(1 - lastYear), era: 'BC', isSpanConfirmed: false };
}

export function createOwnMasterDraft(master: Master): OwnMasterDraft {
  return {
    name: master.name,
    species: master.scientificName ?? master.species,
    region: master.region,
    sourceText: master.sourceText,
    lat: String(master.lat ?? ''),
    lon: String(master.lon ?? ''),
    ...createSpanDraft(master.lastYear),
    isSpanConfirmed: true,
  };
}

/** Null unless the typed year is a whole number from 1 up: the BC/AD scale has no year 0. */
export function getDraftSpan({ lastYear, era }: SpanDraft, yearCount: number): YearSpan | null {
  const year = parseWholeNumberInput(lastYear);
  if (year === null || year < 1) return null;
  return computeDatedSpan(era === 'AD' ? year : 1 - year, yearCount);
}

function findSpanError(
  span: YearSpan | null,
  isConfirmed: boolean,
  currentYear: number,
): SpanErrorCode | null {
  if (span === null) return 'yearInvalid';
  if (span.endYear > currentYear) return 'yearInFuture';
  if (span.startYear < -MAXIMUM_ABSOLUTE_YEAR) return 'spanTooEarly';
  return isConfirmed ? null : 'spanUnconfirmed';
}

/** `metadata` is null exactly when there are errors. */
export function validateOwnMasterDraft(
  draft: OwnMasterDraft,
  yearCount: number,
  currentYear: number,
): { metadata: OwnMasterMetadata | null; errors: OwnMasterErrors } {
  const { name, region, lat, lon } = draft;
  // The name and the coordinates follow the rules of a project's.
  const { fields, errors: siteErrors } = validateProjectDraft({
    ...createProjectDraft(null, region),
    name,
    lat,
    lon,
  });
  const species = draft.species.trim();
  const sourceText = draft.sourceText.trim();
  const span = getDraftSpan(draft, yearCount);
  const spanError = findSpanError(span, draft.isSpanConfirmed, currentYear);

  const errors: OwnMasterErrors = { ...siteErrors };
  if (species === '') errors.species = 'speciesMissing';
  if (sourceText === '') errors.sourceText = 'sourceMissing';
  if (spanError) errors.span = spanError;
  if (!fields || !span || Object.keys(errors).length > 0) return { metadata: null, errors };

  const location = { lat: fields.lat, lon: fields.lon };
  return {
    metadata: {
      name: fields.name,
      species,
      region,
      sourceText,
      ...location,
      firstYear: span.startYear,
    },
    errors,
  };
}
