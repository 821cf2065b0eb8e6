import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { formatMatrixT, siteDatingStrings } from '@/core/i18n/site-dating';
import { SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import { WEAK_MIN_T } from '@/domain/crossdating/flags';

/** Minimum widths in dp at the default font size. */
export const MATRIX_LABEL_WIDTH = 100;
export const MATRIX_CELL_WIDTH = 36;

function useCellSize(): { width: number } {
  return { width: MATRIX_CELL_WIDTH * useWindowDimensions().fontScale };
}

/** A column is headed by the number of its sample's row. */
export function TMatrixHeader({ columnIndices }: { columnIndices: number[] }): ReactElement {
  const styles = useStyles();
  const cellSize = useCellSize();
  return (
    <Row aria-hidden gap="none" justify="flex-end" style={styles.header}>
      {columnIndices.map((index) => (
        <AppText
          key={index}
          variant="captionStrong"
          color="foregroundMuted"
          align="center"
          style={cellSize}
        >
          {index + 1}
        </AppText>
      ))}
    </Row>
  );
}

type TMatrixRowProps = {
  labels: string[];
  rowIndex: number;
  columnIndices: number[];
  tValues: (number | null)[];
};

export function TMatrixRow({
  labels,
  rowIndex,
  columnIndices,
  tValues,
}: TMatrixRowProps): ReactElement {
  const styles = useStyles();
  const cellSize = useCellSize();
  const cellDescriptions = columnIndices.flatMap((index) => {
    const t = tValues[index] ?? null;
    return t === null ? [] : siteDatingStrings.matrix.cell(labels[index]!, t);
  });
  return (
    <Row
      accessible
      aria-label={[labels[rowIndex], ...cellDescriptions].join(', ')}
      gap="none"
      align="stretch"
    >
      <Row grow gap="xs" style={styles.label}>
        <AppText variant="caption" color="foregroundMuted" style={styles.number}>
          {rowIndex + 1}
        </AppText>
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {labels[rowIndex]}
        </AppText>
      </Row>
      {columnIndices.map((index) => {
        const t = tValues[index] ?? null;
        const isMatch = t !== null && t >= WEAK_MIN_T;
        return (
          <Column
            key={index}
            justify="center"
            style={[cellSize, isMatch && styles.match, index === rowIndex && styles.diagonal]}
          >
            <AppText
              variant={isMatch ? 'captionStrong' : 'caption'}
              color={isMatch ? 'matchStrong' : 'foregroundMuted'}
              align="center"
            >
              {index !== rowIndex && formatMatrixT(t)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingVertical: SPACING.sm, backgroundColor: colors.background },
  label: { minHeight: 40, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  number: { minWidth: SPACING.lg },
  name: { flexShrink: 1 },
  match: { backgroundColor: colors.matchStrongFill },
  diagonal: { backgroundColor: colors.surfaceInset },
}));
