import * as v from 'valibot';

import {
  candidatesSchema,
  defineSchema,
  estimateSchema,
  idSchema,
  idsSchema,
  integersSchema,
  numbersSchema,
  timestampSchema,
} from './schema-parts';
import type { SiteDatingRequest, SiteGroup } from '../site-dating/types';
import type { SiteDating } from '../site-review/site-dating';
import { createArraySchema, integerSchema } from '../value-schemas';

const siteSampleSchema = v.object({
  id: idSchema,
  species: v.string(),
  widthsUm: integersSchema,
  acceptedDate: v.nullable(
    v.object({ endYear: integerSchema, confidence: v.picklist(['high', 'low']) }),
  ),
});

const requestSchema = defineSchema<SiteDatingRequest>()(
  v.object({
    genera: v.array(
      v.object({ genus: v.string(), samples: v.array(siteSampleSchema), masterIds: idsSchema }),
    ),
    excludedSampleIds: idsSchema,
    memberSampleIdsByMasterId: v.record(v.string(), idsSchema),
    location: v.nullable(v.object({ lat: v.number(), lon: v.number() })),
    currentYear: integerSchema,
  }),
);

const matchesSchema = v.array(
  v.object({
    masterId: idSchema,
    candidates: candidatesSchema,
    distanceKm: v.nullable(v.number()),
  }),
);

const proposalEntries = {
  sampleId: idSchema,
  estimate: estimateSchema,
  matches: matchesSchema,
  acceptedEndYear: v.nullable(integerSchema),
};

const conflictSchema = v.object({
  sampleId: idSchema,
  acceptedEndYear: integerSchema,
  proposedEndYear: integerSchema,
});

const memberSchema = v.object({
  ...proposalEntries,
  relativeStartYear: integerSchema,
  relativeEndYear: integerSchema,
  fit: v.nullable(
    v.object({ overlap: integerSchema, r: v.number(), t: v.number(), glk: v.number() }),
  ),
  isFitReliable: v.boolean(),
});

const groupSchema = defineSchema<SiteGroup>()(
  v.object({
    members: v.array(memberSchema),
    chronology: v.object({
      firstYear: integerSchema,
      lastYear: integerSchema,
      indices: numbersSchema,
      sampleDepth: integersSchema,
      treeCount: integerSchema,
    }),
    estimate: estimateSchema,
    basis: v.picklist(['library', 'anchors', 'floating']),
    matches: matchesSchema,
    anchorSampleIds: idsSchema,
    conflicts: v.array(conflictSchema),
  }),
);

const genusDatingSchema = v.object({
  genus: v.string(),
  searchedMasterIds: idsSchema,
  groups: v.array(groupSchema),
  ungroupedSamples: v.array(
    v.object({ ...proposalEntries, isExcluded: v.boolean(), conflict: v.nullable(conflictSchema) }),
  ),
  tMatrix: v.object({
    sampleIds: idsSchema,
    tValues: v.array(createArraySchema<number | null>((t) => t === null || Number.isFinite(t))),
  }),
});

export const siteDatingSchema = defineSchema<SiteDating>()(
  v.object({
    projectId: idSchema,
    createdAt: timestampSchema,
    libraryVersion: integerSchema,
    masterVersions: v.record(v.string(), integerSchema),
    request: requestSchema,
    result: v.object({ genera: v.array(genusDatingSchema) }),
  }),
);
