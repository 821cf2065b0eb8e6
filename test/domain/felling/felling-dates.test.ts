import { combineFellingDates } from '@/domain/felling/combine-felling-dates';
import { estimateFellingDate, type FellingSample } from '@/domain/felling/estimate-felling-date';
import { SAPWOOD_MODELS } from '@/domain/felling/sapwood-models';

const model = SAPWOOD_MODELS.find(({ id }) => id === 'miles-1997-north')!;

function createSample(fields: Partial<FellingSample>): FellingSample {
  return { species: 'oak', barkEdge: false, sapwoodRingCount: null, datedEndYear: 1500, ...fields };
}

describe('estimateFellingDate', () => {
  test('gives the year of the last ring for a bark edge of any species', () => {
    const sample = createSample({ species: 'pine', barkEdge: true });

    expect(estimateFellingDate(sample, null)).toEqual({ kind: 'exact', year: 1500 });
  });

  test('gives a range for the heartwood/sapwood boundary', () => {
    expect(estimateFellingDate(createSample({ sapwoodRingCount: 0 }), model)).toMatchObject({
      kind: 'range',
      earliestYear: 1510,
      latestYear: 1541,
    });
  });

  test('adds the shortest sapwood to heartwood only', () => {
    expect(estimateFellingDate(createSample({}), model)).toEqual({
      kind: 'earliest',
      earliestYear: 1510,
    });
  });

  test.each([
    ['another genus', createSample({ species: 'pine', sapwoodRingCount: 12 }), model],
    ['oak without a model', createSample({ sapwoodRingCount: 12 }), null],
    ['more sapwood than the model allows', createSample({ sapwoodRingCount: 120 }), model],
  ])('gives the last ring as the earliest year for %s', (_, sample, sapwoodModel) => {
    expect(estimateFellingDate(sample, sapwoodModel)).toEqual({
      kind: 'earliest',
      earliestYear: 1500,
    });
  });
});

describe('combineFellingDates', () => {
  test('starts the range at the earliest felling year of a heartwood-only timber', () => {
    const samples = [createSample({ sapwoodRingCount: 5 }), createSample({ datedEndYear: 1502 })];

    expect(combineFellingDates(samples, model).fellingDate).toMatchObject({ earliestYear: 1512 });
  });

  test('withholds the date of two different bark edges', () => {
    const samples = [1500, 1501].map((datedEndYear) =>
      createSample({ barkEdge: true, datedEndYear }),
    );

    expect(combineFellingDates(samples, model)).toEqual({
      fellingDate: null,
      agreementIndex: 0,
      sampleAgreementIndices: [0, 0],
    });
  });

  test('withholds a bark edge that precedes the earliest year of another timber', () => {
    const samples = [createSample({ barkEdge: true }), createSample({ datedEndYear: 1495 })];

    expect(combineFellingDates(samples, model).fellingDate).toBeNull();
  });

  test('withholds ranges that barely overlap', () => {
    const samples = [1500, 1540].map((datedEndYear) =>
      createSample({ sapwoodRingCount: 10, datedEndYear }),
    );

    expect(combineFellingDates(samples, model).fellingDate).toBeNull();
  });

  test('gives the latest lower bound when no timber has sapwood', () => {
    const samples = [createSample({}), createSample({ datedEndYear: 1490 })];

    expect(combineFellingDates(samples, model).fellingDate).toEqual({
      kind: 'earliest',
      earliestYear: 1510,
    });
  });

  test('combines 500 timbers without underflow', () => {
    const samples = Array.from({ length: 500 }, () => createSample({ sapwoodRingCount: 10 }));

    expect(combineFellingDates(samples, model).fellingDate).toMatchObject({ kind: 'range' });
  });
});
