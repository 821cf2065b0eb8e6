import { screen } from 'expo-router/testing-library';

import { finalizeSample } from '@/db/sample-repository';
import { findSample, requireSample } from '@/db/sample-rows';
import type { NewSample } from '@/domain/samples/sample';
import { buildWidths } from '@test/support/records';
import { createTestApp, enterText, press, pressInDialog } from '@test/support/render-app';
import { seedDatedSample, seedSample } from '@test/support/seed';

/** 100, 200, 300 µm and so on. */
const WIDTHS_UM = Array.from({ length: 40 }, (_, index) => 100 * (index + 1));

let app: Awaited<ReturnType<typeof createTestApp>>;

beforeEach(async () => {
  app = await createTestApp();
});

async function openEditor(ringIndex: number | string, overrides: Partial<NewSample> = {}) {
  const { id } = await seedSample(app.database, { widthsUm: WIDTHS_UM, ...overrides });
  await app.open(`/ring-editor?id=${id}&ringIndex=${ringIndex}`);
  return id;
}

async function changeWidth(text: string) {
  await press('Change');
  await enterText('Width in µm', text);
  await pressInDialog('Change width');
}

async function deleteRing() {
  await press('Delete');
  await pressInDialog('Delete ring');
}

async function saveRings(confirmLabel = 'Save rings') {
  await press('Save rings');
  await pressInDialog(confirmLabel);
}

async function readFirstWidths(id: string) {
  return (await requireSample(app.database, id)).widthsUm.slice(0, 4);
}

test.each([
  ['20', 'Ring 21 · 2100 µm'],
  ['999', 'Ring 40 · 4000 µm'],
  ['-1', 'Ring 1 · 100 µm'],
  ['abc', 'Ring 1 · 100 µm'],
])('ringIndex=%s selects "%s"', async (ringIndex, expectedText) => {
  await openEditor(ringIndex);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('changes the width of a pressed ring', async () => {
  const id = await openEditor(0);
  await press('Ring 3, 300 µm', 'radio');

  await changeWidth('345');
  await saveRings();

  expect(await readFirstWidths(id)).toEqual([100, 200, 345, 400]);
});

test.each(['1,000', '-5', '', '100000'])('rejects the width %j', async (text) => {
  await openEditor(0);

  await changeWidth(text);

  expect(screen.getByText('Enter a whole number from 0 to 99,999.')).toBeOnTheScreen();
});

test('inserts a missing ring before the selected ring by default', async () => {
  const id = await openEditor(1);

  await press('Insert');
  await pressInDialog('Insert ring');
  await saveRings();

  expect(await readFirstWidths(id)).toEqual([100, 0, 200, 300]);
});

test('selects a ring that was inserted after the selected ring', async () => {
  await openEditor(1);

  await press('Insert');
  await press('After ring 2', 'radio');
  await enterText('Width in µm', '40');
  await pressInDialog('Insert ring');

  expect(screen.getByText('Ring 3 · 40 µm')).toBeOnTheScreen();
});

test('splits a ring at the typed width', async () => {
  const id = await openEditor(1);

  await press('Split');
  await enterText('Width of the inner ring in µm', '80');
  await pressInDialog('Split ring');
  await saveRings();

  expect(await readFirstWidths(id)).toEqual([100, 80, 120, 300]);
});

test('merges a ring with the next', async () => {
  const id = await openEditor(1);

  await press('Merge');
  await pressInDialog('Merge rings');
  await saveRings();

  expect(await readFirstWidths(id)).toEqual([100, 500, 400, 500]);
});

test('undoes only the latest edit', async () => {
  const id = await openEditor(1);
  await deleteRing();
  await changeWidth('999');

  await press('Undo');
  await saveRings();

  expect(await readFirstWidths(id)).toEqual([100, 300, 400, 500]);
});

test('disables Merge and Delete at 30 rings', async () => {
  await openEditor(1, { widthsUm: WIDTHS_UM.slice(0, 30) });

  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('goes to a ring by its number', async () => {
  await openEditor(0);

  await press('Go to ring');
  await enterText('Ring number', '33');
  await pressInDialog('Go');

  expect(screen.getByText('Ring 33 · 3300 µm')).toBeOnTheScreen();
});

test('renders only some rows of 15,000 rings', async () => {
  await openEditor(0, { widthsUm: buildWidths(15_000) });

  expect(screen.getAllByRole('radio').length).toBeLessThan(40);
});

test('lowers the sapwood count when a sapwood ring is deleted', async () => {
  const id = await openEditor(35, { sapwoodRingCount: 10 });
  await deleteRing();

  await press('Save rings');
  expect(screen.getByText('The sample now has 9 sapwood rings.')).toBeOnTheScreen();
  await pressInDialog('Save rings');

  expect((await findSample(app.database, id))?.sapwoodRingCount).toBe(9);
});

test.each([
  ['Save with bark edge', true],
  ['Save without bark edge', false],
])('after a change of the outermost ring, "%s" sets the bark edge', async (label, barkEdge) => {
  const id = await openEditor(39, { barkEdge: !barkEdge });
  await deleteRing();

  await saveRings(label);

  expect((await findSample(app.database, id))?.barkEdge).toBe(barkEdge);
});

test('keeps the bark edge after a change of an inner ring', async () => {
  const id = await openEditor(38, { barkEdge: true });
  await deleteRing();

  await saveRings();

  expect((await findSample(app.database, id))?.barkEdge).toBe(true);
});

test('warns that a dated sample returns to draft, then shows the draft', async () => {
  await app.open(`/sample/${(await seedDatedSample(app.database)).id}`);
  await press('Edit rings');
  await deleteRing();

  await press('Save rings');
  expect(screen.getByText(/loses its date and returns to draft/)).toBeOnTheScreen();
  await pressInDialog('Save rings');

  for (const text of ['Undated', 'Draft', '139']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('saving after all edits were undone keeps the date', async () => {
  await app.open(`/ring-editor?id=${(await seedDatedSample(app.database)).id}`);
  await deleteRing();
  await press('Undo');

  await press('Save rings');

  expect(screen.getByText('1450–1589')).toBeOnTheScreen();
});

test('keeps the edits on screen and the saved widths when the save fails', async () => {
  const id = await openEditor(0);
  await changeWidth('123');
  app.database.connection.failQueries(/update "analysis_runs"/);

  await saveRings();

  expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Ring 1 · 123 µm')).toBeOnTheScreen();
  expect(await readFirstWidths(id)).toEqual([100, 200, 300, 400]);
});

test('asks before it discards edits, and saves none of them', async () => {
  const id = await openEditor(0);
  await deleteRing();

  await press('Close');
  await pressInDialog('Discard');

  expect(await readFirstWidths(id)).toEqual([100, 200, 300, 400]);
});

test('offers no operation on a finalized sample', async () => {
  const { id } = await seedDatedSample(app.database);
  await finalizeSample(app.database, id);

  await app.open(`/ring-editor?id=${id}`);

  expect(screen.getByText('This sample is finalized. Reopen it to change it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Change|Save rings/ })).toBeNull();
});
