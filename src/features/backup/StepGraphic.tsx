import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/components/feedback/Badges';
import { CrossSection } from '@/components/graphics/CrossSection';
import { useTheme } from '@/core/theme/theme';

/** The cross section of the empty states, with an icon for the step. */
export function StepGraphic({
  icon: Glyph,
  color = 'actionFill',
  fill = 'surface',
}: Pick<Tone, 'icon'> & Partial<Tone>): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <CrossSection size={140} />
      <View
        style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors.background }]}
      >
        <Glyph size={30} color={colors[color]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -10,
    bottom: -6,
    padding: 12,
    borderWidth: 4,
    borderRadius: 32,
  },
});
