import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';
import { guardDiskSpace } from './diskSpace';

const JPEG_QUALITY = 0.95;
const ESTIMATED_FILE_BYTES = 4_000_000;

export const deviceViewCapture: ViewCapture = {
  async captureView(view) {
    const location = await guardDiskSpace(ESTIMATED_FILE_BYTES, () =>
      captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'tmpfile' }),
    );
    // Android returns a URI, and iOS a path.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
