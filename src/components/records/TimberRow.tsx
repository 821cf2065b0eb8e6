import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Stack';

type TimberRowProps = PropsWithChildren<{
  label: string;
  /** Screen readers give it after the label, in place of the row's content. */
  description: string;
  /** A checkbox, or the icon that explains why there is none. */
  leading: ReactNode;
  /** Beside the label; it moves to its own line instead of being truncated. */
  trailing: ReactNode;
  onPress: () => void;
}>;

/** One row of a bar diagram. The children are its TimberBar and notes. */
export function TimberRow(props: TimberRowProps): ReactElement {
  const { label, description, leading, trailing, onPress, children } = props;
  return (
    <Row gap="none">
      <Column align="center" style={styles.leading}>
        {leading}
      </Column>
      <Touchable
        aria-label={`${label}. ${description}`}
        onPress={() => onPress()}
        style={styles.content}
      >
        <Row wrap justify="space-between" style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          {trailing}
        </Row>
        {children}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  leading: { width: TOUCH_TARGET },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    paddingRight: SPACING.lg,
  },
  line: { rowGap: 0 },
  label: { flexShrink: 1 },
});
