'worklet';

import type { SiteGroup, SiteSample, TMatrix, UngroupedSample } from './types';
import { computeBailliePilcherIndices, getPairCount } from '../crossdating/baillie-pilcher';
import { computeCorrelation, computeTValue } from '../crossdating/correlation';
import { computeOverlap, MIN_OVERLAP_YEARS } from '../crossdating/overlap';

/** Two positions are comparable when they are on the same scale: the calendar or one group. */
type Position = { sampleId: string; scale: 'calendar' | SiteGroup | null; endYear: number };

type IndexedSample = Position & { widthsUm: number[]; indices: Float64Array };

function getMemberPositions(group: SiteGroup): Position[] {
  return group.members.map(({ sampleId, relativeEndYear }) => ({
    sampleId,
    scale: group.basis === 'floating' ? group : 'calendar',
    endYear: group.chronology.firstYear + relativeEndYear - 1,
  }));
}

function getUngroupedPosition({ sampleId, estimate, acceptedEndYear }: UngroupedSample): Position {
  const endYear = acceptedEndYear ?? (estimate.confidence === 'high' ? estimate.endYear : null);
  return { sampleId, scale: endYear === null ? null : 'calendar', endYear: endYear ?? 0 };
}

function computePairT(first: IndexedSample, second: IndexedSample): number | null {
  if (first.scale === null || first.scale !== second.scale) return null;
  const reference = {
    firstYear: second.endYear - second.widthsUm.length + 1,
    indices: second.widthsUm,
  };
  const overlap = computeOverlap(first.widthsUm.length, reference, first.endYear);
  if (overlap.yearCount < MIN_OVERLAP_YEARS) return null;
  const pairCount = getPairCount(overlap.yearCount);
  const r = computeCorrelation(first.indices, second.indices, { ...overlap, yearCount: pairCount });
  return r === null ? null : computeTValue(r, pairCount);
}

export function computeTMatrix(
  samples: readonly SiteSample[],
  groups: readonly SiteGroup[],
  ungroupedSamples: readonly UngroupedSample[],
): TMatrix {
  const rows = [
    ...groups.flatMap((group) => getMemberPositions(group)),
    ...ungroupedSamples.map((sample) => getUngroupedPosition(sample)),
  ].map((position) => {
    const { widthsUm } = samples.find((sample) => sample.id === position.sampleId)!;
    return { ...position, widthsUm, indices: computeBailliePilcherIndices(widthsUm) };
  });
  const tValues = rows.map(() => rows.map((): number | null => null));
  for (let row = 0; row < rows.length; row++) {
    for (let column = 0; column < row; column++) {
      const t = computePairT(rows[row]!, rows[column]!);
      tValues[row]![column] = t;
      tValues[column]![row] = t;
    }
  }
  return { sampleIds: rows.map((row) => row.sampleId), tValues };
}
