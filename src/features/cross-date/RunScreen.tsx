import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useCallback } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { QueryScreen } from '@/components/feedback/QueryView';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { crossDateStrings as strings } from '@/core/i18n/cross-date';
import { loadRunResultsWithMaster, type RunResults } from '@/db/cross-date-repository';
import type { Database } from '@/db/database';
import { isAcceptedTable } from '@/domain/analyses/master-table';
import { useQuery } from '@/stores/useQuery';

import { RunResultsView } from './results/RunResultsView';
import { getChooseMastersHref, RunSummary } from './results/RunSummary';

/** Without masterId, the accepted table is shown, or else the best supporting one. */
type MasterChoice = { masterId?: string | undefined };

function RunContent({ results, masterId }: MasterChoice & { results: RunResults }): ReactElement {
  const { run, sample, tables } = results;
  const table =
    tables.find((candidate) => candidate.masterId === masterId) ??
    tables.find((candidate) => isAcceptedTable(candidate, sample)) ??
    tables[0];
  const header = (
    <ScreenHeader
      title={strings.title}
      subtitle={strings.subtitle(sample.sampleId, run.widthsUm.length)}
      trailing={
        <IconButton
          icon={SlidersHorizontal}
          label={strings.changeMasters}
          disabled={sample.status === 'finalized'}
          onPress={() => router.push(getChooseMastersHref(run))}
        />
      }
    />
  );

  if (table) return <RunResultsView results={results} table={table} header={header} />;
  return (
    <ScreenContainer header={header}>
      <ScrollContent>
        <RunSummary results={results} selectedMasterId={undefined} />
        <Banner tone="info" message={strings.noTables} />
      </ScrollContent>
    </ScreenContainer>
  );
}

export function RunScreen({ id, masterId }: MasterChoice & { id: string }): ReactElement {
  const query = useQuery(
    useCallback(
      (database: Database) => loadRunResultsWithMaster(database, id, masterId),
      [id, masterId],
    ),
  );
  return (
    <QueryScreen query={query} title={strings.title}>
      {(results) => <RunContent key={results.run.id} results={results} masterId={masterId} />}
    </QueryScreen>
  );
}
