import { MAXIMUM_RING_COUNT, MINIMUM_RING_COUNT, type Sample } from './sample';

/** The rings of a sample while they are edited. */
export type RingDraft = Pick<Sample, 'widthsUm' | 'sapwoodRingCount'> & {
  /** When true, the recorded bark edge may no longer hold. */
  isOutermostRingChanged: boolean;
};

/** An operation on one ring. "merge" joins it with the next; "split" gives the inner part's width. */
export type RingEdit =
  | { kind: 'change' | 'split'; widthUm: number }
  | { kind: 'insert'; side: 'before' | 'after'; widthUm: number }
  | { kind: 'merge' | 'delete' };

export function isSapwoodRing(
  { widthsUm, sapwoodRingCount }: RingDraft,
  ringIndex: number,
): boolean {
  return ringIndex >= widthsUm.length - (sapwoodRingCount ?? 0);
}

/** False when the edit would take the ring count out of range, or the ring does not allow it. */
export function canEditRing(
  { widthsUm }: RingDraft,
  ringIndex: number,
  kind: RingEdit['kind'],
): boolean {
  const widthUm = widthsUm[ringIndex];
  if (widthUm === undefined) return false;
  const canAddRing = widthsUm.length < MAXIMUM_RING_COUNT;
  const canRemoveRing = widthsUm.length > MINIMUM_RING_COUNT;
  return {
    change: true,
    insert: canAddRing,
    split: canAddRing && widthUm >= 2,
    merge: canRemoveRing && ringIndex < widthsUm.length - 1,
    delete: canRemoveRing,
  }[kind];
}

/** The widths that replace the ring and, for a merge, the next ring. */
function getReplacementWidths(widthsUm: number[], ringIndex: number, edit: RingEdit): number[] {
  const widthUm = widthsUm[ringIndex]!;
  switch (edit.kind) {
    case 'change':
      return [edit.widthUm];
    case 'insert':
      return edit.side === 'before' ? [edit.widthUm, widthUm] : [widthUm, edit.widthUm];
    case 'split':
      if (edit.widthUm <= 0 || edit.widthUm >= widthUm) {
        throw new RangeError(`widthUm must be from 1 to ${widthUm - 1}, got ${edit.widthUm}`);
      }
      return [edit.widthUm, widthUm - edit.widthUm];
    case 'merge':
      return [widthUm + widthsUm[ringIndex + 1]!];
    case 'delete':
      return [];
  }
}

/**
 * A new ring is sapwood if the ring at ringIndex is, and a ring merged across the boundary is
 * sapwood. Deleting an outermost ring that was the boundary leaves heartwood only.
 */
function countSapwoodRings(
  draft: RingDraft,
  ringIndex: number,
  newRingCount: number,
): number | null {
  const { widthsUm, sapwoodRingCount } = draft;
  if (sapwoodRingCount === null) return null;
  if (isSapwoodRing(draft, ringIndex)) return sapwoodRingCount + newRingCount - widthsUm.length;
  const isOutermostRingDeleted = ringIndex === newRingCount;
  return isOutermostRingDeleted ? null : sapwoodRingCount;
}

export function applyRingEdit(draft: RingDraft, ringIndex: number, edit: RingEdit): RingDraft {
  if (!canEditRing(draft, ringIndex, edit.kind)) {
    throw new RangeError(
      `cannot ${edit.kind} at ringIndex ${ringIndex} of ${draft.widthsUm.length} rings`,
    );
  }
  const endIndex = ringIndex + (edit.kind === 'merge' ? 2 : 1);
  const widthsUm = draft.widthsUm
    .slice(0, ringIndex)
    .concat(getReplacementWidths(draft.widthsUm, ringIndex, edit), draft.widthsUm.slice(endIndex));
  const keepsRing = edit.kind === 'insert' && edit.side === 'before';
  const changesOutermostRing = endIndex === draft.widthsUm.length && !keepsRing;
  return {
    widthsUm,
    sapwoodRingCount: countSapwoodRings(draft, ringIndex, widthsUm.length),
    isOutermostRingChanged: draft.isOutermostRingChanged || changesOutermostRing,
  };
}
