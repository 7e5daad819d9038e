import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';
import type { Vec2, Vec3 } from './model';
import { spaceEvenly } from './transforms';

/** A point within this distance of a mirror axis has no mirror image. */
const AXIS_TOLERANCE = 1e-6;

/** Returns the point at `radius` and `angle` degrees counter-clockwise from the first axis. */
export function getPolarPoint(radius: number, angle: number): Vec2 {
  const radians = MathUtils.degToRad(angle);
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

interface CircleOptions {
  radius: number;
  center?: Vec2;
  segments?: number;
}

/** Returns `segments + 1` points from `startAngle` to `endAngle`, in degrees. */
export function createArc(options: CircleOptions & { startAngle: number; endAngle: number }): Vec2[] {
  const { radius, center = [0, 0], startAngle, endAngle, segments = 8 } = options;
  return spaceEvenly(segments + 1, startAngle, endAngle)
    .map((angle) => getPolarPoint(radius, angle))
    .map(([x, y]) => [center[0] + x, center[1] + y]);
}

export function createCircle(options: CircleOptions): Vec2[] {
  return createArc({ segments: 24, ...options, startAngle: 0, endAngle: 360 }).slice(0, -1);
}

export function createEllipse(options: { size: Vec2; center?: Vec2; segments?: number }): Vec2[] {
  const { size, center = [0, 0], segments = 24 } = options;
  return createCircle({ radius: 0.5, segments }).map(([x, y]) => [
    center[0] + x * size[0],
    center[1] + y * size[1],
  ]);
}

/** Returns a counter-clockwise rectangle. With a `radius`, each corner is an arc of `segments` edges. */
export function createRectangle(options: {
  size: Vec2;
  center?: Vec2;
  radius?: number;
  segments?: number;
}): Vec2[] {
  const { size, center = [0, 0], radius = 0, segments = 3 } = options;
  const cornerSigns: Vec2[] = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ];
  return cornerSigns.flatMap(([signX, signY], index) => {
    const corner: Vec2 = [
      center[0] + signX * (size[0] / 2 - radius),
      center[1] + signY * (size[1] / 2 - radius),
    ];
    if (radius === 0) return [corner];
    return createArc({
      radius,
      center: corner,
      startAngle: index * 90,
      endAngle: (index + 1) * 90,
      segments,
    });
  });
}

/** Completes `rightHalf` with its mirror image about the second axis. */
export function createSymmetricOutline(rightHalf: readonly Vec2[]): Vec2[] {
  const leftHalf = rightHalf.filter(([x]) => Math.abs(x) > AXIS_TOLERANCE).map(([x, y]): Vec2 => [-x, y]);
  return [...rightHalf, ...leftHalf.reverse()];
}

/** Converts a plan outline to a horizontal loft section or tube path at `height`. */
export function liftOutline(outline: readonly Vec2[], height: number): Vec3[] {
  return outline.map(([x, y]) => [x, y, height]);
}

/** Returns a spline through `path` with `subdivisions` edges for each of its edges. */
export function smoothPath(path: readonly Vec3[], subdivisions: number, isClosed = false): Vec3[] {
  const curve = new CatmullRomCurve3(
    path.map((point) => new Vector3(...point)),
    isClosed,
  );
  const edgeCount = isClosed ? path.length : path.length - 1;
  const points = curve.getPoints(edgeCount * subdivisions).map((point) => point.toArray());
  return isClosed ? points.slice(0, -1) : points;
}

/** The two-dimensional form of `smoothPath`, for outlines and lathe profiles. */
export function smoothOutline(outline: readonly Vec2[], subdivisions: number, isClosed = false): Vec2[] {
  return smoothPath(liftOutline(outline, 0), subdivisions, isClosed).map(([x, y]) => [x, y]);
}
