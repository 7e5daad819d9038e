export interface ShareSheet {
  /** Resolves when the system share sheet closes. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Offers `text` as a message, without a file. */
  shareText(text: string): Promise<void>;
}
