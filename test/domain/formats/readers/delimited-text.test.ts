import { getValues, getWarningCodes, parseLines } from '@test/support/series-files';

/** Lines are separated by " / " to keep each table on one line. */
function parseTable(text: string, options = {}) {
  return parseLines(text.split(' / '), options);
}

describe('single column', () => {
  test.each([
    ['no header', '1.25 / 0.5 / 2'],
    ['a header', 'width / 1.25 / 0.5 / 2'],
    ['decimal commas', '1,25 / 0,5 / 2'],
    ['quoted decimal commas', '"1,25" / "0,5" / 2'],
    ['a title with a comma', 'Barn, 2019 / width / 1,25 / 0,5 / 2'],
    ['trailing separators', 'width;; / 1,25;; / 0,5;; / 2;; / ;;'],
    ['a blank line after every value', '1.25 /  / 0.5 /  / 2'],
    ['a comment between values', '1.25 / # crack / 0.5 / 2'],
    ['a column of notes', 'width,note / 1.25,pith / 0.5, / 2,'],
    ['a footer', '1.25 / 0.5 / 2 / Measured by AB'],
    ['a separator directive', 'sep=, / 1.25 / 0.5 / 2'],
    ['a code fence', '```csv / 1.25 / 0.5 / 2 / ```'],
  ])('reads %s', (_, text) => {
    expect(parseTable(text)).toMatchObject({
      series: [{ id: null, values: [1.25, 0.5, 2], unit: null, firstYear: null }],
      errors: [],
      isRingOrderUnknown: true,
    });
  });

  test.each([
    ['width', { series: [{ id: null }], warnings: [] }],
    ['OAK1', { series: [{ id: 'OAK1' }] }],
  ])('leaves a trailing comma out of the header %j above integers', (header, expected) => {
    expect(parseTable(`${header}, / 120, / 95, / 140, / ,`)).toMatchObject({
      ...expected,
      errors: [],
    });
  });

  test('warns of a last value of 999 that has a trailing comma', () => {
    expect(getWarningCodes(parseTable('120, / 95, / 999,'))).toEqual(['lastWidth999']);
  });

  test('reads widths that were pasted on one line', () => {
    expect(getValues(parseTable('5 3 8 2 9 4 7 1 6 5'))).toEqual([[5, 3, 8, 2, 9, 4, 7, 1, 6, 5]]);
  });

  test('reads widths with decimal commas that were pasted on one line', () => {
    expect(getValues(parseTable('0,5 3,1 0,8 2,2 0,9 4,5 0,7 1,5 0,6 0,5'))).toEqual([
      [0.5, 3.1, 0.8, 2.2, 0.9, 4.5, 0.7, 1.5, 0.6, 0.5],
    ]);
  });

  test.each(['OAK1', '01A', 'Core 12', 'Ring widths / OAK1'])('takes %j for a name', (header) => {
    expect(parseTable(`${header} / 5 / 3 / 8`)).toMatchObject({
      series: [{ values: [5, 3, 8] }],
      errors: [],
    });
  });

  test.each(['inf', 'about 120', '<0.1', '120?', 'O.5', '1O5', '1..2', '1 060', '１２０'])(
    'does not take the first value %j for a name',
    (token) => {
      expect(parseTable(`${token} / 120 / 95 / 140`)).toMatchObject({
        series: [],
        errors: [{ code: 'invalidWidth', token, lineNumber: 1 }],
      });
    },
  );

  test('warns that a last value of 999 may be a terminator', () => {
    expect(getWarningCodes(parseTable('120 / 95 / 999'))).toEqual(['lastWidth999']);
  });

  test('keeps NA between widths as a gap', () => {
    expect(getValues(parseTable('NA / 1 / #N/A / 5 / NA'))).toEqual([[1, null, 5]]);
  });

  test('reports every text line that it does not read as a width', () => {
    expect(getWarningCodes(parseTable('Barn / B-12 / 5 / 3'))).toEqual([
      'skippedText',
      'headerUsedAsId',
    ]);
  });

  test('reverses a CDendro width file', () => {
    expect(parseTable('#DENDRO Ring width file / #C DATED 2000 / 3.5 / 2.5 / 1.5')).toMatchObject({
      series: [{ values: [1.5, 2.5, 3.5], firstYear: 1998 }],
      isRingOrderUnknown: false,
    });
  });

  test.each([
    ['a blank between values', '1.5 / 2 /  / 3', 'missingWidth', 3],
    ['text between values', '1.5 / two / 3 / 4', 'invalidWidth', 2],
    ['a mistyped first value', '1.5x / 2 / 3', 'invalidWidth', 1],
    ['a spreadsheet error as first value', 'width / #DIV/0! / 2 / 3', 'invalidWidth', 2],
    ['text between the header and the widths', 'width / cracked / 2 / 3', 'invalidWidth', 2],
    ['a word as last value', '1.5 / 2 / 3 / cracked', 'invalidWidth', 4],
    ['thousands separators in every µm width', 'width (µm) / 1,234 / 3,060', 'ambiguousNumber', 2],
    ['a Belfast ring count', 'Q1234 / 3 / 120 / 130 / 110', 'leadingCountOrYear', 2],
    ['a TRIMS year', 'name=AB / 1850 / 120 / 130 / 999', 'leadingCountOrYear', 2],
    ['a year above the widths', `1850${' / 1.5'.repeat(30)}`, 'leadingCountOrYear', 1],
    ['thousands separators', '987 / 1,234 / 850', 'ambiguousNumber', 2],
    ['years without widths', 'year / 1950 / 1951 / 1952', 'noSeries', null],
  ])('rejects %s', (_, text, code, lineNumber) => {
    expect(parseTable(text)).toMatchObject({ series: [], errors: [{ code, lineNumber }] });
  });
});

describe('two columns', () => {
  test.each([
    ['commas', 'year_index,width / 1,1.25 / 2,0.5 / 3,2'],
    ['no header', '1,1.25 / 2,0.5 / 3,2'],
    ['an unknown header', 'n,w / 1,1.25 / 2,0.5 / 3,2'],
    ['semicolons and decimal commas', 'Jahr;Breite / 1;1,25 / 2;0,5 / 3;2'],
    ['tabs and decimal commas', '1\t1,25 / 2\t0,5 / 3\t2'],
    ['spaces and decimal commas', '  1   1,25 /   2   0,5 /   3   2'],
    ['quotes and padding', '"YEAR", "WIDTH" / "1", "1.25" / "2", "0.5" / "3", "2"'],
    [
      'title and empty rows',
      'sep=, / Barn, / Year,2019 / , / year,width / 1,1.25 / , / 2,0.5 / 3,2',
    ],
    ['a title above an unknown header', 'Height,450 / n,w / 1,1.25 / 2,0.5 / 3,2'],
    ['a header with a line break', 'year,"ring / width" / 1,1.25 / 2,0.5 / 3,2'],
    ['descending rows', '3,2 / 2,0.5 / 1,1.25'],
    ['swapped columns', 'width,year / 1.25,1 / 0.5,2 / 2,3'],
    ['an empty first column', ',year,width / ,1,1.25 / ,2,0.5 / ,3,2'],
    ['row numbers', '"","year","width" / "1",1,1.25 / "2",2,0.5 / "3",3,2'],
    ['a column of notes', 'year,width,note / 1,1.25,pith / 2,0.5, / 3,2,'],
    ['earlywood and latewood', 'year,width,Earlywood / 1,1.25,1 / 2,0.5,0.2 / 3,2,1'],
    ['other variables', 'year,LW,width,cumulative / 1,1,1.25,1.25 / 2,0.2,0.5,1.75 / 3,1,2,3.75'],
    ['a summary row', 'year,width / 1,1.25 / 2,0.5 / 3,2 / Mean,1.25'],
    ['years with decimals', '1.0,1.25 / 2.0,5e-1 / 3.0,2'],
  ])('reads %s', (_, text) => {
    expect(parseTable(text)).toMatchObject({
      series: [{ values: [1.25, 0.5, 2], firstYear: 1 }],
      errors: [],
      isRingOrderUnknown: false,
    });
  });

  test.each(['1,25 / 2,50 / 3,75', 'width,year / 25,1 / 50,2 / 75,3'])(
    'does not take the comma of %j for a decimal mark',
    (text) => {
      expect(getValues(parseTable(text))).toEqual([[25, 50, 75]]);
    },
  );

  test.each([
    ['year,width (mm)', 'mm'],
    ['year,width_um', 'µm'],
    ['year,Width [1/100 mm]', '0.01mm'],
    ['year,width / ,mm', 'mm'],
    ['Unit: 0.01 mm / year,width', '0.01mm'],
    ['Borer 5 mm / year,width', null],
  ])('finds the unit of %j', (header, unit) => {
    expect(parseTable(`${header} / 1,5 / 2,6`).series).toMatchObject([{ id: null, unit }]);
  });

  test('keeps a skipped year and a negative width as gaps', () => {
    expect(getValues(parseTable('1,5 / 2,-999 / 3,6 / 5,7'))).toEqual([[5, null, 6, null, 7]]);
  });

  test('warns when every width could have a thousands separator', () => {
    expect(parseTable('year;width / 1;2.060 / 2;1.340')).toMatchObject({
      series: [{ values: [2.06, 1.34] }],
      warnings: [{ code: 'assumedDecimalMark', token: '2.060' }],
    });
  });

  test('counts years BP backwards', () => {
    expect(parseTable('age_BP,width / 10,5 / 11,6').series).toMatchObject([
      { firstYear: 1939, values: [6, 5] },
    ]);
  });

  test.each([
    ['a repeated year', '1,5.5 / 2,6.5 / 2,7.5 / 3,8.5', 'repeatedYear', 3],
    ['a fractional year', 'year,width / 1,5 / 2.5,6 / 3,7', 'invalidYear', 3],
    ['a mistyped first year', '19x0,5.5 / 1951,6.5 / 1952,7.5', 'invalidYear', 1],
    ['text as a width', 'year,width / 1,5 / 2,six', 'invalidWidth', 3],
    ['unquoted decimal commas', 'year,width / 1,1,25 / 2,0,5', 'unexpectedCell', 2],
    ['a table of other data', 'core,offset / 1A,79 / 1B,92', 'notYearColumn', 2],
    ['widths without years', 'A;B / 120;95 / 87;110 / 140;99', 'notYearColumn', 2],
    ['two named columns of integers', 'count,age / 6,27 / 6,23 / 9,40', 'notYearColumn', 2],
    ['spaces as thousands separators', 'year;A / 1;1 060 / 2;2 040', 'invalidWidth', 2],
    ['a unit in one cell', 'year,A / 1,1.5 mm / 2,0.5', 'invalidWidth', 2],
    [
      'several widths on each line',
      '73 301 274 / 112 95 140 / 203 331 152 / 105 104',
      'notYearColumn',
      1,
    ],
    ['an unclosed quote', 'year,width / 1,5 / 2,"6 / 3,7', 'unclosedQuote', 3],
  ])('rejects %s', (_, text, code, lineNumber) => {
    expect(parseTable(text)).toMatchObject({ series: [], errors: [{ code, lineNumber }] });
  });
});

describe('several series', () => {
  test.each([
    ['wide', 'Year,A,B / 1950,1,NA / 1951,5,4 / 1952,3,6'],
    ['wide with an empty corner and column', ',A,,B, / 1950,1,,, / 1951,5,,4, / 1952,3,,6,'],
    ['wide after a column of text', 'Site,Year,A,B / X,1950,1, / X,1951,5,4 / X,1952,3,6'],
    ['wide with short rows', 'Year,A,B / 1950,1 / 1951,5,4 / 1952,3,6'],
    ['wide without a corner cell', 'A B / 1950 1 NA / 1951 5 4 / 1952 3 6'],
    ['transposed', 'site,core,1950,1951,1952 / X,A,1,5,3 / X,B,NA,4,6'],
    ['wide with a repeated header', 'Year,A,B / 1950,1, / 1951,5,4 / Year,A,B / 1952,3,6'],
    [
      'wide with a repeated year column',
      'Year,A,Year,B / 1950,1,, / 1951,5,1951,4 / 1952,3,1952,6',
    ],
    ['transposed with a total', 'core,1950,1951,1952 / A,1,5,3 / B,,4,6 / Total,1,9,9'],
    ['transposed by R', 'core,X1950,X1951,X1952 / A,1,5,3 / B,NA,4,6'],
    ['long and unsorted', 'id,year,width / A,1952,3 / B,1951,4 / A,1950,1 / B,1952,6 / A,1951,5'],
    ['long without a header', 'A,1950,1 / A,1951,5 / A,1952,3 / B,1951,4 / B,1952,6'],
  ])('reads the layout %s', (_, text) => {
    expect(parseTable(text)).toMatchObject({
      series: [
        { id: 'A', firstYear: 1950, values: [1, 5, 3] },
        { id: 'B', firstYear: 1951, values: [4, 6] },
      ],
      errors: [],
    });
  });

  test.each(['Year,101,102,103', ',101,102,103', '101,102,103'])(
    'takes the numeric header %j for IDs',
    (header) => {
      const { series } = parseTable(
        `${header} / 1950,1,7,3 / 1951,4,9,6 / 1952,4,1,6 / 1953,2,8,6`,
      );

      expect(series.map(({ id }) => id)).toEqual(['101', '102', '103']);
    },
  );

  test('reads a transposed table whose IDs count up', () => {
    expect(parseTable('tree,1950,1951,1952 / 1,5,3,8 / 2,6,2,9').series).toMatchObject([
      { id: '1', values: [5, 3, 8] },
      { id: '2', values: [6, 2, 9] },
    ]);
  });

  test('lets the caller pick the ID column of a transposed table', () => {
    const text = 'tag,core,1950,1951,1952 / 7,A,1,5,3 / 7,B,2,4,6';

    expect(parseTable(text, { idColumnName: 'tag' })).toMatchObject({
      idColumnNames: ['core', 'tag'],
      series: [{ proposedId: '7' }, { proposedId: '7_2' }],
    });
  });

  test('joins the tree and core columns of a long table', () => {
    const { series } = parseTable('tree,core,year,rw / 1,A,1950,5 / 1,B,1950,6 / 2,A,1950,7');

    expect(series.map(({ id }) => id)).toEqual(['1-A', '1-B', '2-A']);
  });

  test('reads the names, variables and units of a NOAA table', () => {
    const result = parseLines([
      '# Title, with commas',
      '## A_raw\ttotal ring width,,,millimeter,,tree ring,,,N,units are 0.01 mm if ...',
      '## B_raw\tmaximum density,,,gram per cubic centimeter,,tree ring,,,N,',
      'age_CE\tA_raw\tB_raw\t',
      '0\t1.5\t0.8\t',
      '1\t2.5\t0.9\t',
    ]);

    expect(result).toMatchObject({
      series: [{ id: 'A', unit: 'mm', firstYear: 0, values: [1.5, 2.5] }],
      warnings: [{ code: 'skippedColumn' }],
    });
  });

  test('marks a chronology table and keeps its sample depth', () => {
    expect(parseTable('year,std,num / 1950,0.9,4 / 1951,1.1,7')).toMatchObject({
      series: [{ id: 'std', isChronology: true, sampleDepth: [4, 7] }],
      warnings: [{ code: 'chronologyTable' }],
    });
  });

  test('reads the other columns beside a faulty one', () => {
    expect(parseTable('year,A,B / 1,5,6 / 2,x,7')).toMatchObject({
      series: [{ id: 'B' }],
      errors: [{ code: 'invalidWidth', seriesId: 'A', lineNumber: 3 }],
    });
  });

  test.each([
    ['spaces that hide an empty cell', 'year A B / 1 5 6 / 2   7 / 3 8 9', 'missingWidth'],
    [
      'a long table with two value columns',
      'id,year,a,b / A,1,5,6 / A,2,7,8',
      'ambiguousWidthColumn',
    ],
    ['a long table without an ID', 'id,year,width / A,1,5 / ,2,7', 'missingSeriesId'],
    ['tables below each other', 'year,A / 1,5 / 2,6 / year,B / 3,7 / 4,8', 'multipleTables'],
    ['tables beside each other', 'year,A,year,B / 1,5,11,7 / 2,6,12,8', 'multipleTables'],
    ['a transposed header without rows', 'core,1,2,3,4,5,6,7,8,9,10', 'notYearColumn'],
    [
      'decades under the digits 0 to 9',
      'decade,0,1,2,3,4,5,6,7,8,9 / 1950,5,3,8,2,9,4,7,1,6,5 / 1960,4,7,1,6,5,5,3,8,2,9',
      'notYearColumn',
    ],
    ['a decade on each row', 'year,a,b / 1950,5,6 / 1960,7,8 / 1970,7,8', 'notYearColumn'],
  ])('rejects %s', (_, text, code) => {
    expect(parseTable(text)).toMatchObject({ series: [], errors: [{ code }] });
  });
});

describe('units in the cells', () => {
  test.each([
    ['a single column', 'width / 1.25 mm / 0.5 mm / 2 mm'],
    ['a single column without spaces', '1250µm / 500µm / 2000µm'],
    ['a single column with decimal commas', 'Breite / 1,25 mm / 0,5 mm / 2 mm'],
    ['two columns', 'year,width / 1,1.25 mm / 2,0.5 mm'],
    ['two columns without a header', '1;1.25 mm / 2;0.5 mm'],
    ['a wide table', 'year,A,B / 1,1.25mm,1mm / 2,0.5mm,2mm'],
  ])('are named as the cause in %s', (_, text) => {
    expect(parseTable(text)).toMatchObject({
      series: [],
      errors: [{ code: 'unitsInCells' }],
      warnings: [],
    });
  });

  test('of a note column do not hide an invalid width', () => {
    const { errors } = parseTable('year,width,borer / 1,1.25,5 mm / 2,0.5x,5 mm');

    expect(errors).toContainEqual(expect.objectContaining({ code: 'invalidWidth', token: '0.5x' }));
  });
});
