import { screen } from 'expo-router/testing-library';

import { findMaster, listMasterSummaries } from '@/db/master-repository';
import { createPickedFile } from '@test/support/fake-services';
import { buildCrnText, buildTucsonText } from '@test/support/import-files';
import { buildMaster, buildWidths } from '@test/support/records';
import { createTestApp, enterText, press, selectOption } from '@test/support/render-app';
import { seedMasters } from '@test/support/seed';

const CRN_TEXT = buildCrnText('LAB', 1500, buildWidths(100));

async function openEditorWithFile(content = CRN_TEXT) {
  const app = await createTestApp();
  app.device.pickedFile = createPickedFile('Delta oak.crn', content);
  const view = await app.open('/master-editor');
  await press('Choose file');
  return { ...app, view, listMasters: () => listMasterSummaries(app.database) };
}

async function confirmAndSave() {
  await selectOption('Species', 'Quercus');
  await press('These years are correct', 'checkbox');
  await press('Save master');
}

test('makes an own master from a .crn file and opens it', async () => {
  const { listMasters, view } = await openEditorWithFile();

  await enterText('Latitude', '54,35');
  await enterText('Longitude', '18.65');
  await confirmAndSave();

  const masters = await listMasters();
  expect(masters).toMatchObject([
    {
      name: 'Delta oak',
      species: 'Quercus',
      region: 'EU',
      origin: 'own',
      firstYear: 1500,
      lastYear: 1599,
      lat: 54.35,
      lon: 18.65,
    },
  ]);
  expect(view.getPathname()).toBe(`/master/${masters[0]!.id}`);
});

test('requires the span to be confirmed', async () => {
  const { listMasters } = await openEditorWithFile();
  await selectOption('Species', 'Quercus');

  await press('Save master');

  expect(screen.getByText('Confirm the years before you save.')).toBeOnTheScreen();
  expect(await listMasters()).toEqual([]);
});

test('shifting the span withdraws its confirmation', async () => {
  await openEditorWithFile();
  await press('These years are correct', 'checkbox');

  await enterText('Last year', '1600');

  expect(screen.getByRole('checkbox', { name: 'These years are correct' })).not.toBeChecked();
});

test('shifts the span to BC years', async () => {
  const { listMasters } = await openEditorWithFile();

  await enterText('Last year', '50');
  await press('BC', 'radio');
  expect(screen.getByText('149–50 BC')).toBeOnTheScreen();
  await confirmAndSave();

  expect(await listMasters()).toMatchObject([{ firstYear: -148, lastYear: -49 }]);
});

test.each([
  ['2999', 'A master cannot end in the future.'],
  ['0', 'Enter the last year as a whole number from 1.'],
])('refuses the last year %s', async (lastYear, message) => {
  const { listMasters } = await openEditorWithFile();

  await enterText('Last year', lastYear);
  await confirmAndSave();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await listMasters()).toEqual([]);
});

test('takes the span of the chosen chronology', async () => {
  await openEditorWithFile(`${CRN_TEXT}\n${buildCrnText('OLD', 1200, buildWidths(50))}`);

  await selectOption('Chronology', '1');

  expect(screen.getByText('1200–1249')).toBeOnTheScreen();
});

test('explains a file that gives no master', async () => {
  await openEditorWithFile(buildTucsonText([{ sampleId: 'A', widthsUm: buildWidths(20) }]));

  expect(screen.getByText('No master can be made from this file')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the form', async () => {
  const { database } = await openEditorWithFile();
  database.connection.failQueries(/^insert into "masters"/);

  await confirmAndSave();

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Delta oak')).toBeOnTheScreen();
});

test('edits an existing own master', async () => {
  const app = await createTestApp();
  await seedMasters(app.database, [buildMaster({ id: 'lab', origin: 'own' })]);
  await app.open('/master/lab');
  await press(/^Edit/);

  await enterText('Name', 'Renamed');
  await press('Save master');

  expect(await findMaster(app.database, 'lab')).toMatchObject({ name: 'Renamed', lastYear: 1985 });
});

test('does not edit a library master', async () => {
  const app = await createTestApp();
  await seedMasters(app.database);

  await app.open('/master-editor?id=eu-oak-upper-danube');

  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
