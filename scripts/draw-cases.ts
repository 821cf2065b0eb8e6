/**
 * npm run draw-cases -- <itrdb-directory> <output.jsonl>
 *   [--set dating|historic|ring-errors|groups|mixed-groups|foreign-groups]
 *   [--sites <count>] [--seed <integer>]
 */
import { parseArgs } from 'node:util';

import { writeJsonLines } from './evaluation/cases';
import { parseCount, runCommand } from './evaluation/command';
import { CASE_SETS, drawCases } from './evaluation/draw-cases';
import { readSites, readSiteSeries, withMeasurementDirectory } from './library/read-itrdb';

const DEFAULT_SITE_COUNT = 400;
const DEFAULT_SEED = 1;

function writeDrawnCases(): void {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      set: { type: 'string', default: 'dating' },
      sites: { type: 'string' },
      seed: { type: 'string' },
    },
  });
  const [itrdbDirectory, outputPath] = positionals;
  if (itrdbDirectory === undefined || outputPath === undefined) {
    throw new Error(
      `Expected an ITRDB directory and an output path, got ${positionals.length} arguments`,
    );
  }
  const caseSet = CASE_SETS.find((name) => name === options.set);
  if (caseSet === undefined) {
    throw new RangeError(`--set must be one of ${CASE_SETS.join(', ')}, got ${options.set}`);
  }
  const siteCount = parseCount('--sites', options.sites, 1) ?? DEFAULT_SITE_COUNT;
  const seed = parseCount('--seed', options.seed, 0) ?? DEFAULT_SEED;

  const cases = withMeasurementDirectory(itrdbDirectory, (measurementDirectory) =>
    drawCases(readSites(itrdbDirectory), {
      caseSet,
      siteCount,
      seed,
      readSeries: (site) => readSiteSeries(measurementDirectory, site),
    }),
  );
  writeJsonLines(outputPath, cases);
  console.log(`Wrote ${cases.length} cases to ${outputPath}`);
}

runCommand(writeDrawnCases);
