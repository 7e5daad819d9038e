/** Holds one image for each project. `version` identifies the project state that the image shows. */
export interface ThumbnailCache {
  /** Returns the image's URI, or null if this `version` is not cached. */
  findThumbnail(projectId: string, version: string): string | null;
  /** Replaces the project's image and returns its URI. */
  saveThumbnail(projectId: string, version: string, imageDataUri: string): Promise<string>;
  deleteThumbnail(projectId: string): void;
}
