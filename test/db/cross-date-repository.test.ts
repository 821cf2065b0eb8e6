import { listRunAnalyses } from '@/db/analysis-repository';
import {
  acceptTableDate,
  loadCrossDateSetup,
  loadRunResults,
  loadRunResultsWithMaster,
  saveRun,
} from '@/db/cross-date-repository';
import { findSample } from '@/db/sample-rows';
import { getOverlaySeries, listTableRows } from '@/domain/analyses/master-table';
import { createTestDatabase } from '@test/support/database';
import { publishMasterChange, updateRun } from '@test/support/estimates';
import { buildMaster } from '@test/support/records';
import { seedDatedSample, seedMasters, seedRun, seedSample } from '@test/support/seed';

const UNSTORED_MASTER = buildMaster({ id: 'unstored', name: 'Unstored oak', firstYear: 1200 });

/** A run that searched UNSTORED_MASTER and stored no table for it. */
async function createRunWithUnstoredMaster() {
  const database = await createTestDatabase();
  const sample = await seedSample(database);
  const { run, analyses } = await seedRun(database, sample);
  await seedMasters(database, [UNSTORED_MASTER, buildMaster({ id: 'unsearched' })]);
  await updateRun(database, run.id, { searchedMasterIds: [buildMaster().id, 'unstored'] });
  const loadTables = async (masterId: string) =>
    (await loadRunResultsWithMaster(database, run.id, masterId))!.tables;
  return { database, sample, run, analyses, loadTables };
}

test('the setup excludes only the own masters that contain the sample', async () => {
  const database = await createTestDatabase();
  const sample = await seedSample(database);
  await seedMasters(database, [
    buildMaster({ id: 'with-sample', origin: 'own', memberSampleIds: ['other', sample.id] }),
    buildMaster({ id: 'without-sample', origin: 'own', memberSampleIds: ['other'] }),
  ]);

  const setup = await loadCrossDateSetup(database, sample.id, undefined);

  expect(setup?.excludedMasterIds).toEqual(['with-sample']);
});

test('a run is refused when a matched master changed during the analysis', async () => {
  const { database, run, analyses } = await createRunWithUnstoredMaster();
  await publishMasterChange(database);

  await expect(saveRun(database, run, analyses, [buildMaster()])).rejects.toMatchObject({
    code: 'masterChanged',
  });
});

test('the table of a searched master is computed on demand and not stored', async () => {
  const { database, run, loadTables } = await createRunWithUnstoredMaster();

  const tables = await loadTables('unstored');

  expect(tables[1]).toMatchObject({ masterName: 'Unstored oak', analysisId: null });
  expect(await listRunAnalyses(database, run.id)).toHaveLength(1);
});

test('a master that the run did not search gets no table', async () => {
  const { loadTables } = await createRunWithUnstoredMaster();

  expect(await loadTables('unsearched')).toHaveLength(1);
});

test('accepting a computed table stores it as the accepted analysis', async () => {
  const { database, sample, run, loadTables } = await createRunWithUnstoredMaster();

  await acceptTableDate(database, run, (await loadTables('unstored'))[1]!, 1589);

  const [, storedAnalysis] = await listRunAnalyses(database, run.id);
  expect(storedAnalysis).toMatchObject({ masterId: 'unstored', rank: 1 });
  expect((await findSample(database, sample.id))?.acceptedAnalysisId).toBe(storedAnalysis!.id);
});

test('a computed table is not stored when its acceptance fails', async () => {
  const { database, run, loadTables } = await createRunWithUnstoredMaster();
  const table = (await loadTables('unstored'))[1]!;
  database.connection.failQueries(/update "samples"/);

  await expect(acceptTableDate(database, run, table, 1589)).rejects.toThrow();

  expect(await listRunAnalyses(database, run.id)).toHaveLength(1);
});

test('an accepted position outside the top 10 becomes the last row', async () => {
  const { database, run, loadTables } = await createRunWithUnstoredMaster();
  await acceptTableDate(database, run, (await loadTables('unstored'))[0]!, 1590);

  const rows = listTableRows((await loadRunResults(database, run.id))!.tables[0]!);

  expect([rows.length, rows.at(-1)?.endYear]).toEqual([11, 1590]);
});

test('a changed master is drawn from the saved values, at the accepted year only', async () => {
  const database = await createTestDatabase();
  const { runId } = await seedDatedSample(database);
  await publishMasterChange(database, { indices: buildMaster({ seed: 2 }).indices });

  const table = (await loadRunResults(database, runId))!.tables[0]!;

  expect(getOverlaySeries(table, 1589)).toEqual({
    firstYear: 1450,
    indices: [...buildMaster().indices.subarray(350, 490)],
  });
  expect(getOverlaySeries(table, 1590)).toBeNull();
});
