import { applyCommands, buildFlatWithTwoDesigns, getWorkQuantities } from '@test/builders/renovations';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  addDesign,
  getDesignProject,
  getImageIds,
  MAX_FILE_BYTES,
  MAX_IMAGE_BASE64_LENGTH,
  parseFileContent,
  parseProjectFile,
  runTask,
  serializeProject,
  serializeProjectBundle,
} from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { buildTracedProject, PLAN_IMAGE } from '@test/builders/tracedProjects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { adaptNodeDatabase } from '@test/fakes/nodeSqlDatabase';
import Database from 'better-sqlite3';

import { exportProject } from '../export/exportProject';
import { StorageFullError } from '../services/storageFullError';
import { createSqliteProjectRepository } from '../storage/sqliteProjectRepository';
import { createAutosaveStore } from '../stores/autosaveStore';
import { importFile } from './projectImport';
import { createProjectLibrary } from './projectLibrary';
import { shareBackup, shareProjectFile } from './projectSharing';

const PROJECT = buildTracedProject();

let database;
let repository;
let services;
let autosaveStore;
let library;

beforeEach(async () => {
  database = new Database(':memory:');
  repository = createSqliteProjectRepository(async () => adaptNodeDatabase(database));
  services = { ...createFakeServices(), projectRepository: repository };
  autosaveStore = createAutosaveStore(repository);
  library = createProjectLibrary(services, autosaveStore, randomUUID);
  await repository.saveProjects([PROJECT], [PLAN_IMAGE]);
});

afterEach(() => {
  jest.useRealTimers();
  database.close();
});

function countRows(tableName: string) {
  return database.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get();
}

async function loadBase64(project) {
  return (await repository.loadImage(getImageIds(project)[0]))?.base64;
}

async function importContent(content: string | Uint8Array) {
  const file = await services.preparePickedFile(content);
  return (await importFile(library, services.fileStorage, file)).projects;
}

function serializeWithImage(base64: string) {
  return serializeProjectBundle({ project: PROJECT, images: [{ ...PLAN_IMAGE, base64 }] });
}

async function autosaveProject(project) {
  autosaveStore.getState().scheduleSave(project);
  await autosaveStore.getState().flushSaves();
}

describe('a stored image', () => {
  beforeEach(() => jest.useFakeTimers());

  it('is not rewritten by an autosave', async () => {
    const countChanges = () => database.prepare('SELECT total_changes()').pluck().get();
    const initialCount = countChanges();

    await autosaveProject({ ...PROJECT, northAngle: 90 });

    expect(countChanges() - initialCount).toBe(1);
    expect(database.prepare('SELECT document FROM projects').pluck().get()).not.toContain(PLAN_IMAGE.base64);
  });

  it('is deleted with its project', async () => {
    await library.deleteProjects([PROJECT.id]);

    expect(countRows('images')).toBe(0);
  });

  it('survives the cleanup while its project is soft-deleted', async () => {
    await library.softDeleteProject(PROJECT.id);
    await library.deleteUnusedImages();

    expect(await loadBase64(PROJECT)).toBe(PLAN_IMAGE.base64);
  });

  it('is deleted with its expired project', async () => {
    await repository.softDeleteProject(PROJECT.id, '2020-01-01T00:00:00.000Z');
    await library.deleteExpiredProjects();

    expect(['projects', 'deleted_projects', 'images'].map(countRows)).toEqual([0, 0, 0]);
  });

  it('stays for a duplicate when the original is deleted', async () => {
    await library.duplicateProject(PROJECT.id, 'Copy');
    await library.deleteProjects([PROJECT.id]);

    const [{ id }] = await library.listProjects();
    expect(await loadBase64(await library.loadProject(id))).toBe(PLAN_IMAGE.base64);
  });

  it('stays for undo after the removal of its picture is saved', async () => {
    await autosaveProject(buildEmptyProject());

    expect(await loadBase64(PROJECT)).toBe(PLAN_IMAGE.base64);
  });

  it('is deleted by the cleanup after its picture is removed', async () => {
    await autosaveProject(buildEmptyProject());
    await library.deleteUnusedImages();

    expect(countRows('images')).toBe(0);
  });

  it('survives the cleanup while only an unsaved project refers to it', async () => {
    await autosaveProject(buildEmptyProject());
    autosaveStore.getState().scheduleSave(PROJECT);
    await library.deleteUnusedImages();

    expect(countRows('images')).toBe(1);
  });

  it('can be added to a version 1 database, whose project stays unchanged', async () => {
    const oldDatabase = new Database(readFileSync('test/fixtures/version-1/atrio.db'));
    const { schemaVersion, ...oldProject } = JSON.parse(
      oldDatabase.prepare('SELECT document FROM projects').pluck().get(),
    );
    const oldRepository = createSqliteProjectRepository(async () => adaptNodeDatabase(oldDatabase));

    await oldRepository.saveProjects([], [PLAN_IMAGE]);

    expect(await oldRepository.loadImage(PLAN_IMAGE.id)).toEqual(PLAN_IMAGE);
    expect(await oldRepository.loadProject(oldProject.id)).toMatchObject(oldProject);
  });
});

describe.each([
  ['is missing', 'DELETE FROM images'],
  ['is not base64', `UPDATE images SET base64 = '%%%'`],
  ['is not text', `UPDATE images SET base64 = x'00ff'`],
  ['cannot be read', 'DROP TABLE images'],
])('a backup of a project whose image row %s', (_, sql) => {
  beforeEach(() => void database.exec(sql));

  it('restores the project without the picture', async () => {
    await shareBackup(services, library, { title: 'Backup' });

    const text = await services.fileStorage.readText(services.sharedFiles[0].uri);
    expect(parseProjectFile(text)).toEqual([buildEmptyProject()]);
  });

  it('names the project', async () => {
    const { omissions } = await shareBackup(services, library, { title: 'Backup' });

    expect(omissions).toEqual([{ part: 'picture', projectName: PROJECT.name }]);
  });
});

describe('an image in a file', () => {
  it('is part of the shared project', async () => {
    await shareProjectFile(services, PROJECT);

    const text = await services.fileStorage.readText(services.sharedFiles[0].uri);
    expect(runTask(parseFileContent(text)).bundles).toEqual([{ project: PROJECT, images: [PLAN_IMAGE] }]);
  });

  it('is part of the JSON export', async () => {
    const { uri } = await exportProject(services, { project: PROJECT, options: { format: 'json' } });

    expect(runTask(parseFileContent(await services.fileStorage.readText(uri))).bundles).toMatchObject([
      { images: [PLAN_IMAGE] },
    ]);
  });

  it('does not replace a stored image with the same id', async () => {
    const [importedProject] = await importContent(serializeWithImage('T3RoZXI='));

    expect([await loadBase64(PROJECT), await loadBase64(importedProject)]).toEqual([
      PLAN_IMAGE.base64,
      'T3RoZXI=',
    ]);
  });

  it.each([
    ['missing', 'danglingReference', serializeProject(PROJECT)],
    ['not base64', 'invalidValue', serializeWithImage('file:///plan.png')],
    ['too large', 'valueOutOfRange', serializeWithImage('A'.repeat(MAX_IMAGE_BASE64_LENGTH + 1))],
  ])('that is %s is left out of the imported project and reported as %s', async (_, code, text) => {
    const { projects, omissions } = await importFile(
      library,
      services.fileStorage,
      await services.preparePickedFile(text),
    );

    expect(projects.map(getImageIds)).toEqual([[]]);
    expect(omissions).toMatchObject([{ part: 'picture', projectName: PROJECT.name, error: { code } }]);
  });

  it('that does not fit the disk adds no project', async () => {
    database.pragma('max_page_count = 20');

    await expect(importContent(serializeWithImage('A'.repeat(MAX_IMAGE_BASE64_LENGTH)))).rejects.toThrow(
      StorageFullError,
    );
    expect([countRows('projects'), countRows('images')]).toEqual([1, 1]);
  });

  it('is restored for each of 200 projects from backup files within the size limit', async () => {
    const projectCount = 200;
    const buildBase64 = (name: string) => name.padEnd(MAX_IMAGE_BASE64_LENGTH, 'A');
    await library.deleteProjects([PROJECT.id]);
    for (let index = 0; index < projectCount; index++) {
      const name = String(index);
      await library.addProjects(
        [buildTracedProject({ ...PROJECT, name }, name)],
        [{ id: name, base64: buildBase64(name) }],
      );
    }
    await shareBackup(services, library, { title: 'Backup' });
    database.exec('DELETE FROM projects; DELETE FROM images');

    let restoredCount = 0;
    for (const { uri } of services.sharedFiles) {
      const bytes = await services.fileStorage.readBytes(uri);
      expect(bytes.length).toBeLessThanOrEqual(MAX_FILE_BYTES);
      for (const project of await importContent(bytes)) {
        if ((await loadBase64(project)) === buildBase64(project.name)) restoredCount += 1;
      }
    }
    expect(restoredCount).toBe(projectCount);
  });
});

describe('a backup of a renovation', () => {
  const project = applyCommands(buildTracedProject(buildFlatWithTwoDesigns()), addDesign);

  async function restoreBackup() {
    await repository.saveProjects([project]);
    await shareBackup(services, library, { title: 'Backup' });
    database.exec('DELETE FROM projects; DELETE FROM images');
    return (await importContent(await services.fileStorage.readBytes(services.sharedFiles[0].uri))).find(
      ({ designs }) => designs,
    );
  }

  it('restores the work of each design', async () => {
    const getWork = (source) => [1, 2, 3].map((key) => getWorkQuantities(getDesignProject(source, key)));

    expect(getWork(await restoreBackup())).toEqual(getWork(project));
  });

  it('restores a picture that only an inactive design shows', async () => {
    expect(await loadBase64(await restoreBackup())).toBe(PLAN_IMAGE.base64);
  });
});
