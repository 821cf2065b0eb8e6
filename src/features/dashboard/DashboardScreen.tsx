import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ActionTile } from '@/components/controls/ActionTile';
import { Button } from '@/components/controls/Button';
import { EmptyMessage } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { CrossSection } from '@/components/graphics/CrossSection';
import { Card, Divider } from '@/components/layout/Card';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { ControlRow, Row } from '@/components/layout/Stack';
import { SampleRow } from '@/components/records/SampleRow';
import { commonStrings } from '@/core/i18n/common';
import { dashboardStrings as strings } from '@/core/i18n/dashboard';
import { SPACING } from '@/core/theme/dimensions';
import { loadDashboardSummary } from '@/db/dashboard-repository';
import type { Sample } from '@/domain/samples/sample';
import { useFavorites } from '@/stores/useFavorites';
import { useQuery } from '@/stores/useQuery';

import { CounterRow } from './CounterRow';

const NEW_PROJECT = { icon: FolderPlus, onPress: () => router.push('/project-editor') };
const IMPORT_SERIES = {
  icon: FileDown,
  label: strings.importSeries,
  onPress: () => router.push('/import'),
};
const OPEN_LIBRARY = {
  icon: LibraryBig,
  label: strings.openLibrary,
  onPress: () => router.navigate('/library'),
};

function FirstSteps(): ReactElement {
  return (
    <>
      <EmptyMessage {...strings.noProjects} graphic={<CrossSection size={184} />} />
      <Button {...NEW_PROJECT} label={strings.createProject} />
      <ControlRow>
        <Button {...IMPORT_SERIES} variant="secondary" />
        <Button {...OPEN_LIBRARY} variant="secondary" />
      </ControlRow>
    </>
  );
}

function RecentWork({ samples }: { samples: Sample[] }): ReactElement {
  return (
    <>
      <Row wrap align="stretch">
        <ActionTile {...NEW_PROJECT} label={strings.newProject} variant="outlined" />
        <ActionTile {...IMPORT_SERIES} variant="primary" />
        <ActionTile {...OPEN_LIBRARY} variant="outlined" />
      </Row>
      {samples.length === 0 ? (
        <EmptyMessage {...strings.noSamples} />
      ) : (
        <>
          <AppText variant="heading" role="heading" style={{ marginTop: SPACING.sm }}>
            {strings.recentSamples}
          </AppText>
          <Card>
            {samples.map((sample, index) => (
              <Fragment key={sample.id}>
                {index > 0 && <Divider />}
                <SampleRow sample={sample} />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const query = useQuery(loadDashboardSummary);
  const { favoriteIds } = useFavorites();
  const header = <TabHeader title={commonStrings.appName} leading={<CrossSection size={32} />} />;

  return (
    <ScreenContainer isTab header={header}>
      <QueryView query={query}>
        {(summary) => (
          <ScrollContent>
            <CounterRow
              projectCount={summary.activeProjectCount}
              favoriteCount={favoriteIds.size}
              finalizedCount={summary.finalizedSampleCount}
            />
            {summary.hasProjects ? <RecentWork samples={summary.recentSamples} /> : <FirstSteps />}
          </ScrollContent>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
