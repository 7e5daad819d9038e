import type { Point } from '../../foundation/math/point';
import type { Project } from '../../model/schemas/projectSchema';
import { findMeshHeight } from './meshHeight';
import type { HeightField } from './relief';
import { getLawnMesh, getTerrainModel } from './terrainModel';

/**
 * Returns `getTerrainHeight` for many points of one project. With `ignoresPits`, the height in a pool is the level
 * of the ground around it, where objects are placed.
 */
export function createTerrainHeightField(project: Project, { ignoresPits = false } = {}): HeightField {
  const { reliefs, findCutAt, getGroundHeight } = getTerrainModel(project);
  return (point) => {
    const cut = findCutAt(point);
    if (!cut) return reliefs.length === 0 ? 0 : (findMeshHeight(getLawnMesh(project), point) ?? 0);
    return ignoresPits && cut.source.type === 'pit' ? getGroundHeight(point) : cut.getHeight(point);
  };
}

/** Returns the elevation of the top of `getTerrainSolid` at `point`: under a building, the underside of its lowest slab. */
export function getTerrainHeight(project: Project, point: Point): number {
  return createTerrainHeightField(project)(point);
}

/** Returns the height of the surface that is at `origin`, continued across the vertical sides of cuts. */
export function createContinuousHeightField(project: Project, origin: Point): HeightField {
  const { findCutAt, getGroundHeight } = getTerrainModel(project);
  const findPlane = (point: Point): HeightField | undefined => {
    const cut = findCutAt(point);
    return cut?.mesh ? undefined : cut?.getHeight;
  };
  const getHeight = createTerrainHeightField(project);
  return (
    findPlane(origin) ?? ((point): number => (findPlane(point) ? getGroundHeight(point) : getHeight(point)))
  );
}
