import type { AnalysisRun } from './analysis';

export type NextStepKind = 'addCoordinates' | 'measureMoreRings' | 'dateTogether' | 'changeMasters';

/** Below this count, the length of the series is a likely reason for a failure to date it. */
const SHORT_SERIES_RING_COUNT = 120;

/** A series without variation has no correlation with any master. */
export function hasConstantWidths(widthsUm: readonly number[]): boolean {
  return widthsUm.every((width) => width === widthsUm[0]);
}

/** What could turn the run's estimate into a reliable date. A ring error is corrected first. */
export function listNextSteps(
  run: Pick<AnalysisRun, 'estimate' | 'widthsUm' | 'method' | 'outdated'>,
  hasLocation: boolean,
): NextStepKind[] {
  const { estimate, widthsUm } = run;
  if (run.outdated || estimate.confidence === 'high' || estimate.ringError) return [];
  if (hasConstantWidths(widthsUm)) return [];
  if (estimate.reason === 'noOverlap') return ['changeMasters'];

  const steps: NextStepKind[] = [];
  if (!hasLocation) steps.push('addCoordinates');
  if (widthsUm.length < SHORT_SERIES_RING_COUNT) steps.push('measureMoreRings');
  if (run.method === 'singleSample') steps.push('dateTogether');
  return steps.length > 1 ? steps : [...steps, 'changeMasters'];
}
