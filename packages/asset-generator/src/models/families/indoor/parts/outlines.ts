import { normalizeVector3, offsetPoint3, subtractVectors3 } from '@atrio/engine';
import { getPolarPoint, type Vec2, type Vec3 } from '../../../kit';

/** Returns a circle whose radius oscillates `lobeCount` times by `amplitude`. */
export function createLobedOutline(options: {
  radius: number;
  amplitude: number;
  lobeCount: number;
  pointsPerLobe?: number;
}): Vec2[] {
  const { radius, amplitude, lobeCount, pointsPerLobe = 2 } = options;
  const pointCount = lobeCount * pointsPerLobe;
  return Array.from({ length: pointCount }, (_, index) =>
    getPolarPoint(
      radius + amplitude * Math.cos((2 * Math.PI * index) / pointsPerLobe),
      (360 * index) / pointCount,
    ),
  );
}

/** Returns loft sections that repeat `outline` for each [scale, z] of `profile`. */
export function createScaledSections(outline: readonly Vec2[], profile: readonly Vec2[]): Vec3[][] {
  return profile.map(([scale, z]) => outline.map(([x, y]): Vec3 => [x * scale, y * scale, z]));
}

/** Converts [x, z] points to a tube path in the plane y = 0. */
export function createFrontPath(points: readonly Vec2[]): Vec3[] {
  return points.map(([x, z]) => [x, 0, z]);
}

/** Converts [y, z] points to a tube path in the plane at `x`. */
export function createSidePath(points: readonly Vec2[], x = 0): Vec3[] {
  return points.map(([y, z]) => [x, y, z]);
}

/** Replaces each inner corner of `path` with a bend that starts `bendLength` before it. */
export function createBentPath(path: readonly Vec3[], bendLength: number): Vec3[] {
  return path.flatMap((corner, index): Vec3[] => {
    if (index === 0 || index === path.length - 1) return [corner];
    const [entry, exit] = [path[index - 1], path[index + 1]].map((neighbor) =>
      normalizeVector3(subtractVectors3(neighbor, corner)),
    );
    const apex = offsetPoint3(offsetPoint3(corner, entry, 0.28 * bendLength), exit, 0.28 * bendLength);
    return [offsetPoint3(corner, entry, bendLength), apex, offsetPoint3(corner, exit, bendLength)];
  });
}
