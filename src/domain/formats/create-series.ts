import type { ParsedSeries } from './types';

type RequiredFields = Pick<ParsedSeries, 'id' | 'lineNumber' | 'values'>;

/** Fills in every field that a format does not state. */
export function createSeries(fields: RequiredFields & Partial<ParsedSeries>): ParsedSeries {
  return {
    proposedId: fields.id,
    unit: null,
    firstYear: null,
    hasRelativeYears: false,
    isChronology: false,
    chronologyType: null,
    sampleDepth: null,
    species: null,
    pith: false,
    barkEdge: false,
    sapwoodRingCount: null,
    ...fields,
  };
}
