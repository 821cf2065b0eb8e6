// eslint-disable-next-line no-restricted-imports -- the one wrapper
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

/** By default FlashList keeps the visible row in place, which hides rows added above it. */
const POSITION_MAINTENANCE = { disabled: true };

/**
 * A layout event can arrive after its cell was recycled or removed, and FlashList throws for an
 * index beyond the data, so the event goes to the current handler or to none.
 */
function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** FlashList with the settings that every list of the app shares. */
export function VirtualList<T>(
  props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> },
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...props}
    />
  );
}
