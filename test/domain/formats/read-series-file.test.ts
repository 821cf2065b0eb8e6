import { parseSeriesText } from '@/domain/formats/read-series-file';
import {
  createTucsonLine,
  getValues,
  getWarningCodes,
  parseBytes,
  parseLines,
} from '@test/support/series-files';

const LINES = [createTucsonLine('Å1', 1998, [11, 12]), createTucsonLine('Å1', 2000, [13, 999])];
const TEXT = LINES.join('\n');

describe('decoding', () => {
  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16 LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(`Müller\n${TEXT}`, 'latin1')],
    ['CRLF', Buffer.from(LINES.join('\r\n'))],
    ['lone CR', Buffer.from(LINES.join('\r'))],
    ['CR CR LF', Buffer.from(LINES.join('\r\r\n'))],
    ['a final Ctrl-Z', Buffer.from(`${TEXT}\x1a`)],
  ])('reads %s', (_, bytes) => {
    expect(getValues(parseBytes(bytes))).toEqual([[11, 12, 13]]);
  });

  test('counts blank lines in line numbers', () => {
    expect(parseLines(['', ' ', ...LINES]).series[0]?.lineNumber).toBe(3);
  });

  test('ignores the file extension', () => {
    expect(parseBytes(Buffer.from(TEXT), 'site.csv').format).toBe('tucson');
  });
});

describe('refused files', () => {
  test.each([
    ['spreadsheet', 'PK\x03\x04\x14\x00[Content_Types].xml'],
    ['spreadsheet', '\xd0\xcf\x11\xe0\xa1\xb1'],
    ['archive', 'PK\x03\x04\x14\x00site.rwl'],
    ['image', '\xff\xd8\xff\xe0'],
    ['image', '\x89PNG\r\n'],
    ['image', '\x00\x00\x00\x18ftypheic'],
    ['pdf', '%PDF-1.7'],
    ['unknown', '1\x00.\x002\x00\n\x00'],
  ])('names a binary file: %s', (kind, content) => {
    expect(parseBytes(Buffer.from(content, 'latin1')).errors).toMatchObject([
      { code: 'binaryFile', kind },
    ]);
  });

  test('reports an empty file', () => {
    expect(parseLines(['', '  ']).errors).toMatchObject([{ code: 'emptyFile' }]);
  });

  test.each(['Dear colleague,\nsee you soon', '<html>\n1\n2\n</html>', '{"widths": [1, 2, 3]}'])(
    'does not recognize %j',
    (text) => {
      expect(parseLines([text])).toMatchObject({
        format: null,
        errors: [{ code: 'unknownFormat' }],
      });
    },
  );
});

describe('limits', () => {
  const createRecords = (count: number) =>
    Array.from({ length: count }, (_, index) => createTucsonLine(`S${index}`, 1990, [5, 999]));

  test('refuses a file over 16 MB', () => {
    expect(parseBytes(new Uint8Array(16 * 1024 * 1024 + 1)).errors).toMatchObject([
      { code: 'fileTooLarge' },
    ]);
  });

  test('reads 5,000 series', () => {
    expect(parseLines(createRecords(5000)).series).toHaveLength(5000);
  });

  test('refuses 5,001 series', () => {
    expect(parseLines(createRecords(5001))).toMatchObject({
      series: [],
      errors: [{ code: 'tooManySeries' }],
    });
  });

  test('reads 15,000 rings', () => {
    expect(parseLines(Array(15_000).fill('1.5')).series[0]?.values).toHaveLength(15_000);
  });

  test('refuses 15,001 rings', () => {
    expect(parseLines(Array(15_001).fill('1.5')).errors).toMatchObject([
      { code: 'tooManyRings', ringCount: 15_001 },
    ]);
  });

  test('yields while it reads a long file', () => {
    expect(parseSeriesText(createRecords(1000).join('\n')).next().done).toBe(false);
  });
});

describe('zeros', () => {
  test.each([
    ['leadingZeros', ['0', '5', '6']],
    ['trailingZeros', ['5', '6', '0']],
    ['zeroRun', ['5', ...Array(10).fill('0'), '6']],
  ])('warns about %s', (code, lines) => {
    expect(getWarningCodes(parseLines(lines))).toEqual([code]);
  });

  test('accepts a single missing ring without a warning', () => {
    expect(parseLines(['5', '0', '6'])).toMatchObject({
      series: [{ values: [5, 0, 6] }],
      warnings: [],
    });
  });
});
