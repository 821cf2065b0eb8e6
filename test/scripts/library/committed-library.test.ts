import { resolveGenus } from '@/domain/masters/species';

import { readLibrary } from '../../../scripts/library/read-library';
import { readRegionalDefinitions } from '../../../scripts/library/regional-masters';

const library = readLibrary();

function getMaster(id: string) {
  return library.find((master) => master.id === id);
}

test('has unique lower-case slugs as IDs', () => {
  const slugs = library.map(({ id }) => id).filter((id) => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(id));

  expect(new Set(slugs).size).toBe(library.length);
});

test('has Upper Danube oak from the first year of its measurements', () => {
  expect(getMaster('eu-oak-upper-danube')).toMatchObject({
    name: 'Upper Danube oak',
    firstYear: 1462,
    siteCodes: ['AUST112', 'AUST113', 'AUST114'],
  });
});

test('has Baltic maritime oak', () => {
  expect(getMaster('eu-oak-baltic-maritime')).toMatchObject({
    name: 'Baltic maritime oak',
    firstYear: 996,
  });
});

test('has a master for each regional definition', () => {
  expect(readRegionalDefinitions().filter(({ id }) => !getMaster(id))).toEqual([]);
});

test('cites every contributing site with a DOI', () => {
  const uncitedCodes = library.flatMap(({ siteCodes, sourceText }) =>
    siteCodes.filter((code) => !sourceText.includes(`ITRDB ${code}. https://doi.org/`)),
  );

  expect(uncitedCodes).toEqual([]);
});

test('has only species that resolve to their genus', () => {
  const unresolvedMasters = library.filter(
    ({ scientificName, species }) => resolveGenus(scientificName ?? '') !== species,
  );

  expect(unresolvedMasters.map(({ id }) => id)).toEqual([]);
});
