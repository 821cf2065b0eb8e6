import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSlice } from '@/components/layout/Card';
import { LIST_CONTENT_STYLE } from '@/components/layout/ScreenContainer';
import { VirtualList } from '@/components/layout/VirtualList';
import { formatDate } from '@/core/i18n/format';
import { SPACING } from '@/core/theme/dimensions';
import type { ArchiveEntry } from '@/db/archive-repository';

import { AnalysisRow } from './AnalysisRow';

type ArchiveListProps = { entries: ArchiveEntry[]; onEndReached: () => void };

/** One card for each day. */
export function ArchiveList({ entries, onEndReached }: ArchiveListProps): ReactElement {
  function getDay(index: number): string | undefined {
    const entry = entries[index];
    return entry && formatDate(entry.run.createdAt);
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.run.id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderItem={({ item, index }) => {
        const day = getDay(index);
        const isFirst = getDay(index - 1) !== day;
        return (
          <>
            {isFirst && (
              <AppText variant="label" color="foregroundMuted" role="heading" style={styles.day}>
                {day}
              </AppText>
            )}
            <CardSlice isFirst={isFirst} isLast={getDay(index + 1) !== day}>
              <AnalysisRow entry={item} />
            </CardSlice>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: SPACING.md, paddingBottom: SPACING.sm } });
