import { getPlanSymbol } from '@atrio/catalog';

import { getPolygonDistance } from '../../foundation/math/polygon';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import { getItemSize } from './objectGeometry';

/** A longer item, such as a sofa with a chaise, has one back. */
const MAX_ASPECT_RATIO = 1.3;
/** The silhouette leaves a corner open if it is this fraction of the shorter side away from it. */
const MIN_NOTCH_RATIO = 0.15;

/** Returns the side of a corner item that belongs against a second wall: -1 for left, 1 for right, 0 for other items. */
export function getCornerSide({
  catalogId,
  isMirrored,
}: Pick<PlacedObject, 'catalogId' | 'isMirrored'>): number {
  const { width, depth } = getItemSize(catalogId);
  const shorterSide = Math.min(width, depth);
  if (Math.max(width, depth) > MAX_ASPECT_RATIO * shorterSide) return 0;
  const regions = getPlanSymbol(catalogId)?.regions ?? [];
  const isFrontCornerOpen = (side: number): boolean =>
    regions.every(
      ({ polygon }) =>
        getPolygonDistance([(side * width) / 2, -depth / 2], polygon) > MIN_NOTCH_RATIO * shorterSide,
    );
  const leftSide = isMirrored ? 1 : -1;
  return Number(isFrontCornerOpen(leftSide)) - Number(isFrontCornerOpen(-leftSide));
}
