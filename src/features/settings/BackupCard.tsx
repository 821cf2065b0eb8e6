import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { useAction } from '@/components/useAction';
import { useProgress } from '@/components/useProgress';
import { getCurrentDate } from '@/core/clock';
import { backupStrings as strings } from '@/core/i18n/backup';
import { createBackup } from '@/db/backup-repository';
import { useAppState } from '@/stores/app-context';

import { TaskRow } from './TaskRow';

export function BackupCard(): ReactElement {
  const { database, services, settingsStore, favoritesStore } = useAppState();
  const [fraction, reportProgress] = useProgress();

  const backup = useAction(async () => {
    reportProgress(0);
    const now = getCurrentDate();
    const header = {
      createdAt: now.toISOString(),
      settings: settingsStore.getState(),
      favorites: favoritesStore.getState().favorites,
    };
    await services.fileSharer.shareFile({
      // Some browsers and file managers unpack a file that is named .gz.
      name: `backup-${format(now, 'yyyy-MM-dd-HHmm')}.latewood`,
      mimeType: 'application/octet-stream',
      bytes: await createBackup(database, header, reportProgress),
    });
  }, strings.backUpFailed);

  return (
    <Card>
      <TaskRow
        title={strings.backUp}
        detail={backup.isPending ? strings.backUpProgress(fraction) : strings.backUpDetail}
        icon={Share}
        isPending={backup.isPending}
        onPress={backup.run}
      />
      <Divider />
      <ListRow
        title={strings.restore}
        detail={strings.restoreDetail}
        onPress={() => router.push('/restore')}
      />
    </Card>
  );
}
