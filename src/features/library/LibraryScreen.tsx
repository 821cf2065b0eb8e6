import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { ToggleChip } from '@/components/controls/Chips';
import { QueryView } from '@/components/feedback/QueryView';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { LibraryUnavailable } from '@/components/records/LibraryUnavailable';
import { commonStrings } from '@/core/i18n/common';
import { libraryStrings } from '@/core/i18n/library';
import { useLibraryRefresh } from '@/stores/useLibraryRefresh';
import { useMasterSummaries } from '@/stores/useMasterSummaries';

import { AddMasterButton } from './AddMasterButton';
import { LibraryBrowser } from './LibraryBrowser';
import { useLibraryFilter } from './useLibraryFilter';

function FirstDownload(): ReactElement {
  return <LibraryUnavailable {...useLibraryRefresh()} />;
}

export function LibraryScreen({ requestsFavorites }: { requestsFavorites: boolean }): ReactElement {
  const query = useMasterSummaries();
  const [filter, changeFilter] = useLibraryFilter(requestsFavorites);
  const isEmpty = query.status === 'loaded' && query.data.length === 0;

  const headerAction = isEmpty ? (
    <AddMasterButton />
  ) : (
    <ToggleChip
      label={libraryStrings.favorites}
      icon={Star}
      selected={filter.favoritesOnly}
      onChange={(favoritesOnly) => changeFilter({ favoritesOnly })}
    />
  );

  return (
    <ScreenContainer
      isTab
      header={<TabHeader title={commonStrings.tabs.library} trailing={headerAction} />}
    >
      <QueryView query={query}>
        {(masters) =>
          isEmpty ? (
            <FirstDownload />
          ) : (
            <LibraryBrowser masters={masters} filter={filter} onChange={changeFilter} />
          )
        }
      </QueryView>
    </ScreenContainer>
  );
}
