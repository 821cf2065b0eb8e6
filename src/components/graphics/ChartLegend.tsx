import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';

import { AppText } from '../AppText';
import { Row } from '../layout/Stack';

/** Without `lineWidth` the item is an area. */
type LegendItem = { label: string; color: ColorName; lineWidth?: number };

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  const { colors } = useTheme();
  const areaShape = { height: 12, width: 12, borderWidth: 1, borderColor: colors.chartSecondary };
  return (
    <Row wrap gap="md" style={{ rowGap: 0, flexShrink: 1 }}>
      {items.map(({ label, color, lineWidth }) => (
        <Row key={label} gap="xs">
          <View
            style={[
              { backgroundColor: colors[color], borderRadius: 2 },
              lineWidth ? { height: lineWidth, width: 14 } : areaShape,
            ]}
          />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}
