import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { SkeletonList } from '@/components/feedback/SkeletonList';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SeriesFileChooser } from '@/components/series-file/SeriesFileChooser';
import { useAction } from '@/components/useAction';
import { ownMasterStrings as strings } from '@/core/i18n/own-master';
import { seriesFileStrings } from '@/core/i18n/series-file';
import { createOwnMaster } from '@/db/own-master-repository';
import type { SeriesFile } from '@/domain/import/series-file';
import type { FileChronology } from '@/domain/masters/file-chronologies';
import type { OwnMasterMetadata } from '@/domain/masters/own-master';
import { useAppState } from '@/stores/app-context';
import { pendingMasterFileStore } from '@/stores/pending-master-file';
import { useSeriesFileInput } from '@/stores/useSeriesFileInput';

import { MasterForm } from './MasterForm';
import { SourceSection } from './SourceSection';
import { useNewMasterDraft } from './useNewMasterDraft';

/** Loads the file that Import series passed on, if any; true while that is under way. */
function usePendingFile(loadFile: (file: SeriesFile) => Promise<void>): boolean {
  const load = useAction(loadFile, seriesFileStrings.readFailed);
  const loadPendingFile = useEffectEvent(() => {
    const { file } = pendingMasterFileStore.getState();
    pendingMasterFileStore.setState({ file: null });
    if (file) void load.run(file);
  });
  useEffect(() => loadPendingFile(), []);
  return load.isPending;
}

export function NewMasterScreen(): ReactElement {
  const { database } = useAppState();
  const input = useSeriesFileInput();
  const { source, draft, updateDraft, loadFile, selectChronology } = useNewMasterDraft();
  const isLoading = usePendingFile(loadFile);
  const [isReplacing, setIsReplacing] = useState(false);
  const chronology = source?.chronologies[source.selectedIndex];
  const { discardDialog, leaveScreen } = useDiscardGuard(
    chronology !== undefined || input.text !== '',
  );

  async function replaceFile(file: SeriesFile): Promise<void> {
    await loadFile(file);
    setIsReplacing(false);
  }

  async function saveMaster(values: FileChronology, metadata: OwnMasterMetadata): Promise<void> {
    const { id } = await database.runTransaction((transaction) =>
      createOwnMaster(transaction, { ...values, ...metadata, memberSampleIds: [] }),
    );
    leaveScreen(() => router.replace(`/master/${id}`));
  }

  const sourceSection = source && !isReplacing && (
    <SourceSection
      source={source}
      onReplace={() => setIsReplacing(true)}
      onSelect={selectChronology}
    />
  );

  function renderFileStep(): ReactElement {
    if (sourceSection) return <ScrollContent>{sourceSection}</ScrollContent>;
    if (isLoading) return <SkeletonList />;
    return (
      <SeriesFileChooser
        {...strings.chooser}
        {...input}
        onLoad={replaceFile}
        onCancel={chronology ? () => setIsReplacing(false) : null}
      />
    );
  }

  return (
    <>
      {sourceSection && chronology ? (
        <MasterForm
          title={strings.newTitle}
          spanHint={strings.newSpanHint}
          values={chronology}
          draft={draft}
          onChange={updateDraft}
          onSave={(metadata) => saveMaster(chronology, metadata)}
        >
          {sourceSection}
        </MasterForm>
      ) : (
        <ScreenContainer header={<ScreenHeader isModal title={strings.newTitle} />}>
          {renderFileStep()}
        </ScreenContainer>
      )}
      {discardDialog}
    </>
  );
}
