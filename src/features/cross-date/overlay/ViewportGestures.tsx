import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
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

/** Wraps a Chart. A drag that starts vertically is left to the enclosing scroll view. */
export function ViewportGestures({ onPan, onZoom, children }: ViewportGesturesProps): ReactElement {
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(1, width - CHART_MARGINS.left - CHART_MARGINS.right);
  const pan = usePanGesture({
    testID: 'overlay-pan',
    runOnJS: true,
    activeOffsetX: [-DIRECTION_THRESHOLD_DP, DIRECTION_THRESHOLD_DP],
    failOffsetY: [-DIRECTION_THRESHOLD_DP, DIRECTION_THRESHOLD_DP],
    averageTouches: true,
    onUpdate: (event) => onPan(-event.changeX / plotWidth),
  });
  const pinch = usePinchGesture({
    testID: 'overlay-pinch',
    runOnJS: true,
    onUpdate: (event) => onZoom(event.scaleChange, (event.focalX - CHART_MARGINS.left) / plotWidth),
  });
  const gestures = useSimultaneousGestures(pan, pinch);
  return (
    <GestureDetector gesture={gestures} touchAction="pan-y">
      <View collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {children}
      </View>
    </GestureDetector>
  );
}
