import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import type { Point, Point3 } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getCornerValues, type GroundMesh } from './groundMesh';

/** Barycentric weights down to this value count as inside, so that a point on a shared edge is found. */
const MIN_WEIGHT = -1e-9;

/** Indexes the triangles that are not at level 0. */
const getTriangleLookup = memoizeByReference(({ vertices, triangles }: GroundMesh) =>
  createPointLookup(
    triangles
      .map((triangle) => getCornerValues(triangle, vertices))
      .filter((corners) => corners[0][2] !== 0 || corners[1][2] !== 0 || corners[2][2] !== 0),
    getBounds,
  ),
);

function getDoubleArea(point: Point | Point3, start: Point3, end: Point3): number {
  return (start[0] - point[0]) * (end[1] - point[1]) - (start[1] - point[1]) * (end[0] - point[0]);
}

/** Returns undefined outside `mesh` and where it is flat at level 0. */
export function findMeshHeight(mesh: GroundMesh, point: Point): number | undefined {
  const findTrianglesNear = getTriangleLookup(mesh);
  for (const { 0: a, 1: b, 2: c } of findTrianglesNear(point)) {
    const doubleArea = getDoubleArea(a, b, c);
    const weightA = getDoubleArea(point, b, c) / doubleArea;
    const weightB = getDoubleArea(point, c, a) / doubleArea;
    const weightC = 1 - weightA - weightB;
    if (Math.min(weightA, weightB, weightC) >= MIN_WEIGHT)
      return weightA * a[2] + weightB * b[2] + weightC * c[2];
  }
  return undefined;
}
