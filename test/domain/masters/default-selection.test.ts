import { selectDefaultMasters } from '@/domain/masters/default-selection';
import { buildMaster } from '@test/support/records';

const masters = [
  buildMaster({ id: 'oak' }),
  buildMaster({ id: 'retired-oak', retired: true }),
  buildMaster({ id: 'american-oak', region: 'NA' }),
  buildMaster({ id: 'pine', species: 'Pinus' }),
  buildMaster({ id: 'own-oak', species: 'English oak', origin: 'own' }),
  buildMaster({ id: 'own-hornbeam', species: 'Hornbeam', origin: 'own' }),
];

function selectIds(species: string) {
  return selectDefaultMasters(masters, { region: 'EU', species }).map((master) => master.id);
}

test('selects the active masters of the genus in the region', () => {
  expect(selectIds('QURO')).toEqual(['oak', 'own-oak']);
});

test('matches an unlisted species by its name', () => {
  expect(selectIds('hornbeam')).toEqual(['own-hornbeam']);
});

test('selects nothing for a species without masters', () => {
  expect(selectIds('unknown')).toEqual([]);
});
