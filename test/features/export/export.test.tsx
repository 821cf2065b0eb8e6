import { screen } from 'expo-router/testing-library';

import { buildWidths } from '@test/support/records';
import { createTestApp, press } from '@test/support/render-app';
import { seedDatedSample, seedProject, seedSample } from '@test/support/seed';

test.each([
  [/ZIP/, 'S-01.zip'],
  ['Statistics', 'S-01.statistics.csv'],
  ['Tucson', 'S-01.rwl'],
  ['Heidelberg', 'S-01.fh'],
  ['Ring-width table', 'S-01.csv'],
])('%s shares %s', async (buttonName, fileName) => {
  const app = await createTestApp();
  await app.open(`/export?sampleId=${(await seedDatedSample(app.database)).id}`);

  await press(buttonName);

  expect(app.device.sharedFiles.map(({ name }) => name)).toEqual([fileName]);
});

test('leads with the date estimate and the span', async () => {
  const app = await createTestApp();

  await app.open(`/export?sampleId=${(await seedDatedSample(app.database)).id}`);

  expect(screen.getByText('Reliable date')).toBeOnTheScreen();
  expect(screen.getByText('1450–1589')).toBeOnTheScreen();
});

test('says that an undated sample gets relative years', async () => {
  const app = await createTestApp();

  await app.open(`/export?sampleId=${(await seedSample(app.database)).id}`);

  expect(screen.getByText(/numbered from 1 and marked as relative/)).toBeOnTheScreen();
});

test('shows how a long ID of a project is shortened', async () => {
  const app = await createTestApp();
  const { projectId } = await seedSample(app.database, { sampleId: 'Tie beam north' });

  await app.open(`/export?projectId=${projectId}`);

  expect(screen.getByText(/Tie beam north is written as Tie_beam/)).toBeOnTheScreen();
});

test('explains a width that Tucson cannot hold, and still offers Heidelberg', async () => {
  const app = await createTestApp();
  const { id } = await seedSample(app.database, { widthsUm: [120_000, ...buildWidths(40)] });

  await app.open(`/export?sampleId=${id}`);

  expect(screen.getByText(/S-01 has a ring wider than/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /ZIP/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Heidelberg' })).toBeEnabled();
});

test('reports a failure to share', async () => {
  const app = await createTestApp();
  app.services.fileSharer.shareFile = () => Promise.reject(new Error('ENOSPC'));
  await app.open(`/export?sampleId=${(await seedSample(app.database)).id}`);

  await press('Tucson');

  expect(screen.getByText(/The file could not be shared/)).toBeOnTheScreen();
});

test('a project without samples has nothing to export', async () => {
  const app = await createTestApp();

  await app.open(`/export?projectId=${(await seedProject(app.database)).id}`);

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

test('a deleted sample is reported as such', async () => {
  const app = await createTestApp();

  await app.open('/export?sampleId=unknown');

  expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
});
