import { masters } from '@/db/schema/masters';
import { createHttpLibraryClient } from '@/services/library-client/library-client';
import { createLibrarySync } from '@/stores/library-sync';
import { createTestDatabase } from '@test/support/database';
import { createFakeServices } from '@test/support/fake-services';
import { buildMaster } from '@test/support/records';
import { seedMasters } from '@test/support/seed';

import { type LibraryStandIn, startLibraryStandIn } from '../../dev/library-stand-in';

const TIMEOUT_MILLISECONDS = 2000;

/** A record with only the required fields. */
const buildRecord = (id, version, overrides = {}) => ({
  id,
  name: id,
  species: 'Quercus',
  region: 'EU',
  firstYear: 1100,
  lastYear: 1102,
  indices: [101.2, 98.7, 97.4],
  treeCount: 42,
  sourceText: 'Source citation text',
  version,
  retired: false,
  ...overrides,
});

const buildRecords = (count) =>
  Array.from({ length: count }, (_, index) => buildRecord(`master-${index}`, index + 1));

let server: LibraryStandIn;
beforeEach(async () => {
  server = await startLibraryStandIn([buildRecord('baltic', 1), buildRecord('danube', 2)]);
});
afterEach(() => server.close());

async function createDevice() {
  const database = await createTestDatabase();
  const { device, services } = createFakeServices();
  const libraryClient = createHttpLibraryClient(server.address, TIMEOUT_MILLISECONDS);
  const fetchMasters = jest.spyOn(libraryClient, 'fetchMasters');
  return {
    ...(await createLibrarySync(database, { ...services, libraryClient })),
    database,
    device,
    services,
    fetchMasters,
    listRequests: () => fetchMasters.mock.calls.map(([since]) => since),
    listMasters: () => database.orm.select().from(masters).orderBy(masters.id),
    listIds: async () =>
      (await database.orm.select().from(masters).orderBy(masters.id)).map(({ id }) => id),
  };
}

async function createDeviceWithCache() {
  const phone = await createDevice();
  await phone.refreshLibrary();
  phone.fetchMasters.mockClear();
  return phone;
}

/** Makes the request for the second page fail once. */
function interruptSecondPage({ fetchMasters }) {
  fetchMasters
    .mockImplementationOnce(createHttpLibraryClient(server.address).fetchMasters)
    .mockRejectedValueOnce(new Error('connection lost'));
}

test('stores the values of a record that has only the required fields', async () => {
  const [master] = await (await createDeviceWithCache()).listMasters();

  expect(Array.from(master!.indices)).toEqual([101.2, 98.7, 97.4]);
});

test('sets the library version and fetch time after a refresh', async () => {
  const { cacheStore } = await createDeviceWithCache();

  expect(cacheStore.getState()).toMatchObject({
    libraryVersion: 2,
    libraryFetchedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT/),
  });
});

test('reads pages until one is empty', async () => {
  server.records = buildRecords(250);
  const phone = await createDevice();

  await phone.refreshLibrary();

  expect(phone.listRequests()).toEqual([0, 100, 200, 250]);
});

test('a later refresh applies edits and retirements, and keeps the other masters', async () => {
  const phone = await createDeviceWithCache();
  server.records = [buildRecord('baltic', 3, { retired: true })];

  await phone.refreshLibrary();

  expect(await phone.listMasters()).toMatchObject([
    { id: 'baltic', retired: true, version: 3 },
    { id: 'danube', retired: false, version: 2 },
  ]);
});

test('a master that is edited between two pages is stored once, in its newer version', async () => {
  server.records = [...buildRecords(100), buildRecord('master-0', 101)];

  const [master] = await (await createDeviceWithCache()).listMasters();

  expect(master).toMatchObject({ id: 'master-0', version: 101 });
});

test('an interrupted download publishes nothing', async () => {
  server.records = buildRecords(150);
  const phone = await createDevice();
  interruptSecondPage(phone);

  await phone.refreshLibrary();

  expect(await phone.listIds()).toEqual([]);
});

test('the next refresh resumes an interrupted download', async () => {
  server.records = buildRecords(150);
  const phone = await createDevice();
  interruptSecondPage(phone);
  await phone.refreshLibrary();

  await phone.refreshLibrary();

  expect(phone.listRequests()).toEqual([0, 100, 100, 150]);
  expect(await phone.listIds()).toHaveLength(150);
});

describe('a failed refresh keeps the cache', () => {
  async function expectFailureWithCacheKept(phone) {
    expect(await phone.refreshLibrary()).toBe(false);
    expect(await phone.listIds()).toEqual(['baltic', 'danube']);
    expect(phone.cacheStore.getState().libraryVersion).toBe(2);
  }

  test.each(['timeout', 'stall', 'refuse', 'garbage', 'truncate'] as const)(
    'when the server fault is %s',
    async (fault) => {
      const phone = await createDeviceWithCache();
      Object.assign(server, { fault, records: [buildRecord('new', 3)] });

      await expectFailureWithCacheKept(phone);
    },
  );

  test.each([
    ['has too few values', { indices: [100] }],
    ['has a zero value', { indices: [100, 0, 100] }],
    ['has an unknown region', { region: 'AF' }],
    ['makes the page oversized', { sourceText: 'x'.repeat(16_000_001) }],
  ])('when a record %s', async (_, overrides) => {
    const phone = await createDeviceWithCache();
    server.records = [buildRecord('valid', 3), buildRecord('invalid', 4, overrides)];

    await expectFailureWithCacheKept(phone);
  });

  test('when the server repeats a page', async () => {
    const phone = await createDeviceWithCache();
    phone.fetchMasters.mockResolvedValue([buildMaster({ version: 3 })]);

    await expectFailureWithCacheKept(phone);
  });

  test('when the write fails midway through publishing', async () => {
    const phone = await createDeviceWithCache();
    server.records = [buildRecord('baltic', 3)];
    phone.database.connection.failQueries(/^insert into "masters"/);

    await expectFailureWithCacheKept(phone);
  });
});

test('does not retry a failed request', async () => {
  const phone = await createDevice();
  server.fault = 'refuse';

  await phone.refreshLibrary();

  expect(phone.listRequests()).toEqual([0]);
});

test('sends no request while the device is offline', async () => {
  const phone = await createDevice();
  phone.device.isOffline = true;

  await phone.refreshLibrary();

  expect(phone.listRequests()).toEqual([]);
});

test('two refreshes at once share one download', async () => {
  const phone = await createDevice();

  await Promise.all([phone.refreshLibrary(), phone.refreshLibrary()]);

  expect(phone.listRequests()).toEqual([0, 2]);
});

test('downloads everything again when the cached rows are gone', async () => {
  const phone = await createDeviceWithCache();
  await phone.database.orm.delete(masters);

  await phone.refreshLibrary();

  expect(await phone.listIds()).toEqual(['baltic', 'danube']);
});

test('another server replaces the library masters and keeps the own masters', async () => {
  const phone = await createDeviceWithCache();
  await seedMasters(phone.database, [buildMaster({ id: 'own', origin: 'own' })]);
  phone.device.serverMasters = [buildMaster({ id: 'other' })];

  await (await createLibrarySync(phone.database, phone.services)).refreshLibrary();

  expect(await phone.listIds()).toEqual(['other', 'own']);
});

test('another server without masters leaves the cache alone', async () => {
  const phone = await createDeviceWithCache();

  await (await createLibrarySync(phone.database, phone.services)).refreshLibrary();

  expect(await phone.listIds()).toEqual(['baltic', 'danube']);
});
