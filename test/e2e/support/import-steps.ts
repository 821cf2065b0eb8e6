import type { Page } from '@playwright/test';

import { writeTucson } from '@/domain/formats/writers/tucson';
import { runToCompletion } from '@/domain/incremental';

import { getButton } from './fixtures';

type ImportedSeries = { sampleId: string; widthsUm: number[]; firstYear?: number };

export function buildTucsonText(seriesList: ImportedSeries[]) {
  const result = runToCompletion(
    writeTucson(
      seriesList.map(({ sampleId, widthsUm, firstYear = null }) => ({
        id: sampleId,
        widthsUm,
        firstYear,
      })),
    ),
  );
  if (!result.ok) throw new Error(`writeTucson failed: ${JSON.stringify(result.errors)}`);
  return result.text;
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

/**
 * Imports the series as one Tucson file, starting on a screen with an "Import series" button. It
 * ends on Sample detail for one series and on the project for several. IDs have up to 8 characters.
 */
export async function importSeries(
  page: Page,
  series: ImportedSeries | ImportedSeries[],
  { species = 'Quercus' } = {},
) {
  await getButton(page, 'Import series').click();
  await chooseFile(page, 'timbers.rwl', buildTucsonText([series].flat()));
  await getField(page, 'Species').selectOption(species);
  await getButton(page, /^Save .*samples?$/).click();
  await page.waitForURL(/\/(sample|project)\//);
}
