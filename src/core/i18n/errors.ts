import { type RuleCode, RuleError } from '@/domain/rule-error';

const ruleMessages: Record<RuleCode, string> = {
  recordNotFound: 'This record has been deleted.',
  duplicateSampleId: 'Sample ID already exists in this project.',
  tooFewRings: 'At least 30 rings are needed.',
  invalidWidths: 'Ring widths must be 0 or more, in at most 15,000 rings.',
  invalidSapwoodRingCount: 'A sample cannot have more sapwood rings than rings.',
  sampleFinalized: 'This sample is finalized. Reopen it to change it.',
  sampleNotDated: 'Accept a date before you finalize this sample.',
  sampleNotFinalized: 'This sample is not finalized.',
  sampleChanged: 'The sample changed during the analysis. Cross-date it again.',
  analysisOutdated: 'The rings were edited after this analysis. Cross-date the sample again.',
  masterChanged: 'A master has changed since the analysis. Cross-date the sample again.',
  siteDatingOutdated: 'The records have changed since this result. Date all samples again.',
  futureEndYear: 'An end year in the future cannot be accepted.',
};

export const errorStrings = {
  rules: ruleMessages,
  saveFailed: 'That could not be saved, and nothing was changed. Check free storage and try again.',
  invalidFields: 'Check the marked fields.',
  loadFailed: { title: 'This could not be loaded', message: 'Your records are unchanged.' },
  recordMissing: { title: 'Not found', message: 'This record has been deleted.' },
  routeMissing: {
    title: 'Page not found',
    message: 'This link does not lead anywhere in Latewood.',
    action: 'Go to Dashboard',
  },
  crash: { title: 'Something went wrong', message: 'Your saved records are unchanged.' },
  startFailed: {
    title: 'Latewood could not open your records',
    message: 'Nothing was deleted. Check that the device has free storage, then try again.',
  },
  newerDatabase: {
    title: 'Update Latewood',
    message:
      'Your records were saved by a newer version of Latewood. They are unchanged; install the latest version to open them.',
  },
};

export function describeError(error: unknown, defaultMessage: string): string {
  return error instanceof RuleError ? ruleMessages[error.code] : defaultMessage;
}
