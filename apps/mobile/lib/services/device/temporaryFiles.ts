import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a file that does not exist yet, in a new directory so that `fileName` is never taken. */
export function reserveTemporaryFile(fileName: string): File {
  const directory = new Directory(getRootDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Called at launch, because the app that receives a shared file can read it after the share sheet closes. */
export function deleteTemporaryFiles(): void {
  try {
    deleteIfExists(getRootDirectory());
  } catch (error) {
    console.warn('Failed to delete the temporary files of the previous launch', error);
  }
}
