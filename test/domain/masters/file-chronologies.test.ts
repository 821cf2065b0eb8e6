import { computePositionStatistics } from '@/domain/crossdating/position-statistics';
import { runToCompletion } from '@/domain/incremental';
import { listFileChronologies } from '@/domain/masters/file-chronologies';
import { buildCrnText, buildHeidelbergText, buildTucsonText } from '@test/support/import-files';
import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';
import { parseLines } from '@test/support/series-files';

function readChronologies(...texts: string[]) {
  return runToCompletion(listFileChronologies(parseLines(texts).series));
}

function repeatValues(values: number[], count: number) {
  return Array.from({ length: count }, () => values).flat();
}

test('scales a chronology to a mean of 100', () => {
  const { chronologies } = readChronologies(
    buildCrnText('A', 1500, repeatValues([1000, 3000], 20)),
  );

  expect(chronologies).toMatchObject([
    { lastYear: 1539, treeCount: 12, indices: repeatValues([50, 150], 20) },
  ]);
});

test('raises an index of 0 to 1', () => {
  const { chronologies } = readChronologies(buildCrnText('A', 1500, [0, ...buildWidths(39)]));

  expect(chronologies[0]?.indices[0]).toBe(1);
});

test('puts the standard chronology first', () => {
  const texts = ['RAW', 'STD', 'RES'].map((tag) => buildCrnText('A', 1500, buildWidths(40), tag));

  expect(readChronologies(...texts).chronologies.map(({ id }) => id)).toEqual([
    'A STD',
    'A RAW',
    'A RES',
  ]);
});

test('splits a chronology at a year without a value', () => {
  const indices = [...buildWidths(40), 9990, ...buildWidths(39)];

  const { chronologies } = readChronologies(buildCrnText('A', 1500, indices));

  expect(chronologies.map(({ lastYear }) => lastYear)).toEqual([1539, 1579]);
});

test('reads a Heidelberg chronology with its sample depth', () => {
  const values = buildWidths(30).flatMap((width) => [width, 7]);
  const header = { KeyCode: 'M', Length: 30, DateEnd: 1700, Species: 'QUSP' };

  expect(
    readChronologies(buildHeidelbergText(header, values, 'HalfChrono')).chronologies,
  ).toMatchObject([
    { id: 'M', lastYear: 1700, species: 'QUSP', sampleDepth: repeatValues([7], 30) },
  ]);
});

test('the mean of dated series matches another timber of the same years', () => {
  const master = buildMaster();
  const text = buildTucsonText(
    [1400, 1440, 1480].map((firstYear, index) => ({
      sampleId: `T${index + 4}`,
      firstYear,
      widthsUm: buildMatchingWidths(master, firstYear, firstYear + 119, index + 20),
    })),
  );

  const [chronology] = readChronologies(text).chronologies;

  expect(chronology).toMatchObject({ id: null, lastYear: 1599, treeCount: 3 });
  const mean = { firstYear: 1400, indices: chronology!.indices };
  expect(
    computePositionStatistics(buildMatchingWidths(master, 1450, 1589), mean, 1589)?.t,
  ).toBeGreaterThan(8);
});

test('does not average series without calendar years', () => {
  const texts = ['A', 'B'].map((KeyCode) =>
    buildHeidelbergText({ KeyCode, Length: 40, DateEnd: 40, Dated: 'Undated' }, buildWidths(40)),
  );

  expect(readChronologies(...texts)).toMatchObject({ chronologies: [], undatedSeriesCount: 2 });
});

test('leaves the years of a single undated series to the user', () => {
  expect(readChronologies(buildWidths(40).join('\n')).chronologies).toMatchObject([
    { lastYear: null },
  ]);
});

test('notices series that all start in one year', () => {
  const text = buildTucsonText(
    ['A', 'B'].map((sampleId) => ({ sampleId, widthsUm: buildWidths(40) })),
  );

  expect(readChronologies(text).hasSharedFirstYear).toBe(true);
});

test.each([
  ['short', buildWidths(29)],
  ['constant', repeatValues([1000], 40)],
  ['all-zero', repeatValues([0], 40)],
])('counts a %s span as unusable', (_, indices) => {
  expect(readChronologies(buildCrnText('A', 1500, indices))).toMatchObject({
    chronologies: [],
    unusableSpanCount: 1,
  });
});
