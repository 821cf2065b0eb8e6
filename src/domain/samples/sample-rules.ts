import { RuleError } from '../rule-error';
import { computeDatedSpan } from '../years';
import { MAXIMUM_RING_COUNT, MINIMUM_RING_COUNT, type Sample } from './sample';

export function assertValidRings({
  widthsUm,
  sapwoodRingCount,
}: Pick<Sample, 'widthsUm' | 'sapwoodRingCount'>): void {
  const ringCount = widthsUm.length;
  if (ringCount < MINIMUM_RING_COUNT) {
    throw new RuleError('tooFewRings', `widthsUm has ${ringCount} values`);
  }
  if (ringCount > MAXIMUM_RING_COUNT) {
    throw new RuleError('invalidWidths', `widthsUm has ${ringCount} values`);
  }
  const invalidWidth = widthsUm.find((width) => !Number.isSafeInteger(width) || width < 0);
  if (invalidWidth !== undefined) {
    throw new RuleError('invalidWidths', `widthsUm contains ${invalidWidth}`);
  }
  if (sapwoodRingCount !== null && (sapwoodRingCount < 0 || sapwoodRingCount > ringCount)) {
    throw new RuleError('invalidSapwoodRingCount', `sapwoodRingCount is ${sapwoodRingCount}`);
  }
}

export function assertEditable(sample: Sample): void {
  if (sample.status === 'finalized') throw new RuleError('sampleFinalized', `id is ${sample.id}`);
}

export function areWidthsEqual(first: readonly number[], second: readonly number[]): boolean {
  return first.length === second.length && first.every((width, index) => width === second[index]);
}

/** A new analysis leaves the status and date of a dated sample alone. */
export function markAnalyzed(sample: Sample): Sample {
  assertEditable(sample);
  return sample.status === 'draft' ? { ...sample, status: 'analyzed' } : sample;
}

export function markDated(sample: Sample, endYear: number, analysisId: string): Sample {
  assertEditable(sample);
  return {
    ...sample,
    status: 'dated',
    datedStartYear: computeDatedSpan(endYear, sample.ringCount).startYear,
    datedEndYear: endYear,
    acceptedAnalysisId: analysisId,
  };
}

export function markFinalized(sample: Sample): Sample {
  if (sample.status !== 'dated') {
    throw new RuleError('sampleNotDated', `status is ${sample.status}`);
  }
  return { ...sample, status: 'finalized' };
}

export function markReopened(sample: Sample): Sample {
  if (sample.status !== 'finalized') {
    throw new RuleError('sampleNotFinalized', `status is ${sample.status}`);
  }
  return { ...sample, status: 'dated' };
}

export type RingChanges = Pick<Sample, 'widthsUm' | 'barkEdge' | 'sapwoodRingCount'>;

/** New widths invalidate the date, so the sample returns to draft. */
export function replaceRings(sample: Sample, changes: RingChanges): Sample {
  assertEditable(sample);
  assertValidRings(changes);
  return {
    ...sample,
    ...changes,
    ringCount: changes.widthsUm.length,
    status: 'draft',
    datedStartYear: null,
    datedEndYear: null,
    acceptedAnalysisId: null,
  };
}
