import { Paths } from 'expo-file-system';

import { StorageFullError } from '../storageFullError';

/** Free bytes that temporary files leave unused, so that projects can still be saved. */
const RESERVED_BYTES = 10_000_000;

export function getAvailableBytes(): number {
  return Math.max(0, Paths.availableDiskSpace - RESERVED_BYTES);
}

/** Expo modules have no error code for a full disk, so `error` counts as one if `byteCount` bytes do not fit. */
export function classifyWriteError(error: unknown, byteCount: number): unknown {
  return getAvailableBytes() <= byteCount ? new StorageFullError({ cause: error }) : error;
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
