import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Stack';
import { SapwoodModelField } from '@/components/records/SapwoodModelField';
import { useAction } from '@/components/useAction';
import { fellingStrings as strings } from '@/core/i18n/felling';
import { updateProject } from '@/db/project-repository';
import { resolveGenus } from '@/domain/masters/species';
import { getProjectLocation } from '@/domain/projects/project';
import { useAppState } from '@/stores/app-context';

import type { FellingOverview } from './load-felling-overview';

/** The choice of a sapwood model, or the reason why none applies. */
export function SapwoodSection({ overview }: { overview: FellingOverview }): ReactElement {
  const { project, timbers } = overview;
  const { database } = useAppState();
  const saveModel = useAction((sapwoodModelId: string | null) =>
    updateProject(database, project.id, { sapwoodModelId }),
  );
  const hasEuropeanOak =
    project.region === 'EU' &&
    timbers.some(({ sample }) => resolveGenus(sample.species) === 'Quercus');
  const hasOuterRings = timbers.some(
    (timber) => timber.barkEdge || timber.sapwoodRingCount !== null,
  );

  if (!hasEuropeanOak) return <Banner tone="info" message={strings.noModel} />;
  return (
    <Column gap="md">
      <SapwoodModelField
        modelId={project.sapwoodModelId}
        location={getProjectLocation(project)}
        onChange={saveModel.run}
      />
      {!hasOuterRings && <Banner tone="info" message={strings.noOuterRings} />}
    </Column>
  );
}
