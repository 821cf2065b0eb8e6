import { crossDateSample } from '@/domain/crossdating/cross-date-sample';
import type { PreparedMaster } from '@/domain/crossdating/prepare-master';
import type { CrossDatingRequest } from '@/domain/crossdating/types';
import { whitenSeries } from '@/domain/crossdating/whitening';

import { createMaster, VIENNA } from './masters';
import { createNoise, createWidths, getClimate } from './series';

const MONITOR = { reportProgress: () => {}, isCancelled: () => false };
const MASTERS = [1, 2, 3].map((number) => createMaster(number));
const WIDTHS_UM = createWidths(getClimate(1450, 1589), 0.9, 2);

function crossDate(request: Partial<CrossDatingRequest>, masters: PreparedMaster[] = MASTERS) {
  const defaults = {
    widthsUm: WIDTHS_UM,
    species: 'Quercus robur',
    location: null,
    currentYear: 2026,
  };
  return crossDateSample({ ...defaults, ...request }, masters, MONITOR)!;
}

describe('date estimate', () => {
  test.each([
    ['without a location', null],
    ['with a location', VIENNA],
    ['when it was imported from far away', { lat: 52, lon: -1 }],
  ])('dates a timber %s', (_, location) => {
    expect(crossDate({ location }).estimate).toMatchObject({
      endYear: 1589,
      confidence: 'high',
      reason: 'clearMatch',
      ringError: null,
    });
  });

  test('dates a timber on one master without coordinates or species', () => {
    const master = createMaster(1, { lat: null, lon: null, scientificName: null, siteCodes: [] });

    expect(crossDate({ location: VIENNA }, [master]).estimate).toMatchObject({
      endYear: 1589,
      confidence: 'high',
      supportingMasterIds: ['site-1'],
    });
  });

  test('dates an exact copy of 500 rings without overflow', () => {
    expect(crossDate({ widthsUm: [...MASTERS[0]!.indices] }).estimate).toMatchObject({
      endYear: 1800,
      confidence: 'high',
    });
  });

  test('gives no date to an unrelated series', () => {
    expect(crossDate({ widthsUm: createWidths(createNoise(7, 140)) }).estimate).toEqual({
      endYear: null,
      confidence: 'none',
      reason: 'weakEvidence',
      supportingMasterIds: [],
      alternativeEndYears: [],
      ringError: null,
    });
  });

  test('is not misled by one zero width that meets one extreme year', () => {
    const widthsUm = createWidths(createNoise(7, 60)).with(30, 0);
    const master = createMaster(1, { indices: MASTERS[0]!.indices.with(200, 1) });

    expect(crossDate({ widthsUm }, [master]).estimate.confidence).toBe('none');
  });

  test.each([0, 1230])('gives no date and no candidates to a constant width of %d', (width) => {
    const { estimate, matches } = crossDate(
      { widthsUm: new Array(60).fill(width), location: VIENNA },
      [MASTERS[0]!],
    );

    expect([estimate.confidence, matches[0]?.candidates]).toEqual(['none', []]);
  });

  test('gives no date on a constant master', () => {
    const master = createMaster(1, { indices: new Float64Array(500).fill(100) });

    expect(crossDate({ location: VIENNA }, [master]).estimate.confidence).toBe('none');
  });

  test.each([
    ['no master', []],
    ['a master of 29 years', [createMaster(1, { indices: MASTERS[0]!.indices.slice(0, 29) })]],
  ])('reports no overlap with %s', (_, masters) => {
    expect(crossDate({ location: VIENNA }, masters).estimate).toMatchObject({
      confidence: 'none',
      reason: 'noOverlap',
    });
  });

  test('searches for the signal of a mean instead of its widths', () => {
    const widthsUm = createWidths(createNoise(7, 140));

    expect(crossDate({ widthsUm, meanSignal: whitenSeries(WIDTHS_UM) }).estimate.endYear).toBe(
      1589,
    );
  });

  test('proposes no year after the current one', () => {
    expect(crossDate({ currentYear: 1580 }).estimate.endYear).toBeNull();
  });

  test('withholds high confidence when two masters give different years', () => {
    const masters = [createMaster(1), createMaster(1, { id: 'misdated', firstYear: 301 })];

    expect(crossDate({}, masters).estimate).toMatchObject({
      confidence: 'low',
      reason: 'competingYears',
      alternativeEndYears: [expect.any(Number)],
    });
  });

  test('counts a regional master and its own site as one support', () => {
    const indices = new Float64Array(createWidths(getClimate(1301, 1800)));
    const regional = createMaster(0, { id: 'regional', indices, siteCodes: ['SITE1', 'SITE2'] });

    expect(crossDate({}, [...MASTERS, regional]).estimate.supportingMasterIds).toEqual([
      'regional',
      'site-3',
    ]);
  });
});

describe('ring errors', () => {
  const narrowIndex = WIDTHS_UM.indexOf(Math.min(...WIDTHS_UM.slice(60, 80)), 60);

  function expectRingError(widthsUm: number[], kind: string, ringIndex: number) {
    const { estimate } = crossDate({ widthsUm });
    expect(estimate).toMatchObject({
      endYear: 1589,
      confidence: 'low',
      reason: 'ringError',
      ringError: { kind, correctedEndYear: 1589 },
    });
    expect(Math.abs(estimate.ringError!.ringIndex - ringIndex)).toBeLessThanOrEqual(3);
    expect(estimate.ringError!.correctedT).toBeGreaterThan(6);
  }

  test('finds a missing ring in the middle', () => {
    expectRingError(WIDTHS_UM.toSpliced(narrowIndex, 1), 'missingRing', narrowIndex);
  });

  test.each([25, 115])('finds a false ring at index %d', (index) => {
    const halfWidth = WIDTHS_UM[index]! / 2;

    expectRingError(WIDTHS_UM.toSpliced(index, 1, halfWidth, halfWidth), 'falseRing', index);
  });
});

describe('matches', () => {
  test('keeps the tables of 25 masters at most', () => {
    const masters = Array.from({ length: 27 }, (_, number) => createMaster(number));

    expect(crossDate({}, masters).matches).toHaveLength(25);
  });

  test('lists a master that does not cover the estimated year last', () => {
    const masters = [
      createMaster(9, {
        firstYear: 301,
        indices: new Float64Array(createWidths(createNoise(9, 200))),
      }),
      MASTERS[0]!,
    ];

    expect(crossDate({}, masters).matches.map((match) => match.masterId)).toEqual([
      'site-1',
      'site-9',
    ]);
  });

  test('gives the distance from the project to each master', () => {
    expect(crossDate({ location: VIENNA }, [MASTERS[0]!]).matches[0]?.distanceKm).toBeCloseTo(
      111.2,
      1,
    );
  });
});

describe('monitor', () => {
  const request = { widthsUm: WIDTHS_UM, species: 'oak', location: null, currentYear: 2026 };

  test('receives progress after each master', () => {
    const reportProgress = jest.fn();

    crossDateSample(request, MASTERS.slice(0, 2), { ...MONITOR, reportProgress });

    expect(reportProgress.mock.calls).toEqual([
      [{ completedCount: 1, totalCount: 2, masterId: 'site-1' }],
      [{ completedCount: 2, totalCount: 2, masterId: 'site-2' }],
    ]);
  });

  test('cancels the run', () => {
    expect(crossDateSample(request, MASTERS, { ...MONITOR, isCancelled: () => true })).toBeNull();
  });
});
