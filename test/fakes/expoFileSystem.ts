// An in-memory stand-in for the parts of expo-file-system that the device adapters use.
import { isUtf8 } from 'node:buffer';

import { sumBy } from '@atrio/engine';

const DEFAULT_CAPACITY_BYTES = 1_000_000_000;
const DEFAULT_CACHE_URI = 'file:///container/cache';

export const fakeDisk = {
  files: new Map<string, Buffer>(),
  capacityBytes: DEFAULT_CAPACITY_BYTES,
  cacheUri: DEFAULT_CACHE_URI,
};

export function resetFakeDisk() {
  Object.assign(fakeDisk, {
    files: new Map(),
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    cacheUri: DEFAULT_CACHE_URI,
  });
}

class FileSystemEntry {
  uri: string;

  constructor(...segments: (string | FileSystemEntry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`Nothing exists at uri ${this.uri}`);
    for (const uri of this.listFileUris()) fakeDisk.files.delete(uri);
  }

  private listFileUris() {
    return [...fakeDisk.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends FileSystemEntry {
  create() {}

  list() {
    return [...fakeDisk.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}

export class File extends FileSystemEntry {
  get name() {
    return decodeURIComponent(this.uri).split('/').at(-1);
  }

  get size() {
    return fakeDisk.files.get(this.uri)?.length ?? 0;
  }

  create() {
    fakeDisk.files.set(this.uri, Buffer.alloc(0));
  }

  open() {
    return {
      writeBytes: (bytes: Uint8Array) =>
        fakeDisk.files.set(this.uri, Buffer.concat([this.readContents(), bytes])),
      readBytes: (byteCount: number) => new Uint8Array(this.readContents().subarray(0, byteCount)),
      close: () => {},
    };
  }

  /** Rejects invalid UTF-8, as iOS does. */
  async text() {
    if (!isUtf8(this.readContents())) throw new Error(`The text encoding of uri ${this.uri} is unknown`);
    return this.readContents().toString();
  }

  textSync() {
    return this.readContents().toString();
  }

  write(text: string) {
    fakeDisk.files.set(this.uri, Buffer.from(text));
  }

  async arrayBuffer() {
    return new Uint8Array(this.readContents()).buffer;
  }

  async copy(destination: File) {
    fakeDisk.files.set(destination.uri, this.readContents());
  }

  async move(destination: File) {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }

  private readContents() {
    const contents = fakeDisk.files.get(this.uri);
    if (!contents) throw new Error(`No file exists at uri ${this.uri}`);
    return contents;
  }
}

export const Paths = {
  get cache() {
    return new Directory(fakeDisk.cacheUri);
  },
  document: new Directory('file:///container/Documents'),
  get availableDiskSpace() {
    return fakeDisk.capacityBytes - sumBy([...fakeDisk.files.values()], (contents) => contents.length);
  },
};
