import { computeSignalShare, convertToIndices } from '@/domain/chronology/build-chronologies';
import { computeMean } from '@/domain/chronology/means';
import { findRuns } from '@/domain/chronology/standardize';
import type { Chronology } from '@/domain/chronology/types';
import { computePositionStatistics } from '@/domain/crossdating/position-statistics';

import type { SiteMaster } from './site-masters';

function coversYear({ record }: SiteMaster, year: number): boolean {
  return year >= record.firstYear && year <= record.lastYear;
}

/**
 * Weights each site by the share of signal that its trees give in that year, so that neither a
 * single tree nor a site of hundreds dominates. Thinly replicated years are scaled down.
 */
function averageYear(
  members: SiteMaster[],
  year: number,
): { deviation: number; treeCount: number } {
  let weightedSum = 0;
  let weightSum = 0;
  let treeCount = 0;
  for (const { record, standardized } of members.filter((member) => coversYear(member, year))) {
    const index = year - record.firstYear;
    const signalShare = computeSignalShare(record.sampleDepth[index]!);
    // The site's indices already carry one factor of the square root.
    weightedSum += Math.sqrt(signalShare) * standardized.deviations[index]!;
    weightSum += signalShare;
    treeCount += record.sampleDepth[index]!;
  }
  const deviation = (weightedSum / weightSum) * Math.sqrt(computeSignalShare(weightSum));
  return { deviation, treeCount };
}

/** The mean of the members, one chronology for each unbroken span, with the members in it. */
export function averageSiteMasters(
  members: SiteMaster[],
): { chronology: Chronology; members: SiteMaster[] }[] {
  const originYear = Math.min(...members.map(({ record }) => record.firstYear));
  const finalYear = Math.max(...members.map(({ record }) => record.lastYear));
  const runs = findRuns(finalYear - originYear + 1, (index) =>
    members.some((member) => coversYear(member, originYear + index)),
  );
  return runs.map(({ start, end }) => {
    const firstYear = originYear + start;
    const lastYear = originYear + end - 1;
    const spanMembers = members.filter(
      ({ record }) => record.firstYear >= firstYear && record.lastYear <= lastYear,
    );
    const sensitivity = computeMean(spanMembers.map((member) => member.standardized.sensitivity));
    const years = Array.from({ length: end - start }, (_, index) =>
      averageYear(spanMembers, firstYear + index),
    );
    const chronology = {
      firstYear,
      lastYear,
      indices: convertToIndices(years.map(({ deviation }) => deviation * sensitivity)),
      sampleDepth: years.map(({ treeCount }) => treeCount),
      treeCount: spanMembers.reduce((sum, member) => sum + member.record.treeCount, 0),
    };
    return { chronology, members: spanMembers };
  });
}

/**
 * Returns a function that gives the Baillie-Pilcher t of master, shifted by shiftYears, on the best
 * span of the mean of others; null when no span overlaps it enough.
 */
export function createShiftScorer(
  { record }: SiteMaster,
  others: SiteMaster[],
): (shiftYears: number) => number | null {
  const spans = averageSiteMasters(others);
  return (shiftYears) => {
    const tValues = spans.flatMap(
      ({ chronology }) =>
        computePositionStatistics(record.indices, chronology, record.lastYear + shiftYears)?.t ??
        [],
    );
    return tValues.length === 0 ? null : Math.max(...tValues);
  };
}
