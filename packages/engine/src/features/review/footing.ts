import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import type { Point, Point3 } from '../../foundation/math/point';
import { getRegionDistance, isPointInAnyRegion } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { toPlanPoint } from '../../foundation/math/vector3';
import { getLevelAt } from '../../geometry/rooms/roomLevels';
import { getSlabRegions } from '../../geometry/slabs/slabRegions';
import { getTerrainHeight } from '../../geometry/terrain/terrainHeight';
import { isWithinStep, MAX_STEP_HEIGHT } from '../../geometry/walkable-surfaces/stepHeight';
import { getWalkableSurfaces } from '../../geometry/walkable-surfaces/walkableSurfaces';
import type { Project } from '../../model/schemas/projectSchema';
import type { Flight } from './flights';

const getFloorSlab = memoizeByFloor(getSlabRegions, (_, floorId) => floorId);

export const getProjectSurfaces = memoizeByFloor(getWalkableSurfaces, () => undefined);

/** Returns true if a slab, the ground or an element other than `elementId` is within a step above or below `position`. */
export function hasFooting(project: Project, position: Point3, elementId: string): boolean {
  const [point, elevation] = [toPlanPoint(position), position[2]];
  const isOnSlab = project.floors.some(
    (floor) =>
      isWithinStep(floor.elevation + getLevelAt(project, floor.id, point), elevation) &&
      isPointInAnyRegion(point, getFloorSlab(project, floor.id)),
  );
  if (isOnSlab) return true;
  const groundElevation = getTerrainHeight(project, point);
  if (groundElevation >= elevation - MAX_STEP_HEIGHT) return isWithinStep(groundElevation, elevation);
  return getProjectSurfaces(project).some(
    ({ owner, region, getElevation }) =>
      owner.id !== elementId &&
      isWithinStep(getElevation(...point), elevation) &&
      getRegionDistance(point, region) < TOLERANCE,
  );
}

/** Returns the end of the flight of `elementId` at which there is nothing to step onto, if it has one. */
export function findEndWithoutFooting(
  project: Project,
  { walkLine }: Flight,
  elementId: string,
): Point | undefined {
  const end = [walkLine[0], walkLine[walkLine.length - 1]].find(
    (position) => !hasFooting(project, position, elementId),
  );
  return end && toPlanPoint(end);
}
