import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { ICON_SIZES } from '@/core/theme/dimensions';
import { useTheme } from '@/core/theme/theme';

type IconProps = {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  filled?: boolean;
};

/** Decorative: the control that holds an icon carries the label. */
export function Icon({
  icon: Glyph,
  size = 'control',
  color = 'foreground',
  filled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  );
}
