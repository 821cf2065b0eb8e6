import Constants from 'expo-constants';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { ActionBar } from '@/components/layout/ActionBar';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Column } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { getCurrentTimestamp } from '@/core/clock';
import { exportStrings } from '@/core/i18n/export';
import { reportSheetStrings as strings } from '@/core/i18n/report';
import { SPACING } from '@/core/theme/dimensions';
import { toSafeFileName } from '@/domain/export/file-name';
import { runInTimeSlices } from '@/domain/incremental';
import { useAppState } from '@/stores/app-context';
import { useQuery } from '@/stores/useQuery';

import { loadReport } from './load-report';
import { renderReport } from './render-report';
import type { Report } from './report';

const SHEET_HEIGHT = 440;

function ShareBar({ report }: { report: Report }): ReactElement {
  const { services, librarySync } = useAppState();
  const share = useAction(async () => {
    const stamp = {
      createdAt: getCurrentTimestamp(),
      appVersion: Constants.expoConfig?.version,
      libraryVersion: librarySync.cacheStore.getState().libraryVersion,
    };
    const reportHtml = await runInTimeSlices(renderReport(report, stamp));
    await services.fileSharer.shareFile({
      name: toSafeFileName(strings.fileName(report.project.name), 'pdf'),
      mimeType: 'application/pdf',
      bytes: await services.reportPrinter.printToPdf(reportHtml),
    });
  }, strings.failed);

  return (
    <ActionBar>
      <Button label={strings.share} icon={Share} isPending={share.isPending} onPress={share.run} />
    </ActionBar>
  );
}

function ReportOutline({ report }: { report: Report }): ReactElement {
  const { project, samples, dates, combination } = report;
  const userJudgementCount = dates.filter(({ acceptance }) => acceptance.isUserJudgement).length;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column gap="xs">
        <AppText variant="heading" numberOfLines={2}>
          {project.name}
        </AppText>
        <AppText variant="label">{exportStrings.sampleCount(samples.length, dates.length)}</AppText>
      </Column>
      <AppText variant="detail" color="foregroundMuted">
        {strings.contents}
      </AppText>
      {dates.length === 0 && <Banner tone="warning" message={strings.noDates} />}
      {userJudgementCount > 0 && (
        <Banner tone="warning" message={strings.userJudgements(userJudgementCount)} />
      )}
      {dates.length > 1 && (
        <Banner
          tone="info"
          message={combination ? strings.combined(combination.timbers.length) : strings.notCombined}
        />
      )}
    </ScrollView>
  );
}

/** `combinedSampleIds` is comma-separated, as it arrives in the route. */
type ReportSheetProps = { projectId: string; combinedSampleIds: string };

export function ReportSheet({ projectId, combinedSampleIds }: ReportSheetProps): ReactElement {
  const query = useQuery(
    useCallback(
      (database) => loadReport(database, projectId, combinedSampleIds.split(',')),
      [projectId, combinedSampleIds],
    ),
  );
  const report = query.status === 'loaded' ? query.data : null;
  const hasSamples = report !== null && report.samples.length > 0;
  return (
    <BottomSheet
      title={strings.title}
      height={SHEET_HEIGHT}
      footer={hasSamples && <ShareBar report={report} />}
    >
      <QueryView query={query}>
        {(loadedReport) =>
          hasSamples ? (
            <ReportOutline report={loadedReport} />
          ) : (
            <EmptyState {...strings.noSamples} />
          )
        }
      </QueryView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
