import { getValues, getWarningCodes, parseLines } from '@test/support/series-files';

function parseBlock(fields: string[], data = ['DATA:Tree', '    11    12    13     0     0']) {
  return parseLines(['HEADER:', 'KeyCode=A', 'Length=3', ...fields, ...data]);
}

test('drops the zeros that fill the last line, and keeps a missing ring and 999', () => {
  expect(getValues(parseBlock([], ['DATA:Single', '999 12 0 0 0']))).toEqual([[999, 12, 0]]);
});

test('matches keys and markers in any letter case', () => {
  const result = parseLines(['header:', 'LENGTH=2', 'keycode=a1', 'Empty=', 'data:single', '5 6']);

  expect(result.series).toMatchObject([{ id: 'a1', values: [5, 6] }]);
});

test.each([
  ['Double', ['11 4 12 5 13 6 0 0']],
  ['Quadro', ['11 4 1 1 12 5 1 1', '13 6 1 1 0 0 0 0']],
  ['HalfChrono', ['11;a;note', '4;;', '12', '5', '13', '6']],
])('reads the widths and sample depths of a %s block', (kind, lines) => {
  expect(parseBlock([], [`DATA:${kind}`, ...lines]).series).toMatchObject([
    { values: [11, 12, 13], sampleDepth: [4, 5, 6], isChronology: true },
  ]);
});

test('separates full fields that touch', () => {
  expect(getValues(parseBlock([], ['DATA:Tree', '    11123456    13']))).toEqual([
    [11, 123456, 13],
  ]);
});

test('assumes 0.01 mm without a unit, and says so', () => {
  expect(parseBlock([])).toMatchObject({
    series: [{ unit: '0.01mm' }],
    warnings: [{ code: 'assumedUnit' }],
  });
});

test.each([
  ['mm', 'mm', [11, 12, 13]],
  ['1/10 mm', 'µm', [1100, 1200, 1300]],
  ['1/100 mm', '0.01mm', [11, 12, 13]],
  ['1/1000 mm', 'µm', [11, 12, 13]],
  ['inch', null, [11, 12, 13]],
])('reads Unit=%s', (name, unit, values) => {
  expect(parseBlock([`Unit=${name}`]).series).toMatchObject([{ unit, values }]);
});

test.each([
  [['DateEnd=1500'], { firstYear: 1498, hasRelativeYears: false }],
  [['DateBegin=1500'], { firstYear: 1500 }],
  [['DateEnd=-1'], { firstYear: -2 }],
  [['DateEnd=-1', 'Dated=RelDated'], { firstYear: -3, hasRelativeYears: true }],
  [['Pith=P', 'Species=QUSP'], { pith: true, species: 'QUSP' }],
  [['Pith=-', 'WaldKante=WK?'], { pith: false, barkEdge: false }],
  [['WaldKante=WKL', 'SapWoodRings=2'], { barkEdge: true, sapwoodRingCount: 2 }],
  [['Bark=B', 'SapWoodRings=0'], { barkEdge: true, sapwoodRingCount: null }],
])('reads %j', (fields, expected) => {
  expect(parseBlock(fields).series).toMatchObject([expected]);
});

test('warns when DateBegin disagrees with DateEnd', () => {
  expect(getWarningCodes(parseBlock(['Unit=mm', 'DateBegin=1490', 'DateEnd=1500']))).toEqual([
    'conflictingYears',
  ]);
});

test('lists a density block as skipped', () => {
  expect(parseBlock(['DataType=Max density'])).toMatchObject({
    series: [],
    warnings: [{ code: 'skippedVariable', variable: 'Max density' }],
  });
});

test.each([
  [['DATA:Tree', '11 12'], { code: 'ringCountMismatch', expectedCount: 3, actualCount: 2 }],
  [['DATA:Tree', '11 12 13 14 0'], { code: 'ringCountMismatch', actualCount: 4 }],
  [['DATA:Tree', '11 x 13'], { code: 'invalidWidth', lineNumber: 5, token: 'x' }],
  [['DATA:Other', '11 12 13'], { code: 'invalidHeaderField', lineNumber: 4 }],
  [[], { code: 'emptySeries' }],
])('rejects %j and reads the next block', (data, error) => {
  expect(parseBlock([], [...data, 'HEADER:', 'KeyCode=B', 'DATA:Tree', '5 6 0'])).toMatchObject({
    series: [{ id: 'B', values: [5, 6] }],
    errors: [error],
  });
});
