import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RunScreen } from '@/features/cross-date/RunScreen';

export default function RunRoute(): ReactElement {
  const { id, masterId } = useLocalSearchParams<{ id: string; masterId?: string }>();
  return <RunScreen id={id} masterId={masterId} />;
}
