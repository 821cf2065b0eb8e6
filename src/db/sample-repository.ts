import { desc, eq, inArray } from 'drizzle-orm';

import { getCurrentTimestamp } from '@/core/clock';
import { RuleError } from '@/domain/rule-error';
import type { NewSample, Sample, SampleMetadata } from '@/domain/samples/sample';
import {
  areWidthsEqual,
  assertEditable,
  assertValidRings,
  markFinalized,
  markReopened,
  replaceRings,
  type RingChanges,
} from '@/domain/samples/sample-rules';

import { splitIntoBatches } from './batches';
import type { Database, QueryContext } from './database';
import { requireSample, sampleColumns, toSampleRow, writeSample } from './sample-rows';
import { analysisRuns } from './schema/analyses';
import { samples } from './schema/samples';

/** In the order of their sample IDs. Read in batches, since a project can hold thousands. */
export async function listProjectSamples(
  { orm }: QueryContext,
  projectId: string,
): Promise<Sample[]> {
  const order = [samples.sampleIdKey, samples.sampleId];
  const rows = await orm
    .select({ id: samples.id })
    .from(samples)
    .where(eq(samples.projectId, projectId))
    .orderBy(...order);

  const projectSamples: Sample[] = [];
  for (const ids of splitIntoBatches(rows.map(({ id }) => id))) {
    const batch = await orm
      .select(sampleColumns)
      .from(samples)
      .where(inArray(samples.id, ids))
      .orderBy(...order);
    projectSamples.push(...batch);
  }
  return projectSamples;
}

export function listRecentProjectSamples(
  { orm }: QueryContext,
  projectId: string,
  limit: number,
): Promise<Sample[]> {
  return orm
    .select(sampleColumns)
    .from(samples)
    .where(eq(samples.projectId, projectId))
    .orderBy(desc(samples.updatedAt), samples.sampleIdKey)
    .limit(limit);
}

export async function listSampleIds({ orm }: QueryContext, projectId: string): Promise<string[]> {
  const rows = await orm
    .select({ sampleId: samples.sampleId })
    .from(samples)
    .where(eq(samples.projectId, projectId));
  return rows.map((row) => row.sampleId);
}

export async function countUnfinishedSamples({ orm }: QueryContext): Promise<number> {
  return await orm.$count(samples, inArray(samples.status, ['analyzed', 'dated']));
}

async function assertUnusedSampleIds(
  transaction: QueryContext,
  projectId: string,
  sampleIds: string[],
): Promise<void> {
  const usedSampleIds = new Set(await listSampleIds(transaction, projectId));
  for (const sampleId of sampleIds) {
    if (usedSampleIds.has(sampleId)) {
      throw new RuleError('duplicateSampleId', `sampleId is ${sampleId}`);
    }
    usedSampleIds.add(sampleId);
  }
}

function createDraft(id: string, projectId: string, newSample: NewSample): Sample {
  assertValidRings(newSample);
  return {
    ...newSample,
    id,
    projectId,
    ringCount: newSample.widthsUm.length,
    status: 'draft',
    datedStartYear: null,
    datedEndYear: null,
    acceptedAnalysisId: null,
    updatedAt: getCurrentTimestamp(),
  };
}

/** Saves all samples as drafts, or none. */
export function createSamples(
  database: Database,
  projectId: string,
  newSamples: readonly NewSample[],
): Promise<Sample[]> {
  return database.runTransaction(async (transaction) => {
    const sampleIds = newSamples.map((sample) => sample.sampleId);
    await assertUnusedSampleIds(transaction, projectId, sampleIds);

    const createdSamples: Sample[] = [];
    for (const batch of splitIntoBatches(newSamples)) {
      const drafts = batch.map((sample) => createDraft(transaction.createId(), projectId, sample));
      await transaction.orm.insert(samples).values(drafts.map(toSampleRow));
      createdSamples.push(...drafts);
    }
    return createdSamples;
  });
}

export function updateSampleMetadata(
  database: Database,
  id: string,
  metadata: SampleMetadata,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const sample = await requireSample(transaction, id);
    assertEditable(sample);
    if (metadata.sampleId !== sample.sampleId) {
      await assertUnusedSampleIds(transaction, sample.projectId, [metadata.sampleId]);
    }
    const updatedSample = { ...sample, ...metadata };
    assertValidRings(updatedSample);
    await writeSample(transaction, updatedSample);
  });
}

/** Unchanged widths write nothing, so the sample keeps its date. */
export function updateSampleRings(
  database: Database,
  id: string,
  changes: RingChanges,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const sample = await requireSample(transaction, id);
    if (areWidthsEqual(sample.widthsUm, changes.widthsUm)) return;
    await writeSample(transaction, replaceRings(sample, changes));
    await transaction.orm
      .update(analysisRuns)
      .set({ outdated: true })
      .where(eq(analysisRuns.sampleId, id));
  });
}

export function finalizeSample(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) =>
    writeSample(transaction, markFinalized(await requireSample(transaction, id))),
  );
}

export function reopenSample(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) =>
    writeSample(transaction, markReopened(await requireSample(transaction, id))),
  );
}

export function deleteSample(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    assertEditable(await requireSample(transaction, id));
    await transaction.orm.delete(samples).where(eq(samples.id, id));
  });
}
