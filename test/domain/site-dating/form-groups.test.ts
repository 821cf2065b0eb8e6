import { prepareMaster } from '@/domain/crossdating/prepare-master';
import type { DateEstimate } from '@/domain/crossdating/types';
import { createSingleton } from '@/domain/site-dating/cluster';
import { formGroups } from '@/domain/site-dating/form-groups';
import type { LibrarySearch } from '@/domain/site-dating/library-match';
import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';

const master = buildMaster();

const RELIABLE_ESTIMATE: DateEstimate = {
  endYear: 1500,
  confidence: 'high',
  reason: 'clearMatch',
  supportingMasterIds: [master.id],
  alternativeEndYears: [],
  ringError: null,
};

function buildSingleton(id: string, widthsUm: number[]) {
  return createSingleton({ id, species: 'oak', widthsUm, acceptedDate: null });
}

function buildSingletons(sampleCount: number) {
  return Array.from({ length: sampleCount }, (_, index) =>
    buildSingleton(String(index), buildMatchingWidths(master, 1421, 1500, index + 2)),
  );
}

function buildScoredEstimate(score: number, overrides: Partial<DateEstimate> = {}) {
  const estimate = { ...RELIABLE_ESTIMATE, ...overrides };
  return { estimate, score, rankedMasterIds: [master.id], bestReferences: [] };
}

function createSearch(estimateDate: LibrarySearch['estimateDate']): LibrarySearch {
  return {
    location: null,
    currentYear: 2026,
    selectMasters: () => [prepareMaster(master)],
    estimateDate,
  };
}

test.each([
  { sampleCount: 3, score: 3.4, confidence: 'low' },
  { sampleCount: 3, score: 3.5, confidence: 'high' },
  { sampleCount: 4, score: 2.4, confidence: 'low' },
  { sampleCount: 4, score: 2.5, confidence: 'high' },
])(
  'gives $sampleCount timbers with a library score of $score the confidence $confidence',
  ({ sampleCount, score, confidence }) => {
    const search = createSearch(() => buildScoredEstimate(score));

    const groups = formGroups(buildSingletons(sampleCount), search, () => {});

    expect(groups).toMatchObject([{ match: { estimate: { endYear: 1500, confidence } } }]);
  },
);

test.each([
  { score: 5.4, memberCount: 4, confidence: 'low' },
  { score: 5.5, memberCount: 5, confidence: 'high' },
])(
  'keeps $memberCount members when the one that a possible year placed raises the score to $score',
  ({ score, memberCount, confidence }) => {
    // It matches the master from 1501, and none of the other timbers.
    const lateWidthsUm = [...buildWidths(30), ...buildMatchingWidths(master, 1501, 1570)];
    const singletons = [...buildSingletons(4), buildSingleton('late', lateWidthsUm)];
    const search = createSearch(({ widthsUm }) =>
      widthsUm.length === 150
        ? buildScoredEstimate(score, { endYear: 1570 })
        : buildScoredEstimate(1, { confidence: 'low', reason: 'weakEvidence' }),
    );

    const groups = formGroups(singletons, search, () => {});

    expect(groups).toMatchObject([
      { cluster: { length: memberCount }, match: { estimate: { confidence } } },
    ]);
  },
);
