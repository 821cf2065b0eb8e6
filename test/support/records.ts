import type { Master } from '@/domain/masters/master';
import type { ProjectFields } from '@/domain/projects/project';
import type { NewSample } from '@/domain/samples/sample';

import { generateNoise } from '../../scripts/seeded-noise';

/** The literal expectations of the tests depend on this value. */
const NOISE_STATE_OFFSET = 12_345;

/** A synthetic oak master for 1100–1985. Masters with one `seed` share their values. */
export function buildMaster({ seed = 1, ...overrides }: Partial<Master> & { seed?: number } = {}) {
  const { firstYear = 1100, lastYear = 1985 } = overrides;
  const noise = generateNoise(lastYear - firstYear + 1, seed, NOISE_STATE_OFFSET);
  return {
    id: 'eu-oak-upper-danube',
    name: 'Upper Danube oak',
    species: 'Quercus',
    scientificName: null,
    region: 'EU',
    chronologyType: 'regional',
    firstYear,
    lastYear,
    treeCount: 42,
    lat: null,
    lon: null,
    version: 1,
    retired: false,
    origin: 'library',
    sourceText: 'Synthetic test chronology',
    indices: Float64Array.from(noise, (value) => Math.round(100 * Math.exp(0.7 * value))),
    sampleDepth: null,
    siteCodes: [],
    memberSampleIds: [],
    ...overrides,
  } satisfies Master as Master;
}

/** Widths that match no master. */
export function buildWidths(ringCount: number, seed = 99) {
  return generateNoise(ringCount, seed, NOISE_STATE_OFFSET).map((value) =>
    Math.round(1200 * Math.exp(0.7 * value)),
  );
}

/** The master's values for a span, plus noise. */
export function buildMatchingWidths(master: Master, startYear: number, endYear: number, seed = 7) {
  return generateNoise(endYear - startYear + 1, seed, NOISE_STATE_OFFSET).map((value, index) =>
    Math.round(12 * master.indices[startYear - master.firstYear + index]! * Math.exp(0.5 * value)),
  );
}

export function buildProjectFields(overrides: Partial<ProjectFields> = {}): ProjectFields {
  return {
    name: 'Granary roof',
    siteName: 'Gdańsk granary',
    region: 'EU',
    lat: null,
    lon: null,
    notes: '',
    sapwoodModelId: null,
    ...overrides,
  };
}

/** By default, 140 rings that match buildMaster() for 1450–1589. */
export function buildNewSample(overrides: Partial<NewSample> = {}): NewSample {
  return {
    sampleId: 'S-01',
    species: 'Quercus',
    siteName: 'Gdańsk granary',
    unitSource: 'µm',
    widthsUm: buildMatchingWidths(buildMaster(), 1450, 1589),
    pith: false,
    barkEdge: false,
    sapwoodRingCount: null,
    ...overrides,
  };
}
