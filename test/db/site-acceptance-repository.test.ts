import { findLatestRun } from '@/db/analysis-repository';
import { deleteProject, updateProject } from '@/db/project-repository';
import {
  deleteSample,
  finalizeSample,
  updateSampleMetadata,
  updateSampleRings,
} from '@/db/sample-repository';
import { requireSample } from '@/db/sample-rows';
import { analysisRuns } from '@/db/schema/analyses';
import { masters } from '@/db/schema/masters';
import { acceptSiteDates, saveGroupAsMaster } from '@/db/site-acceptance-repository';
import { findSiteDating, listSiteSamples, saveSiteDating } from '@/db/site-dating-repository';
import { createTestDatabase } from '@test/support/database';
import { buildWidths } from '@test/support/records';
import { seedSample } from '@test/support/seed';
import {
  FLOATING_TIMBERS,
  listEndYears,
  seedAcceptedYear,
  seedSite,
  seedSiteDating,
  SITE_TIMBERS,
} from '@test/support/seed-site';

const MASTER_FIELDS = { name: 'Granary oak', species: 'Quercus', sourceText: 'Own chronology' };

async function createDatedSite(timbers = SITE_TIMBERS) {
  const database = await createTestDatabase();
  const { projectId, ids } = await seedSite(database, timbers);
  const dating = await seedSiteDating(database, projectId);
  const group = dating.result.genera[0]!.groups[0]!;
  const acceptAll = () => acceptSiteDates(database, dating, Object.values(ids));
  return { database, projectId, ids, dating, group, acceptAll };
}

type Site = Awaited<ReturnType<typeof createDatedSite>>;

test('dates only the chosen samples', async () => {
  const { database, projectId, ids, dating } = await createDatedSite();

  await acceptSiteDates(database, dating, [ids.A!, ids.C!]);

  expect(await listEndYears(database, projectId)).toEqual([1560, null, 1589]);
});

test('accepts the remaining samples in a second step', async () => {
  const { database, projectId, ids, dating } = await createDatedSite();
  await acceptSiteDates(database, dating, [ids.A!]);

  await acceptSiteDates(database, dating, [ids.B!]);

  expect(await listEndYears(database, projectId)).toEqual([1560, 1575, null]);
});

test('gives an accepted member its own run', async () => {
  const { database, ids, acceptAll } = await createDatedSite();

  await acceptAll();

  expect(await findLatestRun(database, ids.B!)).toMatchObject({
    method: 'siteChronology',
    libraryVersion: 7,
    searchedMasterIds: ['eu-oak-upper-danube'],
    estimate: { endYear: 1575, confidence: 'high' },
  });
});

test('an accepted member can be finalized', async () => {
  const { database, ids, acceptAll } = await createDatedSite();
  await acceptAll();

  await finalizeSample(database, ids.A!);

  expect((await requireSample(database, ids.A!)).status).toBe('finalized');
});

test('records a sample outside the groups as dated alone', async () => {
  const { database, ids, acceptAll } = await createDatedSite([SITE_TIMBERS[0]!]);

  await acceptAll();

  expect((await findLatestRun(database, ids.A!))!.method).toBe('singleSample');
});

test('a write that fails midway leaves no date and no run', async () => {
  const { database, projectId, acceptAll } = await createDatedSite();
  database.connection.failQueries(/insert into "analyses"/, 2);

  await expect(acceptAll()).rejects.toThrow();

  expect(await listEndYears(database, projectId)).toEqual([null, null, null]);
  expect(await database.orm.$count(analysisRuns)).toBe(0);
});

test.each<[string, (site: Site) => Promise<unknown>]>([
  [
    'the rings of a sample were edited',
    ({ database, ids }) =>
      updateSampleRings(database, ids.B!, {
        widthsUm: buildWidths(80),
        barkEdge: false,
        sapwoodRingCount: null,
      }),
  ],
  ['a sample was deleted', ({ database, ids }) => deleteSample(database, ids.B!)],
  [
    'a sample changed its genus',
    async ({ database, ids }) =>
      updateSampleMetadata(database, ids.B!, {
        ...(await requireSample(database, ids.B!)),
        species: 'Pinus',
      }),
  ],
  [
    'a sample was dated to another year',
    ({ database, ids }) => seedAcceptedYear(database, ids.B!, 1700),
  ],
  ['a master changed', ({ database }) => database.orm.update(masters).set({ version: 2 })],
  ['a master was deleted', ({ database }) => database.orm.delete(masters)],
  [
    'the project moved',
    ({ database, projectId }) => updateProject(database, projectId, { lat: 50, lon: 8 }),
  ],
  [
    'the region changed',
    ({ database, projectId }) => updateProject(database, projectId, { region: 'NA' }),
  ],
])('refuses the dates after %s', async (_, change) => {
  const site = await createDatedSite();
  await change(site);

  const acceptance = acceptSiteDates(site.database, site.dating, [site.ids.A!]);

  await expect(acceptance).rejects.toMatchObject({ code: 'siteDatingOutdated' });
});

test('a renamed or an added sample does not outdate the result', async () => {
  const { database, projectId, ids, acceptAll } = await createDatedSite();
  await updateSampleMetadata(database, ids.A!, {
    ...(await requireSample(database, ids.A!)),
    sampleId: 'A2',
  });
  await seedSample(database, { projectId, sampleId: 'D' });

  await acceptAll();

  expect(await listEndYears(database, projectId)).toEqual([1560, 1575, 1589, null]);
});

test('never replaces a date that conflicts with the group', async () => {
  const { database, projectId, ids } = await createDatedSite();
  await seedAcceptedYear(database, ids.B!, 1700);
  const dating = await seedSiteDating(database, projectId);

  await expect(acceptSiteDates(database, dating, [ids.B!])).rejects.toThrow();

  expect(await listEndYears(database, projectId)).toEqual([null, 1700, null]);
});

test("passes a date of the user's own judgement to the engine as low confidence", async () => {
  const { database, projectId, ids } = await createDatedSite();
  await seedAcceptedYear(database, ids.A!, 1560);
  await seedAcceptedYear(database, ids.B!, 1700);

  const samples = await listSiteSamples(database, projectId);

  expect(samples.map((sample) => sample.acceptedDate)).toEqual([
    { endYear: 1560, confidence: 'high' },
    { endYear: 1700, confidence: 'low' },
    null,
  ]);
});

test('saves a dated chronology as an own master that lists its members', async () => {
  const { database, ids, dating, group } = await createDatedSite();

  const master = await saveGroupAsMaster(database, dating, group, MASTER_FIELDS);

  expect(master).toMatchObject({ origin: 'own', firstYear: 1450, lastYear: 1589 });
  expect(master.memberSampleIds).toEqual([ids.A, ids.B, ids.C]);
});

test('a master that contains a sample is not among the masters searched for it', async () => {
  const { database, projectId, ids, dating, group } = await createDatedSite();
  await saveGroupAsMaster(database, dating, group, MASTER_FIELDS);

  await acceptSiteDates(database, await seedSiteDating(database, projectId), [ids.A!]);

  expect((await findLatestRun(database, ids.A!))!.searchedMasterIds).toEqual([
    'eu-oak-upper-danube',
  ]);
});

test('refuses to save a floating chronology as a master', async () => {
  const { database, dating, group } = await createDatedSite(FLOATING_TIMBERS);

  await expect(saveGroupAsMaster(database, dating, group, MASTER_FIELDS)).rejects.toThrow(
    'reliable date',
  );
});

test('deleting the project deletes its site dating', async () => {
  const { database, projectId } = await createDatedSite();

  await deleteProject(database, projectId);

  expect(await findSiteDating(database, projectId)).toBeNull();
});

test('a failed save keeps the previous site dating', async () => {
  const { database, projectId, dating } = await createDatedSite();
  database.connection.failQueries(/insert into "site_datings"/);

  await expect(saveSiteDating(database, { ...dating, libraryVersion: 8 })).rejects.toThrow();

  expect((await findSiteDating(database, projectId))!.libraryVersion).toBe(7);
});
