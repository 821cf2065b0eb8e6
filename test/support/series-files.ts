import { parseSeriesFile, parseSeriesText } from '@/domain/formats/read-series-file';
import type { ParseOptions, ParseResult } from '@/domain/formats/types';
import { runToCompletion } from '@/domain/incremental';

export function parseLines(lines: string[], options?: ParseOptions): ParseResult {
  return runToCompletion(parseSeriesText(lines.join('\n'), options));
}

export function parseBytes(bytes: Uint8Array, fileName = 'sample.txt'): ParseResult {
  return runToCompletion(parseSeriesFile(bytes, fileName));
}

export function getValues(result: ParseResult): (number | null)[][] {
  return result.series.map((series) => series.values);
}

export function getWarningCodes(result: ParseResult): string[] {
  return result.warnings.map((warning) => warning.code);
}

export function createTucsonLine(id: string, year: number, values: (number | string)[]): string {
  const fields = values.map((value) => String(value).padStart(6));
  return id + String(year).padStart(12 - id.length) + fields.join('');
}

export const POS_HEADER = [
  '#DENDRO (Cybis Dendro program compatible format) Coordinate file',
  '#All coordinates in millimeters (mm)',
  'SCALE 1',
];

/** `items` replaces header lines by their 1-based number. */
export function createSheffieldLines(values: (number | string)[], items = {}): string[] {
  const header = {
    ...{ 1: 'Barn beam', 2: 3, 3: 'A', 4: 11500, 5: 'R', 18: 'BARN1', 20: 'QUSP', 22: 'D' },
    ...items,
  };
  const headerLines = Array.from({ length: 22 }, (_, index) => header[index + 1] ?? '?');
  return [...headerLines, ...values].map(String);
}

/** Widths start in column 13; `settings` are the direction, the data kind and the bark flag. */
export function createWinDendroLines(settings: string, rows: (number | string)[][]): string[] {
  return [
    ['WINDENDRO', 3, 'R', 13, ...settings, 'RING'],
    ['Tree', 'Path', 'Site', 'Year', '', '', '', '', '', 'RingCount', 'DataType'],
    ...rows.map(([tree, path, ringCount, dataType, ...widths]) => [
      ...[tree, path, 'Site', 2000, 0, 0, 0, 0, 0, ringCount, dataType, 1],
      ...widths,
    ]),
  ].map((cells) => cells.join('\t'));
}

export function createTridasLines(body: string[]): string[] {
  return ['<project xmlns="http://www.tridas.org/1.2.2">', ...body, '</project>'];
}

export function createTridasValues(unit: string, values: unknown[], variable = 'ring width') {
  const unitElement = unit === 'unitless' ? '<unitless/>' : `<unit normalTridas="${unit}"/>`;
  const valueElements = values.map((value) => `<value value="${value}"/>`).join('');
  return `<values><variable normalTridas="${variable}"/>${unitElement}${valueElements}</values>`;
}

/** Each index gets a sample depth of 12. */
export function createCrnLine(id: string, year: number, indices: (number | string)[], tag = '') {
  const groups = indices.map(
    (index) => String(index).padStart(4) + (index === 9990 ? '  0' : ' 12'),
  );
  return `${id}${String(year).padStart(10 - id.length)}${groups.join('')}  ${tag}`;
}
