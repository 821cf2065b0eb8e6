import { buildChronologies } from '@/domain/chronology/build-chronologies';
import { standardizeSeries } from '@/domain/chronology/standardize';
import type { DatedSeries, StandardizedSeries } from '@/domain/chronology/types';

import { createRecords, type LibraryRecord } from './library-record';
import type { Site } from './read-itrdb';

const MIN_YEAR_COUNT = 50;

/**
 * A span must reach this depth in some year, which shows that its trees were cross-dated. Its
 * thinner ends stay: they are often the only reference for their century.
 */
const MIN_PEAK_SAMPLE_DEPTH = 2;

/** One span of one site. */
export type SiteMaster = { site: Site; record: LibraryRecord; standardized: StandardizedSeries };

/** One master for each long enough, replicated span of a site. */
export function buildSiteMasters(site: Site, seriesList: DatedSeries[]): SiteMaster[] {
  const chronologies = buildChronologies(seriesList).filter(
    ({ sampleDepth }) =>
      sampleDepth.length >= MIN_YEAR_COUNT &&
      sampleDepth.some((treeCount) => treeCount >= MIN_PEAK_SAMPLE_DEPTH),
  );
  const records = createRecords(
    {
      id: `itrdb-${site.code.toLowerCase()}`,
      name: `${site.site_name} (${site.code})`,
      chronologyType: 'site',
    },
    chronologies.map((chronology) => ({ chronology, sites: [site] })),
  );
  return records.map((record) => ({
    site,
    record,
    standardized: standardizeSeries({ firstYear: record.firstYear, values: record.indices })[0]!,
  }));
}
