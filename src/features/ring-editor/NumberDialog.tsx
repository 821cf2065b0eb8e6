import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { Dialog } from '@/components/feedback/Dialog';
import { Column } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { ringEditorStrings as strings } from '@/core/i18n/ring-editor';
import { parseWholeNumberInput } from '@/domain/decimal-input';

type NumberDialogProps = PropsWithChildren<{
  title: string;
  label: string;
  hint?: string;
  confirmLabel: string;
  initialValue?: number;
  minimum: number;
  maximum: number;
  onClose: () => void;
  onConfirm: (value: number) => void;
}>;

/** Asks for one whole number. Mount it to open it; the children appear above the field. */
export function NumberDialog(props: NumberDialogProps): ReactElement {
  const { title, label, hint, confirmLabel, minimum, maximum, onClose, onConfirm } = props;
  const [text, setText] = useState(String(props.initialValue ?? ''));
  const [showsError, setShowsError] = useState(false);
  const value = parseWholeNumberInput(text);
  const isValid = value !== null && value >= minimum && value <= maximum;

  function confirmValue(): void {
    if (!isValid) return setShowsError(true);
    onClose();
    onConfirm(value);
  }

  return (
    <Dialog visible title={title} onDismiss={onClose}>
      {props.children}
      <TextField
        label={label}
        hint={hint}
        error={showsError && !isValid ? strings.outOfRange(minimum, maximum) : undefined}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={confirmValue}
      />
      <Column gap="sm">
        <Button label={confirmLabel} onPress={confirmValue} />
        <Button label={commonStrings.cancel} variant="secondary" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
