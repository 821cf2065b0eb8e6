import { createSheffieldLines, parseLines } from '@test/support/series-files';

test('reads a raw series with its years, sapwood, edge and pith', () => {
  const lines = createSheffieldLines([11, 12, 13], { 6: 2, 7: 'W', 11: 'C' });

  expect(parseLines(lines).series).toMatchObject([
    {
      id: 'BARN1',
      values: [11, 12, 13],
      unit: '0.01mm',
      firstYear: 1500,
      species: 'QUSP',
      sapwoodRingCount: 2,
      barkEdge: true,
      pith: true,
    },
  ]);
});

test('does not read the counts of a mean as rings or as sapwood', () => {
  const lines = createSheffieldLines([11, 12, 13, 'H', 4, 4, 4], { 5: 'W', 6: 4 });

  expect(parseLines(lines).series).toMatchObject([
    { values: [11, 12, 13], isChronology: true, sapwoodRingCount: null },
  ]);
});

test('marks relative years', () => {
  expect(parseLines(createSheffieldLines([11, 12, 13], { 3: 'R', 4: 1 })).series).toMatchObject([
    { firstYear: 1, hasRelativeYears: true },
  ]);
});

test('skips a variable other than ring width', () => {
  expect(parseLines(createSheffieldLines([11, 12, 13], { 22: 'E' }))).toMatchObject({
    series: [],
    warnings: [{ code: 'skippedVariable' }],
  });
});

test.each([
  ['ringCountMismatch', 2, [11, 12], {}],
  ['invalidWidth', 24, [11, '1x', 13], {}],
  ['incompleteHeader', 1, [11, 12, 13], { 8: '' }],
])('rejects with %s on line %d', (code, lineNumber, values, items) => {
  expect(parseLines(createSheffieldLines(values, items)).errors).toMatchObject([
    { code, lineNumber },
  ]);
});
