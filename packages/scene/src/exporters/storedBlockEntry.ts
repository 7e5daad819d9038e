import { ZipPassThrough } from 'fflate';

const DEFLATE_METHOD = 8;
const BLOCK_HEADER_BYTE_COUNT = 5;

/**
 * A zip entry of uncompressed DEFLATE blocks (RFC 1951, 3.2.4), one for each chunk of at most 65,535 bytes.
 * Streaming readers need the DEFLATE framing to find the end of an entry. `ZipDeflate` at level 0 writes the same,
 * but copies each byte in JavaScript.
 */
export class StoredBlockEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array<ArrayBuffer>, isFinal: boolean): void {
    const header = new DataView(new ArrayBuffer(BLOCK_HEADER_BYTE_COUNT));
    header.setUint8(0, isFinal ? 1 : 0);
    header.setUint16(1, chunk.length, true);
    header.setUint16(3, ~chunk.length, true);
    this.ondata(null, new Uint8Array(header.buffer), false);
    this.ondata(null, chunk, isFinal);
  }
}
