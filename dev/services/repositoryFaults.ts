import { NewerDataError } from '@/lib/services/newerDataError';
import type { ProjectRepository } from '@/lib/services/projectRepository';

import { assertFreeStorage, type DeviceState } from './deviceState';

const NEWER_USER_VERSION = 999;

/** Returns `repository` with the failures that `deviceState` selects. */
export function addRepositoryFaults(
  repository: ProjectRepository,
  deviceState: DeviceState,
): ProjectRepository {
  function getAvailableRepository(): ProjectRepository {
    if (deviceState.isDatabaseUnavailable)
      throw new Error('Simulated failure: isDatabaseUnavailable is true');
    if (deviceState.isDatabaseNewer) throw new NewerDataError('database', NEWER_USER_VERSION);
    return repository;
  }

  return {
    listProjects: async () => getAvailableRepository().listProjects(),
    listDeletedProjects: async () => getAvailableRepository().listDeletedProjects(),
    loadProject: async (id) => getAvailableRepository().loadProject(id),
    loadPreview: async (id, maxBytes) => getAvailableRepository().loadPreview(id, maxBytes),
    async saveProjects(projects, newImages, completeStep) {
      assertFreeStorage(deviceState);
      await getAvailableRepository().saveProjects(projects, newImages, completeStep);
    },
    async softDeleteProject(id, deletedAt) {
      assertFreeStorage(deviceState);
      await getAvailableRepository().softDeleteProject(id, deletedAt);
    },
    restoreProject: async (id) => getAvailableRepository().restoreProject(id),
    deleteProjects: async (ids) => getAvailableRepository().deleteProjects(ids),
    loadImage: async (id) => getAvailableRepository().loadImage(id),
    deleteUnusedImages: async (retainedIds) => getAvailableRepository().deleteUnusedImages(retainedIds),
  };
}
