import type { EstimateReason, RingError } from '@/domain/crossdating/types';
import { formatYear } from '@/domain/years';

import { formatCount, formatStatistic } from './format';

export const dateEstimateStrings = {
  outdated: 'Outdated result',
  support: (supportingCount: number): string =>
    `Supported by ${formatCount(supportingCount, 'master')}`,
  searched: (searchedCount: number): string => `${formatCount(searchedCount, 'master')} searched`,
  reasons: {
    clearMatch: 'This end year fits far better than any other, and than chance would allow.',
    ringError: 'The older and the younger rings fit best one year apart, so the year may be off.',
    competingYears: 'More than one end year fits about equally well.',
    weakEvidence: 'The best match is no stronger than unrelated timber can reach by chance.',
    noOverlap: 'No master that was searched can be compared over 30 years or more.',
  } satisfies Record<EstimateReason, string>,
  weakPossibleDate: 'This end year fits best, but not well enough to rule out chance.',
  alternatives: (endYears: readonly number[]): string =>
    `${endYears.length === 1 ? 'Another year that fits' : 'Other years that fit'}: ${endYears.map(formatYear).join(', ')}`,
  nextSteps: 'What to try next',
  ringErrorTitle: ({ kind, ringIndex }: RingError): string =>
    kind === 'missingRing'
      ? `A ring may be missing near ring ${ringIndex + 1}`
      : `There may be a false ring near ring ${ringIndex + 1}`,
  ringErrorMessage: ({ correctedEndYear, correctedT }: RingError): string =>
    `Corrected, the sample would end in ${formatYear(correctedEndYear)} with t = ${formatStatistic(correctedT)}. Check the wood before you change a measurement.`,
  openRingEditor: 'Open in ring editor',
};
