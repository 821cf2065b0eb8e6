export type ExportSeries = {
  id: string;
  /** Whole micrometres, oldest first. 0 is a missing ring. */
  widthsUm: readonly number[];
  /** Astronomical year of the first ring. Null writes relative years, counted from 1. */
  firstYear: number | null;
  species?: string;
  pith?: boolean;
  barkEdge?: boolean;
  sapwoodRingCount?: number | null;
};

export const FIRST_RELATIVE_YEAR = 1;

export type WriteError = { seriesId: string } & (
  { code: 'widthTooLarge'; widthUm: number } | { code: 'yearOutOfRange' }
);

export type WriteWarning = { seriesId: string } & (
  { code: 'changedId'; writtenId: string } | { code: 'width999' } | { code: 'relativeYears' }
);
