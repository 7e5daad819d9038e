import type { TaskOptions } from '@atrio/engine';
import type { RenderedFrame } from '@atrio/scene';

import type { FileStorage } from '@/lib/services/fileStorage';
import type { SceneRecorder } from '@/lib/services/sceneRecorder';

import type { DeviceState } from './deviceState';

/** Small, because a browser may render in software. */
const FRAME_SIZE = { width: 90, height: 160 };
const BYTES_PER_PIXEL = 4;
/** Byte offsets in the header of a BMP file with a BITMAPINFOHEADER and color masks. */
const BMP_OFFSETS = {
  fileSize: 2,
  pixelOffset: 10,
  infoSize: 14,
  width: 18,
  height: 22,
  planeCount: 26,
  bitCount: 28,
  compression: 30,
  masks: 54,
  pixels: 66,
};
const BITFIELDS_COMPRESSION = 3;
const RGB_MASKS = [0xff, 0xff00, 0xff0000];

/** Returns `frame` as a BMP file, which stores its rows from the bottom up, as WebGL does. */
function readImage({ context, framebuffer, width, height }: RenderedFrame): Uint8Array {
  const bytes = new Uint8Array(BMP_OFFSETS.pixels + width * height * BYTES_PER_PIXEL);
  const header = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode('BM'));
  header.setUint32(BMP_OFFSETS.fileSize, bytes.length, true);
  header.setUint32(BMP_OFFSETS.pixelOffset, BMP_OFFSETS.pixels, true);
  header.setUint32(BMP_OFFSETS.infoSize, BMP_OFFSETS.masks - BMP_OFFSETS.infoSize, true);
  header.setInt32(BMP_OFFSETS.width, width, true);
  header.setInt32(BMP_OFFSETS.height, height, true);
  header.setUint16(BMP_OFFSETS.planeCount, 1, true);
  header.setUint16(BMP_OFFSETS.bitCount, 8 * BYTES_PER_PIXEL, true);
  header.setUint32(BMP_OFFSETS.compression, BITFIELDS_COMPRESSION, true);
  bytes.set(new Uint8Array(new Uint32Array(RGB_MASKS).buffer), BMP_OFFSETS.masks);

  context.bindFramebuffer(context.FRAMEBUFFER, framebuffer);
  context.readPixels(
    0,
    0,
    width,
    height,
    context.RGBA,
    context.UNSIGNED_BYTE,
    bytes.subarray(BMP_OFFSETS.pixels),
  );
  context.bindFramebuffer(context.FRAMEBUFFER, null);
  return bytes;
}

/** Returns a recorder whose video is a stream of uncompressed images. Play it with `ffplay -f bmp_pipe video.bmp`. */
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
    captureFrame: (frame) => fileStorage.writeFile('frame.bmp', [readImage(frame)]),
    encodeVideo: (frameUris, _framesPerSecond, options) =>
      fileStorage.writeFile('video.bmp', readFrames(frameUris, options)),
  };
}
