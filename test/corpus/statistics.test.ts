import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeCandidateTable } from '@/domain/crossdating/candidate-table';
import { computePositionStatistics } from '@/domain/crossdating/position-statistics';
import { getCorpusDirectory } from '@test/support/corpus';

type OraclePosition = Record<
  'endYear' | 'overlap' | 'pairCount' | 'r' | 'tBp' | 'tHollstein' | 'glk' | 'glkPDplr',
  number
>;

type OracleCase = {
  name: string;
  sampleWidthsUm: number[];
  masterFirstYear: number;
  masterValues: number[];
  positions: OraclePosition[];
};

const { cases } = JSON.parse(
  readFileSync(path.join(getCorpusDirectory(), 'oracle/statistics.json'), 'utf8'),
) as { cases: OracleCase[] };

function describeCandidate({ endYear, overlap, r, tBp, glk }: OraclePosition) {
  return {
    endYear,
    overlap,
    r: expect.closeTo(r, 9),
    t: expect.closeTo(tBp, 9),
    glk: expect.closeTo(glk, 9),
  };
}

describe.each(cases)('$name', ({ sampleWidthsUm, masterFirstYear, masterValues, positions }) => {
  const master = { firstYear: masterFirstYear, indices: masterValues };

  test('has the position statistics of dplR, fellingdater and ringdateR', () => {
    const statistics = positions.map(({ endYear }) =>
      computePositionStatistics(sampleWidthsUm, master, endYear),
    );

    expect(statistics).toEqual(
      positions.map((position) => ({
        ...describeCandidate(position),
        pairCount: position.pairCount,
        tHollstein: expect.closeTo(position.tHollstein, 9),
        glkP: expect.closeTo(position.glkPDplr / 2, 9),
      })),
    );
  });

  test('has the same statistics in the candidate table', () => {
    const rows = positions.map(({ endYear }) =>
      computeCandidateTable(sampleWidthsUm, master, endYear).find((row) => row.endYear === endYear),
    );

    expect(rows).toEqual(positions.map(describeCandidate));
  });
});
