import { normalizeSearchText } from '../search-text';
import { GENERA } from './genera';

/** Lower-case words between single spaces, padded so that `includes` matches whole words only. */
function normalizeWords(text: string): string {
  return ` ${normalizeSearchText(text)
    .replace(/[^a-z]+/g, ' ')
    .trim()} `;
}

/** Longest name first, so that "Douglas fir" takes precedence over "fir". */
const GENUS_NAMES = GENERA.flatMap(({ genus, commonName, aliases, speciesCodes }) =>
  [genus, commonName, ...aliases, ...speciesCodes.split(' ')].map((name) => ({
    genus,
    words: normalizeWords(name),
  })),
).sort((first, second) => second.words.length - first.words.length);

/** Resolves a common name, a Latin name or an ITRDB species code, in any letter case. */
export function resolveGenus(text: string): string | null {
  const words = normalizeWords(text);
  // A leading Latin genus takes precedence: the epithet of "Picea abies" is a genus too.
  const leadingGenus = GENERA.find(({ genus }) => words.startsWith(` ${genus.toLowerCase()} `));
  const match = leadingGenus ?? GENUS_NAMES.find((name) => words.includes(name.words));
  return match?.genus ?? null;
}

/** A code or common name from a file becomes its genus. Latin and unknown names stay as written. */
export function normalizeSpeciesName(name: string): string {
  const genus = resolveGenus(name);
  return genus === null || name.startsWith(`${genus} `) ? name : genus;
}

export function getCommonName(genus: string): string | null {
  return GENERA.find((entry) => entry.genus === genus)?.commonName ?? null;
}

/** Equal for two names of one genus. A name outside GENERA equals only itself. */
export function getGenusKey(species: string): string {
  return resolveGenus(species) ?? normalizeSearchText(species);
}
