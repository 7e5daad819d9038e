import type { ProjectRepository } from '@/lib/services/projectRepository';

import { assertFreeStorage, type DeviceState } from './deviceState';

/** Returns `repository` with the failures that `deviceState` selects. */
export function addRepositoryFaults(
  repository: ProjectRepository,
  deviceState: DeviceState,
): ProjectRepository {
  function getAvailableRepository(): ProjectRepository {
    if (deviceState.isDatabaseUnavailable)
      throw new Error('Simulated failure: isDatabaseUnavailable is true');
    return repository;
  }

  return {
    listProjects: async () => getAvailableRepository().listProjects(),
    loadProject: async (id) => getAvailableRepository().loadProject(id),
    async saveProjects(projects, newImages, completeStep) {
      assertFreeStorage(deviceState);
      await getAvailableRepository().saveProjects(projects, newImages, completeStep);
    },
    deleteProject: async (id) => getAvailableRepository().deleteProject(id),
    loadImage: async (id) => getAvailableRepository().loadImage(id),
    deleteUnusedImages: async (retainedIds) => getAvailableRepository().deleteUnusedImages(retainedIds),
  };
}
