import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { MAXIMUM_FONT_SCALES, TEXT_VARIANTS, type TextVariant } from '@/core/theme/typography';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant]}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
