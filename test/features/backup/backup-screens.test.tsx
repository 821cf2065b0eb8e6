import { screen } from 'expo-router/testing-library';

import { listProjects } from '@/db/project-repository';
import { requireSample } from '@/db/sample-rows';
import {
  buildBackupFile,
  buildProjectEntry,
  buildSampleEntry,
  editBackupText,
} from '@test/support/backup-files';
import { createPickedFile } from '@test/support/fake-services';
import { createTestApp, press } from '@test/support/render-app';
import { seedDatedSample } from '@test/support/seed';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const BACKUP_BYTES = buildBackupFile([buildProjectEntry(), buildSampleEntry()], {
  settings: { defaultRegion: 'AS' },
});

async function openSettings() {
  const app = await createTestApp();
  await app.open('/settings');
  return app;
}

async function chooseBackup(app: TestApp, bytes: Uint8Array) {
  app.device.pickedFile = createPickedFile('backup.latewood', bytes);
  await press(/^Restore/);
  await press('Choose backup file');
}

test('Back up shares one file, which Restore reads', async () => {
  const app = await openSettings();
  await seedDatedSample(app.database);
  jest.setSystemTime(new Date(2027, 0, 9, 14, 5));

  await press(/^Back up/);

  expect(app.device.sharedFiles.map(({ name }) => name)).toEqual([
    'backup-2027-01-09-1405.latewood',
  ]);
  await chooseBackup(app, app.device.sharedFiles[0]!.bytes);
  expect(screen.getByText('This device already has every record of the backup.')).toBeOnTheScreen();
});

test('a failed backup shares nothing and tells the user', async () => {
  const app = await openSettings();
  app.database.connection.failQueries(/from "analyses"/);

  await press(/^Back up/);

  expect(screen.getByText(/^The backup could not be made/)).toBeOnTheScreen();
  expect(app.device.sharedFiles).toEqual([]);
});

test('shows what will be added before it writes anything', async () => {
  const app = await openSettings();

  await chooseBackup(app, BACKUP_BYTES);

  expect(screen.getByTestId('added-sample')).toHaveTextContent('Samples1');
  expect(await listProjects(app.database, false)).toEqual([]);
});

test('restores the records and the settings', async () => {
  const app = await openSettings();
  await chooseBackup(app, BACKUP_BYTES);

  await press('Restore');
  await press('Done');

  expect(screen.getByRole('radio', { name: 'Asia' })).toBeChecked();
  await press('Dashboard', 'tab');
  expect(screen.getByText('S-01')).toBeOnTheScreen();
});

test("replaces a differing sample once the user chooses the backup's version", async () => {
  const app = await openSettings();
  await chooseBackup(app, BACKUP_BYTES);
  await press('Restore');
  await press('Done');
  await chooseBackup(app, buildBackupFile([buildProjectEntry(), buildSampleEntry({ pith: true })]));
  expect(screen.getByText('Kept')).toBeOnTheScreen();

  await press('The backup’s', 'radio');
  await press('Restore and replace 1 record');

  expect((await requireSample(app.database, 'sample-1')).pith).toBe(true);
});

test('refuses the backup of a newer app with a message', async () => {
  const bytes = editBackupText(BACKUP_BYTES, (text) =>
    text.replace('"formatVersion":1', '"formatVersion":2'),
  );

  await chooseBackup(await openSettings(), bytes);

  expect(screen.getByText(/made by a newer version of Latewood/)).toBeOnTheScreen();
});

test('a restore that fails midway changes nothing and tells the user', async () => {
  const app = await openSettings();
  await chooseBackup(app, BACKUP_BYTES);
  app.database.connection.failQueries(/^insert into "samples"/);

  await press('Restore');

  expect(screen.getByText(/^The restore failed, and nothing was changed/)).toBeOnTheScreen();
  expect(await listProjects(app.database, false)).toEqual([]);
});

test('says so when the records were restored and the settings were not', async () => {
  const app = await openSettings();
  await chooseBackup(app, BACKUP_BYTES);
  const { setItem } = app.services.keyValueStorage;
  app.services.keyValueStorage.setItem = (key, value) =>
    value.includes('"AS"') ? Promise.reject(new Error('disk is full')) : setItem(key, value);

  await press('Restore');

  expect(screen.getByText(/but its favorites or settings could not be saved/)).toBeOnTheScreen();
});
