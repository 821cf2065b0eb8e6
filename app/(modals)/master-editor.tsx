import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditMasterScreen } from '@/features/own-master/EditMasterScreen';
import { NewMasterScreen } from '@/features/own-master/NewMasterScreen';

export default function MasterEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditMasterScreen id={id} /> : <NewMasterScreen />;
}
