import { getValues, parseBytes, parseLines, POS_HEADER } from '@test/support/series-files';

function parsePoints(lines: string[]) {
  return parseBytes(Buffer.from([...POS_HEADER, ...lines].join('\r\n')), 'core 7.pos');
}

test('measures from pith to bark, named after the file and dated by the outermost ring', () => {
  expect(parsePoints(['#C DATED 2021', '0,0', '3,4 #label', '3,6']).series).toMatchObject([
    { id: 'core 7', values: [2, 5], unit: 'mm', firstYear: 2020 },
  ]);
});

test('takes no ring and no pith from a pith estimate', () => {
  expect(parsePoints(['#C DistanceToPith=4;', '0,0', '1,0']).series).toMatchObject([
    { values: [1], pith: false, firstYear: null },
  ]);
});

test.each([
  ['leaves out a sideways step', ['0,0', '1,0  1,5', '3,5'], [2, 1]],
  ['passes through the earlywood border', ['0,0', 'D3,4 #W#', '6,0'], [10]],
  ['leaves out a crack', ['0,0', 'D1,0 #%gap', 'D5,0 #%gap', '7,0'], [3]],
  ['inserts zero rings', ['0,0', '1,0 #ZERO2', '4,0'], [3, 0, 0, 1]],
])('%s', (_, lines, values) => {
  expect(getValues(parsePoints(lines))).toEqual([values]);
});

test.each([
  ['unpairedGapPoint', ['0,0', 'D1,0 #%gap', '5,0']],
  ['pointsAfterLastBoundary', ['0,0', '1,0', 'D5,0 #W#']],
])('warns with %s', (code, lines) => {
  expect(parsePoints(lines)).toMatchObject({ series: [{ values: [1] }], warnings: [{ code }] });
});

test('warns where the path turns back', () => {
  expect(parsePoints(['0,0', '1,0', '3,0', '2,0']).warnings).toEqual([
    { code: 'pointOutOfOrder', lineNumber: 6, seriesId: null },
  ]);
});

test('accepts a path that turns by a right angle', () => {
  expect(parsePoints(['0,0', '1,0', '1,2']).warnings).toEqual([]);
});

test.each([
  ['tooFewBoundaries', ['0,0']],
  ['invalidCoordinate', ['0,0', '1,x', '2,0']],
  ['unsupportedSetting', ['SCALE 2', '0,0', '1,0']],
  ['unsupportedSetting', ['#All coordinates in pixels', '0,0', '1,0']],
  ['tooManyRings', ['0,0 #ZERO999999999', '1,0']],
])('rejects with %s', (code, lines) => {
  expect(parsePoints(lines)).toMatchObject({ series: [], errors: [{ code }] });
});

test('rejects points without a stated unit', () => {
  expect(parseLines([POS_HEADER[0]!, '0,0', '1,0']).errors).toMatchObject([
    { code: 'missingCoordinateUnit' },
  ]);
});
