import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/core/theme/dimensions';
import { useTheme } from '@/core/theme/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { Tone } from './Badges';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Stack';

const BANNER_TONES = {
  error: { icon: CircleAlert, color: 'errorForeground', fill: 'errorFill' },
  warning: { icon: TriangleAlert, color: 'matchWeak', fill: 'matchWeakFill' },
  info: { icon: Info, color: 'foreground', fill: 'surfaceInset' },
} satisfies Record<string, Tone>;

type BannerProps = PropsWithChildren<{
  tone: keyof typeof BANNER_TONES;
  icon?: LucideIcon;
  title?: string | undefined;
  message?: string | undefined;
  action?: { label: string; onPress: () => void } | undefined;
  /** Square corners, for a banner that spans a Card. */
  isFlush?: boolean;
}>;

export function Banner(props: BannerProps): ReactElement {
  const { title, message, action, isFlush, children } = props;
  const tone = BANNER_TONES[props.tone];
  const backgroundColor = useTheme().colors[tone.fill];
  return (
    <Row
      gap="md"
      align="flex-start"
      aria-live="polite"
      style={[styles.banner, !isFlush && styles.rounded, { backgroundColor }]}
    >
      <Icon icon={props.icon ?? tone.icon} color={tone.color} />
      <Column grow gap="xs">
        {title ? (
          <AppText variant="label" color={tone.color}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="detail">{message}</AppText> : null}
        {children}
        {action && (
          <Row style={styles.action}>
            <Button variant="text" {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  rounded: { borderRadius: RADII.control, paddingHorizontal: SPACING.md },
  // The touch target of the button reaches into the padding.
  action: { marginVertical: -SPACING.md },
});
