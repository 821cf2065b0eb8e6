import { listProposals } from './proposals';
import type { MasterSummary } from '../masters/master';
import type { SampleProposal, SiteDatingRequest, SiteDatingResult } from '../site-dating/types';

/** The latest dating of all samples of a project. Plain JSON. */
export type SiteDating = {
  projectId: string;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
  libraryVersion: number;
  /** The version that each master named in the result had, by master ID. */
  masterVersions: Record<string, number>;
  /** The input as it was analyzed; a later change to it makes the result outdated. */
  request: SiteDatingRequest;
  result: SiteDatingResult;
};

/** The version of each master that has a table in `result`, by master ID. */
export function getCitedMasterVersions(
  result: SiteDatingResult,
  masters: readonly Pick<MasterSummary, 'id' | 'version'>[],
): SiteDating['masterVersions'] {
  const citedIds = new Set(
    result.genera
      .flatMap((genus) => [...genus.groups, ...listProposals(genus)])
      .flatMap(({ matches }) => matches.map(({ masterId }) => masterId)),
  );
  return Object.fromEntries(
    masters.filter(({ id }) => citedIds.has(id)).map(({ id, version }) => [id, version]),
  );
}

/** A master that contains one of the samples was not searched for them. */
export function excludeContainingMasters(
  { request }: SiteDating,
  masterIds: readonly string[],
  proposals: readonly SampleProposal[],
): string[] {
  return masterIds.filter((id) => {
    const memberIds = request.memberSampleIdsByMasterId[id];
    return !memberIds || !proposals.some(({ sampleId }) => memberIds.includes(sampleId));
  });
}
