import { reachVerdict } from '@/domain/crossdating/verdict';
import type { YearlyEvidence } from '@/domain/crossdating/yearly-evidence';

/** ratios are those of the end years from 1500. */
function judgeRatios(ratios: number[]) {
  const evidence: YearlyEvidence = {
    sample: { signal: new Float64Array(), prefixSquares: new Float64Array(), autocorrelations: [] },
    firstEndYear: 1500,
    ratios: new Float64Array(ratios),
    mixtures: [],
  };
  return reachVerdict(evidence, []);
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
