import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as v from 'valibot';

import { inferTreeIds } from '@/domain/chronology/tree-ids';
import type { DatedSeries } from '@/domain/chronology/types';
import { parseSeriesFile } from '@/domain/formats/read-series-file';
import { runToCompletion } from '@/domain/incremental';
import { REGIONS } from '@/domain/region';

import { markPaddingAsGaps } from './padding';
import { readCsv } from './read-csv';

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const numberSchema = v.pipe(textSchema, v.toNumber());

const siteSchema = v.object({
  code: textSchema,
  file: textSchema,
  region: v.picklist(REGIONS),
  site_name: v.pipe(
    textSchema,
    v.transform((name) => name.replace(/\s+/g, ' ')),
  ),
  genus: textSchema,
  species: textSchema,
  latitude: numberSchema,
  longitude: numberSchema,
  investigators: textSchema,
  doi: textSchema,
});

/** A row of sites.csv. */
export type Site = v.InferOutput<typeof siteSchema>;

export function readSites(itrdbDirectory: string): Site[] {
  return readCsv(path.join(itrdbDirectory, 'sites.csv'), siteSchema);
}

/** Calls action with the directory of the Tucson files, unpacked first if they are archived. */
export function withMeasurementDirectory<T>(
  itrdbDirectory: string,
  action: (measurementDirectory: string) => T,
): T {
  const archiveNames = readdirSync(itrdbDirectory).filter((name) => name.endsWith('.tar.xz'));
  if (archiveNames.length === 0) return action(itrdbDirectory);

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'latewood-itrdb-'));
  try {
    for (const name of archiveNames) {
      execFileSync('tar', ['-xJf', path.join(itrdbDirectory, name), '-C', temporaryDirectory]);
    }
    return action(temporaryDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** The readable series of a site. A series that the parser rejects is omitted. */
export function readSiteSeries(measurementDirectory: string, site: Site): DatedSeries[] {
  const bytes = readFileSync(path.join(measurementDirectory, site.file));
  const { series } = runToCompletion(parseSeriesFile(bytes, site.file));
  const treeIds = inferTreeIds(series.map(({ id, lineNumber }) => id ?? String(lineNumber)));
  return series.flatMap(({ firstYear, values }, index) =>
    firstYear === null
      ? []
      : { treeId: treeIds[index]!, firstYear, values: markPaddingAsGaps(values) },
  );
}
