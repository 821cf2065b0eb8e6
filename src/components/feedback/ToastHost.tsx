import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, use } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ActiveToastContext } from './ToastProvider';

/** Each screen has a host, because a native modal would cover a single one at the root. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = use(ActiveToastContext);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.toast}>
      <Icon icon={toast.tone === 'error' ? CircleAlert : CircleCheck} color="background" />
      <AppText variant="label" color="background" style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.foreground,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
