import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { EmptyMessage } from '@/components/feedback/EmptyState';
import { CrossSection } from '@/components/graphics/CrossSection';
import { Column, Row } from '@/components/layout/Stack';
import { libraryStrings as strings } from '@/core/i18n/library';
import { SPACING } from '@/core/theme/dimensions';
import { useLargeText } from '@/core/theme/useLargeText';
import type { SearchableMaster } from '@/domain/masters/master-search';
import { useFavorites } from '@/stores/useFavorites';

import { AddMasterButton } from './AddMasterButton';
import { FilterControls } from './FilterControls';
import { MissingFavoritesBanner, MissingLibraryBanner } from './LibraryBanners';
import { MasterList, type MasterListRef } from './MasterList';
import { EMPTY_FILTER, type LibraryFilter } from './useLibraryFilter';
import { useListedMasters } from './useListedMasters';

type LibraryBrowserProps = {
  masters: readonly SearchableMaster[];
  filter: LibraryFilter;
  onChange: (changes: Partial<LibraryFilter>) => void;
};

function NoMatches({ filter, onChange }: LibraryBrowserProps): ReactElement {
  const hasFavorites = useFavorites().favoriteIds.size > 0;
  const message = filter.favoritesOnly && !hasFavorites ? strings.noFavorites : strings.noMatches;
  return (
    <Column>
      <EmptyMessage {...message} graphic={<CrossSection size={112} />} />
      <Button
        label={strings.clearFilters}
        variant="secondary"
        onPress={() => onChange(EMPTY_FILTER)}
      />
    </Column>
  );
}

export function LibraryBrowser(props: LibraryBrowserProps): ReactElement {
  const { masters, filter } = props;
  const { listedMasters, missingFavoriteIds } = useListedMasters(masters, filter);
  const hasLibrary = masters.some((master) => master.origin === 'library');
  // With large text the controls would leave no room for the list, so they scroll with it.
  const scrollsControls = useLargeText();
  const listRef = useRef<MasterListRef>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const header = (
    <Column gap="sm">
      {scrollsControls && <FilterControls {...props} />}
      {!hasLibrary && <MissingLibraryBanner />}
      {hasLibrary && missingFavoriteIds.length > 0 && (
        <MissingFavoritesBanner masterIds={missingFavoriteIds} />
      )}
      <Row wrap justify="space-between">
        <AppText variant="detail" color="foregroundMuted" aria-live="polite">
          {strings.masterCount(listedMasters.length)}
        </AppText>
        <AddMasterButton />
      </Row>
    </Column>
  );

  return (
    <>
      {!scrollsControls && (
        <View style={styles.controls}>
          <FilterControls {...props} />
        </View>
      )}
      <MasterList
        ref={listRef}
        masters={listedMasters}
        header={header}
        emptyState={<NoMatches {...props} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
