import type { Region } from '../region';

export type ChronologyType = 'regional' | 'site';

/** A master without its yearly values, as lists show it. */
export type MasterSummary = {
  id: string;
  name: string;
  /** The genus, such as "Quercus". */
  species: string;
  scientificName: string | null;
  region: Region;
  chronologyType: ChronologyType;
  firstYear: number;
  lastYear: number;
  treeCount: number;
  lat: number | null;
  lon: number | null;
  version: number;
  retired: boolean;
  /** "own" masters are made by the user and never synchronized. */
  origin: 'library' | 'own';
};

export type Master = MasterSummary & {
  sourceText: string;
  /** One positive value a year from firstYear to lastYear, centred on 100. */
  indices: Float64Array;
  /** Trees a year, aligned with indices. */
  sampleDepth: Uint16Array | null;
  /** ITRDB codes of the contributing sites. */
  siteCodes: string[];
  /** Sample.id of each sample averaged into an own master; none is scored against it. */
  memberSampleIds: string[];
};
