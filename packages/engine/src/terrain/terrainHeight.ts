import RBush from 'rbush';

import { getBounds } from '../math/bounds';
import type { Bounds, Point, Point3 } from '../math/point';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import type { LawnMesh } from './lawnMesh';
import { findCutAt } from './terrainCuts';
import { getLawnMesh, getTerrainModel } from './terrainModel';

interface IndexedTriangle extends Bounds {
  corners: Point3[];
}

/** Barycentric weights down to this value count as inside, so that a point on a shared edge is found. */
const MIN_WEIGHT = -1e-9;

/** Indexes the triangles that are not at level 0. */
const getTriangleIndex = memoizeByReference(({ vertices, triangles }: LawnMesh) =>
  new RBush<IndexedTriangle>().load(
    triangles
      .map((triangle) => [vertices[triangle[0]], vertices[triangle[1]], vertices[triangle[2]]])
      .filter((corners) => corners.some((corner) => corner[2] !== 0))
      .map((corners) => Object.assign(getBounds(corners), { corners })),
  ),
);

function getDoubleArea(point: Point | Point3, start: Point3, end: Point3): number {
  return (start[0] - point[0]) * (end[1] - point[1]) - (start[1] - point[1]) * (end[0] - point[0]);
}

function getLawnHeight(lawn: LawnMesh, point: Point): number {
  for (const { corners } of getTriangleIndex(lawn).search(getBounds([point]))) {
    const [a, b, c] = corners;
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
 * Returns the elevation of the top of `getTerrainSolid` at `point`, which under a building is the underside of
 * its lowest slab. With `ignoresPits` it is the level of the ground around a pool, where objects are placed.
 */
export function getTerrainHeight(project: Project, point: Point, { ignoresPits = false } = {}): number {
  const model = getTerrainModel(project);
  const { reliefs, cuts, getGroundHeight } = model;
  const cut = findCutAt(cuts, point);
  if (!cut) return reliefs.length === 0 ? 0 : getLawnHeight(getLawnMesh(model), point);
  return ignoresPits && cut.source.type === 'pit' ? getGroundHeight(point) : cut.getHeight(point);
}
