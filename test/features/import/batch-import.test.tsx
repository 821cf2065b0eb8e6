import { screen } from 'expo-router/testing-library';

import { listProjects, updateProject } from '@/db/project-repository';
import { listProjectSamples } from '@/db/sample-repository';
import { createPickedFile } from '@test/support/fake-services';
import { buildHeidelbergText, buildTucsonText } from '@test/support/import-files';
import {
  buildSeries,
  buildSequence,
  openImport,
  saveAsOak,
  SHORT_MESSAGE,
} from '@test/support/import-screen';
import { buildWidths } from '@test/support/records';
import { createTestApp, enterText, press, selectOption } from '@test/support/render-app';
import { seedProject, seedSample } from '@test/support/seed';

describe('several series', () => {
  test('saves the readable series, reports the broken one by line and opens the project', async () => {
    const { chooseFile, listSamples, project, view } = await openImport();
    const brokenSeries = { sampleId: 'B', widthsUm: [1200, '1x4', ...buildWidths(38)] };

    await chooseFile(buildTucsonText([buildSeries('A'), brokenSeries, buildSeries('C')]));
    expect(screen.getByText(/^Line 6, B: “1x4” is not a number/)).toBeOnTheScreen();
    await saveAsOak();

    expect((await listSamples()).map(({ sampleId }) => sampleId)).toEqual(['A', 'C']);
    expect(view.getPathname()).toBe(`/project/${project.id}`);
  });

  test('collapses a long list of errors', async () => {
    const { chooseFile } = await openImport();
    const brokenSeries = buildSequence(8, 1).map((number) => ({
      sampleId: `B${number}`,
      widthsUm: [1200, 'x', ...buildWidths(38)],
    }));
    await chooseFile(buildTucsonText([buildSeries('A'), ...brokenSeries]));
    expect(screen.getAllByText(/is not a number/)).toHaveLength(3);

    await press('Show 5 more');

    expect(screen.getAllByText(/is not a number/)).toHaveLength(8);
  });

  test('a short series starts unselected and says why', async () => {
    const { chooseFile } = await openImport();

    await chooseFile(buildTucsonText([buildSeries('A'), buildSeries('SHORT', 12)]));

    expect(screen.getByRole('checkbox', { name: 'Import SHORT' })).not.toBeChecked();
    expect(screen.getByText(SHORT_MESSAGE)).toBeOnTheScreen();
  });

  test('a short series blocks saving while it is selected', async () => {
    const { chooseFile, listSamples } = await openImport();
    await chooseFile(buildTucsonText([buildSeries('A'), buildSeries('SHORT', 12)]));

    await press('Import SHORT', 'checkbox');
    await saveAsOak();

    expect(screen.getByText('1 selected series cannot be saved.')).toBeOnTheScreen();
    expect(await listSamples()).toEqual([]);
  });

  test('deselects the series that cannot be saved in one tap', async () => {
    const { chooseFile, listSamples } = await openImport({ existingSampleId: 'A' });
    await chooseFile(buildTucsonText([buildSeries('A'), buildSeries('B')]));

    await press('Deselect');
    await saveAsOak();

    expect((await listSamples()).map(({ sampleId }) => sampleId)).toEqual(['A', 'B']);
  });

  test('Select all leaves out a short series', async () => {
    const { chooseFile } = await openImport();
    await chooseFile(buildTucsonText([buildSeries('A'), buildSeries('B'), buildSeries('C', 12)]));

    await press('Select none');
    expect(screen.getByRole('button', { name: 'Save sample' })).toBeDisabled();
    await press('Select all');

    expect(screen.getByText('2 of 3 selected')).toBeOnTheScreen();
  });

  test('keeps the unit of each series of a mixed file', async () => {
    const { chooseFile, listSamples } = await openImport();

    await chooseFile(
      `${buildTucsonText([buildSeries('A')], 999)}\n${buildTucsonText([buildSeries('B')])}`,
    );
    await saveAsOak();

    expect((await listSamples()).map(({ unitSource }) => unitSource)).toEqual(['0.01mm', 'µm']);
  });

  test('corrects the unit of one series alone', async () => {
    const { chooseFile, listSamples } = await openImport();
    await chooseFile(buildTucsonText([buildSeries('A'), buildSeries('B')], 999));

    await selectOption('Unit of this series', 'µm');
    await saveAsOak();

    expect((await listSamples()).map(({ unitSource }) => unitSource)).toEqual(['µm', '0.01mm']);
  });

  test('keeps the species field of a series open while its name is typed', async () => {
    const { chooseFile } = await openImport();
    const header = { Length: 40, Unit: '1/1000 mm' };
    await chooseFile(
      buildHeidelbergText({ ...header, KeyCode: 'A', Species: 'QUSP' }, buildWidths(40)) +
        buildHeidelbergText({ ...header, KeyCode: 'B' }, buildWidths(40)),
      'beams.fh',
    );
    await press(/^Details of A/);
    await selectOption('Species of this series', '\nother');

    await enterText('Species name', 'S');

    expect(screen.getByLabelText('Species name')).toHaveDisplayValue('S');
  });

  test('offers the parts of a series with a gap, and says why', async () => {
    const { chooseFile, listSamples } = await openImport();
    const widthsUm = [...buildWidths(35), -999, ...buildWidths(45)];

    await chooseFile(buildTucsonText([{ sampleId: 'G', widthsUm }]));
    expect(screen.getByText(/^Part 2 of 2. The series has a gap/)).toBeOnTheScreen();
    await saveAsOak();

    expect(await listSamples()).toMatchObject([
      { sampleId: 'G-1', ringCount: 35 },
      { sampleId: 'G-2', ringCount: 45 },
    ]);
  });

  test('renders a few of 1,200 series and saves them all', async () => {
    const { chooseFile, listSamples } = await openImport();

    await chooseFile(
      buildTucsonText(buildSequence(1200, 1).map((number) => buildSeries(`S${number}`))),
    );
    await screen.findByText('1,200 of 1,200 selected');
    expect(screen.getAllByLabelText('Sample ID').length).toBeLessThan(50);
    await saveAsOak();

    await screen.findByText('1,200 samples imported.');
    expect(await listSamples()).toHaveLength(1200);
  });

  test('a write that fails midway saves nothing, says so and keeps the preview', async () => {
    const { chooseFile, listSamples, database } = await openImport();
    await chooseFile(
      buildTucsonText(buildSequence(150, 1).map((number) => buildSeries(`S${number}`))),
    );
    database.connection.failQueries(/^insert into "samples"/, 1);

    await saveAsOak();

    expect(
      await screen.findByText(/could not be saved, and nothing was changed/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save 150 samples' })).toBeEnabled();
    expect(await listSamples()).toEqual([]);
  });
});

describe('project', () => {
  const FILE = createPickedFile('a.rwl', buildTucsonText([buildSeries('A')]));

  test('selects a project that is created on the way, and keeps the file', async () => {
    const app = await createTestApp();
    app.device.pickedFile = FILE;
    await app.open('/import');
    await press('Choose file');

    await press('Create project');
    await enterText('Name', 'Mill');
    await press('Save project');
    await saveAsOak();

    const [project] = await listProjects(app.database, false);
    expect(await listProjectSamples(app.database, project!.id)).toMatchObject([{ sampleId: 'A' }]);
  });

  test('a new project replaces the preselected one', async () => {
    const app = await createTestApp();
    app.device.pickedFile = FILE;
    await app.open(`/import?projectId=${(await seedProject(app.database)).id}`);
    await press('Choose file');

    await press('New project');
    await enterText('Name', 'Mill');
    await press('Save project');

    expect(screen.getByRole('combobox', { name: 'Project' })).toHaveTextContent('Mill');
  });

  test('preselects the project that it was opened for, even an archived one', async () => {
    const app = await createTestApp();
    const { id } = await seedProject(app.database, { name: 'Old barn' });
    await updateProject(app.database, id, { archived: true });
    await seedProject(app.database);
    app.device.pickedFile = FILE;

    await app.open(`/import?projectId=${id}`);
    await press('Choose file');

    expect(screen.getByRole('combobox', { name: 'Project' })).toHaveTextContent('Old barn');
  });

  test('allows a sample ID that exists in another project only', async () => {
    const app = await createTestApp();
    const otherProject = await seedProject(app.database, { name: 'Mill' });
    const { projectId } = await seedSample(app.database, { sampleId: 'A' });
    app.device.pickedFile = FILE;
    await app.open(`/import?projectId=${projectId}`);
    await press('Choose file');

    await selectOption('Project', otherProject.id);
    await saveAsOak();

    expect(await listProjectSamples(app.database, otherProject.id)).toHaveLength(1);
  });
});
