import { WHOLE_FILE } from '../formats/problems';
import { parseSeriesFile, parseSeriesText } from '../formats/read-series-file';
import type { ParseOptions, ParseResult } from '../formats/types';
import { runInTimeSlices } from '../incremental';

/** A picked file, or pasted text, which has no name. */
type SeriesSource = { name: string; content: Uint8Array } | { name: null; content: string };

/** The source is kept so that it can be parsed again with other options. */
export type SeriesFile = { source: SeriesSource; options: ParseOptions; result: ParseResult };

export async function loadSeriesFile(
  source: SeriesSource,
  options: ParseOptions = {},
): Promise<SeriesFile> {
  const result = await runInTimeSlices(
    source.name === null
      ? parseSeriesText(source.content, options)
      : parseSeriesFile(source.content, source.name, options),
  );
  return { source, options, result };
}

/** The result for a file that is refused by its size, without reading it. */
export function createOversizedFile(name: string): SeriesFile {
  return {
    source: { name, content: new Uint8Array() },
    options: {},
    result: {
      format: null,
      series: [],
      errors: [{ code: 'fileTooLarge', ...WHOLE_FILE }],
      warnings: [],
      isRingOrderUnknown: false,
      idColumnNames: [],
    },
  };
}

/** The file name without its extension; empty for pasted text. */
export function getFileStem({ source }: SeriesFile): string {
  return source.name?.replace(/\.[^.]*$/, '') ?? '';
}
