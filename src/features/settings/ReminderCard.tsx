import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { Banner } from '@/components/feedback/Banner';
import { Card, Divider } from '@/components/layout/Card';
import { useAction } from '@/components/useAction';
import { settingsStrings as strings } from '@/core/i18n/settings';
import { useAppState } from '@/stores/app-context';
import { useSettings } from '@/stores/useSettings';

import { TimeRow } from './TimeRow';
import { useSaveSettings } from './useSaveSettings';

export function ReminderCard(): ReactElement {
  const { reminderScheduler } = useAppState().services;
  const { reminderOn, reminderTime } = useSettings();
  const saveSettings = useSaveSettings();
  const [isDenied, setIsDenied] = useState(false);

  const switchReminder = useAction(async (turnsOn: boolean) => {
    const isAllowed = turnsOn && (await reminderScheduler.requestPermission());
    setIsDenied(turnsOn && !isAllowed);
    await saveSettings({ reminderOn: isAllowed });
  });
  const openSettings = useAction(
    reminderScheduler.openSystemSettings,
    strings.systemSettingsFailed,
  );

  return (
    <Card>
      <SwitchRow {...strings.reminder} value={reminderOn} onChange={switchReminder.run} />
      {(reminderOn || isDenied) && <Divider />}
      {reminderOn && (
        <TimeRow
          title={strings.reminderTime}
          time={reminderTime}
          onChange={(time) => saveSettings({ reminderTime: time })}
        />
      )}
      {!reminderOn && isDenied && (
        <Banner
          isFlush
          tone="error"
          icon={BellOff}
          message={strings.permissionDenied}
          action={{ label: strings.openSystemSettings, onPress: openSettings.run }}
        />
      )}
    </Card>
  );
}
