import { useState } from 'react';

import { applyRingEdit, type RingDraft, type RingEdit } from '@/domain/samples/ring-edits';
import type { Sample } from '@/domain/samples/sample';
import { areWidthsEqual } from '@/domain/samples/sample-rules';

type Snapshot = { draft: RingDraft; selectedIndex: number };

export type RingHistory = Snapshot & {
  canUndo: boolean;
  selectRing: (ringIndex: number) => void;
  /** Edits the selected ring. */
  applyEdit: (edit: RingEdit) => void;
  undoEdit: () => void;
};

function createSnapshot(draft: RingDraft, ringIndex: number): Snapshot {
  return { draft, selectedIndex: Math.min(ringIndex, draft.widthsUm.length - 1) };
}

export function useRingHistory(sample: Sample, initialRingIndex: number): RingHistory {
  const { widthsUm, sapwoodRingCount } = sample;
  const [undoStack, setUndoStack] = useState<Snapshot[]>([]);
  const [snapshot, setSnapshot] = useState(() =>
    createSnapshot({ widthsUm, sapwoodRingCount, isOutermostRingChanged: false }, initialRingIndex),
  );
  const { draft, selectedIndex } = snapshot;

  function applyEdit(edit: RingEdit): void {
    const editedDraft = applyRingEdit(draft, selectedIndex, edit);
    if (areWidthsEqual(editedDraft.widthsUm, draft.widthsUm)) return;
    const selectsNextRing = edit.kind === 'insert' && edit.side === 'after';
    setUndoStack([...undoStack, snapshot]);
    setSnapshot(createSnapshot(editedDraft, selectedIndex + (selectsNextRing ? 1 : 0)));
  }

  function undoEdit(): void {
    setSnapshot(undoStack.at(-1) ?? snapshot);
    setUndoStack(undoStack.slice(0, -1));
  }

  return {
    ...snapshot,
    canUndo: undoStack.length > 0,
    selectRing: (ringIndex) => setSnapshot(createSnapshot(draft, ringIndex)),
    applyEdit,
    undoEdit,
  };
}
