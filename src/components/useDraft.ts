import { useState } from 'react';

type Draft<T> = { draft: T; updateDraft: (changes: Partial<T>) => void; isChanged: boolean };

/** The state of a form whose values are primitives. A later `initialDraft` is ignored. */
export function useDraft<T extends object>(initialDraft: T): Draft<T> {
  const [savedDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    updateDraft: (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes })),
    isChanged: (Object.keys(draft) as (keyof T)[]).some((key) => draft[key] !== savedDraft[key]),
  };
}
