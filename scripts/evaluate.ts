/**
 * npm run evaluate -- <cases.jsonl> [--no-location] [--predictions <output.jsonl>]
 *   [--masters <count>] [--rings <count>] [--species <name>]
 */
import { parseArgs } from 'node:util';

import { MIN_OVERLAP_YEARS } from '@/domain/crossdating/overlap';
import { getGenusKey } from '@/domain/masters/species';

import { readCases, writeJsonLines } from './evaluation/cases';
import { runCommand, parseCount } from './evaluation/command';
import { createSamplePredictor } from './evaluation/predict';
import { computeRates, formatRate } from './evaluation/scores';
import { readLibrary } from './library/read-library';

function evaluateCases(): void {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'no-location': { type: 'boolean', default: false },
      predictions: { type: 'string' },
      masters: { type: 'string' },
      rings: { type: 'string' },
      species: { type: 'string' },
    },
  });
  const [casesPath] = positionals;
  if (casesPath === undefined || positionals.length > 1) {
    throw new Error(`Expected the path of one cases file, got ${positionals.length} arguments`);
  }
  const ringCount = parseCount('--rings', options.rings, MIN_OVERLAP_YEARS);
  const masterCount = parseCount('--masters', options.masters, 1);
  const genusKey = options.species && getGenusKey(options.species);
  const cases = readCases(casesPath).filter(
    ({ species }) => !genusKey || getGenusKey(species) === genusKey,
  );

  const predictSample = createSamplePredictor(readLibrary(), {
    usesLocation: !options['no-location'],
    masterCount,
    currentYear: new Date().getFullYear(),
  });
  const predictions = cases.map((sampleCase) =>
    // The outer rings keep the end year.
    predictSample({
      ...sampleCase,
      widthsUm: sampleCase.widthsUm.slice(ringCount ? -ringCount : 0),
    }),
  );

  if (options.predictions) writeJsonLines(options.predictions, predictions);
  const rates = computeRates(
    cases.map((sampleCase, index) => ({ ...sampleCase, ...predictions[index]! })),
  );
  console.log([`${cases.length} cases`, ...rates.map(formatRate)].join('\n'));
}

runCommand(evaluateCases);
