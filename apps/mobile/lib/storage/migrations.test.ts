import { readFileSync } from 'node:fs';

import { parseFileContent, runTask } from '@atrio/engine';
import { adaptNodeDatabase } from '@test/fakes/nodeSqlDatabase';
import Database from 'better-sqlite3';

import { loadProjectBundle } from '../projects/projectBundles';
import { createSqliteProjectRepository } from './sqliteProjectRepository';

// These fixtures stand for the files on users' devices. Never regenerate them.
describe.each(['version-1', 'version-1-pictures', 'version-2'])(
  'the project in test/fixtures/%s',
  (directoryName) => {
    const projectText = readFileSync(`test/fixtures/${directoryName}/project.json`, 'utf8');
    const { schemaVersion, traceImages: expectedImages = [], ...expectedProject } = JSON.parse(projectText);
    const expectedBundle = { project: expectedProject, images: expectedImages };

    it('opens from its project file', () => {
      expect(runTask(parseFileContent(projectText)).bundles).toMatchObject([expectedBundle]);
    });

    it('opens from its database', async () => {
      const database = new Database(readFileSync(`test/fixtures/${directoryName}/atrio.db`));
      const repository = createSqliteProjectRepository(async () => adaptNodeDatabase(database));

      const [{ id }] = await repository.listProjects();

      expect(await loadProjectBundle(repository, await repository.loadProject(id))).toMatchObject(
        expectedBundle,
      );
    });
  },
);
