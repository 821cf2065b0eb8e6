import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryScreen } from '@/components/feedback/QueryView';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { fellingStrings as strings } from '@/core/i18n/felling';
import type { Project } from '@/domain/projects/project';
import { combineTimbers } from '@/domain/site-review/timber';
import { useQuery } from '@/stores/useQuery';

import { CombinationBar } from './CombinationBar';
import { FellingList } from './FellingList';
import { type FellingOverview, loadFellingOverview } from './load-felling-overview';

function NoDates({ project }: { project: Project }): ReactElement {
  const { title, message, action } = strings.noDates;
  return (
    <ScreenContainer header={<ScreenHeader title={strings.title} subtitle={project.name} />}>
      <EmptyState title={title} message={message}>
        <Button label={action} onPress={() => router.replace(`/site-dating/${project.id}`)} />
      </EmptyState>
    </ScreenContainer>
  );
}

function FellingDates({ overview }: { overview: FellingOverview }): ReactElement {
  const { project, model, timbers, userJudgedSampleIds } = overview;
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const combination = useMemo(
    () =>
      combineTimbers(
        timbers.filter(({ sample }) => selectedIds.includes(sample.id)),
        model,
      ),
    [timbers, selectedIds, model],
  );

  function openReport(): void {
    const combinedSampleIds = combination ? selectedIds.join(',') : '';
    router.push({ pathname: '/report', params: { projectId: project.id, combinedSampleIds } });
  }

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={strings.title}
          subtitle={project.name}
          trailing={<IconButton icon={FileText} label={strings.report} onPress={openReport} />}
        />
      }
      footer={timbers.length > 1 && <CombinationBar {...{ combination, userJudgedSampleIds }} />}
    >
      <FellingList {...{ overview, selectedIds, combination }} onSelect={setSelectedIds} />
    </ScreenContainer>
  );
}

export function FellingScreen({ projectId }: { projectId: string }): ReactElement {
  const query = useQuery(
    useCallback((database) => loadFellingOverview(database, projectId), [projectId]),
  );
  return (
    <QueryScreen query={query} title={strings.title}>
      {(overview) =>
        overview.timbers.length === 0 ? (
          <NoDates project={overview.project} />
        ) : (
          <FellingDates overview={overview} />
        )
      }
    </QueryScreen>
  );
}
