import type { Page } from '@playwright/test';

import { buildTucsonText, type TestSeries } from '@test/support/import-files';

import { getButton } from './fixtures';
import { getField } from './records-steps';

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/**
 * Imports the series as one Tucson file, starting on a screen with an "Import series" button. It
 * ends on Sample detail for one series and on the project for several.
 */
export async function importSeries(
  page: Page,
  series: TestSeries | TestSeries[],
  { species = 'Quercus' } = {},
) {
  await getButton(page, 'Import series').click();
  await chooseFile(page, 'timbers.rwl', buildTucsonText([series].flat()));
  await getField(page, 'Species').selectOption(species);
  await getButton(page, /^Save .*samples?$/).click();
  await page.waitForURL(/\/(sample|project)\//);
}
