import { type ReactElement, useState } from 'react';

import { QueryScreen } from '@/components/feedback/QueryView';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SeriesFileChooser } from '@/components/series-file/SeriesFileChooser';
import { importStrings as strings } from '@/core/i18n/import';
import type { SeriesFile } from '@/domain/import/series-file';
import { useSeriesFileInput } from '@/stores/useSeriesFileInput';

import { ImportPreview } from './ImportPreview';
import { useImportDraft } from './useImportDraft';
import { useImportTarget } from './useImportTarget';

/** The draft lives here, so it survives a failed query and a visit to the project editor. */
export function ImportScreen({ projectId }: { projectId: string | null }): ReactElement {
  const input = useSeriesFileInput();
  const draft = useImportDraft();
  const target = useImportTarget(projectId);
  const [isReplacing, setIsReplacing] = useState(false);
  const { file } = draft;
  const { discardDialog, leaveScreen } = useDiscardGuard(file !== null || input.text !== '');

  async function loadFile(newFile: SeriesFile): Promise<void> {
    await draft.loadFile(newFile);
    setIsReplacing(false);
  }

  return (
    <>
      {file && !isReplacing ? (
        <QueryScreen query={target.projectsQuery} title={strings.title} isModal>
          {() => (
            <ImportPreview
              {...{ file, draft, target, leaveScreen }}
              onReplace={() => setIsReplacing(true)}
            />
          )}
        </QueryScreen>
      ) : (
        <ScreenContainer header={<ScreenHeader title={strings.title} isModal />}>
          <SeriesFileChooser
            {...strings.chooser}
            {...input}
            onLoad={loadFile}
            onCancel={file && (() => setIsReplacing(false))}
          />
        </ScreenContainer>
      )}
      {discardDialog}
    </>
  );
}
