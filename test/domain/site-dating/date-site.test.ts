import { prepareMaster } from '@/domain/crossdating/prepare-master';
import type { Progress, ProgressMonitor } from '@/domain/crossdating/types';
import type { Master } from '@/domain/masters/master';
import { createSiteDatingRequest } from '@/domain/site-dating/create-request';
import { dateSite } from '@/domain/site-dating/date-site';
import type { AcceptedDate, SiteGroup, SiteSample } from '@/domain/site-dating/types';
import { buildMaster, buildMatchingWidths, buildWidths } from '@test/support/records';

const master = buildMaster();
const unrelatedMaster = buildMaster({ id: 'unrelated', seed: 500 });

function buildTimber(id: string, endYear: number, overrides: Partial<SiteSample> = {}): SiteSample {
  const widthsUm = buildMatchingWidths(master, endYear - 79, endYear, endYear);
  return { id, species: 'oak', widthsUm, acceptedDate: null, ...overrides };
}

const timbers = [buildTimber('a', 1500), buildTimber('b', 1510), buildTimber('c', 1525)];

type RunOptions = {
  masters?: Master[];
  excludedSampleIds?: string[];
  monitor?: Partial<ProgressMonitor>;
};

function runSiteDating(samples: SiteSample[], options: RunOptions = {}) {
  const { masters = [master], excludedSampleIds = [], monitor } = options;
  const request = createSiteDatingRequest({
    project: { region: 'EU', lat: null, lon: null },
    samples,
    masters,
    ownMasters: masters.filter(({ origin }) => origin === 'own'),
    excludedSampleIds,
    currentYear: 2026,
  });
  return dateSite(request, masters.map(prepareMaster), {
    isCancelled: () => false,
    reportProgress: () => {},
    ...monitor,
  });
}

function dateGenus(samples: SiteSample[], options?: RunOptions) {
  return runSiteDating(samples, options)!.genera[0]!;
}

function listDates({ members }: SiteGroup) {
  return members.map(({ sampleId, estimate }) => [sampleId, estimate.endYear, estimate.confidence]);
}

function anchorTimbers(acceptedDates: Record<string, AcceptedDate>) {
  return timbers.map((timber) => ({ ...timber, acceptedDate: acceptedDates[timber.id] ?? null }));
}

describe('a group that matches the library', () => {
  const { groups, tMatrix } = dateGenus(timbers);

  test('proposes the year of each member', () => {
    expect(groups.map(listDates)).toEqual([
      [
        ['a', 1500, 'high'],
        ['b', 1510, 'high'],
        ['c', 1525, 'high'],
      ],
    ]);
  });

  test('has its chronology in calendar years', () => {
    expect(groups[0]).toMatchObject({
      basis: 'library',
      chronology: { firstYear: 1421, lastYear: 1525, treeCount: 3 },
    });
  });

  test('gives each member its own candidate at the proposed year', () => {
    expect(groups[0]!.members[0]!.matches[0]!.candidates).toContainEqual(
      expect.objectContaining({ endYear: 1500, overlap: 80 }),
    );
  });

  test('scores a member only on the years of the other members', () => {
    expect(groups[0]!.members.map((member) => member.fit?.overlap)).toEqual([70, 80, 65]);
  });

  test('has a strong t for each pair of members', () => {
    const isStrong = tMatrix.tValues.map((row) => row.map((t) => t && t > 4));

    expect(isStrong).toEqual([
      [null, true, true],
      [true, null, true],
      [true, true, null],
    ]);
  });
});

test('leaves out a sample that does not fit', () => {
  const stranger = buildTimber('stranger', 1500, { widthsUm: buildWidths(80) });

  expect(dateGenus([...timbers, stranger]).ungroupedSamples).toMatchObject([
    { sampleId: 'stranger', isExcluded: false, estimate: { confidence: 'none' } },
  ]);
});

test.each([0, 1200])('leaves out a sample that is constant at %i', (width) => {
  const constant = buildTimber('constant', 1500, { widthsUm: Array(80).fill(width) });

  expect(dateGenus([...timbers, constant]).ungroupedSamples).toMatchObject([
    { sampleId: 'constant', estimate: { endYear: null } },
  ]);
});

test('leaves out samples whose rings are all missing or equally wide', () => {
  const widthsUm = timbers[0]!.widthsUm.map((width) => (width < 1100 ? 0 : 1200));
  const samples = ['a', 'b'].map((id) => buildTimber(id, 1500, { widthsUm }));

  expect(dateGenus(samples).groups).toEqual([]);
});

test('dates building phases that do not overlap as separate groups', () => {
  const { groups } = dateGenus([buildTimber('d', 1800), ...timbers, buildTimber('e', 1805)]);

  expect(groups.map((group) => group.estimate.endYear)).toEqual([1525, 1805]);
});

test('never groups samples of different genera', () => {
  const { genera } = runSiteDating([buildTimber('pine', 1505, { species: 'PISY' }), ...timbers])!;

  expect(genera).toMatchObject([
    { genus: 'Quercus', ungroupedSamples: [] },
    { genus: 'Pinus', groups: [], searchedMasterIds: [] },
  ]);
});

test('dates a removed member alone and builds the chronology without it', () => {
  expect(dateGenus(timbers, { excludedSampleIds: ['c'] })).toMatchObject({
    groups: [{ chronology: { lastYear: 1510, treeCount: 2 } }],
    ungroupedSamples: [{ sampleId: 'c', isExcluded: true, estimate: { endYear: 1525 } }],
  });
});

test('withholds high confidence from a member with a missing ring', () => {
  const timber = buildTimber('d', 1515);
  const widthsUm = timber.widthsUm.filter((_, index) => index !== 55);

  const { members } = dateGenus([...timbers, { ...timber, widthsUm }]).groups[0]!;

  expect(members.find(({ sampleId }) => sampleId === 'd')).toMatchObject({
    isFitReliable: false,
    estimate: { endYear: 1515, confidence: 'low', ringError: { kind: 'missingRing' } },
  });
});

test('dates a group whose outermost timber has a missing ring beyond the others', () => {
  const widthsUm = buildMatchingWidths(master, 1440, 1570, 5).filter((_, index) => index !== 100);

  const { groups } = dateGenus([...timbers, buildTimber('d', 1570, { widthsUm })]);

  expect(listDates(groups[0]!)).toEqual([
    ['a', 1500, 'high'],
    ['b', 1510, 'high'],
    ['c', 1525, 'high'],
    ['d', 1570, 'low'],
  ]);
});

test('keeps a group without a date as floating, with its relative positions', () => {
  expect(dateGenus(timbers, { masters: [unrelatedMaster] }).groups).toMatchObject([
    {
      basis: 'floating',
      chronology: { firstYear: 1, lastYear: 105 },
      members: [{ relativeEndYear: 80 }, { relativeEndYear: 90 }, { relativeEndYear: 105 }],
    },
  ]);
});

test('does not date a group against an own master that contains a member', () => {
  const ownMaster = buildMaster({ origin: 'own', memberSampleIds: ['b'] });

  expect(dateGenus(timbers, { masters: [ownMaster] }).groups).toMatchObject([
    { basis: 'floating', matches: [] },
  ]);
});

describe('dated samples', () => {
  test.each(['high', 'low'] as const)('anchor their group with confidence %s', (confidence) => {
    const samples = anchorTimbers({ a: { endYear: 1500, confidence } });

    const { groups } = dateGenus(samples, { masters: [unrelatedMaster] });

    expect(groups[0]).toMatchObject({ basis: 'anchors', anchorSampleIds: ['a'], conflicts: [] });
    expect(listDates(groups[0]!)[2]).toEqual(['c', 1525, confidence]);
  });

  test('give no reliable date to a group that would end in the future', () => {
    const samples = anchorTimbers({ a: { endYear: 2020, confidence: 'high' } });

    const { groups } = dateGenus(samples, { masters: [unrelatedMaster] });

    expect(listDates(groups[0]!)[2]).toEqual(['c', 2045, 'low']);
  });

  test('conflict with a reliable library date, which loses its high confidence', () => {
    const samples = anchorTimbers({ a: { endYear: 1400, confidence: 'low' } });

    expect(dateGenus(samples).groups[0]).toMatchObject({
      estimate: { endYear: 1525, confidence: 'low', reason: 'competingYears' },
      conflicts: [{ sampleId: 'a', acceptedEndYear: 1400, proposedEndYear: 1500 }],
    });
  });

  test('conflict with each other when their years contradict their positions', () => {
    const samples = anchorTimbers({
      a: { endYear: 1500, confidence: 'high' },
      b: { endYear: 1511, confidence: 'low' },
    });

    expect(dateGenus(samples, { masters: [] }).groups[0]).toMatchObject({
      estimate: { endYear: 1525, confidence: 'low' },
      conflicts: [{ sampleId: 'b', acceptedEndYear: 1511, proposedEndYear: 1510 }],
    });
  });

  test('conflict with their own reliable estimate outside a group', () => {
    const sample = buildTimber('a', 1500, { acceptedDate: { endYear: 1400, confidence: 'low' } });

    expect(dateGenus([sample]).ungroupedSamples[0]!.conflict).toEqual({
      sampleId: 'a',
      acceptedEndYear: 1400,
      proposedEndYear: 1500,
    });
  });
});

test('gives a result that survives JSON', () => {
  const stranger = buildTimber('stranger', 1500, { widthsUm: buildWidths(80) });

  const result = runSiteDating([...timbers, stranger]);

  expect(JSON.parse(JSON.stringify(result))).toEqual(result);
});

test('reports progress that rises to its total', () => {
  const reports: Progress[] = [];

  runSiteDating(timbers, { monitor: { reportProgress: (progress) => reports.push(progress) } });

  const counts = reports.map((progress) => progress.completedCount);
  expect(counts).toEqual([...counts].sort((first, second) => first - second));
  expect(counts.at(-1)).toBe(reports[0]!.totalCount);
});

test('returns null when cancelled', () => {
  expect(runSiteDating(timbers, { monitor: { isCancelled: () => true } })).toBeNull();
});
