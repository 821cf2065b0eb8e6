import {
  changeScope,
  createDefaultSelection,
  restoreSelection,
} from '@/domain/analyses/master-selection';
import { toSearchableMaster } from '@/domain/masters/master-search';
import { buildMaster } from '@test/support/records';

const MASTERS = [
  buildMaster({ id: 'eu-oak-1' }),
  buildMaster({ id: 'eu-oak-2' }),
  buildMaster({ id: 'eu-pine', species: 'Pinus' }),
  buildMaster({ id: 'na-oak', region: 'NA' }),
].map(toSearchableMaster);

const EUROPEAN_OAKS = createDefaultSelection(MASTERS, 'EU', 'English oak');

test('the default selection holds the masters of the region and genus', () => {
  expect(EUROPEAN_OAKS).toEqual({
    scope: { region: 'EU', species: 'Quercus' },
    selectedIds: new Set(['eu-oak-1', 'eu-oak-2']),
  });
});

test('without a species match, the region is listed and nothing is selected', () => {
  expect(createDefaultSelection(MASTERS, 'EU', 'Ulmus')).toEqual({
    scope: { region: 'EU', species: null },
    selectedIds: new Set(),
  });
});

test('a restored selection gets a scope that hides none of its masters', () => {
  expect(restoreSelection(MASTERS, ['eu-oak-1', 'na-oak', 'retired'])).toEqual({
    scope: { region: null, species: 'Quercus' },
    selectedIds: new Set(['eu-oak-1', 'na-oak']),
  });
});

test('a selection without any available master is not restored', () => {
  expect(restoreSelection(MASTERS, ['retired'])).toBeNull();
});

test('widening the scope selects no further master', () => {
  const { selectedIds } = changeScope(MASTERS, EUROPEAN_OAKS, { region: null, species: null });

  expect([...selectedIds]).toEqual(['eu-oak-1', 'eu-oak-2']);
});

test('a scope deselects the masters that it hides', () => {
  const { selectedIds } = changeScope(MASTERS, EUROPEAN_OAKS, { region: 'NA', species: null });

  expect([...selectedIds]).toEqual([]);
});

test('another region and species replace the selection with their masters', () => {
  const { selectedIds } = changeScope(MASTERS, EUROPEAN_OAKS, { region: 'EU', species: 'Pinus' });

  expect([...selectedIds]).toEqual(['eu-pine']);
});
