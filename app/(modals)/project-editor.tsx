import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectEditorScreen } from '@/features/projects/ProjectEditorScreen';

export default function ProjectEditorRoute(): ReactElement {
  const { id, returnsToCaller } = useLocalSearchParams<{ id?: string; returnsToCaller?: string }>();
  return <ProjectEditorScreen id={id} returnsToCaller={returnsToCaller === 'true'} />;
}
