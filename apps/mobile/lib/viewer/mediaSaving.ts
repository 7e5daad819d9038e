import { createTaskScheduler, type TaskOptions } from '@atrio/engine';
import { type RenderedFrame, VIDEO_FRAMES_PER_SECOND } from '@atrio/scene';

import type { Services } from '../services/services';
import { StorageFullError } from '../services/storageFullError';

type MediaServices = Pick<Services, 'fileStorage' | 'photoLibrary' | 'sceneRecorder'>;

/** Covers a frame's JPEG file and its share of the video and of the library's copy. */
const STORAGE_BYTES_PER_PIXEL = 0.3;
/** The fraction of the progress that rendering takes; encoding takes the rest. */
const RENDERING_PROGRESS = 0.7;

/** Moves a temporary file to the photo library. The file is deleted even if that fails. */
export async function moveToLibrary(
  { fileStorage, photoLibrary }: MediaServices,
  uri: string,
): Promise<void> {
  try {
    await photoLibrary.saveFile(uri);
  } finally {
    await fileStorage.deleteFile(uri);
  }
}

/** Throws StorageFullError unless a video of `frameCount` frames can be made. */
export function assertVideoSpace({ fileStorage, sceneRecorder }: MediaServices, frameCount: number): void {
  const { width, height } = sceneRecorder.frameSize;
  if (fileStorage.getAvailableBytes() < frameCount * width * height * STORAGE_BYTES_PER_PIXEL)
    throw new StorageFullError();
}

/** Encodes `frames` and saves the video to the photo library. No temporary file remains, whatever the outcome. */
export async function saveVideo(
  services: MediaServices,
  frames: AsyncIterable<RenderedFrame>,
  frameCount: number,
  { onProgress, signal }: TaskOptions = {},
): Promise<void> {
  const { fileStorage, photoLibrary, sceneRecorder } = services;
  assertVideoSpace(services, frameCount);
  const temporaryUris: string[] = [];
  const completeStep = createTaskScheduler({ onProgress, signal });

  try {
    for await (const frame of frames) {
      temporaryUris.push(await sceneRecorder.captureFrame(frame));
      await completeStep((RENDERING_PROGRESS * temporaryUris.length) / frameCount);
    }
    await completeStep(RENDERING_PROGRESS);
    const videoUri = await sceneRecorder.encodeVideo([...temporaryUris], VIDEO_FRAMES_PER_SECOND, {
      signal,
      onProgress: (progress) => onProgress?.(RENDERING_PROGRESS + (1 - RENDERING_PROGRESS) * progress),
    });
    temporaryUris.push(videoUri);
    await completeStep(1);
    await photoLibrary.saveFile(videoUri);
  } finally {
    await Promise.all(temporaryUris.map((uri) => fileStorage.deleteFile(uri)));
  }
}
