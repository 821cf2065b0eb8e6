import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { QueryScreen } from '@/components/feedback/QueryView';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { useDraft } from '@/components/useDraft';
import { ownMasterStrings as strings } from '@/core/i18n/own-master';
import { findOwnMaster, updateOwnMaster } from '@/db/own-master-repository';
import type { Master } from '@/domain/masters/master';
import type { OwnMasterMetadata } from '@/domain/masters/own-master';
import { createOwnMasterDraft } from '@/domain/masters/own-master-draft';
import { useAppState } from '@/stores/app-context';
import { useQuery } from '@/stores/useQuery';

import { MasterForm } from './MasterForm';

function ExistingMasterForm({ master }: { master: Master }): ReactElement {
  const { database } = useAppState();
  const { draft, updateDraft, isChanged } = useDraft(createOwnMasterDraft(master));
  const { discardDialog, leaveScreen } = useDiscardGuard(isChanged);

  async function saveMaster(metadata: OwnMasterMetadata): Promise<void> {
    await updateOwnMaster(database, master.id, metadata);
    leaveScreen(() => router.back());
  }

  return (
    <>
      <MasterForm
        title={strings.editTitle}
        spanHint={strings.editSpanHint}
        values={master}
        draft={draft}
        onChange={updateDraft}
        onSave={saveMaster}
      />
      {discardDialog}
    </>
  );
}

export function EditMasterScreen({ id }: { id: string }): ReactElement {
  const query = useQuery(useCallback((database) => findOwnMaster(database, id), [id]));
  return (
    <QueryScreen isModal title={strings.editTitle} query={query}>
      {(master) => <ExistingMasterForm master={master} />}
    </QueryScreen>
  );
}
