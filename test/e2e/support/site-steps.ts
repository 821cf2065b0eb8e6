import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton, getText } from './fixtures';

const DATING_TIMEOUT_MILLISECONDS = 180_000;

export async function waitForReview(page: Page) {
  await expect(getButton(page, 'Date all samples again')).toBeEnabled({
    timeout: DATING_TIMEOUT_MILLISECONDS,
  });
}

/** Starts on a project and ends on the review of its site dating. */
export async function dateAllSamples(page: Page) {
  await getButton(page, 'Date all samples').click();
  await waitForReview(page);
}

export async function acceptSiteDates(page: Page) {
  await getButton(page, /^Accept \d+ dates?$/).click();
  await expect(getText(page, /^\d+ dates? accepted\.$/)).toBeVisible({
    timeout: DATING_TIMEOUT_MILLISECONDS,
  });
}

/** Starts on the report sheet. The preview's download holds the HTML that a phone would print. */
export async function shareReport(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();
  const download = await downloadEvent;
  const reportPage = await page.context().newPage();
  await reportPage.setContent(await readFile(await download.path(), 'utf8'));
  return { fileName: download.suggestedFilename(), reportPage };
}
