'worklet';

import type { AcceptedDate, SiteGroup } from './types';
import type { DateEstimate } from '../crossdating/types';

/** The last year of the group that a dated member implies. */
export type Anchor = AcceptedDate & { isFitReliable: boolean };

export type GroupDate = Pick<SiteGroup, 'estimate' | 'basis'>;

function getAnchorStrength({ confidence, isFitReliable }: Anchor): number {
  return (isFitReliable ? 2 : 0) + (confidence === 'high' ? 1 : 0);
}

/** The anchor that fits best and has the best date; among equals, the one that most agree with. */
function selectAnchor(anchors: readonly Anchor[]): Anchor | undefined {
  const countAgreeing = (anchor: Anchor): number =>
    anchors.filter((other) => other.endYear === anchor.endYear).length;
  return [...anchors].sort(
    (first, second) =>
      getAnchorStrength(second) - getAnchorStrength(first) ||
      countAgreeing(second) - countAgreeing(first),
  )[0];
}

function createAnchoredEstimate(anchor: Anchor, libraryEstimate: DateEstimate): DateEstimate {
  const isReliable = anchor.confidence === 'high' && anchor.isFitReliable;
  const { endYear: libraryEndYear, supportingMasterIds } = libraryEstimate;
  const isSupported = libraryEndYear === anchor.endYear;
  return {
    endYear: anchor.endYear,
    confidence: isReliable ? 'high' : 'low',
    reason: isReliable ? 'clearMatch' : 'weakEvidence',
    supportingMasterIds: isSupported ? supportingMasterIds : [],
    alternativeEndYears: isSupported || libraryEndYear === null ? [] : [libraryEndYear],
    ringError: null,
  };
}

/** A date that a reliably fitting anchor contradicts is not reliable, whichever side is wrong. */
function applyContradictions(estimate: DateEstimate, anchors: readonly Anchor[]): DateEstimate {
  const contradictingYears = anchors
    .filter((anchor) => anchor.isFitReliable && anchor.endYear !== estimate.endYear)
    .map((anchor) => anchor.endYear);
  if (contradictingYears.length === 0) return estimate;
  return {
    ...estimate,
    confidence: 'low',
    reason: 'competingYears',
    alternativeEndYears: Array.from(
      new Set([...contradictingYears, ...estimate.alternativeEndYears]),
    ),
  };
}

/**
 * A reliable library match dates the group on its own evidence. Without one, the anchors date it,
 * with no more confidence than their own date has. Without either, the group is floating.
 */
export function resolveGroupDate(
  libraryEstimate: DateEstimate,
  anchors: readonly Anchor[],
): GroupDate {
  if (libraryEstimate.confidence === 'high') {
    return { estimate: applyContradictions(libraryEstimate, anchors), basis: 'library' };
  }
  const anchor = selectAnchor(anchors);
  if (anchor === undefined) return { estimate: libraryEstimate, basis: 'floating' };
  const estimate = createAnchoredEstimate(anchor, libraryEstimate);
  return { estimate: applyContradictions(estimate, anchors), basis: 'anchors' };
}
