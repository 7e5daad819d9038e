import { buildEmptyProject } from '@test/builders/projects';

import { StorageFullError } from '../services/storageFullError';
import { createAutosaveStore, RETRY_DELAY_MS } from './autosaveStore';

const FIRST_EDIT = buildEmptyProject();
const SECOND_EDIT = { ...FIRST_EDIT, name: 'Loft' };

function setUpStore() {
  const saveProjects = jest.fn().mockResolvedValue(undefined);
  const store = createAutosaveStore({ saveProjects });
  return { ...store.getState(), store, saveProjects };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosaveStore', () => {
  it('saves only the last edit, 2 s after it', async () => {
    const { scheduleSave, saveProjects } = setUpStore();
    scheduleSave(FIRST_EDIT);
    await jest.advanceTimersByTimeAsync(1500);
    scheduleSave(SECOND_EDIT);
    await jest.advanceTimersByTimeAsync(1999);
    expect(saveProjects).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(saveProjects.mock.calls).toEqual([[[SECOND_EDIT]]]);
  });

  it('saves every 5 s while edits are 1 s apart', async () => {
    const { scheduleSave, saveProjects } = setUpStore();
    for (let editCount = 1; editCount <= 16; editCount++) {
      scheduleSave({ ...FIRST_EDIT, name: `Edit ${editCount}` });
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(saveProjects.mock.calls.map(([[project]]) => project.name)).toEqual([
      'Edit 5',
      'Edit 10',
      'Edit 15',
    ]);
  });

  it('leaves no timer running after the last edit is saved', async () => {
    setUpStore().scheduleSave(FIRST_EDIT);
    await jest.advanceTimersByTimeAsync(2000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('writes nothing on a flush without edits', async () => {
    const { flushSaves, saveProjects } = setUpStore();
    await flushSaves();

    expect(saveProjects).not.toHaveBeenCalled();
  });

  it('saves an edit that is made during a save', async () => {
    const { scheduleSave, saveProjects } = setUpStore();
    saveProjects.mockImplementationOnce(async () => scheduleSave(SECOND_EDIT));
    scheduleSave(FIRST_EDIT);
    await jest.runAllTimersAsync();

    expect(saveProjects).toHaveBeenLastCalledWith([SECOND_EDIT]);
  });

  it.each([
    ['storageFull', new StorageFullError()],
    ['unknown', new Error('I/O error')],
  ])('keeps the edit and reports %s when a save fails', async (failure, error) => {
    const { store, scheduleSave, flushSaves, saveProjects } = setUpStore();
    saveProjects.mockRejectedValue(error);
    scheduleSave(FIRST_EDIT);
    await flushSaves();

    expect(store.getState()).toMatchObject({
      failure,
      unsavedProjects: new Map([[FIRST_EDIT.id, FIRST_EDIT]]),
    });
  });

  it('saves a project while another one fails', async () => {
    const { store, scheduleSave, flushSaves, saveProjects } = setUpStore();
    saveProjects.mockRejectedValueOnce(new StorageFullError());
    scheduleSave(FIRST_EDIT);
    scheduleSave({ ...FIRST_EDIT, id: 'other-project' });
    await flushSaves();

    expect(store.getState()).toMatchObject({
      failure: 'storageFull',
      unsavedProjects: new Map([[FIRST_EDIT.id, FIRST_EDIT]]),
    });
  });

  it('saves an edit that is made during a superseding write', async () => {
    const { scheduleSave, supersedeSaves, saveProjects } = setUpStore();
    await supersedeSaves([FIRST_EDIT.id], async () => scheduleSave(SECOND_EDIT));
    await jest.runAllTimersAsync();

    expect(saveProjects).toHaveBeenCalledWith([SECOND_EDIT]);
  });

  it('retries a failed save', async () => {
    const { store, scheduleSave, flushSaves, saveProjects } = setUpStore();
    saveProjects.mockRejectedValueOnce(new StorageFullError());
    scheduleSave(FIRST_EDIT);
    await flushSaves();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(store.getState()).toMatchObject({ failure: null, unsavedProjects: new Map() });
  });

  it.each([
    [FIRST_EDIT.id, null],
    ['other-project', 'storageFull'],
  ])('after the deletion of "%s" reports the failure %s', async (projectId, expectedFailure) => {
    const { store, scheduleSave, flushSaves, supersedeSaves, saveProjects } = setUpStore();
    saveProjects.mockRejectedValue(new StorageFullError());
    scheduleSave(FIRST_EDIT);
    await flushSaves();
    await supersedeSaves([projectId], async () => {});

    expect(store.getState().failure).toBe(expectedFailure);
  });

  it('does not save an edit after its project is deleted', async () => {
    const { scheduleSave, flushSaves, supersedeSaves, saveProjects } = setUpStore();
    scheduleSave(FIRST_EDIT);
    await Promise.all([supersedeSaves([FIRST_EDIT.id], async () => {}), flushSaves()]);

    expect(saveProjects).not.toHaveBeenCalled();
  });
});
