import { MathUtils, Vector3 } from 'three';
import { addMesh, createEllipse, createFinish, getPolarPoint } from '../../../../kit';
import type { Finish, Model, Random, Vec3 } from '../../../../kit';

export const UP = new Vector3(0, 0, 1);
/** Angle in degrees between successive leaves of a spiral. */
export const GOLDEN_ANGLE = 137.5;

/** One convex polygon of foliage. */
export interface Leaf {
  points: Vector3[];
  /** Shading normal. Pointing it out of the crown lights many leaves as one volume. */
  normal: Vector3;
  brightness: number;
}

export function createEvergreen(color: string): Finish {
  return createFinish(color, 'evergreen');
}

export function createDeciduous(color: string): Finish {
  return createFinish(color, 'deciduous');
}

/** Returns the unit vector at `azimuth` degrees from +x and `elevation` degrees above the horizon. */
export function getSphericalDirection(azimuth: number, elevation: number): Vector3 {
  const [horizontal, vertical] = getPolarPoint(1, elevation);
  return new Vector3(...getPolarPoint(horizontal, azimuth), vertical);
}

export function getRandomDirection(random: Random): Vector3 {
  return getSphericalDirection(random(0, 360), MathUtils.radToDeg(Math.asin(random(-1, 1))));
}

interface BladeOptions {
  center: Vector3;
  facing: Vector3;
  length: number;
  /** Width divided by length. */
  aspectRatio?: number;
  cornerCount?: number;
}

/** Returns the corners of a blade perpendicular to `facing`, with a random rotation in its plane. */
export function createBlade(random: Random, options: BladeOptions): Vector3[] {
  const { center, facing, length, aspectRatio = 0.65, cornerCount = 4 } = options;
  const lengthAxis = getRandomDirection(random).cross(facing).normalize();
  const widthAxis = facing.clone().cross(lengthAxis).normalize();
  return createEllipse({ size: [length, length * aspectRatio], segments: cornerCount }).map(
    ([along, across]) => center.clone().addScaledVector(lengthAxis, along).addScaledVector(widthAxis, across),
  );
}

/** Adds `leaves` as one part. `material` must be a foliage finish, because these render both sides. */
export function addLeaves(model: Model, leaves: Leaf[], material: Finish): void {
  const vertices: Vec3[] = [];
  const faces = leaves.map(({ points, normal }) => {
    const face = points.map((point) => vertices.push(point.toArray()) - 1);
    const faceNormal = points[1].clone().sub(points[0]).cross(points[2].clone().sub(points[0]));
    return faceNormal.dot(normal) < 0 ? face.reverse() : face;
  });
  const normals = leaves.flatMap((leaf) => leaf.points.map(() => leaf.normal.toArray()));
  const brightness = leaves.flatMap((leaf) => leaf.points.map(() => leaf.brightness));
  addMesh(model, { vertices, faces, normals, brightness, material });
}
