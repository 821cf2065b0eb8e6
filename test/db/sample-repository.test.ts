import { findRun } from '@/db/analysis-repository';
import {
  countUnfinishedSamples,
  createSamples,
  deleteSample,
  finalizeSample,
  listProjectSamples,
  reopenSample,
  updateSampleMetadata,
  updateSampleRings,
} from '@/db/sample-repository';
import { findSample, requireSample } from '@/db/sample-rows';
import { analyses } from '@/db/schema/analyses';
import type { SampleStatus } from '@/domain/samples/sample';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { buildNewSample, buildWidths } from '@test/support/records';
import { seedDatedSample, seedProject, seedRun, seedSample } from '@test/support/seed';

const RING_CHANGES = { widthsUm: buildWidths(41), barkEdge: true, sapwoodRingCount: 9 };
const { widthsUm: SEEDED_WIDTHS, unitSource, ...METADATA } = buildNewSample();

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function seedWithStatus(status: SampleStatus) {
  if (status === 'draft' || status === 'analyzed') {
    const sample = await seedSample(database);
    if (status === 'analyzed') await seedRun(database, sample);
    return sample.id;
  }
  const { id } = await seedDatedSample(database);
  if (status === 'finalized') await finalizeSample(database, id);
  return id;
}

function buildNewSamples(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildNewSample({ sampleId: `S-${String(count - index).padStart(3, '0')}` }),
  );
}

describe('creating samples', () => {
  test('stores an undated draft', async () => {
    const { id } = await seedSample(database);

    expect(await findSample(database, id)).toMatchObject({
      status: 'draft',
      ringCount: 140,
      datedEndYear: null,
    });
  });

  test.each([
    ['tooFewRings', { widthsUm: buildWidths(29) }],
    ['invalidWidths', { widthsUm: buildWidths(15_001) }],
    ['invalidWidths', { widthsUm: [...buildWidths(30), -1] }],
    ['invalidWidths', { widthsUm: [...buildWidths(30), 1.5] }],
    ['invalidSapwoodRingCount', { sapwoodRingCount: 141 }],
  ])('refuses an invalid sample with %s', async (code, overrides) => {
    await expect(seedSample(database, overrides)).rejects.toMatchObject({ code });
  });

  test('accepts 30 rings with a missing ring among them', async () => {
    const sample = await seedSample(database, { widthsUm: [0, ...buildWidths(29)] });

    expect(sample.widthsUm[0]).toBe(0);
  });

  test('refuses a sample ID that the project uses', async () => {
    const { projectId } = await seedSample(database);

    await expect(seedSample(database, { projectId })).rejects.toMatchObject({
      code: 'duplicateSampleId',
    });
  });

  test('accepts a sample ID that another project uses', async () => {
    await seedSample(database);

    expect((await seedSample(database)).sampleId).toBe('S-01');
  });

  test('saves nothing when a later batch fails', async () => {
    const { id } = await seedProject(database);
    database.connection.failQueries(/insert into "samples"/, 1);

    await expect(createSamples(database, id, buildNewSamples(150))).rejects.toThrow('Failed query');

    expect(await listProjectSamples(database, id)).toEqual([]);
  });
});

test('lists the samples of a project by sample ID across batches', async () => {
  const { id } = await seedProject(database);
  const newSamples = buildNewSamples(250);
  await createSamples(database, id, newSamples);

  const samples = await listProjectSamples(database, id);

  expect(samples.map(({ sampleId }) => sampleId)).toEqual(
    newSamples.map(({ sampleId }) => sampleId).reverse(),
  );
});

describe('status transitions', () => {
  test.each([
    ['draft', 'analyzed'],
    ['analyzed', 'analyzed'],
    ['dated', 'dated'],
  ] as const)('a run makes a %s sample %s', async (status, expectedStatus) => {
    const id = await seedWithStatus(status);

    await seedRun(database, await requireSample(database, id));

    expect((await findSample(database, id))?.status).toBe(expectedStatus);
  });

  test.each(['dated', 'finalized'] as const)(
    'a %s sample has the accepted span',
    async (status) => {
      expect(await findSample(database, await seedWithStatus(status))).toMatchObject({
        status,
        datedStartYear: 1450,
        datedEndYear: 1589,
      });
    },
  );

  test.each(['draft', 'analyzed', 'finalized'] as const)(
    'refuses to finalize a %s sample',
    async (status) => {
      await expect(finalizeSample(database, await seedWithStatus(status))).rejects.toMatchObject({
        code: 'sampleNotDated',
      });
    },
  );

  test('reopening returns a finalized sample to dated', async () => {
    const id = await seedWithStatus('finalized');

    await reopenSample(database, id);

    expect(await findSample(database, id)).toMatchObject({ status: 'dated', datedEndYear: 1589 });
  });

  test.each(['draft', 'analyzed', 'dated'] as const)(
    'refuses to reopen a %s sample',
    async (status) => {
      await expect(reopenSample(database, await seedWithStatus(status))).rejects.toMatchObject({
        code: 'sampleNotFinalized',
      });
    },
  );

  test.each([
    ['a metadata edit', (id: string) => updateSampleMetadata(database, id, METADATA)],
    ['a ring edit', (id: string) => updateSampleRings(database, id, RING_CHANGES)],
    ['a run', async (id: string) => seedRun(database, await requireSample(database, id))],
    ['deletion', (id: string) => deleteSample(database, id)],
  ])('a finalized sample refuses %s', async (_, changeSample) => {
    await expect(changeSample(await seedWithStatus('finalized'))).rejects.toMatchObject({
      code: 'sampleFinalized',
    });
  });

  test.each([
    ['draft', 0],
    ['analyzed', 1],
    ['dated', 1],
    ['finalized', 0],
  ] as const)('a %s sample counts as %i unfinished', async (status, expectedCount) => {
    await seedWithStatus(status);

    expect(await countUnfinishedSamples(database)).toBe(expectedCount);
  });
});

describe('editing metadata', () => {
  test('keeps the date', async () => {
    const id = await seedWithStatus('dated');

    await updateSampleMetadata(database, id, { ...METADATA, siteName: 'Toruń' });

    expect(await findSample(database, id)).toMatchObject({ siteName: 'Toruń', datedEndYear: 1589 });
  });

  test('refuses the ID of another sample in the project', async () => {
    const { projectId } = await seedSample(database);
    const { id } = await seedSample(database, { projectId, sampleId: 'S-02' });

    await expect(updateSampleMetadata(database, id, METADATA)).rejects.toMatchObject({
      code: 'duplicateSampleId',
    });
  });
});

describe('editing rings', () => {
  test('resets a dated sample to an undated draft', async () => {
    const id = await seedWithStatus('dated');

    await updateSampleRings(database, id, RING_CHANGES);

    expect(await findSample(database, id)).toMatchObject({
      ...RING_CHANGES,
      ringCount: 41,
      status: 'draft',
      datedStartYear: null,
      datedEndYear: null,
      acceptedAnalysisId: null,
    });
  });

  test('marks the runs of that sample outdated, and no others', async () => {
    const edited = await seedDatedSample(database);
    const unedited = await seedDatedSample(database);

    await updateSampleRings(database, edited.id, RING_CHANGES);

    expect((await findRun(database, edited.runId))?.outdated).toBe(true);
    expect((await findRun(database, unedited.runId))?.outdated).toBe(false);
  });

  test('unchanged widths change nothing', async () => {
    const { id, runId } = await seedDatedSample(database);
    const sample = await findSample(database, id);

    await updateSampleRings(database, id, { ...RING_CHANGES, widthsUm: SEEDED_WIDTHS });

    expect(await findSample(database, id)).toEqual(sample);
    expect((await findRun(database, runId))?.outdated).toBe(false);
  });

  test('a failure after the widths were written restores them and the date', async () => {
    const id = await seedWithStatus('dated');
    const sample = await findSample(database, id);
    database.connection.failQueries(/update "analysis_runs"/);

    await expect(updateSampleRings(database, id, RING_CHANGES)).rejects.toThrow('Failed query');

    expect(await findSample(database, id)).toEqual(sample);
  });
});

test('deleting a sample removes its runs and analyses', async () => {
  const { id, runId } = await seedDatedSample(database);

  await deleteSample(database, id);

  expect(await findRun(database, runId)).toBeNull();
  expect(await database.orm.$count(analyses)).toBe(0);
});

test('refuses to change a deleted sample', async () => {
  await expect(finalizeSample(database, 'deleted')).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});
