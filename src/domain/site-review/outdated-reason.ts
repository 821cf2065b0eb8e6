import { listProposals } from './proposals';
import type { SiteDating } from './site-dating';
import type { MasterSummary } from '../masters/master';
import { getGenusKey } from '../masters/species';
import { getProjectLocation, type Project } from '../projects/project';
import type { Sample } from '../samples/sample';
import { areWidthsEqual } from '../samples/sample-rules';
import type { SiteSample } from '../site-dating/types';

export type OutdatedReason = 'samplesChanged' | 'mastersChanged' | 'projectChanged';

/** The records that a site dating refers to, as they are now. */
export type SiteRecords = {
  project: Project;
  samples: readonly Sample[];
  /** The masters of SiteDating.masterVersions that still exist. */
  masters: readonly Pick<MasterSummary, 'id' | 'name' | 'region' | 'version'>[];
};

/** Accepting the proposed year is no change; gaining another year or losing a date is one. */
function isSampleUnchanged(
  analyzedSample: SiteSample,
  sample: Sample | undefined,
  proposedEndYear: number | null | undefined,
): boolean {
  if (!sample || !areWidthsEqual(sample.widthsUm, analyzedSample.widthsUm)) return false;
  const { species, acceptedDate } = analyzedSample;
  if (sample.species !== species && getGenusKey(sample.species) !== getGenusKey(species)) {
    return false;
  }
  return acceptedDate
    ? sample.datedEndYear === acceptedDate.endYear
    : sample.datedEndYear === null || sample.datedEndYear === proposedEndYear;
}

/** The analyzed samples that were edited, redated or deleted since. */
export function listChangedSampleIds(
  { request, result }: SiteDating,
  samples: readonly Sample[],
): string[] {
  const samplesById = new Map(samples.map((sample) => [sample.id, sample]));
  const proposedEndYears = new Map(
    result.genera
      .flatMap(listProposals)
      .map(({ sampleId, estimate }) => [sampleId, estimate.endYear]),
  );
  return request.genera
    .flatMap((genus) => genus.samples)
    .filter(
      (sample) =>
        !isSampleUnchanged(sample, samplesById.get(sample.id), proposedEndYears.get(sample.id)),
    )
    .map(({ id }) => id);
}

/** Null while the result still describes the records. A sample added since does not outdate it. */
export function findOutdatedReason(
  dating: SiteDating,
  { project, samples, masters }: SiteRecords,
): OutdatedReason | null {
  const { request, masterVersions } = dating;
  if (listChangedSampleIds(dating, samples).length > 0) return 'samplesChanged';

  const currentVersions = new Map(masters.map(({ id, version }) => [id, version]));
  if (Object.entries(masterVersions).some(([id, version]) => currentVersions.get(id) !== version)) {
    return 'mastersChanged';
  }

  const location = getProjectLocation(project);
  const isProjectUnchanged =
    location?.lat === request.location?.lat &&
    location?.lon === request.location?.lon &&
    masters.every((master) => master.region === project.region);
  return isProjectUnchanged ? null : 'projectChanged';
}
