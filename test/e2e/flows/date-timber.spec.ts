import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getCorpusDirectory } from '../../support/corpus';
import { acceptDate, crossDate, getDateEstimate } from '../support/cross-date-steps';
import { getText, openAppWithLibrary, test } from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { createProject } from '../support/records-steps';

type DatingCase = {
  kind: string;
  region: string;
  species: string;
  lat: number;
  lon: number;
  widthsUm: number[];
  expectedEndYear: number;
};

/** The first European oak of 120 rings. Its site is not in the library. */
function readOakCase() {
  return readFileSync(join(getCorpusDirectory(), 'benchmark/dating.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line): DatingCase => JSON.parse(line))
    .find(
      ({ kind, region, species, widthsUm }) =>
        kind === 'real' &&
        region === 'EU' &&
        species.startsWith('Quercus') &&
        widthsUm.length === 120,
    )!;
}

test.use({ library: 'server' });

test('dates a real oak on the served library and keeps the date after a reload', async ({
  page,
}) => {
  const { lat, lon, widthsUm, expectedEndYear } = readOakCase();
  const expectedSpan = `${expectedEndYear - 119}–${expectedEndYear}`;
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Oak survey', lat, lon });
  await importSeries(page, { sampleId: 'OAK-1', widthsUm });

  await crossDate(page);
  await expect(getDateEstimate(page)).toContainText(`${expectedEndYear}Reliable date`);
  await acceptDate(page);
  await page.reload();

  await expect(getText(page, expectedSpan)).toBeVisible();
  await expect(getText(page, 'Dated')).toBeVisible();
});
