import type { Incremental } from '../../../incremental';
import { isYieldPoint } from '../../source-lines';
import type { FormatReader, ParseResult, SourceFile, SourceLine } from '../../types';
import { type DataLine, isTerminator, parseDataLine } from './data-lines';
import { mergeRecords } from './merge-records';
import { groupIntoRecords, isContinuedBy, type TucsonRecord } from './records';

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
  const records = yield* groupIntoRecords(yield* collectDataLines(lines), result);
  const recordsById = new Map<string, TucsonRecord[]>();
  for (const record of records) {
    const idRecords = recordsById.get(record.id);
    if (idRecords) idRecords.push(record);
    else recordsById.set(record.id, [record]);
  }
  for (const idRecords of recordsById.values()) {
    if (idRecords.some((record) => record.hasError)) continue;
    result.series.push(...mergeRecords(idRecords, result));
    yield;
  }
  result.series.sort((first, second) => first.lineNumber - second.lineNumber);
}

function* collectDataLines(lines: SourceLine[]): Incremental<DataLine[]> {
  const dataLines: DataLine[] = [];
  for (const [index, sourceLine] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    const line = parseDataLine(sourceLine);
    if (line && line.values.length > 0) dataLines.push(line);
  }
  return dataLines;
}
