import type { Point, Point3 } from '../../foundation/math/point';
import type { Floor } from '../../model/schemas/floorSchema';
import type { RailingStyle } from '../../model/schemas/railingStyle';

export const RAILING_HEIGHT = 0.95;
/** Clear height above a stair or ramp that its slab voids preserve. */
export const MIN_HEADROOM = 2;
/** Shorter segments are the facets of a curve. */
export const MIN_STRAIGHT_RUN_LENGTH = 0.4;

/** A straight part of a railing's base line. */
export interface RailingSegment {
  start: Point3;
  end: Point3;
}

/** The built part of a railing or guard. */
export interface Railing {
  elementId: string;
  style: RailingStyle;
  segments: RailingSegment[];
  /** Distance that the uprights extend below the base line to reach the treads. */
  footDepth: number;
}

/** The hole that a stair or ramp cuts in the slab of `floor`, and the guard around it. */
export interface SlabVoid {
  floor: Floor;
  polygon: Point[];
  guards: RailingSegment[];
}
