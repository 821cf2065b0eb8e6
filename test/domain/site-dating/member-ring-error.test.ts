import { createSingleton } from '@/domain/site-dating/cluster';
import { detectMemberRingError } from '@/domain/site-dating/member-ring-error';
import { averageSignals } from '@/domain/site-dating/signal-mean';

import { createWidths, getClimate } from '../crossdating/series';

function placeSample(widthsUm: number[], startYear: number) {
  const [member] = createSingleton({ id: 'a', species: 'oak', widthsUm, acceptedDate: null });
  return { ...member!, startYear };
}

const others = averageSignals(
  [2, 3, 4, 5].map((seed) => placeSample(createWidths(getClimate(1401, 1520), 1, seed), 1401)),
  [],
);

const widthsUm = createWidths(getClimate(1421, 1500), 0.7, 6);

function detectError(memberWidthsUm: number[], startYear: number) {
  return detectMemberRingError(
    averageSignals([placeSample(memberWidthsUm, startYear)], []),
    others,
  );
}

test('suspects no error in a correctly measured member', () => {
  expect(detectError(widthsUm, 1421)).toBeNull();
});

test('moves the last ring a year later for a missing ring near it', () => {
  expect(detectError(widthsUm.toSpliced(62, 1), 1421)).toMatchObject({
    kind: 'missingRing',
    correctedEndYear: 1500,
  });
});

test('moves the last ring a year earlier for a false ring near it', () => {
  const halfWidthUm = widthsUm[62]! / 2;

  expect(detectError(widthsUm.toSpliced(62, 1, halfWidthUm, halfWidthUm), 1421)).toMatchObject({
    kind: 'falseRing',
    correctedEndYear: 1500,
  });
});

test('keeps the year of the last ring for a missing ring near the pith', () => {
  expect(detectError(widthsUm.toSpliced(20, 1), 1422)).toMatchObject({
    kind: 'missingRing',
    correctedEndYear: 1500,
  });
});
