import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Dialog } from '@/components/feedback/Dialog';
import { Column, Row } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { importStrings } from '@/core/i18n/import';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import { useLargeText } from '@/core/theme/useLargeText';

const strings = importStrings.table;

/** Bounds the views that one render creates; a series can have 15,000 rings. */
const PAGE_RING_COUNT = 200;
/** Leaves room in the dialog for the pager and the Done button. */
const TABLE_HEIGHT_SHARE = 0.5;

type WidthTableProps = {
  values: readonly number[];
  /** False while the unit is unknown and the values are those of the file. */
  isMicrometres: boolean;
};

function WidthRows({ values }: Pick<WidthTableProps, 'values'>): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const columnCount = useLargeText() ? 2 : 5;
  const [startIndex, setStartIndex] = useState(0);
  const endIndex = Math.min(startIndex + PAGE_RING_COUNT, values.length);
  const rowStartIndices = Array.from(
    { length: Math.ceil((endIndex - startIndex) / columnCount) },
    (_, rowIndex) => startIndex + rowIndex * columnCount,
  );

  return (
    <Column>
      <Row gap="none">
        <AppText variant="detail" color="foregroundMuted" style={styles.range}>
          {strings.range(startIndex + 1, endIndex, values.length)}
        </AppText>
        {values.length > PAGE_RING_COUNT && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={strings.previousPage}
              disabled={startIndex === 0}
              onPress={() => setStartIndex(startIndex - PAGE_RING_COUNT)}
            />
            <IconButton
              icon={ChevronRight}
              label={strings.nextPage}
              disabled={endIndex === values.length}
              onPress={() => setStartIndex(endIndex)}
            />
          </>
        )}
      </Row>
      <ScrollView
        key={startIndex}
        nestedScrollEnabled
        style={{ maxHeight: windowHeight * TABLE_HEIGHT_SHARE }}
      >
        {rowStartIndices.map((rowStartIndex, rowIndex) => {
          const rowValues = values.slice(rowStartIndex, rowStartIndex + columnCount);
          return (
            <Row
              key={rowStartIndex}
              accessible
              aria-label={strings.row(rowStartIndex + 1, rowValues)}
              gap="none"
              style={[styles.row, rowIndex % 2 === 0 && styles.shadedRow]}
            >
              <AppText variant="caption" color="foregroundMuted" style={styles.ringNumber}>
                {rowStartIndex + 1}
              </AppText>
              {Array.from({ length: columnCount }, (_, columnIndex) => (
                <AppText key={columnIndex} variant="detail" align="right" style={styles.cell}>
                  {rowValues[columnIndex]}
                </AppText>
              ))}
            </Row>
          );
        })}
      </ScrollView>
    </Column>
  );
}

/** The first rings of a series, and a dialog with all of them. */
export function WidthTable({ values, isMicrometres }: WidthTableProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const previewCount = useLargeText() ? 1 : 4;
  return (
    <Row gap="lg" style={styles.preview}>
      <Row grow justify="space-between">
        <Column gap="xs">
          <AppText variant="caption" color="foregroundMuted">
            {strings.ring}
          </AppText>
          <AppText variant="caption" color="foregroundMuted">
            {isMicrometres ? commonStrings.units.µm : strings.rawValue}
          </AppText>
        </Column>
        {values.slice(0, previewCount).map((value, index) => (
          <Column key={index} accessible align="flex-end">
            <AppText variant="caption" color="foregroundMuted">
              {index + 1}
            </AppText>
            <AppText variant="label">{value}</AppText>
          </Column>
        ))}
      </Row>
      <Button
        variant="text"
        label={strings.showAll(values.length)}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={isMicrometres ? strings.widthsTitle : strings.rawValuesTitle}
        onDismiss={() => setIsOpen(false)}
      >
        {isOpen && <WidthRows values={values} />}
        <Button label={commonStrings.done} onPress={() => setIsOpen(false)} />
      </Dialog>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  range: { flex: 1, paddingVertical: SPACING.sm },
  row: { padding: SPACING.xs, borderRadius: RADII.strip },
  shadedRow: { backgroundColor: colors.surfaceInset },
  ringNumber: { minWidth: 28 },
  cell: { flex: 1 },
}));
