import path from 'node:path';
import * as v from 'valibot';

import { averageSiteMasters, createShiftScorer } from './average-site-masters';
import { createRecords, type LibraryRecord } from './library-record';
import { readCsv } from './read-csv';
import type { SiteMaster } from './site-masters';

/** The Baillie-Pilcher t that each site must reach against the mean of the other sites. */
const MIN_AGREEMENT_T = 3.5;

const definitionSchema = v.object({
  id: v.pipe(v.string(), v.slug()),
  name: v.pipe(v.string(), v.nonEmpty()),
  site_codes: v.pipe(
    v.string(),
    v.transform((codes) => codes.split(' ')),
  ),
});

type RegionalDefinition = v.InferOutput<typeof definitionSchema>;

export function readRegionalDefinitions(): RegionalDefinition[] {
  return readCsv(path.join(__dirname, 'regional-masters.csv'), definitionSchema);
}

function checkAgreement(masterId: string, members: SiteMaster[]): void {
  const failures = members.flatMap((member) => {
    const others = members.filter((other) => other !== member);
    const t = createShiftScorer(member, others)(0);
    return t !== null && t >= MIN_AGREEMENT_T
      ? []
      : `${member.site.code} (${t === null ? 'no overlap' : `t = ${t.toFixed(1)}`})`;
  });
  if (failures.length > 0) {
    throw new Error(
      `${masterId}: each site must reach t = ${MIN_AGREEMENT_T} against the others, ` +
        `but these do not: ${failures.join(', ')}`,
    );
  }
}

/**
 * One master for each span that at least two sites share; a span of one site would repeat its site
 * master. Throws when a site is unknown, of another genus or region, or disagrees with the others.
 */
export function buildRegionalMasters(
  definition: RegionalDefinition,
  siteMasters: SiteMaster[],
): LibraryRecord[] {
  const members = definition.site_codes.flatMap((code) => {
    const masters = siteMasters.filter(({ site }) => site.code === code);
    if (masters.length === 0) throw new Error(`${definition.id}: site ${code} has no master`);
    return masters;
  });
  if (new Set(members.map(({ site }) => `${site.region} ${site.genus}`)).size > 1) {
    throw new Error(`${definition.id}: all sites must have the same region and genus`);
  }

  const spans = averageSiteMasters(members).filter((span) => span.members.length > 1);
  for (const span of spans) checkAgreement(definition.id, span.members);
  return createRecords(
    { id: definition.id, name: definition.name, chronologyType: 'regional' },
    spans.map((span) => ({
      chronology: span.chronology,
      sites: [...new Set(span.members.map((member) => member.site))],
    })),
  );
}
