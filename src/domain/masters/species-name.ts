import { resolveGenus } from './species';

/** A code or common name from a file becomes its genus. Latin and unknown names stay as written. */
export function normalizeSpeciesName(name: string): string {
  const genus = resolveGenus(name);
  return genus === null || name.startsWith(`${genus} `) ? name : genus;
}
