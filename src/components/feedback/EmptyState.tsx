import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/core/theme/dimensions';

import { AppText } from '../AppText';
import { CrossSection } from '../graphics/CrossSection';
import { Column } from '../layout/Stack';

type EmptyMessageProps = { title: string; message: string; graphic?: ReactNode };

const LONG_TITLE_LENGTH = 28;

/** Centres itself in the free space of a ScrollContent. */
export function EmptyMessage({
  title,
  message,
  graphic = <CrossSection size={140} />,
}: EmptyMessageProps): ReactElement {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.body}>
      {graphic}
      <Column gap="sm" style={styles.text}>
        <AppText
          variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          align="center"
        >
          {title}
        </AppText>
        <AppText color="foregroundMuted" align="center">
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

/** Fills its parent. The children are its buttons, at the bottom. */
export function EmptyState({
  children,
  ...messageProps
}: PropsWithChildren<EmptyMessageProps>): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyMessage {...messageProps} />
      <Column gap="md">{children}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  body: { flexGrow: 1, paddingVertical: SPACING.xl },
  text: { width: '100%', maxWidth: 320 },
});
