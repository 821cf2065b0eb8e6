import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RunMastersSheet } from '@/features/cross-date/RunMastersSheet';

export default function RunMastersRoute(): ReactElement {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <RunMastersSheet runId={runId} />;
}
