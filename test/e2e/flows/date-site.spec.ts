import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getCorpusDirectory } from '@test/support/corpus';

import { getButton, openAppWithLibrary, test } from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { createProject } from '../support/records-steps';
import { acceptSiteDates, dateAllSamples, shareReport } from '../support/site-steps';

type BenchmarkGroup = {
  source: string;
  lat: number;
  lon: number;
  samples: { widthsUm: number[]; expectedEndYear: number | null }[];
};

/** Seven oak timbers of 57 to 85 rings from a site that is not in the library, and one unrelated series. */
const SITE_CODE = 'CHE592';

function readBenchmarkGroup() {
  return readFileSync(join(getCorpusDirectory(), 'benchmark/groups.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line): BenchmarkGroup => JSON.parse(line))
    .find(({ source }) => source === SITE_CODE)!;
}

test.use({ library: 'server' });

test('dates the timbers of a real site to their archived years and reports them', async ({
  page,
}) => {
  // The whole library is downloaded first.
  test.slow();
  const { lat, lon, samples } = readBenchmarkGroup();
  const timbers = samples.map((sample, index) => ({ ...sample, sampleId: `T${index + 1}` }));
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Oak stand', lat, lon });
  await importSeries(page, timbers);

  await dateAllSamples(page);
  await acceptSiteDates(page);
  await getButton(page, 'Report').click();
  const { fileName, reportPage } = await shareReport(page);

  expect(fileName).toBe('Oak-stand-report.pdf');
  const sampleTable = reportPage.getByRole('table').first();
  for (const { sampleId, widthsUm, expectedEndYear } of timbers) {
    await expect(sampleTable.getByRole('row', { name: sampleId })).toContainText(
      expectedEndYear === null
        ? 'Undated'
        : `${expectedEndYear - widthsUm.length + 1}–${expectedEndYear}`,
    );
  }
  await expect(reportPage.getByRole('heading', { name: /^Oak site chronology/ })).toBeVisible();
});
