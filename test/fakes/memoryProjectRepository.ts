import { getImageIds, serializeProject, type StoredImage } from '@atrio/engine';

import {
  summarizeProject,
  type ProjectRepository,
  type ListedProject,
} from '@/lib/services/projectRepository';
import { parseDocument } from '@/lib/storage/parseDocument';

export type ProjectRows = Map<string, { summary: ListedProject; document: string; imageIds: string[] }>;

export function createMemoryProjectRepository(rows: ProjectRows): ProjectRepository {
  const images = new Map<string, StoredImage>();
  const deletionDates = new Map<string, string>();
  return {
    async listProjects() {
      return [...rows.values()]
        .map((row) => row.summary)
        .filter(({ id }) => !deletionDates.has(id))
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
    },
    async listDeletedProjects() {
      return [...deletionDates].map(([id, deletedAt]) => ({ ...rows.get(id)!.summary, deletedAt })).reverse();
    },
    async loadProject(id) {
      const row = rows.get(id);
      return row && !deletionDates.has(id) ? parseDocument(row.document) : null;
    },
    async loadPreview(id, maxBytes) {
      const row = rows.get(id);
      return row && row.document.length <= maxBytes ? parseDocument(row.document) : null;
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
    async softDeleteProject(id, deletedAt) {
      deletionDates.set(id, deletedAt);
    },
    async restoreProject(id) {
      deletionDates.delete(id);
    },
    async deleteProjects(ids) {
      for (const id of ids) {
        rows.delete(id);
        deletionDates.delete(id);
      }
    },
    loadImage: async (id) => images.get(id) ?? null,
    async deleteUnusedImages(retainedIds) {
      const usedIds = new Set([...retainedIds, ...[...rows.values()].flatMap((row) => row.imageIds)]);
      for (const id of images.keys()) if (!usedIds.has(id)) images.delete(id);
    },
  };
}
