import { createImportEntries } from '@/domain/import/import-entries';
import { loadSeriesFile } from '@/domain/import/series-file';
import { omitSharedErrors, validateEntries } from '@/domain/import/validate-entries';
import { runToCompletion } from '@/domain/incremental';
import { buildCrnText, buildHeidelbergText } from '@test/support/import-files';
import { buildWidths } from '@test/support/records';

async function readEntries(text: string, name = 'beam 7.txt') {
  const file = await loadSeriesFile({ name, content: new TextEncoder().encode(text) });
  return runToCompletion(createImportEntries(file));
}

function buildBlock(KeyCode: string, Species = '', Length = 40) {
  return buildHeidelbergText({ KeyCode, Length, Species }, buildWidths(Length));
}

test('names a series without an ID after its file', async () => {
  expect(await readEntries(buildWidths(40).join('\n'))).toMatchObject([{ sampleId: 'beam 7' }]);
});

test.each([
  ['PISY', 'Pinus'],
  ['Eiche', 'Quercus'],
  ['Quercus petraea', 'Quercus petraea'],
  ['Kauri wood', 'Kauri wood'],
])('reads the species %s as %s', async (writtenSpecies, species) => {
  expect(await readEntries(buildBlock('A', writtenSpecies))).toMatchObject([{ species }]);
});

test('a chronology starts unselected', async () => {
  expect(await readEntries(buildCrnText('A', 1500, buildWidths(40)))).toMatchObject([
    { isSelected: false },
  ]);
});

test.each([
  [29, 'tooFewRings'],
  [30, null],
])('a series of %i rings has the error %s', async (ringCount, error) => {
  expect(validateEntries(await readEntries(buildBlock('A', 'QUSP', ringCount)), new Set())).toEqual(
    [error],
  );
});

test('refuses the second of two selected series with one ID', async () => {
  const [entry] = await readEntries(buildBlock('A', 'QUSP'));

  expect(validateEntries([entry!, { ...entry!, sampleId: 'A ' }], new Set())).toEqual([
    null,
    'repeatedSampleId',
  ]);
});

test('refuses a blank ID', async () => {
  const [entry] = await readEntries(buildBlock('A', 'QUSP'));

  expect(validateEntries([{ ...entry!, sampleId: ' ' }], new Set())).toEqual(['missingSampleId']);
});

test('a species that only one series lacks is an error of that series', async () => {
  const entries = await readEntries(buildBlock('A', 'QUSP') + buildBlock('B'));

  expect(omitSharedErrors(entries, validateEntries(entries, new Set()))).toEqual([
    null,
    'missingSpecies',
  ]);
});
