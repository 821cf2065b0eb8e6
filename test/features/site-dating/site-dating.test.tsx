import { act, screen, within } from 'expo-router/testing-library';

import { deleteSample } from '@/db/sample-repository';
import { masters } from '@/db/schema/masters';
import {
  findSiteDating,
  listOwnMasterMembers,
  listUserJudgedSampleIds,
} from '@/db/site-dating-repository';
import { buildMaster } from '@test/support/records';
import {
  createTestApp,
  enterText,
  flushUpdates,
  press,
  pressInDialog,
} from '@test/support/render-app';
import { seedSample } from '@test/support/seed';
import {
  buildTimber,
  FLOATING_TIMBERS,
  listEndYears,
  seedAcceptedYear,
  seedSite,
  seedSiteDating,
  SITE_TIMBERS,
} from '@test/support/seed-site';

async function createSite(timbers = SITE_TIMBERS) {
  const app = await createTestApp();
  const { projectId, ids } = await seedSite(app.database, timbers);
  return { ...app, projectId, ids, openSite: () => app.open(`/site-dating/${projectId}`) };
}

type Site = Awaited<ReturnType<typeof createSite>>;

/** The engine starts only once the returned function is called. */
function pauseRunner({ services: { analysisRunner } }: Site) {
  const { dateSite } = analysisRunner;
  const { promise, resolve } = Promise.withResolvers<void>();
  analysisRunner.dateSite = (...runArguments) => promise.then(() => dateSite(...runArguments));
  return async () => {
    await act(async () => resolve());
    await flushUpdates();
  };
}

/** A group that only a date of the user's own judgement anchors: F2 is a possible 1720. */
async function createWeaklyAnchoredSite() {
  const site = await createSite(FLOATING_TIMBERS);
  await seedAcceptedYear(site.database, site.ids.F1!, 1700);
  return site;
}

test('dates the samples on opening, and says which masters it searched', async () => {
  const site = await createSite();

  await site.openSite();

  expect(await screen.findByText('Reliable date')).toBeOnTheScreen();
  expect(screen.getByText('3 samples · 1 master in Europe')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bar diagram: 3 timbers, 1450–1589')).toBeOnTheScreen();
  expect(await listEndYears(site.database, site.projectId)).toEqual([null, null, null]);
});

test('accepts the reliable dates that stay selected', async () => {
  const site = await createSite();
  await site.openSite();

  await press('Accept the date of B', 'checkbox');
  await press('Accept 2 dates');

  expect(await screen.findByText('2 dates accepted.')).toBeOnTheScreen();
  expect(await listEndYears(site.database, site.projectId)).toEqual([1560, null, 1589]);
  expect(site.device.hapticCount).toBe(1);
});

test('a possible date is not selected by default', async () => {
  const site = await createWeaklyAnchoredSite();

  await site.openSite();

  expect(await screen.findByRole('checkbox', { name: 'Accept the date of F2' })).not.toBeChecked();
  expect(screen.queryByText('Save as my master')).toBeNull();
});

test("a possible date is accepted after a confirmation, as the user's judgement", async () => {
  const site = await createWeaklyAnchoredSite();
  await site.openSite();

  await press('Accept the date of F2', 'checkbox');
  await press('Accept 1 date');
  expect(await listEndYears(site.database, site.projectId)).toEqual([1700, null]);
  await pressInDialog('Accept 1 date');

  expect(await listEndYears(site.database, site.projectId)).toEqual([1700, 1720]);
  expect(await listUserJudgedSampleIds(site.database, site.projectId)).toContain(site.ids.F2);
});

test('shows a conflict and offers no way to overwrite the date', async () => {
  const site = await createSite();
  await seedAcceptedYear(site.database, site.ids.B!, 1700);

  await site.openSite();

  expect(
    await screen.findByText(/^B is dated to 1700 but fits the group at 1575\./),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Accept the date of B' })).toBeNull();
});

test('the details of a timber in conflict lead with its accepted year', async () => {
  const site = await createSite();
  await seedAcceptedYear(site.database, site.ids.B!, 1700);
  await site.openSite();

  await press(/^B\./);

  const dialog = within(screen.getByTestId('dialog'));
  expect(dialog.getByText('1700')).toBeOnTheScreen();
  expect(dialog.queryByText(/^Felled 1575/)).toBeNull();
});

test('the details of a timber with a ring error still state its conflict', async () => {
  const { widthsUm } = buildTimber('D', 1440, 1580);
  const site = await createSite([
    ...SITE_TIMBERS,
    { sampleId: 'D', widthsUm: widthsUm!.toSpliced(100, 1) },
  ]);
  await seedAcceptedYear(site.database, site.ids.D!, 1579);
  await site.openSite();

  await press(/^D\./);

  const dialog = within(screen.getByTestId('dialog'));
  expect(dialog.getByText(/^A ring may be missing near/)).toBeOnTheScreen();
  expect(dialog.getByText('Accepted 1579, but fits at 1580')).toBeOnTheScreen();
});

test('removes a member from its group and puts it back', async () => {
  const site = await createSite();
  await site.openSite();

  await press(/^C\./);
  await pressInDialog('Remove from group');
  expect(await screen.findByLabelText('Bar diagram: 2 timbers, 1450–1575')).toBeOnTheScreen();
  await press(/^C\..*Removed by you/);
  await pressInDialog('Put back');

  expect(await screen.findByLabelText('Bar diagram: 3 timbers, 1450–1589')).toBeOnTheScreen();
});

test('shows a stored floating group again without a new run', async () => {
  const site = await createSite(FLOATING_TIMBERS);
  await seedSiteDating(site.database, site.projectId);
  pauseRunner(site);

  await site.openSite();

  expect(
    await screen.findByLabelText('Bar diagram: 2 timbers, relative years 1–120'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept dates' })).toBeDisabled();
});

test('lists the t-values between the samples', async () => {
  const site = await createSite();
  await site.openSite();

  await press('t-values', 'radio');

  expect(screen.getByLabelText(/^A, t [\d.]+ with B, t [\d.]+ with C$/)).toBeOnTheScreen();
});

test('says that a genus has no masters', async () => {
  const site = await createSite(SITE_TIMBERS.map((timber) => ({ ...timber, species: 'Pinus' })));

  await site.openSite();

  expect(await screen.findByLabelText(/^Bar diagram: 3 timbers, relative years/)).toBeOnTheScreen();
  expect(screen.getByText(/has no master of this genus/)).toBeOnTheScreen();
});

test('a sample deleted during the run makes the result outdated', async () => {
  const site = await createSite();
  const resumeRunner = pauseRunner(site);
  await site.openSite();
  await screen.findByRole('progressbar');

  await act(() => deleteSample(site.database, site.ids.B!));
  await resumeRunner();

  expect(await screen.findByText('This result is outdated')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
});

test('an outdated result calls no date reliable', async () => {
  const site = await createSite();
  await seedSiteDating(site.database, site.projectId);
  await deleteSample(site.database, site.ids.B!);
  await site.openSite();

  await press(/^A\. Outdated result/);

  expect(screen.queryByText('Reliable date')).toBeNull();
});

test('a selected possible date is deselected when a new run proposes another year', async () => {
  const site = await createWeaklyAnchoredSite();
  await site.openSite();
  await press('Accept the date of F2', 'checkbox');
  await act(() => seedAcceptedYear(site.database, site.ids.F1!, 1710));
  await flushUpdates();

  await press('Date all samples again');

  expect(await screen.findByRole('checkbox', { name: 'Accept the date of F2' })).not.toBeChecked();
});

test('offers a new run for a sample that was added since', async () => {
  const site = await createSite();
  await seedSiteDating(site.database, site.projectId);
  await seedSample(site.database, { ...buildTimber('D', 1500, 1600), projectId: site.projectId });
  await site.openSite();

  await press('Date all samples');

  expect(await screen.findByRole('button', { name: 'Accept 4 dates' })).toBeOnTheScreen();
});

test('a cancelled run stores nothing', async () => {
  const site = await createSite();
  const resumeRunner = pauseRunner(site);
  await site.openSite();

  await press('Cancel');
  await resumeRunner();

  expect(await screen.findByRole('button', { name: 'Date all samples' })).toBeOnTheScreen();
  expect(await findSiteDating(site.database, site.projectId)).toBeNull();
});

test('a failed run is reported and keeps the previous result', async () => {
  const site = await createSite();
  await seedSiteDating(site.database, site.projectId);
  site.services.analysisRunner.dateSite = () => Promise.reject(new Error('out of memory'));
  await site.openSite();

  await press('Date all samples again');

  expect(await screen.findByText(/^The samples could not be dated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept 3 dates' })).toBeOnTheScreen();
});

test('a write that fails midway through accepting is reported', async () => {
  const site = await createSite();
  await site.openSite();
  site.database.connection.failQueries(/insert into "analysis_runs"/, 2);

  await press('Accept 3 dates');

  expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(await listEndYears(site.database, site.projectId)).toEqual([null, null, null]);
});

test('saves the chronology as an own master under the entered name', async () => {
  const site = await createSite();
  await site.openSite();

  await press('Save as my master');
  await enterText('Name', ' Roof oak ');
  await pressInDialog('Save');

  expect(await screen.findByText('Saved as my master')).toBeOnTheScreen();
  expect(await listOwnMasterMembers(site.database)).toMatchObject([{ name: 'Roof oak' }]);
});

test.each([
  [' ', 'Enter a name.'],
  ['x'.repeat(81), 'Use 80 characters or fewer.'],
])('refuses the master name "%s"', async (name, expectedError) => {
  const site = await createSite();
  await site.openSite();

  await press('Save as my master');
  await enterText('Name', name);
  await pressInDialog('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('starts once the missing library has been downloaded', async () => {
  const site = await createSite();
  await site.database.orm.delete(masters);
  await site.openSite();
  await screen.findByText('Library not downloaded; connect once to fetch masters.');
  site.device.serverMasters = [buildMaster()];

  await press('Refresh library');

  expect(await screen.findByRole('button', { name: 'Accept 3 dates' })).toBeOnTheScreen();
});

test('asks for a second sample', async () => {
  const site = await createSite(SITE_TIMBERS.slice(0, 1));

  await site.openSite();

  expect(await screen.findByText('At least two samples are needed')).toBeOnTheScreen();
});
