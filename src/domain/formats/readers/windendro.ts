import type { Incremental } from '../../incremental';
import { createSeries } from '../create-series';
import type { FormatReader, ParseResult, SourceFile } from '../types';
import { convertNegativeToGap, parseDecimal, parseInteger } from './numbers';
import { getCell, hasNumber, parseRows, type Row } from './table/rows';
import { reportSkippedRows } from './table/table';

/** Captures the delimiter, which is a tab unless a spreadsheet saved the file again. */
const SIGNATURE_PATTERN = /^\s*"?WINDENDRO"?([\t;,])"?\d/i;

const COLUMN_INDICES = { tree: 0, path: 1, lastYear: 3, ringCount: 9, dataType: 10 };

type Settings = { firstWidthIndex: number; isBarkFirst: boolean; includesBark: boolean };

/** WinDENDRO data file (.txt): one path a row, widths in mm. */
export const winDendroReader: FormatReader = {
  format: 'windendro',
  matchesContent: (firstLines) => firstLines.some((line) => SIGNATURE_PATTERN.test(line.text)),
  readSeries,
};

function* readSeries({ lines }: SourceFile, result: ParseResult): Incremental<void> {
  const signatureLine = lines.find((line) => SIGNATURE_PATTERN.test(line.text));
  const delimiter = SIGNATURE_PATTERN.exec(signatureLine?.text ?? '')?.[1] ?? '\t';
  let settings: Settings | null = null;
  for (const row of yield* parseRows(lines, delimiter, result)) {
    // A file that was appended to another repeats the settings.
    if (/^WINDENDRO$/i.test(getCell(row, 0))) settings = readSettings(row, result);
    else if (settings) readRow(row, settings, result);
    yield;
  }
}

function readSettings({ cells, lineNumber }: Row, result: ParseResult): Settings | null {
  const token = cells.slice(0, 8).join(' ').trim();
  const match = /^WINDENDRO \d+ R (\d+) ([PB]) I ([YN])\b/.exec(token.toUpperCase());
  if (!match) {
    result.errors.push({ code: 'unsupportedSetting', token, lineNumber, seriesId: null });
    return null;
  }
  return {
    firstWidthIndex: Number(match[1]) - 1,
    isBarkFirst: match[2] === 'B',
    includesBark: match[3] === 'Y',
  };
}

function readRow(row: Row, settings: Settings, result: ParseResult): void {
  const { lineNumber } = row;
  const id = getCell(row, COLUMN_INDICES.tree) + getCell(row, COLUMN_INDICES.path) || null;
  const location = { lineNumber, seriesId: id };
  const variable = getCell(row, COLUMN_INDICES.dataType);
  if (/^Data ?Type$/i.test(variable) || (variable === '' && id === null)) return;
  if (variable !== '' && !/^RINGWIDTH$/i.test(variable)) {
    result.warnings.push({ code: 'skippedVariable', variable, ...location });
    return;
  }

  const token = getCell(row, COLUMN_INDICES.ringCount);
  const ringCount = parseInteger(token);
  if (variable === '' && ringCount === null && !hasNumber(row)) {
    reportSkippedRows([row], result);
    return;
  }
  if (variable === '' || ringCount === null || ringCount < 0) {
    result.errors.push({ code: 'incompleteHeader', ...location });
    return;
  }
  const values = readWidths(row, ringCount, settings, id, result);
  if (!values) return;
  // WinDENDRO writes year 0 for an undated path.
  const lastYear = parseInteger(getCell(row, COLUMN_INDICES.lastYear));
  const firstYear = lastYear ? lastYear - ringCount + 1 : null;
  result.series.push(createSeries({ id, lineNumber, values, unit: 'mm', firstYear }));
}

/** Returns the widths oldest first, or null after an error. */
function readWidths(
  row: Row,
  ringCount: number,
  { firstWidthIndex, isBarkFirst, includesBark }: Settings,
  seriesId: string | null,
  result: ParseResult,
): (number | null)[] | null {
  const location = { lineNumber: row.lineNumber, seriesId };
  const startIndex = firstWidthIndex + (includesBark && isBarkFirst ? 1 : 0);
  const tokens = row.cells.slice(startIndex, startIndex + ringCount);
  const actualCount = tokens.filter((token) => token !== '').length;
  if (actualCount < ringCount) {
    const expectedCount = ringCount;
    result.errors.push({ code: 'ringCountMismatch', expectedCount, actualCount, ...location });
    return null;
  }
  const numbers = tokens.map(parseDecimal);
  const token = tokens[numbers.indexOf(null)];
  if (token !== undefined) {
    result.errors.push({ code: 'invalidWidth', token, ...location });
    return null;
  }
  const widths = numbers.filter((width) => width !== null).map(convertNegativeToGap);
  return isBarkFirst ? widths.reverse() : widths;
}
