import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/features/import/ImportScreen';

export default function ImportRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <ImportScreen projectId={projectId ?? null} />;
}
