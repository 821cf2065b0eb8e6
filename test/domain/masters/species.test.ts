import { getCommonName, resolveGenus } from '@/domain/masters/species';

test.each([
  ['oak', 'Quercus'],
  ['  English OAK ', 'Quercus'],
  ['Chêne', 'Quercus'],
  ['Q. robur', 'Quercus'],
  ['quercus sp.', 'Quercus'],
  ['qusp', 'Quercus'],
  ['Picea abies', 'Picea'],
  ['PCAB', 'Picea'],
  ['PICE', 'Pinus'],
  ['Douglas fir', 'Pseudotsuga'],
  ['silver fir', 'Abies'],
  ['chestnut oak', 'Quercus'],
  ['giant sequoia', 'Sequoiadendron'],
  ['western red cedar', 'Thuja'],
])('resolves "%s" to %s', (text, genus) => {
  expect(resolveGenus(text)).toBe(genus);
});

test.each(['', 'unknown', 'soaked timber', 'Nothofagus'])('resolves "%s" to no genus', (text) => {
  expect(resolveGenus(text)).toBeNull();
});

test('gives the common name of a genus', () => {
  expect(getCommonName('Quercus')).toBe('Oak');
});

test('gives no common name for an unlisted genus', () => {
  expect(getCommonName('Nothofagus')).toBeNull();
});
