import type { Confidence, MatchFlag } from '@/domain/crossdating/types';
import type { Region } from '@/domain/region';
import type { SampleStatus } from '@/domain/samples/sample';
import type { WidthUnit } from '@/domain/units';

import { formatCount } from './format';

export const commonStrings = {
  appName: 'Latewood',
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  save: 'Save',
  tryAgain: 'Try again',
  undated: 'Undated',
  masterRetired: 'master retired',
  ringCount: (count: number): string => formatCount(count, 'ring'),
  removeFilter: (label: string): string => `Remove filter ${label}`,
  tabs: {
    dashboard: 'Dashboard',
    projects: 'Projects',
    library: 'Library',
    archive: 'Archive',
    settings: 'Settings',
  },
  regions: { EU: 'Europe', NA: 'North America', AS: 'Asia' } satisfies Record<Region, string>,
  units: { µm: 'µm', '0.01mm': '0.01 mm', mm: 'mm' } satisfies Record<WidthUnit, string>,
  statuses: {
    draft: 'Draft',
    analyzed: 'Analyzed',
    dated: 'Dated',
    finalized: 'Finalized',
  } satisfies Record<SampleStatus, string>,
  flags: {
    strong: 'Strong',
    weak: 'Weak',
    ambiguous: 'Ambiguous',
  } satisfies Record<MatchFlag | 'ambiguous', string>,
  confidences: {
    high: 'Reliable date',
    low: 'Possible date',
    none: 'No reliable date',
  } satisfies Record<Confidence, string>,
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  libraryState: {
    missing: 'Library not downloaded; connect once to fetch masters.',
    missingHint: 'You can still import and edit samples while you are offline.',
    refresh: 'Refresh library',
    refreshFailed: 'Library refresh failed; using cached version.',
    downloadFailed: 'The library could not be reached. Check your connection.',
    upToDate: 'The library is up to date.',
    downloading: 'Downloading the library',
    downloadedCount: (count: number): string =>
      `${formatCount(count, 'master')} so far. After this, Latewood works offline.`,
  },
  widthChartSummary: (ringCount: number, minimumUm: number, maximumUm: number): string =>
    `Ring width chart: ${formatCount(ringCount, 'ring')} from ${minimumUm} to ${maximumUm} µm wide`,
};
