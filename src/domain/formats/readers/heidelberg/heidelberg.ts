import type { Incremental } from '../../../incremental';
import { createSeries } from '../../create-series';
import { createSkippedTextWarning, type ProblemLocation, WHOLE_FILE } from '../../problems';
import { isYieldPoint } from '../../source-lines';
import type { FormatReader, ParseResult, SourceFile, SourceLine } from '../../types';
import { convertNegativeToGap, parseDecimal } from '../numbers';
import { applyUnit, readUnitName } from '../unit-names';
import { isRingWidthVariable } from '../variable-names';
import {
  addHeaderField,
  findHeaderWarnings,
  findLengthError,
  getField,
  getMetadata,
  getRingCount,
  type Header,
} from './header';

const HEADER_PATTERN = /^\s*HEADER\s*:\s*$/i;
const DATA_PATTERN = /^\s*DATA\s*:(.*)$/i;
const DEFAULT_UNIT_NAME = '1/100 mm';

/** The width comes first in each group, and the sample depth second. */
const NUMBERS_PER_RING = new Map([
  ['tree', 1],
  ['single', 1],
  ['halfchrono', 2],
  ['double', 2],
  ['chrono', 4],
  ['quadro', 4],
  ['quad', 4],
]);

type Block = {
  lineNumber: number;
  header: Header;
  /** The text after "DATA:". */
  kind: SourceLine | null;
  dataLines: SourceLine[];
};

/** Heidelberg format (.fh) of TSAP-Win and LINTAB. */
export const heidelbergReader: FormatReader = {
  format: 'heidelberg',
  matchesContent: (firstLines) => firstLines.some((line) => HEADER_PATTERN.test(line.text)),
  readSeries,
};

function* readSeries({ lines }: SourceFile, result: ParseResult): Incremental<void> {
  const blocks = yield* splitBlocks(lines, result);
  for (const block of blocks) {
    yield* readBlock(block, result);
    yield;
  }
  if (blocks.some(({ header }) => holdsRingWidths(header) && !header.has('unit'))) {
    result.warnings.push({ code: 'assumedUnit', ...WHOLE_FILE });
  }
}

function* splitBlocks(lines: SourceLine[], result: ParseResult): Incremental<Block[]> {
  const blocks: Block[] = [];
  let block: Block | undefined;
  for (const [index, line] of lines.entries()) {
    if (isYieldPoint(index)) yield;
    const { text, lineNumber } = line;
    if (HEADER_PATTERN.test(text)) {
      block = { lineNumber, header: new Map(), kind: null, dataLines: [] };
      blocks.push(block);
    } else if (!block) {
      result.warnings.push(createSkippedTextWarning(text, lineNumber));
    } else if (block.kind) {
      block.dataLines.push(line);
    } else {
      const kind = DATA_PATTERN.exec(text)?.[1];
      if (kind === undefined) addHeaderField(block.header, line);
      else block.kind = { text: kind.trim(), lineNumber };
    }
  }
  return blocks;
}

function holdsRingWidths(header: Header): boolean {
  return !header.has('datatype') || isRingWidthVariable(getField(header, 'DataType'));
}

function* readBlock(block: Block, result: ParseResult): Incremental<void> {
  const { header, lineNumber } = block;
  const location = { lineNumber, seriesId: getField(header, 'KeyCode') || null };
  if (!holdsRingWidths(header)) {
    const variable = getField(header, 'DataType');
    result.warnings.push({ code: 'skippedVariable', variable, ...location });
    return;
  }

  const groupSize = getGroupSize(block, location, result);
  const numbers = groupSize && (yield* readNumbers(block, groupSize, location, result));
  const ringNumbers = numbers && removePadding(numbers, groupSize, header, location, result);
  if (!ringNumbers) return;

  const getGroupEntries = (offset: number) =>
    ringNumbers.filter((_, index) => index % groupSize === offset);
  const widths = getGroupEntries(0).map(convertNegativeToGap);
  const unitName = getField(header, 'Unit') || DEFAULT_UNIT_NAME;
  result.warnings.push(...findHeaderWarnings(header, widths.length, location));
  result.series.push(
    createSeries({
      id: location.seriesId,
      lineNumber,
      ...applyUnit(widths, readUnitName(unitName, location, result)),
      ...getMetadata(header, widths.length),
      isChronology: groupSize > 1,
      sampleDepth: groupSize > 1 ? getGroupEntries(1) : null,
    }),
  );
}

function getGroupSize(block: Block, location: ProblemLocation, result: ParseResult): number | null {
  if (!block.kind) {
    result.errors.push({ code: 'emptySeries', ...location });
    return null;
  }
  const { text: token, lineNumber } = block.kind;
  const kind = token || getField(block.header, 'DataFormat');
  const groupSize = NUMBERS_PER_RING.get(kind.toLowerCase());
  if (groupSize) return groupSize;
  result.errors.push({ code: 'invalidHeaderField', field: 'DATA', token, ...location, lineNumber });
  return null;
}

/** Reads the numbers of a block as one stream. Returns null after an error. */
function* readNumbers(
  block: Block,
  groupSize: number,
  { seriesId }: ProblemLocation,
  result: ParseResult,
): Incremental<number[] | null> {
  const numbers: number[] = [];
  // A line holds 16 fields of 5 columns in a Chrono block, and else 10 fields of 6.
  const fieldWidth = groupSize === 4 ? 5 : 6;
  for (const [index, { text, lineNumber }] of block.dataLines.entries()) {
    if (isYieldPoint(index)) yield;
    for (const token of splitFields(text, fieldWidth)) {
      const value = parseDecimal(token);
      if (value === null) {
        result.errors.push({ code: 'invalidWidth', token, lineNumber, seriesId });
        return null;
      }
      numbers.push(value);
    }
  }
  return numbers;
}

/** Drops ";flags;comment". Splits on white space, or by column where full fields touch. */
function splitFields(line: string, fieldWidth: number): string[] {
  const text = (line.split(';')[0] ?? '').trimEnd();
  const tokens = text.match(/\S+/g) ?? [];
  if (tokens.every((token) => token.length <= fieldWidth)) return tokens;
  const fields = text.match(new RegExp(`.{1,${fieldWidth}}`, 'g')) ?? [];
  const isAligned = fields.every((field) => field.length === fieldWidth && /^ *\d+$/.test(field));
  return isAligned ? fields.map((field) => field.trim()) : tokens;
}

/** Removes the zeros that fill the last line. Returns null after an error. */
function removePadding(
  numbers: number[],
  groupSize: number,
  header: Header,
  location: ProblemLocation,
  result: ParseResult,
): number[] | null {
  const lengthError = findLengthError(header, location.seriesId);
  if (lengthError) {
    result.errors.push(lengthError);
    return null;
  }
  let unpaddedLength = numbers.length;
  while (numbers[unpaddedLength - 1] === 0) unpaddedLength--;
  const minimumCount = Math.ceil(unpaddedLength / groupSize);
  const maximumCount = Math.floor(numbers.length / groupSize);
  const expectedCount = getRingCount(header) ?? minimumCount;
  if (expectedCount >= minimumCount && expectedCount <= maximumCount) {
    return numbers.slice(0, expectedCount * groupSize);
  }
  const actualCount = Math.min(minimumCount, maximumCount);
  result.errors.push({ code: 'ringCountMismatch', expectedCount, actualCount, ...location });
  return null;
}
