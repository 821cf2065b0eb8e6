import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { Contrast } from '@/domain/settings';

import { type MasterRecord, serveLibrary, SMALL_LIBRARY } from './library';

type Options = {
  appContrast: Contrast;
  /** What answers the library requests. "server" is the Django server with the whole library. */
  library: 'small' | 'server' | 'unreachable' | { records: MasterRecord[] };
};

const SCREENSHOT_SIZES = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
];

export const test = baseTest.extend<Options & { capture: (name: string) => Promise<void> }>({
  appContrast: ['standard', { option: true }],
  library: ['small', { option: true }],

  page: async ({ page, appContrast, library }, provide) => {
    await page.addInitScript((initialContrast) => {
      localStorage.settings ??= JSON.stringify({
        state: { contrast: initialContrast },
        version: 1,
      });
    }, appContrast);
    if (library === 'small') await serveLibrary(page, SMALL_LIBRARY);
    if (library === 'unreachable') await serveLibrary(page, null);
    if (typeof library === 'object') await serveLibrary(page, library.records);

    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  /** Saves the current screen at both phone widths to screenshots/<contrast>/. */
  capture: async ({ page, appContrast }, provide) => {
    await provide(async (name) => {
      for (const size of SCREENSHOT_SIZES) {
        await page.setViewportSize(size);
        // Charts and lists measure themselves again after the resize.
        await page.waitForTimeout(400);
        await page.screenshot({ path: `screenshots/${appContrast}/${name}-${size.width}.png` });
      }
    });
  },
});

/** Opens the Dashboard and waits until the first library download has been stored. */
export async function openAppWithLibrary(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => /"cacheAddress":"/.test(localStorage.library), null, {
    timeout: 180_000,
  });
}

/** Makes every later query stall or fail; null restores the database. */
export async function setDatabaseFault(page: Page, fault: 'stall' | 'fail' | null) {
  await page.evaluate((value) => localStorage.setItem('databaseFault', String(value)), fault);
}

/** Other tabs and screens lower in the stack stay in the document, hidden or inert. */
export function selectOnScreen(locator: Locator) {
  return locator.and(locator.page().locator(':visible:not([inert] *)')).last();
}

export function getButton(page: Page, name: string | RegExp) {
  return selectOnScreen(page.getByRole('button', { name, exact: true }));
}

export function getText(page: Page, text: string | RegExp) {
  return selectOnScreen(page.getByText(text, { exact: true }));
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}
