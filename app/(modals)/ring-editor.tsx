import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RingEditorScreen } from '@/features/ring-editor/RingEditorScreen';

export default function RingEditorRoute(): ReactElement {
  const { id = '', ringIndex } = useLocalSearchParams<{ id?: string; ringIndex?: string }>();
  return <RingEditorScreen id={id} ringIndex={ringIndex} />;
}
