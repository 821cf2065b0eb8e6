import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FellingScreen } from '@/features/felling/FellingScreen';

export default function FellingRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <FellingScreen projectId={projectId} />;
}
