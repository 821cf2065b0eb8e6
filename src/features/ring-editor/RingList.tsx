import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getExtent } from '@/components/graphics/chart-geometry';
import { CardSlice } from '@/components/layout/Card';
import { LIST_CONTENT_STYLE } from '@/components/layout/ScreenContainer';
import { Row } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { ringEditorStrings as strings } from '@/core/i18n/ring-editor';
import { SPACING } from '@/core/theme/dimensions';
import { useLargeText } from '@/core/theme/useLargeText';
import { isSapwoodRing } from '@/domain/samples/ring-edits';

import { RingChartCard } from './RingChartCard';
import { RingRow } from './RingRow';
import type { RingHistory } from './useRingHistory';

/** The rows that stay visible above the ring at which the editor opens. */
const CONTEXT_ROW_COUNT = 2;

function ListHeading({ history }: { history: RingHistory }): ReactElement {
  return (
    <>
      <RingChartCard history={history} />
      <Row aria-hidden justify="space-between" style={styles.columnNames}>
        {[strings.ringColumn, strings.widthColumn].map((name) => (
          <AppText key={name} variant="caption" color="foregroundMuted">
            {name}
          </AppText>
        ))}
      </Row>
    </>
  );
}

export function RingList({ history }: { history: RingHistory }): ReactElement {
  const { draft, selectedIndex, selectRing } = history;
  const { widthsUm } = draft;
  const listRef = useRef<FlashListRef<number>>(null);
  const [initialIndex] = useState(selectedIndex);
  const [isLoaded, setIsLoaded] = useState(false);
  const maximumWidthUm = useMemo(() => getExtent(widthsUm)[1], [widthsUm]);
  // With large text a fixed chart would leave no room for the rows.
  const scrollsHeading = useLargeText();

  // Undo and "Go to ring" can select a ring that is off screen.
  useEffect(() => {
    if (!isLoaded || !listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (selectedIndex >= startIndex && selectedIndex < endIndex) return;
    void listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [isLoaded, selectedIndex, widthsUm]);

  const heading = <ListHeading history={history} />;
  return (
    <>
      {!scrollsHeading && <View style={styles.fixedHeading}>{heading}</View>}
      <VirtualList
        ref={listRef}
        data={widthsUm}
        extraData={selectedIndex}
        initialScrollIndex={
          initialIndex > CONTEXT_ROW_COUNT ? initialIndex - CONTEXT_ROW_COUNT : null
        }
        onLoad={() => setIsLoaded(true)}
        ListHeaderComponent={scrollsHeading ? heading : null}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === widthsUm.length - 1}>
            <RingRow
              ringNumber={index + 1}
              widthUm={item}
              maximumWidthUm={maximumWidthUm}
              isSapwood={isSapwoodRing(draft, index)}
              isSelected={index === selectedIndex}
              onSelect={() => selectRing(index)}
            />
          </CardSlice>
        )}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeading: { paddingHorizontal: SPACING.lg },
  columnNames: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
