import type { Database } from '@/db/database';
import { updateSampleRings } from '@/db/sample-repository';
import { masters } from '@/db/schema/masters';
import { acceptSiteDates } from '@/db/site-acceptance-repository';
import { runToCompletion } from '@/domain/incremental';
import { loadReport } from '@/features/report/load-report';
import { renderReport } from '@/features/report/render-report';
import { createTestDatabase } from '@test/support/database';
import { buildMaster, buildWidths } from '@test/support/records';
import { seedDatedSample } from '@test/support/seed';
import {
  buildTimber,
  FLOATING_TIMBERS,
  seedAcceptedYear,
  seedSite,
  seedSiteDating,
  SITE_TIMBERS,
} from '@test/support/seed-site';

const STAMP = { createdAt: '2027-01-10T12:00:00.000Z', appVersion: '1.2.3', libraryVersion: 9 };

async function renderHtml(database: Database, projectId: string, combinedSampleIds: string[] = []) {
  const report = await loadReport(database, projectId, combinedSampleIds);
  return runToCompletion(renderReport(report!, STAMP));
}

async function renderText(...renderArguments: Parameters<typeof renderHtml>) {
  return (await renderHtml(...renderArguments)).replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

function listHeadings(reportHtml: string) {
  return [...reportHtml.matchAll(/<h2>(.*?)<\/h2>/g)].map((match) => match[1]);
}

/** Accepts the dates of the samples A, B and C. */
async function createAcceptedSite(timbers = SITE_TIMBERS, projectFields = {}) {
  const database = await createTestDatabase();
  const { projectId, ids } = await seedSite(database, timbers, projectFields);
  await acceptSiteDates(database, await seedSiteDating(database, projectId), [
    ids.A!,
    ids.B!,
    ids.C!,
  ]);
  return { database, projectId, ids };
}

test('a dated site has every section', async () => {
  const { database, projectId } = await createAcceptedSite();

  expect(listHeadings(await renderHtml(database, projectId))).toEqual([
    'Summary',
    'Samples',
    'Bar diagram',
    't-values between samples',
    'Best matches',
    'Overlay charts',
    'Sapwood model',
    'Method',
    'Ring widths',
  ]);
});

test('prints no year that was proposed but not accepted', async () => {
  const database = await createTestDatabase();
  const { projectId } = await seedSite(database);
  await seedSiteDating(database, projectId);

  const reportHtml = await renderHtml(database, projectId);

  expect(listHeadings(reportHtml)).toEqual([
    'Summary',
    'Samples',
    'Sapwood model',
    'Method',
    'Ring widths',
  ]);
  expect(reportHtml).not.toContain('–1589');
});

test('reports a project that was dated sample by sample', async () => {
  const database = await createTestDatabase();
  const { projectId, ids } = await seedSite(database);
  await seedAcceptedYear(database, ids.A!, 1560);

  const text = await renderText(database, projectId);

  expect(text).toContain('1450–1560 Felled 1560 or later alone');
  expect(text).toContain('Of 3 samples, 1 is dated');
});

test("marks a date that was accepted on the user's judgement", async () => {
  const database = await createTestDatabase();
  const { projectId, ids } = await seedSite(database);
  await seedAcceptedYear(database, ids.A!, 1700);

  const text = await renderText(database, projectId);

  expect(text).toContain('1590–1700 †');
  expect(text).toContain('1 date was accepted on the analyst’s own judgement');
});

test("marks the dated span when a date of the user's judgement bounds it", async () => {
  const { database, projectId, ids } = await createAcceptedSite();
  await seedAcceptedYear(database, ids.C!, 1700);

  expect(await renderText(database, projectId)).toContain('Dated rings 1450–1700 †');
});

test('states the conflict of a chronology with the date of a member', async () => {
  const { database, projectId, ids } = await createAcceptedSite();
  await seedAcceptedYear(database, ids.B!, 1700);
  await seedSiteDating(database, projectId);

  expect(await renderText(database, projectId)).toContain(
    'does not rate the date of this chronology as reliable. B is dated to 1700 but fits the group at 1575.',
  );
});

test('prints years before AD 1 as BC, without a year 0', async () => {
  const database = await createTestDatabase();
  const master = buildMaster({ id: 'roman', firstYear: -300, lastYear: 200, seed: 5 });
  const timber = { ...buildTimber('R', -99, 0, master), barkEdge: true };
  const { projectId } = await seedDatedSample(database, timber, [master]);

  expect(await renderText(database, projectId)).toContain('100–1 BC Felled 1 BC');
});

test('cites the master, and states the versions that the dates were found with', async () => {
  const { database, projectId } = await createAcceptedSite();

  const text = await renderText(database, projectId);

  expect(text).toContain('Upper Danube oak. Synthetic test chronology');
  expect(text).toContain('Latewood 1.2.3 and master library version 7.');
});

test('keeps the accepted evidence when the master is deleted', async () => {
  const { database, projectId } = await createAcceptedSite();
  await database.orm.delete(masters);

  expect(await renderText(database, projectId)).toContain('A Upper Danube oak [1] 1560 111');
});

test('keeps the table of a chronology when a sample outside its group is edited', async () => {
  const timbers = [...SITE_TIMBERS, { sampleId: 'X', widthsUm: buildWidths(60) }];
  const { database, projectId, ids } = await createAcceptedSite(timbers);
  await updateSampleRings(database, ids.X!, {
    widthsUm: buildWidths(61),
    barkEdge: false,
    sapwoodRingCount: null,
  });

  expect(await renderText(database, projectId)).toContain('Oak site chronology, 1450–1589');
});

test('drops the table of a chronology once a member is edited', async () => {
  const { database, projectId, ids } = await createAcceptedSite();
  await updateSampleRings(database, ids.A!, {
    widthsUm: buildWidths(61),
    barkEdge: false,
    sapwoodRingCount: null,
  });

  expect(await renderText(database, projectId)).not.toContain('Oak site chronology');
});

test('shows a floating group in relative years', async () => {
  const { database, projectId } = await createAcceptedSite([...SITE_TIMBERS, ...FLOATING_TIMBERS]);

  const text = await renderText(database, projectId);

  expect(text).toContain('floating group 2 (relative years, not calendar dates)');
  expect(text).toContain('F1 1–100 F2 21–120');
});

test('withholds the combined date of timbers with different bark edges', async () => {
  const timbers = SITE_TIMBERS.map((timber) => ({ ...timber, barkEdge: true }));
  const { database, projectId, ids } = await createAcceptedSite(timbers);

  const text = await renderText(database, projectId, [ids.A!, ids.B!]);

  expect(text).toContain('No common felling date');
  expect(text).not.toContain('Combined felling date');
});

test("escapes the user's text", async () => {
  const markup = `<i>"R&D's"</i>`;
  const { database, projectId } = await createAcceptedSite(
    [...SITE_TIMBERS, { sampleId: markup, species: markup, widthsUm: buildWidths(60) }],
    { name: markup, siteName: markup, notes: markup },
  );

  const reportHtml = await renderHtml(database, projectId);

  expect(reportHtml).not.toContain('<i>');
  expect(reportHtml).toContain('<h1>&#60;i&#62;&#34;R&#38;D&#39;s&#34;&#60;/i&#62;</h1>');
});

test('loads no resource', async () => {
  const { database, projectId } = await createAcceptedSite();

  expect(await renderHtml(database, projectId)).not.toMatch(/src=|href=|url\(|@import/);
});

test('numbers the widths of an undated sample from 1, a missing ring included', async () => {
  const database = await createTestDatabase();
  const widthsUm = [...Array<number>(20).fill(500), 0, ...Array<number>(9).fill(700)];
  const { projectId } = await seedSite(database, [{ sampleId: 'U', widthsUm }]);

  expect(await renderText(database, projectId)).toContain(
    `U 30 rings · Undated 1 ${'500 '.repeat(20)}21 0 ${'700 '.repeat(9)}`,
  );
});
