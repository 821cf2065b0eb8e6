import type { RingEdit } from '@/domain/samples/ring-edits';

import { formatCount, formatInteger } from './format';

/** Ring numbers count from 1, at the oldest ring. */
export const ringEditorStrings = {
  title: 'Edit rings',
  undo: 'Undo',
  save: 'Save rings',
  ringColumn: 'Ring',
  widthColumn: 'Width, µm',
  selection: (ringNumber: number, widthUm: number): string => `Ring ${ringNumber} · ${widthUm} µm`,
  missing: 'Missing',
  sapwood: 'Sapwood',
  rowLabel: (ringNumber: number, widthUm: number, notes: string[]): string =>
    [`Ring ${ringNumber}`, `${widthUm} µm`, ...notes].join(', '),
  operations: {
    change: 'Change',
    insert: 'Insert',
    split: 'Split',
    merge: 'Merge',
    delete: 'Delete',
  } satisfies Record<RingEdit['kind'], string>,
  outOfRange: (minimum: number, maximum: number): string =>
    `Enter a whole number from ${formatInteger(minimum)} to ${formatInteger(maximum)}.`,
  goTo: { title: 'Go to ring', label: 'Ring number', confirm: 'Go' },
  change: {
    title: (ringNumber: number): string => `Change ring ${ringNumber}`,
    label: 'Width in µm',
    hint: '0 marks a missing ring.',
    confirm: 'Change width',
  },
  insert: {
    title: 'Insert a ring',
    side: 'Position',
    before: (ringNumber: number): string => `Before ring ${ringNumber}`,
    after: (ringNumber: number): string => `After ring ${ringNumber}`,
    confirm: 'Insert ring',
  },
  split: {
    title: (ringNumber: number): string => `Split ring ${ringNumber}`,
    label: 'Width of the inner ring in µm',
    hint: (widthUm: number): string => `The outer ring gets the rest of the ${widthUm} µm.`,
    confirm: 'Split ring',
  },
  merge: {
    title: (ringNumber: number): string => `Merge rings ${ringNumber} and ${ringNumber + 1}?`,
    message: (innerUm: number, outerUm: number): string =>
      `${innerUm} µm and ${outerUm} µm become one ring of ${innerUm + outerUm} µm.`,
    confirm: 'Merge rings',
  },
  delete: {
    title: (ringNumber: number): string => `Delete ring ${ringNumber}?`,
    message: (widthUm: number): string =>
      `Its ${widthUm} µm are removed from the sample. For a false ring, merge instead, which keeps the width.`,
    confirm: 'Delete ring',
  },
  confirmation: {
    title: 'Save the edited rings?',
    replacesWidths: 'The edited widths replace the saved ones.',
    outdatesAnalyses: 'The sample returns to draft, and its analyses are marked outdated.',
    losesDate: 'The sample loses its date and returns to draft. Cross-date it again afterwards.',
    sapwoodChange: (count: number | null): string => {
      if (count === null) return 'The sample now ends in heartwood.';
      if (count === 0) return 'The sample now ends at the heartwood/sapwood boundary.';
      return `The sample now has ${formatCount(count, 'sapwood ring')}.`;
    },
    barkEdgeQuestion: 'The outermost ring changed. Did the last ring lie under the bark?',
    withBarkEdge: 'Save with bark edge',
    withoutBarkEdge: 'Save without bark edge',
  },
  savedToast: 'Rings saved.',
};
