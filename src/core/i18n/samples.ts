import type { EstimateReason } from '@/domain/crossdating/types';
import type { SampleMetadata } from '@/domain/samples/sample';
import type { SampleErrorCode, SapwoodKind } from '@/domain/samples/sample-draft';

import { errorStrings } from './errors';
import { formatCount } from './format';

function describeOuterEnd({ barkEdge, sapwoodRingCount }: SampleMetadata): string {
  if (sapwoodRingCount) {
    return formatCount(sapwoodRingCount, 'sapwood ring') + (barkEdge ? ', bark edge' : '');
  }
  if (barkEdge) return 'Bark edge';
  return sapwoodRingCount === 0 ? 'Sapwood boundary' : 'No bark edge';
}

export const sampleStrings = {
  title: 'Sample',
  overview: {
    pith: (hasPith: boolean): string => (hasPith ? 'Pith' : 'No pith'),
    outerEnd: describeOuterEnd,
    length: (lengthUm: number): string => `${(lengthUm / 1000).toFixed(1)} mm`,
    rings: 'Rings',
    species: 'Species',
    site: 'Site',
    notRecorded: 'Not recorded',
    userJudgement: 'Accepted on your own judgement; Latewood did not rate this year as reliable.',
  },
  chart: {
    title: 'Ring width, µm',
    mean: (meanUm: number): string => `Mean ${Math.round(meanUm)}`,
  },
  estimate: {
    title: 'Latest analysis',
    endYear: (year: string): string => `Last ring ${year}`,
    outdated: 'The rings were edited after this analysis, so its result no longer applies.',
    masterChanged:
      'A supporting master has changed since this analysis. Cross-date the sample again.',
    reasons: {
      clearMatch: 'Review the results to accept this date.',
      ringError: 'The ring count may be off by one, and the year with it. Review the results.',
      competingYears: 'Several years fit about equally well. Review the results.',
      weakEvidence: 'The match is too weak for a reliable date. The results say what to try next.',
      noOverlap: 'The sample does not overlap the chosen masters by 30 years.',
    } satisfies Record<EstimateReason, string>,
    confirmsDate: 'This agrees with the accepted date.',
    contradictsDate: 'This differs from the accepted date, which stays until you replace it.',
  },
  match: {
    title: 'Accepted match',
    t: 't-value',
    r: 'r',
    glk: 'Sign agreement',
    overlap: 'Overlap',
    overlapValue: (yearCount: number): string => formatCount(yearCount, 'year'),
    siteChronology: 'Dated with its group, through the site chronology.',
  },
  felling: {
    barkEdge: 'The bark edge gives the exact year.',
    sapwoodModel: (model: string): string => `Sapwood model: ${model}`,
    heartwoodOnly: (model: string): string => `Heartwood only. Sapwood model: ${model}`,
    beyondModel: (model: string): string => `More sapwood rings than the model allows: ${model}`,
    noModel: 'Choose a sapwood model in the project to allow for lost sapwood.',
    notEuropeanOak: 'No bark edge, and the sapwood models are for European oak only.',
  },
  actions: {
    editMetadata: 'Edit metadata',
    editRings: 'Edit rings',
    crossDate: 'Cross-date',
    reviewResults: 'Review results',
    export: 'Export',
    finalize: 'Finalize',
    finalizeTitle: (sampleId: string): string => `Finalize ${sampleId}?`,
    finalizeMessage: 'The sample becomes read-only. You can reopen it later.',
    reopen: 'Reopen',
    reopenedToast: 'Sample reopened.',
    deleteTitle: (sampleId: string): string => `Delete ${sampleId}?`,
    deleteMessage: 'This deletes its ring widths and all its analyses. It cannot be undone.',
    deleteConfirm: 'Delete sample',
    deletedToast: 'Sample deleted.',
  },
  editor: {
    save: 'Save sample',
    sampleId: 'Sample ID',
    species: 'Species',
    siteName: 'Site',
    pith: 'Pith',
    pithDetail: 'The first ring is the tree’s centre',
    barkEdge: 'Bark edge',
    barkEdgeDetail: 'The last ring lay under the bark',
    sapwood: 'Sapwood',
    sapwoodKinds: { none: 'None', boundary: 'Boundary', rings: 'Ring count' } satisfies Record<
      SapwoodKind,
      string
    >,
    sapwoodHints: {
      none: 'Heartwood only, or the sapwood was not recorded.',
      boundary: 'The last ring is the heartwood/sapwood boundary.',
      rings: 'The outermost measured rings are sapwood.',
    } satisfies Record<SapwoodKind, string>,
    sapwoodRingCount: 'Sapwood rings',
    errors: {
      sampleIdMissing: 'Enter a sample ID.',
      duplicateSampleId: errorStrings.rules.duplicateSampleId,
      speciesMissing: 'Choose a species.',
      sapwoodRingCountInvalid: 'Enter a whole number from 1 to the ring count.',
    } satisfies Record<SampleErrorCode, string>,
  },
};
