import createClient from 'openapi-fetch';

import { runInTimeSlices } from '@/domain/incremental';
import type { Master } from '@/domain/masters/master';

import type { paths } from './api.generated';
import { PAGE_SIZE, parsePage } from './library-page';

export type LibraryClient = {
  /** Versions are comparable only between responses from one address. */
  address: string;
  /** Resolves to the next page of masters with a version above `since`; empty when current. */
  fetchMasters: (since: number) => Promise<Master[]>;
};

const TIMEOUT_MILLISECONDS = 10_000;
const NOT_MODIFIED = 304;

/** Rejects on time even if `request` ignores the signal, as a stalled body read may. */
function withTimeout<T>(
  request: (signal: AbortSignal) => Promise<T>,
  timeoutMilliseconds: number,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error(`no complete response within ${timeoutMilliseconds} ms`));
      controller.abort();
    }, timeoutMilliseconds);
    request(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createHttpLibraryClient(
  address: string,
  timeoutMilliseconds = TIMEOUT_MILLISECONDS,
): LibraryClient {
  const client = createClient<paths>({ baseUrl: address, credentials: 'omit' });
  return {
    address,
    async fetchMasters(since) {
      const params = { query: { since, limit: PAGE_SIZE } };
      const { data, response } = await withTimeout(
        (signal) => client.GET('/masters', { params, parseAs: 'text', signal }),
        timeoutMilliseconds,
      );
      if (response.status === NOT_MODIFIED) return [];
      if (!response.ok) throw new Error(`GET /masters returned status ${response.status}`);
      return runInTimeSlices(parsePage(data ?? ''));
    },
  };
}
