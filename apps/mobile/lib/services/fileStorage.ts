/** A string is encoded as UTF-8. */
type FileChunk = string | Uint8Array;
/** Each chunk costs one native call, so a chunk should hold many kilobytes. */
export type FileChunks = Iterable<FileChunk> | AsyncIterable<FileChunk>;

export class TextDecodingError extends Error {
  constructor(uri: string, options?: ErrorOptions) {
    super(`The file at uri ${uri} is not text`, options);
    this.name = 'TextDecodingError';
  }
}

/** Temporary files, such as exports. Those of earlier launches are deleted. */
export interface FileStorage {
  /**
   * Streams `chunks` into a new file and returns its URI. If the write or the iterator fails, the partial file is
   * deleted. Rejects with StorageFullError on a full disk.
   */
  writeFile(fileName: string, chunks: FileChunks): Promise<string>;
  /** For a file that is not text, it rejects with TextDecodingError or substitutes the invalid bytes. */
  readText(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns the first `byteCount` bytes, or all bytes of a shorter file. */
  readHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  getAvailableBytes(): number;
}

export function encodeChunk(chunk: FileChunk): Uint8Array {
  return typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk;
}
