import { computeMean } from '@/domain/chronology/means';
import type { Chronology } from '@/domain/chronology/types';
import type { ChronologyType, Master } from '@/domain/masters/master';
import { formatYearSpan } from '@/domain/years';

import type { Site } from './read-itrdb';

/** A master as the library API serves it. */
export type LibraryRecord = Chronology &
  Omit<Master, 'indices' | 'sampleDepth' | 'origin' | 'memberSampleIds'>;

/** One span of a chronology and the sites that contribute to it. */
export type SourcedChronology = { chronology: Chronology; sites: Site[] };

function formatSourceText(sites: Site[]): string {
  const citations = sites.map(
    (site) => `${site.investigators}: ${site.site_name}, ITRDB ${site.code}. ${site.doi}`,
  );
  return [
    'Computed by Latewood from these ring-width measurements in the International Tree-Ring ' +
      'Data Bank (NOAA NCEI):',
    ...citations,
  ].join('\n');
}

function computeMeanDegrees(degrees: number[]): number {
  return Number(computeMean(degrees).toFixed(4));
}

/**
 * One record a span. The longest span takes id unchanged; the others add their first year, so
 * that an ID does not depend on how many spans there are.
 */
export function createRecords(
  identity: { id: string; name: string; chronologyType: ChronologyType },
  spans: SourcedChronology[],
): LibraryRecord[] {
  const yearCounts = spans.map(({ chronology }) => chronology.indices.length);
  const longestIndex = yearCounts.indexOf(Math.max(...yearCounts));
  return spans.map(({ chronology, sites }, index) => {
    const { firstYear, lastYear } = chronology;
    const { genus, species, region } = sites[0]!;
    const isLongest = index === longestIndex;
    const yearSlug = firstYear > 0 ? `${firstYear}` : `${1 - firstYear}bc`;
    return {
      id: isLongest ? identity.id : `${identity.id}-${yearSlug}`,
      name:
        spans.length === 1
          ? identity.name
          : `${identity.name}, ${formatYearSpan(firstYear, lastYear)}`,
      species: genus,
      scientificName: sites.every((site) => site.species === species) ? species : `${genus} spp.`,
      region,
      chronologyType: identity.chronologyType,
      lat: computeMeanDegrees(sites.map((site) => site.latitude)),
      lon: computeMeanDegrees(sites.map((site) => site.longitude)),
      ...chronology,
      siteCodes: sites.map((site) => site.code),
      sourceText: formatSourceText(sites),
      version: 1,
      retired: false,
    };
  });
}
