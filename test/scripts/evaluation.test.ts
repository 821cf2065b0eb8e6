import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';

import { type GroupCase, readCases, type SampleCase } from '../../scripts/evaluation/cases';
import { drawCases } from '../../scripts/evaluation/draw-cases';
import { createSamplePredictor } from '../../scripts/evaluation/predict';
import { computeRates, type Outcome } from '../../scripts/evaluation/scores';
import type { Site } from '../../scripts/library/read-itrdb';

const SITE = { id: 7, region: 'EU', species: 'Quercus robur', lat: 48, lon: 16 } as const;

describe('readCases', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'latewood-cases-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function writeCases(...cases: object[]) {
    const filePath = path.join(directory, 'cases.jsonl');
    writeFileSync(filePath, cases.map((fields) => `${JSON.stringify(fields)}\r\n`).join(''));
    return filePath;
  }

  test('reads a case without expected values, and drops its kind and source', () => {
    const widthsUm = buildWidths(30);

    expect(readCases(writeCases({ ...SITE, widthsUm, kind: 'real', source: 'A/1' }))).toEqual([
      { ...SITE, widthsUm, excludedSiteCode: null },
    ]);
  });

  test('names the line and the field of a bad case', () => {
    const valid = { ...SITE, widthsUm: buildWidths(30) };

    expect(() => readCases(writeCases(valid, { ...valid, region: 'Mars' }))).toThrow(
      /line 2: region/,
    );
  });
});

describe('createSamplePredictor', () => {
  const master = buildMaster({ siteCodes: ['AUST112'] });
  const input = {
    ...SITE,
    excludedSiteCode: null,
    widthsUm: buildMatchingWidths(master, 1450, 1589),
  };
  const predict = createSamplePredictor([master], {
    usesLocation: true,
    masterCount: null,
    currentYear: 2026,
  });

  test('dates a case on the default selection', () => {
    expect(predict(input)).toEqual({ id: 7, endYear: 1589, confidence: 'high', ringError: null });
  });

  test('leaves out the masters of the excluded site', () => {
    expect(predict({ ...input, excludedSiteCode: 'AUST112' }).confidence).toBe('none');
  });
});

describe('computeRates', () => {
  const high = { confidence: 'high', endYear: 1600 } as const;
  const none = { confidence: 'none', endYear: null } as const;

  function formatRates(outcomes: Outcome[]) {
    return Object.fromEntries(
      computeRates(outcomes).map(({ name, count, totalCount }) => [name, `${count}/${totalCount}`]),
    );
  }

  test('separates exact years, near misses, gross errors and false positives', () => {
    const outcomes = [
      ...[1600, 1602, 1603, null].map((expectedEndYear) => ({ ...high, expectedEndYear })),
      ...[1600, null].map((expectedEndYear) => ({ ...none, expectedEndYear })),
    ];

    expect(formatRates(outcomes)).toMatchObject({
      'Dated rate': '1/4',
      'Near miss rate': '1/3',
      'Gross error rate': '1/3',
      'False positive rate': '1/2',
    });
  });

  test('counts a ring error of the right kind within three rings', () => {
    const outcomes = (
      [
        ['missingRing', 63],
        ['missingRing', 64],
        ['falseRing', 60],
      ] as const
    ).map(([kind, ringIndex]) => ({
      ...none,
      expectedEndYear: 1600,
      expectedRingError: { kind: 'missingRing', ringIndex: 60 } as const,
      ringError: { kind, ringIndex },
    }));

    expect(formatRates(outcomes)['Ring error located']).toBe('1/3');
  });

  test('has no rate without expected values', () => {
    expect(computeRates([high])).toEqual([]);
  });
});

describe('drawCases', () => {
  const sites = Array.from(
    { length: 20 },
    (_, index) => ({ code: `S${index}`, region: 'EU', genus: 'Quercus' }) as Site,
  );
  // Each width is its own calendar year.
  const values = Array.from({ length: 400 }, (_, index) => 1401 + index);
  const options = {
    siteCount: 1,
    seed: 1,
    readSeries: () => [{ treeId: 'T', firstYear: 1401, values }],
  };

  test('repeats its draw for one seed', () => {
    expect(drawCases(sites, { ...options, caseSet: 'dating' })).toEqual(
      drawCases(sites, { ...options, caseSet: 'dating' }),
    );
  });

  test('pairs each dated window with a control, and leaves the site out', () => {
    const [real, control] = drawCases(sites, { ...options, caseSet: 'historic' }) as SampleCase[];

    expect(real).toMatchObject({
      expectedEndYear: real!.widthsUm.at(-1),
      excludedSiteCode: expect.stringMatching(/^S\d+$/),
    });
    expect(control).toMatchObject({ expectedEndYear: null, widthsUm: real!.widthsUm.toReversed() });
  });

  function drawGroupSamples(caseSet: 'groups' | 'mixed-groups' | 'foreign-groups') {
    const readSeries = () =>
      Array.from({ length: 12 }, (_, index) => ({ treeId: `T${index}`, firstYear: 1401, values }));
    const foreignSite = { code: 'F', region: 'NA', genus: 'Pinus' } as Site;
    const [group] = drawCases([...sites, foreignSite], { ...options, readSeries, caseSet });
    return (group as GroupCase).samples;
  }

  test('draws a group of seven dated timbers and one control', () => {
    const samples = drawGroupSamples('groups');

    expect(samples.filter((sample) => sample.expectedEndYear === null)).toHaveLength(1);
    expect(
      samples.filter((sample) => sample.expectedEndYear === sample.widthsUm.at(-1)),
    ).toHaveLength(7);
  });

  test('gives one timber of a mixed group a ring error', () => {
    const samples = drawGroupSamples('mixed-groups');

    expect(samples.filter((sample) => sample.expectedRingError)).toHaveLength(1);
  });

  test('expects no date for any timber of a foreign group', () => {
    const samples = drawGroupSamples('foreign-groups');

    expect(samples.map((sample) => sample.expectedEndYear)).toEqual(Array(7).fill(null));
  });

  test('draws no group from the cores of one tree', () => {
    const readSeries = () =>
      Array.from({ length: 8 }, () => ({ treeId: 'T', firstYear: 1401, values }));

    expect(drawCases(sites, { ...options, readSeries, caseSet: 'groups' })).toEqual([]);
  });
});
