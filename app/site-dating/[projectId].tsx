import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SiteDatingScreen } from '@/features/site-dating/SiteDatingScreen';

export default function SiteDatingRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SiteDatingScreen projectId={projectId} />;
}
