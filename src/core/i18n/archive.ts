import { formatInteger } from './format';

export const archiveStrings = {
  order: { newest: 'Newest first', oldest: 'Oldest first' },
  search: 'Sample ID starts with',
  species: 'Species',
  site: 'Site',
  status: 'Status',
  activeProjects: 'Active projects',
  matchCount: (matchCount: number, totalCount: number): string =>
    `${formatInteger(matchCount)} of ${formatInteger(totalCount)}`,
  accepted: 'Accepted',
  acceptedByJudgement: 'Your judgement',
  ringsEdited: 'Outdated: the rings were edited since',
  masterChanged: 'Outdated: a supporting master has changed',
  noMatches: {
    title: 'No analyses match.',
    message: 'Remove a filter or shorten the sample ID to see more.',
  },
  clearFilters: 'Clear filters',
  noAnalyses: {
    title: 'No analyses yet',
    message: 'Every cross-dating run is kept here, with its statistics and sources.',
  },
  importSeries: 'Import series',
};
