import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { Column } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import type { RunResults } from '@/db/cross-date-repository';
import type { SearchableMaster } from '@/domain/masters/master-search';

import { MasterName } from './MasterName';
import { listSearchedMasterItems, type SearchedMaster } from './searched-master-items';

type SearchedMasterListProps = { results: RunResults; masters: readonly SearchableMaster[] };

/** A regional master credits dozens of sites. */
const CITATION_LINE_COUNT = 3;

function MasterRow({ runId, master }: { runId: string; master: SearchedMaster }): ReactElement {
  const { masterId, detail, distanceKm, citation } = master;
  const distance = distanceKm === null ? [] : [crossDateStrings.masters.distance(distanceKm)];
  return (
    <Touchable
      onPress={() => router.dismissTo({ pathname: '/run/[id]', params: { id: runId, masterId } })}
      style={useStyles().row}
    >
      <Column grow>
        <MasterName table={master} variant="bodyMedium" />
        <AppText variant="detail">{[detail, ...distance].join(' · ')}</AppText>
        {citation ? (
          <AppText variant="caption" color="foregroundMuted" numberOfLines={CITATION_LINE_COUNT}>
            {citation}
          </AppText>
        ) : null}
      </Column>
      <Icon icon={ChevronRight} color="foregroundMuted" />
    </Touchable>
  );
}

export function SearchedMasterList({ results, masters }: SearchedMasterListProps): ReactElement {
  const styles = useStyles();
  const items = useMemo(() => listSearchedMasterItems(results, masters), [results, masters]);
  return (
    <VirtualList
      data={items}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === 'string' ? item : `master ${item.masterId}`)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <AppText variant="captionStrong" role="heading" style={styles.sectionTitle}>
            {item}
          </AppText>
        ) : (
          <MasterRow runId={results.run.id} master={item} />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sectionTitle: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceInset,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
