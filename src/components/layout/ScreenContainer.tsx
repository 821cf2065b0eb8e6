import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { ToastHost } from '../feedback/ToastHost';

type ScreenContainerProps = PropsWithChildren<{
  header?: ReactNode;
  /** An ActionBar, which covers the bottom inset. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset of a tab screen. */
  isTab?: boolean;
  /** Shrinks the screen above the keyboard; for fields in a list instead of a ScrollContent. */
  avoidsKeyboard?: boolean;
}>;

export function ScreenContainer({
  header,
  footer,
  isTab = false,
  avoidsKeyboard = false,
  children,
}: ScreenContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab || footer ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, padding]}>
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {children}
          <ToastHost />
        </View>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl + SPACING.lg}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[LIST_CONTENT_STYLE, contentStyles.column]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The screen margins, for the contentContainerStyle of a list. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg };

const contentStyles = StyleSheet.create({ column: { flexGrow: 1, gap: SPACING.md } });

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
}));
