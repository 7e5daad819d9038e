import type { TaskOptions } from '@atrio/engine';
import type { RenderedFrame } from '@atrio/scene';
import { File } from 'expo-file-system';
import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';

import { videoEncoderModule } from '@/modules/video-encoder';

import type { SceneRecorder } from '../services/sceneRecorder';
import { guardDiskSpace } from './diskSpace';
import { deleteIfExists, guardModuleWrite, reserveMediaFile } from './temporaryFiles';

/** iOS takes snapshots in whole points at a scale of 2 or 3, so both sides are divisible by 6. */
const FRAME_SIZE = { width: 1080, height: 1920 };
const JPEG_QUALITY = 0.8;
const MAX_JPEG_BYTES = 2_000_000;
const VIDEO_BYTES_PER_FRAME = 60_000;
const PROGRESS_POLL_INTERVAL_MS = 200;

async function writeSnapshot({ context, framebuffer, width, height }: RenderedFrame): Promise<string> {
  const { localUri } = await GLView.takeSnapshotAsync(context as ExpoWebGLRenderingContext, {
    framebuffer,
    rect: { x: 0, y: 0, width, height },
    format: 'jpeg',
    compress: JPEG_QUALITY,
  });
  // expo-gl resolves even if it could not write the file.
  if (!new File(localUri).exists) throw new Error(`takeSnapshotAsync wrote no file at ${localUri}`);
  return localUri;
}

async function encodeVideo(
  frameUris: string[],
  framesPerSecond: number,
  { onProgress, signal }: TaskOptions,
): Promise<string> {
  const encoder = videoEncoderModule;
  if (!encoder) throw new Error('This build does not include the VideoEncoder module');
  const file = reserveMediaFile('mp4');
  const cancelEncoding = (): void => void encoder.cancelEncoding();
  signal?.addEventListener('abort', cancelEncoding);
  const pollTimer = setInterval(() => void encoder.getProgress().then(onProgress), PROGRESS_POLL_INTERVAL_MS);
  try {
    await guardDiskSpace(frameUris.length * VIDEO_BYTES_PER_FRAME, () =>
      encoder.encodeVideo(frameUris, framesPerSecond, file.uri),
    );
    return file.uri;
  } catch (error) {
    deleteIfExists(file);
    throw error;
  } finally {
    clearInterval(pollTimer);
    signal?.removeEventListener('abort', cancelEncoding);
  }
}

export const deviceSceneRecorder: SceneRecorder = {
  isAvailable: videoEncoderModule !== null,
  frameSize: FRAME_SIZE,
  captureFrame: (frame) => guardModuleWrite('GLView', MAX_JPEG_BYTES, () => writeSnapshot(frame)),
  encodeVideo,
};
