import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { libraryStrings } from '@/core/i18n/library';

export function AddMasterButton(): ReactElement {
  return (
    <Button
      label={libraryStrings.addOwnMaster}
      variant="text"
      icon={Plus}
      onPress={() => router.push('/master-editor')}
    />
  );
}
