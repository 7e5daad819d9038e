import {
  addVectors,
  findMinimum,
  getDistance,
  getPolygonEdges,
  interpolatePoint,
  type Point,
} from '@atrio/engine';

import type { PixelSize } from '../services/imagePicker';
import {
  constrainQuad,
  getFullQuad,
  getQuadFractions,
  getQuadPoint,
  type Quad,
  UNIT_SIZE,
} from './perspective';

/** Side `index` starts at corner `index`. */
export interface CropHandle {
  kind: 'corner' | 'side';
  index: number;
  position: Point;
}

export function getCropHandles(quad: Quad): CropHandle[] {
  return getPolygonEdges(quad).flatMap(([start, end], index): CropHandle[] => [
    { kind: 'corner', index, position: start },
    { kind: 'side', index, position: interpolatePoint(start, end, 0.5) },
  ]);
}

export function findCropHandle(quad: Quad, pixel: Point, radius: number): CropHandle | undefined {
  return findMinimum(getCropHandles(quad), ({ position }) => getDistance(position, pixel), radius);
}

/** Moves a side through `pixel` and keeps the perspective, so that it stays parallel to itself on the sheet. */
function moveSide(quad: Quad, sideIndex: number, pixel: Point): Quad {
  const [column, row] = getQuadFractions(quad, pixel);
  const isHorizontal = sideIndex % 2 === 0;
  return getFullQuad(UNIT_SIZE).map((corner, index) => {
    if (index !== sideIndex && index !== (sideIndex + 1) % 4) return quad[index];
    return getQuadPoint(quad, isHorizontal ? [corner[0], row] : [column, corner[1]]);
  });
}

/** Returns `quad` after a drag of `handle` by `offset`, or null if that is no valid crop. */
export function dragCropHandle(quad: Quad, handle: CropHandle, offset: Point, size: PixelSize): Quad | null {
  const target = addVectors(handle.position, offset);
  return constrainQuad(
    handle.kind === 'side'
      ? moveSide(quad, handle.index, target)
      : quad.map((corner, index) => (index === handle.index ? target : corner)),
    size,
  );
}
