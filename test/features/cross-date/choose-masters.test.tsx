import { act, screen } from 'expo-router/testing-library';

import { findLatestRun } from '@/db/analysis-repository';
import { deleteSample, finalizeSample, updateSampleRings } from '@/db/sample-repository';
import { findSample } from '@/db/sample-rows';
import type { Master } from '@/domain/masters/master';
import type { RunOptions } from '@/services/analysis-runner/analysis-runner';
import { buildMaster, buildWidths } from '@test/support/records';
import { createTestApp, enterText, flushUpdates, press } from '@test/support/render-app';
import { seedDatedSample, seedMasters, seedProject, seedRun, seedSample } from '@test/support/seed';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const BALTIC_OAK = buildMaster({ id: 'baltic', name: 'Baltic maritime oak', seed: 2 });
const MASTERS = [
  buildMaster(),
  BALTIC_OAK,
  buildMaster({ id: 'pine', name: 'Alpine pine', species: 'Pinus', seed: 3 }),
  buildMaster({ id: 'ozark', name: 'Ozark oak', region: 'NA', seed: 4 }),
];

async function arrangeSample(
  overrides: Parameters<typeof seedSample>[1] = {},
  masters: Master[] = MASTERS,
) {
  const app = await createTestApp();
  await seedMasters(app.database, masters);
  const sample = await seedSample(app.database, overrides);
  return { ...app, sample, getRun: () => findLatestRun(app.database, sample.id) };
}

async function openSheet(app: TestApp, sampleId: string) {
  await app.open(`/sample/${sampleId}`);
  await press('Cross-date');
}

function getSelectedNames() {
  const rows = screen.queryAllByRole('checkbox', { checked: true });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

/** Holds the analysis before its first master until `resume` is called. */
function pauseAnalysis({ services }: TestApp) {
  const { crossDateSample } = services.analysisRunner;
  const { promise, resolve } = Promise.withResolvers<void>();
  const calls: RunOptions[] = [];
  services.analysisRunner.crossDateSample = async (request, selection, options) => {
    calls.push(options);
    await promise;
    return crossDateSample(request, selection, options);
  };
  async function resume() {
    resolve();
    await flushUpdates();
  }
  return { calls, resume };
}

describe('selection', () => {
  test('starts with the masters of the default region and the species', async () => {
    const app = await arrangeSample();

    await openSheet(app, app.sample.id);

    expect(getSelectedNames()).toEqual(['Baltic maritime oak', 'Upper Danube oak']);
  });

  test('lists favorites first when that setting is on', async () => {
    const app = await arrangeSample();
    const favorites = [{ masterId: 'eu-oak-upper-danube', addedAt: '2027-01-01T00:00:00Z' }];
    for (const [key, state] of Object.entries({
      settings: { favoritesFirst: true },
      favorites: { favorites },
    })) {
      app.device.storedItems.set(key, JSON.stringify({ state, version: 1 }));
    }

    await openSheet(app, app.sample.id);

    expect(getSelectedNames()).toEqual(['Upper Danube oak', 'Baltic maritime oak']);
  });

  test('searches only the masters that stay selected', async () => {
    const app = await arrangeSample();
    await openSheet(app, app.sample.id);

    await press(/^Baltic maritime oak/, 'checkbox');
    await press('Cross-date against 1 master');

    expect((await app.getRun())?.searchedMasterIds).toEqual(['eu-oak-upper-danube']);
  });

  test('cannot start with nothing selected', async () => {
    const app = await arrangeSample();
    await openSheet(app, app.sample.id);

    await press('Deselect all');

    expect(screen.getByRole('button', { name: 'Select a master' })).toBeDisabled();
  });

  test('says when the search text hides selected masters', async () => {
    const app = await arrangeSample();
    await openSheet(app, app.sample.id);

    await enterText('Search masters', 'danube');

    expect(screen.getByText('Includes 1 master hidden by your search.')).toBeOnTheScreen();
  });

  test('offers the masters of the region when none matches the species', async () => {
    const app = await arrangeSample({ species: 'Ulmus' });
    await openSheet(app, app.sample.id);
    expect(screen.getByText('No master in Europe matches the species “Ulmus”.')).toBeOnTheScreen();

    await press('Select all 3 masters in Europe');

    expect(getSelectedNames()).toEqual(['Alpine pine', 'Baltic maritime oak', 'Upper Danube oak']);
  });

  test('switches to the region of the project in one tap', async () => {
    const app = await arrangeSample();
    const project = await seedProject(app.database, { region: 'NA' });
    await openSheet(app, (await seedSample(app.database, { projectId: project.id })).id);

    await press('Use masters from North America');

    expect(getSelectedNames()).toEqual(['Ozark oak']);
  });

  test('starts from the selection of the given run', async () => {
    const app = await arrangeSample();
    const { run } = await seedRun(app.database, app.sample, MASTERS.slice(2));

    await app.open(`/choose-masters?sampleId=${app.sample.id}&runId=${run.id}`);

    expect(getSelectedNames()).toEqual(['Alpine pine', 'Ozark oak']);
  });

  test('includes own masters, except one that contains the sample', async () => {
    const app = await arrangeSample({}, [BALTIC_OAK]);
    await seedMasters(app.database, [
      buildMaster({ id: 'a', name: 'Roof mean', origin: 'own', memberSampleIds: [app.sample.id] }),
      buildMaster({ id: 'b', name: 'Wharf mean', origin: 'own' }),
    ]);

    await openSheet(app, app.sample.id);

    expect(getSelectedNames()).toEqual(['Wharf mean', 'Baltic maritime oak']);
  });

  test('shows the offline message without a library', async () => {
    const app = await arrangeSample({}, []);

    await openSheet(app, app.sample.id);

    expect(
      screen.getByText('Library not downloaded; connect once to fetch masters.'),
    ).toBeOnTheScreen();
  });

  test('does not cross-date a finalized sample', async () => {
    const app = await createTestApp();
    const { id } = await seedDatedSample(app.database);
    await finalizeSample(app.database, id);

    await app.open(`/choose-masters?sampleId=${id}`);

    expect(screen.getByText('This sample is finalized. Reopen it to change it.')).toBeOnTheScreen();
  });
});

describe('analysis', () => {
  test('acceptance 5: the top candidate of a sample for 1450–1589 is 1589 and strong', async () => {
    const app = await arrangeSample({}, [buildMaster()]);
    await openSheet(app, app.sample.id);

    await press('Cross-date against 1 master');

    const [topRow] = await screen.findAllByRole('radio', { name: /^End year/ });
    expect(topRow).toHaveAccessibleName(/^End year 1589, Strong,/);
  });

  test('acceptance 10: cached masters date a sample after a failed refresh', async () => {
    const app = await arrangeSample();
    app.device.isOffline = true;
    await app.open('/settings');
    await press(/^Refresh library/);
    expect(screen.getByText('Library refresh failed; using cached version.')).toBeOnTheScreen();

    await press('Dashboard', 'tab');
    await press(/^S-01/);
    await press('Cross-date');
    await press('Cross-date against 2 masters');

    expect(await screen.findByText('Reliable date')).toBeOnTheScreen();
  });

  test('shows the name of the current master', async () => {
    const app = await arrangeSample();
    const { calls } = pauseAnalysis(app);
    await openSheet(app, app.sample.id);
    await press('Cross-date against 2 masters');

    await act(() => calls[0]!.onProgress({ completedCount: 1, totalCount: 2, masterId: 'baltic' }));

    expect(screen.getByText('Baltic maritime oak')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test.each(['Cancel', 'Close'])('%s stops the analysis and saves nothing', async (label) => {
    const app = await arrangeSample();
    const { calls, resume } = pauseAnalysis(app);
    await openSheet(app, app.sample.id);
    await press('Cross-date against 2 masters');

    await press(label);
    await resume();

    expect(calls[0]!.signal.aborted).toBe(true);
    expect(await app.getRun()).toBeNull();
  });

  test('reports a failure and can be started again', async () => {
    const app = await arrangeSample();
    jest.spyOn(app.services.analysisRunner, 'crossDateSample').mockRejectedValueOnce(new Error());
    await openSheet(app, app.sample.id);
    await press('Cross-date against 2 masters');
    expect(screen.getByText(/^The analysis failed, and nothing was saved/)).toBeOnTheScreen();

    await press('Cross-date against 2 masters');

    expect(await screen.findByText('Reliable date')).toBeOnTheScreen();
  });

  test('saves nothing for a sample that is edited during its analysis', async () => {
    const app = await arrangeSample();
    const { resume } = pauseAnalysis(app);
    await openSheet(app, app.sample.id);
    await press('Cross-date against 2 masters');

    const changes = { ...app.sample, widthsUm: buildWidths(90) };
    await act(() => updateSampleRings(app.database, app.sample.id, changes));
    await resume();

    expect(screen.getByText(/^The sample changed during the analysis/)).toBeOnTheScreen();
    expect(await findSample(app.database, app.sample.id)).toMatchObject({ status: 'draft' });
  });

  test('saves nothing for a sample that is deleted during its analysis', async () => {
    const app = await arrangeSample();
    const { resume } = pauseAnalysis(app);
    await openSheet(app, app.sample.id);
    await press('Cross-date against 2 masters');

    await act(() => deleteSample(app.database, app.sample.id));
    await resume();

    expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
    expect(await app.getRun()).toBeNull();
  });

  test.each([1200, 0])('gives no date for a series of constant width %d', async (widthUm) => {
    const app = await arrangeSample({ widthsUm: Array(80).fill(widthUm) });
    await openSheet(app, app.sample.id);

    await press('Cross-date against 2 masters');

    expect(await screen.findByText(/^Every ring has the same width/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept date' })).toBeNull();
  });
});
