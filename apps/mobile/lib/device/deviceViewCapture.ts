import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../services/viewCapture';
import { guardDiskSpace } from './diskSpace';
import { reserveMediaFile } from './temporaryFiles';

const JPEG_QUALITY = 0.95;
const ESTIMATED_FILE_BYTES = 4_000_000;

/** view-shot names its file after React Native, in a directory that `deleteTemporaryFiles` does not empty. */
async function captureToMediaFile(view: View): Promise<string> {
  const location = await captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'tmpfile' });
  try {
    const mediaFile = reserveMediaFile('jpg');
    // Android returns a URI, and iOS a path.
    await new File(location.startsWith('/') ? `file://${location}` : location).move(mediaFile);
    return mediaFile.uri;
  } catch (error) {
    releaseCapture(location);
    throw error;
  }
}

export const deviceViewCapture: ViewCapture = {
  captureView: (view) => guardDiskSpace(ESTIMATED_FILE_BYTES, () => captureToMediaFile(view)),
};
