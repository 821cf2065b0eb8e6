import {
  createDataLine,
  type DataLine,
  findMistypedToken,
  isTerminator,
  parseDataLine,
} from './data-lines';
import { mergeRecords } from './merge-records';
import { groupIntoRecords, isContinuedBy, type TucsonRecord } from './records';
import type { Incremental } from '../../../incremental';
import { MAXIMUM_SERIES_COUNT } from '../../limits';
import { createSkippedTextWarning, WHOLE_FILE } from '../../problems';
import { isYieldPoint } from '../../source-lines';
import type { FormatReader, ParseResult, SourceFile, SourceLine } from '../../types';

/** Tucson decadal format (.rwl). */
export const tucsonReader: FormatReader = { format: 'tucson', matchesContent, readSeries };

/** Rows of a table can resemble data lines, but they neither continue each other nor terminate. */
function matchesContent(firstLines: SourceLine[]): boolean {
  const lines = firstLines
    .map(parseDataLine)
    .filter((line): line is DataLine => line !== null && line.values.length > 0);
  const typicalLines = lines.filter(
    (line, index) =>
      (line.values.length > 1 && isContinuedBy(line, lines[index + 1])) ||
      (line.isOnGrid && line.values.some(isTerminator)),
  );
  return typicalLines.length > 0 && typicalLines.length * 3 >= lines.length;
}

function* readSeries({ lines }: SourceFile, result: ParseResult): Incremental<void> {
  const records = yield* groupIntoRecords(yield* collectDataLines(lines, result), result);
  const recordsById = new Map<string, TucsonRecord[]>();
  for (const record of records) {
    const idRecords = recordsById.get(record.id);
    if (idRecords) idRecords.push(record);
    else recordsById.set(record.id, [record]);
  }
  for (const idRecords of recordsById.values()) {
    if (idRecords.length > MAXIMUM_SERIES_COUNT) {
      result.errors.push({ code: 'tooManySeries', ...WHOLE_FILE });
    } else if (!idRecords.some((record) => record.hasError)) {
      result.series.push(...(yield* mergeRecords(idRecords, result)));
    }
  }
  result.series.sort((first, second) => first.lineNumber - second.lineNumber);
}

function* collectDataLines(lines: SourceLine[], result: ParseResult): Incremental<DataLine[]> {
  const parsedLines: (DataLine | null)[] = [];
  for (const [index, sourceLine] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    const line = parseDataLine(sourceLine);
    parsedLines.push(line && line.values.length > 0 ? line : null);
  }

  const dataLines: DataLine[] = [];
  for (const [index, { text, lineNumber }] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    const line = parsedLines[index];
    const adjacentIds = [parsedLines[index - 1]?.id, parsedLines[index + 1]?.id];
    if (!line) {
      dataLines.push(...parseMistypedLine({ text, lineNumber }, adjacentIds));
    } else if (
      isWellFormed(line) ||
      adjacentIds.includes(line.id) ||
      line.values.some(isTerminator)
    ) {
      dataLines.push(line);
    } else {
      result.warnings.push(createSkippedTextWarning(text, lineNumber));
    }
  }
  return dataLines;
}

/** A title such as "Plot 12 2019" also reads as an ID, a year and a value, but is off the grid. */
function isWellFormed(line: DataLine): boolean {
  return line.values.length > 3 || (line.isOnGrid && line.invalidToken === null);
}

/** Keeps a damaged line of an adjacent series, which would otherwise pass for a note. */
function parseMistypedLine(line: SourceLine, adjacentIds: (string | undefined)[]): DataLine[] {
  for (const id of adjacentIds) {
    const invalidToken = id === undefined ? null : findMistypedToken(line.text, id);
    if (id !== undefined && invalidToken !== null) {
      return [{ ...createDataLine(line.lineNumber, id, NaN), invalidToken }];
    }
  }
  return [];
}
