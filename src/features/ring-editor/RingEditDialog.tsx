import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ConfirmationDialog } from '@/components/feedback/ConfirmationDialog';
import { ringEditorStrings as strings } from '@/core/i18n/ring-editor';
import { MAXIMUM_TUCSON_WIDTH_UM } from '@/domain/formats/writers/tucson';
import type { RingEdit } from '@/domain/samples/ring-edits';

import { NumberDialog } from './NumberDialog';

type EditDialogProps = {
  widthsUm: number[];
  ringIndex: number;
  onClose: () => void;
  onConfirm: (edit: RingEdit) => void;
};

/** A wider ring could not be exported. */
const WIDTH_FIELD = {
  label: strings.change.label,
  hint: strings.change.hint,
  minimum: 0,
  maximum: MAXIMUM_TUCSON_WIDTH_UM,
};

function ChangeDialog({ widthsUm, ringIndex, onClose, onConfirm }: EditDialogProps): ReactElement {
  return (
    <NumberDialog
      {...WIDTH_FIELD}
      title={strings.change.title(ringIndex + 1)}
      confirmLabel={strings.change.confirm}
      initialValue={widthsUm[ringIndex]!}
      onClose={onClose}
      onConfirm={(widthUm) => onConfirm({ kind: 'change', widthUm })}
    />
  );
}

function InsertDialog({ ringIndex, onClose, onConfirm }: EditDialogProps): ReactElement {
  const [side, setSide] = useState<'before' | 'after'>('before');
  return (
    <NumberDialog
      {...WIDTH_FIELD}
      title={strings.insert.title}
      confirmLabel={strings.insert.confirm}
      initialValue={0}
      onClose={onClose}
      onConfirm={(widthUm) => onConfirm({ kind: 'insert', side, widthUm })}
    >
      <SegmentedControl
        label={strings.insert.side}
        options={[
          { value: 'before', label: strings.insert.before(ringIndex + 1) },
          { value: 'after', label: strings.insert.after(ringIndex + 1) },
        ]}
        value={side}
        onChange={setSide}
      />
    </NumberDialog>
  );
}

function SplitDialog({ widthsUm, ringIndex, onClose, onConfirm }: EditDialogProps): ReactElement {
  const ringWidthUm = widthsUm[ringIndex]!;
  return (
    <NumberDialog
      title={strings.split.title(ringIndex + 1)}
      label={strings.split.label}
      hint={strings.split.hint(ringWidthUm)}
      confirmLabel={strings.split.confirm}
      minimum={1}
      maximum={ringWidthUm - 1}
      onClose={onClose}
      onConfirm={(widthUm) => onConfirm({ kind: 'split', widthUm })}
    />
  );
}

function MergeDialog({ widthsUm, ringIndex, onClose, onConfirm }: EditDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      visible
      title={strings.merge.title(ringIndex + 1)}
      message={strings.merge.message(widthsUm[ringIndex]!, widthsUm[ringIndex + 1]!)}
      confirmLabel={strings.merge.confirm}
      onClose={onClose}
      onConfirm={() => onConfirm({ kind: 'merge' })}
    />
  );
}

function DeleteDialog({ widthsUm, ringIndex, onClose, onConfirm }: EditDialogProps): ReactElement {
  return (
    <ConfirmationDialog
      visible
      title={strings.delete.title(ringIndex + 1)}
      message={strings.delete.message(widthsUm[ringIndex]!)}
      confirmLabel={strings.delete.confirm}
      isDestructive
      onClose={onClose}
      onConfirm={() => onConfirm({ kind: 'delete' })}
    />
  );
}

const DIALOGS = {
  change: ChangeDialog,
  insert: InsertDialog,
  split: SplitDialog,
  merge: MergeDialog,
  delete: DeleteDialog,
};

/** Mount it to open it. */
export function RingEditDialog({
  kind,
  ...dialogProps
}: EditDialogProps & { kind: RingEdit['kind'] }): ReactElement {
  const EditDialog = DIALOGS[kind];
  return <EditDialog {...dialogProps} />;
}
