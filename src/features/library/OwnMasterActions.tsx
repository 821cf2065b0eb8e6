import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionTile } from '@/components/controls/ActionTile';
import { ConfirmationDialog } from '@/components/feedback/ConfirmationDialog';
import { useToast } from '@/components/feedback/ToastProvider';
import { ControlRow } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { commonStrings } from '@/core/i18n/common';
import { masterStrings as strings } from '@/core/i18n/library';
import { deleteOwnMaster } from '@/db/own-master-repository';
import type { MasterSummary } from '@/domain/masters/master';
import { useAppState } from '@/stores/app-context';
import { useFavorites } from '@/stores/useFavorites';

export function OwnMasterActions({ master }: { master: MasterSummary }): ReactElement {
  const { database } = useAppState();
  const { favoriteIds, toggleFavorite } = useFavorites();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await deleteOwnMaster(database, master.id);
    router.back();
    showToast(strings.deletion.done);
    // If this write fails, the Favorites list offers to remove the favorite.
    if (favoriteIds.has(master.id)) await toggleFavorite(master.id).catch(() => undefined);
  });

  return (
    <>
      <ControlRow>
        <ActionTile
          icon={Pencil}
          label={strings.edit}
          onPress={() => router.push({ pathname: '/master-editor', params: { id: master.id } })}
        />
        <ActionTile
          icon={Trash}
          label={commonStrings.delete}
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      </ControlRow>
      <ConfirmationDialog
        visible={isConfirming}
        title={strings.deletion.title(master.name)}
        message={strings.deletion.message}
        confirmLabel={commonStrings.delete}
        confirmIcon={Trash}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={deletion.run}
      />
    </>
  );
}
