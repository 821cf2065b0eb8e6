import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import type { QueryState } from '@/core/query-state';
import {
  ARCHIVE_PAGE_SIZE,
  type ArchiveEntry,
  type ArchiveFilters,
  type ArchiveOrder,
  countArchiveEntries,
  listArchivePage,
  NO_FILTERS,
} from '@/db/archive-repository';
import type { Database } from '@/db/database';
import { useQuery } from '@/stores/useQuery';

/** The filters that the Dashboard counters request. */
const PRESET_FILTERS = new Map<string | undefined, ArchiveFilters>([
  ['activeProjects', { ...NO_FILTERS, activeProjectsOnly: true }],
  ['finalized', { ...NO_FILTERS, status: 'finalized' }],
]);

type ArchiveView = { filters: ArchiveFilters; order: ArchiveOrder; pageCount: number };
export type ArchiveData = {
  entries: ArchiveEntry[];
  matchCount: number;
  totalCount: number;
  /** Changes with the filters and order, so that the list then starts at its top. */
  listKey: string;
};

type Archive = Pick<ArchiveView, 'filters' | 'order'> & {
  query: QueryState<ArchiveData>;
  setFilters: (filters: ArchiveFilters) => void;
  toggleOrder: () => void;
  loadNextPage: () => void;
};

async function loadArchive(database: Database, view: ArchiveView): Promise<ArchiveData> {
  const entries: ArchiveEntry[] = [];
  for (let pageIndex = 0; pageIndex < view.pageCount; pageIndex++) {
    entries.push(...(await listArchivePage(database, view.filters, view.order, pageIndex)));
  }
  return {
    entries,
    listKey: JSON.stringify([view.filters, view.order]),
    matchCount: await countArchiveEntries(database, view.filters),
    totalCount: await countArchiveEntries(database, null),
  };
}

export function useArchive(presetName: string | undefined): Archive {
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const [order, setOrder] = useState<ArchiveOrder>('newest');
  const [pageCount, setPageCount] = useState(1);
  // A preset applies until the user changes a filter.
  const filters = PRESET_FILTERS.get(presetName) ?? chosenFilters;

  const query = useQuery(
    useCallback(
      (database) => loadArchive(database, { filters, order, pageCount }),
      [filters, order, pageCount],
    ),
  );
  const hasNextPage =
    query.status === 'loaded' && query.data.entries.length === pageCount * ARCHIVE_PAGE_SIZE;

  return {
    query,
    filters,
    order,
    setFilters(newFilters) {
      if (presetName) router.setParams({ filter: undefined });
      setChosenFilters(newFilters);
      setPageCount(1);
    },
    toggleOrder() {
      setOrder(order === 'newest' ? 'oldest' : 'newest');
      setPageCount(1);
    },
    loadNextPage() {
      if (hasNextPage) setPageCount(pageCount + 1);
    },
  };
}
