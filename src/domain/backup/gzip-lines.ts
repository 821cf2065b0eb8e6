import { buf as updateCrc32 } from 'crc-32';
import { Gunzip, Gzip, strFromU8, strToU8 } from 'fflate';

import { concatenateBytes } from '../bytes';
import type { Incremental } from '../incremental';
import { BackupError } from './backup-error';

// The chunk sizes bound the time of one step.
const DEFLATE_CHUNK_BYTES = 2048;
const INFLATE_CHUNK_BYTES = 2048;
const MAXIMUM_LINE_BYTES = 64 * 1024 * 1024;
const LINE_FEED = 10;
/** RFC 1952: a file ends with the CRC-32 and the length of its content, four bytes each. */
const TRAILER_BYTES = 8;

export type GzipLineWriter = {
  writeLine: (line: string) => Incremental<void>;
  finishFile: () => Uint8Array;
};

export function createGzipLineWriter(): GzipLineWriter {
  const chunks: Uint8Array[] = [];
  // Level 0 is faster, but its file for 10,000 samples would approach the limit of a restore.
  const gzip = new Gzip({ level: 1 }, (chunk) => chunks.push(chunk));
  return {
    *writeLine(line) {
      const bytes = strToU8(`${line}\n`);
      for (let offset = 0; offset < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
        gzip.push(bytes.subarray(offset, offset + DEFLATE_CHUNK_BYTES));
        yield;
      }
    },
    finishFile() {
      gzip.push(new Uint8Array(0), true);
      return concatenateBytes(chunks);
    },
  };
}

/** fflate does not verify the checksum, and one altered digit could change a date. */
function* inflateChunks(bytes: Uint8Array): Generator<Uint8Array> {
  if (bytes.length < TRAILER_BYTES || bytes[0] !== 0x1f || bytes[1] !== 0x8b) {
    throw new BackupError('notBackup', 'the gzip signature is missing');
  }
  const chunks: Uint8Array[] = [];
  const gunzip = new Gunzip((chunk) => chunks.push(chunk));
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += INFLATE_CHUNK_BYTES) {
    const end = offset + INFLATE_CHUNK_BYTES;
    try {
      gunzip.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch (error) {
      throw new BackupError('damaged', `inflating failed at offset ${offset}: ${String(error)}`);
    }
    for (const chunk of chunks.splice(0)) {
      checksum = updateCrc32(chunk, checksum);
      yield chunk;
    }
  }
  const trailer = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - TRAILER_BYTES);
  if (trailer.getInt32(0, true) !== checksum) {
    throw new BackupError('damaged', `checksum ${checksum} differs from the gzip trailer`);
  }
}

/** Yields each line, and null after each chunk, so that a caller can pause within a long line. */
export function* readGzipLines(bytes: Uint8Array): Generator<string | null> {
  let lineParts: Uint8Array[] = [];
  let lineByteCount = 0;
  for (const chunk of inflateChunks(bytes)) {
    let start = 0;
    for (let end = chunk.indexOf(LINE_FEED); end >= 0; end = chunk.indexOf(LINE_FEED, start)) {
      yield strFromU8(concatenateBytes([...lineParts, chunk.subarray(start, end)]));
      lineParts = [];
      lineByteCount = 0;
      start = end + 1;
    }
    lineParts.push(chunk.subarray(start));
    lineByteCount += chunk.length - start;
    if (lineByteCount > MAXIMUM_LINE_BYTES) {
      throw new BackupError('tooLarge', `a line has more than ${MAXIMUM_LINE_BYTES} bytes`);
    }
    yield null;
  }
  if (lineByteCount > 0) yield strFromU8(concatenateBytes(lineParts));
}
