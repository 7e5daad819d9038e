import type { OpeningShape } from '@atrio/catalog';

import { expandBounds, getBoundsCorners } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { removeCollinearPoints } from '../../foundation/math/polygon';
import { clipToConvexPolygon } from '../../foundation/math/regionEdges';
import { clampValue, interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import type { DepthRange, OpeningPart } from './openingPart';
import { createShapeOutline } from './openingProfile';

/** An area of a door or window: the part of a shape that lies inside `bounds`. */
export interface Panel {
  shape: OpeningShape;
  shapeBounds: Bounds;
  bounds: Bounds;
}

/** Bounds the face count of a very large opening. */
const MAX_DIVISION_COUNT = 60;
const VERTEX_TOLERANCE = 1e-5;

export function createPanel(shape: OpeningShape, bounds: Bounds): Panel {
  return { shape, shapeBounds: bounds, bounds };
}

export function insetPanel({ shape, shapeBounds, bounds }: Panel, margin: number): Panel {
  return { shape, shapeBounds: expandBounds(shapeBounds, -margin), bounds: expandBounds(bounds, -margin) };
}

export function cropPanel(panel: Panel, bounds: Partial<Bounds>): Panel {
  return { ...panel, bounds: { ...panel.bounds, ...bounds } };
}

/** Returns the fewest equal parts of `length` that are at most `maxPartLength` long. */
export function countDivisions(length: number, maxPartLength: number): number {
  return clampValue(Math.ceil(length / maxPartLength - TOLERANCE), 1, MAX_DIVISION_COUNT);
}

export function splitIntoColumns(panel: Panel, count: number): Panel[] {
  const getX = (index: number): number =>
    interpolateValue(panel.bounds.minX, panel.bounds.maxX, index / count);
  return Array.from({ length: count }, (_, index) =>
    cropPanel(panel, { minX: getX(index), maxX: getX(index + 1) }),
  );
}

export function splitIntoRows(panel: Panel, count: number): Panel[] {
  const getY = (index: number): number =>
    interpolateValue(panel.bounds.minY, panel.bounds.maxY, index / count);
  return Array.from({ length: count }, (_, index) =>
    cropPanel(panel, { minY: getY(index), maxY: getY(index + 1) }),
  );
}

/** Like `clipToConvexPolygon`, but returns only corners, and an empty array if no area remains. */
export function clipOutline(outline: Point[], boundary: Point[], margin?: number): Point[] {
  const corners = removeCollinearPoints(clipToConvexPolygon(outline, boundary, margin), VERTEX_TOLERANCE);
  return corners.length < 3 ? [] : corners;
}

function areBoundsEmpty({ minX, minY, maxX, maxY }: Bounds): boolean {
  return maxX - minX < TOLERANCE || maxY - minY < TOLERANCE;
}

/** Returns the convex outline of `panel`, or an empty array if it has no area. */
export function getPanelOutline({ shape, shapeBounds, bounds }: Panel): Point[] {
  if (areBoundsEmpty(bounds) || areBoundsEmpty(shapeBounds)) return [];
  const corners = getBoundsCorners(bounds);
  return shape === 'rectangle' ? corners : clipOutline(createShapeOutline(shape, shapeBounds), corners);
}

export function createPanelPart(
  panel: Panel,
  depth: DepthRange,
  materialId: string,
  holes?: Panel[],
): OpeningPart {
  const holeOutlines = holes?.map(getPanelOutline).filter((hole) => hole.length > 0);
  return { outline: getPanelOutline(panel), holes: holeOutlines, depth, materialId };
}
