import * as v from 'valibot';

import type { Candidate, DateEstimate } from '../crossdating/types';
import { createArraySchema, integerSchema } from '../value-schemas';

type Covers<Output, T> = [T, keyof T] extends [Output, keyof Output] ? unknown : never;

/**
 * Compiles only while the schema and the domain type T accept the same values. A schema that lags
 * behind its type would drop a new field, or refuse the app's own backup.
 */
export function defineSchema<T>() {
  return <Schema extends v.GenericSchema<unknown, T>>(
    schema: Schema & Covers<v.InferOutput<Schema>, T>,
  ): v.GenericSchema<unknown, T> => schema;
}

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const idsSchema = createArraySchema<string>((element) => typeof element === 'string');
export const integersSchema = createArraySchema<number>(Number.isSafeInteger);
export const numbersSchema = createArraySchema<number>(Number.isFinite);

function isCandidate(input: unknown): boolean {
  const candidate = input as Partial<Candidate> | null;
  return (
    Number.isSafeInteger(candidate?.endYear) &&
    Number.isSafeInteger(candidate?.overlap) &&
    Number.isFinite(candidate?.r) &&
    Number.isFinite(candidate?.t) &&
    Number.isFinite(candidate?.glk)
  );
}

export const candidateSchema = v.custom<Candidate>(isCandidate);
export const candidatesSchema = createArraySchema<Candidate>(isCandidate);

export const estimateSchema = defineSchema<DateEstimate>()(
  v.object({
    endYear: v.nullable(integerSchema),
    confidence: v.picklist(['high', 'low', 'none']),
    reason: v.picklist(['clearMatch', 'ringError', 'competingYears', 'weakEvidence', 'noOverlap']),
    supportingMasterIds: idsSchema,
    alternativeEndYears: integersSchema,
    ringError: v.nullable(
      v.object({
        kind: v.picklist(['missingRing', 'falseRing']),
        ringIndex: integerSchema,
        correctedEndYear: integerSchema,
        correctedT: v.number(),
        masterId: idSchema,
      }),
    ),
  }),
);
