import { expect, type Page } from '@playwright/test';

import { writeHeidelberg } from '@/domain/formats/writers/heidelberg';
import type { ExportSeries } from '@/domain/formats/writers/types';
import { runToCompletion } from '@/domain/incremental';

import { crossDate } from '../support/cross-date-steps';
import {
  getButton,
  getText,
  openAppWithLibrary,
  setDatabaseFault,
  test,
} from '../support/fixtures';
import { chooseFile } from '../support/import-steps';
import { buildTimberWidths } from '../support/library';
import { createProject, getField } from '../support/records-steps';
import { acceptSiteDates, dateAllSamples, shareReport, waitForReview } from '../support/site-steps';

const GRANARY = { name: 'Granary roof', siteName: 'Gdańsk granary', lat: 54.35, lon: 18.65 };

function buildTimber(
  id: string,
  startYear: number,
  endYear: number,
  fields: Partial<ExportSeries> = {},
) {
  const widthsUm = buildTimberWidths(startYear, endYear, {
    seed: 7 * startYear + endYear,
    noiseLevel: 0.35,
  });
  return { id, widthsUm, firstYear: null, species: 'Quercus', ...fields };
}

/** Reversed timbers match each other, and no master. */
function buildFloatingTimber(id: string, startYear: number, endYear: number) {
  const timber = buildTimber(id, startYear, endYear);
  return { ...timber, widthsUm: timber.widthsUm.toReversed() };
}

const ROOF_TIMBERS = [
  buildTimber('GD-01', 1523, 1630, { barkEdge: true, sapwoodRingCount: 16 }),
  buildTimber('GD-02', 1498, 1624, { pith: true, sapwoodRingCount: 11 }),
  buildTimber('GD-03', 1530, 1615, { sapwoodRingCount: 0 }),
  buildTimber('GD-04', 1484, 1596, { pith: true }),
  buildTimber('GD-05 reused tie beam, north gable', 1470, 1581, { sapwoodRingCount: 9 }),
];

/** A Heidelberg file carries the pith, sapwood and bark edge of each timber. */
async function importTimbers(page: Page, timbers: ExportSeries[]) {
  await getButton(page, 'Import series').click();
  await chooseFile(page, 'timbers.fh', runToCompletion(writeHeidelberg(timbers)));
  await getButton(page, /^Save .*samples?$/).click();
  await page.waitForURL(/\/(sample|project)\//);
  await expect(getText(page, /imported\.$/)).toBeHidden();
}

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(180, 420);
  await page.mouse.wheel(0, distance);
}

async function printReport(page: Page, name: string) {
  const { reportPage } = await shareReport(page);
  await reportPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await reportPage.close();
}

test('site dating, felling dates and report', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, { ...GRANARY, notes: 'Cores taken from the rafters and tie beams.' });
  await importTimbers(page, [
    ...ROOF_TIMBERS,
    buildFloatingTimber('GD-06', 1700, 1790),
    buildFloatingTimber('GD-07', 1715, 1810),
    buildFloatingTimber('GD-08', 1300, 1360),
    buildFloatingTimber('GD-09', 1380, 1450),
  ]);
  await getButton(page, 'Felling dates').click();
  await expect(getText(page, 'No dated timbers yet')).toBeVisible();
  await capture('felling-empty');

  await dateAllSamples(page);
  await capture('site-review');
  await scrollList(page, 420);
  await capture('site-diagram');
  await scrollList(page, 5000);
  await capture('site-floating');
  await page.getByRole('radio', { name: 't-values' }).click();
  await capture('site-t-values');
  await page.getByRole('radio', { name: 'Bar diagram' }).click();
  await page
    .getByRole('button', { name: /^Best matches/ })
    .first()
    .click();
  await capture('site-evidence');
  await getButton(page, 'Close').click();
  await getButton(page, /^GD-04\./).click();
  await capture('site-timber');
  await getButton(page, 'Close').click();
  await getButton(page, 'Save as my master').click();
  await capture('site-save-master');
  await getButton(page, 'Cancel').click();
  await acceptSiteDates(page);
  await capture('site-accepted');

  await getButton(page, 'Felling dates').click();
  await expect(getText(page, 'Felled 1630')).toBeVisible();
  await capture('felling');
  await getButton(page, 'Select all').click();
  await capture('felling-withheld');
  await page.getByRole('checkbox', { name: /^Combine GD-05/ }).click();
  await page.getByRole('checkbox', { name: 'Combine GD-01' }).click();
  await capture('felling-combined');
  await getButton(page, 'Share report').click();
  await expect(getButton(page, 'Share PDF')).toBeVisible();
  await capture('report');
  await printReport(page, 'report-9-samples');
  await getButton(page, 'Close').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit project').click();
  await getField(page, 'Latitude').fill('53');
  await getButton(page, 'Save project').click();
  await getButton(page, 'Date all samples').click();
  await expect(getText(page, 'This result is outdated')).toBeVisible();
  await capture('site-outdated');
  await getButton(page, 'Back').click();

  for (const [name, action, exit] of [
    ['site', 'Date all samples', 'Back'],
    ['felling', 'Felling dates', 'Back'],
    ['report', 'Report', 'Close'],
  ] as const) {
    await expect(getButton(page, action)).toBeVisible();
    await setDatabaseFault(page, 'stall');
    await getButton(page, action).click();
    await capture(`${name}-loading`);
    await setDatabaseFault(page, 'fail');
    await expect(getButton(page, 'Try again')).toBeVisible();
    await capture(`${name}-error`);
    await setDatabaseFault(page, null);
    await getButton(page, exit).click();
  }
});

test('a conflicting date and possible dates', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, GRANARY);
  const shortenedTimber = buildTimber('GD-09', 1470, 1620);
  await importTimbers(page, [
    ...ROOF_TIMBERS.slice(0, 4),
    { ...shortenedTimber, widthsUm: shortenedTimber.widthsUm.toSpliced(100, 1) },
  ]);
  await getText(page, 'GD-02').click();
  await crossDate(page);
  await page
    .getByRole('radio', { name: /^End year/ })
    .nth(1)
    .click();
  await getButton(page, 'Accept date').click();
  await page
    .getByTestId('dialog')
    .getByRole('button', { name: /^Accept/ })
    .click();
  await expect(getButton(page, 'Finalize')).toBeVisible();
  await getButton(page, 'Back').click();

  await dateAllSamples(page);
  await capture('site-conflict');
  await getButton(page, /^GD-02\./).click();
  await capture('site-timber-conflict');
  await getButton(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Accept the date of GD-01' }).click();
  await capture('site-possible');
  await getButton(page, /^Accept \d+ dates?$/).click();
  await capture('site-confirmation');
});

test('sixty timbers', async ({ page, capture }) => {
  const timbers = Array.from({ length: 60 }, (_, index) => {
    const endYear = 1630 - ((index * 7) % 23) - (index % 3) * 45;
    const fields = { pith: index % 4 === 0, sapwoodRingCount: index % 2 === 0 ? null : index % 17 };
    return buildTimber(`TH-${index + 101}`, endYear - 70 - ((index * 13) % 70), endYear, fields);
  });
  await openAppWithLibrary(page);
  await createProject(page, {
    ...GRANARY,
    name: 'Roof, ceilings and foundation piles of the old town hall and its western annexe',
  });
  await importTimbers(page, timbers);

  await getButton(page, 'Date all samples').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('site-progress');
  await waitForReview(page);
  await scrollList(page, 1500);
  await capture('site-sixty');
  await page.getByRole('radio', { name: 't-values' }).click();
  await capture('site-sixty-t-values');
  await acceptSiteDates(page);
  await getButton(page, 'Report').click();
  await printReport(page, 'report-60-samples');
});

test.describe('without a library', () => {
  test.use({ library: 'unreachable' });

  test('site dating and report', async ({ page, capture }) => {
    await page.goto('/');
    await createProject(page, GRANARY);
    const projectId = new URL(page.url()).pathname.split('/').at(-1);
    await page.goto(`/site-dating/${projectId}`);
    await expect(getText(page, 'At least two samples are needed')).toBeVisible();
    await capture('site-too-few');

    await importTimbers(page, ROOF_TIMBERS.slice(0, 3));
    await getButton(page, 'Date all samples').click();
    await expect(getButton(page, 'Refresh library')).toBeVisible();
    await capture('site-no-library');
    await getButton(page, 'Back').click();
    await getButton(page, 'Report').click();
    await expect(getButton(page, 'Share PDF')).toBeVisible();
    await capture('report-undated');
    await printReport(page, 'report-undated');
  });
});

test('report of three samples', async ({ page }) => {
  await openAppWithLibrary(page);
  await createProject(page, GRANARY);
  await importTimbers(page, ROOF_TIMBERS.slice(0, 3));
  await dateAllSamples(page);
  await acceptSiteDates(page);
  await getButton(page, 'Report').click();
  await printReport(page, 'report-3-samples');
});
