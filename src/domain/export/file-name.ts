/** At up to 4 UTF-8 bytes a character, this stays below the 255-byte limit of phone file systems. */
const MAXIMUM_STEM_LENGTH = 56;
const FALLBACK_STEM = 'latewood';
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}_-]+/gu;
/** Windows refuses these names with any extension. */
const RESERVED_STEM = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/**
 * Builds a file name that is valid on iOS, Android and desktop systems and holds no path.
 * `name` is user text; `extension` has no leading dot.
 */
export function toSafeFileName(name: string, extension: string): string {
  const characters = Array.from(name.replace(UNSAFE_CHARACTERS, '-').replace(/^-+/, ''));
  const stem = characters.slice(0, MAXIMUM_STEM_LENGTH).join('').replace(/-+$/, '');
  if (stem === '') return `${FALLBACK_STEM}.${extension}`;
  return `${RESERVED_STEM.test(stem) ? `${stem}_` : stem}.${extension}`;
}
