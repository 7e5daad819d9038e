export interface PickedFile {
  /** A temporary copy that FileStorage can read and delete. */
  uri: string;
  /** Absent if another app sent the file without one. */
  name?: string;
  byteCount: number;
}

export class UnreadableFileError extends Error {
  constructor(uri: string, options?: ErrorOptions) {
    super(`The file at uri ${uri} cannot be read`, options);
    this.name = 'UnreadableFileError';
  }
}

export interface FilePicker {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Copies a file that another app opened in this one. Rejects with UnreadableFileError if it cannot be read. */
  copyReceivedFile(uri: string): Promise<PickedFile>;
}
