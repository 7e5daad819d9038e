export interface PhotoLibrary {
  /** Requests write-only access and returns whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Copies a photo or video file to the library. Rejects with StorageFullError on a full disk. */
  saveFile(uri: string): Promise<void>;
}
