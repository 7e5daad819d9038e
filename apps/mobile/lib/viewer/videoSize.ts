import type { FrameSize } from '@atrio/scene';

/** iOS takes snapshots in whole points at a scale of 2 or 3. */
const PIXEL_MULTIPLE = 6;

/** Returns the size of the video of a view of `aspect`. It has the view's shape as far as `maxSize` allows. */
export function getVideoSize(maxSize: FrameSize, aspect: number): FrameSize {
  const shortSide = Math.min(maxSize.width, maxSize.height);
  const viewLongSide = shortSide * Math.max(aspect, 1 / aspect);
  const longSide = Math.min(
    Math.round(viewLongSide / PIXEL_MULTIPLE) * PIXEL_MULTIPLE,
    Math.max(maxSize.width, maxSize.height),
  );
  return aspect > 1 ? { width: longSide, height: shortSide } : { width: shortSide, height: longSide };
}
