import { listNextSteps } from '@/domain/analyses/next-steps';
import { buildEstimate } from '@test/support/estimates';
import { buildWidths } from '@test/support/records';

const UNDATED_RUN: Parameters<typeof listNextSteps>[0] = {
  estimate: buildEstimate({ confidence: 'none', endYear: null }),
  widthsUm: buildWidths(60),
  method: 'singleSample',
  outdated: false,
};

test('a short sample without a location gets all three suggestions', () => {
  expect(listNextSteps(UNDATED_RUN, false)).toEqual([
    'addCoordinates',
    'measureMoreRings',
    'dateTogether',
  ]);
});

test('a long sample with a location is pointed to its group and to other masters', () => {
  expect(listNextSteps({ ...UNDATED_RUN, widthsUm: buildWidths(200) }, true)).toEqual([
    'dateTogether',
    'changeMasters',
  ]);
});

test('a sample that was dated with its group is not told to do so', () => {
  expect(listNextSteps({ ...UNDATED_RUN, method: 'siteChronology' }, false)).toEqual([
    'addCoordinates',
    'measureMoreRings',
  ]);
});

test('without any overlap only other masters can help', () => {
  const estimate = { ...UNDATED_RUN.estimate, reason: 'noOverlap' as const };

  expect(listNextSteps({ ...UNDATED_RUN, estimate }, false)).toEqual(['changeMasters']);
});

test.each([
  ['a reliable date', { estimate: buildEstimate({ confidence: 'high', reason: 'clearMatch' }) }],
  ['an outdated run', { outdated: true }],
  ['constant widths', { widthsUm: Array(60).fill(900) }],
])('%s gets no suggestion', (_, overrides) => {
  expect(listNextSteps({ ...UNDATED_RUN, ...overrides }, false)).toEqual([]);
});
