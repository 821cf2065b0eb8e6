import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { ringEditorStrings as strings } from '@/core/i18n/ring-editor';
import { RADII, SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

/** Five digits at the default font size. */
const NUMBER_COLUMN_WIDTH = 50;
/** Wider columns would leave no room for the notes between them. */
const MAXIMUM_COLUMN_SCALE = 1.5;
const SELECTION_BAR_WIDTH = 4;

type RingRowProps = {
  ringNumber: number;
  widthUm: number;
  maximumWidthUm: number;
  isSapwood: boolean;
  isSelected: boolean;
  onSelect: () => void;
};

export function RingRow(props: RingRowProps): ReactElement {
  const { ringNumber, widthUm, maximumWidthUm, isSapwood, isSelected, onSelect } = props;
  const styles = useStyles();
  const columnScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_COLUMN_SCALE);
  const columnStyle = { minWidth: NUMBER_COLUMN_WIDTH * columnScale };
  const notes = [
    ...(widthUm === 0 ? [strings.missing] : []),
    ...(isSapwood ? [strings.sapwood] : []),
  ];
  const barWidth = `${(100 * widthUm) / maximumWidthUm}%` as const;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={strings.rowLabel(ringNumber, widthUm, notes)}
      onPress={onSelect}
      style={[styles.row, isSelected && styles.selected]}
    >
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'foreground' : 'foregroundMuted'}
        style={columnStyle}
      >
        {ringNumber}
      </AppText>
      <View style={styles.barColumn}>
        {widthUm > 0 && <View style={[styles.bar, { width: barWidth }]} />}
        {notes.length > 0 && (
          <AppText variant="caption" color="foregroundMuted">
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong" align="right" style={columnStyle}>
        {widthUm}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.lg - SELECTION_BAR_WIDTH,
    paddingRight: SPACING.lg,
    borderLeftWidth: SELECTION_BAR_WIDTH,
    borderLeftColor: colors.surface,
  },
  selected: { backgroundColor: colors.surfaceSelected, borderLeftColor: colors.actionFill },
  barColumn: { flex: 1 },
  bar: {
    height: 14,
    backgroundColor: colors.earlywood,
    borderRightWidth: 4,
    borderRightColor: colors.latewood,
    borderRadius: RADII.strip / 2,
  },
}));
