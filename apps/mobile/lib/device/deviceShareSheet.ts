import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services/shareSheet';
import { createTaskQueue } from '../taskQueue';

// Android rejects a share request while another one is open.
const enqueueTask = createTaskQueue();

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => enqueueTask(() => shareAsync(uri, { mimeType })),
  async shareText(message) {
    await enqueueTask(() => Share.share({ message }));
  },
};
