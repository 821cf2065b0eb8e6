import { readFileSync, writeFileSync } from 'node:fs';
import * as v from 'valibot';

import { MIN_OVERLAP_YEARS } from '@/domain/crossdating/overlap';
import { REGIONS } from '@/domain/region';

const integerSchema = v.pipe(v.number(), v.integer());

const siteFields = {
  id: v.union([v.number(), v.string()]),
  region: v.picklist(REGIONS),
  species: v.string(),
  lat: v.nullish(v.number(), null),
  lon: v.nullish(v.number(), null),
  /** Every master that contains this site is left out. */
  excludedSiteCode: v.nullish(v.string(), null),
};

const sampleFields = {
  widthsUm: v.pipe(v.array(v.pipe(v.number(), v.minValue(0))), v.minLength(MIN_OVERLAP_YEARS)),
  /** Null for a negative control; absent when the case is not to be scored. */
  expectedEndYear: v.optional(v.nullable(integerSchema)),
  expectedRingError: v.nullish(
    v.object({ kind: v.picklist(['missingRing', 'falseRing']), ringIndex: integerSchema }),
  ),
};

const sampleCaseSchema = v.object({ ...siteFields, ...sampleFields });

/** The timbers of one site, to be dated together. */
const groupCaseSchema = v.object({ ...siteFields, samples: v.array(v.object(sampleFields)) });

export type SampleCase = v.InferOutput<typeof sampleCaseSchema>;
export type GroupCase = v.InferOutput<typeof groupCaseSchema>;

/** The fields that select the masters of a case. */
export type CaseSite = Pick<SampleCase, keyof typeof siteFields>;

function parseCase(line: string): SampleCase | GroupCase {
  const input: unknown = JSON.parse(line);
  const isGroup = typeof input === 'object' && input !== null && 'samples' in input;
  const result = v.safeParse(isGroup ? groupCaseSchema : sampleCaseSchema, input);
  if (result.success) return result.output;
  throw new Error(`${v.getDotPath(result.issues[0]) ?? 'case'}: ${result.issues[0].message}`);
}

/** Reads one JSON object a line. An error names the file and the line. */
export function readCases(filePath: string): (SampleCase | GroupCase)[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      try {
        return parseCase(line.trim());
      } catch (error) {
        throw new Error(`${filePath} line ${index + 1}: ${(error as Error).message}`);
      }
    });
}

export function writeJsonLines(filePath: string, records: unknown[]): void {
  writeFileSync(filePath, records.map((record) => `${JSON.stringify(record)}\n`).join(''));
}
