import { screen } from 'expo-router/testing-library';

import { updateProject } from '@/db/project-repository';
import { finalizeSample, updateSampleRings } from '@/db/sample-repository';
import { masters } from '@/db/schema/masters';
import { buildWidths } from '@test/support/records';
import { createTestApp, enterText, press, selectOption } from '@test/support/render-app';
import { seedDatedSample, seedRun, seedSample } from '@test/support/seed';

const getSampleIds = () =>
  screen.queryAllByText(/^(OAK|PINE)-\d$/).map((element) => element.props.children);

/** OAK-1 and PINE-1 are finalized; OAK-2, the second oldest, is dated. */
async function createAppWithThreeAnalyses() {
  const app = await createTestApp();
  jest.useFakeTimers();
  const firstOak = await seedDatedSample(app.database, { sampleId: 'OAK-1' });
  jest.advanceTimersByTime(1000);
  await seedDatedSample(app.database, { sampleId: 'OAK-2', siteName: 'Öland church' });
  jest.advanceTimersByTime(1000);
  const pine = await seedDatedSample(app.database, { sampleId: 'PINE-1', species: 'Pinus' });
  await finalizeSample(app.database, firstOak.id);
  await finalizeSample(app.database, pine.id);
  return { ...app, firstOak, pine };
}

test('acceptance 9: species and status filters combine', async () => {
  await (await createAppWithThreeAnalyses()).open('/archive');

  await selectOption('Species', 'Quercus');
  await selectOption('Status', 'finalized');

  expect(getSampleIds()).toEqual(['OAK-1']);
});

test('filters by site', async () => {
  await (await createAppWithThreeAnalyses()).open('/archive');

  await selectOption('Site', 'oland church');

  expect(getSampleIds()).toEqual(['OAK-2']);
});

test('reverses the date order', async () => {
  await (await createAppWithThreeAnalyses()).open('/archive');

  await press('Newest first');

  expect(getSampleIds()).toEqual(['OAK-1', 'OAK-2', 'PINE-1']);
});

test('says when no analysis matches', async () => {
  await (await createAppWithThreeAnalyses()).open('/archive');

  await enterText('Sample ID starts with', 'AK');

  expect(screen.getByText('No analyses match.')).toBeOnTheScreen();
});

test('Clear filters lists every analysis again, newest first', async () => {
  await (await createAppWithThreeAnalyses()).open('/archive');
  await enterText('Sample ID starts with', 'elm');

  await press('Clear filters');

  expect(getSampleIds()).toEqual(['PINE-1', 'OAK-2', 'OAK-1']);
});

test('the Finalized counter opens the finalized analyses', async () => {
  await (await createAppWithThreeAnalyses()).open('/');

  await press('Finalized: 2');

  expect(getSampleIds()).toEqual(['PINE-1', 'OAK-1']);
});

test('the Projects counter opens the analyses of active projects', async () => {
  const app = await createAppWithThreeAnalyses();
  await updateProject(app.database, app.pine.projectId, { archived: true });
  await app.open('/');

  await press('Projects: 2');

  expect(getSampleIds()).toEqual(['OAK-2', 'OAK-1']);
});

test('a filter from the Dashboard can be removed', async () => {
  await (await createAppWithThreeAnalyses()).open('/archive?filter=finalized');

  await press('Remove filter Finalized');

  expect(getSampleIds()).toEqual(['PINE-1', 'OAK-2', 'OAK-1']);
});

test('a row reopens its results', async () => {
  const app = await createAppWithThreeAnalyses();
  const view = await app.open('/archive');

  await press(/OAK-1/);

  expect(view.getPathname()).toBe(`/run/${app.firstOak.runId}`);
});

test('keeps an analysis whose master is retired, and says so', async () => {
  const app = await createTestApp();
  await seedDatedSample(app.database);
  await app.database.orm.update(masters).set({ retired: true });

  await app.open('/archive');

  expect(screen.getByText('Upper Danube oak · master retired')).toBeOnTheScreen();
});

test('shows no year for a run without a reliable date', async () => {
  const app = await createTestApp();
  await seedRun(app.database, await seedSample(app.database, { widthsUm: buildWidths(140) }));

  await app.open('/archive');

  expect(screen.getByRole('button', { name: /S-01/ })).toHaveTextContent(
    /No reliable dateUpper Danube oak/,
  );
});

test('marks an analysis as outdated after a width edit', async () => {
  const app = await createTestApp();
  const { id } = await seedDatedSample(app.database);
  const changes = { widthsUm: buildWidths(60), barkEdge: false, sapwoodRingCount: null };
  await updateSampleRings(app.database, id, changes);

  await app.open('/archive');

  expect(screen.getByText(/^Outdated/)).toBeOnTheScreen();
});

test('withdraws a reliable date whose supporting master has changed', async () => {
  const app = await createTestApp();
  await seedRun(app.database, await seedSample(app.database));
  await app.database.orm.update(masters).set({ version: 2 });

  await app.open('/archive');

  expect(screen.getByText('Outdated: a supporting master has changed')).toBeOnTheScreen();
  expect(screen.queryByText('1589')).toBeNull();
});
