import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';

import { guardDiskSpace } from './diskSpace';

const APP_DIRECTORY_NAME = 'temporary';
/** The cache directories that Expo modules write their results to, on both platforms. No module empties its own. */
const MODULE_DIRECTORY_NAMES = [
  'DocumentPicker',
  'GLView',
  'ImageManipulator',
  'ImagePicker',
  'Print',
] as const;
/** The subdirectory of Documents where iOS copies a file from another app. iOS never empties it. */
const INBOX_DIRECTORY_NAME = 'Inbox';

/** Returns a file that does not exist yet, in a new directory so that `fileName` is never taken. */
export function reserveTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** As `reserveTemporaryFile`, for a photo or video. The photo library keeps its name, such as `Atrio_1799461951000.jpg`. */
export function reserveMediaFile(extension: string): File {
  return reserveTemporaryFile(`Atrio_${Date.now()}.${extension}`);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function deleteDirectory(parent: Directory, directoryName: string): void {
  try {
    deleteIfExists(new Directory(parent, directoryName));
  } catch (error) {
    console.warn(`Failed to delete the directory ${directoryName}`, error);
  }
}

/**
 * As `guardDiskSpace`, for a `write` by an Expo module. A module that fails does not report the URI of its partial
 * file, so its whole directory is deleted.
 */
export async function guardModuleWrite<Result>(
  directoryName: (typeof MODULE_DIRECTORY_NAMES)[number],
  byteCount: number,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await guardDiskSpace(byteCount, write);
  } catch (error) {
    deleteDirectory(Paths.cache, directoryName);
    throw error;
  }
}

/**
 * Called at launch, because the app that receives a shared file can read it after the share sheet closes, and
 * because the system can end the app in the middle of a task.
 */
export function deleteTemporaryFiles(): void {
  for (const directoryName of [APP_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    deleteDirectory(Paths.cache, directoryName);
  }
  // A file that launched the app is not imported yet.
  if (getLinkingURL() === null) deleteDirectory(Paths.document, INBOX_DIRECTORY_NAME);
}
