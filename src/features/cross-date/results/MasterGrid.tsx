import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { FLAG_TONES } from '@/components/feedback/Badges';
import { Column } from '@/components/layout/Stack';
import { commonStrings } from '@/core/i18n/common';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import { useLargeText } from '@/core/theme/useLargeText';
import type { MasterTable } from '@/domain/analyses/master-table';
import { getMatchFlag, isAmbiguous } from '@/domain/crossdating/flags';
import { formatYear } from '@/domain/years';

import { MasterName } from './MasterName';

type MasterGridProps = {
  tables: readonly MasterTable[];
  selectedMasterId: string | undefined;
  searchedMasterCount: number;
  /** Warns that the flags are not dates. */
  showsChanceWarning: boolean;
  onSelect: (masterId: string) => void;
  onShowAll: () => void;
};

const strings = crossDateStrings.masters;

const CELL_COUNT = 4;

/** The first tables; a selected one that ranks lower takes the last cell. */
function selectCellTables({ tables, selectedMasterId }: MasterGridProps): MasterTable[] {
  const selectedIndex = tables.findIndex(({ masterId }) => masterId === selectedMasterId);
  const lastIndex = Math.max(CELL_COUNT - 1, selectedIndex);
  return tables.filter((_, index) => index < CELL_COUNT - 1 || index === lastIndex);
}

function BestPosition({ candidates }: Pick<MasterTable, 'candidates'>): ReactElement {
  const [best] = candidates;
  const flags = [best && getMatchFlag(best), isAmbiguous(candidates) && ('ambiguous' as const)];
  return (
    <AppText variant="captionStrong" color={best ? 'foreground' : 'foregroundMuted'}>
      {best ? formatYear(best.endYear) : strings.noOverlap}
      {flags.map(
        (flag) =>
          flag && (
            <AppText key={flag} variant="captionStrong" color={FLAG_TONES[flag].color}>
              {` · ${commonStrings.flags[flag]}`}
            </AppText>
          ),
      )}
    </AppText>
  );
}

export function MasterGrid(props: MasterGridProps): ReactElement {
  const { selectedMasterId, searchedMasterCount, onSelect, onShowAll } = props;
  const styles = useStyles();
  const isStacked = useLargeText();
  const cellTables = selectCellTables(props);
  const hasMore = searchedMasterCount > cellTables.length;
  return (
    <>
      {props.showsChanceWarning && (
        <AppText variant="caption" color="foregroundMuted" style={styles.warning}>
          {strings.chanceWarning}
        </AppText>
      )}
      <View role="radiogroup" aria-label={strings.label} style={styles.grid}>
        {cellTables.map((table, index) => {
          const isSelected = table.masterId === selectedMasterId;
          const isRightCell = !isStacked && index % 2 === 1;
          return (
            <Touchable
              key={table.masterId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(table.masterId)}
              style={[
                styles.cell,
                { width: isStacked ? '100%' : '50%' },
                isRightCell && styles.rightCell,
                isSelected && styles.selectedCell,
              ]}
            >
              <View style={styles.nameLine}>
                <Column grow>
                  <MasterName table={table} variant="label" />
                </Column>
                <View style={[styles.radio, isSelected && styles.selectedRadio]} />
              </View>
              <BestPosition candidates={table.candidates} />
            </Touchable>
          );
        })}
      </View>
      <Touchable onPress={onShowAll} style={styles.showAll}>
        <AppText variant="label" color="actionFill">
          {hasMore ? strings.showAll(searchedMasterCount) : strings.showDetails}
        </AppText>
        <Icon icon={ChevronRight} size="inline" color="actionFill" />
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const topBorder = { borderTopWidth: 1, borderColor: colors.divider };
  return {
    warning: { ...topBorder, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: {
      ...topBorder,
      flexGrow: 1,
      justifyContent: 'space-between',
      minHeight: TOUCH_TARGET,
      paddingVertical: SPACING.sm,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.sm,
    },
    rightCell: { borderLeftWidth: 1 },
    selectedCell: { backgroundColor: colors.surfaceSelected },
    nameLine: { flexDirection: 'row', gap: SPACING.xs },
    radio: {
      width: 18,
      height: 18,
      marginTop: 1,
      borderRadius: 9,
      borderWidth: 1.5,
      borderColor: colors.outline,
    },
    selectedRadio: { borderWidth: 5, borderColor: colors.actionFill },
    showAll: {
      ...topBorder,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACING.lg,
    },
  };
});
