import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonStrings } from '@/core/i18n/common';
import type { Sample } from '@/domain/samples/sample';
import { formatYearSpan } from '@/domain/years';

import { AppText } from '../AppText';
import { SpeciesName } from './SpeciesName';
import { Touchable } from '../controls/Touchable';
import { StatusBadge } from '../feedback/Badges';
import { CoreStrip } from '../graphics/CoreStrip';
import { CardSection } from '../layout/Card';
import { Row } from '../layout/Stack';

/** Opens Sample detail. */
export function SampleRow({ sample }: { sample: Sample }): ReactElement {
  const { datedStartYear, datedEndYear } = sample;
  return (
    <Touchable onPress={() => router.push(`/sample/${sample.id}`)}>
      <CardSection style={styles.section}>
        <Row wrap justify="space-between" style={styles.line}>
          <Row style={styles.shrink}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrink}>
              {sample.sampleId}
            </AppText>
            <StatusBadge status={sample.status} />
          </Row>
          {datedStartYear !== null && datedEndYear !== null ? (
            <AppText variant="heading">{formatYearSpan(datedStartYear, datedEndYear)}</AppText>
          ) : (
            <AppText variant="detail" color="foregroundMuted">
              {commonStrings.undated}
            </AppText>
          )}
        </Row>
        <Row justify="space-between" align="flex-start">
          <AppText variant="detail" color="foregroundMuted" numberOfLines={2} style={styles.shrink}>
            <SpeciesName species={sample.species} />
            {sample.siteName && ` · ${sample.siteName}`}
          </AppText>
          <AppText variant="detail" color="foregroundMuted">
            {commonStrings.ringCount(sample.ringCount)}
          </AppText>
        </Row>
        <CoreStrip {...sample} />
      </CardSection>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 3, paddingVertical: 10 },
  line: { rowGap: 2 },
  shrink: { flexShrink: 1 },
});
