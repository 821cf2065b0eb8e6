import { updateOwnMaster } from '@/db/own-master-repository';
import { loadMasterSummaries } from '@/stores/useMasterSummaries';
import { createTestDatabase } from '@test/support/database';
import { buildMaster } from '@test/support/records';
import { seedMasters, seedProject } from '@test/support/seed';

jest.mock('expo-router', () => ({}));

test('reads every page and leaves retired masters out', async () => {
  const database = await createTestDatabase();
  const masters = Array.from({ length: 401 }, (_, index) =>
    buildMaster({ id: `master-${index}`, firstYear: 1980, retired: index === 7 }),
  );
  await seedMasters(database, masters);

  expect(await loadMasterSummaries(database)).toHaveLength(400);
});

test('does not read the masters again after an unrelated commit', async () => {
  const database = await createTestDatabase();
  await seedMasters(database);
  const summaries = await loadMasterSummaries(database);

  await seedProject(database);

  expect(await loadMasterSummaries(database)).toBe(summaries);
});

test('reloads after an own master was renamed without a new version', async () => {
  const database = await createTestDatabase();
  const master = buildMaster({ origin: 'own', name: 'Lab oak A' });
  await seedMasters(database, [master]);
  await loadMasterSummaries(database);

  await updateOwnMaster(database, master.id, { ...master, name: 'Lab oak B' });

  expect(await loadMasterSummaries(database)).toMatchObject([{ name: 'Lab oak B', version: 1 }]);
});

test('does not cache a failed read', async () => {
  const database = await createTestDatabase();
  await seedMasters(database);
  database.connection.failQueries(/order by/);
  await expect(loadMasterSummaries(database)).rejects.toThrow('Failed query');

  database.connection.stopFailing();

  expect(await loadMasterSummaries(database)).toHaveLength(1);
});
