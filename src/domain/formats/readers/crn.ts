import type { Incremental } from '../../incremental';
import { createSeries } from '../create-series';
import { isYieldPoint } from '../source-lines';
import type { FormatReader, ParseResult, SourceFile, SourceLine } from '../types';
import { convertNegativeToGap, parseIntegerField } from './numbers';

const GROUPS_START_INDEX = 10;
const GROUPS_END_INDEX = 80;
const GROUPS_PER_LINE = 10;
const GROUP_WIDTH = 7;
const INDEX_WIDTH = 4;
const NO_VALUE = 9990;

type Group = { index: number | null; sampleDepth: number };

type DataLine = {
  lineNumber: number;
  id: string;
  chronologyType: string | null;
  /** Year of the first group. */
  year: number;
  groups: Group[];
  invalidToken: string | null;
};

/** Tucson chronology format (.crn). Its values are indices, so they have no unit. */
export const crnReader: FormatReader = {
  format: 'crn',
  matchesContent: (firstLines) =>
    firstLines.some((line) => parseDataLine(line)?.groups.length === GROUPS_PER_LINE),
  readSeries,
};

function* readSeries({ lines }: SourceFile, result: ParseResult): Incremental<void> {
  const chronologies: DataLine[][] = [];
  let previousLine: DataLine | undefined;
  for (const [index, sourceLine] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    const line = parseDataLine(sourceLine);
    if (!line) continue;
    if (!previousLine || startsNewChronology(line, previousLine)) chronologies.push([]);
    chronologies[chronologies.length - 1]?.push(line);
    previousLine = line;
  }
  for (const chronologyLines of chronologies) {
    readChronology(chronologyLines, result);
    yield;
  }
}

function startsNewChronology(line: DataLine, previousLine: DataLine): boolean {
  return (
    line.id !== previousLine.id ||
    line.chronologyType !== previousLine.chronologyType ||
    line.year < previousLine.year
  );
}

/** Returns null unless the line has a year and most of its groups are numbers. */
function parseDataLine({ text, lineNumber }: SourceLine): DataLine | null {
  // A year before -999 takes column 6 for its sign.
  const idEndIndex = /^.{5}-\d{4}/.test(text) ? 5 : 6;
  const writtenYear = parseIntegerField(text, idEndIndex, GROUPS_START_INDEX);
  if (writtenYear === null) return null;

  const groupsText = text.slice(GROUPS_START_INDEX, GROUPS_END_INDEX).trimEnd();
  const fields = groupsText.match(/.{1,7}/g) ?? [];
  const parsedFields = fields.map(parseGroup);
  const groups = parsedFields.filter((group) => group !== null);
  if (groups.length * 2 <= fields.length) return null;

  // A full first line starts at the decade even when it carries the true first year.
  const startsAtDecade = fields.length === GROUPS_PER_LINE || groups[0]?.index === null;
  return {
    lineNumber,
    id: text.slice(0, idEndIndex).trim(),
    chronologyType:
      /^\s*([a-z]+)\s*$/i.exec(text.slice(GROUPS_END_INDEX))?.[1]?.toUpperCase() ?? null,
    year: startsAtDecade ? Math.floor(writtenYear / 10) * 10 : writtenYear,
    groups,
    invalidToken: fields[parsedFields.indexOf(null)]?.trim() ?? null,
  };
}

function parseGroup(field: string): Group | null {
  const index = parseIntegerField(field, 0, INDEX_WIDTH);
  if (index === NO_VALUE) return { index: null, sampleDepth: 0 };
  const sampleDepth = parseIntegerField(field, INDEX_WIDTH, GROUP_WIDTH);
  if (index === null || sampleDepth === null) return null;
  return { index: convertNegativeToGap(index), sampleDepth };
}

function readChronology(lines: DataLine[], result: ParseResult): void {
  const [firstLine] = lines;
  if (!firstLine) return;
  const { id, chronologyType } = firstLine;
  const groups: Group[] = [];
  for (const { year, invalidToken, lineNumber, groups: lineGroups } of lines) {
    const location = { lineNumber, seriesId: id };
    const expectedYear = firstLine.year + groups.length;
    if (invalidToken !== null) {
      result.errors.push({ code: 'invalidWidth', token: invalidToken, ...location });
      return;
    }
    if (year !== expectedYear) {
      result.errors.push({ code: 'unexpectedYear', year, expectedYear, ...location });
      return;
    }
    groups.push(...lineGroups);
  }
  result.series.push(
    createSeries({
      id: id || null,
      proposedId: [id, chronologyType].filter(Boolean).join(' ') || null,
      lineNumber: firstLine.lineNumber,
      firstYear: firstLine.year,
      values: groups.map((group) => group.index),
      sampleDepth: groups.map((group) => group.sampleDepth),
      isChronology: true,
      chronologyType,
    }),
  );
}
