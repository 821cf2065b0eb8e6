import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { Card, CardSection, Divider } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { StatisticRow } from '@/components/records/StatisticRow';
import { commonStrings } from '@/core/i18n/common';
import { formatInteger } from '@/core/i18n/format';
import { projectStrings } from '@/core/i18n/projects';
import { getProjectLocation, type Project } from '@/domain/projects/project';
import { type Sample, SAMPLE_STATUSES, type SampleStatus } from '@/domain/samples/sample';

import { ProjectManagement } from './ProjectManagement';

const strings = projectStrings.detail;

type ProjectOverviewCardProps = { project: Project; samples: Sample[] };

export function ProjectOverviewCard({ project, samples }: ProjectOverviewCardProps): ReactElement {
  const location = getProjectLocation(project);
  const countSamples = (status: SampleStatus): number =>
    samples.filter((sample) => sample.status === status).length;
  const statistics = SAMPLE_STATUSES.map((status) => ({
    label: commonStrings.statuses[status],
    value: formatInteger(countSamples(status)),
  }));
  const counts = { sampleCount: samples.length, finalizedCount: countSamples('finalized') };

  return (
    <Card>
      {project.archived && (
        <Banner isFlush tone="info" icon={Archive} message={strings.archivedNotice} />
      )}
      <CardSection>
        <Column>
          <AppText variant="title" role="heading">
            {project.name}
          </AppText>
          <AppText variant="detail" color="foregroundMuted">
            {projectStrings.siteAndRegion(project)}
          </AppText>
          {location && (
            <AppText variant="detail" color="foregroundMuted">
              {strings.location(location)}
            </AppText>
          )}
        </Column>
        {project.notes !== '' && (
          <AppText variant="detail" selectable>
            {project.notes}
          </AppText>
        )}
        {samples.length > 0 && <StatisticRow statistics={statistics} />}
      </CardSection>
      <Divider />
      <ProjectManagement project={{ ...project, ...counts }} />
    </Card>
  );
}
