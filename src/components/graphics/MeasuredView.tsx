import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

type MeasuredViewProps = {
  height: number;
  /** The text that a screen reader gives for the graphic; without it the graphic is decorative. */
  summary?: string | undefined;
  children: (width: number) => ReactNode;
};

/** Takes the width of its parent and renders its graphic once that width is known. */
export function MeasuredView({ height, summary, children }: MeasuredViewProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      {...(summary ? { accessible: true, role: 'img', 'aria-label': summary } : {})}
      style={{ height, alignSelf: 'stretch' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
