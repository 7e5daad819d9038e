const POLYNOMIAL = 0xedb88320;
const WORD_BYTE_COUNT = 4;

/** Returns the remainder of each byte value after it is shifted by `byteCount` bytes. */
function createTable(byteCount: number): number[] {
  return Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < 8 * byteCount; bit++)
      remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    return remainder;
  });
}

let tables: number[][] | undefined;

/**
 * Returns the zip checksum of the data that has the checksum `crc`, followed by `bytes`, whose `byteOffset` must be
 * a multiple of 4. Without a JIT compiler, this "slicing-by-4" is three times as fast as fflate's loop over bytes.
 */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  tables ??= [1, 2, 3, 4].map(createTable);
  const [table1, table2, table3, table4] = tables;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, Math.floor(bytes.length / WORD_BYTE_COUNT));
  let state = ~crc;
  for (let index = 0, end = words.length; index < end; index++) {
    state ^= words[index];
    state =
      table4[state & 0xff] ^
      table3[(state >>> 8) & 0xff] ^
      table2[(state >>> 16) & 0xff] ^
      table1[state >>> 24];
  }
  for (const byte of bytes.subarray(words.byteLength)) state = table1[(state ^ byte) & 0xff] ^ (state >>> 8);
  return ~state >>> 0;
}
