import { Zip, type ZipInputFile } from 'fflate';

import { updateCrc32 } from './crc32';

export interface ZipEntry {
  path: string;
  chunks: Iterable<Uint8Array>;
}

const DEFLATE_METHOD = 8;
const BLOCK_HEADER_BYTE_COUNT = 5;
const MAX_BLOCK_BYTE_COUNT = 0xffff;

/** Returns `bytes` as an uncompressed DEFLATE block (RFC 1951, 3.2.4). */
function createStoredBlock(bytes: Uint8Array, isFinal: boolean): Uint8Array<ArrayBuffer> {
  const block = new Uint8Array(BLOCK_HEADER_BYTE_COUNT + bytes.length);
  const header = new DataView(block.buffer);
  header.setUint8(0, isFinal ? 1 : 0);
  header.setUint16(1, bytes.length, true);
  header.setUint16(3, ~bytes.length, true);
  block.set(bytes, BLOCK_HEADER_BYTE_COUNT);
  return block;
}

/**
 * Yields the chunks of an uncompressed zip archive. Streaming readers need DEFLATE blocks to find the end of an entry.
 * fflate's `ZipDeflate` writes the same at level 0, but copies each byte in JavaScript.
 */
export function* writeZip(entries: Iterable<ZipEntry>): Generator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for (const { path, chunks } of entries) {
    const file: ZipInputFile = { filename: path, compression: DEFLATE_METHOD, size: 0, crc: 0 };
    zip.add(file);
    for (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += MAX_BLOCK_BYTE_COUNT) {
        const bytes = chunk.subarray(offset, offset + MAX_BLOCK_BYTE_COUNT);
        file.size += bytes.length;
        file.crc = updateCrc32(file.crc, bytes);
        file.ondata?.(null, createStoredBlock(bytes, false), false);
        yield* pendingChunks.splice(0);
      }
    }
    file.ondata?.(null, createStoredBlock(new Uint8Array(), true), true);
  }
  zip.end();
  yield* pendingChunks;
}
