import { expect, type Page } from '@playwright/test';

import { getButton } from './fixtures';

export function getDateEstimate(page: Page) {
  return page.getByTestId('date-estimate').filter({ visible: true }).last();
}

/** From the master sheet: searches the selected masters and waits for the results. */
export async function startAnalysis(page: Page) {
  await getButton(page, /^Cross-date against/).click();
  await page.waitForURL(/\/run\//, { timeout: 120_000 });
  await expect(getDateEstimate(page)).toBeVisible();
}

/** From Sample detail: searches the default selection and waits for the results. */
export async function crossDate(page: Page) {
  await getButton(page, 'Cross-date').click();
  await startAnalysis(page);
}

/** From the results of a reliable date: accepts it and waits for Sample detail. */
export async function acceptDate(page: Page) {
  await getButton(page, 'Accept date').click();
  await expect(getButton(page, 'Finalize')).toBeVisible();
}
