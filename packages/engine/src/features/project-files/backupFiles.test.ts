import { buildEmptyProject } from '@test/builders/projects';

import { runTask } from '../../foundation/tasks/task';
import { MAX_FILE_BYTES } from '../../model/schemas/limits';
import { createBackupEntry, serializeBackupFiles } from './backupFiles';
import { parseProjectFile } from './projectFile';

const PROJECTS = Array.from({ length: 7 }, (_, index) => ({
  ...buildEmptyProject(),
  name: `${'家'.repeat(50)} ${index}`,
}));
const SMALL_FILE_BYTES = 1800;

function createEntry(project) {
  return runTask(createBackupEntry({ project, images: [] }));
}

async function collectFiles(maxFileBytes?: number) {
  const files: string[] = [];
  const entries = PROJECTS.map(createEntry);
  for await (const chunks of serializeBackupFiles(entries, maxFileBytes)) files.push(chunks.join(''));
  return files;
}

describe('serializeBackupFiles', () => {
  it('writes a small library to one file', async () => {
    expect((await collectFiles()).map(parseProjectFile)).toEqual([PROJECTS]);
  });

  it('keeps each file within maxFileBytes in UTF-8', async () => {
    const byteCounts = (await collectFiles(SMALL_FILE_BYTES)).map((text) => Buffer.byteLength(text));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(SMALL_FILE_BYTES);
  });

  it('writes each project once when it splits the library', async () => {
    expect((await collectFiles(SMALL_FILE_BYTES)).flatMap(parseProjectFile)).toEqual(PROJECTS);
  });
});

describe('createBackupEntry', () => {
  it('rejects a project that alone exceeds the size of a file in UTF-8', () => {
    const project = { ...PROJECTS[0], excludedBomKeys: ['家'.repeat(MAX_FILE_BYTES / 3)] };

    expect(() => createEntry(project)).toThrow(expect.objectContaining({ code: 'fileTooLarge' }));
  });

  it('rejects a project that an import would reject', () => {
    expect(() => createEntry({ ...PROJECTS[0], latitude: 91 })).toThrow(
      expect.objectContaining({ code: 'valueOutOfRange' }),
    );
  });
});
