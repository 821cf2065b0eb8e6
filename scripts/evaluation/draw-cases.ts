import type { DatedSeries } from '@/domain/chronology/types';

import type { GroupCase, SampleCase } from './cases';
import { drawTimbers } from './draw-timbers';
import { createDrawIndex, type DrawIndex, shuffleItems } from './random';
import type { Site } from '../library/read-itrdb';

export const CASE_SETS = ['dating', 'historic', 'ring-errors', 'groups'] as const;
type CaseSet = (typeof CASE_SETS)[number];

const RING_COUNTS: Record<Exclude<CaseSet, 'groups'>, number[]> = {
  dating: [50, 80, 120, 200],
  historic: [60, 90, 130],
  'ring-errors': [120, 200],
};

/** Seven timbers and one negative control. */
const GROUP_SAMPLE_COUNT = 8;

const LAST_HISTORIC_YEAR = 1649;

/** A genus with fewer sites in its region has no usable default selection. */
const MIN_GENUS_SITE_COUNT = 20;

/** Of five negative controls, this many come from another continent; the others are reversed. */
const FOREIGN_CONTROLS_IN_FIVE = 2;

/** An error is made at least this far from the ends, in the most extreme of a few drawn rings. */
const ERROR_MARGIN_RINGS = 20;
const ERROR_CANDIDATE_COUNT = 5;

type Window = Pick<SampleCase, 'widthsUm' | 'expectedEndYear' | 'expectedRingError'>;

type DrawOptions = {
  caseSet: CaseSet;
  siteCount: number;
  seed: number;
  readSeries: (site: Site) => DatedSeries[];
};

/** Null when no series has ringCount rings up to lastYear, or the drawn window has a gap. */
function drawWindow(
  seriesList: DatedSeries[],
  ringCount: number,
  lastYear: number,
  drawIndex: DrawIndex,
): Window | null {
  const candidates = seriesList
    .map(({ firstYear, values }) => ({
      firstYear,
      values: values.slice(0, Math.max(0, lastYear + 1 - firstYear)),
    }))
    .filter(({ values }) => values.length >= ringCount);
  if (candidates.length === 0) return null;
  const { firstYear, values } = candidates[drawIndex(candidates.length)]!;
  const start = drawIndex(values.length - ringCount + 1);
  const widthsUm = values.slice(start, start + ringCount).filter((value) => value !== null);
  if (widthsUm.length < ringCount) return null;
  return { widthsUm, expectedEndYear: firstYear + start + ringCount - 1 };
}

/** Removes a narrow ring or splits a wide one. */
function addRingError(window: Window, drawIndex: DrawIndex): Window {
  const widthsUm = [...window.widthsUm];
  const indicesByWidth = Array.from(
    { length: ERROR_CANDIDATE_COUNT },
    () => ERROR_MARGIN_RINGS + drawIndex(widthsUm.length - 2 * ERROR_MARGIN_RINGS),
  ).sort((first, second) => widthsUm[first]! - widthsUm[second]!);
  const kind = drawIndex(2) === 0 ? 'missingRing' : 'falseRing';
  const ringIndex = indicesByWidth.at(kind === 'missingRing' ? 0 : -1)!;
  const width = widthsUm[ringIndex]!;
  const innerWidth = Math.round((width * (30 + drawIndex(41))) / 100);
  widthsUm.splice(ringIndex, 1, ...(kind === 'falseRing' ? [innerWidth, width - innerWidth] : []));
  return { ...window, widthsUm, expectedRingError: { kind, ringIndex } };
}

function listEligibleSites(sites: Site[], caseSet: CaseSet): Site[] {
  const groups = Map.groupBy(sites, ({ region, genus }) => `${region} ${genus}`);
  return [...groups.values()]
    .filter((group) => group.length >= MIN_GENUS_SITE_COUNT)
    .flat()
    .filter((site) => caseSet !== 'historic' || site.region === 'EU');
}

/** Tuning cases from the library's own sites, each leaving its site out. The seed fixes the draw. */
export function drawCases(sites: Site[], options: DrawOptions): (SampleCase | GroupCase)[] {
  const { caseSet, readSeries } = options;
  const drawIndex = createDrawIndex(options.seed);
  const lastYear = caseSet === 'historic' ? LAST_HISTORIC_YEAR : Infinity;

  function drawControl(site: Site, { widthsUm }: Window): Window {
    const foreignSites = sites.filter(({ region }) => region !== site.region);
    const isForeign = foreignSites.length > 0 && drawIndex(5) < FOREIGN_CONTROLS_IN_FIVE;
    const foreignSeries = isForeign
      ? readSeries(foreignSites[drawIndex(foreignSites.length)]!)
      : [];
    const foreignWindow = drawWindow(foreignSeries, widthsUm.length, Infinity, drawIndex);
    return { widthsUm: foreignWindow?.widthsUm ?? widthsUm.toReversed(), expectedEndYear: null };
  }

  function drawGroup(site: Site, seriesList: DatedSeries[]): { samples: Window[] }[] {
    const [first, ...others] = drawTimbers(seriesList, GROUP_SAMPLE_COUNT, drawIndex) ?? [];
    if (first === undefined) return [];
    return [{ samples: shuffleItems([drawControl(site, first), ...others], drawIndex) }];
  }

  function drawSiteCases(site: Site): (Window | { samples: Window[] })[] {
    const seriesList = readSeries(site);
    if (caseSet === 'groups') return drawGroup(site, seriesList);
    return RING_COUNTS[caseSet].flatMap((ringCount) => {
      const window = drawWindow(seriesList, ringCount, lastYear, drawIndex);
      if (window === null) return [];
      return caseSet === 'ring-errors'
        ? addRingError(window, drawIndex)
        : [window, drawControl(site, window)];
    });
  }

  return shuffleItems(listEligibleSites(sites, caseSet), drawIndex)
    .slice(0, options.siteCount)
    .flatMap((site) =>
      drawSiteCases(site).map((caseFields) => ({
        region: site.region,
        species: site.species,
        lat: site.latitude,
        lon: site.longitude,
        excludedSiteCode: site.code,
        ...caseFields,
      })),
    )
    .map((fields, id) => ({ id, ...fields }));
}
