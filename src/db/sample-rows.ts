import { eq, getTableColumns } from 'drizzle-orm';

import { getCurrentTimestamp } from '@/core/clock';
import { getGenusKey } from '@/domain/masters/species';
import { RuleError } from '@/domain/rule-error';
import type { Sample } from '@/domain/samples/sample';
import { normalizeSearchText } from '@/domain/search-text';

import type { QueryContext } from './database';
import { samples } from './schema/samples';

const { sampleIdKey, speciesKey, siteKey, ...recordColumns } = getTableColumns(samples);

/** The columns that make a Sample, without the search keys. */
export const sampleColumns = recordColumns;

export function toSampleRow(sample: Sample): typeof samples.$inferInsert {
  return {
    ...sample,
    sampleIdKey: normalizeSearchText(sample.sampleId),
    speciesKey: getGenusKey(sample.species),
    siteKey: normalizeSearchText(sample.siteName),
  };
}

export async function findSample({ orm }: QueryContext, id: string): Promise<Sample | null> {
  return (await orm.select(sampleColumns).from(samples).where(eq(samples.id, id)).get()) ?? null;
}

export async function requireSample(context: QueryContext, id: string): Promise<Sample> {
  const sample = await findSample(context, id);
  if (!sample) throw new RuleError('recordNotFound', `no sample has id ${id}`);
  return sample;
}

export async function writeSample({ orm }: QueryContext, sample: Sample): Promise<void> {
  await orm
    .update(samples)
    .set(toSampleRow({ ...sample, updatedAt: getCurrentTimestamp() }))
    .where(eq(samples.id, sample.id));
}
