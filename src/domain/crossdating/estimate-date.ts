'worklet';

import { computeCorrelation } from './correlation';
import { computeDistanceKm, getCoordinates } from './distance';
import { computeOverlap, MIN_OVERLAP_YEARS } from './overlap';
import type { PreparedMaster } from './prepare-master';
import type { CrossDatingRequest, ProgressMonitor, ScoredEstimate } from './types';
import { whitenSeries } from './whitening';

const HIGH_CONFIDENCE_SCORE = 2.5;
const LOW_CONFIDENCE_SCORE = -0.5;

function computeRatio(
  signal: Float64Array,
  master: PreparedMaster,
  endYear: number,
): number | null {
  const overlap = computeOverlap(signal.length, master, endYear);
  if (overlap.yearCount < MIN_OVERLAP_YEARS) return null;
  const r = computeCorrelation(signal, master.signal, overlap);
  if (r === null) return null;
  if (r <= 0) return 0;
  const z = Math.atanh(r);
  const nullVariance = 1.1 / (overlap.yearCount - 3);
  const matchVariance = nullVariance + 0.17 ** 2;
  const exponent = (z * z) / nullVariance / 2 - (z - 0.3) ** 2 / matchVariance / 2;
  return Math.sqrt(nullVariance / matchVariance) * Math.exp(Math.min(exponent, 600));
}

/** The date estimate of one sample over all masters; null when the monitor cancels. */
export function estimateDate(
  request: CrossDatingRequest,
  masters: readonly PreparedMaster[],
  monitor: ProgressMonitor,
): ScoredEstimate | null {
  const signal = whitenSeries(request.widthsUm);
  const firstEndYear = Math.min(request.currentYear, ...masters.map((master) => master.firstYear));
  const ratios = new Float64Array(request.currentYear - firstEndYear + 1);
  const weights = new Float64Array(ratios.length);
  for (const [index, master] of masters.entries()) {
    if (monitor.isCancelled()) return null;
    const site = getCoordinates(master);
    const weight =
      site && request.location
        ? Math.exp(-computeDistanceKm(site, request.location) / 150) + 0.003
        : 1;
    const lastYear = Math.min(
      request.currentYear,
      master.firstYear + master.signal.length + signal.length,
    );
    for (let year = master.firstYear; year <= lastYear; year++) {
      const ratio = computeRatio(signal, master, year);
      if (ratio === null) continue;
      ratios[year - firstEndYear]! += weight * ratio;
      weights[year - firstEndYear]! += weight;
    }
    monitor.reportProgress({
      completedCount: index + 1,
      totalCount: masters.length,
      masterId: master.id,
    });
  }
  const logRatios = ratios.map((ratio, index) =>
    ratio > 0 ? Math.log(ratio / weights[index]!) : -Infinity,
  );
  const order = Array.from(logRatios.keys())
    .filter((index) => logRatios[index]! > -Infinity)
    .sort((a, b) => logRatios[b]! - logRatios[a]!);
  const rest = order.slice(1).reduce((sum, index) => sum + Math.exp(logRatios[index]!), 500);
  const score = order.length === 0 ? -Infinity : logRatios[order[0]!]! - Math.log(rest);
  const endYear = firstEndYear + (order[0] ?? 0);
  const ranked = masters
    .map((master) => ({ id: master.id, ratio: computeRatio(signal, master, endYear) ?? -1 }))
    .sort((a, b) => b.ratio - a.ratio);
  const isDated = score >= LOW_CONFIDENCE_SCORE;
  const isHigh = score >= HIGH_CONFIDENCE_SCORE;
  return {
    estimate: {
      endYear: isDated ? endYear : null,
      confidence: isHigh ? 'high' : isDated ? 'low' : 'none',
      reason: isHigh ? 'clearMatch' : order.length === 0 ? 'noOverlap' : 'weakEvidence',
      supportingMasterIds: isDated
        ? ranked
            .filter(({ ratio }) => ratio > 10)
            .slice(0, 25)
            .map(({ id }) => id)
        : [],
      alternativeEndYears: [],
      ringError: null,
    },
    score,
    evidence: { firstEndYear, logRatios },
    rankedMasterIds: ranked.map(({ id }) => id),
  };
}
