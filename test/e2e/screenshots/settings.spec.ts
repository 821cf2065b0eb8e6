import { expect } from '@playwright/test';

import { parseMasterRecord } from '@/domain/masters/master-record';
import { buildBackupFile, buildProjectEntry, buildSampleEntry } from '@test/support/backup-files';

import { chooseBackupFile } from '../support/backup-steps';
import {
  getButton,
  getText,
  openAppWithLibrary,
  openTab,
  setDatabaseFault,
  test,
} from '../support/fixtures';
import { LIBRARY_RECORDS, serveLibrary } from '../support/library';

const LONG_NAME = 'Roof of the former Cistercian granary, north range, second building phase';

test('Settings and About', async ({ page, context, capture }) => {
  await openAppWithLibrary(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Session reminder' }).click();
  await expect(getButton(page, 'Open device settings')).toBeVisible();
  await serveLibrary(page, null);
  await getButton(page, /^Refresh library/).click();
  await capture('settings-errors');

  await context.grantPermissions(['notifications']);
  await page.getByRole('switch', { name: 'Session reminder' }).click();
  await page.getByRole('switch', { name: 'Favorites First' }).click();
  await expect(getText(page, 'Library refresh failed; using cached version.')).toBeHidden();
  await getText(page, 'Chart contrast').scrollIntoViewIfNeeded();
  await capture('settings');

  await setDatabaseFault(page, 'stall');
  await getButton(page, /^Back up/).click();
  await page.mouse.wheel(0, 900);
  await capture('settings-backing-up');
  const download = page.waitForEvent('download');
  await setDatabaseFault(page, null);
  expect((await download).suggestedFilename()).toMatch(/^backup-.*\.latewood$/);

  await getButton(page, 'About Latewood').click();
  await capture('about');
  await getText(page, /^Lucide icons/).scrollIntoViewIfNeeded();
  await capture('about-credits');
});

test('Restore and an own master', async ({ page, capture, appContrast }) => {
  const ownMaster = {
    ...parseMasterRecord(LIBRARY_RECORDS[0]),
    id: 'own-1',
    name: 'Laboratory oak',
    sourceText: 'Unpublished laboratory chronology',
    origin: 'own' as const,
  };
  const buildSamples = (idPrefix: string, count: number, siteName: string) =>
    Array.from({ length: count }, (_, index) =>
      buildSampleEntry({ id: `${idPrefix}${index}`, sampleId: `GD-1${index}`, siteName }),
    );
  const firstFile = buildBackupFile(
    [
      buildProjectEntry(),
      ...buildSamples('a', 8, 'Gdańsk'),
      { type: 'ownMaster', record: ownMaster },
    ],
    {
      settings: { contrast: appContrast, favoritesFirst: true },
      favorites: [{ masterId: 'own-1', addedAt: '2027-01-08T12:00:00.000Z' }],
    },
  );
  const secondFile = buildBackupFile([
    buildProjectEntry({ name: LONG_NAME }),
    ...buildSamples('a', 6, 'Granary'),
    ...buildSamples('b', 8, 'Granary').slice(6),
  ]);

  await openAppWithLibrary(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Restore Add/).click();
  await capture('restore-empty');
  await chooseBackupFile(page, firstFile.slice(0, 500));
  await capture('restore-refused');
  await setDatabaseFault(page, 'stall');
  await chooseBackupFile(page, firstFile, 'backup-2027-01-08-1200.latewood');
  await capture('restore-checking');
  await setDatabaseFault(page, null);
  await capture('restore-preview');
  await getButton(page, 'Restore').click();
  await expect(getText(page, 'Backup restored')).toBeVisible();
  await capture('restore-done');
  await getButton(page, 'Done').click();

  await getButton(page, /^Restore Add/).click();
  await chooseBackupFile(page, secondFile, `${LONG_NAME}.latewood`);
  await page.getByRole('radio', { name: 'The backup’s' }).click();
  await capture('restore-conflicts');
  await getText(page, 'Records that are only on this device are kept.').scrollIntoViewIfNeeded();
  await capture('restore-renamings');
  await getButton(page, 'Close').click();

  await openTab(page, 'Library');
  await capture('library-own-master');
  await page.getByTestId('master-row').first().click();
  await page.setViewportSize({ width: 360, height: 740 });
  await getButton(page, 'Delete').scrollIntoViewIfNeeded();
  await capture('master-own');
});
