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

const TABLES = [1, 2, 3, 4].map(createTable);

/**
 * Returns the zip checksum of the data that has the checksum `crc`, followed by `bytes`.
 * Without a JIT compiler, this "slicing-by-4" is three times as fast as fflate's loop over bytes.
 */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  const [table1, table2, table3, table4] = TABLES;
  // The copy starts at a multiple of 4 bytes, as an Int32Array must.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / WORD_BYTE_COUNT));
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
