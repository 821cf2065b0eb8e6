import { type ExportSeries, FIRST_RELATIVE_YEAR } from './types';
import type { Incremental } from '../../incremental';
import { MICROMETRES_PER_UNIT } from '../../units';
import { HEARTWOOD_BOUNDARY_COMMENT } from '../readers/heidelberg/header';

const VALUES_PER_LINE = 10;
const FIELD_WIDTH = 6;

/** Writes one Heidelberg block for each series, with CRLF. */
export function* writeHeidelberg(seriesList: readonly ExportSeries[]): Incremental<string> {
  let text = '';
  for (const series of seriesList) {
    text += formatBlock(series);
    yield;
  }
  return text;
}

function formatBlock(series: ExportSeries): string {
  const hundredthUm = MICROMETRES_PER_UNIT['0.01mm'];
  const isInHundredths = series.widthsUm.every((width) => width % hundredthUm === 0);
  const values = series.widthsUm.map((width) => (isInHundredths ? width / hundredthUm : width));
  const header = formatHeader(series, isInHundredths ? '1/100 mm' : '1/1000 mm');
  return ['HEADER:', ...header, 'DATA:Single', ...formatValues(values), ''].join('\r\n');
}

function formatHeader(series: ExportSeries, unit: string): string[] {
  const firstYear = series.firstYear ?? FIRST_RELATIVE_YEAR;
  const fields = {
    KeyCode: series.id,
    Length: series.widthsUm.length,
    DateBegin: convertToHistoricalYear(firstYear),
    DateEnd: convertToHistoricalYear(firstYear + series.widthsUm.length - 1),
    Dated: series.firstYear === null ? 'Undated' : 'Dated',
    Unit: unit,
    Species: series.species ?? '',
    Pith: series.pith ? 'P' : '-',
    WaldKante: series.barkEdge ? 'WKX' : '---',
    SapWoodRings: series.sapwoodRingCount ?? '',
    Comment: series.sapwoodRingCount === 0 ? HEARTWOOD_BOUNDARY_COMMENT : '',
    DataFormat: 'Tree',
  };
  return Object.entries(fields)
    .filter(([, value]) => value !== '')
    .map(([key, value]) => `${key}=${String(value).replace(/[\x00-\x1f]+/g, ' ')}`);
}

/** Heidelberg years have no year 0: 1 BC is -1. */
function convertToHistoricalYear(astronomicalYear: number): number {
  return astronomicalYear <= 0 ? astronomicalYear - 1 : astronomicalYear;
}

/** Zeros fill the last line. A space precedes every value, so that wide ones never touch. */
function formatValues(values: number[]): string[] {
  const lines: string[] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += VALUES_PER_LINE) {
    let line = '';
    for (let index = startIndex; index < startIndex + VALUES_PER_LINE; index++) {
      line += ` ${values[index] ?? 0}`.padStart(FIELD_WIDTH);
    }
    lines.push(line);
  }
  return lines;
}
