import { usePreventRemove } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { commonStrings } from '@/core/i18n/common';

import { ConfirmationDialog } from './ConfirmationDialog';

type DiscardGuard = {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Navigates without the prompt, for use after a save. */
  leaveScreen: (navigate: () => void) => void;
};

/** Asks before Close, Back or a swipe discards unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, setBlockedNavigation);

  function leaveScreen(navigate: () => void): void {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  }

  const { title, message, confirm, cancel } = commonStrings.discard;
  const discardDialog = (
    <ConfirmationDialog
      visible={blockedNavigation !== null}
      title={title}
      message={message}
      confirmLabel={confirm}
      cancelLabel={cancel}
      isDestructive
      onClose={() => setBlockedNavigation(null)}
      onConfirm={() => leaveScreen(() => blockedNavigation?.repeat())}
    />
  );
  return { discardDialog, leaveScreen };
}
