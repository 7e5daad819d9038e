import type { CompleteStep, Project, StoredImage } from '@atrio/engine';

export interface ListedProject {
  id: string;
  name: string;
  floorCount: number;
  updatedAt: string;
  sourceTemplateId: string | null;
}

export interface ProjectRepository {
  /** Returns the most recently updated project first, without reading any document. */
  listProjects(): Promise<ListedProject[]>;
  /** Returns null for an unknown `id`, and rejects with ProjectFileError for an unreadable document. */
  loadProject(id: string): Promise<Project | null>;
  /**
   * Inserts or replaces `projects` and inserts `newImages`, all or none. It awaits `completeStep` after each row, and
   * stores nothing if that rejects. Rejects with StorageFullError on a full disk.
   */
  saveProjects(projects: Project[], newImages?: StoredImage[], completeStep?: CompleteStep): Promise<void>;
  deleteProject(id: string): Promise<void>;
  /** Returns null for an unknown `id`. */
  loadImage(id: string): Promise<StoredImage | null>;
  /** Deletes the images that no stored project refers to, except those in `retainedIds`. */
  deleteUnusedImages(retainedIds: string[]): Promise<void>;
}

export function summarizeProject({
  id,
  name,
  floors,
  updatedAt,
  sourceTemplateId = null,
}: Project): ListedProject {
  // Timestamps are converted to UTC so that they sort as text.
  return {
    id,
    name,
    floorCount: floors.length,
    updatedAt: new Date(updatedAt).toISOString(),
    sourceTemplateId,
  };
}
