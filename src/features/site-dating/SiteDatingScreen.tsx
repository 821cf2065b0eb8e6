import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryScreen } from '@/components/feedback/QueryView';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { siteDatingStrings as strings } from '@/core/i18n/site-dating';
import { useQuery } from '@/stores/useQuery';

import { ReviewScreen } from './ReviewScreen';
import { StartScreen } from './StartScreen';
import { loadSiteOverview } from './load-site-overview';
import { useSiteDatingRun } from './useSiteDatingRun';

const MINIMUM_SAMPLE_COUNT = 2;

export function SiteDatingScreen({ projectId }: { projectId: string }): ReactElement {
  const query = useQuery(
    useCallback((database) => loadSiteOverview(database, projectId), [projectId]),
  );
  const run = useSiteDatingRun(projectId);

  return (
    <QueryScreen query={query} title={strings.title}>
      {({ project, sampleCount, review, ownMasters }) => {
        if (sampleCount >= MINIMUM_SAMPLE_COUNT) {
          return review ? (
            <ReviewScreen {...{ project, review, ownMasters, run }} />
          ) : (
            <StartScreen project={project} run={run} />
          );
        }
        const { title, message, action } = strings.tooFewSamples;
        return (
          <ScreenContainer header={<ScreenHeader title={strings.title} subtitle={project.name} />}>
            <EmptyState title={title} message={message}>
              <Button
                label={action}
                onPress={() => router.push({ pathname: '/import', params: { projectId } })}
              />
            </EmptyState>
          </ScreenContainer>
        );
      }}
    </QueryScreen>
  );
}
