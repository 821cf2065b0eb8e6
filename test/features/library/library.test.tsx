import { screen, within } from 'expo-router/testing-library';

import { findMaster } from '@/db/master-repository';
import { buildMaster } from '@test/support/records';
import {
  createTestApp,
  enterText,
  press,
  pressInDialog,
  selectOption,
} from '@test/support/render-app';
import { seedMasters } from '@test/support/seed';

const OFFLINE_MESSAGE = 'Library not downloaded; connect once to fetch masters.';

const MASTERS = [
  buildMaster({ id: 'danube', name: 'Upper Danube oak' }),
  buildMaster({ id: 'baltic', name: 'Baltic maritime oak' }),
  buildMaster({ id: 'oland', name: 'Öland', chronologyType: 'site', siteCodes: ['SWED339'] }),
  buildMaster({
    id: 'altai',
    name: 'Altai',
    chronologyType: 'site',
    species: 'Larix',
    region: 'AS',
  }),
];
const OWN_MASTER = buildMaster({
  id: 'own',
  name: 'Lab oak',
  origin: 'own',
  version: 1799000000000,
});

async function createLibraryApp(masters = MASTERS, favoriteIds: string[] = []) {
  const app = await createTestApp();
  await seedMasters(app.database, masters);
  const favorites = favoriteIds.map((masterId) => ({ masterId, addedAt: '2027-01-01T00:00:00Z' }));
  app.device.storedItems.set('favorites', JSON.stringify({ state: { favorites }, version: 1 }));
  return app;
}

/** In the order on screen: FlashList recycles its cells, and positions them by `top`. */
function listMasterNames() {
  const getTop = (element: ReturnType<typeof screen.getByTestId>): number =>
    element.props.style?.top ?? getTop(element.parent!);
  return screen
    .queryAllByTestId('master-row')
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => within(row).getAllByText(/./)[0]!.props.children);
}

describe('Library', () => {
  test('lists regional masters before site masters, each by name', async () => {
    await (await createLibraryApp(MASTERS, ['oland'])).open('/library');

    expect(listMasterNames()).toEqual([
      'Baltic maritime oak',
      'Upper Danube oak',
      'Altai',
      'Öland',
    ]);
  });

  test('acceptance 8: Favorites First lists two starred masters first, and the counter shows 2', async () => {
    await (await createLibraryApp()).open('/library');
    await press('Add Öland to favorites');
    await press('Add Upper Danube oak to favorites');

    await press('Settings', 'tab');
    await press('Favorites First', 'switch');
    await press('Library', 'tab');

    expect(listMasterNames()).toEqual([
      'Upper Danube oak',
      'Öland',
      'Baltic maritime oak',
      'Altai',
    ]);
    await press('Dashboard', 'tab');
    expect(screen.getByRole('button', { name: 'Favorites: 2' })).toBeOnTheScreen();
  });

  test('combines the region and the search', async () => {
    await (await createLibraryApp()).open('/library');

    await press('Europe', 'radio');
    await enterText('Search masters', 'ALT');

    expect(listMasterNames()).toEqual(['Baltic maritime oak']);
  });

  test('filters by species', async () => {
    await (await createLibraryApp()).open('/library');

    await selectOption('Species', 'Larix');

    expect(listMasterNames()).toEqual(['Altai']);
  });

  test('offers to clear filters that match nothing', async () => {
    await (await createLibraryApp()).open('/library');
    await enterText('Search masters', 'baobab');
    expect(screen.getByText('No masters match.')).toBeOnTheScreen();

    await press('Clear filters');

    expect(listMasterNames()).toHaveLength(4);
  });

  test('shows exactly the favorites each time that the counter is tapped', async () => {
    await (await createLibraryApp(MASTERS, ['altai'])).open('/');
    await press('Favorites: 1');
    await press('Favorites', 'checkbox');
    await enterText('Search masters', 'oak');

    await press('Dashboard', 'tab');
    await press('Favorites: 1');

    expect(listMasterNames()).toEqual(['Altai']);
  });

  test('lists a retired master only among the favorites, until its star is removed', async () => {
    const retiredMaster = buildMaster({ id: 'elbe', name: 'Elbe oak', retired: true });
    await (await createLibraryApp([...MASTERS, retiredMaster], ['elbe'])).open('/library');
    expect(screen.queryByText('Elbe oak')).toBeNull();

    await press('Favorites', 'checkbox');
    expect(screen.getByText('master retired')).toBeOnTheScreen();
    await press('Remove Elbe oak from favorites');

    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  test('removes favorites whose masters are not on the device', async () => {
    await (await createLibraryApp(MASTERS, ['gone', 'altai'])).open('/library?filter=favorites');

    await press('Remove from favorites');
    await press('Dashboard', 'tab');

    expect(screen.getByRole('button', { name: 'Favorites: 1' })).toBeOnTheScreen();
  });

  test('shows the offline message and Add own master without a library', async () => {
    const app = await createLibraryApp([]);
    app.device.isOffline = true;

    await app.open('/library');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add own master' })).toBeOnTheScreen();
  });

  test('lists own masters under the offline message, and the library after a refresh', async () => {
    const app = await createLibraryApp([OWN_MASTER]);
    await app.open('/library');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Your master')).toBeOnTheScreen();

    app.device.serverMasters = [buildMaster()];
    await press('Refresh library');

    expect(listMasterNames()).toEqual(['Lab oak', 'Upper Danube oak']);
  });

  test('recovers from a failed read', async () => {
    const app = await createLibraryApp();
    await app.open('/');
    app.database.connection.failQueries(/from "masters"/);
    await press('Library', 'tab');

    app.database.connection.stopFailing();
    await press('Try again');

    expect(listMasterNames()).toHaveLength(4);
  });
});

describe('Master detail', () => {
  test('opens from its row with the span, length, trees, species, source and version', async () => {
    await (await createLibraryApp()).open('/library');

    await press(/^Upper Danube oak/);

    const texts = [
      '1100–1985',
      '886 years',
      '42',
      'Oak · Quercus · Europe',
      'Synthetic test chronology',
      'Regional master · Version 1',
    ];
    for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('describes both charts to a screen reader', async () => {
    const indices = Float64Array.of(80, 100, 125);
    const master = buildMaster({
      firstYear: -1,
      lastYear: 1,
      indices,
      sampleDepth: Uint16Array.of(3, 9, 4),
    });

    await (await createLibraryApp([master])).open(`/master/${master.id}`);

    expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
      'Trend chart for 2 BC–AD 1: ring-width indices from 80 to 125',
      'Sample depth chart: from 3 to 9 trees per year',
    ]);
  });

  test('copies the whole of a collapsed citation', async () => {
    const sourceText = `Introduction\n${'First site. '.repeat(40)}\nLast site`;
    const app = await createLibraryApp([buildMaster({ id: 'long', sourceText })]);
    await app.open('/master/long');
    expect(screen.queryByText('Last site')).toBeNull();

    await press('Copy citation');

    expect(app.device.clipboardText).toBe(sourceText);
  });

  test('does not show the version of an own master', async () => {
    await (await createLibraryApp([OWN_MASTER])).open('/master/own');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByText(/Version/)).toBeNull();
  });

  test('deletes an own master together with its favorite', async () => {
    const app = await createLibraryApp([...MASTERS, OWN_MASTER], ['own']);
    await app.open('/library');
    await press(/^Lab oak/);

    await press('Delete');
    await pressInDialog('Delete');

    expect(await findMaster(app.database, 'own')).toBeNull();
    await press('Dashboard', 'tab');
    expect(screen.getByRole('button', { name: 'Favorites: 0' })).toBeOnTheScreen();
  });

  test('keeps the favorite when the deletion fails', async () => {
    const app = await createLibraryApp([OWN_MASTER], ['own']);
    await app.open('/master/own');
    app.database.connection.failQueries(/^delete from "masters"/);

    await press('Delete');
    await pressInDialog('Delete');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove Lab oak from favorites' })).toBeOnTheScreen();
  });

  test('says so when the master does not exist', async () => {
    await (await createLibraryApp()).open('/master/unknown');

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});
