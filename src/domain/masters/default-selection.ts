import type { Region } from '../region';
import type { MasterSummary } from './master';
import { getGenusKey } from './species';

/** The masters of the region that match the genus of species, in their given order. */
export function selectDefaultMasters<T extends MasterSummary>(
  masters: readonly T[],
  { region, species }: { region: Region; species: string },
): T[] {
  const genusKey = getGenusKey(species);
  // Resolves each distinct name once; the library has 5,000 masters and about 30 names.
  const matchingSpecies = new Set(
    [...new Set(masters.map((master) => master.species))].filter(
      (masterSpecies) => getGenusKey(masterSpecies) === genusKey,
    ),
  );
  return masters.filter(
    (master) => !master.retired && master.region === region && matchingSpecies.has(master.species),
  );
}
