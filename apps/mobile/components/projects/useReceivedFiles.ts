import type { Sh3dImport } from '@atrio/importers';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/lib/hooks';
import { navigateToProject } from '@/lib/navigation';
import { processNextFile, receivedFileStore } from '@/lib/receivedFiles';

import { useFileImport } from './useFileImport';
import type { LibraryTaskState } from './useLibraryTask';

/** The home screen stays in front while other files wait for it. */
function openImportedProject(projectId: string): void {
  if (receivedFileStore.getState().pendingUris.length === 0) navigateToProject(projectId);
}

/** Imports the files from other apps one at a time, while the screen is focused and no other `task` is running. */
export function useReceivedFiles(task: LibraryTaskState, onSh3dImport: (result: Sh3dImport) => void): void {
  const { filePicker } = useServices();
  const runFileImport = useFileImport(task.runTask, onSh3dImport, openImportedProject);
  const queue = useStore(receivedFileStore);
  const isReady = useIsFocused() && task.progressDialog === null;
  const importNextFile = useEffectEvent(() =>
    processNextFile((uri) => runFileImport(() => filePicker.copyReceivedFile(uri))),
  );

  useEffect(() => {
    if (isReady && !queue.isProcessing && queue.pendingUris.length > 0) void importNextFile();
  }, [isReady, queue]);
}
