import { addRod, getPolarPoint } from '../../kit';
import type { Finish, Model, Vec3 } from '../../kit';

const SECTOR_COUNT = 5;

/** Returns a triangulated hemisphere. Ring `n` below the apex has 5n vertices. */
export function createGeodesicTriangles({
  radius,
  ringCount,
}: {
  radius: number;
  ringCount: number;
}): Vec3[][] {
  const triangles: Vec3[][] = [];
  for (let sector = 0; sector < SECTOR_COUNT; sector++) {
    const getVertex = (ring: number, index: number): Vec3 => {
      const [z, ringRadius] = getPolarPoint(radius, (90 * ring) / ringCount);
      return [...getPolarPoint(ringRadius, (360 / SECTOR_COUNT) * (sector + index / Math.max(1, ring))), z];
    };
    for (let ring = 0; ring < ringCount; ring++) {
      for (let index = 0; index <= ring; index++) {
        triangles.push([getVertex(ring, index), getVertex(ring + 1, index), getVertex(ring + 1, index + 1)]);
        if (index < ring)
          triangles.push([
            getVertex(ring, index),
            getVertex(ring + 1, index + 1),
            getVertex(ring, index + 1),
          ]);
      }
    }
  }
  return triangles;
}

/** Adds one strut for each distinct edge of `triangles`. */
export function addGeodesicStruts(
  model: Model,
  triangles: Vec3[][],
  strut: { radius: number; material: Finish },
): void {
  const edgesByMidpoint = new Map<string, { start: Vec3; end: Vec3 }>();
  for (const triangle of triangles) {
    triangle.forEach((start, index) => {
      const end = triangle[(index + 1) % triangle.length];
      edgesByMidpoint.set(
        start.map((coordinate, axis) => Math.round((coordinate + end[axis]) * 100)).join(),
        { start, end },
      );
    });
  }
  for (const edge of edgesByMidpoint.values())
    addRod(model, { ...strut, ...edge, segments: 4, capped: false, creaseAngle: 180 });
}
