import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectDetailScreen } from '@/features/projects/ProjectDetailScreen';

export default function ProjectDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectDetailScreen id={id} />;
}
