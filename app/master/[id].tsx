import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MasterDetailScreen } from '@/features/library/MasterDetailScreen';

export default function MasterRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MasterDetailScreen id={id} />;
}
