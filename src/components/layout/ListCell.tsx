import { type ComponentProps, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The CellRendererComponent of a FlashList whose data can shrink. A layout event can arrive after
 * its cell was recycled or removed, and FlashList throws for an index beyond the data, so the event
 * goes to the current handler or to none.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
