import { expect } from '@playwright/test';

import { getText, openAppWithLibrary, openTab, test } from '../support/fixtures';

// The page fixture fails the test if the shrinking list throws.
test('a search typed into a scrolled Library takes every letter', async ({ page }) => {
  await openAppWithLibrary(page);
  await openTab(page, 'Library');
  await page.getByTestId('master-row').nth(1).hover();
  await page.mouse.wheel(0, 8000);
  await expect(getText(page, 'Add own master')).not.toBeInViewport();

  await page.getByLabel('Search masters').pressSequentially('upper danube', { delay: 20 });

  await expect(page.getByTestId('master-row')).toHaveText([/^Upper Danube oak/]);
});
