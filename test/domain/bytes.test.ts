import { encodeUtf8 } from '@/domain/bytes';
import { runToCompletion } from '@/domain/incremental';

test.each([
  ['empty text', ''],
  ['many lines with surrogate pairs', 'Gdańsk 🌳🌳🌳\r\n'.repeat(20_000)],
  ['one line longer than a chunk', `x${'🌳'.repeat(50_000)}`],
])('encodeUtf8 encodes %s as one call of TextEncoder does', (_, text) => {
  expect(Buffer.from(runToCompletion(encodeUtf8(text))).equals(Buffer.from(text))).toBe(true);
});
