const JSON_LENGTH_OFFSET = 12;
const JSON_OFFSET = 20;
const CHUNK_HEADER_LENGTH = 8;

/** Returns the two chunks of a GLB file. */
export function parseGlb(file: Buffer) {
  const jsonEnd = JSON_OFFSET + file.readUInt32LE(JSON_LENGTH_OFFSET);
  return {
    json: JSON.parse(file.toString('utf8', JSON_OFFSET, jsonEnd)),
    binary: file.subarray(jsonEnd + CHUNK_HEADER_LENGTH),
  };
}
