import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useCallback, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyMessage } from '@/components/feedback/EmptyState';
import { QueryScreen } from '@/components/feedback/QueryView';
import { ActionBar } from '@/components/layout/ActionBar';
import { Card, CardSection } from '@/components/layout/Card';
import { ScreenContainer, ScrollContent } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LibraryUnavailable } from '@/components/records/LibraryUnavailable';
import { siteDatingStrings as strings } from '@/core/i18n/site-dating';
import type { Project } from '@/domain/projects/project';
import { useLibraryRefresh } from '@/stores/useLibraryRefresh';
import { useQuery } from '@/stores/useQuery';

import { GenusHeading } from './GenusHeading';
import { RunProgressBar } from './RunProgressBar';
import { loadSiteDatingRequest, type SiteDatingRun } from './useSiteDatingRun';

type StartScreenProps = { project: Project; run: SiteDatingRun };

/** The first dating of a project. It starts by itself as soon as there are masters. */
export function StartScreen({ project, run }: StartScreenProps): ReactElement {
  const libraryRefresh = useLibraryRefresh();
  const query = useQuery(
    useCallback((database) => loadSiteDatingRequest(database, project.id, []), [project.id]),
  );
  const hasMasters = query.status === 'loaded' && query.data.masters.length > 0;
  const startRun = useEffectEvent(() => void run.start([]));
  useEffect(() => {
    if (hasMasters) startRun();
  }, [hasMasters]);

  const header = <ScreenHeader title={strings.title} subtitle={project.name} />;
  const footer = run.isRunning ? (
    <RunProgressBar run={run} />
  ) : (
    <ActionBar>
      <Button label={strings.start} icon={Layers} onPress={() => run.start([])} />
    </ActionBar>
  );

  return (
    <QueryScreen query={query} title={strings.title}>
      {({ request }) =>
        hasMasters ? (
          <ScreenContainer header={header} footer={footer}>
            <ScrollContent>
              <EmptyMessage {...strings.intro} />
              {request.genera.map((genus) => (
                <Card key={genus.genus}>
                  <CardSection>
                    <GenusHeading request={genus} region={project.region} />
                  </CardSection>
                </Card>
              ))}
            </ScrollContent>
          </ScreenContainer>
        ) : (
          <ScreenContainer header={header}>
            <LibraryUnavailable {...libraryRefresh} />
          </ScreenContainer>
        )
      }
    </QueryScreen>
  );
}
