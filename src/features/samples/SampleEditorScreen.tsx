import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { QueryScreen } from '@/components/feedback/QueryView';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { SaveBar } from '@/components/layout/SaveBar';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAction } from '@/components/useAction';
import { useDraft } from '@/components/useDraft';
import { errorStrings } from '@/core/i18n/errors';
import { sampleStrings as strings } from '@/core/i18n/samples';
import type { Database } from '@/db/database';
import { listSampleIds, updateSampleMetadata } from '@/db/sample-repository';
import { findSample } from '@/db/sample-rows';
import type { Sample } from '@/domain/samples/sample';
import { createSampleDraft, validateSampleDraft } from '@/domain/samples/sample-draft';
import { useAppState } from '@/stores/app-context';
import { useQuery } from '@/stores/useQuery';

import { SampleFormFields } from './SampleFormFields';

type SampleFormProps = { sample: Sample; otherSampleIds: string[] };

async function findFormData(database: Database, id: string): Promise<SampleFormProps | null> {
  const sample = await findSample(database, id);
  if (!sample) return null;
  const sampleIds = await listSampleIds(database, sample.projectId);
  return { sample, otherSampleIds: sampleIds.filter((sampleId) => sampleId !== sample.sampleId) };
}

function SampleForm({ sample, otherSampleIds }: SampleFormProps): ReactElement {
  const { database } = useAppState();
  const { draft, updateDraft, isChanged } = useDraft(createSampleDraft(sample));
  const { discardDialog, leaveScreen } = useDiscardGuard(isChanged);
  const [showsErrors, setShowsErrors] = useState(false);
  const { metadata, errors } = validateSampleDraft(draft, sample.ringCount, otherSampleIds);
  const isFinalized = sample.status === 'finalized';

  const save = useAction(async () => {
    setShowsErrors(true);
    if (!metadata) return;
    if (isChanged) await updateSampleMetadata(database, sample.id, metadata);
    leaveScreen(() => router.back());
  });

  return (
    <ScreenContainer
      header={
        <ScreenHeader isModal title={strings.actions.editMetadata} subtitle={sample.sampleId} />
      }
      footer={
        <SaveBar
          label={strings.editor.save}
          hasErrors={showsErrors && !metadata}
          disabled={isFinalized}
          isPending={save.isPending}
          onPress={save.run}
        />
      }
    >
      <ScrollContent>
        {isFinalized && <Banner tone="info" message={errorStrings.rules.sampleFinalized} />}
        <SampleFormFields draft={draft} errors={showsErrors ? errors : {}} onChange={updateDraft} />
      </ScrollContent>
      {discardDialog}
    </ScreenContainer>
  );
}

export function SampleEditorScreen({ id }: { id: string }): ReactElement {
  const query = useQuery(useCallback((database) => findFormData(database, id), [id]));
  return (
    <QueryScreen isModal title={strings.actions.editMetadata} query={query}>
      {(formData) => <SampleForm {...formData} />}
    </QueryScreen>
  );
}
