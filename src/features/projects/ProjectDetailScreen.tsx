import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Axe from 'lucide-react-native/icons/axe';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useCallback } from 'react';

import { AppText } from '@/components/AppText';
import { ActionTile } from '@/components/controls/ActionTile';
import { Button } from '@/components/controls/Button';
import { EmptyMessage } from '@/components/feedback/EmptyState';
import { QueryScreen } from '@/components/feedback/QueryView';
import { ActionBar } from '@/components/layout/ActionBar';
import { CardSlice } from '@/components/layout/Card';
import {
  LIST_CONTENT_STYLE,
  ScreenContainer,
  ScrollContent,
} from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column, ControlRow, Row } from '@/components/layout/Stack';
import { VirtualList } from '@/components/layout/VirtualList';
import { SampleRow } from '@/components/records/SampleRow';
import { dashboardStrings } from '@/core/i18n/dashboard';
import { projectStrings } from '@/core/i18n/projects';
import { SPACING } from '@/core/theme/dimensions';
import type { Database } from '@/db/database';
import { findProject } from '@/db/project-repository';
import { listProjectSamples } from '@/db/sample-repository';
import type { Project } from '@/domain/projects/project';
import type { Sample } from '@/domain/samples/sample';
import { useQuery } from '@/stores/useQuery';

import { ProjectOverviewCard } from './ProjectOverviewCard';

const strings = projectStrings.detail;

type ProjectDetail = { project: Project; samples: Sample[] };

async function findProjectDetail(database: Database, id: string): Promise<ProjectDetail | null> {
  const project = await findProject(database, id);
  return project && { project, samples: await listProjectSamples(database, id) };
}

function ImportButton({ id, variant }: { id: string; variant: 'primary' | 'text' }): ReactElement {
  return (
    <Button
      variant={variant}
      icon={FileDown}
      label={dashboardStrings.importSeries}
      onPress={() => router.push(`/import?projectId=${id}`)}
    />
  );
}

function SampleListHeader({ project, samples }: ProjectDetail): ReactElement {
  const { id } = project;
  return (
    <Column gap="md">
      <ProjectOverviewCard project={project} samples={samples} />
      <ControlRow>
        <ActionTile
          variant="outlined"
          icon={Axe}
          label={strings.fellingDates}
          onPress={() => router.push(`/felling/${id}`)}
        />
        <ActionTile
          variant="outlined"
          icon={FileText}
          label={strings.report}
          onPress={() => router.push(`/report?projectId=${id}`)}
        />
        <ActionTile
          variant="outlined"
          icon={Share}
          label={strings.export}
          onPress={() => router.push(`/export?projectId=${id}`)}
        />
      </ControlRow>
      <Row wrap justify="space-between" style={{ marginTop: -SPACING.xs }}>
        <AppText variant="heading" role="heading">
          {strings.samples}
        </AppText>
        <ImportButton id={id} variant="text" />
      </Row>
    </Column>
  );
}

function ProjectContent({ project, samples }: ProjectDetail): ReactElement {
  if (samples.length === 0) {
    return (
      <ScrollContent>
        <ProjectOverviewCard project={project} samples={samples} />
        <EmptyMessage {...dashboardStrings.noSamples} />
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      data={samples}
      keyExtractor={(sample) => sample.id}
      ListHeaderComponent={<SampleListHeader project={project} samples={samples} />}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === samples.length - 1}>
          <SampleRow sample={item} />
        </CardSlice>
      )}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

export function ProjectDetailScreen({ id }: { id: string }): ReactElement {
  const query = useQuery(useCallback((database) => findProjectDetail(database, id), [id]));
  const dateAllButton = (
    <Button
      icon={Activity}
      label={strings.dateAll}
      onPress={() => router.push(`/site-dating/${id}`)}
    />
  );

  return (
    <QueryScreen title={strings.title} query={query}>
      {(detail) => (
        <ScreenContainer
          header={<ScreenHeader title={strings.title} />}
          footer={
            <ActionBar>
              {detail.samples.length > 0 ? (
                dateAllButton
              ) : (
                <ImportButton id={id} variant="primary" />
              )}
            </ActionBar>
          }
        >
          <ProjectContent {...detail} />
        </ScreenContainer>
      )}
    </QueryScreen>
  );
}
