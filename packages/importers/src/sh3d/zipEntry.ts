import { runSubtask, type Task } from '@atrio/engine';
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { Sh3dFileError } from './sh3dFileError';

// fflate's unzipSync neither verifies checksums nor stops at an entry's declared size, so the directory is read here.

interface ZipEntry {
  data: Uint8Array;
  isDeflated: boolean;
  checksum: number;
  originalSize: number;
}

/** Lengths and field offsets of the records of a zip archive, in bytes. */
const END_RECORD = { length: 22, entryCount: 10, directoryOffset: 16 };
const DIRECTORY_RECORD = {
  length: 46,
  method: 10,
  checksum: 16,
  size: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const LOCAL_HEADER = { length: 30, nameLength: 26, extraLength: 28 };
const ARCHIVE_SIGNATURE = 'PK';
const END_RECORD_SIGNATURE = 0x06054b50;
const MAX_COMMENT_LENGTH = 0xffff;
const STORED_METHOD = 0;
/** Deflate expands data at most 1,032 times, so one chunk yields at most 2.2 MB. */
const INFLATE_CHUNK_BYTES = 2048;
const DECODE_CHUNK_BYTES = 32_768;
/** The fraction of the progress that inflating takes. Decoding takes the rest. */
const INFLATE_PROGRESS = 0.5;

function findEntry(archive: Uint8Array, entryName: string): ZipEntry | null {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);

  let endOffset = archive.length - END_RECORD.length;
  const minEndOffset = Math.max(0, endOffset - MAX_COMMENT_LENGTH);
  while (readUint32(endOffset) !== END_RECORD_SIGNATURE) {
    if (--endOffset < minEndOffset) throw new Error('The end of central directory record is missing');
  }

  let offset = readUint32(endOffset + END_RECORD.directoryOffset);
  for (let index = 0; index < readUint16(endOffset + END_RECORD.entryCount); index++) {
    const nameStart = offset + DIRECTORY_RECORD.length;
    const nameEnd = nameStart + readUint16(offset + DIRECTORY_RECORD.nameLength);
    if (strFromU8(archive.subarray(nameStart, nameEnd), true) === entryName) {
      const headerOffset = readUint32(offset + DIRECTORY_RECORD.headerOffset);
      const dataStart =
        headerOffset +
        LOCAL_HEADER.length +
        readUint16(headerOffset + LOCAL_HEADER.nameLength) +
        readUint16(headerOffset + LOCAL_HEADER.extraLength);
      return {
        data: archive.subarray(dataStart, dataStart + readUint32(offset + DIRECTORY_RECORD.size)),
        isDeflated: readUint16(offset + DIRECTORY_RECORD.method) !== STORED_METHOD,
        checksum: view.getInt32(offset + DIRECTORY_RECORD.checksum, true),
        originalSize: readUint32(offset + DIRECTORY_RECORD.originalSize),
      };
    }
    offset =
      nameEnd +
      readUint16(offset + DIRECTORY_RECORD.extraLength) +
      readUint16(offset + DIRECTORY_RECORD.commentLength);
  }
  return null;
}

/** Throws a RangeError as soon as the output exceeds `originalSize`. */
function* inflateEntry({ data, originalSize }: ZipEntry): Task<Uint8Array> {
  const output = new Uint8Array(originalSize);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let start = 0; start < data.length; start += INFLATE_CHUNK_BYTES) {
    yield start / data.length;
    const end = start + INFLATE_CHUNK_BYTES;
    inflater.push(data.subarray(start, end), end >= data.length);
  }
  return output;
}

function* decodeText(bytes: Uint8Array): Task<{ text: string; checksum: number }> {
  const decoder = new TextDecoder();
  const checksumStream = new ZipPassThrough('');
  checksumStream.ondata = () => {};
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    yield start / bytes.length;
    const chunk = bytes.subarray(start, start + DECODE_CHUNK_BYTES);
    checksumStream.push(chunk);
    parts.push(decoder.decode(chunk, { stream: true }));
  }
  checksumStream.push(new Uint8Array(), true);
  return { text: parts.join(''), checksum: checksumStream.crc };
}

/** Returns the verified UTF-8 text of one entry, or null if `archive` has none named `entryName`. */
export function* readZipEntryText(
  archive: Uint8Array,
  entryName: string,
  maxBytes: number,
): Task<string | null> {
  if (strFromU8(archive.subarray(0, ARCHIVE_SIGNATURE.length), true) !== ARCHIVE_SIGNATURE) {
    throw new Sh3dFileError('notAnArchive', 'The file is not a zip archive');
  }
  try {
    const entry = findEntry(archive, entryName);
    if (!entry) return null;
    if (entry.originalSize > maxBytes) {
      throw new Sh3dFileError(
        'entryTooLarge',
        `${entryName} is too large: ${entry.originalSize} bytes exceed ${maxBytes}`,
      );
    }
    const bytes = entry.isDeflated
      ? yield* runSubtask(inflateEntry(entry), 0, INFLATE_PROGRESS)
      : entry.data.subarray(0, entry.originalSize);
    const { text, checksum } = yield* runSubtask(decodeText(bytes), INFLATE_PROGRESS, 1);
    if (checksum !== entry.checksum) throw new Error(`CRC-32 mismatch in ${entryName}`);
    return text;
  } catch (error) {
    if (error instanceof Sh3dFileError) throw error;
    throw new Sh3dFileError('damagedArchive', `The zip archive is damaged (${error})`);
  }
}
