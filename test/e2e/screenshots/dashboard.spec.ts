import { expect, type Page } from '@playwright/test';

import { acceptDate, crossDate } from '../support/cross-date-steps';
import {
  getButton,
  getText,
  openAppWithLibrary,
  openTab,
  setDatabaseFault,
  test,
} from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { buildTimberWidths } from '../support/library';
import { createProject, getField } from '../support/records-steps';

async function openSample(page: Page, sampleId: string) {
  await getButton(page, new RegExp(`^${sampleId}`)).click();
}

const goBack = (page: Page) => getButton(page, 'Back').click();

test('Dashboard and Archive without records', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await expect(getText(page, 'No projects yet')).toBeVisible();
  await capture('dashboard-empty');

  await setDatabaseFault(page, 'stall');
  await openTab(page, 'Archive');
  await capture('archive-loading');
  await setDatabaseFault(page, 'fail');
  await expect(getText(page, 'This could not be loaded')).toBeVisible();
  await capture('archive-error');
  await openTab(page, 'Dashboard');
  await capture('dashboard-error');

  await setDatabaseFault(page, null);
  await openTab(page, 'Archive');
  await expect(getText(page, 'No analyses yet')).toBeVisible();
  await capture('archive-empty');

  await page.goto('/unknown');
  await expect(getText(page, 'Page not found')).toBeVisible();
  await capture('not-found');

  await setDatabaseFault(page, 'stall');
  await getButton(page, 'Go to Dashboard').click();
  await capture('dashboard-loading');
});

test('Dashboard and Archive with records', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, {
    name: 'Granary roof',
    siteName: 'Gdańsk granary',
    lat: 54.35,
    lon: 18.65,
  });
  await importSeries(page, [
    { sampleId: 'GD-13', widthsUm: buildTimberWidths(1468, 1625, { seed: 2 }) },
    { sampleId: 'GD-14', widthsUm: buildTimberWidths(1523, 1630) },
    { sampleId: 'GD-15', widthsUm: buildTimberWidths(1560, 1611, { seed: 3, noiseLevel: 1.6 }) },
    { sampleId: 'GD-16', widthsUm: buildTimberWidths(1500, 1608, { seed: 4 }) },
    { sampleId: 'GD-17', widthsUm: buildTimberWidths(1540, 1622, { seed: 5 }) },
  ]);
  await openSample(page, 'GD-15');
  await crossDate(page);
  await goBack(page);
  await goBack(page);
  await openSample(page, 'GD-13');
  await crossDate(page);
  await acceptDate(page);
  await getButton(page, 'Finalize').click();
  await page.getByTestId('dialog').getByRole('button', { name: 'Finalize' }).click();
  await goBack(page);
  await openSample(page, 'GD-14');
  await crossDate(page);
  await acceptDate(page);

  await page.goto('/');
  await expect(getText(page, 'Recent samples')).toBeVisible();
  await capture('dashboard-filled');
  await openTab(page, 'Archive');
  await capture('archive-filled');
  await getField(page, 'Species').selectOption('Quercus');
  await getField(page, 'Status').selectOption('finalized');
  await capture('archive-filtered');
  await getField(page, 'Sample ID starts with').fill('KL');
  await capture('archive-no-matches');
  await getButton(page, 'Clear filters').click();

  await openTab(page, 'Dashboard');
  await openSample(page, 'GD-14');
  await getButton(page, 'Edit metadata').click();
  await getField(page, 'Sample ID').fill('GD-14 north principal rafter of the third truss');
  await getField(page, /^Site/).fill(
    'Granary of the Teutonic Order on the Motława, north range, upper loft',
  );
  await getButton(page, /^Save/).click();
  await goBack(page);
  await capture('dashboard-long-text');
  await openTab(page, 'Archive');
  await capture('archive-long-text');
});
