import { screen } from 'expo-router/testing-library';

import { countLibraryMasters } from '@/db/library-cache-repository';
import { buildMaster } from '@test/support/records';
import { createTestApp, press } from '@test/support/render-app';
import { seedDatedSample, seedMasters } from '@test/support/seed';

test('downloads the library on the first start', async () => {
  const app = await createTestApp();
  app.device.serverMasters = [buildMaster()];

  await app.open('/');

  expect(await countLibraryMasters(app.database)).toBe(1);
});

test('sends no request when it starts with a cached library', async () => {
  const app = await createTestApp();
  await seedMasters(app.database);
  const fetchMasters = jest.spyOn(app.services.libraryClient, 'fetchMasters');

  await app.open('/');

  expect(fetchMasters).not.toHaveBeenCalled();
});

test('reads no master values at start-up', async () => {
  const app = await createTestApp();
  await seedMasters(app.database);
  app.database.connection.failQueries(/"indices"/);

  await app.open('/');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('asks for an update when the database comes from a newer version', async () => {
  const app = await createTestApp();
  await app.database.connection.executeScript('PRAGMA user_version = 999');

  await app.open('/');

  expect(screen.getByText('Update Latewood')).toBeOnTheScreen();
});

test('starts on a second attempt after the database failed to open', async () => {
  const app = await createTestApp();
  app.database.connection.failQueries(/user_version/);
  await app.open('/');
  app.database.connection.stopFailing();

  await press('Try again');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a screen whose query failed loads on a second attempt', async () => {
  const app = await createTestApp();
  app.database.connection.failQueries(/from "projects"/);
  await app.open('/');
  app.database.connection.stopFailing();

  await press('Try again');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('a rendering error shows the error boundary', async () => {
  const app = await createTestApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await seedDatedSample(app.database);
  await app.database.connection.executeScript("UPDATE analysis_runs SET created_at = 'invalid'");

  await app.open('/archive');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('an unknown link leads back to the Dashboard', async () => {
  const view = await (await createTestApp()).open('/unknown');

  await press('Go to Dashboard');

  expect(view.getPathname()).toBe('/');
});
