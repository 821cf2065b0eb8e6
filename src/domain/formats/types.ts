import type { Incremental } from '../incremental';
import type { WidthUnit } from '../units';
import type { ParseError, ParseWarning } from './problems';

export type FileFormat =
  'tucson' | 'crn' | 'heidelberg' | 'pos' | 'windendro' | 'tridas' | 'sheffield' | 'csv';

export type ParsedSeries = {
  /** As written in the file, so not always unique. Null when the file names no series. */
  id: string | null;
  /** `id`, with a suffix where an earlier series of the file has the same one. */
  proposedId: string | null;
  /** 1-based line on which the series starts. */
  lineNumber: number;
  /** Values in `unit`, oldest first. Null is a gap year, never first or last; 0 is a missing ring. */
  values: (number | null)[];
  /** Null when the file states no unit, and for indices. */
  unit: WidthUnit | null;
  /** Astronomical year of the first value. It may be a placeholder and never dates a sample. */
  firstYear: number | null;
  /** True when the file states that its years are not calendar years. */
  hasRelativeYears: boolean;
  /** A chronology holds means or indices, not the widths of one timber. */
  isChronology: boolean;
  /** Tag of a .crn chronology, such as RAW, STD, RES or ARS. */
  chronologyType: string | null;
  /** One count for each entry of `values`. */
  sampleDepth: number[] | null;
  /** As written in the file: an ITRDB code or a name. */
  species: string | null;
  pith: boolean;
  barkEdge: boolean;
  sapwoodRingCount: number | null;
};

export type ParseResult = {
  /** Null when the file was refused before a format was recognized. */
  format: FileFormat | null;
  series: ParsedSeries[];
  /** Each error stands for a series, or a whole file, that was not read. */
  errors: ParseError[];
  warnings: ParseWarning[];
  /** True when the file does not state its ring order, so the user may reverse `values`. */
  isRingOrderUnknown: boolean;
  /** Columns of a transposed table that can name its series; the first is the default. */
  idColumnNames: string[];
};

export type ParseOptions = {
  /** One of `ParseResult.idColumnNames`. */
  idColumnName?: string;
};

/** A line that is not blank. */
export type SourceLine = { text: string; lineNumber: number };

export type SourceFile = ParseOptions & { lines: SourceLine[]; fileName: string | null };

export type FormatReader = {
  format: FileFormat;
  /** Decides from the first lines of a file. */
  matchesContent: (firstLines: SourceLine[]) => boolean;
  /** Appends the series and the problems of `source` to `result`. */
  readSeries: (source: SourceFile, result: ParseResult) => Incremental<void>;
};
