import type { Incremental } from '../../incremental';
import { MAXIMUM_ABSOLUTE_YEAR } from '../limits';
import {
  type ExportSeries,
  FIRST_RELATIVE_YEAR,
  type WriteError,
  type WriteWarning,
} from './types';
import { HUNDREDTHS_TERMINATOR, THOUSANDTHS_TERMINATOR } from '../readers/tucson/data-lines';

/** A six-digit width would touch the previous field. */
export const MAXIMUM_TUCSON_WIDTH_UM = 99_999;
const MAXIMUM_ID_LENGTH = 8;
const ID_AND_YEAR_WIDTH = 12;
const FIELD_WIDTH = 6;

type TucsonFile = {
  /** ASCII with CRLF. */
  text: string;
  /** The ID in the file of each input series, in input order. */
  writtenIds: string[];
  warnings: WriteWarning[];
};

export type TucsonWriteResult = ({ ok: true } & TucsonFile) | { ok: false; errors: WriteError[] };

/** Writes micrometres with the -9999 terminator, which is lossless, and astronomical years. */
export function* writeTucson(seriesList: readonly ExportSeries[]): Incremental<TucsonWriteResult> {
  const errors: WriteError[] = [];
  const file: TucsonFile = { text: '', writtenIds: [], warnings: [] };
  const usedIds = new Set<string>();
  for (const series of seriesList) {
    const firstYear = series.firstYear ?? FIRST_RELATIVE_YEAR;
    const writtenId = createUniqueId(series.id, firstYear, usedIds);
    errors.push(...findErrors(series, firstYear));
    file.writtenIds.push(writtenId);
    file.warnings.push(...findWarnings(series, writtenId));
    file.text += formatRecord(writtenId, firstYear, series.widthsUm);
    yield;
  }
  return errors.length > 0 ? { ok: false, errors } : { ok: true, ...file };
}

function findErrors({ id: seriesId, widthsUm }: ExportSeries, firstYear: number): WriteError[] {
  const widthUm = widthsUm.find((width) => width > MAXIMUM_TUCSON_WIDTH_UM);
  if (widthUm !== undefined) return [{ code: 'widthTooLarge', seriesId, widthUm }];
  const terminatorYear = firstYear + widthsUm.length;
  const isInRange = firstYear >= -MAXIMUM_ABSOLUTE_YEAR && terminatorYear <= MAXIMUM_ABSOLUTE_YEAR;
  return isInRange ? [] : [{ code: 'yearOutOfRange', seriesId }];
}

function findWarnings(series: ExportSeries, writtenId: string): WriteWarning[] {
  const seriesId = series.id;
  const warnings: WriteWarning[] = [];
  if (writtenId !== seriesId) warnings.push({ code: 'changedId', seriesId, writtenId });
  if (series.firstYear === null) warnings.push({ code: 'relativeYears', seriesId });
  if (series.widthsUm.includes(HUNDREDTHS_TERMINATOR)) {
    warnings.push({ code: 'width999', seriesId });
  }
  return warnings;
}

/** Adds the new ID to usedIds, in upper case, since some programs ignore the case of IDs. */
function createUniqueId(id: string, firstYear: number, usedIds: Set<string>): string {
  // Column 8 holds the sign of a year before -999, so readers take any "-" there for one.
  const maximumLength = firstYear < -999 ? MAXIMUM_ID_LENGTH - 1 : MAXIMUM_ID_LENGTH;
  const baseId = (id || 'SERIES')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w-]/g, '_')
    .slice(0, maximumLength)
    .replace(/^(.{7})-$/, '$1_');

  let uniqueId = baseId;
  for (let suffixNumber = 2; usedIds.has(uniqueId.toUpperCase()); suffixNumber++) {
    const suffix = `_${suffixNumber}`;
    uniqueId = baseId.slice(0, maximumLength - suffix.length) + suffix;
  }
  usedIds.add(uniqueId.toUpperCase());
  return uniqueId;
}

/** The terminator takes the slot of the year after the last ring. */
function formatRecord(id: string, firstYear: number, widthsUm: readonly number[]): string {
  const fields = [...widthsUm, THOUSANDTHS_TERMINATOR].map((value, index) => {
    const year = firstYear + index;
    const field = String(value).padStart(FIELD_WIDTH);
    if (index > 0 && year % 10 !== 0) return field;
    const lineBreak = index > 0 ? '\r\n' : '';
    return lineBreak + id + String(year).padStart(ID_AND_YEAR_WIDTH - id.length) + field;
  });
  return `${fields.join('')}\r\n`;
}
