import { sumBy } from '@atrio/engine';

import { type PickedFile, UnreadableFileError } from '@/lib/services/filePicker';
import { encodeChunk, type FileStorage } from '@/lib/services/fileStorage';

import { assertFreeStorage, type DeviceState } from './deviceState';

const AVAILABLE_BYTES = 10_000_000_000;

interface MemoryFileStorage extends FileStorage {
  /** File contents by URI. */
  files: Map<string, Uint8Array>;
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function createMemoryFileStorage(deviceState: DeviceState): MemoryFileStorage {
  const files = new Map<string, Uint8Array>();
  let writeCount = 0;

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  return {
    files,
    async writeFile(fileName, chunks) {
      const parts: Uint8Array[] = [];
      for await (const chunk of chunks) {
        assertFreeStorage(deviceState);
        parts.push(encodeChunk(chunk));
      }
      writeCount += 1;
      const uri = `memory://${writeCount}/${fileName}`;
      files.set(uri, concatenateBytes(parts));
      return uri;
    },
    readBytes,
    readHeader: async (uri, byteCount) => (await readBytes(uri)).subarray(0, byteCount),
    readText: async (uri) => new TextDecoder().decode(await readBytes(uri)),
    async deleteFile(uri) {
      files.delete(uri);
    },
    getAvailableBytes: () => (deviceState.isStorageFull ? 0 : AVAILABLE_BYTES),
  };
}

/** Stands in for `FilePicker.copyReceivedFile`. The file at `uri` is in `fileStorage` too. */
export async function copyReceivedFile(fileStorage: FileStorage, uri: string): Promise<PickedFile> {
  const name = getFileName(uri);
  const bytes = await fileStorage.readBytes(uri).catch((error: unknown) => {
    throw new UnreadableFileError(uri, { cause: error });
  });
  return { uri: await fileStorage.writeFile(name, [bytes]), name, byteCount: bytes.length };
}
