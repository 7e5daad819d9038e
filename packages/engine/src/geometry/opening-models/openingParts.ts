import type { OpeningStyle } from '@atrio/catalog';

import { createDoorParts } from './doorParts';
import { createGlassPart } from './glazingParts';
import type { OpeningPart, OpeningSize } from './openingPart';
import { createPanel } from './panel';
import { createWindowParts } from './windowParts';

/** A narrower or lower opening has no room for a frame. */
const MIN_FRAMED_SIZE = 0.25;
const MAX_CACHED_MODEL_COUNT = 256;

/** A project repeats a few sizes, so openings share their parts. */
const partsByKey = new Map<string, OpeningPart[]>();

function createOpeningParts(style: OpeningStyle, size: OpeningSize, isDetailed: boolean): OpeningPart[] {
  if (isDetailed && Math.min(size.width, size.height) >= MIN_FRAMED_SIZE) {
    return style.kind === 'door' ? createDoorParts(style, size) : createWindowParts(style, size);
  }
  const hole = createPanel(style.shape, { minX: 0, minY: 0, maxX: size.width, maxY: size.height });
  return style.kind === 'window' ? [createGlassPart(hole, 0)] : [];
}

/** Returns the model of a door or window, independent of its position. */
export function getOpeningParts(
  style: OpeningStyle,
  size: OpeningSize,
  isDetailed: boolean = true,
): OpeningPart[] {
  const styleKey = `${style.id} ${style.frameMaterialId} ${style.kind === 'door' && style.leaf?.materialId}`;
  const key = `${styleKey} ${size.width.toFixed(4)} ${size.height.toFixed(4)} ${size.wallThickness} ${isDetailed}`;
  const cachedParts = partsByKey.get(key);
  if (cachedParts) return cachedParts;
  if (partsByKey.size >= MAX_CACHED_MODEL_COUNT) partsByKey.clear();
  const parts = createOpeningParts(style, size, isDetailed).filter((part) => part.outline.length > 0);
  partsByKey.set(key, parts);
  return parts;
}
