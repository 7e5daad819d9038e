import type { View } from 'react-native';

export interface ViewCapture {
  /** Writes `view` to a temporary JPEG file and returns its URI. Rejects with StorageFullError on a full disk. */
  captureView(view: View): Promise<string>;
}
