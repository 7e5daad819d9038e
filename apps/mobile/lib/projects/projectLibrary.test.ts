import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { createFakeServices } from '@test/fakes/fakeServices';
import { randomUUID } from 'node:crypto';

import { StorageFullError } from '../services/storageFullError';
import { createAutosaveStore } from '../stores/autosaveStore';
import { createProjectLibrary } from './projectLibrary';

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

  it('saves the mark of a part of a building', async () => {
    autosaveStore.getState().scheduleSave(LOFT);
    await library.setPartOfBuilding(LOFT.id, true);

    expect(await services.projectRepository.loadProject(LOFT.id)).toMatchObject({ isPartOfBuilding: true });
  });

  it('keeps the unsaved edits when a rename fails', async () => {
    autosaveStore.getState().scheduleSave({ ...LOFT, northAngle: 90 });
    services.deviceState.isStorageFull = true;

    await expect(library.renameProject(LOFT.id, 'Studio')).rejects.toThrow(StorageFullError);
    expect(await library.loadProject(LOFT.id)).toMatchObject({ name: 'Loft', northAngle: 90 });
  });

  it('keeps a duplicate when its original is deleted', async () => {
    await library.duplicateProject(HOUSE.id, 'Copy');
    await library.deleteProjects([HOUSE.id]);
    const [copy] = await library.listProjects();

    expect(await library.loadProject(copy.id)).toMatchObject({ name: 'Copy', walls: HOUSE.walls });
  });
});

describe('a soft-deleted project', () => {
  async function restoreFirstProject() {
    const [summary] = await library.listDeletedProjects();
    await library.restoreProject(summary);
  }

  it('is restored with the edits that were not saved yet', async () => {
    autosaveStore.getState().scheduleSave({ ...LOFT, northAngle: 90 });
    await library.softDeleteProject(LOFT.id);
    await restoreFirstProject();

    expect(await services.projectRepository.loadProject(LOFT.id)).toEqual({ ...LOFT, northAngle: 90 });
  });

  it('is restored with a number if its name is now in use', async () => {
    await library.softDeleteProject(LOFT.id);
    await library.addProjects([LOFT]);
    await restoreFirstProject();

    expect(await library.loadProject(LOFT.id)).toMatchObject({ name: 'Loft (2)' });
  });

  it.each([
    ['2027-06-30T23:59:59Z', true],
    ['2027-07-01T00:00:00Z', false],
  ])('from 1 June is still stored at %s: %s', async (now, isStored) => {
    await library.softDeleteProject(LOFT.id);
    jest.setSystemTime(new Date(now));
    await library.deleteExpiredProjects();

    expect(services.projectRows.has(LOFT.id)).toBe(isStored);
  });
});
