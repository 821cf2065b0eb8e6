import { expect, type Locator, type Page } from '@playwright/test';

import { buildWidths } from '@test/support/records';

import { acceptDate, crossDate } from '../support/cross-date-steps';
import {
  getButton,
  getText,
  openAppWithLibrary,
  setDatabaseFault,
  test,
} from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { buildTimberWidths, serveLibrary, SMALL_LIBRARY } from '../support/library';
import { createProject, getField } from '../support/records-steps';

const GRANARY = {
  name: 'Granary roof',
  siteName: 'Gdańsk granary',
  lat: 54.35,
  lon: 18.65,
  notes: 'Tie beams and rafters of the north range.',
};
const TIMBERS = [
  { sampleId: 'GD-13', widthsUm: buildTimberWidths(1468, 1625, { seed: 3 }) },
  { sampleId: 'GD-14', widthsUm: buildTimberWidths(1523, 1630) },
  { sampleId: 'GD-16', widthsUm: buildTimberWidths(1560, 1620, { seed: 2 }) },
];

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).filter({ visible: true }).click();
}

/** Captures the screen that `link` leads to while its query stalls, then after it fails. */
async function captureFaults(
  page: Page,
  capture: (name: string) => Promise<void>,
  name: string,
  link: Locator,
) {
  await expect(link).toBeVisible();
  await setDatabaseFault(page, 'stall');
  await link.click();
  await capture(`${name}-loading`);
  await setDatabaseFault(page, 'fail');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(`${name}-error`);
  await setDatabaseFault(page, null);
  await getButton(page, 'Try again').click();
}

test('projects', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await captureFaults(page, capture, 'projects', page.getByRole('tab', { name: 'Projects' }));
  await capture('projects-empty');

  await getButton(page, 'New project').click();
  await capture('project-editor-empty');
  await getField(page, 'Latitude').fill('95');
  await getButton(page, 'Save project').click();
  await capture('project-editor-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await createProject(page, { name: 'Wharf piles', siteName: 'Klaipėda wharf' });
  await capture('project-empty');
  await importSeries(page, { ...TIMBERS[2]!, sampleId: 'KL-07' });
  await page.goto('/');
  await createProject(page, GRANARY);
  await importSeries(page, TIMBERS);
  await page.goto('/projects');
  await expect(getText(page, 'GD-14')).toBeVisible();
  await capture('projects-filled');

  await captureFaults(page, capture, 'project', getText(page, GRANARY.name));
  await capture('project-filled');
  await captureFaults(page, capture, 'project-editor', getButton(page, 'Edit project'));
  await capture('project-editor-filled');
  await getField(page, 'Name').fill(
    'Roof and bell frame of the Church of the Assumption of the Blessed Virgin Mary',
  );
  await getField(page, 'Site name').fill(
    'Bazylika Konkatedralna Wniebowzięcia Najświętszej Maryi Panny, Główne Miasto, Gdańsk',
  );
  await capture('project-editor-long-text');
  await getButton(page, 'Save project').click();
  await getButton(page, 'Archive').click();
  await capture('project-long-text');
  await getButton(page, 'Delete').click();
  await capture('project-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await chooseOption(page, 'Archived');
  await capture('projects-long-text');
});

test('sample detail and editor', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, GRANARY);
  await importSeries(page, TIMBERS);
  await captureFaults(page, capture, 'sample', getText(page, 'GD-14'));
  await capture('sample-draft');

  await captureFaults(page, capture, 'sample-editor', getButton(page, 'Edit metadata'));
  await getField(page, 'Sample ID').fill('GD-13');
  await chooseOption(page, 'Ring count');
  await getButton(page, 'Save sample').click();
  await capture('sample-editor-invalid');
  await getField(page, 'Sample ID').fill('GD-14');
  await getField(page, 'Sapwood rings').fill('9');
  await capture('sample-editor-filled');
  await getButton(page, 'Save sample').click();

  await crossDate(page);
  await getButton(page, 'Back').click();
  await capture('sample-analyzed');
  await getButton(page, 'Review results').click();
  await acceptDate(page);
  await capture('sample-dated');
  await getButton(page, 'Finalize').click();
  await capture('sample-finalize');
  await getButton(page, 'Finalize').click();
  await expect(getButton(page, 'Edit rings')).toBeDisabled();
  await capture('sample-finalized');
  await page.setViewportSize({ width: 360, height: 740 });
  await getButton(page, 'Reopen').evaluate((button) => button.scrollIntoView());
  await capture('sample-finalized-actions');
  await getButton(page, 'Reopen').click();

  await getButton(page, 'Edit metadata').click();
  await getField(page, 'Sample ID').fill('North range, truss 4, east principal rafter, core B');
  await getField(page, 'Species').selectOption({ label: 'Other species…' });
  await getField(page, 'Species name').fill('Quercus petraea subsp. huguetiana');
  await getField(page, 'Site').fill(
    'Bazylika Konkatedralna Wniebowzięcia Najświętszej Maryi Panny',
  );
  await capture('sample-editor-long-text');
  await getButton(page, 'Save sample').click();
  await getText(page, 'Dated').scrollIntoViewIfNeeded();
  await capture('sample-long-text');
});

test('sample with a possible date', async ({ page, capture }) => {
  // A shifted copy of the master makes two years fit equally well.
  const master = SMALL_LIBRARY.find(({ id }) => id === 'eu-oak-baltic-maritime')!;
  const shiftedSpan = { firstYear: master.firstYear - 100, lastYear: master.lastYear - 100 };
  await serveLibrary(page, [
    master,
    { ...master, ...shiftedSpan, id: 'shifted', version: master.version + 1 },
  ]);
  await openAppWithLibrary(page);
  await createProject(page, GRANARY);
  await importSeries(page, TIMBERS[1]!);
  await crossDate(page);
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Possible date')).toBeVisible();
  await capture('sample-possible-date');

  await getButton(page, 'Review results').click();
  await page
    .getByRole('radio', { name: /^End year/ })
    .first()
    .click();
  await getButton(page, 'Accept date').click();
  await page
    .getByTestId('dialog')
    .getByRole('button', { name: /^Accept/ })
    .click();
  await expect(getText(page, /^Accepted on your own judgement/)).toBeVisible();
  await capture('sample-user-judgement');
});

test('sample with a ring error', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, GRANARY);
  const widthsUm = buildTimberWidths(1451, 1630, { noiseLevel: 0.25 }).toSpliced(60, 1);
  await importSeries(page, { sampleId: 'GD-15', widthsUm });
  await crossDate(page);
  await getButton(page, 'Back').click();
  await expect(getText(page, /^A ring may be missing/)).toBeVisible();
  await capture('sample-ring-error');

  await getButton(page, 'Edit rings').click();
  await getButton(page, 'Insert').click();
  await getButton(page, 'Insert ring').click();
  await getButton(page, 'Save rings').click();
  await page.getByTestId('dialog').getByRole('button', { name: 'Save rings' }).click();
  await getText(page, /^The rings were edited/).evaluate((text) => text.scrollIntoView());
  await capture('sample-outdated');
});

test('ring editor', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, GRANARY);
  await importSeries(page, TIMBERS[1]!);
  const sampleId = new URL(page.url()).pathname.split('/').at(-1);
  await captureFaults(page, capture, 'ring-editor', getButton(page, 'Edit rings'));
  await capture('ring-editor-filled');

  await page.goto(`/ring-editor?id=${sampleId}&ringIndex=60`);
  await expect(page.getByRole('radio', { name: /^Ring 61,/ })).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Insert').click();
  await capture('ring-editor-insert');
  await getButton(page, 'Insert ring').click();
  await capture('ring-editor-edited');

  await getButton(page, 'Go to ring').click();
  await getField(page, 'Ring number').fill('109');
  await getButton(page, 'Go').click();
  await expect(page.getByRole('radio', { name: /^Ring 109,/ })).toBeInViewport();
  await getButton(page, 'Split').click();
  await getButton(page, 'Split ring').click();
  await capture('ring-editor-invalid');
  await getField(page, 'Width of the inner ring in µm').fill('200');
  await getButton(page, 'Split ring').click();
  await getButton(page, 'Save rings').click();
  await capture('ring-editor-save');
  await getButton(page, 'Save without bark edge').click();
  await expect(getText(page, '110')).toBeVisible();
});

test('ring editor with a very long series', async ({ page, capture }) => {
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Methuselah Walk' });
  await importSeries(page, { sampleId: 'MWK-4850', widthsUm: buildWidths(4850) });
  const sampleId = new URL(page.url()).pathname.split('/').at(-1);
  await getButton(page, 'Edit metadata').click();
  await getField(page, 'Sample ID').fill('Methuselah Walk, upper grove, tree 114, radius B');
  await chooseOption(page, 'Ring count');
  await getField(page, 'Sapwood rings').fill('50');
  await getButton(page, 'Save sample').click();
  await expect(getText(page, '50 sapwood rings')).toBeVisible();

  await page.goto(`/ring-editor?id=${sampleId}&ringIndex=4800`);
  await expect(page.getByRole('radio', { name: /^Ring 4801,/ })).toBeInViewport({ ratio: 1 });
  await capture('ring-editor-long-text');
});
