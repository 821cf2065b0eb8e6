import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Badge, type Tone } from '@/components/feedback/Badges';
import { libraryStrings } from '@/core/i18n/library';

const TONE: Tone = { icon: UserRound, color: 'actionFill', fill: 'surfaceSelected' };

export function OwnMasterBadge(): ReactElement {
  return <Badge label={libraryStrings.ownMaster} tone={TONE} />;
}
