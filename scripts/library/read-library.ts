import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Master } from '@/domain/masters/master';
import { parseMasterRecord } from '@/domain/masters/master-record';

export const LIBRARY_PATH = path.join(__dirname, '../../server/masters/data/masters.jsonl.gz');

/** The committed library, in the order of its file. */
export function readLibrary(): Master[] {
  return gunzipSync(readFileSync(LIBRARY_PATH))
    .toString('utf8')
    .trimEnd()
    .split('\n')
    .map((line) => parseMasterRecord(JSON.parse(line)));
}
