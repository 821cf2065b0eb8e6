import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { parse } from 'papaparse';

import { getCorpusDirectory } from '@test/support/corpus';
import { parseBytes } from '@test/support/series-files';

const MINIMUM_AGREEMENT = 0.995;
const TIMEOUT_MILLISECONDS = 900_000;

/** The counts are dplR's reading of the file. */
type Site = { file: string; series_count: string; ring_count: string };

const itrdbDirectory = join(getCorpusDirectory(), 'itrdb');
const unpackDirectory = mkdtempSync(join(tmpdir(), 'itrdb-'));

afterAll(() => rmSync(unpackDirectory, { recursive: true }));

/** Returns the path of each unpacked file by its name. */
function unpackArchives() {
  for (const name of readdirSync(itrdbDirectory).filter((name) => name.endsWith('.tar.xz'))) {
    execFileSync('tar', ['-xJf', join(itrdbDirectory, name), '-C', unpackDirectory]);
  }
  const paths = readdirSync(unpackDirectory, { recursive: true, encoding: 'utf8' });
  return new Map(paths.map((path) => [basename(path), join(unpackDirectory, path)]));
}

test(
  'agrees with dplR on the series and ring counts of 99.5% of the files',
  () => {
    const pathsByName = unpackArchives();
    const sitesText = readFileSync(join(itrdbDirectory, 'sites.csv'), 'utf8');
    const sites = parse<Site>(sitesText, { header: true, skipEmptyLines: true }).data;

    const agreeingSites = sites.filter((site) => {
      const { series } = parseBytes(readFileSync(pathsByName.get(site.file)!), site.file);
      const ringCount = series.reduce(
        (count, { values }) => count + values.filter((value) => value !== null).length,
        0,
      );
      return series.length === Number(site.series_count) && ringCount === Number(site.ring_count);
    });

    expect(agreeingSites.length / sites.length).toBeGreaterThanOrEqual(MINIMUM_AGREEMENT);
  },
  TIMEOUT_MILLISECONDS,
);
