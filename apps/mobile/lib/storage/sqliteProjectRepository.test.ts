import { assignProjectId, CancellationError, ProjectFileError } from '@atrio/engine';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { adaptNodeDatabase } from '@test/fakes/nodeSqlDatabase';
import { buildProjectRevision } from '@test/storage/projectRevisions';
import Database from 'better-sqlite3';

import { StorageFullError } from '../services/storageFullError';
import { createSqliteProjectRepository } from './sqliteProjectRepository';

const SMALL_PROJECT = buildEmptyProject();
const LARGE_PROJECT = buildProjectRevision(0);
const PREVIEW_BYTES = 10_000;

let database;
let repository;

beforeEach(() => {
  database = new Database(':memory:');
  repository = createSqliteProjectRepository(async () => adaptNodeDatabase(database));
});

afterEach(() => database.close());

/** Makes SQLite report a full disk for LARGE_PROJECT, but not for SMALL_PROJECT. */
function limitDatabaseSize() {
  database.pragma('max_page_count = 20');
}

describe('sqliteProjectRepository', () => {
  it('loads a saved project after a restart', async () => {
    const project = { ...buildGardenHouse(), name: `Baño '); DROP TABLE projects; --` };
    await repository.saveProjects([project]);

    const restartedRepository = createSqliteProjectRepository(async () => adaptNodeDatabase(database));
    expect(await restartedRepository.loadProject(project.id)).toEqual(project);
  });

  it('replaces the summary of a project that is saved again', async () => {
    await repository.saveProjects([SMALL_PROJECT]);
    await repository.saveProjects([{ ...buildEmptyProject(2), name: 'Loft', sourceTemplateId: 'penthouse' }]);

    expect(await repository.listProjects()).toEqual([
      {
        id: SMALL_PROJECT.id,
        name: 'Loft',
        floorCount: 2,
        updatedAt: SMALL_PROJECT.updatedAt,
        sourceTemplateId: 'penthouse',
      },
    ]);
  });

  it('lists the latest update first, whatever its UTC offset', async () => {
    await repository.saveProjects([
      { ...SMALL_PROJECT, id: 'earlier', updatedAt: '2027-01-01T12:00:00+09:00' },
      { ...SMALL_PROJECT, id: 'later', updatedAt: '2027-01-01T08:00:00Z' },
    ]);

    expect((await repository.listProjects()).map((summary) => summary.id)).toEqual(['later', 'earlier']);
  });

  it('lists 500 projects whose documents cannot be parsed', async () => {
    await repository.saveProjects(
      Array.from({ length: 500 }, (_, index) => assignProjectId(SMALL_PROJECT, `project-${index}`)),
    );
    database.exec(`UPDATE projects SET document = 'damaged'`);

    expect(await repository.listProjects()).toHaveLength(500);
  });

  it('rejects with ProjectFileError for a damaged document', async () => {
    await repository.saveProjects([SMALL_PROJECT]);
    database.exec(`UPDATE projects SET document = 'damaged'`);

    await expect(repository.loadProject(SMALL_PROJECT.id)).rejects.toThrow(ProjectFileError);
  });

  it('loads a version 1 document with a roof corner just out of range', async () => {
    const project = buildGardenHouse();
    await repository.saveProjects([project]);
    database.exec(`
      UPDATE projects SET document = json_set(document, '$.schemaVersion', 1, '$.roofs[0].outline[1][0]', 5000.0001)
    `);

    expect((await repository.loadProject(project.id)).roofs[0].outline[1][0]).toBe(5000);
  });

  it('loads no preview of a document above maxBytes', async () => {
    await repository.saveProjects([LARGE_PROJECT]);

    expect(await repository.loadPreview(LARGE_PROJECT.id, PREVIEW_BYTES)).toBeNull();
  });

  it('returns null for a deleted project', async () => {
    await repository.saveProjects([SMALL_PROJECT]);
    await repository.deleteProjects([SMALL_PROJECT.id]);

    expect(await repository.loadProject(SMALL_PROJECT.id)).toBeNull();
  });

  it('keeps the previous version when the disk is full', async () => {
    await repository.saveProjects([SMALL_PROJECT]);
    limitDatabaseSize();

    await expect(repository.saveProjects([LARGE_PROJECT])).rejects.toThrow(StorageFullError);
    expect(await repository.loadProject(SMALL_PROJECT.id)).toEqual(SMALL_PROJECT);
  });

  it('rejects with StorageFullError when a full disk has no space for the journal file', async () => {
    const runAsync = jest.fn().mockRejectedValue(new Error('unable to open database file'));
    const fullRepository = createSqliteProjectRepository(
      async () => ({ ...adaptNodeDatabase(database), runAsync }),
      () => true,
    );

    await expect(fullRepository.saveProjects([SMALL_PROJECT])).rejects.toThrow(StorageFullError);
  });

  it('reports a canceled save as canceled', async () => {
    const fullRepository = createSqliteProjectRepository(
      async () => adaptNodeDatabase(database),
      () => true,
    );
    const completeStep = jest.fn().mockRejectedValue(new CancellationError());

    await expect(fullRepository.saveProjects([SMALL_PROJECT], [], completeStep)).rejects.toThrow(
      CancellationError,
    );
  });

  it('stores none of several projects when the last does not fit', async () => {
    limitDatabaseSize();

    await expect(repository.saveProjects([buildGardenHouse(), LARGE_PROJECT])).rejects.toThrow(
      StorageFullError,
    );
    expect(await repository.listProjects()).toEqual([]);
  });

  it('commits a save that is requested during a failing transaction', async () => {
    limitDatabaseSize();
    await Promise.allSettled([
      repository.saveProjects([buildGardenHouse(), LARGE_PROJECT]),
      repository.saveProjects([SMALL_PROJECT]),
    ]);

    expect(await repository.loadProject(SMALL_PROJECT.id)).toEqual(SMALL_PROJECT);
  });

  it('opens the database again after a failed attempt', async () => {
    const openDatabase = jest
      .fn()
      .mockRejectedValueOnce(new Error('locked'))
      .mockResolvedValue(adaptNodeDatabase(database));
    const retryingRepository = createSqliteProjectRepository(openDatabase);

    await expect(retryingRepository.listProjects()).rejects.toThrow('locked');
    expect(await retryingRepository.listProjects()).toEqual([]);
  });
});

describe('a soft-deleted project', () => {
  const deletedAt = '2027-02-01T00:00:00.000Z';

  beforeEach(async () => {
    await repository.saveProjects([SMALL_PROJECT]);
    await repository.softDeleteProject(SMALL_PROJECT.id, deletedAt);
  });

  it('is listed only among the deleted projects', async () => {
    expect(await repository.listProjects()).toEqual([]);
    expect(await repository.listDeletedProjects()).toMatchObject([{ name: SMALL_PROJECT.name, deletedAt }]);
  });

  it('is loaded only for a preview', async () => {
    expect(await repository.loadProject(SMALL_PROJECT.id)).toBeNull();
    expect(await repository.loadPreview(SMALL_PROJECT.id, PREVIEW_BYTES)).toEqual(SMALL_PROJECT);
  });

  it('is unchanged after it is restored', async () => {
    await repository.restoreProject(SMALL_PROJECT.id);

    expect(await repository.loadProject(SMALL_PROJECT.id)).toEqual(SMALL_PROJECT);
  });
});
