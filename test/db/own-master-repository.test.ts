import { findMaster } from '@/db/master-repository';
import { createOwnMaster, deleteOwnMaster, updateOwnMaster } from '@/db/own-master-repository';
import type { OwnMasterFields } from '@/domain/masters/own-master';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { seedMasters } from '@test/support/seed';

const FIELDS: OwnMasterFields = {
  name: 'Delta oak',
  species: 'Quercus robur',
  region: 'EU',
  sourceText: 'Laboratory archive',
  lat: null,
  lon: null,
  firstYear: 1500,
  indices: [90, 110, 100],
  sampleDepth: [1, 2, 2],
  treeCount: 2,
  memberSampleIds: [],
};
const CREATION_TIME = 1_800_000_000_000;

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
  jest.useFakeTimers({ now: CREATION_TIME });
});

afterEach(() => jest.useRealTimers());

test('stores an own master under its genus, versioned by its creation time', async () => {
  const { id } = await createOwnMaster(database, FIELDS);

  expect(await findMaster(database, id)).toMatchObject({
    origin: 'own',
    species: 'Quercus',
    scientificName: 'Quercus robur',
    lastYear: 1502,
    version: CREATION_TIME,
  });
});

test.each([0, -1, NaN, Infinity])('refuses the index %d', async (index) => {
  await expect(createOwnMaster(database, { ...FIELDS, indices: [90, index, 100] })).rejects.toThrow(
    'indices must',
  );
});

test('refuses a span that ends in the future', async () => {
  await expect(createOwnMaster(database, { ...FIELDS, firstYear: 2999 })).rejects.toThrow(
    'futureEndYear',
  );
});

test.each([
  [{ name: 'Renamed' }, CREATION_TIME],
  [{ firstYear: 1501 }, CREATION_TIME + 5000],
  [{ lat: 54, lon: 18 }, CREATION_TIME + 5000],
])('the edit %j gives version %d', async (changes, expectedVersion) => {
  const { id } = await createOwnMaster(database, FIELDS);
  jest.advanceTimersByTime(5000);

  await updateOwnMaster(database, id, { ...FIELDS, ...changes });

  expect(await findMaster(database, id)).toMatchObject({ ...changes, version: expectedVersion });
});

test('a shift raises the version even after the clock was set back', async () => {
  const { id } = await createOwnMaster(database, FIELDS);
  jest.setSystemTime(CREATION_TIME - 5000);

  await updateOwnMaster(database, id, { ...FIELDS, firstYear: 1400 });

  expect((await findMaster(database, id))?.version).toBe(CREATION_TIME + 1);
});

test('deletes an own master', async () => {
  const { id } = await createOwnMaster(database, FIELDS);

  await deleteOwnMaster(database, id);

  expect(await findMaster(database, id)).toBeNull();
});

test('does not delete a library master', async () => {
  await seedMasters(database);

  await deleteOwnMaster(database, 'eu-oak-upper-danube');

  expect(await findMaster(database, 'eu-oak-upper-danube')).not.toBeNull();
});
