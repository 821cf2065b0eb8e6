export type BinaryFileKind = 'spreadsheet' | 'archive' | 'image' | 'pdf' | 'unknown';

export type ProblemLocation = {
  /** 1-based; null when the problem concerns the whole file. */
  lineNumber: number | null;
  seriesId: string | null;
};

export const WHOLE_FILE: ProblemLocation = { lineNumber: null, seriesId: null };

export type ParseError = ProblemLocation &
  (
    | { code: 'emptyFile' }
    | { code: 'fileTooLarge' }
    | { code: 'binaryFile'; kind: BinaryFileKind }
    | { code: 'unknownFormat' }
    | { code: 'unsupportedFormat'; formatName: string }
    | { code: 'noSeries' }
    | { code: 'tooManySeries' }
    | { code: 'tooManyRings'; ringCount: number }
    | { code: 'emptySeries' }
    | { code: 'invalidWidth'; token: string }
    | { code: 'unitsInCells' }
    | { code: 'missingWidth' }
    | { code: 'ambiguousNumber'; token: string }
    | { code: 'invalidYear'; token: string }
    | { code: 'repeatedYear'; year: number }
    | { code: 'unexpectedYear'; year: number; expectedYear: number }
    | { code: 'unterminatedDuplicate' }
    | { code: 'invalidHeaderField'; field: string; token: string }
    | { code: 'ringCountMismatch'; expectedCount: number; actualCount: number }
    | { code: 'unsupportedSetting'; token: string }
    | { code: 'invalidCoordinate'; token: string }
    | { code: 'missingCoordinateUnit' }
    | { code: 'incompleteHeader' }
    | { code: 'leadingCountOrYear'; token: string }
    | { code: 'ambiguousWidthColumn' }
    | { code: 'tooFewBoundaries' }
    | { code: 'invalidXml' }
    | { code: 'unclosedQuote' }
    | { code: 'unexpectedCell'; token: string }
    | { code: 'missingSeriesId' }
    | { code: 'multipleTables' }
    | { code: 'notYearColumn'; token: string }
  );

export type ParseWarning = ProblemLocation &
  (
    | { code: 'gapYears'; gapYearCount: number }
    | { code: 'skippedYears'; firstYear: number; lastYear: number }
    | { code: 'gapMarker999' }
    | { code: 'missingTerminator' }
    | { code: 'lastWidth999' }
    | { code: 'assumedDecimalMark'; token: string }
    | { code: 'digitAfterLastColumn' }
    | { code: 'duplicateId'; proposedId: string; isCopy: boolean }
    | { code: 'zeroRun'; zeroCount: number }
    | { code: 'leadingZeros'; zeroCount: number }
    | { code: 'trailingZeros'; zeroCount: number }
    | { code: 'skippedVariable'; variable: string }
    | { code: 'skippedText'; token: string }
    | { code: 'skippedColumn'; token: string }
    | { code: 'headerUsedAsId' }
    | { code: 'assumedUnit' }
    | { code: 'unknownUnit'; token: string }
    | { code: 'ignoredHeaderField'; field: string; token: string }
    | { code: 'conflictingYears' }
    | { code: 'unpairedGapPoint' }
    | { code: 'pointsAfterLastBoundary' }
    | { code: 'pointOutOfOrder' }
    | { code: 'chronologyTable' }
    | { code: 'reversedRows' }
  );

export function createSkippedTextWarning(token: string, lineNumber: number): ParseWarning {
  return { code: 'skippedText', token, lineNumber, seriesId: null };
}
