// Files that another app, such as Mail or Files, opens in Atrio. The home screen imports them.
import { clearInitialURL } from 'expo-linking';
import { createStore } from 'zustand';

import { navigateHome } from './navigation';

/** iOS passes a file URI. Android passes a content URI, which may contain no file name. */
const RECEIVED_FILE_URI = /^(file|content):/;

interface ReceivedFileState {
  pendingUris: string[];
  isProcessing: boolean;
}

export const receivedFileStore = createStore<ReceivedFileState>(() => ({
  pendingUris: [],
  isProcessing: false,
}));

function enqueueFile(uri: string): void {
  receivedFileStore.setState(({ pendingUris }) => ({ pendingUris: [...pendingUris, uri] }));
}

/** Receives a file while the app is running. An open project saves as it closes. */
export function receiveFile(uri: string): void {
  enqueueFile(uri);
  navigateHome();
}

/** Removes the first of `pendingUris` and passes it to `processFile`. */
export async function processNextFile(processFile: (uri: string) => Promise<void>): Promise<void> {
  const [uri, ...pendingUris] = receivedFileStore.getState().pendingUris;
  receivedFileStore.setState({ pendingUris, isProcessing: true });
  await processFile(uri).finally(() => receivedFileStore.setState({ isProcessing: false }));
}

/** Returns the route that expo-router opens for a URL from the system, or null for none. `initial` marks a launch. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!RECEIVED_FILE_URI.test(path)) return path;
  // iOS would report the URL again when it reconnects the app's scene.
  clearInitialURL();
  if (initial) {
    enqueueFile(path);
    return '/';
  }
  receiveFile(path);
  return null;
}
