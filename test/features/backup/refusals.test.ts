import * as fc from 'fast-check';
import { gunzipSync, gzipSync } from 'node:zlib';

import { previewRestore } from '@/features/backup/restore-backup';
import { editBackupText } from '@test/support/backup-files';
import { seedDatedSample } from '@test/support/seed';

import { createInstallation } from './installation';

let validBytes: Uint8Array;

beforeAll(async () => {
  const source = await createInstallation();
  await seedDatedSample(source.database);
  validBytes = await source.createFile();
});

async function previewFile(bytes: Uint8Array) {
  return (await createInstallation()).previewFile(bytes);
}

test.each([
  ['an empty file', new Uint8Array()],
  ['a text file', new TextEncoder().encode('GD-14   1523   120   131')],
  ['a gzip file of other text', gzipSync('width\n120\n')],
  ['a gzip file of other JSON', gzipSync('{"format":"other","formatVersion":1}\n')],
  ['an empty gzip file', gzipSync('')],
])('refuses %s as no backup', async (_name, bytes) => {
  await expect(previewFile(bytes)).rejects.toMatchObject({ code: 'notBackup' });
});

test.each([
  ['a newer format', /"formatVersion":1.*/, '"formatVersion":2}', 'newerVersion'],
  ['a missing last record', /[^\n]*\n$/, '', 'damaged'],
  ['an unknown record type', '"type":"run"', '"type":"photo"', 'damaged'],
  ['an unknown status', '"status":"dated"', '"status":"done"', 'damaged'],
  ['a width that is text', '"widthsUm":[', '"widthsUm":["7",', 'damaged'],
  ['a candidate without t', /"t":[^,]*,/, '', 'damaged'],
  ['a negative width', '"widthsUm":[', '"widthsUm":[-', 'inconsistent'],
  ['a wrong ring count', '"ringCount":140', '"ringCount":141', 'inconsistent'],
  ['a draft with a date', '"status":"dated"', '"status":"draft"', 'inconsistent'],
  ['a span of the wrong length', '"datedStartYear":1450', '"datedStartYear":1451', 'inconsistent'],
  [
    'a date that its analysis does not have',
    '1450,"datedEndYear":1589',
    '1451,"datedEndYear":1590',
    'inconsistent',
  ],
  ['a date from an outdated run', '"outdated":false', '"outdated":true', 'inconsistent'],
  ['a sample without its project', '"projectId":"', '"projectId":"x', 'inconsistent'],
  ['an analysis without its run', '"runId":"', '"runId":"x', 'inconsistent'],
  [
    'a missing accepted analysis',
    '"acceptedAnalysisId":"',
    '"acceptedAnalysisId":"x',
    'inconsistent',
  ],
  ['a record that occurs twice', /\{"type":"sample".*\n/, '$&$&', 'inconsistent'],
])('refuses %s', async (_name, pattern, replacement, code) => {
  const bytes = editBackupText(validBytes, (text) => text.replace(pattern, replacement));

  await expect(previewFile(bytes)).rejects.toMatchObject({ code });
});

test('refuses a file above the size limit without reading it', async () => {
  const file = { name: 'video.mov', byteCount: 300 * 1024 * 1024, readBytes: jest.fn() };

  await expect(previewRestore(await createInstallation(), file, () => {})).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses a small file that inflates to an oversized line', async () => {
  const bytes = gzipSync(Buffer.alloc(65 * 1024 * 1024, 'a'));

  await expect(previewFile(bytes)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('refuses a file that is truncated at any length', async () => {
  const installation = await createInstallation();
  const lengthArbitrary = fc.integer({ min: 8, max: validBytes.length - 1 });
  const property = fc.asyncProperty(lengthArbitrary, async (length) => {
    await expect(installation.previewFile(validBytes.slice(0, length))).rejects.toMatchObject({
      code: 'damaged',
    });
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: 100,
    examples: [[validBytes.length - 1], [validBytes.length - 8]],
  });
});

test('refuses a file in which one digit of a statistic was altered', async () => {
  // Level 0 stores the text as it is, so that the checksum is the only trace of the edit.
  const bytes = gzipSync(gunzipSync(validBytes), { level: 0 });
  bytes.write('139', bytes.indexOf('"overlap":140') + '"overlap":'.length);

  await expect(previewFile(bytes)).rejects.toMatchObject({ code: 'damaged' });
});
