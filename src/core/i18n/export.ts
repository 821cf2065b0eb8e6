import type { AnalysisRun } from '@/domain/analyses/analysis';
import type { RingError } from '@/domain/crossdating/types';
import { formatYear } from '@/domain/years';

import { formatCount, formatInteger } from './format';

export const exportStrings = {
  title: 'Export',
  shareArchive: 'Share statistics + Tucson (ZIP)',
  singleFiles: 'Or share one file',
  formats: {
    statistics: { title: 'Statistics', detail: 'CSV with dates and t-values' },
    tucson: { title: 'Tucson', detail: '.rwl, the usual exchange format' },
    heidelberg: { title: 'Heidelberg', detail: '.fh with pith and sapwood' },
    wideCsv: { title: 'Ring-width table', detail: 'CSV in mm, one column a sample' },
  },
  notAnalyzed: 'Not cross-dated',
  estimatedEndYear: (year: number): string => `Estimated end year ${formatYear(year)}`,
  userJudgement: 'The accepted date is recorded as your own judgement.',
  relativeSample: 'No date is accepted, so the rings are numbered from 1 and marked as relative.',
  sampleCount: (sampleCount: number, datedCount: number): string =>
    `${formatCount(sampleCount, 'sample')} · ${formatInteger(datedCount)} dated`,
  relativeSamples: (count: number): string =>
    `${formatCount(count, 'undated sample is', 'undated samples are')} numbered from 1 and marked as relative.`,
  tucsonRefused: 'The Tucson file cannot be written',
  tucsonNotes: 'About the Tucson file',
  noSamples: { title: 'Nothing to export', message: 'Import a series into this project first.' },
  shareFailed: 'The file could not be shared. Check free storage and try again.',
  /** Inserted before the extension of a file name. */
  fileTags: {
    statistics: 'statistics',
    relative: 'relative',
    partlyRelative: 'partly-relative',
  },
  cells: {
    yes: 'yes',
    no: 'no',
    calendarYears: 'calendar',
    relativeYears: 'relative, numbered from 1',
    yearConvention: 'astronomical: 0 = 1 BC, -1 = 2 BC',
    methods: {
      singleSample: 'Single sample; t after Baillie & Pilcher (1973)',
      siteChronology: 'Dated with its site chronology; t after Baillie & Pilcher (1973)',
    } satisfies Record<AnalysisRun['method'], string>,
    ringError: ({ kind, ringIndex }: RingError): string =>
      kind === 'missingRing'
        ? `missing ring before ring ${ringIndex + 1}`
        : `false ring at rings ${ringIndex + 1} and ${ringIndex + 2}`,
  },
};
