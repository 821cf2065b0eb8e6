import type { Incremental } from './incremental';

/** Bounds the time of one step. */
const ENCODING_CHUNK_LENGTH = 64 * 1024;

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A chunk ends at a line feed, so that it never splits a surrogate pair. */
export function* encodeUtf8(text: string): Incremental<Uint8Array> {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    yield;
    const lineFeedIndex = text.indexOf('\n', startIndex + ENCODING_CHUNK_LENGTH);
    const endIndex = lineFeedIndex < 0 ? text.length : lineFeedIndex;
    chunks.push(encoder.encode(text.slice(startIndex, endIndex)));
    startIndex = endIndex;
  }
  return concatenateBytes(chunks);
}
