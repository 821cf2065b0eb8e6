import * as v from 'valibot';

import type { Incremental } from '../incremental';
import { favoriteSchema, settingsSchema } from '../settings';
import { integerSchema } from '../value-schemas';
import { BackupError } from './backup-error';
import { createGzipLineWriter, readGzipLines } from './gzip-lines';
import {
  type BackupEntry,
  createRecordCounts,
  entrySchema,
  RECORD_TYPES,
  sumRecordCounts,
} from './record-schemas';
import { timestampSchema } from './schema-parts';

const FORMAT_NAME = 'latewood-backup';
/** Increment it whenever an older app could misread or drop a part of the file. */
const FORMAT_VERSION = 1;

export const MAXIMUM_BACKUP_BYTES = 256 * 1024 * 1024;

const signatureSchema = v.object({ format: v.literal(FORMAT_NAME), formatVersion: integerSchema });

const headerSchema = v.object({
  createdAt: timestampSchema,
  recordCounts: v.object(v.entriesFromList(RECORD_TYPES, integerSchema)),
  settings: settingsSchema,
  favorites: v.array(favoriteSchema),
});

export type BackupHeader = v.InferOutput<typeof headerSchema>;

export type BackupWriter = {
  writeEntries: (entries: readonly BackupEntry[]) => Incremental<void>;
  finishFile: () => Uint8Array;
};

function serializeEntry(entry: BackupEntry): string {
  if (entry.type !== 'ownMaster') return JSON.stringify(entry);
  const { indices, sampleDepth } = entry.record;
  const yearlyValues = {
    indices: Array.from(indices),
    sampleDepth: sampleDepth && Array.from(sampleDepth),
  };
  return JSON.stringify({ ...entry, record: { ...entry.record, ...yearlyValues } });
}

export function* createBackupWriter(header: BackupHeader): Incremental<BackupWriter> {
  const { writeLine, finishFile } = createGzipLineWriter();
  yield* writeLine(
    JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...header }),
  );
  return {
    *writeEntries(entries) {
      for (const entry of entries) yield* writeLine(serializeEntry(entry));
    },
    finishFile,
  };
}

function parseLine<T>(
  line: string,
  schema: v.GenericSchema<unknown, T>,
  errorCode: 'notBackup' | 'damaged',
): T {
  try {
    return v.parse(schema, JSON.parse(line));
  } catch (error) {
    throw new BackupError(errorCode, `line ${line.slice(0, 80)} is invalid: ${String(error)}`);
  }
}

function parseHeader(line: string): BackupHeader {
  const { formatVersion } = parseLine(line, signatureSchema, 'notBackup');
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `formatVersion is ${formatVersion}`);
  }
  return parseLine(line, headerSchema, 'damaged');
}

function* parseEntries(
  lines: Iterable<string | null>,
  { recordCounts }: BackupHeader,
  onProgress: (fraction: number) => void,
): Generator<BackupEntry | null> {
  const counts = createRecordCounts();
  const totalCount = sumRecordCounts(recordCounts);
  let completedCount = 0;
  for (const line of lines) {
    const entry = line === null ? null : parseLine(line, entrySchema, 'damaged');
    if (entry) {
      counts[entry.type]++;
      onProgress(Math.min(1, ++completedCount / totalCount));
    }
    yield entry;
  }
  const type = RECORD_TYPES.find((recordType) => counts[recordType] !== recordCounts[recordType]);
  if (type) {
    throw new BackupError('damaged', `${type} count is ${counts[type]}, not ${recordCounts[type]}`);
  }
}

export type OpenBackup = {
  header: BackupHeader;
  /**
   * Decodes on demand, so that the records are never all in memory; null is a point to pause at.
   * The checksum and the counts are verified after the last entry.
   */
  entries: Generator<BackupEntry | null>;
};

/** This and the iteration of `entries` throw a BackupError for an invalid file. */
export function* openBackup(
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
): Incremental<OpenBackup> {
  const lines = readGzipLines(bytes);
  let step = lines.next();
  for (; !step.done && step.value === null; step = lines.next()) yield;
  const header = parseHeader(step.done ? '' : (step.value ?? ''));
  return { header, entries: parseEntries(lines, header, onProgress) };
}
