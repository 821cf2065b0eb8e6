import { prepareMaster } from '@/domain/crossdating/prepare-master';
import type { ReferenceMaster } from '@/domain/crossdating/types';

import { createWidths, getClimate } from './series';

export const VIENNA = { lat: 48.2, lon: 16.4 };

export function createMaster(number: number, overrides: Partial<ReferenceMaster> = {}) {
  return prepareMaster({
    id: `site-${number}`,
    version: 1,
    scientificName: 'Quercus robur',
    chronologyType: 'site',
    firstYear: 1301,
    indices: new Float64Array(createWidths(getClimate(1301, 1800), 0.6, 100 + number)),
    sampleDepth: null,
    treeCount: 20,
    lat: VIENNA.lat + number,
    lon: VIENNA.lon,
    siteCodes: [`SITE${number}`],
    ...overrides,
  });
}
