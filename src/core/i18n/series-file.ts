import type { ParseError, ParseWarning } from '@/domain/formats/problems';

import { formatCount, formatInteger } from './format';
import { describeParseProblem } from './formats';

export const seriesFileStrings = {
  chooseFile: 'Choose file',
  pasteHeading: 'Or paste the text',
  paste: 'Paste',
  textLabel: 'Series text',
  textPlaceholder: 'year_index,width\n1,1.04\n2,0.94',
  previewText: 'Preview text',
  pastedText: 'Pasted text',
  replace: 'Replace',
  keepFile: 'Back to the preview',
  readFailed: 'That could not be read. Copy the file to this device and try again.',
  notRead: (name: string): string => `${name} could not be read`,
  seriesCount: (readCount: number, failedCount: number): string =>
    failedCount === 0
      ? `${formatInteger(readCount)} series read`
      : `${formatInteger(readCount)} series read, ${formatCount(failedCount, 'error')}`,
  errorsTitle: (count: number): string => `${formatCount(count, 'error')}: left out of the import`,
  warningsTitle: (count: number): string => `${formatCount(count, 'note')} to check`,
  showMore: (count: number): string => `Show ${formatInteger(count)} more`,
  showFewer: 'Show fewer',
  /** "Line 31, GD-17: “1x4” is not a number. …" */
  problem: (problem: ParseError | ParseWarning): string => {
    const line = problem.lineNumber === null ? null : `Line ${problem.lineNumber}`;
    const location = [line, problem.seriesId].filter(Boolean).join(', ');
    return `${location && `${location}: `}${describeParseProblem(problem)}`;
  },
};
