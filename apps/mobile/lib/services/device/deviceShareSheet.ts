import { shareAsync } from 'expo-sharing';

import { createTaskQueue } from '../../storage/taskQueue';
import type { ShareSheet } from '../shareSheet';

// Android rejects a share request while another one is open.
const enqueueTask = createTaskQueue();

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => enqueueTask(() => shareAsync(uri, { mimeType })),
};
