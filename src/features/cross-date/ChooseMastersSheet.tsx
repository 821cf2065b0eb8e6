import { type ReactElement, useCallback } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { LibraryUnavailable } from '@/components/records/LibraryUnavailable';
import { errorStrings } from '@/core/i18n/errors';
import { masterSelectionStrings as strings } from '@/core/i18n/master-selection';
import { type CrossDateSetup, loadCrossDateSetup } from '@/db/cross-date-repository';
import type { Database } from '@/db/database';
import type { SearchableMaster } from '@/domain/masters/master-search';
import { useLibraryRefresh } from '@/stores/useLibraryRefresh';
import { loadMasterSummaries } from '@/stores/useMasterSummaries';
import { useQuery } from '@/stores/useQuery';

import { MasterSelectionForm } from './selection/MasterSelectionForm';

type ChooseMastersSheetProps = {
  sampleId: string;
  /** The run whose selection the sheet starts from. */
  runId?: string | undefined;
};

type SheetData = { setup: CrossDateSetup; masters: readonly SearchableMaster[] };

const SHEET_HEIGHT = 700;

function SheetContent({ setup, masters }: SheetData): ReactElement {
  const libraryRefresh = useLibraryRefresh();
  if (setup.sample.status === 'finalized') {
    return (
      <EmptyState title={strings.finalizedTitle} message={errorStrings.rules.sampleFinalized} />
    );
  }
  if (masters.length === 0) return <LibraryUnavailable {...libraryRefresh} />;
  return <MasterSelectionForm setup={setup} masters={masters} />;
}

export function ChooseMastersSheet({ sampleId, runId }: ChooseMastersSheetProps): ReactElement {
  const query = useQuery(
    useCallback(
      async (database: Database): Promise<SheetData | null> => {
        const setup = await loadCrossDateSetup(database, sampleId, runId);
        return setup && { setup, masters: await loadMasterSummaries(database) };
      },
      [sampleId, runId],
    ),
  );
  return (
    <BottomSheet title={strings.title} height={SHEET_HEIGHT}>
      <QueryView query={query}>{(data) => <SheetContent {...data} />}</QueryView>
    </BottomSheet>
  );
}
