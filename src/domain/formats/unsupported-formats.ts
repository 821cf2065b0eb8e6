import type { SourceLine } from './types';

const INSPECTED_LINE_COUNT = 200;
const INSPECTED_LINE_LENGTH = 200;

/**
 * Text formats of other dendro programs. They mix counts, years or other variables with the widths,
 * so they must not be read as tables. A signature is matched against the first lines and the last.
 */
const SIGNATURES: [formatName: string, pattern: RegExp][] = [
  ['Belfast', /\[\[ ?(ARCHIVE|END OF TEXT) ?\]\]|^\d+ *\nCOMMENT -/m],
  ['Besançon', /^ *\. \S[^]*^\s*VAL(EURS?)?\b/im],
  ['Corina', /^;(ID|NAME) [^]*^;DATA\b/m],
  ['DendroDB', /^Data downloaded from DendroDB/],
  ['KINSYS', /^\*\*\* DATA END \*\*\*/m],
  ['Nottingham', /^\S+ +\d+ *\n([ \d]{3}\d){20} *\n/],
  ['Oxford', /^'.*<.*>.*\n *\d+, *-?\d+ *\n/],
  ['PAST', /<PAST_\d_PROJECT_FILE/],
  ['TRIMS', /^\D.*\n.*\d\/\d.*\n *-?\d+ *\n[^]*\n *999 *$/],
  ['Tucson compact', /^ *\d+=N +-?\d+=I /m],
  ['VFormat', /^.{8}\.[!%#][A-Z]{2}/],
  ['WSL Birmensdorf', /^.{12}9999(-999){4}/m],
];

/** Returns the name of a known format that no reader supports, or null. */
export function findUnsupportedFormatName(lines: SourceLine[]): string | null {
  const text = [
    ...lines.slice(0, INSPECTED_LINE_COUNT),
    ...lines.slice(INSPECTED_LINE_COUNT).slice(-1),
  ]
    .map((line) => line.text.slice(0, INSPECTED_LINE_LENGTH))
    .join('\n');
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
