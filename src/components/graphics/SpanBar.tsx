import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';
import type { MasterSummary } from '@/domain/masters/master';
import type { YearSpan } from '@/domain/years';

import { AppText } from '../AppText';
import { getYearTicks, type Tick } from './chart-geometry';

type MasterSpan = Pick<MasterSummary, 'firstYear' | 'lastYear'>;

/** One scale for all rows of a list. */
export type SpanScale = YearSpan & { ticks: Tick[] };

const LABEL_WIDTH = 64;
const MINIMUM_AD_SHARE = 0.9;

/** `masters` must not be empty. The margin keeps the outer tick labels inside the axis. */
export function fitSpanScale(masters: readonly MasterSpan[]): SpanScale {
  const firstYear = masters.reduce((year, master) => Math.min(year, master.firstYear), Infinity);
  const lastYear = masters.reduce((year, master) => Math.max(year, master.lastYear), -Infinity);
  const margin = Math.max(5, (lastYear - firstYear) * 0.05);
  return {
    startYear: firstYear - margin,
    endYear: lastYear + margin,
    ticks: getYearTicks(firstYear - margin / 2, lastYear + margin / 2, 3.5),
  };
}

/** A few masters reach back 8,000 years. While they are rare, they do not shrink all other bars. */
export function fitListScale(masters: readonly MasterSpan[]): SpanScale {
  const adMasters = masters.filter((master) => master.firstYear > 0);
  return fitSpanScale(adMasters.length >= MINIMUM_AD_SHARE * masters.length ? adMasters : masters);
}

function toPercentage(yearCount: number, scale: SpanScale): `${number}%` {
  return `${(100 * yearCount) / (scale.endYear - scale.startYear)}%`;
}

export function SpanBar({ master, scale }: { master: MasterSpan; scale: SpanScale }): ReactElement {
  const styles = useStyles();
  // A master that starts before the scale is cut at its left edge.
  const firstYear = Math.max(master.firstYear, scale.startYear);
  const left = toPercentage(firstYear - scale.startYear, scale);
  const width = toPercentage(Math.max(0, master.lastYear - firstYear), scale);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track} />
      {scale.ticks.map(({ value }) => (
        <View
          key={value}
          style={[styles.tick, { left: toPercentage(value - scale.startYear, scale) }]}
        />
      ))}
      <View style={[styles.bar, { left, width }]} />
    </View>
  );
}

/** Labels the ticks of the SpanBars that have the same scale and width. */
export function YearAxis({ scale }: { scale: SpanScale }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.axis}>
      {scale.ticks.map(({ value, label }) => (
        <AppText
          key={value}
          variant="caption"
          color="foregroundMuted"
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left: toPercentage(value - scale.startYear, scale) }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: 12, justifyContent: 'center' },
  track: { height: 2, backgroundColor: colors.divider },
  tick: { position: 'absolute', top: 0, width: 1, height: 12, backgroundColor: colors.outline },
  bar: {
    position: 'absolute',
    top: 2,
    height: 8,
    minWidth: 4,
    borderRadius: 2,
    backgroundColor: colors.chartMaster,
  },
  axis: { height: 16 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
}));
