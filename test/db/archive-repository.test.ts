import { acceptDate } from '@/db/analysis-repository';
import { listArchivePage, NO_FILTERS } from '@/db/archive-repository';
import { createTestDatabase } from '@test/support/database';
import { buildMaster } from '@test/support/records';
import { seedRun, seedSample } from '@test/support/seed';

async function searchSampleIds(sampleIds, sampleIdPrefix) {
  const database = await createTestDatabase();
  for (const sampleId of sampleIds)
    await seedRun(database, await seedSample(database, { sampleId }));
  const entries = await listArchivePage(database, { ...NO_FILTERS, sampleIdPrefix }, 'newest', 0);
  return entries.map((entry) => entry.sample.sampleId);
}

test('the prefix search ignores letter case and diacritics', async () => {
  expect(await searchSampleIds(['Öland-1', 'Gotland-1'], 'OL')).toEqual(['Öland-1']);
});

test.each(['%', '_'])('%s is an ordinary character in the prefix search', async (character) => {
  expect(await searchSampleIds([`A${character}1`, 'AB1'], `A${character}`)).toEqual([
    `A${character}1`,
  ]);
});

test('consecutive pages hold each run once', async () => {
  const database = await createTestDatabase();
  const sample = await seedSample(database);
  for (let index = 0; index < 35; index++) await seedRun(database, sample);

  const entries = [
    ...(await listArchivePage(database, NO_FILTERS, 'newest', 0)),
    ...(await listArchivePage(database, NO_FILTERS, 'newest', 1)),
  ];

  expect(new Set(entries.map((entry) => entry.run.id)).size).toBe(35);
});

test('an entry leads with the accepted master, whatever its rank', async () => {
  const database = await createTestDatabase();
  const masters = [buildMaster(), buildMaster({ id: 'other', name: 'Other oak', seed: 2 })];
  const { analyses } = await seedRun(database, await seedSample(database), masters);
  await database.runTransaction((transaction) => acceptDate(transaction, analyses[1]!.id, 1400));

  const [entry] = await listArchivePage(database, NO_FILTERS, 'newest', 0);

  expect(entry!.lead).toMatchObject({
    masterName: 'Other oak',
    acceptance: { candidate: { endYear: 1400 } },
  });
});

test('a replaced date is no longer shown as accepted', async () => {
  const database = await createTestDatabase();
  const sample = await seedSample(database);
  const runs = [await seedRun(database, sample), await seedRun(database, sample)];
  for (const { analyses } of runs) {
    await database.runTransaction((transaction) => acceptDate(transaction, analyses[0]!.id, 1589));
  }

  const entries = await listArchivePage(database, NO_FILTERS, 'newest', 0);

  const acceptedEntries = entries.filter((entry) => entry.lead?.acceptance);
  expect(acceptedEntries.map((entry) => entry.run.id)).toEqual([runs[1]!.run.id]);
});
