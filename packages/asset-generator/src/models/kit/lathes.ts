import { addTube, createGridFaces } from './lofts';
import { addMesh, type PartOptions } from './mesh';
import type { Model, Vec2 } from './model';
import { createArc, createCircle, liftOutline } from './outlines';

interface RevolutionOptions extends PartOptions {
  /** Edges around the z axis. */
  segments?: number;
}

interface LatheOptions extends RevolutionOptions {
  /** [radius, z] points: outwards along the bottom, up the outside, then inwards or down the inside. */
  profile: readonly Vec2[];
  /** Degrees counter-clockwise from +x. Defaults to a full revolution. */
  startAngle?: number;
  endAngle?: number;
}

/** Revolves `profile` about the z axis. */
export function addLathe(model: Model, options: LatheOptions): void {
  const { profile, segments = 16, startAngle = 0, endAngle = startAngle + 360 } = options;
  const isFull = endAngle >= startAngle + 360;
  const columnCount = isFull ? segments : segments + 1;
  const vertices = profile.flatMap(([radius, z]) =>
    liftOutline(createArc({ radius, startAngle, endAngle, segments }).slice(0, columnCount), z),
  );
  addMesh(model, { ...options, vertices, faces: createGridFaces(profile.length, columnCount, isFull) });
}

interface CylinderOptions extends RevolutionOptions {
  radius: number;
  /** Defaults to `radius`; 0 makes a cone. */
  topRadius?: number;
  height: number;
  bevel?: number;
}

/** Adds an upright cylinder or cone. `position` is the center of its bottom face. */
export function addCylinder(model: Model, options: CylinderOptions): void {
  const { radius, topRadius = radius, height, bevel = 0 } = options;
  const side: Vec2[] = bevel
    ? [
        [radius - bevel, 0],
        [radius, bevel],
        [topRadius, height - bevel],
        [topRadius - bevel, height],
      ]
    : [
        [radius, 0],
        [topRadius, height],
      ];
  addLathe(model, { creaseAngle: 50, ...options, profile: [[0, 0], ...side, [0, height]] });
}

/** Adds a sphere centered on `position`. Use `scale` for an ellipsoid. */
export function addSphere(model: Model, options: RevolutionOptions & { radius: number }): void {
  const { radius, segments = 12 } = options;
  const profile = createArc({ radius, startAngle: -90, endAngle: 90, segments: Math.ceil(segments / 2) });
  addLathe(model, { creaseAngle: 100, ...options, segments, profile });
}

interface TorusOptions extends RevolutionOptions {
  radius: number;
  tubeRadius: number;
  tubeSegments?: number;
}

/** Adds a horizontal ring centered on `position`. For part of a ring, pass `createArc` to `addTube`. */
export function addTorus(model: Model, options: TorusOptions): void {
  const { radius, tubeRadius, segments = 16, tubeSegments = 6 } = options;
  const path = liftOutline(createCircle({ radius, segments }), 0);
  addTube(model, { ...options, path, radius: tubeRadius, segments: tubeSegments, closed: true });
}
