import {
  assignProjectId,
  CancellationError,
  MAX_FILE_BYTES,
  parseProjectFile,
  serializeProject,
} from '@atrio/engine';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { randomUUID } from 'node:crypto';

import { StorageFullError } from '../services/storageFullError';
import { createAutosaveStore } from '../stores/autosaveStore';
import { importProjectFile } from './projectImport';
import { createProjectLibrary } from './projectLibrary';
import { shareBackup, shareProjectFile } from './projectSharing';

const HOUSE = buildGardenHouse();
const LOFT = { ...buildEmptyProject(), name: 'Loft' };

let services;
let autosaveStore;
let library;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-06-01T00:00:00Z') });
  services = createFakeServices();
  autosaveStore = createAutosaveStore(services.projectRepository);
  library = createProjectLibrary(services, autosaveStore, randomUUID);
  await services.projectRepository.saveProjects([HOUSE, LOFT]);
});

afterEach(() => jest.useRealTimers());

async function listNames() {
  return (await library.listProjects()).map((summary) => summary.name);
}

async function importText(text: string, fileFields = {}) {
  const file = { ...(await services.preparePickedFile(text)), ...fileFields };
  return importProjectFile(library, services.fileStorage, file);
}

function readSharedFile() {
  return services.fileStorage.readText(services.sharedFiles[0].uri);
}

describe('projectLibrary', () => {
  it('loads the unsaved version of a project', async () => {
    autosaveStore.getState().scheduleSave({ ...LOFT, northAngle: 90 });

    expect(await library.loadProject(LOFT.id)).toMatchObject({ northAngle: 90 });
  });

  it('lists a project with unsaved edits once, and first', async () => {
    autosaveStore.getState().scheduleSave(LOFT);

    expect(await listNames()).toEqual(['Loft', 'Garden house']);
  });

  it('keeps both the unsaved edits and the new name of a renamed project', async () => {
    autosaveStore.getState().scheduleSave({ ...LOFT, northAngle: 90 });
    await library.renameProject(LOFT.id, 'Studio');
    await jest.runAllTimersAsync();

    expect(await services.projectRepository.loadProject(LOFT.id)).toMatchObject({
      name: 'Studio',
      northAngle: 90,
    });
  });

  it('keeps a duplicate when its original is deleted', async () => {
    await library.duplicateProject(HOUSE.id, 'Copy');
    await library.deleteProject(HOUSE.id);
    const [copy] = await library.listProjects();

    expect(await library.loadProject(copy.id)).toMatchObject({ name: 'Copy', walls: HOUSE.walls });
  });
});

describe('importProjectFile', () => {
  it('restores a shared project under a new id', async () => {
    await shareProjectFile(services, HOUSE);
    const [{ id, updatedAt }] = await importText(await readSharedFile());

    expect(await library.loadProject(id)).toEqual({ ...assignProjectId(HOUSE, id), updatedAt });
  });

  it('does not overwrite the project with the same id', async () => {
    await importText(serializeProject({ ...HOUSE, name: 'Imported' }));

    expect(await listNames()).toEqual(['Imported', 'Garden house', 'Loft']);
  });

  it('imports nothing from a backup with one invalid project', async () => {
    const text = JSON.stringify({ schemaVersion: 1, projects: [LOFT, { ...HOUSE, floors: [] }] });

    await expect(importText(text)).rejects.toMatchObject({ path: 'projects[1].floors' });
    expect(await listNames()).toEqual(['Garden house', 'Loft']);
  });

  it('rejects an oversized file without reading it', async () => {
    const readText = jest.spyOn(services.fileStorage, 'readText');

    await expect(importText('', { byteCount: MAX_FILE_BYTES + 1 })).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect(readText).not.toHaveBeenCalled();
  });

  it('adds no project and leaves no file when the disk is full', async () => {
    const file = await services.preparePickedFile(serializeProject(HOUSE));
    services.deviceState.isStorageFull = true;

    await expect(importProjectFile(library, services.fileStorage, file)).rejects.toThrow(StorageFullError);
    expect(await listNames()).toEqual(['Garden house', 'Loft']);
    expect(services.fileStorage.files.size).toBe(0);
  });

  it('deletes the temporary copy of the picked file', async () => {
    await importText(serializeProject(HOUSE));

    expect(services.fileStorage.files.size).toBe(0);
  });
});

describe('shareBackup', () => {
  it('shares a file with every project', async () => {
    await shareBackup(services, library, { title: 'Backup' });

    expect(parseProjectFile(await readSharedFile())).toEqual([HOUSE, LOFT]);
  });

  it('backs up the other projects and names an unreadable one', async () => {
    services.projectRows.get(HOUSE.id).document = 'damaged';

    expect(await shareBackup(services, library, { title: 'Backup' })).toEqual({
      fileCount: 1,
      skippedNames: ['Garden house'],
    });
    expect(parseProjectFile(await readSharedFile())).toEqual([LOFT]);
  });

  it('shares nothing when the disk is full', async () => {
    services.deviceState.isStorageFull = true;

    await expect(shareBackup(services, library, { title: 'Backup' })).rejects.toThrow(StorageFullError);
    expect(services.sharedFiles).toEqual([]);
  });

  it.each([0.5, 1])('leaves no file when it is canceled at progress %d', async (abortProgress) => {
    const controller = new AbortController();
    const onProgress = (progress) => progress === abortProgress && controller.abort();
    const options = { title: 'Backup', signal: controller.signal, onProgress };

    await expect(shareBackup(services, library, options)).rejects.toThrow(CancellationError);
    expect(services.fileStorage.files.size).toBe(0);
  });
});
