import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { describeParseProblem } from '@/core/i18n/formats';
import { MAXIMUM_FILE_SIZE_BYTES } from '@/domain/formats/limits';
import { parseSeriesFile } from '@/domain/formats/read-series-file';
import type { ParseResult } from '@/domain/formats/types';
import { convertToMicrometres } from '@/domain/formats/widths';
import { runToCompletion } from '@/domain/incremental';
import { WIDTH_UNITS, type WidthUnit } from '@/domain/units';

const USAGE = `Usage: npm run --silent inspect-file -- <file> [--unit ${WIDTH_UNITS.join('|')}]`;

type Report = {
  format: ParseResult['format'];
  series: { id: string | null; widthsUm: (number | null)[] }[];
  errors: { lineNumber: number | null; code: string }[];
};

function parseArguments(): { filePath: string; unit: WidthUnit | null } {
  const { values, positionals } = parseArgs({
    options: { unit: { type: 'string' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);
  // Keyboards give "um" or the Greek letter mu for the micro sign.
  const unitName = values.unit?.replace(/^[uμ]m$/, 'µm');
  const unit = WIDTH_UNITS.find((name) => name === unitName) ?? null;
  if (unitName !== undefined && unit === null) {
    throw new Error(`--unit must be one of ${WIDTH_UNITS.join(', ')}, got ${unitName}`);
  }
  // npm runs scripts in the project root, and INIT_CWD is where the user typed the command.
  return { filePath: resolve(process.env.INIT_CWD ?? '.', filePath), unit };
}

/** fallbackUnit applies to the series whose file states no unit. Messages go to standard error. */
function inspectFile(filePath: string, fallbackUnit: WidthUnit | null): Report {
  if (statSync(filePath).size > MAXIMUM_FILE_SIZE_BYTES) {
    return { format: null, series: [], errors: [{ lineNumber: null, code: 'fileTooLarge' }] };
  }
  const result = runToCompletion(parseSeriesFile(readFileSync(filePath), basename(filePath)));
  for (const problem of [...result.errors, ...result.warnings]) {
    const location = [problem.lineNumber && `Line ${problem.lineNumber}`, problem.seriesId];
    console.error([...location, describeParseProblem(problem)].filter(Boolean).join(': '));
  }

  const errors: Report['errors'] = result.errors.map(({ lineNumber, code }) => ({
    lineNumber,
    code,
  }));
  const series: Report['series'] = [];
  for (const { id, lineNumber, values, unit: statedUnit } of result.series) {
    // The indices of a .crn file have no unit and are printed as written.
    const unit = result.format === 'crn' ? 'µm' : (statedUnit ?? fallbackUnit);
    if (unit) series.push({ id, widthsUm: convertToMicrometres(values, unit) });
    else errors.push({ lineNumber, code: 'unitRequired' });
  }
  if (series.length < result.series.length) console.error('The file states no unit. Pass --unit.');
  return { format: result.format, series, errors };
}

try {
  const { filePath, unit } = parseArguments();
  console.log(JSON.stringify(inspectFile(filePath, unit)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
