import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChooseMastersSheet } from '@/features/cross-date/ChooseMastersSheet';

export default function ChooseMastersRoute(): ReactElement {
  const { sampleId, runId } = useLocalSearchParams<{ sampleId: string; runId?: string }>();
  return <ChooseMastersSheet sampleId={sampleId} runId={runId} />;
}
