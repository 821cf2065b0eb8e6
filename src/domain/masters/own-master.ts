import { RuleError } from '../rule-error';
import type { Master } from './master';
import { normalizeSpeciesName, resolveGenus } from './species';

/** What the user states about an own master. `species` is any name that the user chose. */
export type OwnMasterMetadata = Pick<
  Master,
  'name' | 'species' | 'region' | 'sourceText' | 'lat' | 'lon' | 'firstYear'
>;

export type OwnMasterFields = OwnMasterMetadata &
  Pick<Master, 'treeCount' | 'memberSampleIds'> & {
    indices: readonly number[];
    sampleDepth: readonly number[] | null;
  };

/** `Master.species` holds the genus, so a binomial moves to `scientificName`. */
function splitSpecies(name: string): Pick<Master, 'species' | 'scientificName'> {
  const species = resolveGenus(name) ?? name;
  return { species, scientificName: normalizeSpeciesName(name) === species ? null : name };
}

function resolveMetadata(
  { name, species, region, sourceText, lat, lon, firstYear }: OwnMasterMetadata,
  yearCount: number,
  now: Date,
): OwnMasterMetadata & Pick<Master, 'scientificName' | 'lastYear'> {
  const lastYear = firstYear + yearCount - 1;
  if (lastYear > now.getFullYear()) throw new RuleError('futureEndYear', `lastYear is ${lastYear}`);
  return { name, region, sourceText, lat, lon, firstYear, lastYear, ...splitSpecies(species) };
}

/** `version` is a millisecond timestamp, so that one ID and version never name two contents. */
export function buildOwnMaster(id: string, fields: OwnMasterFields, now: Date): Master {
  const { indices, sampleDepth, treeCount, memberSampleIds } = fields;
  if (indices.length === 0 || !indices.every((index) => index > 0 && index < Infinity)) {
    throw new RangeError('indices must hold at least one value, and only positive numbers');
  }
  if (sampleDepth !== null && sampleDepth.length !== indices.length) {
    throw new RangeError(`sampleDepth has ${sampleDepth.length} values, not ${indices.length}`);
  }
  return {
    ...resolveMetadata(fields, indices.length, now),
    id,
    chronologyType: 'site',
    treeCount,
    version: now.getTime(),
    retired: false,
    origin: 'own',
    indices: new Float64Array(indices),
    sampleDepth: sampleDepth && new Uint16Array(sampleDepth),
    siteCodes: [],
    memberSampleIds,
  };
}

/** The editable fields that the engine reads. It caches a master by ID and version. */
const VERSIONED_FIELDS = ['firstYear', 'lat', 'lon', 'scientificName'] as const;

export function applyOwnMasterEdit(master: Master, metadata: OwnMasterMetadata, now: Date): Master {
  const editedMaster = { ...master, ...resolveMetadata(metadata, master.indices.length, now) };
  return VERSIONED_FIELDS.some((field) => editedMaster[field] !== master[field])
    ? { ...editedMaster, version: Math.max(now.getTime(), master.version + 1) }
    : editedMaster;
}
