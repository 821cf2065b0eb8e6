import { MAXIMUM_FILE_SIZE_BYTES, MAXIMUM_SERIES_COUNT } from '@/domain/formats/limits';
import type { BinaryFileKind, ParseError, ParseWarning } from '@/domain/formats/problems';
import type { FileFormat } from '@/domain/formats/types';
import { MAXIMUM_TUCSON_WIDTH_UM } from '@/domain/formats/writers/tucson';
import type { WriteError, WriteWarning } from '@/domain/formats/writers/types';
import { MAXIMUM_RING_COUNT } from '@/domain/samples/sample';

import { formatCount, formatInteger } from './format';

type Messages<Problem extends { code: string }> = {
  [Code in Problem['code']]: (problem: Extract<Problem, { code: Code }>) => string;
};

const MAXIMUM_QUOTED_LENGTH = 40;

function quoteText(text: string): string {
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAXIMUM_QUOTED_LENGTH;
  return `“${isTooLong ? `${trimmedText.slice(0, MAXIMUM_QUOTED_LENGTH)}…` : trimmedText}”`;
}

export const fileFormatNames: Record<FileFormat, string> = {
  tucson: 'Tucson',
  crn: 'Tucson chronology',
  heidelberg: 'Heidelberg',
  pos: 'CooRecorder',
  windendro: 'WinDENDRO',
  tridas: 'TRiDaS',
  sheffield: 'Sheffield',
  csv: 'CSV or text table',
};

const binaryFileMessages: Record<BinaryFileKind, string> = {
  spreadsheet:
    'This is a spreadsheet or an office document. Save the sheet as CSV, or copy the cells and paste them here.',
  archive: 'This is a compressed archive. Unpack it and choose one of the files inside.',
  image:
    'This is a picture. Measure the rings in a program such as CooRecorder or WinDENDRO, then import the file that it saves.',
  pdf: 'This is a PDF. Import the original measurement file, or copy the widths and paste them here.',
  unknown:
    'This is not a text file that Latewood can read. Export it from your program as Tucson, Heidelberg or CSV, in UTF-8 if it asks.',
};

const parseMessages: Messages<ParseError | ParseWarning> = {
  emptyFile: () => 'There is nothing to read. Choose another file or paste the widths.',
  fileTooLarge: () =>
    `The file is larger than ${MAXIMUM_FILE_SIZE_BYTES / 2 ** 20} MB. Split it into smaller files.`,
  binaryFile: ({ kind }) => binaryFileMessages[kind],
  unknownFormat: () =>
    'No ring widths were recognized. Latewood reads Tucson, Heidelberg, CooRecorder, WinDENDRO, TRiDaS, Sheffield and CSV files.',
  unsupportedFormat: ({ formatName }) =>
    `This looks like the ${formatName} format, which Latewood does not read. Export or convert the file to Tucson, Heidelberg or CSV.`,
  noSeries: () => 'The file holds no ring-width series. Export total ring widths and try again.',
  tooManySeries: () =>
    `The file holds more than ${formatInteger(MAXIMUM_SERIES_COUNT)} series. Split it into smaller files.`,
  tooManyRings: ({ ringCount }) =>
    `The series spans ${formatCount(ringCount, 'ring')}, and the limit is ${formatInteger(MAXIMUM_RING_COUNT)}. Check its years, or split it.`,
  emptySeries: () => 'The series has no ring widths. Check that the file is complete.',
  invalidWidth: ({ token }) => `${quoteText(token)} is not a number. Correct it in the file.`,
  unitsInCells: () =>
    'The widths have their unit after each number. Keep only the numbers, and put the unit in the heading, as in “width (mm)”.',
  missingWidth: () =>
    'A width is blank. Enter it, or 0 for a missing ring. For a year without a measurement, write NA in a table or -999 in a Tucson file.',
  ambiguousNumber: ({ token }) =>
    `${quoteText(token)} could be a decimal or a number in the thousands. Save the file without thousands separators.`,
  invalidYear: ({ token }) =>
    `${token ? `${quoteText(token)} is not a valid year` : 'The year is blank'}. Use a whole number from -9999 to 9999.`,
  repeatedYear: ({ year }) => `Year ${year} appears twice. Remove or correct one of the two.`,
  unexpectedYear: ({ year, expectedYear }) =>
    `This line starts at ${year}, but the widths before it lead to ${expectedYear}. Check the year and the line above.`,
  unterminatedDuplicate: () =>
    'These lines repeat years of the series and have no end marker, so they were left out. Remove them or give them their own ID.',
  invalidHeaderField: ({ field, token }) =>
    `${quoteText(token)} is not a valid value for ${field}. Correct it in the file.`,
  incompleteHeader: () =>
    'The description of this series is incomplete. Export it again from the measuring program.',
  ringCountMismatch: ({ expectedCount, actualCount }) =>
    `The file announces ${formatCount(expectedCount, 'ring')} but holds ${formatCount(actualCount, 'width')}. Check that it is complete, or export it again.`,
  unsupportedSetting: ({ token }) =>
    `The setting ${quoteText(token)} is not supported. Export yearly ring widths in millimetres, or a Tucson file.`,
  invalidCoordinate: ({ token }) =>
    `${quoteText(token)} is not a point. Save the file again in CooRecorder.`,
  missingCoordinateUnit: () =>
    'The file does not say that its points are in millimetres. Set the image resolution in CooRecorder and save it again.',
  tooFewBoundaries: () =>
    'The file has fewer than two ring boundaries. Mark the rings in CooRecorder and save it again.',
  invalidXml: () => 'The XML is damaged or cut short. Export the file again.',
  unclosedQuote: () => 'A quotation mark opens here and is never closed. Close or remove it.',
  unexpectedCell: ({ token }) =>
    `${quoteText(token)} stands in a column without a heading. Add the heading, or use semicolons between columns if the numbers have decimal commas.`,
  missingSeriesId: () => 'This row has no series ID. Fill in the ID on every row.',
  multipleTables: () =>
    'Another table with its own years starts here. Give all series one column of years, or save each table as its own file.',
  notYearColumn: ({ token }) =>
    `The first column (${quoteText(token)}, …) does not count years or rings. Add a column of years or ring numbers before the widths.`,
  leadingCountOrYear: ({ token }) =>
    `${quoteText(token)} looks like a ring count, a year or an ID rather than a width. Keep only the widths, or add a column of ring numbers.`,
  ambiguousWidthColumn: () =>
    'It is not clear which column holds the ring widths. Name the columns “series”, “year” and “width”.',

  gapYears: ({ gapYearCount }) =>
    `No measurement for ${formatCount(gapYearCount, 'year')} inside the series. Each unbroken part is offered on its own, because closing a gap would shift the rings.`,
  skippedYears: ({ firstYear, lastYear }) =>
    `The file skips ${firstYear === lastYear ? firstYear : `${firstYear} to ${lastYear}`}, which was read as a gap. Check for a lost line or a mistyped year.`,
  gapMarker999: () =>
    '999 inside the series was read as a gap. If the ring really is 9.99 mm wide, write 998.',
  missingTerminator: () =>
    'The series has no end marker, so the file may be cut short. Check the last rings and choose the unit.',
  lastWidth999: () =>
    'The last value, 999, was read as a ring. If it only marks the end of the series, remove it, or the end year will be one too late.',
  digitAfterLastColumn: () =>
    'A digit follows the tenth width directly and was ignored. Check that width.',
  duplicateId: ({ proposedId, isCopy }) =>
    `An earlier series has the same ID and ${isCopy ? 'the same widths, so this looks like a copy' : 'other widths'}. It is offered as ${quoteText(proposedId)}.`,
  zeroRun: ({ zeroCount }) =>
    `${formatCount(zeroCount, 'zero')} in a row were read as missing rings. Check that they are not a gap.`,
  leadingZeros: ({ zeroCount }) =>
    `The series starts with ${formatCount(zeroCount, 'zero')}. Zeros count as missing rings, so remove any that are padding.`,
  trailingZeros: ({ zeroCount }) =>
    `The series ends with ${formatCount(zeroCount, 'zero')}. Zeros count as missing rings and make the end year later, so remove any that are padding.`,
  skippedVariable: ({ variable }) =>
    `Measurements of ${quoteText(variable)} were skipped. Only total ring widths are read.`,
  skippedText: ({ token }) => `${quoteText(token)} was skipped as a title or a note.`,
  skippedColumn: ({ token }) =>
    `The column ${quoteText(token)} holds no ring widths and was skipped.`,
  headerUsedAsId: () =>
    'This line was read as the name of the series. If it is a width, correct it in the file.',
  assumedUnit: () => 'The file states no unit, so 0.01 mm was assumed. Check the mean width.',
  assumedDecimalMark: ({ token }) =>
    `${quoteText(token)} was read as a decimal. If the file has micrometres with thousands separators, choose mm as the unit.`,
  unknownUnit: ({ token }) => `The unit ${quoteText(token)} is not known. Choose the unit.`,
  ignoredHeaderField: ({ field, token }) =>
    `${field} is ${quoteText(token)}, which is not a whole number, and was ignored.`,
  conflictingYears: () =>
    'The first year, the last year and the ring count disagree. The last year was used.',
  unpairedGapPoint: () =>
    'This gap point has no partner, so the stretch to the next point was left out. Check that ring.',
  pointsAfterLastBoundary: () => 'Points after the last ring boundary were ignored.',
  pointOutOfOrder: () =>
    'The path turns back at this point, so the widths around it may be wrong. Check the order of the points in CooRecorder.',
  chronologyTable: () =>
    'This looks like a chronology, not the widths of single timbers. Choose only the columns that you need.',
  reversedRows: () => 'The file lists the youngest ring first, so its order was reversed.',
};

const writeMessages: Messages<WriteError | WriteWarning> = {
  widthTooLarge: ({ seriesId }) =>
    `${seriesId} has a ring wider than the ${MAXIMUM_TUCSON_WIDTH_UM / 1000} mm that a Tucson file can hold. Check its unit, or export it as Heidelberg or CSV.`,
  yearOutOfRange: ({ seriesId }) =>
    `The years of ${seriesId} do not fit in a Tucson file. Export it as Heidelberg or CSV.`,
  changedId: ({ seriesId, writtenId }) =>
    `${seriesId} is written as ${writtenId}, because Tucson IDs have at most 8 plain characters.`,
  width999: ({ seriesId }) =>
    `${seriesId} has a ring of 0.999 mm. Older programs may take it for the end of the series.`,
  relativeYears: ({ seriesId }) => `${seriesId} is undated, so its rings are numbered from 1.`,
};

function getMessage<Problem extends { code: string }>(
  messages: Messages<Problem>,
  problem: Problem,
): string {
  const createMessage = messages[problem.code as Problem['code']] as (problem: Problem) => string;
  return createMessage(problem);
}

/** The cause and what to do, without the line number and the series ID. */
export function describeParseProblem(problem: ParseError | ParseWarning): string {
  return getMessage(parseMessages, problem);
}

export function describeWriteProblem(problem: WriteError | WriteWarning): string {
  return getMessage(writeMessages, problem);
}
