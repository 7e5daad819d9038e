import type { Point } from '../../foundation/math/point';

/** Distances from the wall's center plane. Positive values are on the side that the opening opens towards. */
export type DepthRange = readonly [min: number, max: number];

export type PartMotion =
  /** A quarter turn towards positive depth. `direction` is the sign of x from the hinge to the latch. */
  | { type: 'swing'; hingeX: number; hingeDepth: number; direction: 1 | -1 }
  | { type: 'slide'; distance: number }
  /** A quarter turn about the top edge at `height`, which moves to that depth, so the leaf ends level and indoors. */
  | { type: 'tilt'; height: number };

/**
 * An extruded piece of a door or window. Its rings are in elevation, with x measured from the hinge jamb and
 * y from the sill. All rings are counter-clockwise.
 */
export interface OpeningPart {
  outline: Point[];
  holes?: Point[][];
  depth: DepthRange;
  materialId: string;
  motion?: PartMotion;
}

export interface OpeningSize {
  width: number;
  height: number;
  wallThickness: number;
}

export function createDepthRange(center: number, thickness: number): DepthRange {
  return [center - thickness / 2, center + thickness / 2];
}
