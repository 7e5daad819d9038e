import {
  expandBounds,
  getBounds,
  getObjectOutline,
  getObjectSize,
  getUnitVector,
  type PlacedObject,
  type Segment,
} from '@atrio/engine';

import { MAX_CHANNEL_VALUE, type PlanGrid } from './planMap';

/** Visits the cells within `maxDistance` of `segment`. */
export function visitSegment(
  grid: PlanGrid,
  segment: Segment,
  maxDistance: number,
  visitCell: (offset: number, distance: number) => void,
): void {
  const [[startX, startY], [endX, endY]] = segment;
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  // The distance is computed inline, because allocating a point for each cell triples the time.
  grid.visitBounds(expandBounds(getBounds(segment), maxDistance), (offset, x, y) => {
    let offsetX = x - startX;
    let offsetY = y - startY;
    const projection = offsetX * deltaX + offsetY * deltaY;
    if (projection > 0) {
      const ratio = projection < squaredLength ? projection / squaredLength : 1;
      offsetX -= ratio * deltaX;
      offsetY -= ratio * deltaY;
    }
    const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
    if (distance < maxDistance) visitCell(offset, distance);
  });
}

interface ContactShadowOptions {
  channel: number;
  /** The shadow fades over this distance on each side of the footprint's edge. */
  blurRadius: number;
  strength: number;
}

/** Darkens the cells under an object. */
export function paintContactShadow(
  grid: PlanGrid,
  object: PlacedObject,
  { channel, blurRadius, strength }: ContactShadowOptions,
): void {
  const { values } = grid;
  const { width, depth } = getObjectSize(object);
  const [cosine, sine] = getUnitVector(object.rotation);
  const outline = getObjectOutline(object);
  grid.visitBounds(expandBounds(getBounds(outline), blurRadius), (offset, x, y) => {
    const excessX = Math.abs((x - object.x) * cosine + (y - object.y) * sine) - width / 2 + blurRadius;
    const excessY = Math.abs((y - object.y) * cosine - (x - object.x) * sine) - depth / 2 + blurRadius;
    const ratio = 1 - Math.hypot(Math.max(excessX, 0), Math.max(excessY, 0)) / (2 * blurRadius);
    if (ratio <= 0) return;
    const value = ratio * ratio * (3 - 2 * ratio) * strength * MAX_CHANNEL_VALUE;
    if (value > values[offset + channel]) values[offset + channel] = value;
  });
}
