import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { finalizeSample } from '@/db/sample-repository';
import { buildMaster } from '@test/support/records';
import { createTestApp, flushUpdates, press, pressInDialog } from '@test/support/render-app';
import { seedDatedSample, seedMasters, seedRun, seedSample } from '@test/support/seed';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

function readStoredSettings({ device }: TestApp) {
  return JSON.parse(device.storedItems.get('settings')!).state;
}

describe('preferences', () => {
  test('stores the contrast, the default region and Favorites First', async () => {
    const app = await createTestApp();
    await app.open('/settings');

    await press('Dark-high', 'radio');
    await press('Asia', 'radio');
    await press('Favorites First', 'switch');

    expect(readStoredSettings(app)).toMatchObject({
      contrast: 'darkHigh',
      defaultRegion: 'AS',
      favoritesFirst: true,
    });
    expect(screen.getByText('Chart contrast')).toHaveStyle({ color: '#FFFFFF' });
  });

  test.each([
    ['{"state":{"contr', 'Europe'],
    ['{"state":"text","version":1}', 'Europe'],
    ['{"state":{"contrast":7,"defaultRegion":"AS","reminderTime":"25:99"},"version":1}', 'Asia'],
  ])('uses defaults for what is corrupt in %s', async (storedText, region) => {
    const app = await createTestApp();
    app.device.storedItems.set('settings', storedText);

    await app.open('/settings');

    expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked();
    expect(screen.getByRole('radio', { name: region })).toBeChecked();
  });

  test('reverts a setting that could not be stored, and says so', async () => {
    const app = await createTestApp();
    await app.open('/settings');
    app.services.keyValueStorage.setItem = () => Promise.reject(new Error('disk is full'));

    await press('Favorites First', 'switch');

    expect(screen.getByRole('switch', { name: 'Favorites First' })).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  async function openWithReminder(app: TestApp) {
    await app.open('/settings');
    await press('Session reminder', 'switch');
  }

  async function returnToForeground() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(() => calls.findLast(([type]) => type === 'change')?.[1]('active'));
    await flushUpdates();
  }

  test('acceptance 11: without the permission the toggle returns to off, with an explanation', async () => {
    const app = await createTestApp();
    app.device.allowsNotifications = false;

    await openWithReminder(app);

    expect(screen.getByRole('switch', { name: 'Session reminder' })).not.toBeChecked();
    expect(
      screen.getByText('Reminders need the notification permission, which is turned off.'),
    ).toBeOnTheScreen();
    await press('Open device settings');
    expect(app.services.reminderScheduler.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('shows a revoked permission when Settings opens', async () => {
    const app = await createTestApp();
    await openWithReminder(app);
    await press('Dashboard', 'tab');
    app.device.allowsNotifications = false;

    await press('Settings', 'tab');

    expect(screen.getByRole('switch', { name: 'Session reminder' })).not.toBeChecked();
    expect(screen.getByText(/^Reminders need the notification permission/)).toBeOnTheScreen();
  });

  test('shows a revoked permission when the app returns to the foreground', async () => {
    const app = await createTestApp();
    await openWithReminder(app);
    app.device.allowsNotifications = false;

    await returnToForeground();

    expect(screen.getByRole('switch', { name: 'Session reminder' })).not.toBeChecked();
    expect(screen.getByText(/^Reminders need the notification permission/)).toBeOnTheScreen();
  });

  test('is on again once a revoked permission is granted again', async () => {
    const app = await createTestApp();
    await openWithReminder(app);
    app.device.allowsNotifications = false;
    await returnToForeground();
    app.device.allowsNotifications = true;

    await returnToForeground();

    expect(screen.getByRole('switch', { name: 'Session reminder' })).toBeChecked();
    expect(screen.queryByText(/^Reminders need the notification permission/)).toBeNull();
  });

  test('does not mention the permission to a user who never switched it on', async () => {
    const app = await createTestApp();
    app.device.allowsNotifications = false;

    await app.open('/settings');

    expect(screen.queryByText(/^Reminders need the notification permission/)).toBeNull();
  });

  test('counts analyzed and dated samples, and no draft or finalized one', async () => {
    const app = await createTestApp();
    await seedSample(app.database);
    await seedRun(app.database, await seedSample(app.database));
    await seedDatedSample(app.database);
    await finalizeSample(app.database, (await seedDatedSample(app.database)).id);

    await openWithReminder(app);

    expect(app.device.reminder).toEqual({ time: '18:00', message: 'Unfinished samples: 2' });
  });

  test('is cancelled when the last unfinished sample is finalized', async () => {
    const app = await createTestApp();
    await seedDatedSample(app.database);
    await openWithReminder(app);
    expect(app.device.reminder?.message).toBe('Unfinished samples: 1');

    await press('Dashboard', 'tab');
    await press(/^S-01/);
    await press('Finalize');
    await pressInDialog('Finalize');

    expect(app.device.reminder).toBeNull();
  });

  test('is not scheduled while no sample is unfinished', async () => {
    const app = await createTestApp();
    await seedSample(app.database);

    await openWithReminder(app);

    expect(screen.getByRole('switch', { name: 'Session reminder' })).toBeChecked();
    expect(app.device.reminder).toBeNull();
  });

  test('moves to the chosen time', async () => {
    const app = await createTestApp();
    await seedDatedSample(app.database);
    await openWithReminder(app);

    await press(/^Time of day/);
    await fireEvent(
      screen.getByTestId('time-wheel'),
      'valueChange',
      {},
      new Date(2020, 0, 15, 7, 5),
    );
    await pressInDialog('Done');

    expect(app.device.reminder?.time).toBe('07:05');
  });

  test('is cancelled when it is switched off', async () => {
    const app = await createTestApp();
    await seedDatedSample(app.database);
    await openWithReminder(app);

    await press('Session reminder', 'switch');

    expect(app.device.reminder).toBeNull();
  });
});

describe('Refresh library', () => {
  test('shows the new count and the date of the update', async () => {
    const app = await createTestApp();
    await app.open('/settings');
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    app.device.serverMasters = [buildMaster(), buildMaster({ id: 'other', version: 2 })];

    await press(/^Refresh library/);

    expect(screen.getByText('2 masters · updated 9 January 2027')).toBeOnTheScreen();
  });

  test('acceptance 10: offline, the failure toast appears and the cached masters still date a sample', async () => {
    const app = await createTestApp();
    await seedMasters(app.database);
    await seedSample(app.database);
    app.device.isOffline = true;
    await app.open('/settings');

    await press(/^Refresh library/);
    expect(screen.getByText('Library refresh failed; using cached version.')).toBeOnTheScreen();

    await press('Dashboard', 'tab');
    await press(/^S-01/);
    await press('Cross-date');
    await press(/^Cross-date against/);
    expect(await screen.findByText('Reliable date')).toBeOnTheScreen();
  });

  test('does not claim a cached version when there is none', async () => {
    const app = await createTestApp();
    app.device.isOffline = true;
    await app.open('/settings');

    await press(/^Refresh library/);

    expect(
      screen.getByText('Library not downloaded; connect once to fetch masters.'),
    ).toBeOnTheScreen();
  });
});

test('About states the privacy rule and credits the data', async () => {
  await (await createTestApp()).open('/settings');

  await press('About Latewood');

  for (const text of [
    /collects no data/,
    /International Tree-Ring Data Bank/,
    /^Hollstein/,
    /^IBM Plex/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
