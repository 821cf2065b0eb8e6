import type { Incremental } from '@/domain/incremental';
import type { Master } from '@/domain/masters/master';
import { parseMasterRecord } from '@/domain/masters/master-record';

export const PAGE_SIZE = 100;

/** In characters; more than ten times the largest page of the real library. */
const MAXIMUM_PAGE_LENGTH = 16_000_000;

/** Throws unless the body is a JSON array of valid records. */
export function* parsePage(body: string): Incremental<Master[]> {
  if (body.length > MAXIMUM_PAGE_LENGTH) {
    throw new RangeError(`page has ${body.length} characters, limit is ${MAXIMUM_PAGE_LENGTH}`);
  }
  const records: unknown = JSON.parse(body);
  if (!Array.isArray(records)) throw new TypeError('page must be a JSON array');

  const masters: Master[] = [];
  for (const record of records) {
    yield;
    masters.push(parseMasterRecord(record));
  }
  return masters;
}
