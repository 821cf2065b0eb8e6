import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SampleDetailScreen } from '@/features/samples/SampleDetailScreen';

export default function SampleDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SampleDetailScreen id={id} />;
}
