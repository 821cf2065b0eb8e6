import { readFileSync } from 'node:fs';
import path from 'node:path';

import { combineFellingDates } from '@/domain/felling/combine-felling-dates';
import { estimateFellingDate } from '@/domain/felling/estimate-felling-date';
import { SAPWOOD_MODELS } from '@/domain/felling/sapwood-models';
import { getCorpusDirectory } from '@test/support/corpus';

type Timber = { lastYear: number; sapwoodRingCount?: number | null; barkEdge?: boolean };
type Interval = { dataSet: string; lowerYear: number; upperYear: number; probability: number };
type CombinedCase = Interval & {
  name: string;
  timbers: (Timber & { agreementIndex: number | null })[];
  overallAgreementIndex: number;
};
type Oracle = {
  models: { dataSet: string; observationCount: number; meanLog: number; sdLog: number }[];
  cases: (Timber & Interval)[];
  combinedCases: CombinedCase[];
  heartwoodOnlyCases: (Timber & { dataSet: string; lowerYear: number })[];
};

const MODEL_IDS: Record<string, string> = {
  Brathen_1982: 'brathen-1982',
  Hollstein_1980: 'hollstein-1980',
  Miles_1997_NM: 'miles-1997-north',
  Miles_1997_SC: 'miles-1997-south',
  Miles_1997_WBC: 'miles-1997-wales',
  Pilcher_1987: 'pilcher-1987',
  Sohar_2012_ELL_c: 'sohar-2012-baltic-color',
  Sohar_2012_ELL_t: 'sohar-2012-baltic-tyloses',
  Sohar_2012_FWE_c: 'sohar-2012-finland-color',
  Sohar_2012_FWE_t: 'sohar-2012-finland-tyloses',
  Wazny_1990: 'wazny-1990',
  Weitz_2025: 'weitz-2025',
};

const oracle: Oracle = JSON.parse(
  readFileSync(path.join(getCorpusDirectory(), 'oracle/sapwood.json'), 'utf8'),
);

function getModel(dataSet: string) {
  return SAPWOOD_MODELS.find((model) => model.id === MODEL_IDS[dataSet])!;
}

function createSample({ lastYear, sapwoodRingCount = null, barkEdge = false }: Timber) {
  return { species: 'Quercus', datedEndYear: lastYear, sapwoodRingCount, barkEdge };
}

function combineCase({ timbers, dataSet }: CombinedCase) {
  return combineFellingDates(timbers.map(createSample), getModel(dataSet));
}

function getExpectedDate({ lowerYear, upperYear, probability }: Interval) {
  return probability === 1
    ? { kind: 'exact', year: lowerYear }
    : {
        kind: 'range',
        earliestYear: lowerYear,
        latestYear: upperYear,
        probability: expect.closeTo(probability, 5),
      };
}

test.each(oracle.models)('has the parameters of $dataSet', (expected) => {
  expect(getModel(expected.dataSet)).toMatchObject({
    observationCount: expected.observationCount,
    meanLog: expect.closeTo(expected.meanLog, 6),
    sdLog: expect.closeTo(expected.sdLog, 6),
  });
});

test.each(oracle.cases)('matches $dataSet with $sapwoodRingCount sapwood rings', (oracleCase) => {
  const fellingDate = estimateFellingDate(createSample(oracleCase), getModel(oracleCase.dataSet));

  expect(fellingDate).toEqual(getExpectedDate(oracleCase));
});

test.each(oracle.heartwoodOnlyCases)('matches $dataSet with heartwood only', (oracleCase) => {
  const fellingDate = estimateFellingDate(createSample(oracleCase), getModel(oracleCase.dataSet));

  expect(fellingDate).toEqual({ kind: 'earliest', earliestYear: oracleCase.lowerYear });
});

test.each(oracle.combinedCases)('matches the agreement indices of $name', (oracleCase) => {
  const { agreementIndex, sampleAgreementIndices } = combineCase(oracleCase);

  expect(sampleAgreementIndices).toEqual(
    oracleCase.timbers.map((timber) =>
      timber.agreementIndex === null ? null : expect.closeTo(timber.agreementIndex, 1),
    ),
  );
  // The oracle computes the overall index from indices that it has rounded to one decimal.
  expect(Math.abs(agreementIndex! - oracleCase.overallAgreementIndex)).toBeLessThan(0.15);
});

test.each(oracle.combinedCases)('matches or withholds the range of $name', (oracleCase) => {
  const expectedDate = oracleCase.overallAgreementIndex < 60 ? null : getExpectedDate(oracleCase);

  expect(combineCase(oracleCase).fellingDate).toEqual(expectedDate);
});
