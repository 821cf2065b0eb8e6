import type { FileChronology } from '@/domain/masters/file-chronologies';
import type { SpanErrorCode } from '@/domain/masters/own-master-draft';
import { computeDatedSpan, formatYearSpan } from '@/domain/years';

import { formatCount, formatInteger } from './format';

export const ownMasterStrings = {
  newTitle: 'New own master',
  editTitle: 'Edit master',
  chooser: {
    title: 'Add your chronology',
    message:
      'A .crn file, a Heidelberg chronology, or a file of dated series to average. It stays on this device.',
  },
  chronology: 'Chronology',
  chronologyOption: ({ id, lastYear, indices }: FileChronology): string => {
    const span = lastYear === null ? null : computeDatedSpan(lastYear, indices.length);
    const years = span
      ? formatYearSpan(span.startYear, span.endYear)
      : formatCount(indices.length, 'year');
    return `${id === null ? 'Mean of the series' : id || 'Unnamed'} · ${years}`;
  },
  chronologyHint: 'The file offers several. Choose one.',
  noChronology: {
    title: 'No master can be made from this file',
    message: 'It needs a chronology, or dated series, that cover at least 30 years without a gap.',
  },
  undatedSeries: (count: number): string =>
    `${formatInteger(count)} series without calendar years cannot be averaged and ${count === 1 ? 'is' : 'are'} left out.`,
  unusableSpans: (count: number): string =>
    `${formatCount(count, 'span is', 'spans are')} under 30 years long or constant, and left out.`,
  sharedFirstYear:
    'All series start in the same year. If they were never dated against each other, their mean is meaningless.',
  defaultSource: (fileName: string | null): string => `Imported from ${fileName ?? 'pasted text'}`,
  unknownSpan: 'Years unknown',
  size: (yearCount: number, treeCount: number): string =>
    `${formatCount(yearCount, 'year')} · ${formatCount(treeCount, 'tree')}`,
  chartSummary: (yearCount: number): string => `Index chart of ${formatCount(yearCount, 'year')}`,
  lastYear: 'Last year',
  era: 'Era',
  confirmSpan: 'These years are correct',
  newSpanHint:
    'Years in a file can be placeholders. Every date found with this master depends on them.',
  editSpanHint: 'Changing the years does not move dates that you have already accepted.',
  name: 'Name',
  species: 'Species',
  source: 'Source',
  sourceHint: 'Who made it, and from what. Exports cite this text.',
  coordinatesHint: 'Optional, in degrees. A master counts for more at projects near it.',
  save: 'Save master',
  errors: {
    speciesMissing: 'Choose a species.',
    sourceMissing: 'Enter the source.',
    yearInvalid: 'Enter the last year as a whole number from 1.',
    yearInFuture: 'A master cannot end in the future.',
    spanTooEarly: 'A master cannot start before 10000 BC.',
    spanUnconfirmed: 'Confirm the years before you save.',
  } satisfies Record<SpanErrorCode | 'speciesMissing' | 'sourceMissing', string>,
};
