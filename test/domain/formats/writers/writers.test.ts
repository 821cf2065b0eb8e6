import { writeHeidelberg } from '@/domain/formats/writers/heidelberg';
import { writeTucson } from '@/domain/formats/writers/tucson';
import type { ExportSeries } from '@/domain/formats/writers/types';
import { writeWideCsv } from '@/domain/formats/writers/wide-csv';
import { runToCompletion } from '@/domain/incremental';

const SERIES: ExportSeries = { id: 'S-01', widthsUm: [1200, 0, 850], firstYear: 1587 };

describe('writeTucson', () => {
  function writeFile(...changes: Partial<ExportSeries>[]) {
    return runToCompletion(writeTucson(changes.map((change) => ({ ...SERIES, ...change }))));
  }

  test('gives the terminator its own line after a year that ends in 9', () => {
    expect(writeFile({})).toEqual({
      ok: true,
      text: 'S-01    1587  1200     0   850\r\nS-01    1590 -9999\r\n',
      writtenIds: ['S-01'],
      warnings: [],
    });
  });

  test('starts a line at year 0', () => {
    expect(writeFile({ firstYear: -1 })).toMatchObject({
      text: 'S-01      -1  1200\r\nS-01       0     0   850 -9999\r\n',
    });
  });

  test.each([
    ['Münster #1', 1587, 'Munster_'],
    ['ABCDEFG-1', 1587, 'ABCDEFG_'],
    ['ABCDEFGH', -1000, 'ABCDEFG'],
  ])('writes the ID %j in %d as %s', (id, firstYear, writtenId) => {
    expect(writeFile({ id, firstYear })).toMatchObject({
      warnings: [{ code: 'changedId', seriesId: id, writtenId }],
    });
  });

  test('keeps shortened IDs unique', () => {
    expect(writeFile({ id: 'Church-roof-1' }, { id: 'Church-roof-2' })).toMatchObject({
      writtenIds: ['Church-r', 'Church_2'],
    });
  });

  test.each([
    ['width999', { widthsUm: [999] }],
    ['relativeYears', { firstYear: null }],
  ])('warns with %s', (code, change) => {
    expect(writeFile(change)).toMatchObject({ ok: true, warnings: [{ code }] });
  });

  test.each([
    ['widthTooLarge', { widthsUm: [100_000] }],
    ['yearOutOfRange', { firstYear: 9997 }],
  ])('refuses with %s', (code, change) => {
    expect(writeFile(change)).toMatchObject({ ok: false, errors: [{ code, seriesId: 'S-01' }] });
  });
});

describe('writeHeidelberg', () => {
  test('writes the header without a year 0, and pads the last line', () => {
    const series = { ...SERIES, firstYear: -1, species: 'Quercus', pith: true, barkEdge: true };

    expect(runToCompletion(writeHeidelberg([series])).split('\r\n')).toEqual([
      'HEADER:',
      'KeyCode=S-01',
      'Length=3',
      'DateBegin=-2',
      'DateEnd=1',
      'Dated=Dated',
      'Unit=1/100 mm',
      'Species=Quercus',
      'Pith=P',
      'WaldKante=WKX',
      'DataFormat=Tree',
      'DATA:Single',
      '   120     0    85     0     0     0     0     0     0     0',
      '',
    ]);
  });

  test('keeps a line break in an ID from starting a field', () => {
    expect(runToCompletion(writeHeidelberg([{ ...SERIES, id: 'A\nUnit=mm' }]))).toContain(
      'KeyCode=A Unit=mm\r\n',
    );
  });
});

describe('writeWideCsv', () => {
  test('names the unit and the year convention', () => {
    const text = runToCompletion(
      writeWideCsv([SERIES, { id: 'a,b', widthsUm: [5], firstYear: 1588 }]),
    );

    expect(text).toBe(
      'year (astronomical: 0 = 1 BC),S-01 (mm),"a,b (mm)"\r\n1587,1.2,\r\n1588,0,0.005\r\n1589,0.85,\r\n',
    );
  });

  test('keeps an ID that starts like a formula as text, and marks undated series', () => {
    const text = runToCompletion(writeWideCsv([{ id: '=1+1', widthsUm: [5], firstYear: null }]));

    expect(text).toBe(`ring_index,"'=1+1 (mm) undated"\r\n1,0.005\r\n`);
  });
});
