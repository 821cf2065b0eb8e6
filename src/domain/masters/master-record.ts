import * as v from 'valibot';

import { REGIONS } from '../region';
import {
  createArraySchema,
  integerSchema,
  latitudeSchema,
  longitudeSchema,
} from '../value-schemas';
import type { Master } from './master';

export const MAXIMUM_SAMPLE_DEPTH = 65_535;

function isIndexValue(value: unknown): boolean {
  return typeof value === 'number' && value > 0 && value < Infinity;
}

function isSampleDepth(value: unknown): boolean {
  return (
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 0 &&
    value <= MAXIMUM_SAMPLE_DEPTH
  );
}

/** A master as the library API serves it. Only the fields of the first block are required. */
const masterRecordSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    name: v.pipe(v.string(), v.nonEmpty()),
    species: v.string(),
    region: v.picklist(REGIONS),
    firstYear: integerSchema,
    lastYear: integerSchema,
    indices: createArraySchema<number>(isIndexValue, 'indices must be positive numbers'),
    treeCount: v.pipe(integerSchema, v.minValue(0)),
    sourceText: v.string(),
    version: v.pipe(integerSchema, v.minValue(0)),
    retired: v.boolean(),

    chronologyType: v.nullish(v.picklist(['regional', 'site']), 'site'),
    scientificName: v.nullish(v.string(), null),
    lat: v.nullish(latitudeSchema, null),
    lon: v.nullish(longitudeSchema, null),
    sampleDepth: v.nullish(
      createArraySchema<number>(
        isSampleDepth,
        `sampleDepth must be integers from 0 to ${MAXIMUM_SAMPLE_DEPTH}`,
      ),
      null,
    ),
    siteCodes: v.nullish(v.array(v.string()), () => []),
  }),
  v.check(
    ({ indices, firstYear, lastYear }) =>
      indices.length > 0 && indices.length === lastYear - firstYear + 1,
    'indices must hold one value for each year from firstYear to lastYear',
  ),
  v.check(
    ({ indices, sampleDepth }) => sampleDepth === null || sampleDepth.length === indices.length,
    'sampleDepth must have the length of indices',
  ),
);

/** Converts an API record to a library master; throws a ValiError for an invalid record. */
export function parseMasterRecord(input: unknown): Master {
  const record = v.parse(masterRecordSchema, input);
  return {
    ...record,
    scientificName: record.scientificName || null,
    indices: new Float64Array(record.indices),
    sampleDepth: record.sampleDepth && new Uint16Array(record.sampleDepth),
    origin: 'library',
    memberSampleIds: [],
  };
}
