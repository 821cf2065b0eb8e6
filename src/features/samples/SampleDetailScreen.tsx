import { type ReactElement, useCallback } from 'react';

import { QueryScreen } from '@/components/feedback/QueryView';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { sampleStrings as strings } from '@/core/i18n/samples';
import { findSampleDetail, type SampleDetail } from '@/db/sample-detail-repository';
import { useQuery } from '@/stores/useQuery';

import { AcceptedMatchCard } from './AcceptedMatchCard';
import { LatestRunCard } from './LatestRunCard';
import { NextStepButton } from './NextStepButton';
import { RingWidthCard } from './RingWidthCard';
import { SampleActions } from './SampleActions';
import { SampleOverviewCard } from './SampleOverviewCard';

function SampleContent(detail: SampleDetail): ReactElement {
  const { sample, project, latestRun, acceptedMatch } = detail;
  const runCard = latestRun && latestRun.id !== acceptedMatch?.runId && (
    <LatestRunCard run={latestRun} datedEndYear={sample.datedEndYear} />
  );
  const leadsWithRun = sample.status === 'analyzed';

  return (
    <ScreenContainer
      header={<ScreenHeader title={sample.sampleId} subtitle={project.name} />}
      footer={
        <ActionBar>
          <NextStepButton {...detail} />
        </ActionBar>
      }
    >
      <ScrollContent>
        {leadsWithRun && runCard}
        <SampleOverviewCard {...detail} />
        <RingWidthCard sample={sample} />
        {acceptedMatch && <AcceptedMatchCard match={acceptedMatch} />}
        {!leadsWithRun && runCard}
        <SampleActions sample={sample} />
      </ScrollContent>
    </ScreenContainer>
  );
}

export function SampleDetailScreen({ id }: { id: string }): ReactElement {
  const query = useQuery(useCallback((database) => findSampleDetail(database, id), [id]));
  return (
    <QueryScreen title={strings.title} query={query}>
      {(detail) => <SampleContent {...detail} />}
    </QueryScreen>
  );
}
