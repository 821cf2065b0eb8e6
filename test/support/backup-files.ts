import { gunzipSync, gzipSync } from 'node:zlib';

import { createBackupWriter } from '@/domain/backup/backup-file';
import { type BackupEntry, createRecordCounts } from '@/domain/backup/record-schemas';
import { runToCompletion } from '@/domain/incremental';
import type { Sample } from '@/domain/samples/sample';
import type { Favorite, Settings } from '@/domain/settings';

import { buildNewSample, buildProjectFields } from './records';

const TIMESTAMP = '2027-01-08T12:00:00.000Z';

const DEFAULT_SETTINGS: Settings = {
  contrast: 'standard',
  defaultRegion: 'EU',
  favoritesFirst: false,
  reminderOn: false,
  reminderTime: '18:00',
};

export function buildProjectEntry(
  overrides: Parameters<typeof buildProjectFields>[0] = {},
): BackupEntry {
  const stored = { id: 'project-1', archived: false, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  return { type: 'project', record: { ...buildProjectFields(overrides), ...stored } };
}

/** A draft in the project of buildProjectEntry. */
export function buildSampleEntry(overrides: Partial<Sample> = {}): BackupEntry {
  const record: Sample = {
    ...buildNewSample(),
    id: 'sample-1',
    projectId: 'project-1',
    ringCount: 140,
    status: 'draft',
    datedStartYear: null,
    datedEndYear: null,
    acceptedAnalysisId: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  return { type: 'sample', record };
}

export function buildBackupFile(
  entries: BackupEntry[],
  { settings = {}, favorites = [] }: { settings?: Partial<Settings>; favorites?: Favorite[] } = {},
) {
  const recordCounts = createRecordCounts();
  for (const { type } of entries) recordCounts[type]++;
  const writer = runToCompletion(
    createBackupWriter({
      createdAt: TIMESTAMP,
      recordCounts,
      favorites,
      settings: { ...DEFAULT_SETTINGS, ...settings },
    }),
  );
  runToCompletion(writer.writeEntries(entries));
  return writer.finishFile();
}

/** The result is a valid gzip file, whatever `editText` does. */
export function editBackupText(bytes: Uint8Array, editText: (text: string) => string) {
  return new Uint8Array(gzipSync(editText(gunzipSync(bytes).toString())));
}
