import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SampleEditorScreen } from '@/features/samples/SampleEditorScreen';

export default function SampleEditorRoute(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <SampleEditorScreen id={id} />;
}
