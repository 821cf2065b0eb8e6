import { expect } from '@playwright/test';

import { acceptDate, getDateEstimate, startAnalysis } from '../support/cross-date-steps';
import { getButton, getText, openAppWithLibrary, test } from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { buildTimberWidths, LIBRARY_RECORDS } from '../support/library';
import { createProject } from '../support/records-steps';

const PINE_MASTERS = LIBRARY_RECORDS.filter(
  ({ region, species }) => region === 'NA' && species === 'Pinus',
);

/** A list that is not virtualized mounts a row for every master. */
const MAXIMUM_MOUNTED_ROW_COUNT = 80;

test.use({ library: { records: PINE_MASTERS } });

test('searches over 800 masters, lists them all and accepts the date', async ({ page }) => {
  expect(PINE_MASTERS.length).toBeGreaterThan(800);
  const sourceMaster = PINE_MASTERS.find(
    ({ chronologyType, firstYear, lastYear }) =>
      chronologyType === 'regional' && firstYear <= 1700 && lastYear >= 1850,
  )!;
  const widthsUm = buildTimberWidths(1700, 1850, { masterId: sourceMaster.id });
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Mission roof' });
  await importSeries(page, { sampleId: 'PINE-1', widthsUm }, { species: 'Pinus' });

  await getButton(page, 'Cross-date').click();
  await getButton(page, /^Remove .*Europe/).click();
  await getButton(page, /^Select all/).click();
  await expect(getButton(page, `Cross-date against ${PINE_MASTERS.length} masters`)).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(MAXIMUM_MOUNTED_ROW_COUNT);
  await startAnalysis(page);
  await expect(getDateEstimate(page)).toContainText('1850Reliable date');

  await getButton(page, `Show all ${PINE_MASTERS.length} masters`).click();
  await getText(page, 'Supporting 1850').hover();
  await page.mouse.wheel(0, 30_000);
  const unstoredRows = page.getByRole('button', { name: /\d+–\d+$/ });
  await expect(unstoredRows.last()).toBeAttached();
  expect(await unstoredRows.count()).toBeLessThan(MAXIMUM_MOUNTED_ROW_COUNT);
  await getButton(page, 'Close').click();
  await acceptDate(page);

  await expect(getText(page, '1700–1850')).toBeVisible();
});
