import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { StorageFullError } from '../services/storageFullError';

/** Free bytes that temporary files leave unused, so that projects can still be saved. */
const RESERVED_BYTES = 10_000_000;
/** On Android, `availableDiskSpace` includes the blocks that only the system can write. This is their usual size. */
const ANDROID_SYSTEM_BYTES = 128 * 1024 * 1024;
/** The text of ENOSPC in Android's exceptions. iOS translates its messages. */
const DISK_FULL_MESSAGE = 'No space left on device';

export function getAvailableBytes(): number {
  const systemBytes = Platform.OS === 'android' ? ANDROID_SYSTEM_BYTES : 0;
  return Math.max(0, Paths.availableDiskSpace - systemBytes - RESERVED_BYTES);
}

/** Expo modules have no error code for a full disk, so `error` also counts as one if `byteCount` bytes do not fit. */
export function classifyWriteError(error: unknown, byteCount: number): unknown {
  const isDiskFull = String(error).includes(DISK_FULL_MESSAGE) || getAvailableBytes() <= byteCount;
  return isDiskFull ? new StorageFullError({ cause: error }) : error;
}

/** Runs `write`, which needs about `byteCount` bytes. Rejects with StorageFullError on a full disk. */
export async function guardDiskSpace<Result>(
  byteCount: number,
  write: () => Result | Promise<Result>,
): Promise<Result> {
  if (getAvailableBytes() <= byteCount) throw new StorageFullError();
  try {
    return await write();
  } catch (error) {
    throw classifyWriteError(error, byteCount);
  }
}
