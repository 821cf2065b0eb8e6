import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import { View } from 'react-native';

import { fitListScale, type SpanScale, YearAxis } from '@/components/graphics/SpanBar';
import { VirtualList } from '@/components/layout/VirtualList';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import type { MasterSummary } from '@/domain/masters/master';

import { MasterRow } from './MasterRow';

const AXIS_ITEM = 'axis';
const STICKY_INDICES = [0];

type ListItem = MasterSummary | typeof AXIS_ITEM;
export type MasterListRef = FlashListRef<ListItem>;

type MasterListProps = {
  ref: Ref<MasterListRef>;
  masters: readonly MasterSummary[];
  header: ReactElement;
  emptyState: ReactElement;
};

function AxisHeader({ scale }: { scale: SpanScale }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.axisBackground}>
      <View style={styles.axis}>
        <YearAxis scale={scale} />
      </View>
    </View>
  );
}

export function MasterList({ ref, masters, header, emptyState }: MasterListProps): ReactElement {
  const styles = useStyles();
  const scale = useMemo(() => (masters.length > 0 ? fitListScale(masters) : null), [masters]);
  const items = useMemo<ListItem[]>(() => (scale ? [AXIS_ITEM, ...masters] : []), [masters, scale]);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement | null {
    if (!scale) return null;
    if (item === AXIS_ITEM) return <AxisHeader scale={scale} />;
    return <MasterRow master={item} scale={scale} isLast={index === masters.length} />;
  }

  return (
    <View style={styles.list}>
      <VirtualList
        ref={ref}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item === AXIS_ITEM ? item : `master:${item.id}`)}
        getItemType={(item) => (item === AXIS_ITEM ? item : 'master')}
        stickyHeaderIndices={scale ? STICKY_INDICES : undefined}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margin lies outside the list, because its sticky header ignores the content padding.
  list: { flex: 1, marginHorizontal: SPACING.lg },
  content: { paddingBottom: SPACING.lg },
  axisBackground: { backgroundColor: colors.background },
  axis: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceInset,
    borderWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
}));
