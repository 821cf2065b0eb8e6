import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Chart } from '@/components/graphics/Chart';
import { ChartLegend } from '@/components/graphics/ChartLegend';
import { Column, Row } from '@/components/layout/Stack';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { SPACING } from '@/core/theme/dimensions';
import { useTheme } from '@/core/theme/theme';
import { buildOverlay, type OverlayMode } from '@/domain/analyses/overlay';
import {
  getInitialViewport,
  MINIMUM_VIEWPORT_LENGTH,
  panViewport,
  zoomViewport,
} from '@/domain/analyses/viewport';
import type { MasterSeries } from '@/domain/crossdating/types';
import { computeDatedSpan, formatYearSpan } from '@/domain/years';

import { OverlayCurves } from './OverlayCurves';
import { RangeBar } from './RangeBar';
import { ViewportGestures } from './ViewportGestures';

type OverlayChartProps = {
  widthsUm: readonly number[];
  series: MasterSeries;
  masterName: string;
  endYear: number;
  mode: OverlayMode;
  onChangeMode: (mode: OverlayMode) => void;
};

const strings = crossDateStrings.overlay;

const CHART_HEIGHT = 168;
const ZOOM_STEP = 1.6;
const VALUE_MARGIN_FRACTION = 0.06;
const MODE_OPTIONS = (['indices', 'widths'] as const).map((value) => ({
  value,
  label: strings.modes[value],
}));

function OverlayLegend({ mode }: { mode: OverlayMode }): ReactElement {
  const { curveWidths } = useTheme();
  return (
    <ChartLegend
      items={[
        { label: strings.sample[mode], color: 'chartSample', lineWidth: curveWidths.sample + 1 },
        { label: strings.master[mode], color: 'chartMaster', lineWidth: curveWidths.master + 0.5 },
        { label: strings.sameDirection, color: 'chartAgreement' },
      ]}
    />
  );
}

/** Keeps its viewport when endYear changes; a new key opens the initial viewport. */
export function OverlayChart(props: OverlayChartProps): ReactElement {
  const { widthsUm, series, masterName, endYear, mode, onChangeMode } = props;
  const ringCount = widthsUm.length;
  const [viewport, setViewport] = useState(() => getInitialViewport(ringCount, series, endYear));
  const overlay = useMemo(
    () => buildOverlay(widthsUm, series, endYear, mode),
    [widthsUm, series, endYear, mode],
  );

  const pan = useCallback(
    (fraction: number) => setViewport((current) => panViewport(current, fraction, ringCount)),
    [ringCount],
  );
  const zoom = useCallback(
    (scale: number, focalFraction = 0.5) =>
      setViewport((current) => zoomViewport(current, scale, focalFraction, ringCount)),
    [ringCount],
  );

  const { startYear } = computeDatedSpan(endYear, ringCount);
  const xDomain: [number, number] = [startYear + viewport.start, startYear + viewport.end];
  const visibleSpan = formatYearSpan(Math.round(xDomain[0]), Math.round(xDomain[1]));
  const viewportLength = Math.round(viewport.end - viewport.start);
  const [minimum, maximum] = overlay.valueRange;
  const margin = (maximum - minimum) * VALUE_MARGIN_FRACTION;

  return (
    <Column gap="xs" style={styles.container}>
      <Row justify="flex-end">
        <OverlayLegend mode={mode} />
      </Row>
      <ViewportGestures onPan={pan} onZoom={zoom}>
        <Chart
          height={CHART_HEIGHT}
          summary={strings.summary(masterName, endYear, visibleSpan)}
          xAxis="years"
          xDomain={xDomain}
          yDomain={[Math.max(0, minimum - margin), maximum + margin]}
        >
          {(xScale, yScale) => <OverlayCurves overlay={overlay} xScale={xScale} yScale={yScale} />}
        </Chart>
      </ViewportGestures>
      <RangeBar viewport={viewport} ringCount={ringCount} visibleSpan={visibleSpan} onPan={pan} />
      {overlay.hasClippedValues && (
        <AppText variant="caption" color="foregroundMuted" style={styles.note}>
          {strings.clipped}
        </AppText>
      )}
      <Row gap="none" style={styles.toolbar}>
        <Column grow style={styles.modes}>
          <SegmentedControl
            label={strings.modeLabel}
            options={MODE_OPTIONS}
            value={mode}
            onChange={onChangeMode}
          />
        </Column>
        <IconButton
          icon={ZoomOut}
          label={strings.zoomOut}
          disabled={viewportLength >= ringCount - 1}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label={strings.zoomIn}
          disabled={viewportLength <= MINIMUM_VIEWPORT_LENGTH}
          onPress={() => zoom(ZOOM_STEP)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.md },
  note: { marginTop: SPACING.xs },
  toolbar: { marginTop: SPACING.sm, marginRight: -SPACING.sm },
  modes: { marginRight: SPACING.sm },
});
