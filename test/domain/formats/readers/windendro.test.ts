import { createWinDendroLines, getValues, parseLines } from '@test/support/series-files';

test('reads exactly the ring count, under the tree and path', () => {
  const lines = createWinDendroLines('PIN', [['T1', 'a', 2, 'RINGWIDTH', 1.5, '2,5', '', 'note']]);

  expect(parseLines(lines).series).toMatchObject([
    { id: 'T1a', values: [1.5, 2.5], unit: 'mm', firstYear: 1999 },
  ]);
});

test.each([
  ['BIN', [2, 1]],
  ['PIY', [1, 2, 9]],
  ['BIY', [9, 2, 1]],
])('orders the rings and drops the bark for the settings %s', (settings, widths) => {
  const lines = createWinDendroLines(settings, [['T1', '', 2, 'RINGWIDTH', ...widths]]);

  expect(getValues(parseLines(lines))).toEqual([[1, 2]]);
});

test('reads a file that a spreadsheet saved with semicolons', () => {
  const lines = createWinDendroLines('PIN', [['T1', '', 2, 'RINGWIDTH', '1,5', 2]]);

  expect(getValues(parseLines(lines.map((line) => line.replaceAll('\t', ';'))))).toEqual([
    [1.5, 2],
  ]);
});

test('lists other variables as skipped', () => {
  expect(parseLines(createWinDendroLines('PIN', [['T1', '', 1, 'EARLYWIDTH', 1]]))).toMatchObject({
    series: [],
    warnings: [{ code: 'skippedVariable', lineNumber: 3 }],
  });
});

test.each([
  ['unsupportedSetting', 'PCN', [1, 2]],
  ['ringCountMismatch', 'PIN', [1, '']],
  ['invalidWidth', 'PIN', [1, 'x']],
])('rejects with %s', (code, settings, widths) => {
  const lines = createWinDendroLines(settings, [['T1', '', 2, 'RINGWIDTH', ...widths]]);

  expect(parseLines(lines)).toMatchObject({ series: [], errors: [{ code }] });
});
