import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { finalizeSample, updateSampleRings } from '@/db/sample-repository';
import { findSample } from '@/db/sample-rows';
import type { AnalysisRun } from '@/domain/analyses/analysis';
import type { Master } from '@/domain/masters/master';
import { buildEstimate, publishMasterChange, updateRun } from '@test/support/estimates';
import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';
import { createTestApp, press, pressInDialog } from '@test/support/render-app';
import { seedDatedSample, seedMasters, seedRun, seedSample } from '@test/support/seed';

const NO_DATE = buildEstimate({ confidence: 'none', endYear: null, supportingMasterIds: [] });

type RunOverrides = { masters?: Master[]; widthsUm?: number[]; run?: Partial<AnalysisRun> };

/** By default, a reliable date of 1450–1589 on one master. */
async function arrangeRun({ masters, widthsUm, run: runChanges }: RunOverrides = {}) {
  const app = await createTestApp();
  const sample = await seedSample(app.database, widthsUm ? { widthsUm } : {});
  const { run } = await seedRun(app.database, sample, masters);
  if (runChanges) await updateRun(app.database, run.id, runChanges);
  return {
    ...app,
    sample,
    openResults: () => app.open(`/run/${run.id}`),
    getSample: () => findSample(app.database, sample.id),
  };
}

async function openResults(overrides?: RunOverrides) {
  const app = await arrangeRun(overrides);
  return { ...app, view: await app.openResults() };
}

const getRows = () => screen.getAllByRole('radio', { name: /^End year/ });
const getSelectedRows = () => screen.queryAllByRole('radio', { name: /^End year/, checked: true });
const getAcceptButton = () => screen.getByRole('button', { name: 'Accept date' });
const getChart = () => screen.getByRole('img', { name: /^Overlay/ });

describe('estimate', () => {
  test('a reliable date preselects its row', async () => {
    await openResults();

    expect(screen.getByText('Reliable date')).toBeOnTheScreen();
    expect(getSelectedRows()).toEqual([getRows()[0]]);
  });

  test.each([
    ['Possible date', buildEstimate()],
    ['No reliable date', NO_DATE],
  ])('"%s" preselects no row', async (label, estimate) => {
    await openResults({ run: { estimate } });

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(getSelectedRows()).toEqual([]);
    expect(getAcceptButton()).toBeDisabled();
  });

  test('counts the supporting masters apart from the searched ones', async () => {
    await openResults({ run: { searchedMasterIds: [buildMaster().id, 'second', 'third'] } });

    expect(screen.getByText('Supported by 1 master')).toBeOnTheScreen();
    expect(screen.getByText('3 masters searched')).toBeOnTheScreen();
  });

  test('names the competing years', async () => {
    const estimate = buildEstimate({ reason: 'competingYears', alternativeEndYears: [1702, -9] });

    await openResults({ run: { estimate } });

    expect(screen.getByText('Other years that fit: 1702, 10 BC')).toBeOnTheScreen();
  });

  test('"Add coordinates" opens the project editor', async () => {
    await openResults({ run: { estimate: NO_DATE } });

    await press(/^Add coordinates/);

    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  test('a suspected ring error opens the ring editor at that ring', async () => {
    const ringError = {
      kind: 'missingRing' as const,
      ringIndex: 60,
      correctedEndYear: 1590,
      correctedT: 9.126,
      masterId: buildMaster().id,
    };
    await openResults({ run: { estimate: buildEstimate({ reason: 'ringError', ringError }) } });
    expect(screen.getByText('A ring may be missing near ring 61')).toBeOnTheScreen();
    expect(screen.getByText(/would end in 1590 with t = 9\.13/)).toBeOnTheScreen();

    await press('Open in ring editor');

    expect(screen.getByText(/^Ring 61 · /)).toBeOnTheScreen();
  });

  test('a run from site dating says that it rests on the mean of the group', async () => {
    await openResults({ run: { method: 'siteChronology' } });

    expect(screen.getByText(/^This estimate rests on the mean of the group/)).toBeOnTheScreen();
  });
});

describe('table and overlay', () => {
  test('lists the top 10', async () => {
    await openResults();

    expect(getRows()).toHaveLength(10);
  });

  test('the columns scroll on a narrow phone with slightly larger text', async () => {
    const defaultWindow = Dimensions.get('window');
    Dimensions.set({ window: { ...defaultWindow, width: 360, fontScale: 1.15 } });

    await openResults();

    expect(screen.getByTestId('column-scroller')).toBeOnTheScreen();
    await act(() => Dimensions.set({ window: defaultWindow }));
  });

  test('labels a table whose two best t-values are close as ambiguous', async () => {
    await openResults({ widthsUm: buildWidths(140) });

    expect(screen.getByText('The best t leads by less than 1.')).toBeOnTheScreen();
  });

  test('opens the overlay on the last 56 overlapping years', async () => {
    await openResults();

    expect(getChart()).toHaveAccessibleName(/ending in 1589, .* Showing 1534–1589\.$/);
  });

  test('a tapped row moves the overlay to its year', async () => {
    await openResults({ run: { estimate: buildEstimate({ endYear: 1600 }) } });

    await press(/^End year 1589/, 'radio');

    expect(getChart()).toHaveAccessibleName(/ending in 1589/);
  });

  test('a shift shows the statistics of the next year', async () => {
    await openResults();

    await press('Shift sample one year later');

    expect(screen.getByText('More statistics for 1590')).toBeOnTheScreen();
    expect(screen.getByText(/^t −\d\.\d\d · r −0\.\d\d · \d+% · 140 years$/)).toBeOnTheScreen();
  });

  test('the zoom button widens the visible years', async () => {
    await openResults();

    await press('Zoom out');

    expect(getChart()).toHaveAccessibleName(/Showing 1501–1589/);
  });

  test('a drag to the right pans to older years', async () => {
    await openResults();

    await act(() =>
      fireGestureHandler(getByGestureTestId('overlay-pan'), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX: 5000 },
      ]),
    );

    expect(getChart()).toHaveAccessibleName(/Showing 1450–1505/);
  });

  test('a screen reader pans through the range bar', async () => {
    await openResults();

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getChart()).toHaveAccessibleName(/Showing 1507–1562/);
  });

  test('the older segments of a sample with a missing ring fit best a year earlier', async () => {
    const widthsUm = buildMatchingWidths(buildMaster(), 1410, 1589).toSpliced(80, 1);

    await openResults({ widthsUm, run: { estimate: buildEstimate() } });

    expect(screen.getAllByText('Best −1').length).toBeGreaterThanOrEqual(2);
  });

  test('a master that is too short shows the no-overlap message', async () => {
    const shortMaster = buildMaster({ id: 'short', name: 'Short oak', firstYear: 1960 });
    await openResults({ masters: [buildMaster(), shortMaster] });

    await press(/^Short oak/, 'radio');

    expect(screen.getByText('Sample does not overlap this master by 30 years.')).toBeOnTheScreen();
  });

  test('"Show all" opens the table of a searched master that was not stored', async () => {
    const app = await arrangeRun({ run: { searchedMasterIds: [buildMaster().id, 'other'] } });
    await seedMasters(app.database, [buildMaster({ id: 'other', name: 'Other oak' })]);
    await app.openResults();

    await press('Show all 2 masters');
    expect(screen.getByText(/^1589 · t \d+\.\d\d · 140 years overlap$/)).toBeOnTheScreen();
    expect(screen.getByText('Synthetic test chronology')).toBeOnTheScreen();
    await press(/^Other oak/);

    expect(getChart()).toHaveAccessibleName(/on Other oak/);
  });
});

describe('accept', () => {
  test('acceptance 6: the accepted sample is dated 1450–1589 and in the Archive', async () => {
    const app = await openResults();

    await press('Accept date');

    expect(await screen.findByText('1450–1589')).toBeOnTheScreen();
    expect(screen.getByText('Dated')).toBeOnTheScreen();
    expect(app.device.hapticCount).toBe(1);
    await press('Back');
    await press('Archive', 'tab');
    expect(screen.getByRole('button', { name: /^S-01/ })).toBeOnTheScreen();
  });

  test('a year that is not reliable is accepted only after a confirmation', async () => {
    const app = await openResults({ run: { estimate: buildEstimate() } });
    await press(/^End year 1589/, 'radio');
    await press('Accept date');
    expect(await app.getSample()).toMatchObject({ status: 'analyzed' });

    await pressInDialog('Accept on my judgement');

    expect(await app.getSample()).toMatchObject({ status: 'dated', datedEndYear: 1589 });
  });

  test('replacing a date asks first, even with a reliable year', async () => {
    const app = await createTestApp();
    const { id } = await seedDatedSample(app.database);
    const { run } = await seedRun(app.database, (await findSample(app.database, id))!);
    await app.open(`/run/${run.id}`);

    await press('Accept date');

    expect(screen.getByText(/^This replaces the accepted date 1450–1589/)).toBeOnTheScreen();
  });

  test('one dialog covers both an unreliable year and a replacement', async () => {
    const app = await createTestApp();
    await app.open(`/run/${(await seedDatedSample(app.database)).runId}`);
    await press('Shift sample one year earlier');

    await press('Accept date');

    expect(
      screen.getByText(/reliable end year is 1589.*your own judgement.*This replaces/),
    ).toBeOnTheScreen();
  });

  test('a year in the future is marked and cannot be accepted', async () => {
    const master = buildMaster({ firstYear: 2800, lastYear: 3000 });
    await openResults({ masters: [master], widthsUm: buildMatchingWidths(master, 2850, 2950) });

    await press(/^End year 2950, Strong, In the future/, 'radio');

    expect(getAcceptButton()).toBeDisabled();
    expect(screen.getByText('An end year in the future cannot be accepted.')).toBeOnTheScreen();
  });

  test('an outdated run stays readable and cannot be accepted', async () => {
    const app = await arrangeRun();
    await updateSampleRings(app.database, app.sample.id, {
      ...app.sample,
      widthsUm: buildWidths(90),
    });

    await app.openResults();

    expect(screen.getByText('Outdated analysis')).toBeOnTheScreen();
    expect(screen.queryByText('Reliable date')).toBeNull();
    expect(getSelectedRows()).toEqual([]);
    expect(screen.getByText('S-01 · 140 rings')).toBeOnTheScreen();
    expect(getAcceptButton()).toBeDisabled();
  });

  test('a finalized sample accepts no other year', async () => {
    const app = await createTestApp();
    const { id, runId } = await seedDatedSample(app.database);
    await finalizeSample(app.database, id);
    await app.open(`/run/${runId}`);

    await press('Shift sample one year later');

    expect(getAcceptButton()).toBeDisabled();
    expect(screen.getByText('This sample is finalized. Reopen it to change it.')).toBeOnTheScreen();
  });

  test('a write that fails midway is reported and leaves the sample undated', async () => {
    const app = await openResults();
    app.database.connection.failQueries(/update "analyses"/);

    await press('Accept date');

    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(await app.getSample()).toMatchObject({ status: 'analyzed', datedEndYear: null });
  });
});

describe('library changes', () => {
  test('a changed master keeps its table, without overlay or acceptance', async () => {
    const app = await arrangeRun();
    await publishMasterChange(app.database);

    await app.openResults();

    expect(screen.getByText('master changed')).toBeOnTheScreen();
    expect(getRows()).toHaveLength(10);
    expect(screen.queryByRole('img', { name: /^Overlay/ })).toBeNull();
    expect(getAcceptButton()).toBeDisabled();
  });

  test('a changed supporting master outdates the estimate on every other master', async () => {
    const app = await arrangeRun({
      masters: [buildMaster(), buildMaster({ id: 'other', name: 'Other oak', seed: 5 })],
    });
    await publishMasterChange(app.database);
    await app.openResults();

    await press(/^Other oak/, 'radio');
    await press(/^End year 1589/, 'radio');

    expect(screen.getByText('Outdated result')).toBeOnTheScreen();
    expect(getAcceptButton()).toBeDisabled();
  });

  test('a retired master still shows the overlay of its accepted date', async () => {
    const app = await createTestApp();
    const { runId } = await seedDatedSample(app.database);
    await publishMasterChange(app.database, { retired: true });

    await app.open(`/run/${runId}`);

    expect(screen.getByText('master retired')).toBeOnTheScreen();
    expect(screen.getByText('Reliable date')).toBeOnTheScreen();
    expect(getChart()).toHaveAccessibleName(/ending in 1589/);
  });
});
