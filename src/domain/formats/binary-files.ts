import type { BinaryFileKind } from './problems';

const INSPECTED_LENGTH = 4096;
/** Control characters other than white space and Ctrl-Z. Old measuring programs leave a few. */
const CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0e-\x19\x1b-\x1f]/g;
const MAXIMUM_CONTROL_CHARACTER_SHARE = 0.02;

/** Signatures are matched against the first bytes, read as one character each. */
const SIGNATURES: [RegExp, BinaryFileKind][] = [
  [/^PK\x03\x04[^]*(\[Content_Types\]\.xml|xl\/|_rels\/|opendocument|Index\/)/, 'spreadsheet'],
  [/^\xd0\xcf\x11\xe0/, 'spreadsheet'],
  [/^(PK\x03\x04|\x1f\x8b|7z\xbc\xaf|Rar!|\xfd7zXZ)/, 'archive'],
  [/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\x00|MM\x00\*|RIFF[^]{4}WEBP|\x00[^]{3}ftyp)/, 'image'],
  [/^%PDF-/, 'pdf'],
];

export function matchBinarySignature(bytes: Uint8Array): BinaryFileKind | null {
  const prefix = String.fromCharCode(...bytes.subarray(0, INSPECTED_LENGTH));
  return SIGNATURES.find(([pattern]) => pattern.test(prefix))?.[1] ?? null;
}

export function isBinaryText(text: string): boolean {
  const prefix = text.slice(0, INSPECTED_LENGTH);
  const controlCharacterCount = prefix.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  return controlCharacterCount > prefix.length * MAXIMUM_CONTROL_CHARACTER_SHARE;
}
