import type { TaskOptions } from '@atrio/engine';
import type { RenderedFrame } from '@atrio/scene';

import type { FileStorage } from '@/lib/services/fileStorage';
import type { SceneRecorder } from '@/lib/services/sceneRecorder';

import type { DeviceState } from './deviceState';

/** Small, because a browser may render in software. */
const FRAME_SIZE = { width: 90, height: 160 };
const BYTES_PER_PIXEL = 4;

/** Returns the header and the rows of `frame` as a Netpbm PAM image. */
function readImage({ context, framebuffer, width, height }: RenderedFrame): (string | Uint8Array)[] {
  const rowLength = width * BYTES_PER_PIXEL;
  const pixels = new Uint8Array(rowLength * height);
  context.bindFramebuffer(context.FRAMEBUFFER, framebuffer);
  context.readPixels(0, 0, width, height, context.RGBA, context.UNSIGNED_BYTE, pixels);
  context.bindFramebuffer(context.FRAMEBUFFER, null);
  const rows = Array.from({ length: height }, (_, row) =>
    pixels.subarray(row * rowLength, (row + 1) * rowLength),
  );
  const header = `P7\nWIDTH ${width}\nHEIGHT ${height}\nDEPTH 4\nMAXVAL 255\nTUPLTYPE RGB_ALPHA\nENDHDR\n`;
  return [header, ...rows.reverse()];
}

/** Returns a recorder whose video is a stream of uncompressed images. Play it with `ffplay -f pam_pipe video.pam`. */
export function createFakeSceneRecorder(deviceState: DeviceState, fileStorage: FileStorage): SceneRecorder {
  async function* readFrames(
    frameUris: string[],
    { onProgress, signal }: TaskOptions,
  ): AsyncGenerator<Uint8Array> {
    for (const [index, uri] of frameUris.entries()) {
      if (signal?.aborted) throw new Error('encodeVideo was canceled');
      onProgress?.(index / frameUris.length);
      yield await fileStorage.readBytes(uri);
    }
  }

  return {
    get isAvailable() {
      return deviceState.hasVideoEncoder;
    },
    frameSize: FRAME_SIZE,
    captureFrame: (frame) => fileStorage.writeFile('frame.pam', readImage(frame)),
    encodeVideo: (frameUris, _framesPerSecond, options) =>
      fileStorage.writeFile('video.pam', readFrames(frameUris, options)),
  };
}
