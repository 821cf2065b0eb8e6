import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { LIST_CONTENT_STYLE, ScreenContainer } from '@/components/layout/ScreenContainer';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { VirtualList } from '@/components/layout/VirtualList';
import { commonStrings } from '@/core/i18n/common';
import { dashboardStrings } from '@/core/i18n/dashboard';
import { projectStrings } from '@/core/i18n/projects';
import { SPACING } from '@/core/theme/dimensions';
import { listProjectSummaries, type ProjectSummary } from '@/db/project-repository';
import { useQuery } from '@/stores/useQuery';

import { ProjectCard } from './ProjectCard';

type Filter = 'active' | 'archived';

const strings = projectStrings.list;
const FILTER_OPTIONS = [
  { value: 'active', label: strings.active },
  { value: 'archived', label: strings.archived },
] as const;

function openProjectEditor(): void {
  router.push('/project-editor');
}

type ProjectListProps = { projects: ProjectSummary[]; filter: Filter };

function ProjectList({ projects, filter }: ProjectListProps): ReactElement {
  const listedProjects = projects.filter(({ archived }) => archived === (filter === 'archived'));
  if (listedProjects.length > 0) {
    return (
      <VirtualList
        key={filter}
        data={listedProjects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectCard project={item} />}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    );
  }
  if (filter === 'archived') return <EmptyState {...strings.noArchived} />;
  return (
    <EmptyState {...(projects.length === 0 ? dashboardStrings.noProjects : strings.noActive)}>
      <Button
        label={dashboardStrings.createProject}
        icon={FolderPlus}
        onPress={openProjectEditor}
      />
    </EmptyState>
  );
}

export function ProjectsScreen(): ReactElement {
  const query = useQuery(listProjectSummaries);
  const [filter, setFilter] = useState<Filter>('active');
  const newButton = (
    <Button
      variant="text"
      icon={Plus}
      label={dashboardStrings.newProject}
      onPress={openProjectEditor}
    />
  );

  return (
    <ScreenContainer
      isTab
      header={<TabHeader title={commonStrings.tabs.projects} trailing={newButton} />}
    >
      <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        <SegmentedControl
          label={strings.filter}
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryView query={query}>
        {(projects) => <ProjectList projects={projects} filter={filter} />}
      </QueryView>
    </ScreenContainer>
  );
}
