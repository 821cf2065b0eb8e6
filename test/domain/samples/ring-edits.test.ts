import {
  applyRingEdit,
  canEditRing,
  type RingDraft,
  type RingEdit,
} from '@/domain/samples/ring-edits';

/** Widths of 100, 200, 300 µm and so on. */
function buildDraft(sapwoodRingCount: number | null = null, ringCount = 40): RingDraft {
  const widthsUm = Array.from({ length: ringCount }, (_, index) => 100 * (index + 1));
  return { widthsUm, sapwoodRingCount, isOutermostRingChanged: false };
}

const EDITS = {
  change: { kind: 'change', widthUm: 250 },
  insertBefore: { kind: 'insert', side: 'before', widthUm: 0 },
  insertAfter: { kind: 'insert', side: 'after', widthUm: 50 },
  split: { kind: 'split', widthUm: 80 },
  merge: { kind: 'merge' },
  delete: { kind: 'delete' },
} satisfies Record<string, RingEdit>;

test.each([
  ['change', [100, 250, 300, 400]],
  ['insertBefore', [100, 0, 200, 300, 400]],
  ['insertAfter', [100, 200, 50, 300, 400]],
  ['split', [100, 80, 120, 300, 400]],
  ['merge', [100, 500, 400]],
  ['delete', [100, 300, 400]],
] as const)('%s at the second ring changes no other ring', (name, expectedWidths) => {
  const { widthsUm } = applyRingEdit(buildDraft(), 1, EDITS[name]);

  expect(widthsUm).toEqual([...expectedWidths, ...buildDraft().widthsUm.slice(4)]);
});

test('an edit does not mutate its input', () => {
  const draft = buildDraft(10);

  applyRingEdit(draft, 35, EDITS.delete);

  expect(draft).toEqual(buildDraft(10));
});

// With 10 sapwood rings of 40, index 30 is the first sapwood ring.
test.each([
  ['change', 35, 10, 10],
  ['split', 35, 10, 11],
  ['split', 29, 10, 10],
  ['insertBefore', 30, 10, 11],
  ['insertAfter', 29, 10, 10],
  ['delete', 30, 10, 9],
  ['delete', 29, 10, 10],
  ['merge', 30, 10, 9],
  ['merge', 29, 10, 10],
  ['delete', 0, 40, 39],
  ['delete', 39, 1, 0],
  ['delete', 39, 0, null],
  ['delete', 38, 0, 0],
  ['merge', 38, 0, 0],
  ['split', 39, null, null],
] as const)('%s at index %i turns %j sapwood rings into %j', (name, ringIndex, count, expected) => {
  expect(applyRingEdit(buildDraft(count), ringIndex, EDITS[name]).sapwoodRingCount).toBe(expected);
});

test.each([
  ['change', 39, true],
  ['delete', 39, true],
  ['split', 39, true],
  ['insertAfter', 39, true],
  ['merge', 38, true],
  ['insertBefore', 39, false],
  ['insertAfter', 38, false],
  ['delete', 38, false],
] as const)('%s at index %i of 40 changes the outermost ring: %j', (name, ringIndex, expected) => {
  expect(applyRingEdit(buildDraft(), ringIndex, EDITS[name]).isOutermostRingChanged).toBe(expected);
});

test('a later edit keeps the record that the outermost ring changed', () => {
  const draft = applyRingEdit(buildDraft(), 39, EDITS.delete);

  expect(applyRingEdit(draft, 0, EDITS.change).isOutermostRingChanged).toBe(true);
});

test.each([
  ['delete', 0, 30],
  ['merge', 0, 30],
  ['merge', 39, 40],
  ['insert', 0, 15_000],
  ['split', 0, 15_000],
  ['change', 40, 40],
] as const)('cannot %s at index %i of %i rings', (kind, ringIndex, ringCount) => {
  expect(canEditRing(buildDraft(null, ringCount), ringIndex, kind)).toBe(false);
});

test('cannot split a missing ring', () => {
  expect(canEditRing(applyRingEdit(buildDraft(), 0, EDITS.insertBefore), 0, 'split')).toBe(false);
});

test('refuses an edit that is not allowed', () => {
  expect(() => applyRingEdit(buildDraft(null, 30), 0, EDITS.delete)).toThrow(
    'cannot delete at ringIndex 0 of 30 rings',
  );
});

test.each([0, 200])('refuses to split a ring of 200 µm at %i µm', (widthUm) => {
  expect(() => applyRingEdit(buildDraft(), 1, { kind: 'split', widthUm })).toThrow(
    `widthUm must be from 1 to 199, got ${widthUm}`,
  );
});
