import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Card, CardSection, Divider } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { Column, Row } from '@/components/layout/Stack';
import { REGION_OPTIONS } from '@/components/records/region-options';
import { commonStrings } from '@/core/i18n/common';
import { settingsStrings as strings } from '@/core/i18n/settings';
import { SPACING } from '@/core/theme/dimensions';
import { useSettings } from '@/stores/useSettings';

import { BackupCard } from './BackupCard';
import { ContrastSelector } from './ContrastSelector';
import { LibraryRefreshRow } from './LibraryRefreshRow';
import { ReminderCard } from './ReminderCard';
import { useSaveSettings } from './useSaveSettings';

function PrivacyNote(): ReactElement {
  return (
    <Row gap="md" align="flex-start" style={{ paddingHorizontal: SPACING.lg }}>
      <Icon icon={ShieldCheck} color="foregroundMuted" />
      <Column grow>
        <AppText variant="detail" color="foregroundMuted">
          {strings.privacyNote}
        </AppText>
      </Column>
    </Row>
  );
}

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <ScreenContainer isTab header={<TabHeader title={commonStrings.tabs.settings} />}>
      <ScrollContent>
        <Card>
          <CardSection>
            <AppText variant="bodyMedium">{strings.contrast}</AppText>
            <ContrastSelector
              value={settings.contrast}
              onChange={(contrast) => saveSettings({ contrast })}
            />
          </CardSection>
        </Card>
        <Card>
          <CardSection>
            <AppText variant="bodyMedium">{strings.defaultRegion}</AppText>
            <SegmentedControl
              label={strings.defaultRegion}
              options={REGION_OPTIONS}
              value={settings.defaultRegion}
              onChange={(defaultRegion) => saveSettings({ defaultRegion })}
            />
          </CardSection>
          <Divider />
          <SwitchRow
            {...strings.favoritesFirst}
            value={settings.favoritesFirst}
            onChange={(favoritesFirst) => saveSettings({ favoritesFirst })}
          />
        </Card>
        <ReminderCard />
        <Card>
          <LibraryRefreshRow />
        </Card>
        <BackupCard />
        <Card>
          <ListRow title={strings.about} onPress={() => router.push('/about')} />
        </Card>
        <PrivacyNote />
      </ScrollContent>
    </ScreenContainer>
  );
}
