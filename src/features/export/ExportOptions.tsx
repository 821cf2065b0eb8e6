import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Button } from '@/components/controls/Button';
import { Card, Divider } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { ProblemList } from '@/components/series-file/ProblemList';
import { useAction } from '@/components/useAction';
import { exportStrings as strings } from '@/core/i18n/export';
import { describeWriteProblem } from '@/core/i18n/formats';
import { SPACING } from '@/core/theme/dimensions';
import type { TucsonWriteResult } from '@/domain/formats/writers/tucson';
import { runInTimeSlices } from '@/domain/incremental';
import { useAppState } from '@/stores/app-context';

import { ExportSummary } from './ExportSummary';
import { createExportFile, type ExportFormat, type PreparedExport } from './export-files';

const SINGLE_FILES = [
  { format: 'statistics', icon: ChartColumn },
  { format: 'tucson', icon: FileText },
  { format: 'heidelberg', icon: FileCog },
  { format: 'wideCsv', icon: Table },
] as const;

function TucsonProblems({ tucson }: { tucson: TucsonWriteResult }): ReactElement {
  // The summary reports relative years, which concern every format.
  const problems = tucson.ok
    ? tucson.warnings.filter(({ code }) => code !== 'relativeYears')
    : tucson.errors;
  return (
    <ProblemList<(typeof problems)[number]>
      tone={tucson.ok ? 'warning' : 'error'}
      title={tucson.ok ? strings.tucsonNotes : strings.tucsonRefused}
      problems={problems}
      describeProblem={describeWriteProblem}
    />
  );
}

export function ExportOptions({ prepared }: { prepared: PreparedExport }): ReactElement {
  const { fileSharer } = useAppState().services;
  const share = useAction(async (format: ExportFormat) => {
    await fileSharer.shareFile(await runInTimeSlices(createExportFile(prepared, format)));
  }, strings.shareFailed);
  const hasTucson = prepared.tucson.ok;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ExportSummary prepared={prepared} />
      <TucsonProblems tucson={prepared.tucson} />
      <Button
        label={strings.shareArchive}
        icon={FileArchive}
        disabled={!hasTucson}
        isPending={share.isPending}
        onPress={() => share.run('archive')}
      />
      <AppText variant="label" color="foregroundMuted" role="heading" style={styles.heading}>
        {strings.singleFiles}
      </AppText>
      <Card>
        {SINGLE_FILES.map(({ format, icon }, index) => (
          <Fragment key={format}>
            {index > 0 && <Divider />}
            <ListRow
              {...strings.formats[format]}
              aria-label={strings.formats[format].title}
              accessibilityHint={strings.formats[format].detail}
              icon={icon}
              trailing={<Icon icon={Share} size="inline" color="foregroundMuted" />}
              disabled={format === 'tucson' && !hasTucson}
              onPress={() => share.run(format)}
            />
          </Fragment>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  heading: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
