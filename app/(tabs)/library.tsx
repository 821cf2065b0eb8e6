import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LibraryScreen } from '@/features/library/LibraryScreen';

export default function LibraryRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <LibraryScreen requestsFavorites={filter === 'favorites'} />;
}
