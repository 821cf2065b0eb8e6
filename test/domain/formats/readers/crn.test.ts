import { createCrnLine, parseLines } from '@test/support/series-files';

const PADDING = Array(8).fill(9990);

test('starts the groups at the decade and drops the 9990 padding', () => {
  const result = parseLines([
    'SITE   1 A header',
    createCrnLine('SITE01', 1818, [...PADDING, 1055, 661]),
    createCrnLine('SITE01', 1820, [1164, 1088, ...PADDING]),
  ]);

  expect(result).toMatchObject({
    format: 'crn',
    series: [
      {
        id: 'SITE01',
        firstYear: 1818,
        values: [1055, 661, 1164, 1088],
        sampleDepth: [12, 12, 12, 12],
        unit: null,
        isChronology: true,
      },
    ],
  });
});

test('keeps tagged chronologies of one ID apart', () => {
  const lines = ['RAW', 'std'].map((tag) => createCrnLine('S', 1820, [900, 950, ...PADDING], tag));

  expect(parseLines(lines).series).toMatchObject([
    { id: 'S', proposedId: 'S RAW', chronologyType: 'RAW' },
    { id: 'S', proposedId: 'S STD', chronologyType: 'STD' },
  ]);
});

test('reads years before -999', () => {
  expect(parseLines([createCrnLine('BOG', -1002, [...PADDING, 900, 950])]).series).toMatchObject([
    { id: 'BOG', firstYear: -1002 },
  ]);
});

test.each([
  ['invalidWidth', createCrnLine('S', 1820, ['9x0', 950, ...PADDING])],
  ['unexpectedYear', createCrnLine('S', 1830, [900, 950, ...PADDING])],
])('rejects with %s', (code, line) => {
  expect(parseLines([createCrnLine('S', 1818, [...PADDING, 1, 2]), line])).toMatchObject({
    series: [],
    errors: [{ code, lineNumber: 2 }],
  });
});
