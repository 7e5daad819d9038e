import type { CompleteStep, Project, StoredImage } from '@atrio/engine';

export interface ListedProject {
  id: string;
  name: string;
  floorCount: number;
  updatedAt: string;
  sourceTemplateId: string | null;
}

export interface DeletedProject extends ListedProject {
  deletedAt: string;
}

/** Every operation rejects with NewerDataError if a newer release of the app has migrated the storage. */
export interface ProjectRepository {
  /** Returns the most recently updated project first, without reading any document. It omits soft-deleted ones. */
  listProjects(): Promise<ListedProject[]>;
  /** Returns the soft-deleted projects, the most recently deleted first. */
  listDeletedProjects(): Promise<DeletedProject[]>;
  /**
   * Returns null for an unknown or soft-deleted `id`. Rejects with ProjectFileError for a damaged document, and with
   * NewerDataError for one of a newer format version.
   */
  loadProject(id: string): Promise<Project | null>;
  /** Like `loadProject`, but it includes soft-deleted projects and returns null for a document above `maxBytes`. */
  loadPreview(id: string, maxBytes: number): Promise<Project | null>;
  /**
   * Inserts or replaces `projects` and inserts `newImages`, all or none. It awaits `completeStep` after each row, and
   * stores nothing if that rejects. Rejects with StorageFullError on a full disk.
   */
  saveProjects(projects: Project[], newImages?: StoredImage[], completeStep?: CompleteStep): Promise<void>;
  /** Hides a project until `restoreProject`. Its document and its images stay. */
  softDeleteProject(id: string, deletedAt: string): Promise<void>;
  restoreProject(id: string): Promise<void>;
  /** Deletes permanently. */
  deleteProjects(ids: string[]): Promise<void>;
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
