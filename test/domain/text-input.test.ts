import { parseDecimalInput } from '@/domain/decimal-input';
import { normalizeSearchText } from '@/domain/search-text';

test.each([
  ['54.35', 54.35],
  [' 54,35 ', 54.35],
  ['−1,5', -1.5],
])('parseDecimalInput reads "%s"', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test.each(['', '1,234.5', '1e3', '12 mm'])('parseDecimalInput refuses "%s"', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

test('normalizeSearchText removes letter case and diacritics', () => {
  expect(normalizeSearchText('Łódź, Öland, Klaipėda')).toBe('lodz, oland, klaipeda');
});
