import { MICROMETRES_PER_UNIT, WIDTH_UNITS } from '../../units';
import type { ProblemLocation } from '../problems';
import type { ParsedSeries, ParseResult } from '../types';

const MILLIMETRE = String.raw`(?:mm|millimet(?:er|re)s?)`;
/** U+FFFD is what remains of a Windows-1252 "µ". */
const MICROMETRE = String.raw`(?:[µμu\ufffd]m|microns?|micromet(?:er|re)s?)`;
const FRACTION = String.raw`(?:1\/(?:1000|100|50|20|10)(?:th)?|0[.,]0{0,2}1)`;

/** Source of a regular expression for the unit names that parseUnitName knows, except metres. */
export const UNIT_NAME_SOURCE = String.raw`(?:(?:${FRACTION}[ _]*)?${MILLIMETRE}|${MICROMETRE}|cm|centimet(?:er|re)s?)`;

const UNIT_NAME_PATTERN = new RegExp(`^${UNIT_NAME_SOURCE}$`, 'i');

/** Returns the micrometres per unit, or null for an unknown name. */
export function parseUnitName(rawName: string): number | null {
  const name = rawName.trim().toLowerCase();
  if (/^met(er|re)s?$/.test(name)) return 1_000_000;
  if (!UNIT_NAME_PATTERN.test(name)) return null;
  if (name.startsWith('c')) return 10_000;
  if (!/mm|milli/.test(name)) return 1;
  const denominator = /^1\/(\d+)/.exec(name)?.[1];
  if (denominator) return 1000 / Number(denominator);
  const decimals = /^0[.,](\d+)/.exec(name)?.[1] ?? '';
  return 1000 / 10 ** decimals.length;
}

/** Like parseUnitName, and warns about a name that is neither known nor empty. */
export function readUnitName(
  token: string,
  location: ProblemLocation,
  result: ParseResult,
): number | null {
  const micrometresPerUnit = parseUnitName(token);
  if (token !== '' && micrometresPerUnit === null) {
    result.warnings.push({ code: 'unknownUnit', token, ...location });
  }
  return micrometresPerUnit;
}

/** Values in a unit that the app does not offer, such as cm, are scaled to micrometres. */
export function applyUnit(
  values: ParsedSeries['values'],
  micrometresPerUnit: number | null,
): Pick<ParsedSeries, 'values' | 'unit'> {
  if (micrometresPerUnit === null) return { values, unit: null };
  const unit = WIDTH_UNITS.find((name) => MICROMETRES_PER_UNIT[name] === micrometresPerUnit);
  if (unit) return { values, unit };
  return {
    values: values.map((value) => (value === null ? null : value * micrometresPerUnit)),
    unit: 'µm',
  };
}
