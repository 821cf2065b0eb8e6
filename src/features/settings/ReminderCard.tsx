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
import { useNotificationPermission } from './useNotificationPermission';
import { useSaveSettings } from './useSaveSettings';

export function ReminderCard(): ReactElement {
  const { reminderScheduler } = useAppState().services;
  const { reminderOn, reminderTime } = useSettings();
  const saveSettings = useSaveSettings();
  const { isDenied, requestPermission } = useNotificationPermission();
  const [wasRequested, setWasRequested] = useState(false);
  // The setting outlasts a revoked permission, so the reminder resumes once that is granted again.
  const isActive = reminderOn && !isDenied;
  const isBlocked = (reminderOn || wasRequested) && isDenied;

  const switchReminder = useAction(async (turnsOn: boolean) => {
    const isAllowed = turnsOn && (await requestPermission());
    setWasRequested(turnsOn);
    await saveSettings({ reminderOn: isAllowed });
  });
  const openSettings = useAction(
    reminderScheduler.openSystemSettings,
    strings.systemSettingsFailed,
  );

  return (
    <Card>
      <SwitchRow {...strings.reminder} value={isActive} onChange={switchReminder.run} />
      {(isActive || isBlocked) && <Divider />}
      {isActive && (
        <TimeRow
          title={strings.reminderTime}
          time={reminderTime}
          onChange={(time) => saveSettings({ reminderTime: time })}
        />
      )}
      {isBlocked && (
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
