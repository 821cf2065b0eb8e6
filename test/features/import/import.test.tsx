import { act, screen, within } from 'expo-router/testing-library';

import { listProjects, updateProject } from '@/db/project-repository';
import { listProjectSamples } from '@/db/sample-repository';
import { createPickedFile } from '@test/support/fake-services';
import { buildCrnText, buildHeidelbergText, buildTucsonText } from '@test/support/import-files';
import { buildWidths } from '@test/support/records';
import {
  createTestApp,
  enterText,
  flushUpdates,
  press,
  pressInDialog,
  selectOption,
} from '@test/support/render-app';
import { seedProject, seedSample } from '@test/support/seed';

const DUPLICATE_MESSAGE = 'Sample ID already exists in this project.';
const SHORT_MESSAGE = 'At least 30 rings are needed.';

function countUp(count: number, first: number, step = 1) {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

function buildSeries(sampleId: string, ringCount = 40) {
  return { sampleId, widthsUm: buildWidths(ringCount) };
}

async function openImport({ existingSampleId = '' } = {}) {
  const app = await createTestApp();
  const project = await seedProject(app.database);
  if (existingSampleId)
    await seedSample(app.database, { projectId: project.id, sampleId: existingSampleId });
  const view = await app.open('/');
  await press('Import series');

  async function chooseFile(content: string | Uint8Array, name = 'beams.rwl') {
    app.device.pickedFile = createPickedFile(name, content);
    await press('Choose file');
  }

  const listSamples = () => listProjectSamples(app.database, project.id);
  return { ...app, project, view, chooseFile, listSamples };
}

async function saveAsOak() {
  await selectOption('Species', 'Quercus');
  await press(/^Save .*samples?$/);
}

describe('one series', () => {
  const RINGS_120 = buildTucsonText([{ sampleId: 'GD-15', widthsUm: countUp(120, 1010, 10) }], 999);

  test('acceptance 2: the preview shows the 120 values of a Tucson file in µm', async () => {
    const { chooseFile } = await openImport();

    await chooseFile(RINGS_120);
    await press('All 120');

    const cells = within(screen.getByTestId('dialog')).getAllByText(/^\d{4}$/);
    expect(cells.map((cell) => cell.props.children)).toEqual(countUp(120, 1010, 10));
  });

  test('acceptance 2: saving creates a draft sample and opens it', async () => {
    const { chooseFile, listSamples, view } = await openImport();

    await chooseFile(RINGS_120);
    await saveAsOak();

    const samples = await listSamples();
    expect(samples).toMatchObject([
      {
        sampleId: 'GD-15',
        status: 'draft',
        species: 'Quercus',
        siteName: 'Gdańsk granary',
        unitSource: '0.01mm',
        widthsUm: countUp(120, 1010, 10),
        datedEndYear: null,
      },
    ]);
    expect(view.getPathname()).toBe(`/sample/${samples[0]!.id}`);
  });

  test('acceptance 3: a CSV with 25 widths cannot be saved', async () => {
    const { chooseFile, listSamples } = await openImport();

    await chooseFile(['width', ...buildWidths(25)].join('\n'), 'short.csv');
    await selectOption('Unit', 'µm');
    await saveAsOak();

    expect(screen.getByText(SHORT_MESSAGE)).toBeOnTheScreen();
    expect(await listSamples()).toEqual([]);
  });

  test('acceptance 4: a sample ID that exists in the project creates no record', async () => {
    const { chooseFile, listSamples } = await openImport({ existingSampleId: 'S-01' });

    await chooseFile(buildTucsonText([buildSeries('S-01')]));
    await saveAsOak();

    expect(screen.getByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
    expect(await listSamples()).toHaveLength(1);
  });

  test('saves a duplicate once its ID is changed', async () => {
    const { chooseFile, listSamples } = await openImport({ existingSampleId: 'S-01' });
    await chooseFile(buildTucsonText([buildSeries('S-01')]));

    await enterText('Sample ID', ' S-02 ');
    await saveAsOak();

    expect((await listSamples()).map(({ sampleId }) => sampleId)).toEqual(['S-01', 'S-02']);
  });

  test('requires a species', async () => {
    const { chooseFile, listSamples } = await openImport();
    await chooseFile(RINGS_120);

    await press('Save sample');

    expect(screen.getByText('Choose a species.')).toBeOnTheScreen();
    expect(await listSamples()).toEqual([]);
  });

  test('asks for the unit when the file states none', async () => {
    const { chooseFile, listSamples } = await openImport();
    await chooseFile(buildWidths(40).join('\n'), 'beam.csv');

    await saveAsOak();

    expect(screen.getByText('Choose a unit.')).toBeOnTheScreen();
    expect(await listSamples()).toEqual([]);
  });

  test('shows the mean width of a corrected unit, and warns of an unusual one', async () => {
    const { chooseFile } = await openImport();
    await chooseFile(RINGS_120);

    await selectOption('Unit', 'mm');

    expect(screen.getByText('Mean 160.50 mm')).toBeOnTheScreen();
    expect(screen.getByText(/unusual for wood/)).toBeOnTheScreen();
  });

  test('reverses a pasted single column on request', async () => {
    const { listSamples } = await openImport();
    await enterText('Series text', countUp(30, 101).join('\n'));
    await press('Preview text');

    await enterText('Sample ID', 'P-1');
    await selectOption('Unit', '0.01mm');
    await press('Youngest ring first', 'switch');
    await saveAsOak();

    expect((await listSamples())[0]?.widthsUm).toEqual(countUp(30, 1300, -10));
  });

  test('previews the clipboard', async () => {
    const { device } = await openImport();
    device.clipboardText = RINGS_120;

    await press('Paste');

    expect(screen.getByText('Tucson · 1 series read')).toBeOnTheScreen();
  });

  test('carries over species, pith, bark edge and sapwood', async () => {
    const { chooseFile, listSamples } = await openImport();
    const header = {
      KeyCode: 'H1',
      Length: 40,
      Species: 'QUSP',
      Pith: 'P',
      WaldKante: 'WKL',
      SapWoodRings: 14,
    };

    await chooseFile(buildHeidelbergText(header, countUp(40, 100)), 'h1.fh');
    await press('Save sample');

    expect(await listSamples()).toMatchObject([
      { species: 'Quercus', pith: true, barkEdge: true, sapwoodRingCount: 14 },
    ]);
  });

  test('saves once on a double tap', async () => {
    const { chooseFile, listSamples } = await openImport();
    await chooseFile(RINGS_120);
    await selectOption('Species', 'Quercus');

    const button = screen.getByRole('button', { name: 'Save sample' });
    await act(async () => {
      button.props.onClick({ nativeEvent: {} });
      button.props.onClick({ nativeEvent: {} });
    });
    await flushUpdates();

    expect(await listSamples()).toHaveLength(1);
    expect(screen.queryByText(DUPLICATE_MESSAGE)).toBeNull();
  });

  test('asks before it discards a loaded file', async () => {
    const { chooseFile, view } = await openImport();
    await chooseFile(RINGS_120);

    await press('Close');
    await pressInDialog('Keep editing');

    expect(view.getPathname()).toBe('/import');
  });

  test('keeps the edits when Replace is abandoned', async () => {
    const { chooseFile } = await openImport();
    await chooseFile(RINGS_120);
    await enterText('Sample ID', 'EDITED');

    await press('Replace');
    await press('Back to the preview');

    expect(screen.getByDisplayValue('EDITED')).toBeOnTheScreen();
  });
});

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
    const brokenSeries = countUp(8, 1).map((number) => ({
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

    await chooseFile(buildTucsonText(countUp(1200, 1).map((number) => buildSeries(`S${number}`))));
    await screen.findByText('1,200 of 1,200 selected');
    expect(screen.getAllByLabelText('Sample ID').length).toBeLessThan(50);
    await saveAsOak();

    await screen.findByText('1,200 samples imported.');
    expect(await listSamples()).toHaveLength(1200);
  });

  test('a write that fails midway saves nothing, says so and keeps the preview', async () => {
    const { chooseFile, listSamples, database } = await openImport();
    await chooseFile(buildTucsonText(countUp(150, 1).map((number) => buildSeries(`S${number}`))));
    database.connection.failQueries(/^insert into "samples"/, 1);

    await saveAsOak();

    expect(
      await screen.findByText(/could not be saved, and nothing was changed/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save 150 samples' })).toBeEnabled();
    expect(await listSamples()).toEqual([]);
  });
});

describe('refused files', () => {
  test('refuses a file over 16 MB without reading it', async () => {
    const { device } = await openImport();
    const readBytes = jest.fn();
    device.pickedFile = { name: 'huge.rwl', byteCount: 16 * 1024 * 1024 + 1, readBytes };

    await press('Choose file');

    expect(screen.getByText(/larger than 16 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('says what to do with a picture', async () => {
    const { chooseFile } = await openImport();

    await chooseFile(
      Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0),
      'core.png',
    );

    expect(screen.getByText(/This is a picture/)).toBeOnTheScreen();
  });

  test('reports a file that the device cannot read', async () => {
    const { device } = await openImport();
    device.pickedFile = {
      name: 'a.rwl',
      byteCount: 10,
      readBytes: () => Promise.reject(new Error('EACCES')),
    };

    await press('Choose file');

    expect(screen.getByText(/That could not be read/)).toBeOnTheScreen();
  });

  test('passes a chronology on to the master editor', async () => {
    const { chooseFile, view } = await openImport();
    await chooseFile(buildCrnText('LAB', 1500, buildWidths(60)), 'lab.crn');

    await press('Make an own master');

    expect(view.getPathname()).toBe('/master-editor');
    expect(await screen.findByText('1500–1559')).toBeOnTheScreen();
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
