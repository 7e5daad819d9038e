import { crc32 } from 'node:zlib';

import { unzipSync } from 'fflate';

import { writeZip } from './zipWriter';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const CENTRAL_HEADER_CRC_OFFSET = 16;

const chunks = [0, 3, 8, 150_001].map((length) =>
  Uint8Array.from({ length: length + 1 }, (_, index) => index * 7 + length).subarray(1),
);
const archive = Buffer.concat([...writeZip([{ path: 'data.bin', chunks }])]);

it('keeps the bytes of chunks that are empty, unaligned or longer than a block', () => {
  expect(Buffer.compare(unzipSync(archive)['data.bin'], Buffer.concat(chunks))).toBe(0);
});

it("writes the same checksum as zlib's", () => {
  const crcOffset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + CENTRAL_HEADER_CRC_OFFSET;
  expect(archive.readUInt32LE(crcOffset)).toBe(crc32(Buffer.concat(chunks)));
});
