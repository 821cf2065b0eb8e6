import type { Sample } from '../samples/sample';
import type { GenusDating, SampleProposal } from '../site-dating/types';

/**
 * "reliable" and "possible" proposals can be accepted. "dated": the sample has a date, which no
 * proposal replaces. "noMaster": no master overlaps the proposed years, so no analysis can hold them.
 */
export type ProposalState = 'reliable' | 'possible' | 'dated' | 'noMaster' | 'noYear';

export function listProposals({ groups, ungroupedSamples }: GenusDating): SampleProposal[] {
  return [...groups.flatMap((group) => group.members), ...ungroupedSamples];
}

/** The strongest match whose table has the proposed year; -1 without one. */
export function findAcceptableMatchIndex({ matches, estimate }: SampleProposal): number {
  return matches.findIndex(({ candidates }) =>
    candidates.some(({ endYear }) => endYear === estimate.endYear),
  );
}

export function getProposalState(proposal: SampleProposal, sample: Sample): ProposalState {
  if (sample.datedEndYear !== null) return 'dated';
  if (proposal.estimate.endYear === null) return 'noYear';
  if (findAcceptableMatchIndex(proposal) < 0) return 'noMaster';
  return proposal.estimate.confidence === 'high' ? 'reliable' : 'possible';
}

export function isAcceptable(state: ProposalState): boolean {
  return state === 'reliable' || state === 'possible';
}
