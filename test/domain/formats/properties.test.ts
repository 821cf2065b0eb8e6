import * as fc from 'fast-check';

import { describeParseProblem } from '@/core/i18n/formats';
import { convertToMicrometres } from '@/domain/formats/widths';
import { writeHeidelberg } from '@/domain/formats/writers/heidelberg';
import { writeTucson } from '@/domain/formats/writers/tucson';
import { writeWideCsv } from '@/domain/formats/writers/wide-csv';
import { runToCompletion } from '@/domain/incremental';
import {
  createCrnLine,
  createSheffieldLines,
  createTridasLines,
  createTridasValues,
  createTucsonLine,
  createWinDendroLines,
  parseBytes,
  POS_HEADER,
} from '@test/support/series-files';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 300 };

const idArbitrary = fc
  .oneof(
    fc.string({ minLength: 1 }),
    fc.constantFrom('=A1', "'-1", 'year', 'width', 'id', 'std', '1950', 'Eiche Ø (mm)', 'a;b;c'),
  )
  .map((id) => id.trim() || 'A');

const seriesListArbitrary = fc.array(
  fc.record({
    id: idArbitrary,
    widthsUm: fc.array(fc.oneof(fc.nat(99_999), fc.constantFrom(0, 999, 9990)), {
      minLength: 2,
      maxLength: 45,
      size: 'max',
    }),
    firstYear: fc.option(
      fc.oneof(
        fc.integer({ min: -1050, max: -950 }),
        fc.integer({ min: -50, max: 20 }),
        fc.nat(2000),
      ),
    ),
    species: fc.constantFrom('Quercus', 'Pinus sylvestris'),
    pith: fc.boolean(),
    barkEdge: fc.boolean(),
    sapwoodRingCount: fc.option(fc.nat(2)),
  }),
  { minLength: 1, maxLength: 4 },
);

function readBack(text: string) {
  const result = parseBytes(Buffer.from(text));
  expect(result.errors).toEqual([]);
  return result.series.map((series) => ({
    ...series,
    widthsUm: convertToMicrometres(series.values, series.unit!),
    firstYear: series.hasRelativeYears ? null : series.firstYear,
  }));
}

describe('written files read back unchanged', () => {
  test('Tucson', () => {
    const property = fc.property(seriesListArbitrary, (seriesList) => {
      const file = runToCompletion(writeTucson(seriesList));
      if (!file.ok) throw new Error(`writeTucson refused: ${JSON.stringify(file.errors)}`);

      expect(readBack(file.text)).toMatchObject(
        seriesList.map(({ widthsUm, firstYear }, index) => ({
          id: file.writtenIds[index],
          widthsUm,
          firstYear: firstYear ?? 1,
        })),
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('Heidelberg', () => {
    const property = fc.property(seriesListArbitrary, (seriesList) => {
      expect(readBack(runToCompletion(writeHeidelberg(seriesList)))).toMatchObject(seriesList);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('wide CSV', () => {
    const property = fc.property(seriesListArbitrary, (seriesList) => {
      expect(readBack(runToCompletion(writeWideCsv(seriesList)))).toMatchObject(
        seriesList.map(({ id, widthsUm, firstYear }) => ({ id, widthsUm, firstYear })),
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

const VALID_FILES = {
  tucson: [createTucsonLine('A', 1997, [5, -8, 7]), createTucsonLine('A', 2000, [8, 999])],
  heidelberg: ['HEADER:', 'Length=2', 'DateEnd=-5', 'Unit=mm', 'DATA:Double', '5 1 6 1 0 0'],
  pos: [...POS_HEADER, '#C DATED 2000', '0,0', 'D1,0 #%gap', 'D2,0 #%gap', '3,0 #ZERO1', '4,0'],
  windendro: createWinDendroLines('BIY', [['T1', 'a', 2, 'RINGWIDTH', 9, 1.5, 2.5]]),
  tridas: createTridasLines([
    `<measurementSeries>${createTridasValues('metres', [1, 2])}</measurementSeries>`,
  ]),
  sheffield: createSheffieldLines([11, 12, 13]),
  crn: [1810, 1820].map((year) => createCrnLine('S', year, Array(10).fill(950), 'STD')),
  singleColumn: ['width (mm)', '1,5', '0,5', 'NA', '2'],
  wide: ['Title', '"year","A","B"', '1950,1.5,NA', '1951,2.5,3', '1952,1,4'],
  transposed: ['id;1950;1951;1952', 'A;1,5;2;3', 'B;;2;4'],
  long: ['id\tyear\twidth', 'A\t1950\t1', 'A\t1951\t2', 'B\t1950\t3'],
};

const mutationArbitrary = fc.record({
  position: fc.nat(),
  deleteCount: fc.nat(12),
  insertion: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      '',
      '\n',
      '\t',
      ' ',
      '"',
      ',',
      ';',
      '-',
      '#',
      '<',
      '0',
      '999',
      '99999999',
      '1e308',
    ),
  ),
});

test.each(Object.entries(VALID_FILES))(
  'a mutated %s file gives sound series or described errors',
  (_, lines) => {
    const property = fc.property(fc.array(mutationArbitrary, { maxLength: 5 }), (mutations) => {
      const text = mutations.reduce((current, { position, deleteCount, insertion }) => {
        const index = position % (current.length + 1);
        return current.slice(0, index) + insertion + current.slice(index + deleteCount);
      }, lines.join('\n'));

      const { series, errors, warnings } = parseBytes(Buffer.from(text));

      const widths = series.flatMap(({ values }) => values).filter((value) => value !== null);
      expect(series.length + errors.length).toBeGreaterThan(0);
      expect(widths.filter((width) => !(width >= 0 && width < Infinity))).toEqual([]);
      expect(series.map(({ firstYear }) => firstYear)).not.toContain(NaN);
      expect([...errors, ...warnings].map(describeParseProblem).join()).not.toContain('undefined');
    });
    fc.assert(property, RUN_OPTIONS);
  },
);
