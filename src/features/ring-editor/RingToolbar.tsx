import type { LucideIcon } from 'lucide-react-native';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionTile } from '@/components/controls/ActionTile';
import { Row } from '@/components/layout/Stack';
import { ringEditorStrings as strings } from '@/core/i18n/ring-editor';
import { canEditRing, type RingEdit } from '@/domain/samples/ring-edits';

import { RingEditDialog } from './RingEditDialog';
import type { RingHistory } from './useRingHistory';

const OPERATIONS: { kind: RingEdit['kind']; icon: LucideIcon }[] = [
  { kind: 'change', icon: Pencil },
  { kind: 'insert', icon: Plus },
  { kind: 'split', icon: Split },
  { kind: 'merge', icon: Merge },
  { kind: 'delete', icon: Trash },
];

/** The operations on the selected ring. */
export function RingToolbar({ history }: { history: RingHistory }): ReactElement {
  const { draft, selectedIndex, applyEdit } = history;
  const [openKind, setOpenKind] = useState<RingEdit['kind'] | null>(null);
  return (
    <Row wrap gap="xs" align="stretch">
      {OPERATIONS.map(({ kind, icon }) => (
        <ActionTile
          key={kind}
          icon={icon}
          label={strings.operations[kind]}
          variant="outlined"
          disabled={!canEditRing(draft, selectedIndex, kind)}
          onPress={() => setOpenKind(kind)}
        />
      ))}
      {openKind && (
        <RingEditDialog
          kind={openKind}
          widthsUm={draft.widthsUm}
          ringIndex={selectedIndex}
          onClose={() => setOpenKind(null)}
          onConfirm={applyEdit}
        />
      )}
    </Row>
  );
}
