import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/core/theme/dimensions';
import { useLargeText } from '@/core/theme/useLargeText';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  grow?: boolean;
};

export function Column({
  gap = 'none',
  align,
  justify,
  grow = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...stackProps} gap={gap} align={align} style={[layout, style]} />;
}

/** Controls of equal width side by side; they stack when the system font is large. */
export function ControlRow({ children }: { children: (ReactElement | false)[] }): ReactElement {
  const isStacked = useLargeText();
  const cells = children.map(
    (child, index) =>
      child && (
        <Column key={index} grow={!isStacked}>
          {child}
        </Column>
      ),
  );
  return isStacked ? <Column gap="md">{cells}</Column> : <Row align="stretch">{cells}</Row>;
}
