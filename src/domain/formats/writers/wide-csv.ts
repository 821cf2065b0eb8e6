import { unparse } from 'papaparse';

import { type ExportSeries, FIRST_RELATIVE_YEAR } from './types';
import type { Incremental } from '../../incremental';
import { MICROMETRES_PER_UNIT } from '../../units';
import {
  EXPORTED_YEAR_COLUMN_NAME,
  FORMULA_PATTERN,
  UNDATED_LABEL,
} from '../readers/table/column-names';

/** Writes a row for each year and a column in mm for each series, as dplR reads it. */
export function* writeWideCsv(seriesList: readonly ExportSeries[]): Incremental<string> {
  const columns = seriesList.map(({ firstYear, widthsUm }) => ({
    startYear: firstYear ?? FIRST_RELATIVE_YEAR,
    widthsUm,
  }));
  const startYear = Math.min(...columns.map((column) => column.startYear));
  const endYear = Math.max(
    ...columns.map((column) => column.startYear + column.widthsUm.length - 1),
  );

  const lines = [unparse([createHeader(seriesList)], { escapeFormulae: FORMULA_PATTERN })];
  for (let year = startYear; year <= endYear; year++) {
    const widthsMm = columns.map((column) => {
      const widthUm = column.widthsUm[year - column.startYear];
      return widthUm === undefined ? '' : widthUm / MICROMETRES_PER_UNIT.mm;
    });
    // Numbers need no quoting.
    lines.push(`${year},${widthsMm.join(',')}`);
    yield;
  }
  return `${lines.join('\r\n')}\r\n`;
}

function createHeader(seriesList: readonly ExportSeries[]): string[] {
  const hasDatedSeries = seriesList.some((series) => series.firstYear !== null);
  return [
    hasDatedSeries ? EXPORTED_YEAR_COLUMN_NAME : 'ring_index',
    ...seriesList.map(({ id, firstYear }) =>
      firstYear === null ? `${id} (mm) ${UNDATED_LABEL}` : `${id} (mm)`,
    ),
  ];
}
