import { type ReactElement, useCallback } from 'react';

import { QueryView } from '@/components/feedback/QueryView';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { loadRunResults } from '@/db/cross-date-repository';
import type { Database } from '@/db/database';
import { loadMasterSummaries } from '@/stores/useMasterSummaries';
import { useQuery } from '@/stores/useQuery';

import { SearchedMasterList } from './results/SearchedMasterList';

const SHEET_HEIGHT = 700;

/** Every master that a run searched. Choosing one returns to the results with its table. */
export function RunMastersSheet({ runId }: { runId: string }): ReactElement {
  const query = useQuery(
    useCallback(
      async (database: Database) => {
        const results = await loadRunResults(database, runId);
        return results && { results, masters: await loadMasterSummaries(database) };
      },
      [runId],
    ),
  );
  return (
    <BottomSheet title={crossDateStrings.masters.listTitle} height={SHEET_HEIGHT}>
      <QueryView query={query}>{(data) => <SearchedMasterList {...data} />}</QueryView>
    </BottomSheet>
  );
}
