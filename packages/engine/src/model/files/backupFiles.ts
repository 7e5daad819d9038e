import { MAX_FILE_BYTES } from '../schemas/limits';
import { SCHEMA_VERSION } from '../schemas/projectSchema';
import { serializeProjectBundle, type ProjectBundle } from './projectBundle';

const HEADER = `{"schemaVersion":${SCHEMA_VERSION},"projects":[`;
const SEPARATOR = ',';
const FOOTER = ']}';

function createBackupChunks(documents: string[]): string[] {
  return [HEADER, ...documents.flatMap((text, index) => (index === 0 ? [text] : [SEPARATOR, text])), FOOTER];
}

/**
 * Yields the text chunks of each backup file. A new file starts where one would exceed `maxFileBytes`, so that
 * every file can be imported and only one is held in memory.
 */
export async function* serializeBackupFiles(
  bundles: Iterable<ProjectBundle> | AsyncIterable<ProjectBundle>,
  maxFileBytes = MAX_FILE_BYTES,
): AsyncGenerator<string[], void> {
  const capacity = maxFileBytes - HEADER.length - FOOTER.length;
  let documents: string[] = [];
  let usedBytes = 0;

  for await (const bundle of bundles) {
    const text = serializeProjectBundle(bundle);
    const byteCount = new TextEncoder().encode(text).length + SEPARATOR.length;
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
