import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useToast } from '@/components/feedback/ToastProvider';
import { useAction } from '@/components/useAction';
import { commonStrings } from '@/core/i18n/common';
import { settingsStrings as strings } from '@/core/i18n/settings';
import { countLibraryMasters } from '@/db/library-cache-repository';
import { useAppState } from '@/stores/app-context';
import { useLibraryRefresh } from '@/stores/useLibraryRefresh';
import { useQuery } from '@/stores/useQuery';

import { TaskRow } from './TaskRow';

const { refresh, upToDate, refreshFailed, missing } = commonStrings.libraryState;

export function LibraryRefreshRow(): ReactElement {
  const showToast = useToast();
  const { isRefreshing, downloadedCount, refreshLibrary } = useLibraryRefresh();
  const { libraryFetchedAt } = useStore(useAppState().librarySync.cacheStore);
  const countQuery = useQuery(countLibraryMasters);
  const masterCount = countQuery.status === 'loaded' ? countQuery.data : null;

  const refreshAction = useAction(async () => {
    if (await refreshLibrary()) showToast(upToDate);
    else showToast(masterCount === 0 ? missing : refreshFailed, 'error');
  });

  function describeState(): string | undefined {
    if (isRefreshing) {
      return downloadedCount > 0
        ? strings.libraryProgress(downloadedCount)
        : strings.libraryChecking;
    }
    if (masterCount === null) return undefined;
    return masterCount > 0
      ? strings.libraryStatus(masterCount, libraryFetchedAt)
      : strings.libraryMissing;
  }

  return (
    <TaskRow
      title={refresh}
      detail={describeState()}
      icon={RefreshCw}
      isPending={isRefreshing}
      onPress={refreshAction.run}
    />
  );
}
