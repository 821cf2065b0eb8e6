import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { Incremental } from '../incremental';
import { isBinaryText, matchBinarySignature } from './binary-files';
import { MAXIMUM_FILE_SIZE_BYTES, MAXIMUM_SERIES_COUNT } from './limits';
import { type ParseError, type ProblemLocation, WHOLE_FILE } from './problems';
import { crnReader } from './readers/crn';
import { heidelbergReader } from './readers/heidelberg/heidelberg';
import { posReader } from './readers/pos';
import { sheffieldReader } from './readers/sheffield';
import { delimitedTextReader } from './readers/table/delimited-text';
import { tridasReader } from './readers/tridas/tridas';
import { tucsonReader } from './readers/tucson/tucson';
import { winDendroReader } from './readers/windendro';
import { splitSourceLines } from './source-lines';
import type { FileFormat, FormatReader, ParseOptions, ParseResult } from './types';
import { findUnsupportedFormatName } from './unsupported-formats';
import { validateSeries } from './validate-series';

/** In the order of detection: the formats with a signature come first. */
const READERS: FormatReader[] = [
  heidelbergReader,
  posReader,
  winDendroReader,
  tridasReader,
  sheffieldReader,
  crnReader,
  tucsonReader,
  delimitedTextReader,
];

const DETECTION_LINE_COUNT = 200;

/** Reads a file of any supported format. Bad input gives errors in the result and never throws. */
export function* parseSeriesFile(
  bytes: Uint8Array,
  fileName: string,
  options: ParseOptions = {},
): Incremental<ParseResult> {
  if (bytes.length > MAXIMUM_FILE_SIZE_BYTES) {
    return createResult(null, [{ code: 'fileTooLarge', ...WHOLE_FILE }]);
  }
  const kind = matchBinarySignature(bytes);
  if (kind) return createResult(null, [{ code: 'binaryFile', kind, ...WHOLE_FILE }]);
  return yield* parseText(legacyHookDecode(bytes), fileName, options);
}

/** Reads pasted text like a file without a name. */
export function* parseSeriesText(
  text: string,
  options: ParseOptions = {},
): Incremental<ParseResult> {
  if (text.length > MAXIMUM_FILE_SIZE_BYTES) {
    return createResult(null, [{ code: 'fileTooLarge', ...WHOLE_FILE }]);
  }
  return yield* parseText(text.replace(/^\ufeff/, ''), null, options);
}

function* parseText(
  text: string,
  fileName: string | null,
  options: ParseOptions,
): Incremental<ParseResult> {
  if (isBinaryText(text)) {
    return createResult(null, [{ code: 'binaryFile', kind: 'unknown', ...WHOLE_FILE }]);
  }
  const lines = yield* splitSourceLines(text);
  if (lines.length === 0) return createResult(null, [{ code: 'emptyFile', ...WHOLE_FILE }]);

  const firstLines = lines.slice(0, DETECTION_LINE_COUNT);
  const reader = READERS.find((candidate) => candidate.matchesContent(firstLines));
  const hasNoSignature = !reader || reader === delimitedTextReader;
  const formatName = hasNoSignature ? findUnsupportedFormatName(lines) : null;
  if (formatName) {
    return createResult(null, [{ code: 'unsupportedFormat', formatName, ...WHOLE_FILE }]);
  }
  if (!reader) return createResult(null, [{ code: 'unknownFormat', ...WHOLE_FILE }]);

  const result = createResult(reader.format, []);
  yield* reader.readSeries({ ...options, lines, fileName }, result);
  if (result.series.length > MAXIMUM_SERIES_COUNT) {
    return createResult(reader.format, [{ code: 'tooManySeries', ...WHOLE_FILE }]);
  }
  yield* validateSeries(result);
  if (result.series.length === 0 && result.errors.length === 0) {
    result.errors.push({ code: 'noSeries', ...WHOLE_FILE });
  }
  result.errors.sort(compareLineNumbers);
  result.warnings.sort(compareLineNumbers);
  return result;
}

function createResult(format: FileFormat | null, errors: ParseError[]): ParseResult {
  return { format, series: [], errors, warnings: [], isRingOrderUnknown: false, idColumnNames: [] };
}

function compareLineNumbers(first: ProblemLocation, second: ProblemLocation): number {
  return (first.lineNumber ?? 0) - (second.lineNumber ?? 0);
}
