import {
  createTridasLines,
  createTridasValues,
  getValues,
  parseLines,
} from '@test/support/series-files';

const WIDTHS = createTridasValues('millimetres', [1, 2]);

function createSeriesXml(content: string, tagName = 'measurementSeries') {
  return `<${tagName}><title>A &amp; B</title>${content}</${tagName}>`;
}

function parseSeries(content: string) {
  return parseLines(createTridasLines([createSeriesXml(content)]));
}

test('takes the species and the completeness from the enclosing timber', () => {
  const lines = createTridasLines([
    '<element><taxon normal="Quercus">oak</taxon><sample><radius><woodCompleteness>',
    '<pith presence="complete"/><bark presence="present"/>',
    '<sapwood presence="complete"><nrOfSapwoodRings>2</nrOfSapwoodRings></sapwood>',
    `</woodCompleteness>${createSeriesXml(WIDTHS)}</radius></sample></element>`,
  ]);

  expect(parseLines(lines).series).toMatchObject([
    {
      id: 'A & B',
      lineNumber: 5,
      species: 'Quercus',
      pith: true,
      barkEdge: true,
      sapwoodRingCount: 2,
    },
  ]);
});

test.each(['Ring width', 'total ring width', 'tree-ring width'])(
  'reads the variable %j',
  (name) => {
    expect(getValues(parseSeries(createTridasValues('millimetres', [1, 2], name)))).toEqual([
      [1, 2],
    ]);
  },
);

test('matches names whatever the prefix', () => {
  const lines = createTridasLines([createSeriesXml(WIDTHS)]).map((line) =>
    line.replace(/<(\/?)/g, '<$1t:').replace('xmlns', 'xmlns:t'),
  );

  expect(getValues(parseLines(lines))).toEqual([[1, 2]]);
});

test.each([
  ['1/100th millimetres', '0.01mm', [5]],
  ['1/50th millimetres', 'µm', [100]],
  ['centimetres', 'µm', [50_000]],
  ['micrometres', 'µm', [5]],
  ['unitless', null, [5]],
])('reads the unit %s', (name, unit, values) => {
  expect(parseSeries(createTridasValues(name, [5])).series).toMatchObject([{ unit, values }]);
});

test.each([
  ['AD', 5],
  ['BC', -4],
  ['BP', 1945],
])('converts year 5 %s', (suffix, firstYear) => {
  const dating = `<interpretation><firstYear suffix="${suffix}">5</firstYear></interpretation>`;

  expect(parseSeries(dating + WIDTHS).series).toMatchObject([{ firstYear }]);
});

test('uses the non-empty block of ring widths', () => {
  const otherBlocks =
    createTridasValues('metres', []) + createTridasValues('metres', [9], 'latewood width');

  expect(getValues(parseSeries(otherBlocks + WIDTHS))).toEqual([[1, 2]]);
});

test('marks a derived series as a chronology', () => {
  const lines = createTridasLines([createSeriesXml(WIDTHS, 'derivedSeries')]);

  expect(parseLines(lines).series).toMatchObject([{ isChronology: true }]);
});

test('passes over a series inside a comment', () => {
  const lines = createTridasLines([`<!-- ${createSeriesXml(WIDTHS)} -->`, createSeriesXml(WIDTHS)]);

  expect(parseLines(lines).series).toMatchObject([{ lineNumber: 3 }]);
});

test('does not expand the entities of a DTD', () => {
  const body = `<measurementSeries><title>&name;</title>${WIDTHS}</measurementSeries>`;
  const lines = ['<!DOCTYPE project [<!ENTITY name "expanded">]>', ...createTridasLines([body])];

  expect(parseLines(lines).series).toMatchObject([{ id: '&name;' }]);
});

test.each([
  ['invalidWidth', createTridasValues('millimetres', [1, 'wide'])],
  ['invalidXml', `<unclosed>${WIDTHS}`],
])('rejects one series with %s and reads the next', (code, content) => {
  const lines = createTridasLines([createSeriesXml(content), createSeriesXml(WIDTHS)]);

  expect(parseLines(lines)).toMatchObject({
    series: [{ lineNumber: 3 }],
    errors: [{ code, lineNumber: 2 }],
  });
});

test('reports a file that is cut short', () => {
  const lines = createTridasLines([createSeriesXml(WIDTHS)]).slice(0, -1);

  expect(parseLines(lines).errors).toMatchObject([{ code: 'invalidXml' }]);
});
