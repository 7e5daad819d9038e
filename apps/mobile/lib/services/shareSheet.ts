export interface ShareSheet {
  /** Resolves when the system share sheet closes. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
