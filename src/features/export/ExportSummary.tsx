import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfidenceBadge } from '@/components/feedback/Badges';
import { CoreStrip } from '@/components/graphics/CoreStrip';
import { Column, Row } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { exportStrings as strings } from '@/core/i18n/export';
import { type ExportRecord, findAcceptedAnalysis } from '@/domain/export/export-record';
import { formatYearSpan } from '@/domain/years';

import type { PreparedExport } from './export-files';

function Note({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" color="foregroundMuted">
      {text}
    </AppText>
  );
}

function SampleSummary({ record }: { record: ExportRecord }): ReactElement {
  const { sample, run } = record;
  const { datedStartYear, datedEndYear } = sample;
  const isDated = datedStartYear !== null && datedEndYear !== null;
  const isUserJudgement = findAcceptedAnalysis(record)?.acceptance?.isUserJudgement;
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {sample.sampleId}
        </AppText>
        <AppText variant="heading">
          {isDated ? formatYearSpan(datedStartYear, datedEndYear) : commonStrings.undated}
        </AppText>
      </Row>
      <CoreStrip {...sample} size="preview" />
      {run && (
        <Row wrap>
          <ConfidenceBadge confidence={run.estimate.confidence} />
          {run.estimate.endYear !== null && (
            <Note text={strings.estimatedEndYear(run.estimate.endYear)} />
          )}
        </Row>
      )}
      {isUserJudgement && <Note text={strings.userJudgement} />}
      {!isDated && <Note text={strings.relativeSample} />}
    </Column>
  );
}

/** What the files will hold. */
export function ExportSummary({ prepared }: { prepared: PreparedExport }): ReactElement {
  const { scope, name, records, undatedCount } = prepared;
  if (scope === 'sample') return <SampleSummary record={records[0]!} />;
  return (
    <Column gap="xs">
      <AppText variant="heading" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="label">
        {strings.sampleCount(records.length, records.length - undatedCount)}
      </AppText>
      {undatedCount > 0 && <Note text={strings.relativeSamples(undatedCount)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
