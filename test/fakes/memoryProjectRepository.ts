import { parseStoredProject, serializeProject } from '@atrio/engine';

import {
  summarizeProject,
  type ProjectRepository,
  type ProjectSummary,
} from '@/lib/services/projectRepository';

export type ProjectRows = Map<string, { summary: ProjectSummary; document: string }>;

export function createMemoryProjectRepository(rows: ProjectRows): ProjectRepository {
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
    async saveProjects(projects) {
      for (const project of projects) {
        rows.set(project.id, { summary: summarizeProject(project), document: serializeProject(project) });
      }
    },
    async deleteProject(id) {
      rows.delete(id);
    },
  };
}
