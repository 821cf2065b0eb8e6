import type { DatedSeries } from '@/domain/chronology/types';

import type { GroupCase, SampleCase } from './cases';
import { drawTimbers } from './draw-timbers';
import { addRingError, drawWindow, type Window } from './draw-window';
import { createDrawIndex, shuffleItems } from './random';
import type { Site } from '../library/read-itrdb';

export const CASE_SETS = [
  'dating',
  'historic',
  'ring-errors',
  'groups',
  'mixed-groups',
  'foreign-groups',
] as const;
type CaseSet = (typeof CASE_SETS)[number];

const RING_COUNTS = {
  dating: [50, 80, 120, 200],
  historic: [60, 90, 130],
  'ring-errors': [120, 200],
};

/** The count of dated timbers in a group, beside its negative control. */
const GROUP_TIMBER_COUNT = 7;

/** A mixed group has two phases of up to this many timbers, and up to this many controls. */
const MAX_PHASE_TIMBER_COUNT = 6;
const MAX_CONTROL_COUNT = 3;

const LAST_HISTORIC_YEAR = 1649;

/** A genus with fewer sites in its region has no usable default selection. */
const MIN_GENUS_SITE_COUNT = 20;

/** Of five negative controls, this many come from another continent; the others are reversed. */
const FOREIGN_CONTROLS_IN_FIVE = 2;

type DrawOptions = {
  caseSet: CaseSet;
  siteCount: number;
  seed: number;
  readSeries: (site: Site) => DatedSeries[];
};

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

  /** Empty when every site is in the region of site. */
  function drawForeignSeries(site: Site): DatedSeries[] {
    const foreignSites = sites.filter(({ region }) => region !== site.region);
    return foreignSites.length > 0 ? readSeries(foreignSites[drawIndex(foreignSites.length)]!) : [];
  }

  function drawControl(site: Site, { widthsUm }: Window): Window {
    const foreignSeries = drawIndex(5) < FOREIGN_CONTROLS_IN_FIVE ? drawForeignSeries(site) : [];
    const foreignWindow = drawWindow(foreignSeries, widthsUm.length, Infinity, drawIndex);
    return { widthsUm: foreignWindow?.widthsUm ?? widthsUm.toReversed(), expectedEndYear: null };
  }

  function drawGroup(site: Site, seriesList: DatedSeries[]): Window[] {
    const [first, ...others] = drawTimbers(seriesList, GROUP_TIMBER_COUNT + 1, drawIndex) ?? [];
    return first === undefined ? [] : [drawControl(site, first), ...others];
  }

  /** Two building phases of different trees, one timber with a ring error, and several controls. */
  function drawMixedGroup(site: Site, seriesList: DatedSeries[]): Window[] {
    const treeIds = [...new Set(seriesList.map(({ treeId }) => treeId))];
    const timbers = [0, 1].flatMap((phaseIndex) => {
      const phaseSeries = seriesList.filter(
        ({ treeId }) => treeIds.indexOf(treeId) % 2 === phaseIndex,
      );
      return drawTimbers(phaseSeries, 1 + drawIndex(MAX_PHASE_TIMBER_COUNT), drawIndex) ?? [];
    });
    const [first, ...others] = timbers;
    if (first === undefined) return [];
    const controls = timbers
      .slice(0, 1 + drawIndex(MAX_CONTROL_COUNT))
      .map((timber) => drawControl(site, timber));
    return [addRingError(first, drawIndex), ...others, ...controls];
  }

  /** Timbers that match each other but have no date in the region of site. */
  function drawForeignGroup(site: Site): Window[] {
    const timbers = drawTimbers(drawForeignSeries(site), GROUP_TIMBER_COUNT, drawIndex) ?? [];
    return timbers.map(({ widthsUm }) => ({ widthsUm, expectedEndYear: null }));
  }

  /** No case when the site has too few trees. */
  function createGroupCases(samples: Window[]): { samples: Window[] }[] {
    return samples.length > 0 ? [{ samples: shuffleItems(samples, drawIndex) }] : [];
  }

  function drawSiteCases(site: Site): (Window | { samples: Window[] })[] {
    if (caseSet === 'foreign-groups') return createGroupCases(drawForeignGroup(site));
    const seriesList = readSeries(site);
    if (caseSet === 'groups') return createGroupCases(drawGroup(site, seriesList));
    if (caseSet === 'mixed-groups') return createGroupCases(drawMixedGroup(site, seriesList));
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
