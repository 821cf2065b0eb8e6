import {
  createTucsonLine as createLine,
  getValues,
  getWarningCodes,
  parseLines,
} from '@test/support/series-files';

const DECADE = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const VALID_RECORD = createLine('B', 1990, [7, 8, 999]);

describe('lines', () => {
  test('skips headers, comments and notes, however many', () => {
    const result = parseLines([
      'A      1 Oak wood, north side                                QURO',
      'A      2 Germany      oak            450M  4830  1130      1998 2000',
      '# years 1998  2000',
      createLine('A', 1998, [11, 12]),
      'A       measured twice',
      createLine('A', 2000, [13, 999]),
    ]);

    expect(result).toMatchObject({
      series: [{ id: 'A', firstYear: 1998, values: [11, 12, 13] }],
      errors: [],
    });
  });

  test('does not take a title with numbers for a series', () => {
    expect(getValues(parseLines(['Plot 12 2019', VALID_RECORD]))).toEqual([[7, 8]]);
  });

  test.each(['12345678', 'SP #1 a', 'abc'])('cuts the ID %j by column', (id) => {
    expect(parseLines([createLine(id, 1990, [5, 999])]).series).toMatchObject([
      { id, firstYear: 1990 },
    ]);
  });

  test('keeps IDs apart that differ only by case', () => {
    const lines = [createLine('a', 1980, [5, 999]), createLine('A', 1990, [6, 999])];

    expect(getValues(parseLines(lines))).toEqual([[5], [6]]);
  });

  test('reads a minus in column 8 as the sign of the year', () => {
    expect(parseLines(['BOG1_02-3694     5   999']).series).toMatchObject([
      { id: 'BOG1_02', firstYear: -3694 },
    ]);
  });

  test('separates values that touch', () => {
    expect(getValues(parseLines([createLine('A', 1990, [123456, 234567, -9999])]))).toEqual([
      [123456, 234567],
    ]);
  });

  test.each([
    ['a tab', ['A\t1998    11    12', 'A\t2000    13   999']],
    ['tabs between all fields', ['A\t1998\t11\t12', 'A\t2000\t13\t999']],
    ['values off the grid', ['A       1998   11 12', 'A       2000    13   999']],
    ['a value that touches the year', ['A       199811    12', 'A       2000    13   999']],
    ['single spaces', ['A 1998 11 12', 'A 2000 13 999']],
    ['a long ID', ['LONG-ID-01 1998    11    12', 'LONG-ID-01 2000    13   999']],
    ['a terminator that touches a value', ['A       1998    11    12', 'A       2000 13-9999']],
  ])('reads %s', (_, lines) => {
    expect(parseLines(lines).series).toMatchObject([{ firstYear: 1998, values: [11, 12, 13] }]);
  });

  test('ignores text after column 72', () => {
    const lines = [`${createLine('A', 1980, DECADE)}  SITE7`, createLine('A', 1990, [999])];

    expect(getValues(parseLines(lines))).toEqual([DECADE]);
  });

  test('warns when a digit touches the tenth value', () => {
    const lines = [`${createLine('A', 1980, DECADE)}5`, createLine('A', 1990, [999])];

    expect(getWarningCodes(parseLines(lines))).toEqual(['digitAfterLastColumn']);
  });
});

describe('terminators', () => {
  test('takes the unit from each record', () => {
    const { series } = parseLines([createLine('A', 1990, [5, -9999]), VALID_RECORD]);

    expect(series.map(({ unit }) => unit)).toEqual(['µm', '0.01mm']);
  });

  test('accepts a terminator as the eleventh field', () => {
    expect(parseLines([createLine('A', 1980, [...DECADE, -9999])]).series).toMatchObject([
      { values: DECADE, unit: 'µm' },
    ]);
  });

  test.each([[[999, 999, 999]], [[999, 0, 0]], [[-9999, 0, 0]]])(
    'drops the padding in %j',
    (end) => {
      expect(getValues(parseLines([createLine('A', 1990, [5, ...end])]))).toEqual([[5]]);
    },
  );

  test('keeps 999 as a width in a 0.001 mm record, even at the end of a line', () => {
    const lines = [createLine('A', 1998, [5, 999]), createLine('A', 2000, [999, -9999])];

    expect(getValues(parseLines(lines))).toEqual([[5, 999, 999]]);
  });

  test('reads 999 inside a 0.01 mm record as a gap, with a warning', () => {
    const result = parseLines([createLine('A', 1990, [5, 999, 6, 999])]);

    expect(getValues(result)).toEqual([[5, null, 6]]);
    expect(getWarningCodes(result)).toContain('gapMarker999');
  });

  test('leaves the unit open when the file is cut short', () => {
    const result = parseLines([createLine('A', 1998, [5, 6]), createLine('A', 2000, [7])]);

    expect(result).toMatchObject({
      series: [{ values: [5, 6, 7], unit: null }],
      warnings: [{ code: 'missingTerminator', lineNumber: 1 }],
    });
  });
});

describe('gaps', () => {
  test.each([-999, -8, -1, -9999])('reads %d between widths as a gap', (code) => {
    expect(getValues(parseLines([createLine('A', 1990, [5, code, 6, -9999])]))).toEqual([
      [5, null, 6],
    ]);
  });

  test('moves the first year past leading gap years', () => {
    expect(parseLines([createLine('A', 1990, [-8, -8, 6, -8, 999])]).series).toMatchObject([
      { firstYear: 1992, values: [6] },
    ]);
  });

  test('reads a forward jump as a gap, with a warning', () => {
    const result = parseLines([createLine('A', 1997, [5]), createLine('A', 2000, [6, 999])]);

    expect(getValues(result)).toEqual([[5, null, null, 6]]);
    expect(result.warnings).toContainEqual(
      expect.objectContaining({ code: 'skippedYears', firstYear: 1998, lastYear: 1999 }),
    );
  });
});

describe('repeated IDs', () => {
  test('joins disjoint records, each in its own unit', () => {
    const lines = [createLine('A', 1993, [7, -9999]), createLine('A', 1990, [5, 6, 999])];

    expect(parseLines(lines).series).toMatchObject([
      { firstYear: 1990, unit: 'µm', values: [50, 60, null, 7] },
    ]);
  });

  test.each([
    [true, [7, 8, 999]],
    [false, [7, 9, 999]],
  ])('proposes a suffix for an overlapping record (copy: %s)', (isCopy, values) => {
    expect(parseLines([VALID_RECORD, createLine('B', 1990, values)])).toMatchObject({
      series: [
        { id: 'B', proposedId: 'B' },
        { id: 'B', proposedId: 'B_2' },
      ],
      warnings: [{ code: 'duplicateId', lineNumber: 2, isCopy }],
    });
  });

  test('joins a misplaced first line to its record', () => {
    const lines = [createLine('A', 1998, [5, 6]), VALID_RECORD, createLine('A', 2000, [7, 999])];

    expect(getValues(parseLines(lines))).toEqual([
      [5, 6, 7],
      [7, 8],
    ]);
  });

  test('reports and drops an unterminated repeat', () => {
    expect(parseLines([createLine('B', 1990, [7, 8]), VALID_RECORD])).toMatchObject({
      series: [{ values: [7, 8] }],
      errors: [{ code: 'unterminatedDuplicate', lineNumber: 1 }],
    });
  });
});

describe('a faulty series is reported and does not block the others', () => {
  const lastLine = createLine('A', 2000, [8, 999]);

  test.each([
    ['text in a field', createLine('A', 1997, [5, 'x', 7]), 'invalidWidth', 1],
    ['text in the only field', createLine('A', 1999, ['x']), 'invalidWidth', 1],
    ['a mistyped year', 'A       199x     5     6', 'invalidWidth', 1],
    ['a blank field', createLine('A', 1997, [5, '', 7]), 'missingWidth', 1],
    ['a backward step', createLine('A', 1998, [5, 6, 7]), 'unexpectedYear', 2],
    ['too few values off the grid', 'A       1997  5 6', 'unexpectedYear', 2],
  ])('%s', (_, firstLine, code, lineNumber) => {
    expect(parseLines([firstLine, lastLine, VALID_RECORD])).toMatchObject({
      series: [{ id: 'B' }],
      errors: [{ code, lineNumber, seriesId: 'A' }],
    });
  });
});
