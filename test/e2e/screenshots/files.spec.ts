import { expect, type Page } from '@playwright/test';

import { buildCrnText, buildHeidelbergText, buildTucsonText } from '@test/support/import-files';

import { acceptDate, crossDate } from '../support/cross-date-steps';
import {
  getButton,
  getText,
  openAppWithLibrary,
  setDatabaseFault,
  test,
} from '../support/fixtures';
import { chooseFile, importSeries } from '../support/import-steps';
import { buildTimberWidths } from '../support/library';
import { createProject, getField } from '../support/records-steps';

const LONG_NAME = 'Roof of the former Cistercian abbey granary at Oliwa, north range, second phase';

const TIMBERS = [
  { sampleId: 'GD-15', widthsUm: buildTimberWidths(1500, 1638) },
  { sampleId: 'GD-16', widthsUm: buildTimberWidths(1520, 1628, { seed: 2 }) },
];

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

async function replaceFile(page: Page, name: string, content: string) {
  await getButton(page, 'Replace').click();
  await chooseFile(page, name, content);
  await expect(getButton(page, 'Replace')).toBeVisible();
}

test('import', async ({ page, capture }) => {
  await page.goto('/');
  await getButton(page, 'Import series').click();
  await expect(getButton(page, 'Choose file')).toBeVisible();
  await capture('import-empty');

  await chooseFile(page, 'core.pdf', '%PDF-1.7');
  await expect(getText(page, /This is a PDF/)).toBeVisible();
  await capture('import-refused');

  await chooseFile(page, 'beam.csv', TIMBERS[0]!.widthsUm.map((width) => width / 1000).join('\n'));
  await expect(getButton(page, 'Create project')).toBeVisible();
  await capture('import-no-project');

  await getButton(page, 'Create project').click();
  await getField(page, 'Name').fill('Granary roof');
  await getButton(page, 'Save project').click();
  const brokenSeries = { sampleId: 'GD-17', widthsUm: [1200, '1x4', ...TIMBERS[1]!.widthsUm] };
  await replaceFile(page, 'granary-beams.rwl', buildTucsonText([...TIMBERS, brokenSeries], 999));
  await getField(page, 'Species').selectOption('Quercus');
  await capture('import-filled');
  await scrollDown(page, 2000);
  await capture('import-filled-scrolled');

  await getButton(page, 'All 139').click();
  await capture('import-table');
  await getButton(page, 'Done').click();

  const widths = TIMBERS[0]!.widthsUm;
  await replaceFile(
    page,
    `${LONG_NAME}.rwl`,
    buildTucsonText([
      { sampleId: 'GAP', widthsUm: [...widths, -999, ...widths.slice(0, 12)] },
      { sampleId: 'ZEROS', widthsUm: [...widths, 0, 0] },
    ]),
  );
  await getButton(page, /^Details of GAP-1/).click();
  await capture('import-long-text');
  await getField(page, 'Species').selectOption('Quercus');
  await getField(page, 'Sample ID').fill('GAP-1');
  await scrollDown(page, -2000);
  await getButton(page, 'Save 2 samples').click();
  await expect(getText(page, /Another selected series/)).toBeInViewport();
  await capture('import-invalid');

  const manySeries = Array.from({ length: 1200 }, (_, index) => ({
    sampleId: `S${index + 1}`,
    widthsUm: widths.slice(index % 60),
  }));
  await replaceFile(page, 'survey.rwl', buildTucsonText(manySeries));
  await scrollDown(page, 60_000);
  await capture('import-many');

  await setDatabaseFault(page, 'fail');
  await scrollDown(page, -200_000);
  await getField(page, 'Species').selectOption('Quercus');
  await getButton(page, 'Save 1,200 samples').click();
  await expect(getText(page, /could not be saved/)).toBeVisible();
  await capture('import-error');

  await setDatabaseFault(page, 'stall');
  await getButton(page, 'Save 1,200 samples').click();
  await capture('import-loading');
});

test('export', async ({ page, capture }) => {
  const openExport = () => getButton(page, 'Export').click();
  const closeSheet = () => getButton(page, 'Close').click();
  await openAppWithLibrary(page);
  await createProject(page, { name: LONG_NAME, lat: 54.35, lon: 18.65 });
  await importSeries(page, TIMBERS);

  await getButton(page, /GD-15/).click();
  await openExport();
  await expect(getButton(page, 'Heidelberg')).toBeVisible();
  await capture('export-undated');
  await closeSheet();

  await crossDate(page);
  await acceptDate(page);
  await openExport();
  await expect(getButton(page, 'Heidelberg')).toBeVisible();
  await capture('export-filled');
  const download = page.waitForEvent('download');
  await getButton(page, /ZIP/).click();
  expect((await download).suggestedFilename()).toBe('GD-15.zip');
  await closeSheet();

  await getButton(page, 'Back').click();
  await getButton(page, 'Import series').click();
  const header = {
    KeyCode: 'Oliwa north range, tie beam 14',
    Length: 139,
    Species: 'QUSP',
    Unit: '1/1000 mm',
  };
  await chooseFile(page, 'beam.fh', buildHeidelbergText(header, TIMBERS[0]!.widthsUm));
  await getButton(page, 'Save sample').click();
  await page.waitForURL(/\/sample\//);
  await getButton(page, 'Back').click();
  await getButton(page, 'Export').waitFor();
  await setDatabaseFault(page, 'stall');
  await openExport();
  await capture('export-loading');

  await setDatabaseFault(page, 'fail');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('export-error');

  await setDatabaseFault(page, null);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Heidelberg')).toBeVisible();
  await capture('export-long-text');
});

test('export of an empty project', async ({ page, capture }) => {
  await page.goto('/');
  await createProject(page, { name: 'Mill' });
  const projectId = new URL(page.url()).pathname.split('/').at(-1);
  await page.goto(`/export?projectId=${projectId}`);
  await expect(getText(page, 'Nothing to export')).toBeVisible();
  await capture('export-empty');
});

test('own master', async ({ page, capture }) => {
  await page.goto('/master-editor');
  await expect(getButton(page, 'Choose file')).toBeVisible();
  await capture('master-editor-empty');

  await chooseFile(page, 'short.crn', buildCrnText('LAB', 1500, TIMBERS[0]!.widthsUm.slice(0, 20)));
  await expect(getText(page, /No master can be made/)).toBeVisible();
  await capture('master-editor-refused');

  const indices = buildTimberWidths(1400, 1799, { noiseLevel: 0.1 });
  const text = ['RES', 'STD'].map((tag) => buildCrnText('LAB', 1400, indices, tag)).join('\n');
  await replaceFile(page, 'Vistula delta oak.crn', text);
  await capture('master-editor-filled');

  await getField(page, 'Last year').fill('120');
  await getField(page, 'Name').fill(`${LONG_NAME} and its outbuildings`);
  await getButton(page, 'Save master').click();
  await scrollDown(page, -2000);
  await scrollDown(page, 150);
  await capture('master-editor-invalid');
  await scrollDown(page, 2000);
  await capture('master-editor-long-text');
});
