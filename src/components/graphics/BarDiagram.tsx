// The parts of a bar diagram. A list places them, so that hundreds of bars can be virtualized.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { barDiagramStrings, describeBarDiagram } from '@/core/i18n/bar-diagram';
import { SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import type { Timber } from '@/domain/site-review/timber';

import { AppText } from '../AppText';
import { MeasuredView } from './MeasuredView';
import { type SpanScale, YearAxis } from './SpanBar';
import {
  BAR_SYMBOL_WIDTH,
  type BarShape,
  buildBarLegend,
  buildBarShapes,
  TIMBER_BAR_HEIGHT,
} from './bar-diagram-geometry';
import { Row } from '../layout/Stack';

export const BAR_TICK_COUNT = 4;

/** The axis is repeated after this many bars, so that one is in view while scrolling. */
export const BARS_PER_AXIS = 10;

/** Aligns the axis with the bars, which follow a checkbox. */
const BAR_INSETS = { paddingLeft: TOUCH_TARGET, paddingRight: SPACING.lg };

function Shapes({ shapes, width }: { shapes: BarShape[]; width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={TIMBER_BAR_HEIGHT}>
      {shapes.map(({ path, fill, stroke, strokeWidth }, index) => (
        <Path
          key={index}
          d={path}
          fill={fill ? colors[fill] : 'none'}
          stroke={colors[stroke]}
          strokeWidth={strokeWidth}
        />
      ))}
    </Svg>
  );
}

/** Decorative: the row that holds it carries describeTimber. */
export function TimberBar({ timber, scale }: { timber: Timber; scale: SpanScale }): ReactElement {
  return (
    <MeasuredView height={TIMBER_BAR_HEIGHT}>
      {(width) => <Shapes shapes={buildBarShapes(timber, scale, width)} width={width} />}
    </MeasuredView>
  );
}

type BarAxisProps = { timbers: readonly Timber[]; scale: SpanScale };

/** Screen readers give the summary of the whole diagram for it. */
export function BarAxis({ timbers, scale }: BarAxisProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={describeBarDiagram(timbers)} style={styles.axis}>
      {timbers[0]?.fellingDate === null && (
        <AppText variant="captionStrong" color="foregroundMuted">
          {barDiagramStrings.relativeYears}
        </AppText>
      )}
      <YearAxis scale={scale} />
    </View>
  );
}

export function BarLegend({ timbers }: { timbers: readonly Timber[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden wrap gap="md" style={styles.legend}>
      {buildBarLegend(timbers).map(({ part, shape }) => (
        <Row key={part} gap="xs">
          <Shapes shapes={[shape]} width={BAR_SYMBOL_WIDTH} />
          <AppText variant="caption" color="foregroundMuted" style={styles.legendLabel}>
            {barDiagramStrings.parts[part]}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  axis: { ...BAR_INSETS, paddingVertical: 6, backgroundColor: colors.background },
  legend: { rowGap: SPACING.xs, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  legendLabel: { flexShrink: 1 },
}));
