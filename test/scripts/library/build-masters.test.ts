import { buildMaster, buildMatchingWidths } from '@test/support/records';

import { detectDatingShift } from '../../../scripts/library/dating-shift';
import type { Site } from '../../../scripts/library/read-itrdb';
import { buildRegionalMasters } from '../../../scripts/library/regional-masters';
import { buildSiteMasters } from '../../../scripts/library/site-masters';

const climate = buildMaster();

function buildSite(siteNumber: number): Site {
  return {
    code: `TEST00${siteNumber}`,
    file: `test00${siteNumber}.rwl`,
    region: 'EU',
    site_name: 'Test wood',
    genus: 'Quercus',
    species: 'Quercus robur',
    latitude: 48 + siteNumber / 10,
    longitude: 16,
    investigators: 'Tester, A.',
    doi: 'https://doi.example/1',
  };
}

/** Three trees whose years are archived errorYears too late. */
function buildTrees(siteNumber: number, firstYear: number, lastYear: number, errorYears = 0) {
  return [1, 2, 3].map((treeNumber) => ({
    treeId: `${firstYear}-${treeNumber}`,
    firstYear: firstYear + errorYears,
    values: buildMatchingWidths(climate, firstYear, lastYear, 10 * siteNumber + treeNumber),
  }));
}

function buildSiteMaster(siteNumber: number, firstYear = 1500, lastYear = 1699, errorYears = 0) {
  const trees = buildTrees(siteNumber, firstYear, lastYear, errorYears);
  return buildSiteMasters(buildSite(siteNumber), trees)[0]!;
}

describe('buildSiteMasters', () => {
  test('credits the investigators, the site, its code and its DOI', () => {
    expect(buildSiteMaster(1).record.sourceText).toContain(
      'Tester, A.: Test wood, ITRDB TEST001. https://doi.example/1',
    );
  });

  test('gives each span of a site its own ID and name', () => {
    const trees = [...buildTrees(1, 1200, 1299), ...buildTrees(1, 1500, 1699)];

    expect(buildSiteMasters(buildSite(1), trees)).toMatchObject([
      { record: { id: 'itrdb-test001-1200', name: 'Test wood (TEST001), 1200–1299' } },
      { record: { id: 'itrdb-test001', name: 'Test wood (TEST001), 1500–1699' } },
    ]);
  });

  test('omits a span of one tree', () => {
    expect(buildSiteMasters(buildSite(1), buildTrees(1, 1500, 1699).slice(0, 1))).toEqual([]);
  });
});

describe('buildRegionalMasters', () => {
  const definition = { id: 'eu-oak-test', name: 'Test oak', site_codes: ['TEST001', 'TEST002'] };

  test('spans the years and counts the trees of all its sites', () => {
    const siteMasters = [buildSiteMaster(1, 1400, 1599), buildSiteMaster(2)];

    expect(buildRegionalMasters(definition, siteMasters)).toMatchObject([
      { firstYear: 1400, lastYear: 1699, treeCount: 6, siteCodes: ['TEST001', 'TEST002'] },
    ]);
  });

  test('refuses sites that disagree', () => {
    const siteMasters = [buildSiteMaster(1), buildSiteMaster(2, 1500, 1699, 1)];

    expect(() => buildRegionalMasters(definition, siteMasters)).toThrow(/must reach t = 3.5/);
  });

  test('refuses a site without a master', () => {
    expect(() => buildRegionalMasters(definition, [buildSiteMaster(1)])).toThrow(
      'eu-oak-test: site TEST002 has no master',
    );
  });
});

describe('detectDatingShift', () => {
  const neighbors = [2, 3, 4].map((siteNumber) => buildSiteMaster(siteNumber));

  test('finds a site that is archived one year too late', () => {
    expect(detectDatingShift(buildSiteMaster(1, 1500, 1699, 1), neighbors)?.yearCount).toBe(-1);
  });

  test('passes a correctly dated site', () => {
    expect(detectDatingShift(buildSiteMaster(1), neighbors)).toBeNull();
  });
});
