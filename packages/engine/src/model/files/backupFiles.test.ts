import { buildEmptyProject } from '@test/builders/projects';

import { parseProjectFile } from '../../features/project-files/projectFile';
import { serializeBackupFiles } from './backupFiles';

const PROJECTS = Array.from({ length: 7 }, (_, index) => ({
  ...buildEmptyProject(),
  name: `${'家'.repeat(50)} ${index}`,
}));
const SMALL_FILE_BYTES = 1800;

async function collectFiles(maxFileBytes?: number) {
  const files: string[] = [];
  const bundles = PROJECTS.map((project) => ({ project, images: [] }));
  for await (const chunks of serializeBackupFiles(bundles, maxFileBytes)) files.push(chunks.join(''));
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
