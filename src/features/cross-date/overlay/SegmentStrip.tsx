import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { formatStatistic } from '@/core/i18n/format';
import type { ColorName } from '@/core/theme/colors';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { useTheme } from '@/core/theme/theme';
import { computeSegmentCorrelations } from '@/domain/crossdating/segment-correlations';
import type { MasterSeries, SegmentCorrelation } from '@/domain/crossdating/types';
import { formatYearSpan } from '@/domain/years';

type SegmentStripProps = { widthsUm: readonly number[]; series: MasterSeries; endYear: number };

const strings = crossDateStrings.segments;

const SEGMENT_TONES = {
  unflagged: { color: 'matchStrong', fill: 'matchStrongFill' },
  belowCritical: { color: 'matchWeak', fill: 'matchWeakFill' },
  betterShift: { color: 'matchAmbiguous', fill: 'matchAmbiguousFill' },
} satisfies Record<string, { color: ColorName; fill: ColorName }>;

function SegmentCell({ segment }: { segment: SegmentCorrelation }): ReactElement {
  const { color, fill } = SEGMENT_TONES[segment.flag ?? 'unflagged'];
  const backgroundColor = useTheme().colors[fill];
  return (
    <Column accessible align="center" style={[styles.cell, { backgroundColor }]}>
      <AppText variant="caption">{formatYearSpan(segment.firstYear, segment.lastYear)}</AppText>
      <Row gap="xs" align="baseline">
        <AppText variant="bodyStrong">{formatStatistic(segment.r)}</AppText>
        <AppText variant="captionStrong" color={color}>
          {strings.flag(segment)}
        </AppText>
      </Row>
    </Column>
  );
}

export function SegmentStrip({ widthsUm, series, endYear }: SegmentStripProps): ReactElement {
  const segments = useMemo(
    () => computeSegmentCorrelations(widthsUm, series, endYear),
    [widthsUm, series, endYear],
  );
  return (
    <Column gap="sm" style={styles.strip}>
      <AppText variant="caption" color="foregroundMuted" role="heading" style={styles.title}>
        {strings.title}
      </AppText>
      <FlatList
        horizontal
        data={segments}
        keyExtractor={(segment) => String(segment.firstYear)}
        renderItem={({ item }) => <SegmentCell segment={item} />}
        contentContainerStyle={styles.cells}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACING.md },
  title: { paddingHorizontal: SPACING.md },
  cells: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  cell: { paddingVertical: 6, paddingHorizontal: SPACING.sm, borderRadius: RADII.chip },
});
