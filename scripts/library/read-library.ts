import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Master } from '@/domain/masters/master';
import { parseMasterRecord } from '@/domain/masters/master-record';
import type { components } from '@/services/library-client/api.generated';

export type MasterRecord = components['schemas']['Master'];

export const LIBRARY_PATH = path.join(__dirname, '../../server/masters/data/masters.jsonl.gz');

/** The API records of the committed library, in the order of its file. */
export function readLibraryRecords(): MasterRecord[] {
  return gunzipSync(readFileSync(LIBRARY_PATH))
    .toString('utf8')
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line) as MasterRecord);
}

export function readLibrary(): Master[] {
  return readLibraryRecords().map(parseMasterRecord);
}
