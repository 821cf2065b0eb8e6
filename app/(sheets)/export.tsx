import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExportSheet } from '@/features/export/ExportSheet';

export default function ExportRoute(): ReactElement {
  const { sampleId, projectId = '' } = useLocalSearchParams<{
    sampleId?: string;
    projectId?: string;
  }>();
  return <ExportSheet scope={sampleId ? 'sample' : 'project'} id={sampleId ?? projectId} />;
}
