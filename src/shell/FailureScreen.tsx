import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { commonStrings } from '@/core/i18n/common';
import { createThemedStyles } from '@/core/theme/theme';

type FailureScreenProps = { title: string; message: string; onRetry?: () => void };

/** Needs no navigator or store, so it renders when those have failed. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState title={title} message={message}>
        {onRetry && <Button label={commonStrings.tryAgain} onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, paddingVertical: 56, backgroundColor: colors.background },
}));
