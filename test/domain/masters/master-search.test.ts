import { runToCompletion } from '@/domain/incremental';
import {
  filterMasters,
  sortMastersByName,
  toSearchableMaster,
} from '@/domain/masters/master-search';
import { buildMaster } from '@test/support/records';

const MASTERS = [
  buildMaster({ id: 'oland', name: 'Öland', siteCodes: ['SWED339'] }),
  buildMaster({
    id: 'lodz',
    name: 'Łódź 100%',
    species: 'Pinus',
    scientificName: 'Pinus sylvestris',
  }),
  buildMaster({ id: 'ozark', name: 'ozark', region: 'NA' }),
].map(toSearchableMaster);

test.each([
  [{ searchText: 'OLAND' }, ['oland']],
  [{ searchText: ' lodz ' }, ['lodz']],
  [{ searchText: 'swed339' }, ['oland']],
  [{ searchText: 'sylvestris' }, ['lodz']],
  [{ searchText: 'oak ozark' }, ['ozark']],
  [{ searchText: '%' }, ['lodz']],
  [{ searchText: '_' }, []],
  [{ species: 'Quercus', region: 'EU' as const }, ['oland']],
  [{ ids: new Set(['ozark']) }, ['ozark']],
  [{}, ['oland', 'lodz', 'ozark']],
])('filterMasters with %j gives %j', (filter, expectedIds) => {
  expect(filterMasters(MASTERS, filter).map(({ id }) => id)).toEqual(expectedIds);
});

test('sorts by name without regard to letter case and diacritics', () => {
  const sortedMasters = runToCompletion(sortMastersByName(MASTERS));

  expect(sortedMasters.map(({ id }) => id)).toEqual(['lodz', 'oland', 'ozark']);
});
