/** Holds a plan thumbnail and a 3D cover for each project. `version` identifies the state that a thumbnail shows. */
export interface ThumbnailCache {
  /** Returns the image's URI, or null if this `version` is not cached. */
  findThumbnail(projectId: string, version: string): string | null;
  /** Replaces the project's image and returns its URI. */
  saveThumbnail(projectId: string, version: string, imageDataUri: string): Promise<string>;
  /** Returns the URI of the latest cover, or null. */
  findCover(projectId: string): string | null;
  /** Replaces the project's cover with a copy of the file at `photoUri`. */
  saveCover(projectId: string, photoUri: string): Promise<void>;
  /** Returns the text of the card's figures, or null if this `version` is not cached. */
  findCaption(projectId: string, version: string): string | null;
  saveCaption(projectId: string, version: string, text: string): void;
  /** Also deletes the cover and the caption. */
  deleteThumbnail(projectId: string): void;
}
