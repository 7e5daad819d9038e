import type { Task } from '../../foundation/tasks/task';
import { serializeProjectBundle, type ProjectBundle } from '../../model/files/projectBundle';
import { MAX_FILE_BYTES } from '../../model/schemas/limits';
import { SCHEMA_VERSION } from '../../model/schemas/projectSchema';
import { assertFileSize, parseFileContent } from './projectFile';

const HEADER = `{"schemaVersion":${SCHEMA_VERSION},"projects":[`;
const SEPARATOR = ',';
const FOOTER = ']}';

export interface BackupEntry {
  text: string;
  /** In UTF-8, with SEPARATOR. */
  byteCount: number;
}

/** Serializes `bundle` and reads the result back. Throws ProjectFileError if an import would not restore all of it. */
export function* createBackupEntry(bundle: ProjectBundle): Task<BackupEntry> {
  const text = serializeProjectBundle(bundle);
  const byteCount = new TextEncoder().encode(text).length + SEPARATOR.length;
  assertFileSize(HEADER.length + byteCount + FOOTER.length);
  yield 0;
  const { omissions } = yield* parseFileContent(text);
  if (omissions.length > 0) throw omissions[0].error;
  return { text, byteCount };
}

function createBackupChunks(documents: string[]): string[] {
  return [HEADER, ...documents.flatMap((text, index) => (index === 0 ? [text] : [SEPARATOR, text])), FOOTER];
}

/**
 * Yields the text chunks of each backup file. A new file starts where one would exceed `maxFileBytes`, so that
 * every file can be imported and only one is held in memory.
 */
export async function* serializeBackupFiles(
  entries: Iterable<BackupEntry> | AsyncIterable<BackupEntry>,
  maxFileBytes = MAX_FILE_BYTES,
): AsyncGenerator<string[], void> {
  const capacity = maxFileBytes - HEADER.length - FOOTER.length;
  let documents: string[] = [];
  let usedBytes = 0;

  for await (const { text, byteCount } of entries) {
    if (documents.length > 0 && usedBytes + byteCount > capacity) {
      yield createBackupChunks(documents);
      documents = [];
      usedBytes = 0;
    }
    documents.push(text);
    usedBytes += byteCount;
  }
  if (documents.length > 0) yield createBackupChunks(documents);
}
