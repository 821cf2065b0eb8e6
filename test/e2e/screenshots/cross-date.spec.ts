import { expect, type Page } from '@playwright/test';

import { acceptDate, crossDate, startAnalysis } from '../support/cross-date-steps';
import {
  getButton,
  getText,
  openAppWithLibrary,
  setDatabaseFault,
  test,
} from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { buildTimberWidths, serveLibrary, SMALL_LIBRARY } from '../support/library';
import { createProject } from '../support/records-steps';

const BALTIC_OAK = SMALL_LIBRARY.find(({ id }) => id === 'eu-oak-baltic-maritime')!;
const WIDTHS_UM = buildTimberWidths(1523, 1630, { noiseLevel: 0.25 });
const LONG_NAME =
  'Baltic maritime oak from the granaries, wharves and churches of the Hanseatic towns';

async function scrollToTop(page: Page, text: string | RegExp) {
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('reliable date', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Granary roof', lat: 54.35, lon: 18.65 });
  await importSeries(page, { sampleId: 'GD-14', widthsUm: WIDTHS_UM });

  await getButton(page, 'Cross-date').click();
  await expect(getButton(page, /^Cross-date against/)).toBeVisible();
  await capture('masters-default');
  await page.getByPlaceholder('Search masters').fill('danube');
  await capture('masters-search');
  await page.getByPlaceholder('Search masters').fill('no such master');
  await capture('masters-empty');
  await getButton(page, 'Clear search').click();

  await setDatabaseFault(page, 'stall');
  await getButton(page, /^Cross-date against/).click();
  await capture('masters-progress');
  await setDatabaseFault(page, 'fail');
  await expect(getText(page, /^The analysis failed/)).toBeVisible();
  await capture('masters-error');
  await setDatabaseFault(page, null);

  await startAnalysis(page);
  await capture('results-reliable');
  await scrollToTop(page, 'Same direction');
  await page.getByRole('radio', { name: 'Raw widths' }).click();
  await capture('results-raw-widths');
  await getButton(page, 'What do these numbers mean?').click();
  await scrollToTop(page, /^More statistics/);
  await capture('results-statistics');
  await getButton(page, /^Show all/).click();
  await expect(getText(page, 'Supporting 1630')).toBeVisible();
  await capture('results-all-masters');
  await getButton(page, /^Baltic maritime oak/).click();
  await acceptDate(page);

  await setDatabaseFault(page, 'stall');
  await getButton(page, /Accepted match/).click();
  await capture('results-loading');
  await setDatabaseFault(page, 'fail');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('results-error');
});

test('no reliable date', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Wharf piles' });
  const widthsUm = buildTimberWidths(1400, 1459).reverse().with(40, 0);
  await importSeries(page, { sampleId: 'KL-07', widthsUm }, { species: 'Ulmus' });

  await getButton(page, 'Cross-date').click();
  await expect(getButton(page, /^Select all \d+ masters in Europe$/)).toBeVisible();
  await capture('masters-no-species');
  await getButton(page, /^Select all \d+ masters in Europe$/).click();
  await startAnalysis(page);
  await capture('results-none');
  await page
    .getByRole('radio', { name: /^End year/ })
    .first()
    .click();
  await capture('results-ambiguous');
  await getButton(page, 'Accept date').click();
  await capture('results-confirmation');
});

test('ring error on a master with a long name', async ({ page, capture }) => {
  const longNamedMaster = { ...BALTIC_OAK, name: LONG_NAME };
  await serveLibrary(
    page,
    SMALL_LIBRARY.map((record) => (record === BALTIC_OAK ? longNamedMaster : record)),
  );
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Granary roof', lat: 54.35, lon: 18.65 });
  const widthsUm = buildTimberWidths(1451, 1630, { noiseLevel: 0.25 }).toSpliced(60, 1);
  await importSeries(page, { sampleId: 'GD-15', widthsUm });

  await crossDate(page);
  await capture('results-ring-error');
  await scrollToTop(page, 'Same direction');
  await capture('results-segments');
  await getButton(page, 'Change masters').click();
  await expect(getButton(page, /^Cross-date against/)).toBeVisible();
  await capture('masters-long-text');
});

test.describe('without a library', () => {
  test.use({ library: 'unreachable' });

  test('master sheet', async ({ page, capture }) => {
    await page.goto('/');
    await createProject(page, { name: 'Granary roof' });
    await importSeries(page, { sampleId: 'GD-14', widthsUm: WIDTHS_UM });

    await getButton(page, 'Cross-date').click();
    await expect(getButton(page, 'Refresh library')).toBeVisible();
    await capture('masters-no-library');
  });
});
