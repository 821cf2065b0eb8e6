import { router } from 'expo-router';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { archiveStrings as strings } from '@/core/i18n/archive';
import { commonStrings } from '@/core/i18n/common';
import { NO_FILTERS } from '@/db/archive-repository';

import { ArchiveFilterBar } from './ArchiveFilterBar';
import { ArchiveList } from './ArchiveList';
import { type ArchiveData, useArchive } from './useArchive';

export function ArchiveScreen({ presetName }: { presetName: string | undefined }): ReactElement {
  const { query, filters, order, setFilters, toggleOrder, loadNextPage } = useArchive(presetName);

  const orderButton = query.status === 'loaded' && query.data.totalCount > 0 && (
    <Button
      variant="text"
      icon={order === 'newest' ? ArrowDownWideNarrow : ArrowUpNarrowWide}
      label={strings.order[order]}
      onPress={toggleOrder}
    />
  );

  function renderArchive({ entries, matchCount, totalCount, listKey }: ArchiveData): ReactElement {
    if (totalCount === 0 && filters === NO_FILTERS) {
      return (
        <EmptyState {...strings.noAnalyses}>
          <Button
            icon={FileDown}
            label={strings.importSeries}
            onPress={() => router.push('/import')}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <ArchiveFilterBar {...{ filters, matchCount, totalCount }} onChange={setFilters} />
        {entries.length === 0 ? (
          <EmptyState {...strings.noMatches}>
            <Button label={strings.clearFilters} onPress={() => setFilters(NO_FILTERS)} />
          </EmptyState>
        ) : (
          <ArchiveList key={listKey} entries={entries} onEndReached={loadNextPage} />
        )}
      </>
    );
  }

  return (
    <ScreenContainer
      isTab
      header={<TabHeader title={commonStrings.tabs.archive} trailing={orderButton} />}
    >
      <QueryView query={query}>{renderArchive}</QueryView>
    </ScreenContainer>
  );
}
