import {
  acceptDate,
  findAnalysis,
  findRun,
  insertAnalysis,
  listRunAnalyses,
} from '@/db/analysis-repository';
import { findMaster } from '@/db/master-repository';
import { createOwnMaster, updateOwnMaster } from '@/db/own-master-repository';
import { findProject, updateProject } from '@/db/project-repository';
import { finalizeSample, listSampleIds, updateSampleRings } from '@/db/sample-repository';
import { requireSample } from '@/db/sample-rows';
import { buildBackupFile, buildProjectEntry, buildSampleEntry } from '@test/support/backup-files';
import { buildWidths } from '@test/support/records';
import { seedDatedSample, seedMasters, seedRun, seedSample } from '@test/support/seed';

import { createInstallation, type Installation } from './installation';

const NEW_RINGS = { widthsUm: buildWidths(60), barkEdge: false, sapwoodRingCount: null };

const createFavorite = (masterId: string) => ({ masterId, addedAt: '2027-01-01T00:00:00.000Z' });

/** Two devices with the same sample, dated 1450–1589. The tablet makes the backups. */
async function createSynchronizedPair() {
  const [tablet, phone] = [await createInstallation(), await createInstallation()];
  const sample = await seedDatedSample(tablet.database);
  await phone.restoreFile(await tablet.createFile());
  await seedMasters(phone.database);
  return { tablet, phone, ...sample };
}

async function editAndAnalyze({ database }: Installation, id: string) {
  await updateSampleRings(database, id, NEW_RINGS);
  return (await seedRun(database, await requireSample(database, id))).run;
}

describe('a sample that differs on the two sides', () => {
  test('is listed as a conflict with its newer side', async () => {
    const installation = await createInstallation();
    await installation.restoreFile(buildBackupFile([buildProjectEntry(), buildSampleEntry()]));
    const editedEntry = buildSampleEntry({ pith: true, updatedAt: '2027-02-01T00:00:00.000Z' });

    const { plan } = await installation.previewFile(
      buildBackupFile([buildProjectEntry(), editedEntry]),
    );

    expect(plan.conflicts).toEqual([
      {
        type: 'sample',
        id: 'sample-1',
        name: 'S-01',
        projectName: 'Granary roof',
        newerSide: 'backup',
        isLocked: false,
      },
    ]);
  });

  test('keeps its date by default, and gains the run of the other widths as outdated', async () => {
    const { tablet, phone, id, runId } = await createSynchronizedPair();
    const tabletRun = await editAndAnalyze(tablet, id);

    await phone.restoreFile(await tablet.createFile());

    expect(await requireSample(phone.database, id)).toMatchObject({
      status: 'dated',
      datedEndYear: 1589,
      ringCount: 140,
    });
    expect(await findRun(phone.database, runId)).toMatchObject({ outdated: false });
    expect(await findRun(phone.database, tabletRun.id)).toMatchObject({ outdated: true });
  });

  test("takes the backup's date on request, and keeps its own run as outdated", async () => {
    const { tablet, phone, id, runId } = await createSynchronizedPair();
    const phoneRun = await editAndAnalyze(phone, id);

    await phone.restoreFile(await tablet.createFile(), { replacesConflicts: true });

    expect(await requireSample(phone.database, id)).toMatchObject({
      status: 'dated',
      datedEndYear: 1589,
      ringCount: 140,
    });
    expect(await findRun(phone.database, runId)).toMatchObject({ outdated: false });
    expect(await findRun(phone.database, phoneRun.id)).toMatchObject({ outdated: true });
  });

  test.each([
    [false, 1700],
    [true, 1589],
  ])('has matching evidence when replacesConflicts is %s', async (replacesConflicts, endYear) => {
    const { tablet, phone, id, analysisId } = await createSynchronizedPair();
    await acceptDate(phone.database, analysisId, 1700);

    await phone.restoreFile(await tablet.createFile(), { replacesConflicts });

    expect((await requireSample(phone.database, id)).datedEndYear).toBe(endYear);
    expect((await findAnalysis(phone.database, analysisId))?.acceptance?.candidate.endYear).toBe(
      endYear,
    );
  });

  test('is never replaced while it is finalized on the device', async () => {
    const { tablet, phone, id } = await createSynchronizedPair();
    await finalizeSample(phone.database, id);
    await updateSampleRings(tablet.database, id, NEW_RINGS);
    const previousState = await phone.dumpState();

    await phone.restoreFile(await tablet.createFile(), { replacesConflicts: true });

    expect(await phone.dumpState()).toEqual(previousState);
  });

  test('becomes analyzed when it was a draft and gains a run of its widths', async () => {
    const [tablet, phone] = [await createInstallation(), await createInstallation()];
    const sample = await seedSample(tablet.database);
    await phone.restoreFile(await tablet.createFile());
    await seedRun(tablet.database, sample);

    await phone.restoreFile(await tablet.createFile());

    expect((await requireSample(phone.database, sample.id)).status).toBe('analyzed');
  });
});

test('keeps the analyses that both sides appended to one run', async () => {
  const { tablet, phone, runId } = await createSynchronizedPair();
  const match = { masterId: 'eu-oak-upper-danube', candidates: [], distanceKm: null };
  for (const { database } of [tablet, phone]) {
    await insertAnalysis(database, (await findRun(database, runId))!, match, 1);
  }

  await phone.restoreFile(await tablet.createFile());

  expect((await listRunAnalyses(phone.database, runId)).map(({ rank }) => rank)).toEqual([0, 1, 2]);
});

describe('a sample ID that another sample of the project has', () => {
  async function createCollision() {
    const pair = await createSynchronizedPair();
    const { tablet, phone, projectId } = pair;
    await seedSample(phone.database, { projectId, sampleId: 'S-02' });
    await seedSample(tablet.database, { projectId, sampleId: 'S-02' });
    await seedSample(tablet.database, { projectId, sampleId: 'S-02 (2)' });
    return { ...pair, bytes: await tablet.createFile() };
  }

  test('gets the first number that neither side uses', async () => {
    const { phone, projectId, bytes } = await createCollision();

    await phone.restoreFile(bytes);

    expect(await listSampleIds(phone.database, projectId)).toEqual([
      'S-01',
      'S-02',
      'S-02 (2)',
      'S-02 (3)',
    ]);
  });

  test('is not added again by a second restore', async () => {
    const { phone, bytes } = await createCollision();
    await phone.restoreFile(bytes);
    const previousState = await phone.dumpState();

    await phone.restoreFile(bytes, { replacesConflicts: true });

    expect(await phone.dumpState()).toEqual(previousState);
  });
});

test.each([
  [false, 'Phone notes'],
  [true, 'Tablet notes'],
])(
  'a project with replacesConflicts %s has "%s" and its samples',
  async (replacesConflicts, notes) => {
    const { tablet, phone, projectId } = await createSynchronizedPair();
    await updateProject(tablet.database, projectId, { notes: 'Tablet notes' });
    await updateProject(phone.database, projectId, { notes: 'Phone notes' });
    await seedSample(phone.database, { projectId, sampleId: 'S-02' });

    await phone.restoreFile(await tablet.createFile(), { replacesConflicts });

    expect((await findProject(phone.database, projectId))?.notes).toBe(notes);
    expect(await listSampleIds(phone.database, projectId)).toEqual(['S-01', 'S-02']);
  },
);

test('replaces an edited own master on request', async () => {
  const installation = await createInstallation();
  const { database } = installation;
  const metadata = {
    name: 'Lab oak',
    species: 'oak',
    region: 'EU',
    sourceText: '',
    lat: null,
    lon: null,
    firstYear: 1500,
  } as const;
  const { id } = await createOwnMaster(database, {
    ...metadata,
    indices: [90, 110],
    sampleDepth: null,
    treeCount: 2,
    memberSampleIds: [],
  });
  const bytes = await installation.createFile();
  await updateOwnMaster(database, id, { ...metadata, firstYear: 1600 });

  await installation.restoreFile(bytes, { replacesConflicts: true });

  expect(await findMaster(database, id)).toMatchObject({ firstYear: 1500, lastYear: 1501 });
});

describe('settings and favorites', () => {
  const bytes = buildBackupFile([buildProjectEntry(), buildSampleEntry()], {
    settings: { contrast: 'high', reminderOn: true },
    favorites: [createFavorite('both'), createFavorite('backup')],
  });

  test('keeps the favorites of both sides', async () => {
    const { favoritesStore, restoreFile } = await createInstallation();
    await favoritesStore.saveState({
      favorites: [createFavorite('device'), createFavorite('both')],
    });

    await restoreFile(bytes);

    expect(favoritesStore.getState().favorites.map(({ masterId }) => masterId)).toEqual([
      'device',
      'both',
      'backup',
    ]);
  });

  test("keeps the device's settings on request", async () => {
    const { settingsStore, restoreFile } = await createInstallation();

    await restoreFile(bytes, { restoresSettings: false });

    expect(settingsStore.getState().contrast).toBe('standard');
  });

  test('leaves the reminder off without the notification permission', async () => {
    const { device, settingsStore, restoreFile } = await createInstallation();
    device.allowsNotifications = false;

    expect(await restoreFile(bytes)).toBe('reminderDenied');
    expect(settingsStore.getState()).toMatchObject({ contrast: 'high', reminderOn: false });
  });

  test('a failed settings write leaves the records and favorites as they were', async () => {
    const { services, restoreFile, dumpState } = await createInstallation();
    const previousState = await dumpState();
    const { setItem } = services.keyValueStorage;
    services.keyValueStorage.setItem = (key, value) =>
      key === 'settings' ? Promise.reject(new Error('disk is full')) : setItem(key, value);

    await expect(restoreFile(bytes)).rejects.toThrow('disk is full');

    expect(await dumpState()).toEqual(previousState);
  });

  test('stores no settings or favorites before the records are committed', async () => {
    const { database, device, restoreFile } = await createInstallation();
    const { executeScript } = database.connection;
    let storedTextAtCommit: string | null = null;
    database.connection.executeScript = (sql) => {
      if (sql === 'COMMIT') storedTextAtCommit = [...device.storedItems.values()].join();
      return executeScript(sql);
    };

    await restoreFile(bytes);

    expect(storedTextAtCommit).not.toMatch(/"high"|"backup"/);
  });

  test('a second restore completes one whose storage failed after the commit', async () => {
    const uninterrupted = await createInstallation();
    await uninterrupted.restoreFile(bytes);
    const { database, services, restoreFile, dumpState } = await createInstallation();
    const { setItem } = services.keyValueStorage;
    const unsubscribe = database.subscribe(() => {
      services.keyValueStorage.setItem = () => Promise.reject(new Error('disk is full'));
    });
    expect(await restoreFile(bytes)).toBe('preferencesFailed');
    unsubscribe();
    services.keyValueStorage.setItem = setItem;

    await restoreFile(bytes);

    expect(await dumpState()).toEqual(await uninterrupted.dumpState());
  });
});

test('a write that fails midway leaves the earlier state whole', async () => {
  const { tablet, phone, id } = await createSynchronizedPair();
  await editAndAnalyze(tablet, id);
  await tablet.settingsStore.saveState({ contrast: 'high' });
  const previousState = await phone.dumpState();
  phone.database.connection.failQueries(/^update "analysis_runs"/);

  await expect(
    phone.restoreFile(await tablet.createFile(), { replacesConflicts: true }),
  ).rejects.toThrow('Failed query');

  expect(await phone.dumpState()).toEqual(previousState);
});
