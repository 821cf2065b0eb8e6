import type { Page } from '@playwright/test';

import { type MasterRecord, readLibraryRecords } from '../../../scripts/library/read-library';
import { generateNoise } from '../../../scripts/seeded-noise';

export type { MasterRecord };

export const LIBRARY_RECORDS = readLibraryRecords().map((record, index) => ({
  ...record,
  version: index + 1,
}));

/** The regional masters and the European oak sites: real, and quick to download. */
export const SMALL_LIBRARY = LIBRARY_RECORDS.filter(
  ({ chronologyType, region, species }) =>
    chronologyType === 'regional' || (region === 'EU' && species === 'Quercus'),
);

const MASTERS_URL = /\/masters\?since=/;

/** Answers the app's library requests with `records`; null makes the server unreachable. */
export async function serveLibrary(page: Page, records: MasterRecord[] | null) {
  await page.unroute(MASTERS_URL);
  await page.route(MASTERS_URL, (route) => {
    if (!records) return route.abort();
    const parameters = new URL(route.request().url()).searchParams;
    return route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: records
        .filter(({ version }) => version > Number(parameters.get('since')))
        .slice(0, Number(parameters.get('limit'))),
    });
  });
}

/** A synthetic timber: a real master's signal under an age trend and noise. */
export function buildTimberWidths(
  startYear: number,
  endYear: number,
  { masterId = 'eu-oak-baltic-maritime', noiseLevel = 0.45, seed = 1 } = {},
) {
  const master = LIBRARY_RECORDS.find(({ id }) => id === masterId)!;
  const noise = generateNoise(endYear - startYear + 1, seed);
  return master.indices
    .slice(startYear - master.firstYear, endYear - master.firstYear + 1)
    .map((index, age) => {
      const noiseFactor = Math.exp(noiseLevel * noise[age]!);
      return 10 * Math.round((index / 100) * (70 + 110 * Math.exp(-age / 35)) * noiseFactor);
    });
}
