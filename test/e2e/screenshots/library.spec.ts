import { expect, type Page } from '@playwright/test';

import {
  getButton,
  getText,
  openAppWithLibrary,
  openTab,
  setDatabaseFault,
  test,
} from '../support/fixtures';
import { LIBRARY_RECORDS, serveLibrary, SMALL_LIBRARY } from '../support/library';

async function openMaster(page: Page, name: string) {
  await page.getByLabel('Search masters').fill(name);
  await page.getByTestId('master-row').filter({ hasText: name }).first().click();
  await expect(getText(page, 'Ring-width index')).toBeVisible();
}

test.describe('with a library', () => {
  // The masters of churches have the longest names.
  const records = LIBRARY_RECORDS.filter(
    (record) => SMALL_LIBRARY.includes(record) || /church|monastery/i.test(record.name),
  );
  test.use({ library: { records } });

  test('Library and Master detail', async ({ page, capture }) => {
    await openAppWithLibrary(page);
    await setDatabaseFault(page, 'stall');
    await openTab(page, 'Library');
    await capture('library-loading');
    await setDatabaseFault(page, 'fail');
    await expect(getButton(page, 'Try again')).toBeVisible();
    await capture('library-error');
    await setDatabaseFault(page, null);
    await getButton(page, 'Try again').click();

    await page.getByRole('checkbox', { name: 'Favorites' }).click();
    await expect(getText(page, 'No favorites yet')).toBeVisible();
    await capture('library-no-favorites');
    await getButton(page, 'Clear filters').click();
    await getButton(page, 'Add Baltic maritime oak to favorites').click();
    await capture('library');
    await page.getByTestId('master-row').first().hover();
    await page.mouse.wheel(0, 900);
    await capture('library-scrolled');
    await page.getByLabel('Search masters').fill('church');
    await capture('library-long-text');
    await page.getByLabel('Search masters').fill('baobab');
    await capture('library-no-matches');

    await openMaster(page, 'Baltic maritime oak');
    await capture('master');
    await getButton(page, 'Show all').click();
    await getButton(page, 'Show less').scrollIntoViewIfNeeded();
    await capture('master-citation');
    await getButton(page, 'Back').click();
    await openMaster(page, 'Great Basin bristlecone pine');
    await capture('master-8000-years');
    await getButton(page, 'Back').click();
    await openMaster(page, 'Murom Monastery the');
    await capture('master-long-text');
    await getButton(page, 'Back').click();

    await setDatabaseFault(page, 'stall');
    await page.getByTestId('master-row').first().click();
    await capture('master-loading');
    await setDatabaseFault(page, 'fail');
    await expect(getButton(page, 'Try again')).toBeVisible();
    await capture('master-error');
  });
});

test.describe('without a library', () => {
  test.use({ library: 'unreachable' });

  test('first download and a retired favorite', async ({ page, capture }) => {
    await page.goto('/library');
    await expect(getButton(page, 'Refresh library')).toBeEnabled();
    await capture('library-offline');

    const master = LIBRARY_RECORDS[0]!;
    await serveLibrary(page, [master]);
    await page.route(/since=1/, () => {}, { times: 1 });
    await getButton(page, 'Refresh library').click();
    await capture('library-downloading');
    await getButton(page, 'Refresh library').click();
    await getButton(page, `Add ${master.name} to favorites`).click();

    await serveLibrary(page, [LIBRARY_RECORDS[1]!, { ...master, version: 3, retired: true }]);
    await openTab(page, 'Settings');
    await getButton(page, /^Refresh library/).click();
    await expect(getText(page, 'The library is up to date.')).toBeVisible();
    await expect(getText(page, 'The library is up to date.')).toBeHidden();
    await openTab(page, 'Dashboard');
    await getButton(page, 'Favorites: 1').click();
    await expect(getText(page, 'master retired')).toBeVisible();
    await capture('library-retired');
    await page.getByTestId('master-row').first().click();
    await capture('master-retired');
  });
});
