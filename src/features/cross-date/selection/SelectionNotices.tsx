import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { commonStrings } from '@/core/i18n/common';
import { masterSelectionStrings as strings } from '@/core/i18n/master-selection';
import type { CrossDateSetup } from '@/db/cross-date-repository';
import { selectDefaultMasters } from '@/domain/masters/default-selection';

import type { MasterSelectionState } from './useMasterSelection';

type SelectionNoticesProps = { setup: CrossDateSetup; selection: MasterSelectionState };

/** Says where the selection differs from what the sample and its project suggest. */
export function SelectionNotices({ setup, selection }: SelectionNoticesProps): ReactElement {
  const { sample, project, excludedMasterIds } = setup;
  const { availableMasters, scopeMasters, selectedMasters } = selection;
  const { region } = selection.scope;
  const { species } = sample;
  const lacksSpecies = useMemo(
    () =>
      region !== null && selectDefaultMasters(availableMasters, { region, species }).length === 0,
    [availableMasters, region, species],
  );
  const regionName = region === null ? '' : commonStrings.regions[region];
  const projectRegionName = commonStrings.regions[project.region];
  const selectRegionAction = {
    label: strings.selectRegion(scopeMasters.length, regionName),
    onPress: () => selection.addMasters(scopeMasters),
  };
  const offersRegion = selection.scope.species === null && scopeMasters.length > 0;

  return (
    <>
      {!availableMasters.some(({ origin }) => origin === 'library') && (
        <Banner tone="warning" message={commonStrings.libraryState.missing} />
      )}
      {region !== null && region !== project.region && (
        <Banner
          tone="warning"
          icon={MapPin}
          message={strings.otherRegion(projectRegionName)}
          action={{
            label: strings.useRegion(projectRegionName),
            onPress: () => selection.selectRegionDefault(project.region),
          }}
        />
      )}
      {lacksSpecies && selectedMasters.length === 0 && (
        <Banner
          tone="warning"
          message={species ? strings.noSpeciesMatch(species, regionName) : strings.noSpecies}
          action={offersRegion ? selectRegionAction : undefined}
        />
      )}
      {excludedMasterIds.length > 0 && (
        <Banner tone="info" message={strings.excludedOwnMasters(excludedMasterIds.length)} />
      )}
    </>
  );
}
