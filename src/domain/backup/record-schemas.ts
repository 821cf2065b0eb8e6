import * as v from 'valibot';

import type { Analysis, AnalysisRun } from '../analyses/analysis';
import type { Master } from '../masters/master';
import { parseMasterRecord } from '../masters/master-record';
import type { Project } from '../projects/project';
import { REGIONS } from '../region';
import { type Sample, SAMPLE_STATUSES } from '../samples/sample';
import { WIDTH_UNITS } from '../units';
import { integerSchema, latitudeSchema, longitudeSchema } from '../value-schemas';
import {
  candidateSchema,
  candidatesSchema,
  defineSchema,
  estimateSchema,
  idSchema,
  idsSchema,
  integersSchema,
  numbersSchema,
  timestampSchema,
} from './schema-parts';
import { siteDatingSchema } from './site-dating-schema';

const projectSchema = defineSchema<Project>()(
  v.object({
    id: idSchema,
    name: v.string(),
    siteName: v.string(),
    region: v.picklist(REGIONS),
    lat: v.nullable(latitudeSchema),
    lon: v.nullable(longitudeSchema),
    notes: v.string(),
    sapwoodModelId: v.nullable(v.string()),
    archived: v.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
);

const sampleSchema = defineSchema<Sample>()(
  v.object({
    id: idSchema,
    projectId: idSchema,
    sampleId: v.string(),
    species: v.string(),
    siteName: v.string(),
    unitSource: v.picklist(WIDTH_UNITS),
    widthsUm: integersSchema,
    ringCount: integerSchema,
    pith: v.boolean(),
    barkEdge: v.boolean(),
    sapwoodRingCount: v.nullable(integerSchema),
    status: v.picklist(SAMPLE_STATUSES),
    datedStartYear: v.nullable(integerSchema),
    datedEndYear: v.nullable(integerSchema),
    acceptedAnalysisId: v.nullable(idSchema),
    updatedAt: timestampSchema,
  }),
);

const runSchema = defineSchema<AnalysisRun>()(
  v.object({
    id: idSchema,
    sampleId: idSchema,
    createdAt: timestampSchema,
    method: v.picklist(['singleSample', 'siteChronology']),
    widthsUm: integersSchema,
    estimate: estimateSchema,
    searchedMasterIds: idsSchema,
    libraryVersion: integerSchema,
    outdated: v.boolean(),
  }),
);

const analysisSchema = defineSchema<Analysis>()(
  v.object({
    id: idSchema,
    runId: idSchema,
    sampleId: idSchema,
    rank: integerSchema,
    masterId: idSchema,
    masterName: v.string(),
    masterVersion: integerSchema,
    masterSourceText: v.string(),
    distanceKm: v.nullable(v.number()),
    createdAt: timestampSchema,
    candidates: candidatesSchema,
    bestEndYear: v.nullable(integerSchema),
    acceptance: v.nullable(
      v.object({
        candidate: candidateSchema,
        acceptedAt: timestampSchema,
        isUserJudgement: v.boolean(),
        masterFirstYear: integerSchema,
        masterIndices: numbersSchema,
      }),
    ),
  }),
);

/** The record of the library API, with the samples that the master contains. */
const ownMasterSchema = v.pipe(
  v.looseObject({ memberSampleIds: idsSchema }),
  v.transform(({ memberSampleIds, ...record }): Master => ({
    ...parseMasterRecord(record),
    origin: 'own',
    memberSampleIds,
  })),
);

/** One line of a backup after its header. */
export const entrySchema = v.variant('type', [
  v.object({ type: v.literal('project'), record: projectSchema }),
  v.object({ type: v.literal('sample'), record: sampleSchema }),
  v.object({ type: v.literal('run'), record: runSchema }),
  v.object({ type: v.literal('analysis'), record: analysisSchema }),
  v.object({ type: v.literal('siteDating'), record: siteDatingSchema }),
  v.object({ type: v.literal('ownMaster'), record: ownMasterSchema }),
]);

export type BackupEntry = v.InferOutput<typeof entrySchema>;
export type RecordType = BackupEntry['type'];

/** The order in a file: each record follows the one that it belongs to. */
export const RECORD_TYPES = [
  'project',
  'sample',
  'run',
  'analysis',
  'siteDating',
  'ownMaster',
] as const satisfies RecordType[];

export type RecordCounts = Record<RecordType, number>;

export function createRecordCounts(): RecordCounts {
  return { project: 0, sample: 0, run: 0, analysis: 0, siteDating: 0, ownMaster: 0 };
}

export function sumRecordCounts(counts: RecordCounts): number {
  return RECORD_TYPES.reduce((sum, type) => sum + counts[type], 0);
}
