import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import type { Point, Point3 } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import type { Project } from '../../model/schemas/projectSchema';
import { getCornerValues, type LawnMesh } from './lawnMesh';
import type { HeightField } from './reliefs';
import { getLawnMesh, getTerrainModel } from './terrainModel';

/** Barycentric weights down to this value count as inside, so that a point on a shared edge is found. */
const MIN_WEIGHT = -1e-9;

/** Indexes the triangles that are not at level 0. */
const getTriangleLookup = memoizeByReference(({ vertices, triangles }: LawnMesh) =>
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

function getLawnHeight(lawn: LawnMesh, point: Point): number {
  const findTrianglesNear = getTriangleLookup(lawn);
  for (const { 0: a, 1: b, 2: c } of findTrianglesNear(point)) {
    const doubleArea = getDoubleArea(a, b, c);
    const weightA = getDoubleArea(point, b, c) / doubleArea;
    const weightB = getDoubleArea(point, c, a) / doubleArea;
    const weightC = 1 - weightA - weightB;
    if (Math.min(weightA, weightB, weightC) >= MIN_WEIGHT)
      return weightA * a[2] + weightB * b[2] + weightC * c[2];
  }
  return 0;
}

/**
 * Returns `getTerrainHeight` for many points of one project. With `ignoresPits`, the height in a pool is the level
 * of the ground around it, where objects are placed.
 */
export function createTerrainHeightField(project: Project, { ignoresPits = false } = {}): HeightField {
  const { reliefs, findCutAt, getGroundHeight } = getTerrainModel(project);
  return (point) => {
    const cut = findCutAt(point);
    if (!cut) return reliefs.length === 0 ? 0 : getLawnHeight(getLawnMesh(project), point);
    return ignoresPits && cut.source.type === 'pit' ? getGroundHeight(point) : cut.getHeight(point);
  };
}

/** Returns the elevation of the top of `getTerrainSolid` at `point`: under a building, the underside of its lowest slab. */
export function getTerrainHeight(project: Project, point: Point): number {
  return createTerrainHeightField(project)(point);
}
