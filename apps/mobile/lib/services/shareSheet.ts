export interface ShareSheet {
  /** Resolves when the system share sheet closes. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Offers `text` as a message, without a file. The promise may never settle if the user cancels. */
  shareText(text: string): Promise<void>;
}
