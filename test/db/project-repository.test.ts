import {
  deleteProject,
  findProject,
  listProjects,
  listProjectSummaries,
  updateProject,
} from '@/db/project-repository';
import { finalizeSample } from '@/db/sample-repository';
import { analyses, analysisRuns } from '@/db/schema/analyses';
import { samples } from '@/db/schema/samples';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { seedDatedSample, seedProject, seedSample } from '@test/support/seed';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function countRows() {
  return {
    samples: await database.orm.$count(samples),
    runs: await database.orm.$count(analysisRuns),
    analyses: await database.orm.$count(analyses),
  };
}

test('stores text that looks like SQL unchanged', async () => {
  const { id } = await seedProject(database, { name: "O'Neill'); DROP TABLE projects; --" });

  expect((await findProject(database, id))?.name).toBe("O'Neill'); DROP TABLE projects; --");
});

test('lists active and archived projects separately', async () => {
  await seedProject(database, { name: 'Open' });
  const { id } = await seedProject(database, { name: 'Closed' });

  await updateProject(database, id, { archived: true });

  expect(await listProjects(database, false)).toMatchObject([{ name: 'Open' }]);
  expect(await listProjects(database, true)).toMatchObject([{ name: 'Closed' }]);
});

test('refuses to update a deleted project', async () => {
  await expect(updateProject(database, 'deleted', { name: 'Barn' })).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

test('a summary counts the samples and the finalized samples', async () => {
  const { id, projectId } = await seedDatedSample(database);
  await finalizeSample(database, id);
  await seedSample(database, { projectId, sampleId: 'S-02' });

  expect(await listProjectSummaries(database)).toMatchObject([
    { id: projectId, sampleCount: 2, finalizedCount: 1 },
  ]);
});

test('a summary counts no sample in an empty project', async () => {
  await seedProject(database);

  expect(await listProjectSummaries(database)).toMatchObject([
    { sampleCount: 0, finalizedCount: 0 },
  ]);
});

test('deleting a project removes its samples, runs and analyses, and no others', async () => {
  const { id, projectId } = await seedDatedSample(database);
  await finalizeSample(database, id);
  await seedDatedSample(database);

  await deleteProject(database, projectId);

  expect(await countRows()).toEqual({ samples: 1, runs: 1, analyses: 1 });
});

test('a cascade that fails midway deletes nothing', async () => {
  const { projectId } = await seedDatedSample(database);
  await database.connection.executeScript(
    "CREATE TRIGGER fault BEFORE DELETE ON analyses BEGIN SELECT RAISE(FAIL, 'I/O error'); END",
  );

  await expect(deleteProject(database, projectId)).rejects.toThrow('Failed query');

  expect(await countRows()).toEqual({ samples: 1, runs: 1, analyses: 1 });
});
