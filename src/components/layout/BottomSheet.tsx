import GorhomBottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/core/i18n/common';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

import { AppText } from '../AppText';
import { Column, Row } from './Stack';
import { IconButton } from '../controls/IconButton';
import { ToastHost } from '../feedback/ToastHost';

type BottomSheetProps = PropsWithChildren<{
  title: string;
  /** In dp at the default font size. The sheet never exceeds the screen. */
  height: number;
  footer?: ReactNode;
}>;

const HANDLE_HEIGHT = 20;
const ANIMATION = { duration: 200 };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

/** The content of a route in the (sheets) group. Closing it goes back. */
export function BottomSheet({ title, height, footer, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetHeight = Math.min(
    height * window.fontScale + insets.bottom,
    window.height - insets.top - SPACING.xl,
  );
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  // With a fixed height, a list inside the sheet virtualizes and scrolls by itself.
  const contentSize = {
    height: sheetHeight - HANDLE_HEIGHT,
    paddingBottom: footer ? 0 : insets.bottom,
  };

  return (
    <GestureHandlerRootView>
      <GorhomBottomSheet
        accessible={false}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose
        animationConfigs={ANIMATION}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
        onClose={() => router.back()}
      >
        <View style={contentSize}>
          <Row style={styles.header}>
            <Column grow>
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
            </Column>
            <IconButton icon={X} label={commonStrings.close} onPress={() => router.back()} />
          </Row>
          <Column grow>
            {children}
            <ToastHost />
          </Column>
          {footer}
        </View>
      </GorhomBottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: { backgroundColor: colors.surface, borderRadius: RADII.sheet },
  handle: { height: HANDLE_HEIGHT, padding: SPACING.sm },
  handleIndicator: { width: 36, backgroundColor: colors.outline },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
}));
