import { randomUUID } from 'node:crypto';

import { buildEmptyProject } from '@test/builders/projects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { adaptNodeDatabase } from '@test/fakes/nodeSqlDatabase';
import Database from 'better-sqlite3';

import { NewerDataError } from '../services/newerDataError';
import { createSqliteProjectRepository } from '../storage/sqliteProjectRepository';
import { createAutosaveStore } from '../stores/autosaveStore';
import { createProjectLibrary } from './projectLibrary';

const PROJECT = buildEmptyProject();

function openLibrary(database) {
  const projectRepository = createSqliteProjectRepository(async () => adaptNodeDatabase(database));
  return createProjectLibrary(
    { ...createFakeServices(), projectRepository },
    createAutosaveStore(projectRepository),
    randomUUID,
  );
}

describe.each([
  ['database', 'PRAGMA user_version = 9'],
  ['document', `UPDATE projects SET document = json_set(document, '$.schemaVersion', 9, '$.newField', 1)`],
])('a %s of a newer release', (_, sql) => {
  it.each([
    ['loadProject', [PROJECT.id]],
    ['renameProject', [PROJECT.id, 'Loft']],
    ['duplicateProject', [PROJECT.id, 'Loft']],
  ])('makes %s reject and change no byte', async (methodName, parameters) => {
    const database = new Database(':memory:');
    await createSqliteProjectRepository(async () => adaptNodeDatabase(database)).saveProjects([PROJECT]);
    const expectedBytes = database.exec(sql).serialize();

    await expect(openLibrary(database)[methodName](...parameters)).rejects.toThrow(NewerDataError);
    expect(database.serialize().equals(expectedBytes)).toBe(true);
  });
});
