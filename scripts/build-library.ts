import { gzipSync } from 'fflate';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseMasterRecord } from '@/domain/masters/master-record';

import { detectDatingShift } from './library/dating-shift';
import type { LibraryRecord } from './library/library-record';
import { readSites, readSiteSeries, withMeasurementDirectory } from './library/read-itrdb';
import { LIBRARY_PATH } from './library/read-library';
import { buildRegionalMasters, readRegionalDefinitions } from './library/regional-masters';
import { buildSiteMasters, type SiteMaster } from './library/site-masters';

/** A terminal gets one line that is overwritten; a log gets a line for every 1,000 items. */
function mapWithProgress<Item, Result>(
  label: string,
  items: Item[],
  convert: (item: Item) => Result,
): Result[] {
  return items.map((item, index) => {
    const result = convert(item);
    const isComplete = index + 1 === items.length;
    const text = `${label}: ${index + 1} of ${items.length}`;
    if (process.stderr.isTTY) {
      process.stderr.write(`\r${text}${isComplete ? '\n' : ''}`);
    } else if (isComplete || (index + 1) % 1000 === 0) {
      console.error(text);
    }
    return result;
  });
}

function buildAllSiteMasters(itrdbDirectory: string): SiteMaster[] {
  const sites = readSites(itrdbDirectory);
  console.error(`Reading ${sites.length} sites from ${itrdbDirectory}`);
  const mastersBySite = withMeasurementDirectory(itrdbDirectory, (measurementDirectory) =>
    mapWithProgress('Building sites', sites, (site) =>
      buildSiteMasters(site, readSiteSeries(measurementDirectory, site)),
    ),
  );
  sites.forEach((site, index) => {
    if (mastersBySite[index]!.length === 0) {
      console.error(`Omitted ${site.code}: it has no replicated span`);
    }
  });
  return mastersBySite.flat();
}

function omitMisdatedMasters(masters: SiteMaster[]): SiteMaster[] {
  const shifts = mapWithProgress('Checking dates', masters, (master) =>
    detectDatingShift(master, masters),
  );
  shifts.forEach((shift, index) => {
    if (shift === null) return;
    console.error(
      `Omitted ${masters[index]!.record.id}: t = ${shift.archivedT.toFixed(1)} as archived, ` +
        `${shift.shiftedT.toFixed(1)} when shifted by ${shift.yearCount}`,
    );
  });
  return masters.filter((_, index) => shifts[index] === null);
}

function buildRecords(itrdbDirectory: string): LibraryRecord[] {
  const siteMasters = omitMisdatedMasters(buildAllSiteMasters(itrdbDirectory));
  return [
    ...readRegionalDefinitions().flatMap((entry) => buildRegionalMasters(entry, siteMasters)),
    ...siteMasters.map(({ record }) => record),
  ];
}

function writeLibrary(records: LibraryRecord[]): void {
  // Throws for a record that the app would refuse.
  records.forEach(parseMasterRecord);
  const lines = records.map((record) => `${JSON.stringify(record)}\n`).join('');
  // The bytes of node:zlib vary with the platform and the Node version; those of fflate do not.
  const bytes = gzipSync(Buffer.from(lines), { level: 9, mtime: 0 });
  mkdirSync(path.dirname(LIBRARY_PATH), { recursive: true });
  writeFileSync(LIBRARY_PATH, bytes);

  const regionalCount = records.filter((record) => record.chronologyType === 'regional').length;
  const valueCount = records.reduce((sum, record) => sum + record.indices.length, 0);
  console.log(
    `Wrote ${regionalCount} regional and ${records.length - regionalCount} site masters ` +
      `(${valueCount} values, ${bytes.length} bytes) to ${path.relative('.', LIBRARY_PATH)}`,
  );
}

const [itrdbDirectory, ...extraArguments] = process.argv.slice(2);
if (itrdbDirectory === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run build-library -- <itrdb-directory>');
  process.exit(2);
}
try {
  writeLibrary(buildRecords(itrdbDirectory));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
