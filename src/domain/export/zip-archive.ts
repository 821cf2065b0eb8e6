import { Zip, ZipDeflate } from 'fflate';

import { concatenateBytes } from '../bytes';
import type { Incremental } from '../incremental';

/** Bounds the time of one step. */
const CHUNK_SIZE_BYTES = 16 * 1024;

/** Uses fflate's synchronous streams: its asynchronous API needs workers, which Hermes lacks. */
export function* createZipArchive(
  files: readonly { name: string; bytes: Uint8Array }[],
): Incremental<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { name, bytes } of files) {
    // Level 0 stores the bytes: on Hermes, even level 1 takes about 2 s a megabyte.
    const entry = new ZipDeflate(name, { level: 0 });
    archive.add(entry);
    let offset = 0;
    for (; offset + CHUNK_SIZE_BYTES < bytes.length; offset += CHUNK_SIZE_BYTES) {
      entry.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
      yield;
    }
    entry.push(bytes.subarray(offset), true);
  }
  archive.end();
  return concatenateBytes(chunks);
}
