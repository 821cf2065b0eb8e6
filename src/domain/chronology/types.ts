/** A ring-width series at a known position, in calendar years or on a relative scale. */
export type DatedSeries = {
  /** Series with the same treeId are cores of one tree. */
  treeId: string;
  firstYear: number;
  /** Widths in any unit, oldest first. Null is a gap year; 0 is a missing ring. */
  values: readonly (number | null)[];
};

/** One unbroken span of a mean chronology. */
export type Chronology = {
  firstYear: number;
  lastYear: number;
  /** One whole number of at least 1 for each year, with a mean of about 100. */
  indices: number[];
  /** Trees a year, aligned with indices. */
  sampleDepth: number[];
  treeCount: number;
};

/** Deviations of the log widths from their growth trend, in units of sensitivity. */
export type StandardizedSeries = {
  firstYear: number;
  /** NaN marks a year without a measurement. */
  deviations: Float64Array;
  /** Root mean square of the year-to-year changes of the detrended log widths. */
  sensitivity: number;
};

/** The mean of the trees in one year, in units of their sensitivity; NaN when treeCount is 0. */
export type YearMean = { deviation: number; treeCount: number };
