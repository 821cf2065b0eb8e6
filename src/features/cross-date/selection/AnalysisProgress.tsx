import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { CrossSection } from '@/components/graphics/CrossSection';
import { Column, Row } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { masterSelectionStrings as strings } from '@/core/i18n/master-selection';
import { SPACING } from '@/core/theme/dimensions';
import type { Progress } from '@/domain/crossdating/types';
import type { MasterSummary } from '@/domain/masters/master';

type AnalysisProgressProps = {
  sampleId: string;
  progress: Progress;
  masters: readonly MasterSummary[];
  onCancel: () => void;
};

/** Cancel is not at the bottom, where the second tap of a double tap on Cross-date lands. */
export function AnalysisProgress(props: AnalysisProgressProps): ReactElement {
  const { completedCount, totalCount, masterId } = props.progress;
  const masterName = props.masters.find(({ id }) => id === masterId)?.name;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column align="center" gap="xl">
        <CrossSection size={140} />
        <AppText variant="heading" role="heading" align="center">
          {strings.running(props.sampleId)}
        </AppText>
      </Column>
      <ProgressBar label={strings.progressLabel} fraction={completedCount / totalCount} />
      <Row>
        <Column grow>
          <AppText variant="detail" color="foregroundMuted" numberOfLines={1}>
            {masterName ?? strings.loadingMasters}
          </AppText>
        </Column>
        <AppText variant="label">{strings.progressCount(completedCount, totalCount)}</AppText>
      </Row>
      <Button variant="secondary" label={commonStrings.cancel} onPress={props.onCancel} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
});
