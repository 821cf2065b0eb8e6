export type RuleCode =
  | 'recordNotFound'
  | 'duplicateSampleId'
  | 'tooFewRings'
  | 'invalidWidths'
  | 'invalidSapwoodRingCount'
  | 'sampleFinalized'
  | 'sampleNotDated'
  | 'sampleNotFinalized'
  | 'sampleChanged'
  | 'analysisOutdated'
  | 'masterChanged'
  | 'siteDatingOutdated'
  | 'futureEndYear';

/** A change that the record rules refuse. Thrown inside a transaction, it rolls that back. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
    this.name = 'RuleError';
  }
}
