import {
  assignProjectId,
  type CompleteStep,
  createProject,
  getImageIds,
  type NewProjectInput,
  type Project,
  type StoredImage,
} from '@atrio/engine';

import { summarizeProject, type ListedProject } from '../services/projectRepository';
import type { Services } from '../services/services';
import type { AutosaveStore } from '../stores/autosaveStore';

export class ProjectNotFoundError extends Error {
  constructor(projectId: string) {
    super(`No project has the id ${projectId}`);
    this.name = 'ProjectNotFoundError';
  }
}

/** The user's projects, including edits that are not saved yet. A failed operation changes nothing. */
export interface ProjectLibrary {
  listProjects(): Promise<ListedProject[]>;
  loadProject(id: string): Promise<Project>;
  /** Returns the id of the new project. */
  createProject(input: Omit<NewProjectInput, 'id'>): Promise<string>;
  /** Adds all `projects` or none, each under a new id, and returns them as stored. */
  addProjects(
    projects: Project[],
    newImages?: StoredImage[],
    completeStep?: CompleteStep,
  ): Promise<Project[]>;
  duplicateProject(id: string, name: string): Promise<void>;
  renameProject(id: string, name: string): Promise<void>;
  deleteProject(id: string): Promise<void>;
  /** Call it only while no project is open, because an undo history can refer to a removed image. */
  deleteUnusedImages(): Promise<void>;
}

export function createProjectLibrary(
  { projectRepository, thumbnailCache }: Pick<Services, 'projectRepository' | 'thumbnailCache'>,
  autosaveStore: AutosaveStore,
  createProjectId: () => string,
): ProjectLibrary {
  async function loadProject(id: string): Promise<Project> {
    const project =
      autosaveStore.getState().unsavedProjects.get(id) ?? (await projectRepository.loadProject(id));
    if (!project) throw new ProjectNotFoundError(id);
    return project;
  }

  async function addProjects(
    projects: Project[],
    newImages?: StoredImage[],
    completeStep?: CompleteStep,
  ): Promise<Project[]> {
    const addedProjects = projects.map((project) => assignProjectId(project, createProjectId()));
    await projectRepository.saveProjects(addedProjects, newImages, completeStep);
    return addedProjects;
  }

  async function deleteUnusedImages(): Promise<void> {
    const unsavedImageIds = [...autosaveStore.getState().unsavedProjects.values()].flatMap(getImageIds);
    // A failure loses nothing, and the next call deletes the images.
    await projectRepository.deleteUnusedImages(unsavedImageIds).catch(() => undefined);
  }

  return {
    loadProject,
    addProjects,
    deleteUnusedImages,
    async listProjects() {
      const { unsavedProjects } = autosaveStore.getState();
      const storedSummaries = await projectRepository.listProjects();
      return [
        ...[...unsavedProjects.values()].map(summarizeProject),
        ...storedSummaries.filter(({ id }) => !unsavedProjects.has(id)),
      ];
    },
    async createProject(input) {
      const project = createProject({ ...input, id: createProjectId() });
      await projectRepository.saveProjects([project]);
      return project.id;
    },
    async duplicateProject(id, name) {
      const timestamp = new Date().toISOString();
      await addProjects([{ ...(await loadProject(id)), name, createdAt: timestamp, updatedAt: timestamp }]);
    },
    async renameProject(id, name) {
      await autosaveStore.getState().supersedeSave(id, async () => {
        const project = { ...(await loadProject(id)), name, updatedAt: new Date().toISOString() };
        await projectRepository.saveProjects([project]);
      });
    },
    async deleteProject(id) {
      await autosaveStore.getState().supersedeSave(id, () => projectRepository.deleteProject(id));
      thumbnailCache.deleteThumbnail(id);
      await deleteUnusedImages();
    },
  };
}
