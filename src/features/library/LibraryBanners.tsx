import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAction } from '@/components/useAction';
import { commonStrings } from '@/core/i18n/common';
import { libraryStrings } from '@/core/i18n/library';
import { useFavorites } from '@/stores/useFavorites';
import { useLibraryRefresh } from '@/stores/useLibraryRefresh';

/** Stands above the own masters until the first download has finished. */
export function MissingLibraryBanner(): ReactElement {
  const showToast = useToast();
  const { isRefreshing, downloadedCount, refreshLibrary } = useLibraryRefresh();
  const strings = commonStrings.libraryState;

  async function downloadLibrary(): Promise<void> {
    if (!(await refreshLibrary())) showToast(strings.downloadFailed, 'error');
  }

  return (
    <Banner
      tone="info"
      icon={CloudDownload}
      title={isRefreshing ? strings.downloading : strings.missing}
      message={isRefreshing ? strings.downloadedCount(downloadedCount) : undefined}
      action={isRefreshing ? undefined : { label: strings.refresh, onPress: downloadLibrary }}
    />
  );
}

/** A backup or another library server can leave favorites whose masters are not on the device. */
export function MissingFavoritesBanner({ masterIds }: { masterIds: string[] }): ReactElement {
  const { toggleFavorite } = useFavorites();
  const removal = useAction(async () => {
    for (const masterId of masterIds) await toggleFavorite(masterId);
  });
  return (
    <Banner
      tone="info"
      message={libraryStrings.missingFavorites(masterIds.length)}
      action={{ label: libraryStrings.removeMissingFavorites, onPress: removal.run }}
    />
  );
}
