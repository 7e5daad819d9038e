import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { encodeChunk, type FileChunks, type FileStorage, TextDecodingError } from '../services/fileStorage';
import { getAvailableBytes, guardDiskSpace } from './diskSpace';
import { deleteIfExists, reserveTemporaryFile } from './temporaryFiles';

function createEmptyFile(fileName: string): File {
  const file = reserveTemporaryFile(fileName);
  file.create();
  return file;
}

async function writeChunks(file: File, chunks: FileChunks): Promise<void> {
  const handle = file.open();
  try {
    for await (const chunk of chunks) {
      const bytes = encodeChunk(chunk);
      await guardDiskSpace(bytes.length, () => handle.writeBytes(bytes));
    }
  } finally {
    handle.close();
  }
}

export const deviceFileStorage: FileStorage = {
  async writeFile(fileName, chunks) {
    const file = await guardDiskSpace(0, () => createEmptyFile(fileName));
    try {
      await writeChunks(file, chunks);
      return file.uri;
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
  },
  readText: (uri) =>
    new File(uri).text().catch((error: unknown) => {
      // Only iOS rejects invalid bytes, with a translated message and no error code.
      throw Platform.OS === 'ios' ? new TextDecodingError(uri, { cause: error }) : error;
    }),
  readBytes: (uri) => new File(uri).bytes(),
  async readHeader(uri, byteCount) {
    const handle = new File(uri).open();
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  getAvailableBytes,
};
