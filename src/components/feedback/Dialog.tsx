import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { AppText } from '../AppText';

type DialogProps = PropsWithChildren<{ visible: boolean; title: string; onDismiss: () => void }>;

/** Android's back button and a press on the scrim dismiss it. */
export function Dialog({ visible, title, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS ignores a navigation or share sheet that starts while a modal is animating out.
      animationType="none"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <Animated.View testID="dialog" entering={FadeIn.duration(200)} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { padding: SPACING.xl, gap: SPACING.md },
}));
