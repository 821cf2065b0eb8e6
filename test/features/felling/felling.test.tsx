import { screen } from 'expo-router/testing-library';

import { findProject } from '@/db/project-repository';
import type { NewSample } from '@/domain/samples/sample';
import { createTestApp, press, selectOption } from '@test/support/render-app';
import { seedDatedSample, seedProject, seedSample } from '@test/support/seed';
import { buildTimber, seedAcceptedYear, seedSite } from '@test/support/seed-site';

const GDANSK = { lat: 54.35, lon: 18.65 };

const BARK_EDGE = { ...buildTimber('A', 1330, 1429), barkEdge: true };
const SAPWOOD = { ...buildTimber('B', 1330, 1425), sapwoodRingCount: 10 };
const HEARTWOOD = buildTimber('C', 1340, 1431);

async function openFellingDates(timbers: Partial<NewSample>[], projectFields: object = GDANSK) {
  const app = await createTestApp();
  const { id: projectId } = await seedProject(app.database, projectFields);
  for (const timber of timbers) await seedDatedSample(app.database, { ...timber, projectId });
  await seedSample(app.database, { projectId, sampleId: 'Undated' });
  await app.open(`/felling/${projectId}`);
  return { ...app, projectId };
}

test('shows a year, a range or an earliest year by the model that the coordinates suggest', async () => {
  await openFellingDates([BARK_EDGE, SAPWOOD, HEARTWOOD]);

  expect(await screen.findByText('Suggested: Poland (Ważny 1990)')).toBeOnTheScreen();
  expect(screen.getByText('Felled 1429')).toBeOnTheScreen();
  expect(screen.getByText('Felled 1425–1441 (95.4%)')).toBeOnTheScreen();
  expect(screen.getByText('Felled 1439 or later')).toBeOnTheScreen();
});

test('saves the chosen model and applies it', async () => {
  const { database, projectId } = await openFellingDates([HEARTWOOD], {});
  await screen.findByText('Felled 1431 or later');

  await selectOption('Sapwood model for oak', 'hollstein-1980');

  expect(await screen.findByText('Felled 1437 or later')).toBeOnTheScreen();
  expect((await findProject(database, projectId))!.sapwoodModelId).toBe('hollstein-1980');
});

test('gives other wood only the earliest year, and says why', async () => {
  await openFellingDates([{ ...SAPWOOD, species: 'Pinus' }]);

  expect(await screen.findByText('Felled 1425 or later')).toBeOnTheScreen();
  expect(screen.getByText(/^The sapwood models are for European oak/)).toBeOnTheScreen();
});

test('combines the selected timbers only', async () => {
  await openFellingDates([BARK_EDGE, SAPWOOD, HEARTWOOD]);

  await press('Combine A', 'checkbox');
  await press('Combine B', 'checkbox');

  expect(screen.getByTestId('combined-felling-date')).toHaveTextContent(
    /^2 timbers combined · agreement \d+%Felled 1429$/,
  );
});

test('withholds the combined date when the timbers disagree', async () => {
  await openFellingDates([BARK_EDGE, SAPWOOD, HEARTWOOD]);

  await press('Select all');

  expect(screen.getByText('No common felling date')).toBeOnTheScreen();
  expect(screen.queryByTestId('combined-felling-date')).toBeNull();
});

test("marks a combined date that rests on the user's judgement", async () => {
  const app = await createTestApp();
  const { projectId, ids } = await seedSite(app.database);
  await seedAcceptedYear(app.database, ids.A!, 1560);
  await seedAcceptedYear(app.database, ids.B!, 1700);
  await app.open(`/felling/${projectId}`);

  await press('Select all');

  expect(screen.getByTestId('combined-felling-date')).toHaveTextContent(
    /Felled 1700 or laterRests on a date of your own judgement$/,
  );
});

test('explains that dates come first', async () => {
  await openFellingDates([]);

  expect(await screen.findByText('No dated timbers yet')).toBeOnTheScreen();
});

test('shares a PDF with the combined date', async () => {
  const { device } = await openFellingDates([BARK_EDGE, SAPWOOD], { ...GDANSK, name: 'Roof 1/2' });
  await press('Select all');

  await press('Share report');
  await press('Share PDF');

  const [file] = device.sharedFiles;
  expect(file).toMatchObject({ name: 'Roof-1-2-report.pdf', mimeType: 'application/pdf' });
  expect(new TextDecoder().decode(file!.bytes)).toContain('Combined felling date');
});

test('reports a printer failure and shares nothing', async () => {
  const { device, services } = await openFellingDates([BARK_EDGE]);
  services.reportPrinter.printToPdf = () => Promise.reject(new Error('no space left'));

  await press('Share report');
  await press('Share PDF');

  expect(await screen.findByText(/^The report could not be shared/)).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});
