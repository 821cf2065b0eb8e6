import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { commonStrings } from '@/core/i18n/common';
import { SPACING } from '@/core/theme/dimensions';

import { AppText } from '../AppText';
import { Dialog } from './Dialog';
import { Button } from '../controls/Button';
import { Column } from '../layout/Stack';

type ConfirmationDialogProps = PropsWithChildren<{
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon?: LucideIcon;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called when either button is pressed, before onConfirm. */
  onClose: () => void;
  onConfirm: () => void;
}>;

/** The children, such as a CoreStrip, appear between the title and the message. */
export function ConfirmationDialog({
  visible,
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel = commonStrings.cancel,
  isDestructive = false,
  onClose,
  onConfirm,
  children,
}: ConfirmationDialogProps): ReactElement {
  return (
    <Dialog visible={visible} title={title} onDismiss={onClose}>
      {children}
      <AppText color="foregroundMuted">{message}</AppText>
      <Column gap="sm" style={{ marginTop: SPACING.md }}>
        <Button
          label={confirmLabel}
          icon={confirmIcon}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
