import type { SiteDatingRequest, SiteSample } from './types';
import { selectDefaultMasters } from '../masters/default-selection';
import type { Master, MasterSummary } from '../masters/master';
import { getGenusKey, resolveGenus } from '../masters/species';
import { getProjectLocation, type Project } from '../projects/project';

type SiteDatingInput = {
  project: Pick<Project, 'region' | 'lat' | 'lon'>;
  samples: readonly SiteSample[];
  /** Every available master; each genus gets its default selection for the project's region. */
  masters: readonly MasterSummary[];
  ownMasters: readonly Pick<Master, 'id' | 'memberSampleIds'>[];
  excludedSampleIds: readonly string[];
  currentYear: number;
};

/** Sorts the samples by genus, the genus with the most samples first. */
export function createSiteDatingRequest(input: SiteDatingInput): SiteDatingRequest {
  const samplesByGenus = new Map<string, SiteSample[]>();
  for (const sample of input.samples) {
    const genusKey = getGenusKey(sample.species);
    samplesByGenus.set(genusKey, [...(samplesByGenus.get(genusKey) ?? []), sample]);
  }
  const genera = [...samplesByGenus.values()].map((samples) => {
    const { species } = samples[0]!;
    const masters = selectDefaultMasters(input.masters, { region: input.project.region, species });
    return {
      genus: resolveGenus(species) ?? species,
      samples,
      masterIds: masters.map((master) => master.id),
    };
  });
  return {
    genera: genera.sort((first, second) => second.samples.length - first.samples.length),
    excludedSampleIds: [...input.excludedSampleIds],
    memberSampleIdsByMasterId: Object.fromEntries(
      input.ownMasters.map((master) => [master.id, master.memberSampleIds]),
    ),
    location: getProjectLocation(input.project),
    currentYear: input.currentYear,
  };
}
