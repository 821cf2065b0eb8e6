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
import { createGroupPredictor } from './evaluation/predict-group';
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

  const library = readLibrary();
  const predictionOptions = {
    usesLocation: !options['no-location'],
    masterCount,
    currentYear: new Date().getFullYear(),
  };
  const predictSample = createSamplePredictor(library, predictionOptions);
  const predictGroup = createGroupPredictor(library, predictionOptions);
  // The outer rings keep the end year.
  const shortenSample = <T extends { widthsUm: number[] }>(sample: T): T => ({
    ...sample,
    widthsUm: sample.widthsUm.slice(ringCount ? -ringCount : 0),
  });
  const results = cases.map((entry) => {
    if ('samples' in entry) {
      const prediction = predictGroup({ ...entry, samples: entry.samples.map(shortenSample) });
      const outcomes = entry.samples.map((sample, index) => ({
        ...sample,
        ...prediction.samples[index]!,
      }));
      return { prediction, outcomes };
    }
    const prediction = predictSample(shortenSample(entry));
    return { prediction, outcomes: [{ ...entry, ...prediction }] };
  });

  if (options.predictions)
    writeJsonLines(
      options.predictions,
      results.map(({ prediction }) => prediction),
    );
  const rates = computeRates(results.flatMap(({ outcomes }) => outcomes));
  console.log([`${cases.length} cases`, ...rates.map(formatRate)].join('\n'));
}

runCommand(evaluateCases);
