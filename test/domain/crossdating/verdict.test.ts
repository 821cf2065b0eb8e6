import { reachVerdict } from '@/domain/crossdating/verdict';
import type { YearlyEvidence } from '@/domain/crossdating/yearly-evidence';

/** ratios are those of the end years from 1500. */
function judgeRatios(ratios: number[], corroboration = 0) {
  const evidence: YearlyEvidence = {
    sample: { signal: new Float64Array(), prefixSquares: new Float64Array(), autocorrelations: [] },
    firstEndYear: 1500,
    ratios: new Float64Array(ratios),
    mixtures: [],
  };
  return reachVerdict(evidence, [], corroboration);
}

test('reports competing years when two moderate matches are equal', () => {
  expect(judgeRatios([1000, 0, 1000])).toMatchObject({
    confidence: 'low',
    reason: 'competingYears',
    alternativeEndYears: [1502],
  });
});

test('reports weak evidence when two equal matches are at the level of chance', () => {
  expect(judgeRatios([100, 0, 100]).reason).toBe('weakEvidence');
});

test.each([
  [-2, 'none'],
  [0, 'low'],
  [2, 'high'],
])('turns a moderate match with a corroboration of %d into %s', (corroboration, confidence) => {
  expect(judgeRatios([1000], corroboration).confidence).toBe(confidence);
});

test('lets no corroboration outweigh a rival year', () => {
  expect(judgeRatios([1e6, 0, 5e5], 3).confidence).toBe('low');
});
