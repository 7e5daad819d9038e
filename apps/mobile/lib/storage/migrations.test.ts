import { readFileSync } from 'node:fs';

import { parseProjectFile } from '@atrio/engine';
import { adaptNodeDatabase } from '@test/fakes/nodeSqlDatabase';
import Database from 'better-sqlite3';

import { createSqliteProjectRepository } from './sqliteProjectRepository';

// These fixtures stand for the files on users' devices. Never regenerate them.
const PROJECT_TEXT = readFileSync('test/fixtures/version-1/project.json', 'utf8');
const DATABASE_BYTES = readFileSync('test/fixtures/version-1/atrio.db');

describe('version 1 data with every kind of entity', () => {
  const expectedProject = JSON.parse(PROJECT_TEXT);

  it('opens from a project file', () => {
    expect(parseProjectFile(PROJECT_TEXT)).toMatchObject([expectedProject]);
  });

  it('opens from a database', async () => {
    const repository = createSqliteProjectRepository(async () =>
      adaptNodeDatabase(new Database(DATABASE_BYTES)),
    );

    expect(await repository.loadProject(expectedProject.id)).toMatchObject(expectedProject);
  });
});
