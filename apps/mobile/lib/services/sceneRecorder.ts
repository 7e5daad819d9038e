import type { TaskOptions } from '@atrio/engine';
import type { FrameSize, RenderedFrame } from '@atrio/scene';

/** Turns rendered frames into a video file. Its writes reject with StorageFullError on a full disk. */
export interface SceneRecorder {
  /** False in a build without the native encoder. */
  isAvailable: boolean;
  /** The size of the largest upright video. */
  frameSize: FrameSize;
  /** Writes `frame` to a temporary JPEG file and returns its URI. */
  captureFrame(frame: RenderedFrame): Promise<string>;
  /** Returns the URI of a temporary video file. After a failure or an abort, no such file remains. */
  encodeVideo(frameUris: string[], framesPerSecond: number, options: TaskOptions): Promise<string>;
}
