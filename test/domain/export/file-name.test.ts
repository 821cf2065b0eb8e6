import { toSafeFileName } from '@/domain/export/file-name';

test.each([
  ['S-01', 'S-01.csv'],
  ['Gdańsk granary', 'Gdańsk-granary.csv'],
  ['../../a/b\\c', 'a-b-c.csv'],
  ['a:b*c?"<>|#%\n', 'a-b-c.csv'],
  ['.hidden', 'hidden.csv'],
  ['???', 'latewood.csv'],
  ['CON', 'CON_.csv'],
])('%j becomes %j', (name, expectedName) => {
  expect(toSafeFileName(name, 'csv')).toBe(expectedName);
});

test('a name of 4-byte letters with the longest extension fits in 255 bytes', () => {
  const fileName = toSafeFileName('𠮷'.repeat(200), 'partly-relative.rwl');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
