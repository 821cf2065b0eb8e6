import * as fc from 'fast-check';
import { gunzipSync } from 'node:zlib';

import { createOwnMaster } from '@/db/own-master-repository';
import { updateProject } from '@/db/project-repository';
import { finalizeSample, updateSampleRings } from '@/db/sample-repository';
import { findSiteDating, listSiteSamples, saveSiteDating } from '@/db/site-dating-repository';
import { prepareMaster } from '@/domain/crossdating/prepare-master';
import type { Project, ProjectFields } from '@/domain/projects/project';
import { REGIONS } from '@/domain/region';
import { CONTRASTS } from '@/domain/settings';
import { createSiteDatingRequest } from '@/domain/site-dating/create-request';
import { dateSite } from '@/domain/site-dating/date-site';
import { WIDTH_UNITS } from '@/domain/units';
import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';
import { seedDatedSample, seedMasters, seedProject, seedRun, seedSample } from '@test/support/seed';

import { createInstallation, type Installation } from './installation';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('line\nfeed\r\n', '"\\', "'; drop table samples; --", '\u2028', 'Ważny 🌳'),
);

const sampleArbitrary = fc.record({
  stage: fc.constantFrom('draft', 'analyzed', 'dated', 'finalized', 'edited'),
  sampleId: textArbitrary,
  species: textArbitrary,
  siteName: textArbitrary,
  unitSource: fc.constantFrom(...WIDTH_UNITS),
  pith: fc.boolean(),
  barkEdge: fc.boolean(),
  sapwoodRingCount: fc.option(fc.nat(30)),
  widthsUm: fc.oneof(
    fc.array(fc.nat(20_000), { minLength: 30, maxLength: 200 }),
    fc.nat(2).map((width) => Array<number>(40).fill(width)),
  ),
});

const projectArbitrary = fc.record({
  fields: fc.record<ProjectFields>({
    name: textArbitrary,
    siteName: textArbitrary,
    region: fc.constantFrom(...REGIONS),
    lat: fc.option(fc.double({ min: 0.001, max: 90, noNaN: true })),
    lon: fc.option(fc.double({ min: -180, max: -0.001, noNaN: true })),
    notes: textArbitrary,
    sapwoodModelId: fc.option(fc.constant('wazny-1990')),
  }),
  archived: fc.boolean(),
  hasSiteDating: fc.boolean(),
  samples: fc.uniqueArray(sampleArbitrary, { maxLength: 4, selector: ({ sampleId }) => sampleId }),
});

const ownMasterArbitrary = fc.record({
  name: textArbitrary.filter((name) => name !== ''),
  species: fc.constantFrom('Quercus robur', 'oak', 'Huon'),
  sourceText: textArbitrary,
  firstYear: fc.integer({ min: -6000, max: 1800 }),
  indices: fc.array(fc.double({ min: 0.01, max: 900, noNaN: true }), {
    minLength: 1,
    maxLength: 60,
  }),
  hasSampleDepth: fc.boolean(),
  memberSampleIds: fc.array(fc.uuid(), { maxLength: 3 }),
});

const stateArbitrary = fc.record({
  projects: fc.array(projectArbitrary, { maxLength: 3 }),
  ownMasters: fc.array(ownMasterArbitrary, { maxLength: 2 }),
  favoriteIds: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
  settings: fc.record({
    contrast: fc.constantFrom(...CONTRASTS),
    defaultRegion: fc.constantFrom(...REGIONS),
    favoritesFirst: fc.boolean(),
    reminderOn: fc.boolean(),
    reminderTime: fc.constantFrom('00:00', '07:45', '23:59'),
  }),
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

async function seedStagedSample(
  { database }: Installation,
  projectId: string,
  { stage, widthsUm, ...metadata }: ValueOf<typeof sampleArbitrary>,
) {
  if (stage === 'draft' || stage === 'analyzed') {
    const sample = await seedSample(database, { ...metadata, projectId, widthsUm });
    if (stage === 'analyzed') await seedRun(database, sample);
    return;
  }
  const { id } = await seedDatedSample(database, { ...metadata, projectId });
  if (stage === 'finalized') await finalizeSample(database, id);
  if (stage === 'edited')
    await updateSampleRings(database, id, { widthsUm, barkEdge: false, sapwoodRingCount: null });
}

async function seedSiteDating({ database }: Installation, project: Project) {
  const masters = [buildMaster()];
  const request = createSiteDatingRequest({
    project,
    samples: await listSiteSamples(database, project.id),
    masters,
    ownMasters: [],
    excludedSampleIds: [],
    currentYear: 2027,
  });
  const monitor = { reportProgress: () => {}, isCancelled: () => false };
  const result = dateSite(request, masters.map(prepareMaster), monitor)!;
  await saveSiteDating(database, {
    projectId: project.id,
    createdAt: '2027-01-09T08:00:00.000Z',
    libraryVersion: 1,
    masterVersions: { 'eu-oak-upper-danube': 1 },
    request,
    result,
  });
  return result;
}

async function seedState(installation: Installation, state: ValueOf<typeof stateArbitrary>) {
  const { database, settingsStore, favoritesStore } = installation;
  for (const { fields, archived, hasSiteDating, samples } of state.projects) {
    const project = await seedProject(database, fields);
    await updateProject(database, project.id, { archived });
    for (const sample of samples) await seedStagedSample(installation, project.id, sample);
    if (hasSiteDating) await seedSiteDating(installation, project);
  }
  for (const { hasSampleDepth, ...fields } of state.ownMasters) {
    const sampleDepth = hasSampleDepth ? fields.indices.map((_, index) => index) : null;
    await createOwnMaster(database, {
      ...fields,
      sampleDepth,
      region: 'EU',
      lat: null,
      lon: 8.5,
      treeCount: 3,
    });
  }
  await settingsStore.saveState(state.settings);
  await favoritesStore.saveState({
    favorites: state.favoriteIds.map((masterId) => ({
      masterId,
      addedAt: '2027-01-01T00:00:00.000Z',
    })),
  });
}

test('backup then restore on an empty device is the identity', async () => {
  const property = fc.asyncProperty(stateArbitrary, async (state) => {
    const [source, target] = [await createInstallation(), await createInstallation()];
    await seedState(source, state);

    await target.restoreFile(await source.createFile());

    expect(await target.dumpState()).toEqual(await source.dumpState());
  });
  await fc.assert(property, { seed: 20270110, numRuns: 30 });
});

test('backup then restore on the same device finds no conflict and changes nothing', async () => {
  const property = fc.asyncProperty(stateArbitrary, async (state) => {
    const installation = await createInstallation();
    await seedState(installation, state);
    const previousState = await installation.dumpState();
    const bytes = await installation.createFile();

    expect((await installation.previewFile(bytes)).plan.conflicts).toEqual([]);
    await installation.restoreFile(bytes, { replacesConflicts: true });

    expect(await installation.dumpState()).toEqual(previousState);
  });
  await fc.assert(property, { seed: 20270111, numRuns: 10 });
});

test('restores a site dating with a group and an ungrouped sample', async () => {
  const [source, target] = [await createInstallation(), await createInstallation()];
  const project = await seedProject(source.database);
  const seriesList = [1, 2, 3].map((seed) =>
    buildMatchingWidths(buildMaster(), 1450, 1580 + seed, seed + 10),
  );
  for (const [index, widthsUm] of [...seriesList, buildWidths(80)].entries()) {
    await seedSample(source.database, { projectId: project.id, sampleId: `S-${index}`, widthsUm });
  }
  const { genera } = await seedSiteDating(source, project);

  await target.restoreFile(await source.createFile());

  expect([genera[0]!.groups.length, genera[0]!.ungroupedSamples.length]).toEqual([1, 1]);
  expect(await target.dumpState()).toEqual(await source.dumpState());
});

test.each([
  [false, 2],
  [true, 1],
])(
  'a later site dating with replacesConflicts %s has libraryVersion %i',
  async (replacesConflicts, expectedVersion) => {
    const installation = await createInstallation();
    const { database } = installation;
    const project = await seedProject(database);
    await seedSiteDating(installation, project);
    const bytes = await installation.createFile();
    const dating = (await findSiteDating(database, project.id))!;
    await saveSiteDating(database, {
      ...dating,
      createdAt: '2027-02-01T00:00:00.000Z',
      libraryVersion: 2,
    });

    await installation.restoreFile(bytes, { replacesConflicts });

    expect((await findSiteDating(database, project.id))?.libraryVersion).toBe(expectedVersion);
  },
);

test('restores more records than one page or one compressed chunk holds', async () => {
  const [source, target] = [await createInstallation(), await createInstallation()];
  for (let seed = 1; seed <= 60; seed++) {
    await seedRun(
      source.database,
      await seedSample(source.database, { widthsUm: buildWidths(300, seed) }),
    );
  }

  await target.restoreFile(await source.createFile());

  expect(await target.dumpState()).toEqual(await source.dumpState());
});

test('leaves the library and its sync state out of the file', async () => {
  const source = await createInstallation();
  await seedMasters(source.database);
  await source.librarySync.cacheStore.saveState({ libraryVersion: 7 });

  expect(JSON.parse(gunzipSync(await source.createFile()).toString())).toEqual({
    format: 'latewood-backup',
    formatVersion: 1,
    createdAt: '2027-01-10T12:00:00.000Z',
    recordCounts: { project: 0, sample: 0, run: 0, analysis: 0, siteDating: 0, ownMaster: 0 },
    settings: {
      contrast: 'standard',
      defaultRegion: 'EU',
      favoritesFirst: false,
      reminderOn: false,
      reminderTime: '18:00',
    },
    favorites: [],
  });
});

test('a write during a backup is not part of the file', async () => {
  const [source, target] = [await createInstallation(), await createInstallation()];
  await seedSample(source.database);

  const [bytes] = await Promise.all([source.createFile(), seedSample(source.database)]);

  expect((await target.previewFile(bytes)).plan.addedCounts).toMatchObject({
    project: 1,
    sample: 1,
  });
});
