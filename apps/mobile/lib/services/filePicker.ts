export interface PickedFile {
  /** A temporary copy that FileStorage can read and delete. */
  uri: string;
  name: string;
  byteCount: number;
}

export interface FilePicker {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
