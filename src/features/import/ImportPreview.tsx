import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { ActionBar } from '@/components/layout/ActionBar';
import { LIST_CONTENT_STYLE, ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column, Row } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { SeriesFileSummary } from '@/components/series-file/SeriesFileSummary';
import { useAction } from '@/components/useAction';
import { importStrings as strings } from '@/core/i18n/import';
import { SPACING } from '@/core/theme/dimensions';
import { createSamples } from '@/db/sample-repository';
import { createNewSamples, type ImportEntry } from '@/domain/import/import-entries';
import type { SeriesFile } from '@/domain/import/series-file';
import { omitSharedErrors, validateEntries } from '@/domain/import/validate-entries';
import { runInTimeSlices } from '@/domain/incremental';
import type { Project } from '@/domain/projects/project';
import { useAppState } from '@/stores/app-context';
import { pendingMasterFileStore } from '@/stores/pending-master-file';

import { ImportSettings } from './ImportSettings';
import { SelectionRow } from './SelectionRow';
import { SeriesPreviewCard } from './SeriesPreviewCard';
import type { ImportDraft } from './useImportDraft';
import type { ImportTarget } from './useImportTarget';

type ImportPreviewProps = {
  file: SeriesFile;
  draft: ImportDraft;
  target: ImportTarget;
  onReplace: () => void;
  leaveScreen: (navigate: () => void) => void;
};

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={SPACING.xxl} />;
}

function ChronologyBanner({ file, leaveScreen }: ImportPreviewProps): ReactElement {
  const { title, message, action } = strings.chronology;

  function openMasterEditor(): void {
    pendingMasterFileStore.setState({ file });
    leaveScreen(() => router.replace('/master-editor'));
  }

  return (
    <Banner
      tone="info"
      {...{ title, message }}
      action={{ label: action, onPress: openMasterEditor }}
    />
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { file, draft, target, onReplace, leaveScreen } = props;
  const { entries, isReversed } = draft;
  const { database } = useAppState();
  const showToast = useToast();
  const listRef = useRef<FlashListRef<ImportEntry>>(null);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(0);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  const errors = validateEntries(entries, target.existingSampleIds);
  const cardErrors = omitSharedErrors(entries, errors);
  const invalidCount = cardErrors.filter(Boolean).length;
  const selectedCount = entries.filter((entry) => entry.isSelected).length;

  const save = useAction(async ({ id, siteName }: Project) => {
    const newSamples = await runInTimeSlices(createNewSamples(entries, { siteName, isReversed }));
    const samples = await createSamples(database, id, newSamples);
    if (samples.length === 1) return leaveScreen(() => router.replace(`/sample/${samples[0]!.id}`));
    showToast(strings.saved(samples.length));
    leaveScreen(() => router.dismissTo(`/project/${id}`));
  });

  async function submitEntries(): Promise<void> {
    Keyboard.dismiss();
    setHasTriedSaving(true);
    if (target.project && !errors.some(Boolean)) return save.run(target.project);
    // The first error is shown either on its card or in the fields above the list.
    const index = errors.findIndex(Boolean);
    if (cardErrors[index]) void listRef.current?.scrollToIndex({ index, animated: true });
    else listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  const footer = (
    <ActionBar>
      {entries.length > 1 && invalidCount > 0 && (
        <Row style={{ marginVertical: -SPACING.sm }}>
          <Column grow>
            <AppText variant="label" color="errorForeground">
              {strings.invalidCount(invalidCount)}
            </AppText>
          </Column>
          <Button
            variant="text"
            label={strings.deselectInvalid}
            onPress={() =>
              draft.updateEntries((_, index) => (cardErrors[index] ? { isSelected: false } : {}))
            }
          />
        </Row>
      )}
      <Button
        label={strings.save(selectedCount)}
        disabled={selectedCount === 0 || !target.project}
        isPending={save.isPending}
        onPress={submitEntries}
      />
    </ActionBar>
  );

  return (
    <ScreenContainer header={<ScreenHeader title={strings.title} isModal />} footer={footer}>
      <VirtualList
        ref={listRef}
        data={entries}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <Column gap="md">
            <SeriesFileSummary file={file} onReplace={onReplace} />
            {entries.some((entry) => entry.isChronology) && <ChronologyBanner {...props} />}
            <ImportSettings
              file={file}
              draft={draft}
              target={target}
              showsErrors={hasTriedSaving}
            />
            {entries.length > 1 && <SelectionRow draft={draft} />}
          </Column>
        }
        renderItem={({ item, index }) => (
          <SeriesPreviewCard
            entry={item}
            index={index}
            error={cardErrors[index] ?? null}
            isReversed={isReversed}
            isExpanded={index === expandedIndex}
            hasOwnFields={entries.length > 1}
            onChange={draft.updateEntry}
            onExpand={setExpandedIndex}
          />
        )}
      />
    </ScreenContainer>
  );
}
