import { commonStrings } from '@/core/i18n/common';
import { dateEstimateStrings } from '@/core/i18n/date-estimate';
import { siteDatingStrings } from '@/core/i18n/site-dating';
import type { ReviewedSample } from '@/domain/site-review/review';

const strings = siteDatingStrings.sample;

export function getConfidenceLabel({ proposal, isOutdated }: ReviewedSample): string {
  return isOutdated
    ? dateEstimateStrings.outdated
    : commonStrings.confidences[proposal.estimate.confidence];
}

/** What the user should know before trusting the proposal; null when nothing is in doubt. */
export function getProposalWarning({ proposal, state, conflict }: ReviewedSample): string | null {
  if (conflict) return strings.conflict(conflict);
  if (state === 'noMaster') return strings.noMaster;
  const { reason } = proposal.estimate;
  if (reason === 'ringError') return strings.ringError;
  return 'isFitReliable' in proposal && !proposal.isFitReliable ? strings.weakFit : null;
}

export function isExcluded({ proposal }: ReviewedSample): boolean {
  return 'isExcluded' in proposal && proposal.isExcluded;
}
