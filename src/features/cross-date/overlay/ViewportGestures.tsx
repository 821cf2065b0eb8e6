import { type PropsWithChildren, type ReactElement, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import {
  GestureDetector,
  type PanGestureConfig,
  type PinchGestureConfig,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { CHART_MARGINS } from '@/components/graphics/Chart';

type ViewportGesturesProps = PropsWithChildren<{
  /** Fractions are of the width of the plot. */
  onPan: (fraction: number) => void;
  onZoom: (scale: number, focalFraction: number) => void;
}>;

const DIRECTION_THRESHOLD_DP = 8;

/**
 * Wraps a Chart. A drag that starts vertically is left to the enclosing scroll view. The callbacks
 * must be stable: each new gesture configuration is sent to the native side.
 */
export function ViewportGestures({ onPan, onZoom, children }: ViewportGesturesProps): ReactElement {
  const plotWidthRef = useRef(1);
  // The gesture hooks reset touchAction when they mount, so it is set after the first layout.
  const [isMeasured, setIsMeasured] = useState(false);
  const panConfig = useMemo(
    (): PanGestureConfig => ({
      testID: 'overlay-pan',
      runOnJS: true,
      activeOffsetX: [-DIRECTION_THRESHOLD_DP, DIRECTION_THRESHOLD_DP],
      failOffsetY: [-DIRECTION_THRESHOLD_DP, DIRECTION_THRESHOLD_DP],
      averageTouches: true,
      onUpdate: ({ changeX }) => onPan(-changeX / plotWidthRef.current),
    }),
    [onPan],
  );
  const pinchConfig = useMemo(
    (): PinchGestureConfig => ({
      runOnJS: true,
      onUpdate: ({ scaleChange, focalX }) =>
        onZoom(scaleChange, (focalX - CHART_MARGINS.left) / plotWidthRef.current),
    }),
    [onZoom],
  );
  const gestures = useSimultaneousGestures(usePanGesture(panConfig), usePinchGesture(pinchConfig));

  function measurePlot({ nativeEvent }: LayoutChangeEvent): void {
    const marginWidth = CHART_MARGINS.left + CHART_MARGINS.right;
    plotWidthRef.current = Math.max(1, nativeEvent.layout.width - marginWidth);
    setIsMeasured(true);
  }

  return (
    <GestureDetector gesture={gestures} touchAction={isMeasured ? 'pan-y' : 'none'}>
      <View collapsable={false} onLayout={measurePlot}>
        {children}
      </View>
    </GestureDetector>
  );
}
