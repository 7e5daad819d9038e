import {
  assignProjectId,
  type Command,
  type CommandResult,
  type CompleteStep,
  createProject,
  getImageIds,
  type NewProjectInput,
  type Project,
  type StoredImage,
} from '@atrio/engine';

import { summarizeProject, type DeletedProject, type ListedProject } from '../services/projectRepository';
import type { Services } from '../services/services';
import type { AutosaveStore } from '../stores/autosaveStore';
import { createNameAllocator } from './projectNames';
import { getRemainingDays } from './retention';

/** JSON.parse cannot run in slices, so a larger document would block the project list. */
const MAX_PREVIEW_BYTES = 2_000_000;

export class ProjectNotFoundError extends Error {
  constructor(projectId: string) {
    super(`No project has the id ${projectId}`);
    this.name = 'ProjectNotFoundError';
  }
}

/** The user's projects, including edits that are not saved yet. A failed operation changes nothing. */
export interface ProjectLibrary {
  listProjects(): Promise<ListedProject[]>;
  listDeletedProjects(): Promise<DeletedProject[]>;
  loadProject(id: string): Promise<Project>;
  /** Returns a project for its thumbnail, also a soft-deleted one, or null if it is too large for that. */
  loadPreview(id: string): Promise<Project | null>;
  listNames(): Promise<string[]>;
  /** Returns the id of the new project. */
  createProject(input: Omit<NewProjectInput, 'id'>): Promise<string>;
  /** Adds all `projects` or none, each under a new id and a unique name, and returns them as stored. */
  addProjects(
    projects: Project[],
    newImages?: StoredImage[],
    completeStep?: CompleteStep,
  ): Promise<Project[]>;
  duplicateProject(id: string, name: string): Promise<void>;
  renameProject(id: string, name: string): Promise<void>;
  setPartOfBuilding(id: string, isPartOfBuilding: boolean): Promise<void>;
  /** Saves the result of `command` on a project that is not open, unless it is rejected. */
  applyCommand(id: string, command: Command): Promise<CommandResult>;
  /** Saves the project's last edits and moves it to the deleted projects, where it stays for RETENTION_DAYS. */
  softDeleteProject(id: string): Promise<void>;
  restoreProject(summary: ListedProject): Promise<void>;
  /** Deletes permanently. */
  deleteProjects(ids: string[]): Promise<void>;
  deleteExpiredProjects(): Promise<void>;
  /** Call it only while no project is open, because an undo history can refer to a removed image. */
  deleteUnusedImages(): Promise<void>;
}

export function createProjectLibrary(
  { projectRepository, thumbnailCache }: Pick<Services, 'projectRepository' | 'thumbnailCache'>,
  autosaveStore: AutosaveStore,
  createProjectId: () => string,
): ProjectLibrary {
  function findUnsavedProject(id: string): Project | undefined {
    return autosaveStore.getState().unsavedProjects.get(id);
  }

  async function loadProject(id: string): Promise<Project> {
    const project = findUnsavedProject(id) ?? (await projectRepository.loadProject(id));
    if (!project) throw new ProjectNotFoundError(id);
    return project;
  }

  async function listProjects(): Promise<ListedProject[]> {
    const { unsavedProjects } = autosaveStore.getState();
    const storedSummaries = await projectRepository.listProjects();
    return [
      ...[...unsavedProjects.values()].map(summarizeProject),
      ...storedSummaries.filter(({ id }) => !unsavedProjects.has(id)),
    ];
  }

  async function listNames(): Promise<string[]> {
    return (await listProjects()).map(({ name }) => name);
  }

  async function getUniqueName(name: string): Promise<string> {
    return createNameAllocator(await listNames())(name);
  }

  async function addProjects(
    projects: Project[],
    newImages?: StoredImage[],
    completeStep?: CompleteStep,
  ): Promise<Project[]> {
    const allocateName = createNameAllocator(await listNames());
    const addedProjects = projects.map((project) =>
      assignProjectId({ ...project, name: allocateName(project.name) }, createProjectId()),
    );
    await projectRepository.saveProjects(addedProjects, newImages, completeStep);
    return addedProjects;
  }

  async function deleteUnusedImages(): Promise<void> {
    const unsavedImageIds = [...autosaveStore.getState().unsavedProjects.values()].flatMap(getImageIds);
    // A failure loses nothing, and the next call deletes the images.
    await projectRepository.deleteUnusedImages(unsavedImageIds).catch(() => undefined);
  }

  async function saveChanges(id: string, changes: Partial<Project>): Promise<void> {
    await autosaveStore.getState().supersedeSaves([id], async () => {
      const project = { ...(await loadProject(id)), ...changes, updatedAt: new Date().toISOString() };
      await projectRepository.saveProjects([project]);
    });
  }

  async function deleteProjects(ids: string[]): Promise<void> {
    await autosaveStore.getState().supersedeSaves(ids, () => projectRepository.deleteProjects(ids));
    for (const id of ids) thumbnailCache.deleteThumbnail(id);
    await deleteUnusedImages();
  }

  return {
    listProjects,
    loadProject,
    listNames,
    addProjects,
    renameProject: (id, name) => saveChanges(id, { name }),
    setPartOfBuilding: (id, isPartOfBuilding) => saveChanges(id, { isPartOfBuilding }),
    async applyCommand(id, command) {
      const result = command(await loadProject(id));
      if (result.ok) await saveChanges(id, result.project);
      return result;
    },
    deleteProjects,
    deleteUnusedImages,
    async listDeletedProjects() {
      return (await projectRepository.listDeletedProjects()).filter(
        (summary) => getRemainingDays(summary) > 0,
      );
    },
    async loadPreview(id) {
      return findUnsavedProject(id) ?? projectRepository.loadPreview(id, MAX_PREVIEW_BYTES);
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
    async softDeleteProject(id) {
      await autosaveStore.getState().supersedeSaves([id], async () => {
        const unsavedProject = findUnsavedProject(id);
        if (unsavedProject) await projectRepository.saveProjects([unsavedProject]);
        await projectRepository.softDeleteProject(id, new Date().toISOString());
      });
    },
    async restoreProject({ id, name }) {
      const uniqueName = await getUniqueName(name);
      await projectRepository.restoreProject(id);
      // A project whose document cannot be read or rewritten is restored under its old name.
      if (uniqueName !== name) await saveChanges(id, { name: uniqueName }).catch(() => undefined);
    },
    async deleteExpiredProjects() {
      const summaries = await projectRepository.listDeletedProjects();
      const expiredIds = summaries.filter((summary) => getRemainingDays(summary) <= 0).map(({ id }) => id);
      if (expiredIds.length > 0) await deleteProjects(expiredIds);
    },
  };
}
