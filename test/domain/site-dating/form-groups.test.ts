import { prepareMaster } from '@/domain/crossdating/prepare-master';
import type { DateEstimate } from '@/domain/crossdating/types';
import { createSingleton } from '@/domain/site-dating/cluster';
import { formGroups } from '@/domain/site-dating/form-groups';
import type { LibrarySearch } from '@/domain/site-dating/library-match';
import { buildMaster, buildMatchingWidths } from '@test/support/records';

const master = buildMaster();

const RELIABLE_ESTIMATE: DateEstimate = {
  endYear: 1500,
  confidence: 'high',
  reason: 'clearMatch',
  supportingMasterIds: [master.id],
  alternativeEndYears: [],
  ringError: null,
};

function buildSingletons(sampleCount: number) {
  return Array.from({ length: sampleCount }, (_, index) =>
    createSingleton({
      id: String(index),
      species: 'oak',
      widthsUm: buildMatchingWidths(master, 1421, 1500, index + 2),
      acceptedDate: null,
    }),
  );
}

function createSearch(score: number): LibrarySearch {
  return {
    location: null,
    currentYear: 2026,
    selectMasters: () => [prepareMaster(master)],
    estimateDate: () => ({ estimate: RELIABLE_ESTIMATE, score, rankedMasterIds: [master.id] }),
  };
}

test.each([
  { sampleCount: 3, score: 2, confidence: 'low' },
  { sampleCount: 3, score: 3, confidence: 'high' },
  { sampleCount: 4, score: 2, confidence: 'high' },
])(
  'gives $sampleCount timbers with a library score of $score the confidence $confidence',
  ({ sampleCount, score, confidence }) => {
    const groups = formGroups(buildSingletons(sampleCount), createSearch(score), () => {});

    expect(groups).toMatchObject([{ match: { estimate: { endYear: 1500, confidence } } }]);
  },
);
