import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { CheckboxMark } from '@/components/controls/Checkbox';
import { Touchable } from '@/components/controls/Touchable';
import { fitListScale, SpanBar, type SpanScale, YearAxis } from '@/components/graphics/SpanBar';
import { Column, Row } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { SpeciesName } from '@/components/records/SpeciesName';
import { masterSelectionStrings as strings } from '@/core/i18n/master-selection';
import { SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import { useLargeText } from '@/core/theme/useLargeText';
import type { MasterSummary } from '@/domain/masters/master';
import { formatYearSpan } from '@/domain/years';
import { useFavorites } from '@/stores/useFavorites';

import type { MasterSelectionState } from './useMasterSelection';

const CHECKBOX_WIDTH = 24;
const AXIS_ITEM = 'axis';
const STICKY_INDICES = [0];

type MasterRowProps = {
  master: MasterSummary;
  scale: SpanScale;
  isSelected: boolean;
  isFavorite: boolean;
  onToggle: (masterId: string) => void;
};

const MasterRow = memo(function MasterRow(props: MasterRowProps): ReactElement {
  const { master, scale, isSelected, isFavorite, onToggle } = props;
  const styles = useStyles();
  const isStacked = useLargeText();
  const Heading = isStacked ? Column : Row;
  const span = formatYearSpan(master.firstYear, master.lastYear);
  const details = [strings.treeCount(master.treeCount)];
  if (master.origin === 'own') details.push(strings.ownMaster);
  const labels = [master.name, ...(isFavorite ? [strings.favorite] : []), span, master.species];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[...labels, ...details].join(', ')}
      onPress={() => onToggle(master.id)}
      style={styles.row}
    >
      <CheckboxMark checked={isSelected} />
      <Column grow gap="xs">
        <Column>
          <Heading>
            <Row grow={!isStacked} gap="xs">
              <AppText variant="bodyMedium" numberOfLines={2} style={styles.name}>
                {master.name}
              </AppText>
              {isFavorite && <Icon icon={Star} size="inline" color="actionFill" filled />}
            </Row>
            <AppText variant="label">{span}</AppText>
          </Heading>
          <AppText variant="detail" color="foregroundMuted">
            <SpeciesName species={master.scientificName ?? master.species} />
            {` · ${details.join(' · ')}`}
          </AppText>
        </Column>
        <SpanBar master={master} scale={scale} />
      </Column>
    </Touchable>
  );
});

type SelectableMasterListProps = { selection: MasterSelectionState; header: ReactElement };

/** The header scrolls away, which leaves room for rows at any font size; the year axis stays. */
export function SelectableMasterList(props: SelectableMasterListProps): ReactElement {
  const { listedMasters, selectedIds, toggleMaster } = props.selection;
  const styles = useStyles();
  const { favoriteIds } = useFavorites();
  const { items, scale } = useMemo(
    () =>
      listedMasters.length === 0
        ? { items: [], scale: null }
        : { items: [AXIS_ITEM, ...listedMasters] as const, scale: fitListScale(listedMasters) },
    [listedMasters],
  );

  function renderItem({ item }: { item: MasterSummary | typeof AXIS_ITEM }): ReactElement | null {
    if (!scale) return null;
    return item === AXIS_ITEM ? (
      <View style={styles.axis}>
        <YearAxis scale={scale} />
      </View>
    ) : (
      <MasterRow
        master={item}
        scale={scale}
        isSelected={selectedIds.has(item.id)}
        isFavorite={favoriteIds.has(item.id)}
        onToggle={toggleMaster}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item === AXIS_ITEM ? item : `master ${item.id}`)}
      getItemType={(item) => typeof item}
      stickyHeaderIndices={scale ? STICKY_INDICES : undefined}
      ListHeaderComponent={props.header}
      ListEmptyComponent={
        <AppText color="foregroundMuted" align="center" style={styles.empty}>
          {strings.noMatches}
        </AppText>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  name: { flexShrink: 1 },
  axis: {
    paddingVertical: 6,
    paddingLeft: SPACING.lg + CHECKBOX_WIDTH + SPACING.md,
    paddingRight: SPACING.lg,
    backgroundColor: colors.surfaceInset,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  empty: { padding: SPACING.xl },
}));
