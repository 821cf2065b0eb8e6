import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArchiveScreen } from '@/features/archive/ArchiveScreen';

export default function ArchiveRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <ArchiveScreen presetName={filter} />;
}
