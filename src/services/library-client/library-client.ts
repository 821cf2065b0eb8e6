import createClient from 'openapi-fetch';

import type { Master } from '@/domain/masters/master';
import { parseMasterRecord } from '@/domain/masters/master-record';

import type { paths } from './api.generated';

export type LibraryClient = {
  /** Versions are comparable only between responses from one address. */
  address: string;
  /** Resolves to the next page of masters with a version above `since`; empty when current. */
  fetchMasters: (since: number) => Promise<Master[]>;
};

const TIMEOUT_MILLISECONDS = 10_000;
const PAGE_SIZE = 100;
/** About twenty times the largest page of the real library. */
const MAXIMUM_PAGE_LENGTH = 16_000_000;
const NOT_MODIFIED = 304;

function parsePage(body: string): Master[] {
  if (body.length > MAXIMUM_PAGE_LENGTH) {
    throw new RangeError(`page has ${body.length} characters, limit is ${MAXIMUM_PAGE_LENGTH}`);
  }
  const records: unknown = JSON.parse(body);
  if (!Array.isArray(records)) throw new TypeError('page must be a JSON array');
  return records.map(parseMasterRecord);
}

export function createHttpLibraryClient(
  address: string,
  timeoutMilliseconds = TIMEOUT_MILLISECONDS,
): LibraryClient {
  const client = createClient<paths>({ baseUrl: address, credentials: 'omit' });
  return {
    address,
    async fetchMasters(since) {
      // The timeout covers the body too, since a server may stall after its headers.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMilliseconds);
      try {
        const { data, response } = await client.GET('/masters', {
          params: { query: { since, limit: PAGE_SIZE } },
          parseAs: 'text',
          signal: controller.signal,
        });
        if (response.status === NOT_MODIFIED) return [];
        if (!response.ok) throw new Error(`GET /masters returned status ${response.status}`);
        return parsePage(data ?? '');
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
