import { formatCount, formatInteger } from './format';

const countMasters = (count: number): string => formatCount(count, 'master');

export const masterSelectionStrings = {
  title: 'Choose masters',
  defaultSelection: (species: string): string =>
    `${species} masters in your default region are selected.`,
  previousSelection: 'The masters of the last analysis are selected.',
  selectedCount: (selectedCount: number, totalCount: number): string =>
    `${formatInteger(selectedCount)} of ${countMasters(totalCount)} selected.`,
  search: 'Search masters',
  region: 'Region',
  species: 'Species',
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  ownMaster: 'Your master',
  favorite: 'Favorite',
  treeCount: (count: number): string => formatCount(count, 'tree'),
  noMatches: 'No masters match. Change the search or remove a filter.',
  noSpeciesMatch: (species: string, region: string): string =>
    `No master in ${region} matches the species “${species}”.`,
  noSpecies: 'This sample has no species, so no master is selected.',
  selectRegion: (count: number, region: string): string =>
    `Select ${count === 1 ? 'the' : 'all'} ${countMasters(count)} in ${region}`,
  otherRegion: (region: string): string => `This project is in ${region}.`,
  useRegion: (region: string): string => `Use masters from ${region}`,
  excludedOwnMasters: (count: number): string =>
    count === 1
      ? 'One of your own masters contains this sample and is left out.'
      : `${count} of your own masters contain this sample and are left out.`,
  hiddenSelection: (count: number): string =>
    `Includes ${countMasters(count)} hidden by your search.`,
  start: (count: number): string =>
    count === 0 ? 'Select a master' : `Cross-date against ${countMasters(count)}`,
  running: (sampleId: string): string => `Cross-dating ${sampleId}`,
  progressLabel: 'Cross-dating progress',
  loadingMasters: 'Loading masters',
  progressCount: (completedCount: number, totalCount: number): string =>
    `${formatInteger(completedCount)} of ${formatInteger(totalCount)}`,
  analysisFailed: 'The analysis failed, and nothing was saved. Try again, or select fewer masters.',
  finalizedTitle: 'Sample finalized',
};
