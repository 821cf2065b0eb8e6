import { expect } from '@playwright/test';

import { acceptDate, crossDate, getDateEstimate } from '../support/cross-date-steps';
import { getButton, getText, openAppWithLibrary, test } from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { buildTimberWidths } from '../support/library';
import { createProject, getField } from '../support/records-steps';

const MISSING_RING_INDEX = 60;
const WIDTHS_UM = buildTimberWidths(1491, 1630, { noiseLevel: 0.25 });

test('a timber with a missing ring dates only after the ring is inserted', async ({ page }) => {
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Granary roof', lat: 54.35, lon: 18.65 });
  await importSeries(page, {
    sampleId: 'GD-15',
    widthsUm: WIDTHS_UM.toSpliced(MISSING_RING_INDEX, 1),
  });

  await crossDate(page);
  await expect(getDateEstimate(page)).toContainText(
    /A ring may be missing near ring (5[89]|6[0-4])/,
  );
  await expect(getDateEstimate(page)).not.toContainText('Reliable date');
  await expect(getButton(page, 'Accept date')).toBeDisabled();

  await getButton(page, 'Open in ring editor').click();
  await getButton(page, 'Insert').click();
  await getField(page, 'Width in µm').fill(String(WIDTHS_UM[MISSING_RING_INDEX]));
  await getButton(page, 'Insert ring').click();
  await getButton(page, 'Save rings').click();
  await page.getByTestId('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(getText(page, 'Draft')).toBeVisible();

  await crossDate(page);
  await expect(getDateEstimate(page)).toContainText('1630Reliable date');
  await acceptDate(page);

  await expect(getText(page, '1491–1630')).toBeVisible();
});
