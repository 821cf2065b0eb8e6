import { screen } from 'expo-router/testing-library';

import { acceptDate } from '@/db/analysis-repository';
import { finalizeSample, updateSampleRings } from '@/db/sample-repository';
import { requireSample } from '@/db/sample-rows';
import { analysisRuns } from '@/db/schema/analyses';
import { masters } from '@/db/schema/masters';
import type { DateEstimate } from '@/domain/crossdating/types';
import { publishMasterChange } from '@test/support/estimates';
import { buildWidths } from '@test/support/records';
import { createTestApp, press, pressInDialog } from '@test/support/render-app';
import { seedDatedSample, seedProject, seedRun, seedSample } from '@test/support/seed';

let app: Awaited<ReturnType<typeof createTestApp>>;

beforeEach(async () => {
  app = await createTestApp();
});

function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

async function openWithEstimate(overrides: Partial<DateEstimate>) {
  const sample = await seedSample(app.database);
  const { run } = await seedRun(app.database, sample);
  await app.database.orm.update(analysisRuns).set({ estimate: { ...run.estimate, ...overrides } });
  await app.open(`/sample/${sample.id}`);
}

describe('an undated sample', () => {
  test('shows its status, rings, species, site and width chart', async () => {
    await app.open(`/sample/${(await seedSample(app.database)).id}`);

    expectTexts('Undated', 'Draft', '140', 'Oak Quercus', 'Gdańsk granary');
    expect(screen.getByLabelText(/^Ring width chart: 140 rings/)).toBeOnTheScreen();
  });

  test('shows a reliable estimate and stays undated', async () => {
    const sample = await seedSample(app.database);
    await seedRun(app.database, sample);

    await app.open(`/sample/${sample.id}`);

    expectTexts('Reliable date', 'Last ring 1589', 'Undated');
  });

  test('does not show the year of an estimate of low confidence', async () => {
    await openWithEstimate({ confidence: 'low', reason: 'competingYears' });

    expectTexts('Possible date');
    expect(screen.queryByText(/1589/)).toBeNull();
  });

  test('names the ring error of the estimate', async () => {
    await openWithEstimate({
      confidence: 'low',
      reason: 'ringError',
      ringError: {
        kind: 'missingRing',
        ringIndex: 60,
        correctedEndYear: 1590,
        correctedT: 9,
        masterId: 'eu-oak-upper-danube',
      },
    });

    expectTexts('A ring may be missing near ring 61');
  });

  test('does not show the estimate of an outdated run', async () => {
    const { id } = await seedDatedSample(app.database);
    const changes = { widthsUm: buildWidths(50), barkEdge: false, sapwoodRingCount: null };
    await updateSampleRings(app.database, id, changes);

    await app.open(`/sample/${id}`);

    expectTexts(/The rings were edited after this analysis/);
    expect(screen.queryByText(/1589|Reliable date/)).toBeNull();
  });

  test('does not show the estimate once the years of its master have changed', async () => {
    const sample = await seedSample(app.database);
    await seedRun(app.database, sample);
    await publishMasterChange(app.database, { firstYear: 1000, lastYear: 1885 });

    await app.open(`/sample/${sample.id}`);

    expectTexts(/^A supporting master has changed/);
    expect(screen.queryByText(/Reliable date|1589/)).toBeNull();
  });

  test('Review results opens the latest run', async () => {
    const sample = await seedSample(app.database);
    await seedRun(app.database, sample);
    const { run } = await seedRun(app.database, sample);
    const view = await app.open(`/sample/${sample.id}`);

    await press('Review results');

    expect(view.getPathname()).toBe(`/run/${run.id}`);
  });

  test.each([
    ['Cross-date', '/choose-masters?sampleId='],
    ['Export', '/export?sampleId='],
    ['Edit rings', '/ring-editor?id='],
  ])('%s opens %s for the sample', async (name, urlPrefix) => {
    const { id } = await seedSample(app.database);
    const view = await app.open(`/sample/${id}`);

    await press(name);

    expect(view.getPathnameWithParams()).toBe(urlPrefix + id);
  });

  test('is deleted after confirmation', async () => {
    const { projectId } = await seedSample(app.database);
    await app.open(`/project/${projectId}`);
    await press(/S-01/);

    await press('Delete');
    await pressInDialog('Delete sample');

    expectTexts('No samples yet');
  });
});

describe('a dated sample', () => {
  test('shows its span and the accepted match', async () => {
    await app.open(`/sample/${(await seedDatedSample(app.database)).id}`);

    expectTexts('1450–1589', 'Upper Danube oak', 'Strong', '140 years');
    expect(screen.queryByText(/your own judgement/)).toBeNull();
  });

  test('opens the run of the accepted match, not a later one', async () => {
    const { id, runId } = await seedDatedSample(app.database);
    await seedRun(app.database, await requireSample(app.database, id));
    const view = await app.open(`/sample/${id}`);

    await press(/Accepted match/);

    expect(view.getPathname()).toBe(`/run/${runId}`);
  });

  test('says when the date is the judgement of the user', async () => {
    const { id, analysisId } = await seedDatedSample(app.database);
    await app.database.runTransaction((transaction) => acceptDate(transaction, analysisId, 1600));

    await app.open(`/sample/${id}`);

    expectTexts(/Accepted on your own judgement/);
  });

  test('says when a later reliable estimate differs from the date', async () => {
    const { id, analysisId } = await seedDatedSample(app.database);
    await app.database.runTransaction((transaction) => acceptDate(transaction, analysisId, 1600));
    await seedRun(app.database, await requireSample(app.database, id));

    await app.open(`/sample/${id}`);

    expectTexts('1461–1600', 'Last ring 1589', /This differs from the accepted date/);
  });

  test('keeps its span and shows "master changed" after a change of the master', async () => {
    const { id } = await seedDatedSample(app.database);
    await publishMasterChange(app.database, { firstYear: 1000, lastYear: 1885 });

    await app.open(`/sample/${id}`);

    expectTexts('1450–1589', 'Upper Danube oak · master changed');
  });

  test('shows "master retired"', async () => {
    const { id } = await seedDatedSample(app.database);
    await app.database.orm.update(masters).set({ retired: true });

    await app.open(`/sample/${id}`);

    expectTexts('Upper Danube oak · master retired');
  });

  test.each([
    [{ barkEdge: true }, 'Felled 1589', /The bark edge gives the exact year/],
    [{ sapwoodRingCount: 0 }, 'Felled 1597–1615 (95.4%)', 'Sapwood model: Poland (Ważny 1990)'],
    [{}, 'Felled 1597 or later', /Heartwood only/],
    [{ sapwoodRingCount: 90 }, 'Felled 1589 or later', /More sapwood rings than the model/],
    [{ species: 'Pinus', sapwoodRingCount: 9 }, 'Felled 1589 or later', /European oak only/],
  ])('with %j shows "%s"', async (overrides, expectedDate, expectedBasis) => {
    const { id: projectId } = await seedProject(app.database, { lat: 54.35, lon: 18.65 });
    const { id } = await seedDatedSample(app.database, { projectId, ...overrides });

    await app.open(`/sample/${id}`);

    expectTexts(expectedDate, expectedBasis);
  });

  test('asks for a sapwood model when the project has none', async () => {
    await app.open(`/sample/${(await seedDatedSample(app.database, { sapwoodRingCount: 9 })).id}`);

    expectTexts('Felled 1589 or later', /Choose a sapwood model/);
  });
});

describe('Finalize', () => {
  test('acceptance 7: raises the Finalized counter and disables the edit controls', async () => {
    await seedDatedSample(app.database);
    await app.open('/');
    expect(screen.getByRole('button', { name: 'Finalized: 0' })).toBeOnTheScreen();
    await press(/S-01/);

    await press('Finalize');
    await pressInDialog('Finalize');

    for (const name of ['Edit metadata', 'Edit rings', 'Cross-date', 'Delete']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    await press('Back');
    expect(screen.getByRole('button', { name: 'Finalized: 1' })).toBeOnTheScreen();
  });

  test('gives haptic feedback', async () => {
    await app.open(`/sample/${(await seedDatedSample(app.database)).id}`);

    await press('Finalize');
    await pressInDialog('Finalize');

    expect(app.device.hapticCount).toBe(1);
  });

  test('changes nothing on Cancel', async () => {
    await app.open(`/sample/${(await seedDatedSample(app.database)).id}`);

    await press('Finalize');
    await pressInDialog('Cancel');

    expectTexts('Dated');
  });

  test('reports a failed write and leaves the sample dated', async () => {
    await app.open(`/sample/${(await seedDatedSample(app.database)).id}`);
    app.database.connection.failQueries(/update "samples"/);

    await press('Finalize');
    await pressInDialog('Finalize');

    expectTexts(/That could not be saved/, 'Dated');
    expect(app.device.hapticCount).toBe(0);
  });

  test('Reopen returns the sample to dated and enables editing', async () => {
    const { id } = await seedDatedSample(app.database);
    await finalizeSample(app.database, id);
    await app.open(`/sample/${id}`);

    await press('Reopen');

    expectTexts('Dated', '1450–1589');
    expect(screen.getByRole('button', { name: 'Edit metadata' })).toBeEnabled();
  });
});
