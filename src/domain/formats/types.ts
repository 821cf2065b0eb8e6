import type { WidthUnit } from '../units';

export type FileFormat =
  'tucson' | 'crn' | 'heidelberg' | 'pos' | 'windendro' | 'tridas' | 'sheffield' | 'csv';

export type ParsedSeries = {
  /** Null when the file names no series. */
  id: string | null;
  /** 1-based line on which the series starts. */
  lineNumber: number;
  /** Values in `unit`, oldest first. Null is a gap year; 0 is a missing ring. */
  values: (number | null)[];
  /** Null when the file states no unit. */
  unit: WidthUnit | null;
  /** Astronomical year of the first value. It may be a placeholder and never dates a sample. */
  firstYear: number | null;
  /** A chronology holds means or indices, not the widths of one timber. */
  isChronology: boolean;
  sampleDepth: number[] | null;
  species: string | null;
  pith: boolean;
  barkEdge: boolean;
  sapwoodRingCount: number | null;
};
