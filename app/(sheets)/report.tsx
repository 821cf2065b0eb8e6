import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportSheet } from '@/features/report/ReportSheet';

export default function ReportRoute(): ReactElement {
  const { projectId = '', combinedSampleIds = '' } = useLocalSearchParams<{
    projectId?: string;
    combinedSampleIds?: string;
  }>();
  return <ReportSheet projectId={projectId} combinedSampleIds={combinedSampleIds} />;
}
