import { randomUUID } from 'node:crypto';

import {
  assignProjectId,
  CancellationError,
  MAX_FILE_BYTES,
  serializeProject,
  serializeProjectBundle,
} from '@atrio/engine';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { buildCabinXml, zipHomeXml } from '@test/builders/sweetHomes';
import { buildTracedProject, PLAN_IMAGE } from '@test/builders/tracedProjects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { adaptNodeDatabase } from '@test/fakes/nodeSqlDatabase';
import Database from 'better-sqlite3';

import { TextDecodingError } from '../services/fileStorage';
import { StorageFullError } from '../services/storageFullError';
import { createSqliteProjectRepository } from '../storage/sqliteProjectRepository';
import { createAutosaveStore } from '../stores/autosaveStore';
import { importFile } from './projectImport';
import { createProjectLibrary } from './projectLibrary';
import { shareProjectFile } from './projectSharing';

const HOUSE = { ...buildGardenHouse(), updatedAt: '2020-02-01T00:00:00Z' };
const LOFT = { ...buildEmptyProject(), name: 'Loft', updatedAt: '2020-01-01T00:00:00Z' };

let services;
let library;

function createLibrary(projectRepository) {
  return createProjectLibrary(
    { ...services, projectRepository },
    createAutosaveStore(projectRepository),
    randomUUID,
  );
}

beforeEach(async () => {
  services = createFakeServices();
  library = createLibrary(services.projectRepository);
  await services.projectRepository.saveProjects([HOUSE, LOFT]);
});

afterEach(() => jest.restoreAllMocks());

async function listNames() {
  return (await library.listProjects()).map((summary) => summary.name);
}

async function importText(text: string, fileFields = {}) {
  const file = { ...(await services.preparePickedFile(text)), ...fileFields };
  return (await importFile(library, services.fileStorage, file)).projects;
}

async function importBackup(projects: unknown[]) {
  const file = await services.preparePickedFile(JSON.stringify({ schemaVersion: 1, projects }));
  return importFile(library, services.fileStorage, file);
}

describe('importFile', () => {
  it('restores a shared project under a new id', async () => {
    await shareProjectFile(services, HOUSE);
    const [{ id, updatedAt }] = await importText(
      await services.fileStorage.readText(services.sharedFiles[0].uri),
    );

    expect(await library.loadProject(id)).toEqual({
      ...assignProjectId(HOUSE, id),
      name: 'Garden house (2)',
      updatedAt,
    });
  });

  it('does not overwrite the project with the same id', async () => {
    await importText(serializeProject({ ...HOUSE, name: 'Imported' }));

    expect(await listNames()).toEqual(['Imported', 'Garden house', 'Loft']);
  });

  it('numbers the projects whose names are in use', async () => {
    const { projects } = await importBackup([LOFT, LOFT]);

    expect(projects.map(({ name }) => name)).toEqual(['Loft (2)', 'Loft (3)']);
  });

  it("keeps the date of a backup's only project", async () => {
    const { projects } = await importBackup([LOFT]);

    expect(projects).toMatchObject([{ updatedAt: LOFT.updatedAt }]);
  });

  it('imports the readable projects of a backup', async () => {
    await importBackup([
      { ...HOUSE, floors: [] },
      { ...LOFT, name: 'Studio' },
    ]);

    expect(await listNames()).toEqual(['Garden house', 'Loft', 'Studio']);
  });

  it('names the unreadable projects of a backup', async () => {
    const { omissions } = await importBackup([LOFT, { ...HOUSE, floors: [] }, null]);

    expect(omissions).toMatchObject([
      { part: 'project', projectName: 'Garden house', error: { path: 'projects[1].floors' } },
      { part: 'project', projectName: null },
    ]);
  });

  it('rejects a backup without a readable project with its first fault', async () => {
    await expect(importBackup([{ ...HOUSE, floors: [] }])).rejects.toMatchObject({
      path: 'projects[0].floors',
    });
  });

  it('rejects a backup with more than 1,000 unreadable entries', async () => {
    await expect(importBackup([LOFT, ...Array(1001).fill(0)])).rejects.toMatchObject({
      code: 'missingValue',
    });
  });

  it('rejects an oversized file without reading it', async () => {
    const readText = jest.spyOn(services.fileStorage, 'readText');

    await expect(importText('', { byteCount: MAX_FILE_BYTES + 1 })).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect(readText).not.toHaveBeenCalled();
  });

  it('rejects a file that is not text as invalid JSON', async () => {
    jest.spyOn(services.fileStorage, 'readText').mockRejectedValue(new TextDecodingError('photo.jpg'));

    await expect(importText('')).rejects.toMatchObject({ code: 'invalidJson' });
  });

  it('adds no project and leaves no file when the disk is full', async () => {
    const file = await services.preparePickedFile(serializeProject(HOUSE));
    services.deviceState.isStorageFull = true;

    await expect(importFile(library, services.fileStorage, file)).rejects.toThrow(StorageFullError);
    expect(await listNames()).toEqual(['Garden house', 'Loft']);
    expect(services.fileStorage.files.size).toBe(0);
  });

  it('deletes the temporary copy of the picked file', async () => {
    await importText(serializeProject(HOUSE));

    expect(services.fileStorage.files.size).toBe(0);
  });
});

describe.each([
  [
    'a project file',
    serializeProjectBundle({
      project: buildTracedProject(HOUSE, PLAN_IMAGE.id, HOUSE.floors[0].id),
      images: [PLAN_IMAGE],
    }),
  ],
  ['a Sweet Home 3D file', zipHomeXml(buildCabinXml())],
])('the import of %s', (_, content) => {
  let database;
  let controller;

  beforeEach(async () => {
    database = new Database(':memory:');
    controller = new AbortController();
    library = createLibrary(createSqliteProjectRepository(async () => adaptNodeDatabase(database)));
    await library.listProjects();
    // Each step appears to take a second, so it ends its slice.
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
  });

  function countRows(tableName: string) {
    return database.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get();
  }

  async function importWithProgress(onProgress) {
    const options = { unit: 'metric', palette: 'standard', signal: controller.signal, onProgress };
    return importFile(library, services.fileStorage, await services.preparePickedFile(content), options);
  }

  it('reports progress that rises from 0 to 1', async () => {
    const percentages = [];
    await importWithProgress((progress) => percentages.push(Number((100 * progress).toFixed(6))));

    expect(percentages).toEqual([0, ...percentages.slice(1, -1).sort((a, b) => a - b), 100]);
  });

  it.each([
    ['during parsing', (progress) => progress > 0],
    ['after its last row is written', () => countRows('projects') > 0],
  ])('leaves no row and no file when it is canceled %s', async (_phase, shouldCancel) => {
    const result = importWithProgress((progress) => shouldCancel(progress) && controller.abort());

    await expect(result).rejects.toThrow(CancellationError);
    expect([countRows('projects'), countRows('images'), services.fileStorage.files.size]).toEqual([0, 0, 0]);
  });
});
