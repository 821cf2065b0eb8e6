import { act, screen, within } from 'expo-router/testing-library';

import { buildCrnText, buildHeidelbergText, buildTucsonText } from '@test/support/import-files';
import {
  buildSeries,
  buildSequence,
  openImport,
  saveAsOak,
  SHORT_MESSAGE,
} from '@test/support/import-screen';
import { buildWidths } from '@test/support/records';
import {
  enterText,
  flushUpdates,
  press,
  pressInDialog,
  selectOption,
} from '@test/support/render-app';

const DUPLICATE_MESSAGE = 'Sample ID already exists in this project.';

describe('one series', () => {
  const RINGS_120 = buildTucsonText(
    [{ sampleId: 'GD-15', widthsUm: buildSequence(120, 1010, 10) }],
    999,
  );

  test('acceptance 2: the preview shows the 120 values of a Tucson file in µm', async () => {
    const { chooseFile } = await openImport();

    await chooseFile(RINGS_120);
    await press('All 120');

    const cells = within(screen.getByTestId('dialog')).getAllByText(/^\d{4}$/);
    expect(cells.map((cell) => cell.props.children)).toEqual(buildSequence(120, 1010, 10));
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
        widthsUm: buildSequence(120, 1010, 10),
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
    await enterText('Series text', buildSequence(30, 101).join('\n'));
    await press('Preview text');

    await enterText('Sample ID', 'P-1');
    await selectOption('Unit', '0.01mm');
    await press('Youngest ring first', 'switch');
    await saveAsOak();

    expect((await listSamples())[0]?.widthsUm).toEqual(buildSequence(30, 1300, -10));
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

    await chooseFile(buildHeidelbergText(header, buildSequence(40, 100)), 'h1.fh');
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
