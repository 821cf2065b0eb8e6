import { type ReactElement, useCallback } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { exportStrings as strings } from '@/core/i18n/export';
import type { Database } from '@/db/database';
import { loadProjectExport, loadSampleExport } from '@/db/export-repository';
import type { ExportContent } from '@/domain/export/export-record';
import { runInTimeSlices } from '@/domain/incremental';
import { useQuery } from '@/stores/useQuery';

import { ExportOptions } from './ExportOptions';
import { prepareExport } from './export-files';

const SHEET_HEIGHT = 590;

/** `id` names a sample or a project, as `scope` says. */
type ExportSheetProps = { scope: ExportContent['scope']; id: string };

export function ExportSheet({ scope, id }: ExportSheetProps): ReactElement {
  const query = useQuery(
    useCallback(
      async (database: Database) => {
        const loadContent = scope === 'sample' ? loadSampleExport : loadProjectExport;
        const content = await loadContent(database, id);
        return content && runInTimeSlices(prepareExport(content));
      },
      [scope, id],
    ),
  );

  return (
    <BottomSheet title={strings.title} height={SHEET_HEIGHT}>
      <QueryView query={query}>
        {(prepared) =>
          prepared.records.length === 0 ? (
            <EmptyState {...strings.noSamples} />
          ) : (
            <ExportOptions prepared={prepared} />
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
