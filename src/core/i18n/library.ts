import { formatCount } from './format';

export const libraryStrings = {
  favorites: 'Favorites',
  search: 'Search masters',
  species: 'Species',
  allSpecies: 'All species',
  region: 'Region',
  addOwnMaster: 'Add own master',
  ownMaster: 'Your master',
  masterCount: (count: number): string => formatCount(count, 'master'),
  addFavorite: (name: string): string => `Add ${name} to favorites`,
  removeFavorite: (name: string): string => `Remove ${name} from favorites`,
  clearFilters: 'Clear filters',
  noMatches: {
    title: 'No masters match.',
    message: 'Search by name, species or site code, or clear the filters.',
  },
  noFavorites: {
    title: 'No favorites yet',
    message: 'Tap the star of a master to keep it at hand.',
  },
  missingFavorites: (count: number): string =>
    `${formatCount(count, 'starred master is', 'starred masters are')} not in this library.`,
  removeMissingFavorites: 'Remove from favorites',
};

export const masterStrings = {
  title: 'Master',
  span: 'Span',
  length: 'Length',
  yearCount: (count: number): string => formatCount(count, 'year'),
  treeCount: 'Contributing trees',
  retired: 'It stays in your past analyses, and is no longer offered for cross-dating.',
  trendTitle: 'Ring-width index',
  annual: 'Annual',
  trend: 'Trend',
  trendSummary: (span: string, minimum: number, maximum: number): string =>
    `Trend chart for ${span}: ring-width indices from ${Math.round(minimum)} to ${Math.round(maximum)}`,
  depthTitle: 'Sample depth',
  depthUnit: 'Trees per year',
  depthSummary: (minimum: number, maximum: number): string =>
    `Sample depth chart: from ${minimum} to ${formatCount(maximum, 'tree')} per year`,
  source: 'Source',
  noSource: 'No source was given.',
  copyCitation: 'Copy citation',
  citationCopied: 'Citation copied.',
  copyFailed: 'The citation could not be copied.',
  showFullCitation: 'Show all',
  shortenCitation: 'Show less',
  version: (version: number, isRegional: boolean): string =>
    `${isRegional ? 'Regional' : 'Site'} master · Version ${version}`,
  ownMasterNote: 'Kept on this device and in your backups.',
  edit: 'Edit',
  deletion: {
    title: (name: string): string => `Delete ${name}?`,
    message: 'Past analyses and accepted dates are kept. This cannot be undone.',
    done: 'Master deleted.',
  },
};
