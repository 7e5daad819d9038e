import { randomUUID } from 'node:crypto';

import { CancellationError, parseProjectFile } from '@atrio/engine';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { createFakeServices } from '@test/fakes/fakeServices';

import { StorageFullError } from '../services/storageFullError';
import { createAutosaveStore } from '../stores/autosaveStore';
import { createProjectLibrary } from './projectLibrary';
import { shareBackup } from './projectSharing';

const HOUSE = buildGardenHouse();
const LOFT = { ...buildEmptyProject(), name: 'Loft' };

let services;
let library;

beforeEach(async () => {
  services = createFakeServices();
  library = createProjectLibrary(services, createAutosaveStore(services.projectRepository), randomUUID);
  await services.projectRepository.saveProjects([HOUSE, LOFT]);
});

function readSharedFile() {
  return services.fileStorage.readText(services.sharedFiles[0].uri);
}

describe('shareBackup', () => {
  it('shares a file with every project', async () => {
    await shareBackup(services, library, { title: 'Backup' });

    expect(parseProjectFile(await readSharedFile())).toEqual([HOUSE, LOFT]);
  });

  it('backs up the other projects and names an unreadable one', async () => {
    services.projectRows.get(HOUSE.id).document = 'damaged';

    expect(await shareBackup(services, library, { title: 'Backup' })).toMatchObject({
      fileCount: 1,
      omissions: [{ part: 'project', projectName: 'Garden house' }],
    });
    expect(parseProjectFile(await readSharedFile())).toEqual([LOFT]);
  });

  it('leaves out an unsaved project that an import would reject', async () => {
    jest.spyOn(library, 'loadProject').mockResolvedValueOnce({ ...HOUSE, walls: [] });
    await shareBackup(services, library, { title: 'Backup' });

    expect(parseProjectFile(await readSharedFile())).toEqual([LOFT]);
  });

  it('shares no file when no project is readable', async () => {
    for (const row of services.projectRows.values()) row.document = 'damaged';
    await shareBackup(services, library, { title: 'Backup' });

    expect(services.sharedFiles).toEqual([]);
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

  it('leaves no file when it is canceled during the write', async () => {
    const controller = new AbortController();
    const { writeFile } = services.fileStorage;
    services.fileStorage.writeFile = (fileName, chunks) => {
      controller.abort();
      return writeFile(fileName, chunks);
    };

    await expect(
      shareBackup(services, library, { title: 'Backup', signal: controller.signal }),
    ).rejects.toThrow(CancellationError);
    expect(services.fileStorage.files.size).toBe(0);
  });
});
