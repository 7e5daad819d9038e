/** A plan position or vector in meters: x is east and y is north. */
export type Point = readonly [x: number, y: number];

/** A plan position with its elevation `z` above ground level, in meters. */
export type Point3 = readonly [x: number, y: number, z: number];

/** A counter-clockwise ring with clockwise holes. No ring repeats its first point. */
export interface Region {
  polygon: Point[];
  holes: Point[][];
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}
