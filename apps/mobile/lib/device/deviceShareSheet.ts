import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services/shareSheet';
import { createTaskQueue } from '../taskQueue';

// On Android, expo-sharing rejects a request while another one is open.
const enqueueTask = createTaskQueue();

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => enqueueTask(() => shareAsync(uri, { mimeType })),
  // Outside the queue: on iOS the promise stays pending if the user picks an app and then cancels in it.
  async shareText(message) {
    await Share.share({ message });
  },
};
