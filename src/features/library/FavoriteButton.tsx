import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useAction } from '@/components/useAction';
import { libraryStrings as strings } from '@/core/i18n/library';
import type { MasterSummary } from '@/domain/masters/master';
import { useFavorites } from '@/stores/useFavorites';

export function FavoriteButton({ master }: { master: MasterSummary }): ReactElement {
  const { favoriteIds, toggleFavorite } = useFavorites();
  const toggle = useAction(() => toggleFavorite(master.id));
  const isFavorite = favoriteIds.has(master.id);
  return (
    <IconButton
      icon={Star}
      label={isFavorite ? strings.removeFavorite(master.name) : strings.addFavorite(master.name)}
      color={isFavorite ? 'actionFill' : 'outline'}
      filled={isFavorite}
      onPress={toggle.run}
    />
  );
}
