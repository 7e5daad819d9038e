import { getImageIds, parseStoredProject, serializeProject, type StoredImage } from '@atrio/engine';

import {
  summarizeProject,
  type ProjectRepository,
  type ListedProject,
} from '@/lib/services/projectRepository';

export type ProjectRows = Map<string, { summary: ListedProject; document: string; imageIds: string[] }>;

export function createMemoryProjectRepository(rows: ProjectRows): ProjectRepository {
  const images = new Map<string, StoredImage>();
  return {
    async listProjects() {
      return [...rows.values()]
        .map((row) => row.summary)
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
    },
    async loadProject(id) {
      const row = rows.get(id);
      return row ? parseStoredProject(row.document) : null;
    },
    async saveProjects(projects, newImages = [], completeStep) {
      await completeStep?.(1);
      for (const image of newImages) images.set(image.id, image);
      for (const project of projects) {
        rows.set(project.id, {
          summary: summarizeProject(project),
          document: serializeProject(project),
          imageIds: getImageIds(project),
        });
      }
    },
    async deleteProject(id) {
      rows.delete(id);
    },
    loadImage: async (id) => images.get(id) ?? null,
    async deleteUnusedImages(retainedIds) {
      const usedIds = new Set([...retainedIds, ...[...rows.values()].flatMap((row) => row.imageIds)]);
      for (const id of images.keys()) if (!usedIds.has(id)) images.delete(id);
    },
  };
}
