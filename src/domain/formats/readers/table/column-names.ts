import { parseUnitName, UNIT_NAME_SOURCE } from '../unit-names';

/** Cells that a spreadsheet would run as a formula, and cells that look like an escaped one. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
/** Follows the unit in the name of a column whose years are relative. */
export const UNDATED_LABEL = 'undated';

/** Names the year column of an exported table, whose other column names are all series IDs. */
export const EXPORTED_YEAR_COLUMN_NAME = 'year (astronomical: 0 = 1 BC)';

const YEAR_NAME_PATTERN =
  /^(cal(endar)?[ _.]?)?(years?|yrs?|age_(ce|ad|bp)|jahre?|jaar|ann[eé]e|anno|a[nñ]o|rok|år|vuosi)(?![a-z\d])/i;
const INDEX_NAME_PATTERN =
  /^((ring|year)[ _.]?(index|number|nr|no)|index|ring|nr|no|yearindex)\.?$/i;
const ID_NAME_PATTERN =
  /^((series|sample|core|tree|radius|timber)([ _.]?(id|name|code|no|nr))?|id|name|code|keycode|tag|probe)$/i;
const WIDTH_NAME_PATTERN =
  /^((total|tree)?[ _.-]?(ring)?[ _.-]?widths?|t?rwl?|values?|(jahr)?(ring)?breite|increment)?$/i;
const OTHER_VARIABLE_NAME_PATTERN =
  /^((early|late)[ _.]?wood([ _.]?width)?|[EL]WW?|.*density|MXD|cumulative.*|BAI)$/i;
const SAMPLE_DEPTH_NAME_PATTERN = /^(num|samp(le)?[ _.]?depth|n[ _.]?(samples|series|trees))$/i;
const CHRONOLOGY_NAME_PATTERN = /^(std|res|ars|trsgi|rwi|crn|chronology)$|[_.](std|res|ars)$/i;
const SUMMARY_LABEL_PATTERN = /^(total|sum|mean|average)(?![\w-])/i;
const UNIT_SUFFIX_PATTERN = new RegExp(
  String.raw`(?:^|[\s_.,]|[([])(?:in )?(${UNIT_NAME_SOURCE})[)\]]?( ${UNDATED_LABEL})?$`,
  'i',
);

export type ColumnName = {
  /** Without the unit. */
  name: string;
  micrometresPerUnit: number | null;
  hasRelativeYears: boolean;
};

/** Splits a header cell such as "S-01 (mm)" or "width_um". */
export function parseColumnName(cell: string): ColumnName {
  const text = cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
  const match = UNIT_SUFFIX_PATTERN.exec(text);
  // "S1_MM" is more likely an ID than a unit.
  const isIdSuffix = match && /^[_.]/.test(match[0]) && !isWidthName(text.slice(0, match.index));
  if (!match || (isIdSuffix && match[0] !== match[0].toLowerCase())) {
    return { name: text, micrometresPerUnit: null, hasRelativeYears: false };
  }
  return {
    name: text.slice(0, match.index).trim(),
    micrometresPerUnit: parseUnitName(match[1] ?? ''),
    hasRelativeYears: match[2] !== undefined,
  };
}

export function isYearName(cell: string): boolean {
  return YEAR_NAME_PATTERN.test(cell) && !UNIT_SUFFIX_PATTERN.test(cell);
}

export function isIndexName(cell: string): boolean {
  return INDEX_NAME_PATTERN.test(cell);
}

export function isYearOrIndexName(cell: string): boolean {
  return isYearName(cell) || isIndexName(cell);
}

export function isIdName(cell: string): boolean {
  return ID_NAME_PATTERN.test(cell);
}

/** True for a name that says what the column holds, not which series; also for an empty name. */
export function isWidthName(name: string): boolean {
  return WIDTH_NAME_PATTERN.test(name);
}

export function isWidthColumnName(cell: string): boolean {
  return cell !== '' && isWidthName(parseColumnName(cell).name);
}

export function isOtherVariableName(name: string): boolean {
  return OTHER_VARIABLE_NAME_PATTERN.test(name);
}

export function isSampleDepthName(cell: string): boolean {
  return SAMPLE_DEPTH_NAME_PATTERN.test(cell);
}

export function isChronologyName(cell: string): boolean {
  return CHRONOLOGY_NAME_PATTERN.test(cell);
}

export function isSummaryLabel(cell: string): boolean {
  return SUMMARY_LABEL_PATTERN.test(cell);
}

/** Converts a year of a column whose name says that it counts backwards (BP or BC). */
export function convertToAstronomicalYear(year: number, columnName: string): number {
  if (/(^|[^a-z])BP\b/i.test(columnName)) return 1950 - year;
  const countsBeforeChrist = /^[a-z]+[ _(]+BCE?\)?$/i.test(columnName);
  return countsBeforeChrist && year > 0 ? 1 - year : year;
}
