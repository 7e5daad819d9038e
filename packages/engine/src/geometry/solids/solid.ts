import type { Point, Point3 } from '../../foundation/math/point';

export const LAYERS = [
  'walls',
  'doors',
  'windows',
  'rooms',
  'dividers',
  'slabs',
  'stairs',
  'ramps',
  'elevators',
  'railings',
  'roofs',
  'drainage',
  'terrain',
  'plot',
  'objects',
  'hatching',
  'dimensions',
  'annotations',
  'measurements',
  'notes',
  'electrical',
  'existing',
  'demolition',
  'additions',
] as const;
export type Layer = (typeof LAYERS)[number];

/** A planar polygon. */
export interface Face {
  /** Id of a catalog `Appearance`. */
  materialId: string;
  /** Counter-clockwise when seen from outside the solid. */
  vertices: Point3[];
  holes?: Point3[][];
  /** The result of `triangulateFace`, where the producer of the face knows it. */
  triangles?: readonly number[];
  /** One shading normal for each vertex, on a facet of a curved surface. */
  normals?: Point3[];
  /** Direction of the texture's u axis. Defaults to the horizontal direction in the face's plane. */
  textureAxis?: Point3;
  /** The texture's u coordinate in meters for each vertex, where it follows a curved surface. */
  textureDistances?: number[];
}

/** The transform of a door leaf from its closed pose to its open pose. */
export type LeafMotion =
  | { type: 'rotation'; pivot: Point; degrees: number }
  | { type: 'translation'; offset: Point3 }
  /** A quarter turn about the level axis through `pivot`, which travels `distance` in `direction` and leads the leaf. */
  | { type: 'tilt'; pivot: Point3; direction: Point; distance: number };

/** A closed polyhedron that belongs to one element. The solids of an element may intersect each other. */
export interface Solid {
  elementId: string;
  layer: Layer;
  faces: Face[];
  /** True for an exterior wall and everything mounted in it. */
  isFacade?: boolean;
  /** The wall that the solid hangs on. A view that removes that wall removes the solid too. */
  hostWallId?: string;
  /** Set on a door leaf, whose `faces` describe the closed pose. */
  motion?: LeafMotion;
}
