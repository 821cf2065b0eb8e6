import {
  acceptDate,
  findAnalysis,
  findLatestRun,
  insertRun,
  type NewRun,
} from '@/db/analysis-repository';
import { deleteSample, finalizeSample, updateSampleRings } from '@/db/sample-repository';
import { findSample } from '@/db/sample-rows';
import { createTestDatabase } from '@test/support/database';
import { buildEstimate, publishMasterChange, updateRun } from '@test/support/estimates';
import { buildMaster, buildWidths } from '@test/support/records';
import { seedRun, seedSample } from '@test/support/seed';

const EDITED_RINGS = { widthsUm: buildWidths(141), barkEdge: false, sapwoodRingCount: null };

async function createAnalyzedSample(masters = [buildMaster()]) {
  const database = await createTestDatabase();
  const sample = await seedSample(database);
  const { run, analyses } = await seedRun(database, sample, masters);
  const analysis = analyses[0]!;
  return {
    database,
    sample,
    run,
    analysis,
    accept: (endYear: number) =>
      database.runTransaction((transaction) => acceptDate(transaction, analysis.id, endYear)),
    insertRunAgain: (newRun: NewRun = run) =>
      database.runTransaction((transaction) => insertRun(transaction, newRun, [analysis])),
    getSample: () => findSample(database, sample.id),
    getAcceptance: async () => (await findAnalysis(database, analysis.id))!.acceptance,
  };
}

describe('insertRun', () => {
  test('moves a draft to analyzed', async () => {
    const { getSample } = await createAnalyzedSample();

    expect(await getSample()).toMatchObject({ status: 'analyzed', datedEndYear: null });
  });

  test('keeps the name, version and citation of the master', async () => {
    const { analysis } = await createAnalyzedSample();

    expect(analysis).toMatchObject({
      masterName: 'Upper Danube oak',
      masterVersion: 1,
      masterSourceText: 'Synthetic test chronology',
      bestEndYear: 1589,
    });
  });

  test('leaves the date of a dated sample alone', async () => {
    const { accept, insertRunAgain, getSample } = await createAnalyzedSample();
    await accept(1589);

    await insertRunAgain();

    expect(await getSample()).toMatchObject({ status: 'dated', datedEndYear: 1589 });
  });

  test('makes the new run the latest one', async () => {
    const { database, sample, insertRunAgain } = await createAnalyzedSample();

    const newRun = await insertRunAgain();

    expect((await findLatestRun(database, sample.id))?.id).toBe(newRun.id);
  });

  test('refuses a run on widths that were edited since', async () => {
    const { database, sample, insertRunAgain } = await createAnalyzedSample();
    await updateSampleRings(database, sample.id, EDITED_RINGS);

    await expect(insertRunAgain()).rejects.toMatchObject({ code: 'sampleChanged' });
  });

  test('refuses a run on a deleted sample', async () => {
    const { database, sample, insertRunAgain } = await createAnalyzedSample();
    await deleteSample(database, sample.id);

    await expect(insertRunAgain()).rejects.toMatchObject({ code: 'recordNotFound' });
  });

  test('stores nothing when a write fails midway', async () => {
    const database = await createTestDatabase();
    const sample = await seedSample(database);
    database.connection.failQueries(/insert into "analyses"/);

    await expect(seedRun(database, sample)).rejects.toThrow();

    expect(await findLatestRun(database, sample.id)).toBeNull();
    expect(await findSample(database, sample.id)).toMatchObject({ status: 'draft' });
  });
});

describe('acceptDate', () => {
  test('dates the sample from the end year and the ring count', async () => {
    const { accept, getSample, analysis } = await createAnalyzedSample();

    await accept(1589);

    expect(await getSample()).toMatchObject({
      status: 'dated',
      datedStartYear: 1450,
      datedEndYear: 1589,
      acceptedAnalysisId: analysis.id,
    });
  });

  test('keeps the values of the master in the overlap', async () => {
    const { accept, getAcceptance } = await createAnalyzedSample();

    await accept(1139);

    expect(await getAcceptance()).toMatchObject({
      candidate: { endYear: 1139, overlap: 40 },
      masterFirstYear: 1100,
      masterIndices: [...buildMaster().indices.subarray(0, 40)],
    });
  });

  test.each([
    ['high', 1589, false],
    ['high', 1590, true],
    ['low', 1589, true],
  ] as const)(
    'with %s confidence in 1589, accepting %d sets isUserJudgement to %s',
    async (confidence, endYear, isUserJudgement) => {
      const { database, run, accept, getAcceptance } = await createAnalyzedSample();
      await updateRun(database, run.id, { estimate: buildEstimate({ confidence }) });

      await accept(endYear);

      expect(await getAcceptance()).toMatchObject({ isUserJudgement });
    },
  );

  test('refuses an end year in the future', async () => {
    const { accept } = await createAnalyzedSample([buildMaster({ lastYear: 3000 })]);

    await expect(accept(2999)).rejects.toMatchObject({ code: 'futureEndYear' });
  });

  test('refuses a year without 30 years of overlap', async () => {
    const { accept } = await createAnalyzedSample();

    await expect(accept(1128)).rejects.toThrow('endYear 1128 has no statistics');
  });

  test('refuses an outdated run', async () => {
    const { database, sample, accept } = await createAnalyzedSample();
    await updateSampleRings(database, sample.id, EDITED_RINGS);

    await expect(accept(1589)).rejects.toMatchObject({ code: 'analysisOutdated' });
  });

  test('refuses a finalized sample', async () => {
    const { database, sample, accept } = await createAnalyzedSample();
    await accept(1589);
    await finalizeSample(database, sample.id);

    await expect(accept(1590)).rejects.toMatchObject({ code: 'sampleFinalized' });
  });

  test.each([
    ['changed', {}],
    ['retired', { retired: true }],
  ])('refuses a %s master', async (_, changes) => {
    const { database, accept } = await createAnalyzedSample();
    await publishMasterChange(database, changes);

    await expect(accept(1589)).rejects.toMatchObject({ code: 'masterChanged' });
  });

  test('keeps the earlier date when a write fails midway', async () => {
    const { database, accept, getSample } = await createAnalyzedSample();
    await accept(1589);
    database.connection.failQueries(/update "analyses"/);

    await expect(accept(1590)).rejects.toThrow();

    expect(await getSample()).toMatchObject({ datedEndYear: 1589 });
  });
});

test('refuses a date on a current master once a supporting master has changed', async () => {
  const database = await createTestDatabase();
  const searchedMasters = [buildMaster(), buildMaster({ id: 'other', seed: 5 })];
  const { analyses } = await seedRun(database, await seedSample(database), searchedMasters);
  await publishMasterChange(database);

  const acceptance = database.runTransaction((transaction) =>
    acceptDate(transaction, analyses[1]!.id, 1589),
  );

  await expect(acceptance).rejects.toMatchObject({ code: 'masterChanged' });
});
